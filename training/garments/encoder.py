"""The encoder: a vision transformer that starts from DINOv2-small and is then narrowed."""

import torch
from huggingface_hub import hf_hub_download
from safetensors.torch import load_file
from torch import Tensor, nn
from torch.nn import functional

from photos import IMAGENET_DEVIATION, IMAGENET_MEAN, WORK

STARTING_WEIGHTS = "facebook/dinov2-small"
SIDE = 256
PATCH = 14
GRID = 16
WIDTH = 384
HEADS = 6
DEPTH = 12
NARROWED = WORK / "narrowed.pt"


class Block(nn.Module):
    def __init__(self, hidden: int, width: int = WIDTH, heads: int = HEADS) -> None:
        super().__init__()
        self.qkv_shape = (-1, GRID * GRID + 1, 3, heads, width // heads)
        self.norm1 = nn.LayerNorm(width, eps=1e-6)
        self.qkv = nn.Linear(width, 3 * width)
        self.out = nn.Linear(width, width)
        self.norm2 = nn.LayerNorm(width, eps=1e-6)
        self.up = nn.Linear(width, hidden)
        self.down = nn.Linear(hidden, width)

    def attend(self, tokens: Tensor, first: int | None = None) -> Tensor:
        """Lets the `first` tokens, or all of them, look at the others."""
        qkv = self.qkv(self.norm1(tokens)).reshape(self.qkv_shape)
        query, key, value = qkv.permute(2, 0, 3, 1, 4)
        mixed = functional.scaled_dot_product_attention(query[:, :, :first], key, value)
        return tokens[:, :first] + self.out(mixed.transpose(1, 2).flatten(2))

    def neurons(self, tokens: Tensor) -> Tensor:
        return functional.gelu(self.up(self.norm2(tokens)))

    def forward(self, tokens: Tensor, first: int | None = None) -> Tensor:
        tokens = self.attend(tokens, first)
        return tokens + self.down(self.neurons(tokens))


class Encoder(nn.Module):
    def __init__(self, hidden: list[int]) -> None:
        super().__init__()
        self.patches = nn.Conv2d(3, WIDTH, PATCH, PATCH)
        self.positions = nn.Parameter(torch.zeros(1, GRID * GRID + 1, WIDTH))
        self.blocks = nn.ModuleList(Block(size) for size in hidden)

    def embed(self, photo: Tensor) -> Tensor:
        """Tokens of an RGB photo in 0..1. The first token, which has no patch, is the summary."""
        mean = torch.tensor(IMAGENET_MEAN).view(3, 1, 1)
        deviation = torch.tensor(IMAGENET_DEVIATION).view(3, 1, 1)
        small = functional.interpolate(photo, size=(GRID * PATCH,) * 2, mode="bilinear")
        patches = self.patches((small - mean) / deviation).flatten(2).transpose(1, 2)
        return functional.pad(patches, (0, 0, 1, 0)) + self.positions


def published_encoder() -> Encoder:
    """DINOv2-small at our size, with its layer scales folded into the weights before them."""
    source = load_file(hf_hub_download(STARTING_WEIGHTS, "model.safetensors"))
    positions = source["embeddings.position_embeddings"]
    grid = positions[:, 1:].transpose(1, 2).reshape(1, WIDTH, 37, 37)
    grid = functional.interpolate(grid, size=(GRID, GRID), mode="bicubic")
    summary = positions[:, :1] + source["embeddings.cls_token"]
    state = {"positions": torch.cat([summary, grid.flatten(2).transpose(1, 2)], 1)}
    for kind, shape in (("weight", (-1, 1)), ("bias", (-1,))):
        state[f"patches.{kind}"] = source[f"embeddings.patch_embeddings.projection.{kind}"]
        for index in range(DEPTH):
            theirs, ours = f"encoder.layer.{index}", f"blocks.{index}"
            parts = ("query", "key", "value")
            state[f"{ours}.qkv.{kind}"] = torch.cat(
                [source[f"{theirs}.attention.attention.{part}.{kind}"] for part in parts]
            )
            for name, origin in (("norm1", "norm1"), ("norm2", "norm2"), ("up", "mlp.fc1")):
                state[f"{ours}.{name}.{kind}"] = source[f"{theirs}.{origin}.{kind}"]
            for name, origin, step in (
                ("out", "attention.output.dense", 1),
                ("down", "mlp.fc2", 2),
            ):
                scale = source[f"{theirs}.layer_scale{step}.lambda1"].view(shape)
                state[f"{ours}.{name}.{kind}"] = source[f"{theirs}.{origin}.{kind}"] * scale
    return encoder_from(state)


def encoder_from(state: dict[str, Tensor]) -> Encoder:
    encoder = Encoder([len(state[f"blocks.{index}.up.bias"]) for index in range(DEPTH)])
    encoder.load_state_dict(state)
    encoder.eval()
    return encoder


def narrowed_encoder() -> Encoder:
    return encoder_from(torch.load(NARROWED))
