"""Names a colour from the pixels of the finished mask, allowing for the light around them."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from encoder import GRID, WIDTH
from vocabulary import COLOURS

SAMPLES = 3 * GRID
SUMMARIES = 9


def mean_of(values: Tensor, weights: Tensor) -> Tensor:
    return (values * weights).sum(1, True) / (weights.sum(1, True) + 1e-6)


def sampled(photo: Tensor, mask: Tensor, tokens: Tensor) -> tuple[Tensor, Tensor, Tensor]:
    """A grid of pixels, which of them are the garment's, and the mean of its tokens."""
    photo, mask = (functional.interpolate(grid, (SAMPLES, SAMPLES)) for grid in (photo, mask))
    pixels, inside, patches = (
        grid.flatten(2).transpose(1, 2)
        for grid in (photo, mask, functional.avg_pool2d(mask, SAMPLES // GRID))
    )
    tokens = functional.layer_norm(tokens[:, 1:].unflatten(2, (2, WIDTH)), (WIDTH,)).flatten(2)
    return pixels, inside, mean_of(tokens, patches)[:, 0]


def summaries(pixels: Tensor, inside: Tensor) -> Tensor:
    red, green, blue = pixels.split(1, 2)
    grey = pixels.mean(2, True)
    hue = torch.cat([red - green, (red + green) / 2 - blue], 2) / (grey + 0.35)
    # Navy and black differ by a few levels, red and orange by many.
    eased = 1 / (hue.norm(dim=2, keepdim=True) + 0.25)
    light, vivid = 4 * grey - 1.8, 3 - eased
    colours = torch.cat([light, 3.5 * hue * eased, vivid], 2)

    commonest = mean = mean_of(colours, inside)
    for _ in range(3):
        distance = (colours - commonest).square().sum(2, True)
        commonest = mean_of(colours, inside / (distance + 0.1).square())
    spread = 3 * mean_of((colours - mean).abs(), inside) - 0.6
    extremes = [mean_of(colours, inside * (1.5 * lean).exp()) for lean in (light, -light, vivid)]
    # The background, its brightest part and the photo's darkest show the light and the exposure.
    around = (1 - inside, (1 - inside) * (4 * light).exp(), (-4 * light).exp())
    lighting = [mean_of(colours, weights) / 2 for weights in around]
    return torch.cat([mean, commonest, spread, *extremes, *lighting], 2)[:, 0]


class Namer(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.from_pixels = nn.Sequential(
            nn.Linear(4 * SUMMARIES, 192), nn.GELU(), nn.Dropout(0.2), nn.Linear(192, len(COLOURS))
        )
        # The tokens know such things as that denim counts as blue, and that a marl is no white.
        self.from_tokens = nn.Linear(2 * WIDTH, len(COLOURS))
        self.standardised = nn.BatchNorm1d(2 * WIDTH, affine=False)

    def forward(self, pixels: Tensor, inside: Tensor, cloth: Tensor, guess: Tensor) -> Tensor:
        return (
            self.from_pixels(summaries(pixels, inside))
            + self.from_tokens(self.standardised(cloth))
            + 0.4 * (guess + 1e-3).log()
        )
