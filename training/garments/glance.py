"""What the exported networks make of a picture, which the small ones go on learning from."""

from functools import cache
from typing import NamedTuple

import numpy as np
import onnxruntime
from numpy.typing import NDArray

import refiner
from encoder import SIDE
from photos import MODELS, Floats, Photo, Pixels, shares, square, work_file
from trunk import session


class Glance(NamedTuple):
    mask: NDArray[np.float16]
    tokens: NDArray[np.float16]
    colours: NDArray[np.float16]


@cache
def network(file: str) -> onnxruntime.InferenceSession:
    return session(MODELS / file)


def squeezed(pixels: Pixels, side: int) -> Floats:
    return shares(square(pixels, side).transpose(2, 0, 1)[None])


def glance(pixels: Pixels) -> Glance:
    outputs = network("garments.onnx").run(Glance._fields, {"photo": squeezed(pixels, SIDE)})
    return Glance(*(output.squeeze().astype(np.float16) for output in outputs))


def stored_glance(photo: Photo) -> Glance:
    path = work_file("glances", f"{photo.name}.npz")
    if not path.exists():
        np.savez(path, **glance(photo.read())._asdict())
    return Glance(**np.load(path))


def refined(photo: Photo) -> Floats:
    """The shipped refiner's mask."""
    path = work_file("refined", f"{photo.name}.npy")
    if not path.exists():
        rough, tokens, _ = (part[None].astype(np.float32) for part in stored_glance(photo))
        pixels = squeezed(photo.read(), refiner.SIDE)
        inputs = {"photo": pixels, "rough": rough[None], "tokens": tokens}
        (mask,) = network("outlines.onnx").run(["mask"], inputs)
        np.save(path, (255 * mask[0]).round().astype(np.uint8))
    return shares(np.load(path)[0])
