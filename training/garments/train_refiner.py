"""Trains the refiner on its scenes, going on from its checkpoint or else the shipped weights.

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

from export import restored
from fitting import checkpoint_of, fit, resumed
from muon import Muon
from photos import MODELS, WORK
from refiner import CELL, ROUGH, SIDE, Refiner, first_guess
from tracing import reviews

SCENES_IN_BATCH = 5
WINDOW_CELLS = 12
# A scene's windows lie where it was last wrong, where it is doubtful, and at the neck.
WRONG, DOUBTFUL, NECK = range(3)
WINDOWS = [WRONG, DOUBTFUL, DOUBTFUL, NECK]
# How many times as often as a staged scene a photo is shown.
CORRECTED, FLAWLESS = 2.0, 0.8
DIFFICULTY = (0.4, 2.5)
HANGER_WEIGHT = 3
RATE = 1.5e-3

Scene = dict[str, Tensor]


def read_scene(path: Path) -> Scene:
    scene: Scene = torch.load(path, mmap=True)
    pixels, labels = scene["clues"] / 127, scene["labels"] / 255
    alpha, hanger, known = labels
    rough, vote = pixels[ROUGH], pixels[ROUGH + 1]
    wrong = ((rough > 0).float() - alpha).abs() * known + hanger * alpha
    doubtful = (rough.abs() < 0.5) + 0.7 * ((rough > 0) & (vote < 0))
    wrong, doubtful = functional.avg_pool2d(torch.stack([wrong, doubtful]), CELL)
    cells, coarse = (functional.avg_pool2d(planes, CELL) for planes in (pixels, labels))
    # Labels and collars lie where hangers do, and must be told from them.
    neck = (coarse[0].cumsum(0) < 4) * coarse[0] * coarse[0].mean(0) ** 4
    appeal = torch.stack([wrong**2, doubtful**2, neck + 0.015])
    return {**scene, "cells": cells, "coarse": coarse, "appeal": appeal}


def windows(scene: Scene, overview: Tensor) -> list[list[Tensor]]:
    """Views of the clues, the overview, the labels and the appeal, at each of a few places."""
    found = []
    layers = ((scene["clues"], CELL), (overview, 1), (scene["labels"], CELL), (scene["appeal"], 1))
    for cell in torch.multinomial(scene["appeal"][WINDOWS].flatten(1) + 1e-5, 1).flatten().tolist():
        row, column = (
            min(max(middle - random.randint(3, WINDOW_CELLS - 4), 0), SIDE // CELL - WINDOW_CELLS)
            for middle in divmod(cell, SIDE // CELL)
        )
        rows = ((one.narrow(1, row * step, WINDOW_CELLS * step), step) for one, step in layers)
        found.append([one.narrow(2, column * step, WINDOW_CELLS * step) for one, step in rows])
    return found


def recoloured(pixels: Tensor) -> Tensor:
    order = torch.randperm(ROUGH) if random.random() < 0.25 else torch.arange(ROUGH)
    gains = 1 + 0.1 * torch.randn(len(pixels), ROUGH, 1, 1)
    pixels[:, :ROUGH] = (pixels[:, order] + 1) * gains - 1
    return pixels


def thinness(alpha: Tensor) -> Tensor:
    """A sliver or a strap is few pixels, but spoils the picture."""
    sums = functional.pad(alpha, (6, 5), "replicate").cumsum(2)
    return (((sums[..., 11:] - sums[..., :-11]) / 11 - alpha).abs() - 0.4).relu()


def loss_of(logits: Tensor, labels: Tensor) -> Tensor:
    alpha, hanger, known = labels.unbind(1)
    # The very edge is uncertain in the labels, and the server settles it by colour.
    for_mask = 1 - 2.4 * alpha * (1 - alpha) + 6 * thinness(alpha)
    for_hanger = torch.maximum(alpha * (1.5 + HANGER_WEIGHT * hanger), 0.3 * hanger)
    weights = torch.stack([for_mask, for_hanger], 1) * known[:, None]
    return 2 * functional.binary_cross_entropy_with_logits(logits, labels[:, :2], weights)


@torch.no_grad()
def note_mistakes(logits: Tensor, labels: Tensor, appeals: tuple[Tensor, ...]) -> None:
    mask, hanger = (logits.sigmoid() - labels[:, :2]).square().unbind(1)
    wrong = functional.avg_pool2d((mask + hanger * labels[:, 0]) * labels[:, 2], CELL)
    for appeal, cells in zip(appeals, wrong**1.5, strict=True):
        appeal[WRONG] = cells


def loss_on(refiner: Refiner, batch: list[Scene]) -> Tensor:
    cells, tokens, coarse = (
        torch.stack([scene[name] for scene in batch]).float()
        for name in ("cells", "tokens", "coarse")
    )
    overviews = refiner.overview(cells, tokens)
    found = [one for pair in zip(batch, overviews, strict=True) for one in windows(*pair)]
    *views, appeals = zip(*found, strict=True)
    pixels, seen, labels = map(torch.stack, views)
    mirror, labels = [3] if random.random() < 0.5 else [], labels / 255
    inputs = (recoloured(pixels.flip(mirror) / 127), seen.flip(mirror))
    logits = refiner(*(each.contiguous(memory_format=torch.channels_last) for each in inputs))
    logits = logits.contiguous().flip(mirror)
    note_mistakes(logits, labels, appeals)
    return loss_of(logits, labels) + loss_of(first_guess(cells) + overviews[:, :2], coarse)


def difficulty(scene: Scene) -> float:
    """Most scenes are soon learnt, so those that were last wrong are shown more often."""
    return float(scene["appeal"][WRONG].sum().sqrt().clamp(*DIFFICULTY))


def shipped_refiner() -> Refiner:
    refiner, weights = Refiner(), restored(MODELS / "outlines.onnx")
    refiner.load_state_dict({name: weights[f"refiner.{name}"] for name in refiner.state_dict()})
    return refiner


def main(steps: int) -> None:
    torch.set_flush_denormal(True)
    refiner = resumed(shipped_refiner()).to(memory_format=torch.channels_last)
    shares = dict.fromkeys(WORK.glob("hard/staged-*.pt"), 1.0)
    for photo, strokes in reviews().items():
        shares[WORK / f"hard/real-{photo.name}.pt"] = CORRECTED if strokes else FLAWLESS
    scenes, weights = [read_scene(path) for path in shares], list(shares.values())

    def batch_loss() -> Tensor:
        offered = random.choices(scenes, weights, k=10 * SCENES_IN_BATCH)
        odds = torch.tensor([difficulty(scene) for scene in offered])
        return loss_on(refiner, [offered[at] for at in torch.multinomial(odds, SCENES_IN_BATCH)])

    fit(refiner, [(refiner.parameters(), RATE)], batch_loss, steps, checkpoint_of(refiner), Muon)


if __name__ == "__main__":
    main(int(sys.argv[1]))
