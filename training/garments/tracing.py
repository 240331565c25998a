"""The outlines that teach the refiner: the shipped networks' own, reviewed and corrected.

labels/outlines.jsonl has a line for each photo that passed review, or that the network was sure
of. Each correction is a brush, a width and points, in the photo's pixels. With no width it is a
filled shape. labels/parts.jsonl marks necklines and hands in the same way, for staging.
"""

import json
from functools import cache

import cv2
import numpy as np

from glance import refined
from masks import without_islands
from photos import LABELS, Floats, Photo, Pixels, all_photos, shares, square, work_file
from refiner import SIDE

ALPHA, HANGER, KNOWN = 3, 4, 5
# In pixels: how far a stroke may be off, and how much cloth there surely is below a top edge.
SLACK = 2
BELOW_TOP = 7
# Chances this near to even are doubt.
DOUBT = 0.42

Stroke = tuple[str, int, list[int]]


@cache
def reviews(file: str = "outlines.jsonl") -> dict[Photo, list[Stroke]]:
    photos = {photo.name: photo for photo in all_photos()}
    lines = map(json.loads, (LABELS / file).read_text().splitlines())
    return {photos[name]: strokes for name, *strokes in lines}


@cache
def parts(name: str) -> list[tuple[Photo, Floats]]:
    """Every neck or every hand that is marked, with its points on the traced photo."""
    return [
        (photo, np.asarray(np.reshape(numbers, (-1, 2)) * SIDE / photo.read().shape[1::-1], "f"))
        for photo, strokes in reviews("parts.jsonl").items()
        for brush, _, numbers in strokes
        if brush == name
    ]


def grown(mask: Floats, reach: int) -> Floats:
    brush = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * reach + 1,) * 2)
    return np.asarray(cv2.dilate(mask, brush))


def corrected(alpha: Floats, strokes: list[Stroke]) -> Floats:
    known = np.ones_like(alpha)
    hanger = above = np.zeros_like(alpha)
    for brush, width, numbers in strokes:
        points = np.array(numbers).reshape(-1, 2)
        painted = np.zeros_like(alpha)
        if brush == "top":
            band = np.vstack([points, points[::-1] + np.array([0, BELOW_TOP])])
            sky = np.vstack([points, [points[-1, 0], 0], [points[0, 0], 0]])
            below = cv2.fillPoly(painted.copy(), [band], 1)
            above = cv2.fillPoly(painted.copy(), [sky], 1)
            painted = np.maximum(above, below)
            drawn = np.where(painted > 0, below, alpha)
            # A teacher's edge is truer than a drawn one, so it stays where the two are close.
            wrong = np.abs(drawn - alpha).round()
            wrong = grown(1 - grown(1 - wrong, 1), SLACK)
            near = cv2.polylines(np.zeros_like(alpha), [points], False, 1, 2 * SLACK)
            alpha = np.where(near > wrong, alpha, drawn)
        else:
            if width:
                cv2.polylines(painted, [points], False, 1, width)
            else:
                cv2.fillPoly(painted, [points], 1)
            if brush == "only":
                alpha = painted
            if brush == "hanger":
                painted *= 1 - above
                hanger = np.maximum(hanger, painted)
            if brush != "unsure":
                alpha = np.where(painted > 0, np.float32(brush != "erase"), alpha)
        known = np.where(painted > 0, np.float32(brush != "unsure"), known)
    return np.dstack([alpha, hanger, known])


def snapped(alpha: Floats, pixels: Pixels) -> Floats:
    """Moves the edge to where the colour changes, as far as its two sides can be told apart."""
    colours = shares(pixels)
    depth = np.asarray(cv2.GaussianBlur(alpha, (0, 0), 1.6))

    def usual(side: Floats) -> tuple[Floats, Floats]:
        sums = np.dstack([colours, np.einsum("yxc,yxc->yx", colours, colours)]) * side[..., None]
        means = cv2.blur(sums, (17, 17)) / (cv2.blur(side, (17, 17))[..., None] + 1e-6)
        return means[..., :3], means[..., 3] - np.square(means[..., :3]).sum(2)

    (front, front_variance), (back, back_variance) = usual(depth**8), usual((1 - depth) ** 8)
    distance = np.square(front - back).sum(2)
    share = (((colours - back) * (front - back)).sum(2) / (distance + 1e-6)).clip(0, 1)
    trust = distance / (distance + 2 * (front_variance + back_variance) + 0.004)
    lean = (depth + alpha) / 2 - 0.5 + 0.5 * trust * (2 * share - 1)
    return np.where(np.abs(depth - 0.5) < 0.45, (0.5 + 1.6 * lean).clip(0, 1), alpha)


def in_doubt(chances: Floats) -> Floats:
    """Where the refiner's slips lie. Taught its own guess there, it would grow sure of them."""
    unsure = (np.abs(chances - 0.5) < DOUBT).astype(np.float32)
    return grown(1 - grown(1 - unsure, 2), 3)


def traced(photo: Photo) -> Pixels:
    """The photo's colours, then its garment, the hanger in front of that, and what is known."""
    path = work_file("traced", f"{photo.name}.npy")
    if not path.exists():
        pixels = photo.read()
        found = np.asarray(cv2.resize(refined(photo), pixels.shape[1::-1]))
        labels = corrected(without_islands(found > 0.5).astype(np.float32), reviews()[photo])
        if not reviews()[photo]:
            labels[..., -1] = 1 - in_doubt(found)
        layers = np.dstack([square(pixels, SIDE), square((255 * labels).astype(np.uint8), SIDE)])
        alpha = 255 * snapped(shares(layers[..., ALPHA]), layers[..., :ALPHA])
        clear = grown(layers[..., HANGER].astype(np.float32), 3) == 0
        layers[clear, ALPHA] = alpha[clear]
        np.save(path, layers)
    return np.asarray(np.load(path))
