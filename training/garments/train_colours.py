"""Trains the colour reader on the outlined photos that SigLIP named a colour for."""

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from attributes import stored_attributes
from encoder import SIDE
from fitting import checkpoint_of, fit
from labeller import ColourReader, sampled
from masks import USABLE, outlined_photos, stored_outline
from photos import Photo, square

STEPS = 2500
BATCH = 48
PIXELS_SHOWN = 160


def samples(photo: Photo) -> Tensor:
    layers = np.dstack([square(photo.read(), SIDE), square(stored_outline(photo).alpha, SIDE)])
    return sampled(torch.from_numpy(layers).permute(2, 0, 1)[None] / 255)[0]


def main() -> None:
    photos = [photo for photo in outlined_photos(USABLE) if not photo.held_out]
    photos = [photo for photo in photos if stored_attributes(photo.name)]
    layers = torch.stack([samples(photo) for photo in photos])
    names = torch.stack([stored_attributes(photo.name)["colours"] for photo in photos])
    reader = ColourReader()

    def batch_loss() -> Tensor:
        batch = torch.randint(len(photos), (BATCH,))
        shown = layers[batch[:, None], torch.randint(layers.shape[1], (BATCH, PIXELS_SHOWN))]
        light = 1 + 0.08 * torch.randn(BATCH, 1, 1) + 0.02 * torch.randn(BATCH, 1, 3)
        logits = reader((shown[..., :3] * light).clamp(0, 1), shown[..., 3:])
        return functional.cross_entropy(logits, names[batch])

    fit(reader, [(reader.parameters(), 1e-2)], batch_loss, STEPS, checkpoint_of(reader))


if __name__ == "__main__":
    main()
