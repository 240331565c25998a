"""Draws the mask: the trunk's tokens say what belongs, and the pixels say where its edge is."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from encoder import GRID, WIDTH, Block

CONTEXT = 96


def convolution(inputs: int, outputs: int, stride: int = 1) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, 2 + stride, stride, padding=1, bias=False),
        nn.BatchNorm2d(outputs),
        nn.ReLU(inplace=True),
    )


def enlarged(grid: Tensor, factor: int = 2) -> Tensor:
    return functional.interpolate(grid, scale_factor=factor, mode="bilinear")


class Decoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.read_early = nn.Sequential(nn.LayerNorm(WIDTH), nn.Linear(WIDTH, 32))
        self.read_late = nn.Sequential(nn.LayerNorm(WIDTH), nn.Linear(WIDTH, CONTEXT))
        # Sees the whole photo, to tell the subject from other things at its edge.
        self.context = Block(hidden=128, width=CONTEXT, heads=2)
        self.unfold = nn.Sequential(nn.Conv2d(CONTEXT + 32, 4 * 40, 1), nn.PixelShuffle(2))
        self.down2 = convolution(3, 16, stride=2)
        self.down4 = nn.Sequential(convolution(16, 24, stride=2), convolution(24, 24))
        self.down8 = convolution(24, 32, stride=2)
        self.up8 = nn.Sequential(convolution(40 + 32, 48), convolution(48, 24))
        self.up4 = nn.Sequential(convolution(24 + 24, 24), convolution(24, 16))
        self.up2 = nn.Sequential(convolution(16, 16), nn.Conv2d(16, 4, 1), nn.PixelShuffle(2))
        self.rough = nn.Conv2d(24, 1, 1)

    def forward(self, photo: Tensor, early: Tensor, late: Tensor) -> tuple[Tensor, Tensor]:
        """The mask's logits, and a rough version that only training looks at."""
        tokens = torch.cat([self.context(self.read_late(late)), self.read_early(early)], 2)
        grid = tokens[:, 1:].reshape(-1, GRID, GRID, CONTEXT + 32).permute(0, 3, 1, 2)
        half = self.down2(photo - 0.5)
        quarter = self.down4(half)
        eighth = self.up8(torch.cat([self.unfold(grid), self.down8(quarter)], 1))
        quarter = self.up4(torch.cat([enlarged(eighth), quarter], 1))
        rough = self.rough(eighth)
        return self.up2(enlarged(quarter) + half) + enlarged(rough, 8), rough
