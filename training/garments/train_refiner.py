"""Trains the refiner on its scenes, going on from its checkpoint if there is one.

Most of a photo is plainly garment or plainly not, so it sees the whole only as an overview, and
at full size only windows on the doubtful parts.

Usage: train_refiner.py STEPS
"""

import random
import sys
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from fitting import checkpoint_of, fit, resumed
from muon import Muon
from photos import WORK
from refiner import CELL, ROUGH, SIDE, Refiner, first_guess
from tracing import reviews

SCENES_IN_BATCH = 6
WINDOW_CELLS = 12
# How many times as often as a staged scene a photo is shown.
CORRECTED, FLAWLESS = 3.0, 0.7
HANGER_WEIGHT = 3

Scene = dict[str, Tensor]


def read_scene(path: Path) -> Scene:
    scene: Scene = torch.load(path, mmap=True)
    pixels, labels = scene["clues"] / 127, scene["labels"] / 255
    alpha, hanger, known = labels
    rough, vote = pixels[ROUGH], pixels[ROUGH + 1]
    wrong = ((rough > 0).float() - alpha).abs() * known + hanger
    doubtful = (rough.abs() < 0.5) + 0.7 * ((rough > 0) & (vote < 0))
    wrong, doubtful = functional.avg_pool2d(torch.stack([wrong, doubtful]), CELL)
    cells, coarse = (functional.avg_pool2d(planes, CELL) for planes in (pixels, labels))
    # Labels and collars lie where hangers do, and must be told from them.
    neck = (coarse[0].cumsum(0) < 4) * coarse[0] * coarse[0].mean(0) ** 4
    appeal = torch.stack([wrong**2, doubtful**2, neck + 0.015]).flatten(1) + 1e-5
    return {**scene, "cells": cells, "coarse": coarse, "appeal": appeal}


def windows(scene: Scene, overview: Tensor) -> list[list[Tensor]]:
    found = []
    for cell in torch.multinomial(scene["appeal"], 1).flatten().tolist():
        row, column = (
            min(max(middle - random.randint(3, WINDOW_CELLS - 4), 0), SIDE // CELL - WINDOW_CELLS)
            for middle in divmod(cell, SIDE // CELL)
        )
        mirror = [2] if random.random() < 0.5 else []
        pixels, labels, cells = (
            planes.narrow(1, row * step, WINDOW_CELLS * step)
            .narrow(2, column * step, WINDOW_CELLS * step)
            .flip(mirror)
            for planes, step in ((scene["clues"], CELL), (scene["labels"], CELL), (overview, 1))
        )
        pixels = pixels / 127
        pixels[:ROUGH] = (pixels[:ROUGH] + 1) * (1 + 0.1 * torch.randn(3, 1, 1)) - 1
        found.append([pixels, cells, labels / 255])
    return found


def loss_of(logits: Tensor, labels: Tensor) -> Tensor:
    alpha, hanger, known = labels.unbind(1)
    entropy = functional.binary_cross_entropy_with_logits
    # A sliver or a strap is few pixels, but spoils the picture.
    thin = (
        (functional.avg_pool2d(alpha, (1, 11), 1, (0, 5), False, False) - alpha).abs() - 0.4
    ).relu()
    return entropy(logits[:, 0], alpha, known * (1 + 6 * thin)) + entropy(
        logits[:, 1], hanger, alpha * (1.5 + HANGER_WEIGHT * hanger)
    )


def main(steps: int) -> None:
    torch.set_flush_denormal(True)
    refiner = resumed(Refiner()).to(memory_format=torch.channels_last)
    shares = dict.fromkeys(WORK.glob("hard/staged-*.pt"), 1.0)
    for photo, strokes in reviews().items():
        shares[WORK / f"hard/real-{photo.name}.pt"] = CORRECTED if strokes else FLAWLESS
    scenes, weights = [read_scene(path) for path in shares], list(shares.values())

    def batch_loss() -> Tensor:
        batch = random.choices(scenes, weights, k=SCENES_IN_BATCH)
        cells, tokens, coarse = (
            torch.stack([scene[name] for scene in batch]).float()
            for name in ("cells", "tokens", "coarse")
        )
        overviews = refiner.overview(cells, tokens)
        found = [one for pair in zip(batch, overviews, strict=True) for one in windows(*pair)]
        pixels, seen, labels = map(torch.stack, zip(*found, strict=True))
        inputs = (each.contiguous(memory_format=torch.channels_last) for each in (pixels, seen))
        return loss_of(refiner(*inputs), labels) + loss_of(
            first_guess(cells) + overviews[:, :2], coarse
        )

    fit(refiner, [(refiner.parameters(), 3e-3)], batch_loss, steps, checkpoint_of(refiner), Muon)


if __name__ == "__main__":
    main(int(sys.argv[1]))
