"""Redraws the garment network's mask at a finer scale, and marks a hanger in front of the cloth."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from decoder import enlarged
from encoder import GRID, WIDTH, Block

SIDE = 384
# The overview has one cell for this many pixels each way.
CELL = 8
CELLS_IN_PATCH = SIDE // CELL // GRID
CLUES = 7
ROUGH = 3
SUREST_LOGIT = 7.0
CONTEXT = 96
OVERVIEW = 24

BINS = 24
SAMPLE_STEP = 6


def colour_bins(photo: Tensor) -> Tensor:
    """Lightness, and two hues that a shadow leaves alone, each from 0 to the last bin."""
    red, green, blue = (photo + 0.08).log().unbind(1)
    hues = torch.cat([red - green, (red + green) / 2 - blue])
    hues = 0.5 + 0.55 * hues / (hues.abs() + 0.3)
    return torch.cat([photo.mean(1).sqrt(), hues]).clamp(0, 1) * (BINS - 1)


def colour_votes(photo: Tensor, rough: Tensor) -> Tensor:
    """Whether each pixel's colour is the garment's or the background's, in light and in shade."""
    bins = colour_bins(photo)
    steps = torch.arange(BINS, dtype=torch.float32)
    samples = bins[:, ::SAMPLE_STEP, ::SAMPLE_STEP].flatten(1)
    # Both floors keep the products clear of denormal numbers, which are many times slower.
    light, across, down = (-((samples[..., None] - steps) ** 2)).clamp(min=-16).exp()

    chance = rough[..., ::SAMPLE_STEP, ::SAMPLE_STEP]
    front = functional.avg_pool2d(chance, 3, 1, 1) ** 24
    back = (1 - chance) ** 4 * (0.05 + functional.avg_pool2d(chance, 9, 1, 4))
    sides = torch.cat([front, back]).flatten(1) + 1e-9
    sides = sides / (sides.sum(1, keepdim=True) + 1e-3)
    counts = (sides[:, None] * light.T) @ (across[:, :, None] * down[:, None]).flatten(1)
    darker = steps - steps[:, None]
    shaded = ((darker >= 0) * (-darker.abs() / 6).exp() / 4) @ counts[1]

    garment, lit, dim = (torch.cat([counts, shaded[None]]).flatten(1) + 3e-4).log()
    table = torch.stack([garment - lit, garment - dim, garment + 5]) / SUREST_LOGIT
    places = (bins.round() * torch.tensor([BINS * BINS, BINS, 1.0]).view(3, 1, 1)).sum(0)
    return table[:, places.long()][None]


def clues(photo: Tensor, mask: Tensor) -> Tensor:
    """What the refiner reads at each pixel, from -1 to 1. Nothing here is learnt."""
    logits = (mask + 1e-4).log() - (1 + 1e-4 - mask).log()
    logits = functional.interpolate(logits, size=(SIDE, SIDE), mode="bilinear")
    votes = colour_votes(photo, logits.sigmoid())
    return torch.cat([2 * photo - 1, logits / SUREST_LOGIT, votes], 1).clamp(-1, 1)


def convolution(inputs: int, outputs: int, stride: int = 1) -> nn.Module:
    return nn.Sequential(nn.Conv2d(inputs, outputs, 2 + stride, stride, 1), nn.ReLU(inplace=True))


class Residual(nn.Module):
    """Starts by changing nothing, so one can be added to a trained network."""

    def __init__(self, width: int, hidden: int) -> None:
        super().__init__()
        self.look = convolution(width, hidden)
        self.change = nn.Conv2d(hidden, width, 1, bias=False)
        nn.init.zeros_(self.change.weight)

    def forward(self, grid: Tensor) -> Tensor:
        return grid + self.change(self.look(grid))


class Refiner(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.read_tokens = nn.Linear(2 * WIDTH, CONTEXT)
        self.read_cells = nn.Linear(CLUES * CELLS_IN_PATCH**2, CONTEXT)
        self.dropout = nn.Dropout(0.15)
        self.neighbours = nn.Conv2d(CONTEXT, CONTEXT, 3, padding=1, groups=CONTEXT)
        self.context = nn.Sequential(*(Block(hidden=160, width=CONTEXT, heads=2) for _ in range(2)))
        self.unfold = nn.Sequential(
            nn.Conv2d(CONTEXT, OVERVIEW * CELLS_IN_PATCH**2, 1), nn.PixelShuffle(CELLS_IN_PATCH)
        )
        self.down2 = convolution(CLUES, 16, stride=2)
        self.down4 = nn.Sequential(convolution(16, 32, stride=2), convolution(32, 32))
        self.down8 = convolution(32, 40, stride=2)
        self.join = convolution(40 + OVERVIEW, 48)
        # Sees far enough to follow a hanger from its hook into the collar.
        self.wide = nn.Sequential(
            convolution(48, 48, stride=2), convolution(48, 64), nn.Conv2d(64, 48, 1)
        )
        self.up8 = convolution(48, 32)
        self.deeper16 = nn.Sequential(Residual(48, 64), Residual(48, 64))
        self.deeper8 = nn.Sequential(Residual(48, 48), Residual(48, 48))
        self.deeper4 = Residual(32, 32)
        self.up4 = nn.Sequential(convolution(32, 32), nn.Conv2d(32, 16, 1))
        self.up2 = nn.Sequential(convolution(16, 16), nn.Conv2d(16, 2 * 4, 1), nn.PixelShuffle(2))
        # It starts by agreeing with the garment network.
        for layer in (self.unfold[0], self.up2[1]):
            nn.init.normal_(layer.weight, std=0.01)
            nn.init.zeros_(layer.bias)

    def overview(self, cells: Tensor, tokens: Tensor) -> Tensor:
        """What the whole photo says of each cell. The first two planes are coarse corrections."""
        tokens = functional.layer_norm(tokens.unflatten(2, (2, WIDTH)), (WIDTH,)).flatten(2)
        patches = functional.pixel_unshuffle(cells, CELLS_IN_PATCH).flatten(2).transpose(1, 2)
        seen = functional.pad(self.read_cells(patches), (0, 0, 1, 0))
        mixed = self.context(self.dropout(self.read_tokens(tokens)) + seen)
        grid = mixed[:, 1:].reshape(-1, GRID, GRID, CONTEXT).permute(0, 3, 1, 2)
        return self.unfold(grid + functional.gelu(self.neighbours(grid)))

    def forward(self, pixels: Tensor, overview: Tensor) -> Tensor:
        """Logits of the mask and the hanger, for any part of a photo and of its overview."""
        half = self.down2(pixels)
        quarter = self.down4(half)
        eighth = self.join(torch.cat([self.down8(quarter), overview], 1))
        eighth = self.up8(self.deeper8(eighth + enlarged(self.deeper16(self.wide(eighth)))))
        quarter = self.up4(self.deeper4(enlarged(eighth) + quarter))
        fine = 3 * self.up2(enlarged(quarter) + half)
        return first_guess(pixels) + enlarged(overview[:, :2].contiguous(), CELL) + fine


def first_guess(pixels: Tensor) -> Tensor:
    rough = pixels[:, ROUGH, None]
    return SUREST_LOGIT * torch.cat([rough, torch.full_like(rough, -0.8)], 1)
