"""What the exported garment network makes of a picture, which the later networks learn from."""

from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from encoder import SIDE
from photos import Photo, Pixels, square, work_file
from trunk import session


class Glance(NamedTuple):
    mask: NDArray[np.float16]
    tokens: NDArray[np.float16]
    colours: NDArray[np.float16]


@cache
def network() -> onnxruntime.InferenceSession:
    return session(Path(__file__).parents[2] / "imaging/models/garments.onnx")


def glance(pixels: Pixels) -> Glance:
    photo = square(pixels, SIDE).transpose(2, 0, 1)[None].astype(np.float32) / 255
    outputs = network().run(Glance._fields, {"photo": photo})
    return Glance(*(output.squeeze().astype(np.float16) for output in outputs))


def stored_glance(photo: Photo) -> Glance:
    path = work_file("glances", f"{photo.name}.npz")
    if not path.exists():
        np.savez(path, **glance(photo.read())._asdict())
    return Glance(**np.load(path))
