"""Trains the decoder on the outlined scenes, going on from its checkpoint if there is one.

Usage: train_mask.py STEPS
"""

import random
import sys

import torch
from torch import Tensor
from torch.nn import functional

from decoder import Decoder
from fitting import checkpoint_of, fit, resumed
from photos import WORK

BATCH = 8
# Nearly every visible flaw lies within a few pixels of the outline.
EDGE_WEIGHT = 4


def recoloured(photos: Tensor) -> Tensor:
    """The tokens are fixed, but the pixels can still differ each time a scene is shown."""
    gains = 1 + 0.12 * torch.randn(len(photos), 3, 1, 1)
    return (photos * gains).clamp(0, 1).contiguous(memory_format=torch.channels_last)


def mask_loss(logits: Tensor, rough: Tensor, alpha: Tensor, known: Tensor) -> Tensor:
    small = functional.avg_pool2d(alpha, 8)
    nearby = functional.interpolate(small, scale_factor=8, mode="bilinear")
    weights = known * (1 + EDGE_WEIGHT * (nearby - alpha).abs())
    chance = logits.sigmoid()
    shared = (chance * alpha * known).sum((1, 2, 3))
    either = ((chance + alpha) * known).sum((1, 2, 3)) - shared
    entropy = functional.binary_cross_entropy_with_logits
    return (
        entropy(logits, alpha, weights)
        + 0.3 * entropy(rough, small, functional.avg_pool2d(known, 8))
        + 0.5 * (1 - (shared + 500) / (either + 500)).mean()
    )


def main(steps: int) -> None:
    decoder = resumed(Decoder()).to(memory_format=torch.channels_last)
    paths = sorted(WORK.glob("scenes/outlined/*.pt"))

    def batch_loss() -> Tensor:
        scenes = [torch.load(path) for path in random.sample(paths, BATCH)]
        layers = torch.stack([scene["layers"] for scene in scenes]).permute(0, 3, 1, 2) / 255
        early, late = torch.stack([scene["tokens"] for scene in scenes], 1).float()
        photos, alpha, known = layers.split([3, 1, 1], 1)
        logits, rough = decoder(recoloured(photos), early, late)
        return mask_loss(logits, rough, alpha.contiguous(), known.contiguous())

    fit(decoder, [(decoder.parameters(), 3e-3)], batch_loss, steps, checkpoint_of(decoder))


if __name__ == "__main__":
    main(int(sys.argv[1]))
