"""Draws shapes, shadows, shoeboxes and mats for the staged scenes."""

import string

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import ArrayLike

from photos import Floats, shares
from refiner import SIDE

# Black and white plastic, wood and wire; the rest are of any colour.
USUAL_COLOURS = ((28, 27, 28), (45, 42, 42), (228, 226, 220), (190, 140, 85), (140, 140, 140))


def any_colour(random: Generator) -> Floats:
    if random.random() < 0.28:
        return np.asarray(random.uniform(10, 230, 3), np.float32)
    usual = USUAL_COLOURS[random.integers(len(USUAL_COLOURS))]
    return np.asarray(usual * random.normal(random.uniform(0.7, 1.1), 0.03, 3), np.float32)


def shape(points: ArrayLike, thickness: float = 0) -> Floats:
    """A line through the points or, with no thickness, the area inside them."""
    page = np.zeros((SIDE, SIDE), np.uint8)
    corners = [(8 * np.asarray(points)).astype(np.int32)]
    if thickness:
        cv2.polylines(page, corners, False, 255, max(round(thickness), 1), cv2.LINE_AA, 3)
    else:
        cv2.fillPoly(page, corners, 255, cv2.LINE_AA, 3)
    return shares(page)


def arc(x: float, y: float, across: float, down: float, first: float, last: float) -> Floats:
    angles = np.radians(np.linspace(first, last, 20))
    return np.array([x + across * np.cos(angles), y + down * np.sin(angles)], np.float32).T


def lettering(x: float, y: float, size: float, random: Generator) -> Floats:
    page = np.zeros((SIDE, SIDE), np.uint8)
    word = "".join(random.choice(list(string.ascii_letters), random.integers(4, 8)))
    cv2.putText(page, word, (int(x - 45 * size), int(y)), 0, size, 255, 1 + int(size), cv2.LINE_AA)
    return shares(page)


def motif(random: Generator) -> Floats:
    """Stripes, leaves or scrolls, all over the picture."""
    across, down = random.integers(10, 70) * random.uniform(0.7, 1.3, 2)
    size = (1 if random.random() < 0.2 else int(across), int(down))
    noise = random.standard_normal(size, np.float32)
    waves = cv2.resize(noise, (SIDE, SIDE), interpolation=cv2.INTER_CUBIC)
    turn = cv2.getRotationMatrix2D((SIDE / 2, SIDE / 2), random.uniform(0, 180), 1)
    waves = cv2.warpAffine(waves, turn, (SIDE, SIDE), borderMode=cv2.BORDER_REFLECT)
    inked = waves > random.uniform(0.2, 1) if random.random() < 0.6 else np.abs(waves) < 0.22
    return softened(inked.astype(np.float32), random)


def cover(canvas: Floats, colours: Floats, alpha: Floats) -> None:
    canvas += (colours - canvas) * alpha[..., None]


def shadow(alpha: Floats, reach: float, random: Generator) -> Floats:
    drift = np.column_stack([np.eye(2), random.normal(0, reach, 2)])
    moved = cv2.warpAffine(alpha, drift, (SIDE, SIDE))
    blurred = cv2.GaussianBlur(moved, (0, 0), random.uniform(1, 1.3 * reach))
    return np.asarray(random.uniform(0.1, 0.65) * blurred, np.float32)


def softened(alpha: Floats, random: Generator) -> Floats:
    """As blurred as a camera leaves an edge."""
    return np.asarray(cv2.GaussianBlur(alpha.clip(0, 1), (0, 0), random.uniform(0.3, 0.9)))


def moulded(alpha: Floats, colour: Floats, random: Generator) -> Floats:
    """One colour, lit from a side so that the shape looks round."""
    height = cv2.GaussianBlur(alpha, (0, 0), random.uniform(0.8, 2.5))
    slope = np.roll(height, (-1, random.integers(-1, 2)), (0, 1)) - height
    grain = cv2.resize(random.standard_normal((40, 20), np.float32), (SIDE, SIDE))
    light = random.uniform(0, 170) * slope + random.uniform(0, 6) * grain
    return np.asarray(colour + light[..., None], np.float32)


def corners_under(alpha: Floats, drop: float, random: Generator) -> Floats:
    x, y, width, height = cv2.boundingRect((alpha > 0.5).astype(np.uint8))
    size = np.array([width, height * (1 - drop)]) * random.uniform(0.85, 1.45, 2)
    middle = (x + width / 2, y + height * (1 + drop) / 2)
    corners = cv2.boxPoints((middle, tuple(size), random.normal(0, 4 + 30 * drop)))
    return np.asarray(corners + random.normal(0, 7, (4, 2)), np.float32)


def draw_box(canvas: Floats, shoes: Floats, random: Generator) -> None:
    lid = corners_under(shoes, random.uniform(0.1, 0.6), random)
    down = np.array([random.normal(0, 10), random.uniform(15, 90)])
    colour = any_colour(random)
    canvas *= 1 - shadow(shape(lid + down), 7, random)[..., None]
    edges = sorted(zip(lid, np.roll(lid, 1, 0), strict=True), key=lambda two: two[0][1] + two[1][1])
    for face in [*(np.array([a, b, b + down, a + down]) for a, b in edges[1:]), lid]:
        area = shape(face)
        cover(canvas, colour * np.float32(1 if face is lid else random.uniform(0.5, 1)), area)
        x, y = face.mean(0) + random.normal(0, 15, 2)
        if random.random() < 0.3:
            cover(canvas, any_colour(random), area * shape((face + np.array([x, y])) / 2))
        if random.random() < 0.6:
            word = lettering(x, y, random.uniform(0.5, 2.2), random)
            cover(canvas, any_colour(random), area * word)
