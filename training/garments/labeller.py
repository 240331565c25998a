"""Names the garment: the encoder's top two blocks, fine-tuned, and a reader of its pixels."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from encoder import WIDTH, narrowed_encoder
from trunk import TRUNK_DEPTH
from vocabulary import COLOURS, PATTERNS, TYPES

ANSWERS = {"types": len(TYPES) + 1, "colours": len(COLOURS), "patterns": len(PATTERNS), "turns": 4}
PIXEL_STEP = 6


class Labeller(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.blocks = narrowed_encoder().blocks[TRUNK_DEPTH:]
        self.focus = nn.Sequential(nn.LayerNorm(WIDTH), nn.Linear(WIDTH, 1))
        self.answer = nn.Sequential(
            nn.BatchNorm1d(2 * WIDTH), nn.Dropout(0.3), nn.Linear(2 * WIDTH, sum(ANSWERS.values()))
        )

    def describe(self, late: Tensor) -> tuple[Tensor, Tensor]:
        """The summary token beside the mean of the subject's patches, and which those are."""
        tokens = self.blocks[0](late)
        summary = functional.layer_norm(self.blocks[1](tokens, first=1)[:, 0], (WIDTH,))
        patches = functional.layer_norm(tokens[:, 1:], (WIDTH,))
        focus = self.focus(patches)
        subject = (patches * focus.sigmoid()).sum(1) / (focus.sigmoid().sum(1) + 1)
        return torch.cat([summary, subject], 1), focus[..., 0]

    def answers(self, description: Tensor) -> dict[str, Tensor]:
        logits = self.answer(description).split(list(ANSWERS.values()), 1)
        return dict(zip(ANSWERS, logits, strict=True))


def sampled(grid: Tensor) -> Tensor:
    return grid[..., ::PIXEL_STEP, ::PIXEL_STEP].flatten(2).transpose(1, 2)


class ColourReader(nn.Module):
    """Judges each of the garment's pixels against the light that the background shows."""

    def __init__(self) -> None:
        super().__init__()
        self.pixel = nn.Sequential(nn.Linear(6, 48), nn.GELU(), nn.Linear(48, 48), nn.GELU())
        self.answer = nn.Sequential(nn.Linear(48, 64), nn.GELU(), nn.Linear(64, len(COLOURS)))

    def forward(self, pixels: Tensor, mask: Tensor) -> Tensor:
        red, green, blue = pixels.unbind(2)
        lightness = (red + green + blue) - 1.5
        chroma = torch.stack([red - green, (red + green) / 2 - blue], 2)
        # Navy and black differ by a few levels, red and orange by many.
        opponents = torch.cat([lightness[..., None], 3 * chroma / (chroma.abs() + 0.2)], 2)
        behind = (opponents * (1 - mask)).sum(1, True) / ((1 - mask).sum(1, True) + 1)
        judged = self.pixel(torch.cat([opponents, 0.3 * behind.expand_as(opponents)], 2))
        return self.answer((judged * mask).sum(1) / (mask.sum(1) + 1e-3))
