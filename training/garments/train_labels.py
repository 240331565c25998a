"""Fine-tunes the labeller on the photos as they were taken and on every scene.

Usage: train_labels.py STEPS
"""

import random
import sys
from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from attributes import stored_attributes
from encoder import GRID
from fitting import checkpoint_of, fit, resumed
from labeller import Labeller
from photos import WORK, Photo, all_photos
from trunk import stored_tokens
from vocabulary import FAMILIES, NO_GARMENT, TYPES, TYPES_OF_LABEL

BATCH = 16
# Some contributors' labels are wrong, and some of their photos lie on their side.
SMOOTHING = 0.05
NO_WAY_UP = ("shoes", "hat")


@dataclass
class Example:
    late: Tensor
    photo: Photo | None
    turns: int = 0
    alpha: Tensor | None = None


def read_example(source: Photo | Path, photos: dict[str, Photo]) -> Example:
    if isinstance(source, Photo):
        return Example(torch.from_numpy(stored_tokens(source)), source)
    scene = torch.load(source)
    example = Example(scene["tokens"][1], photos.get(scene["photo"]), scene["turns"])
    if source.parent.name == "outlined":
        alpha = scene["layers"][None, ..., 3] / 255
        example.alpha = functional.adaptive_avg_pool2d(alpha, GRID).flatten()
    return example


def family_scores(types: Tensor) -> Tensor:
    columns = ([TYPES.index(kind) for kind in family] for family in FAMILIES)
    return torch.stack([types[..., family].logsumexp(-1) for family in columns], -1)


def example_loss(example: Example, logs: dict[str, Tensor], focus: Tensor) -> Tensor:
    loss = -SMOOTHING * logs["types"].mean()
    if example.alpha is not None:
        loss = loss + functional.binary_cross_entropy_with_logits(focus, example.alpha)
    if not example.photo:
        return loss - logs["types"][NO_GARMENT]

    family = family_scores(logs["types"])[FAMILIES.index(TYPES_OF_LABEL[example.photo.label])]
    loss = loss - family
    taught = {**logs, "types": logs["types"][:NO_GARMENT] - family}
    for name, chances in stored_attributes(example.photo.name).items():
        loss = loss - 0.5 * chances @ taught[name]
    if example.photo.label not in NO_WAY_UP:
        # Bounded, so that a photo that was taken sideways cannot pull hard.
        loss = loss + 1 - (0.5 * logs["turns"][example.turns]).exp()
    return loss


def main(steps: int) -> None:
    labeller = resumed(Labeller())
    photos = {photo.name: photo for photo in all_photos() if not photo.held_out}
    sources: list[Photo | Path] = [*photos.values(), *sorted(WORK.glob("scenes/*/*.pt"))]
    waiting: list[Photo | Path] = []

    def batch_loss() -> Tensor:
        if len(waiting) < BATCH:
            waiting.extend(random.sample(sources, len(sources)))
        examples = [read_example(waiting.pop(), photos) for _ in range(BATCH)]
        description, focus = labeller.describe(torch.stack([one.late for one in examples]).float())
        logs = {name: row.log_softmax(1) for name, row in labeller.answers(description).items()}
        losses = [
            example_loss(example, {name: rows[at] for name, rows in logs.items()}, focus[at])
            for at, example in enumerate(examples)
        ]
        return torch.stack(losses).mean()

    rates = [
        (labeller.blocks.parameters(), 4e-5),
        (labeller.focus.parameters(), 3e-3),
        (labeller.answer.parameters(), 1e-3),
    ]
    fit(labeller, rates, batch_loss, steps, checkpoint_of(labeller))


if __name__ == "__main__":
    main(int(sys.argv[1]))
