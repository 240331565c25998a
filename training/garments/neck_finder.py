"""The network that finds a garment's neck in the square that `viewOfNeck` cuts out."""

import torch
from huggingface_hub import hf_hub_download
from safetensors.torch import load_file
from torch import Tensor, nn
from torch.nn import functional

SIDE = 128
GRID = SIDE // 4
STYLES = ["round", "square", "v", "straps", "shirt", "stand", "roll", "lapel", "hood"]
POINTS = ["left", "throat", "right", "left tip", "right tip"]

PRETRAINED = "timm/mobilenetv4_conv_small.e2400_r224_in1k"
# The least spread of brightness that is stretched, and how far from a peak still counts for it.
FLATTEST = 0.06
PEAK_WIDTH = 0.06


def unit(into: int, out: int, size: int = 3, stride: int = 1, groups: int = 1) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(into, out, size, stride, size // 2, groups=groups, bias=False),
        nn.BatchNorm2d(out),
        nn.ReLU(inplace=True),
    )


class Residual(nn.Sequential):
    def forward(self, features: Tensor) -> Tensor:
        return features + super().forward(features)


def pretrained_stages() -> list[nn.Sequential]:
    """MobileNetV4's first three, whose features are 4, 8 and 16 pixels apart."""
    weights = load_file(hf_hub_download(PRETRAINED, "model.safetensors"))
    # The stem gains a fourth channel, for where the cloth is.
    weights["stem.conv.weight"] = functional.pad(weights["conv_stem.weight"], (0, 0, 0, 0, 0, 1))
    weights |= {f"stem.bn{key[3:]}": value for key, value in weights.items() if key[:3] == "bn1"}

    def layer(name: str, stride: int = 1) -> nn.Sequential:
        kernel = weights[f"{name}.conv.weight"]
        out, into, size, _ = kernel.shape
        made = unit(out, out, size, stride, out) if into == 1 else unit(into, out, size, stride)
        norm = f"{name}.bn" if f"{name}.bn.bias" in weights else f"{name}.bn1"
        made[0].load_state_dict({"weight": kernel})
        made[1].load_state_dict({key: weights[f"{norm}.{key}"] for key in made[1].state_dict()})
        return made[:2] if name.endswith(("dw_start", "pw_proj")) else made

    def block(index: int) -> list[nn.Sequential]:
        names = (f"blocks.2.{index}.{part}" for part in ("dw_start", "pw_exp", "dw_mid", "pw_proj"))
        return [
            layer(name, 2 if name == "blocks.2.0.dw_mid" else 1)
            for name in names
            if f"{name}.conv.weight" in weights
        ]

    return [
        nn.Sequential(layer("stem", 2), layer("blocks.0.0", 2), layer("blocks.0.1")),
        nn.Sequential(layer("blocks.1.0", 2), layer("blocks.1.1")),
        nn.Sequential(*block(0), *(Residual(*block(index)) for index in range(1, 6))),
    ]


def places() -> Tensor:
    """The middle of each cell of the grid, as x and y from 0 to 1."""
    steps = (torch.arange(GRID) + 0.5) / GRID
    return torch.cartesian_prod(steps, steps).flip(1)


def doubled(features: Tensor) -> Tensor:
    return functional.interpolate(features, scale_factor=2.0)


class NeckFinder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.stages = nn.ModuleList(pretrained_stages())
        self.whole = nn.Sequential(unit(96, 64, 3, 2), unit(64, 96))
        self.style = nn.Sequential(nn.Dropout(0.2), nn.Linear(2 * 96, len(STYLES)))
        self.coarse = unit(96, 64, 1)
        self.middle = nn.Sequential(unit(64, 64, 5, groups=64), unit(64, 32, 1))
        self.fine = nn.Sequential(unit(32, 32, 5, groups=32), unit(32, 24, 1), unit(24, 16))
        self.maps = nn.Conv2d(16, len(POINTS) + 1, 1)

    def scores(self, photo: Tensor, cover: Tensor) -> tuple[Tensor, Tensor]:
        """Logits: a map for each point and one of the opening, and the styles."""
        area = cover.mean((2, 3), True) + 1e-3
        light = (photo + 0.01).sqrt()
        centred = (light - (light * cover).mean((2, 3), True) / area) * cover
        spread = centred.abs().mean((1, 2, 3), True) / area + FLATTEST
        fine = self.stages[0](torch.cat([1.5 * centred / spread + cover - 1, cover], 1))
        middle = self.stages[1](fine)
        coarse = self.stages[2](middle)
        whole = self.whole(coarse)
        features = doubled(self.coarse(coarse + doubled(whole))) + middle
        maps = self.maps(self.fine(doubled(self.middle(features)) + fine))
        return maps.flatten(2), self.style(torch.cat([whole.mean((2, 3)), whole.amax((2, 3))], 1))

    def forward(self, photo: Tensor, cover: Tensor) -> tuple[Tensor, Tensor]:
        """Each point is the middle of its map's highest peak, so that two are not averaged."""
        maps, styles = self.scores(photo, cover)
        maps, grid = maps[:, : len(POINTS)], places()
        points = (4 * maps).softmax(2) @ grid
        for _ in range(2):
            away = (points[:, :, None] - grid).square().sum(3)
            points = (maps - away / (2 * PEAK_WIDTH**2)).softmax(2) @ grid
        return points, styles.softmax(1)
