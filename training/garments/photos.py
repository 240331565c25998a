"""The training photos, and the folder that holds everything made from them."""

import csv
import os
import random
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import NDArray

Pixels = NDArray[np.uint8]
Floats = NDArray[np.float32]

PHOTOS = Path(os.environ["GARMENT_PHOTOS"])
WORK = Path(os.environ["GARMENT_WORK"])
LABELS = Path(__file__).parent / "labels"
MODELS = Path(__file__).parents[2] / "imaging/models"

IMAGENET_MEAN = (0.485, 0.456, 0.406)
IMAGENET_DEVIATION = (0.229, 0.224, 0.225)

# One home in seven is kept out of training, to choose thresholds on homes the network never saw.
HELD_OUT_EVERY = 7

cv2.setNumThreads(1)


@dataclass(frozen=True)
class Photo:
    name: str
    label: str
    home: int

    @property
    def held_out(self) -> bool:
        return self.home % HELD_OUT_EVERY == 2

    def read(self) -> Pixels:
        return np.asarray(cv2.imread(str(PHOTOS / f"{self.name}.jpg"), cv2.IMREAD_COLOR_RGB))


def all_photos() -> list[Photo]:
    """Every photo, ordered so that any prefix covers as many homes and labels as it can."""
    with (PHOTOS / "labels.csv").open() as file:
        photos = [
            Photo(Path(row["file"]).stem, row["label"], int(row["contributor"]))
            for row in csv.DictReader(file)
        ]
    random.Random(0).shuffle(photos)
    seen: Counter[tuple[int, str]] = Counter()
    repeat = {}
    for photo in photos:
        repeat[photo] = seen[photo.home, photo.label]
        seen[photo.home, photo.label] += 1
    return sorted(photos, key=repeat.__getitem__)


def work_file(folder: str, name: str) -> Path:
    (WORK / folder).mkdir(parents=True, exist_ok=True)
    return WORK / folder / name


def square(pixels: Pixels, side: int) -> Pixels:
    return np.asarray(cv2.resize(pixels, (side, side), interpolation=cv2.INTER_AREA))


def shares(pixels: Pixels) -> Floats:
    return np.asarray(pixels / np.float32(255), np.float32)


def normalised(pixels: Pixels) -> Floats:
    """A batch of one picture, as the ImageNet-style teachers expect it."""
    scaled = (pixels / 255 - np.array(IMAGENET_MEAN)) / np.array(IMAGENET_DEVIATION)
    return np.ascontiguousarray(scaled.transpose(2, 0, 1)[None], dtype=np.float32)
