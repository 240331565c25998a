"""Objects that are not garments: Microsoft's Fluent 3D emoji (MIT), which come with outlines."""

import os
from pathlib import Path

import cv2
import numpy as np

from photos import Pixels

THINGS = Path(os.environ["GARMENT_THINGS"])

# Unicode's runs of plants, food, toys, instruments, animals, devices, tools and vehicles.
CODE_POINTS = (
    (0x1F330, 0x1F384),
    (0x1F3A4, 0x1F3A8),
    (0x1F3AC, 0x1F3B3),
    (0x1F3B7, 0x1F3BB),
    (0x1F400, 0x1F43D),
    (0x1F47B, 0x1F47E),
    (0x1F4BA, 0x1F4FF),
    (0x1F50B, 0x1F516),
    (0x1F526, 0x1F52E),
    (0x1F680, 0x1F6A2),
    (0x1F6CB, 0x1F6CF),
    (0x1F6F4, 0x1F6FB),
    (0x1F916, 0x1F916),
    (0x1F950, 0x1F96F),
    (0x1F980, 0x1F9AE),
    (0x1F9EA, 0x1F9FF),
    (0x1FA80, 0x1FAAB),
)


def all_things() -> list[Path]:
    codes = (code for first, last in CODE_POINTS for code in range(first, last + 1))
    names = (f"{code:x}{suffix}.webp" for code in codes for suffix in ("", "-fe0f"))
    return [THINGS / name for name in names if (THINGS / name).exists()]


def read_thing(path: Path) -> Pixels:
    return np.asarray(cv2.imread(str(path), cv2.IMREAD_UNCHANGED))[..., [2, 1, 0, 3]]
