"""Hangs a garment that was photographed lying flat."""

import cv2
import numpy as np
from numpy.random import Generator

from photos import Floats, Pixels
from props import any_colour, arc, cover, lettering, motif, moulded, shadow, shape, softened
from refiner import SIDE
from staging import alpha_of, canvas_of, cloth_colour, layered
from tracing import HANGER

STEEL = np.array([150, 147, 142], np.float32)
PADDED_SHARE = 0.16


def tops_of(alpha: Floats) -> Floats:
    return np.where(alpha.max(0) > 0.5, (alpha > 0.5).argmax(0), SIDE).astype(np.float32)


def hook(x: float, y: float, thickness: float, random: Generator) -> Floats:
    radius, stem = random.uniform(9, 18), random.uniform(6, 28)
    curl = arc(x, y - stem - radius, radius * random.choice([-1, 1]), 0.8 * radius, 80, -190)
    return shape([(x, y), (x, y - stem), *curl], thickness)


def likely_neck(alpha: Floats, random: Generator) -> Floats:
    """A round neckline between the highest points of the two shoulders."""
    _, y, width, height = cv2.boundingRect((alpha > 0.5).astype(np.uint8))
    tops = tops_of(alpha)
    shoulders = np.flatnonzero(tops < y + height / 9)
    middle, reach = (shoulders[0] + shoulders[-1]) // 2, max(width // 4, 36)
    offsets = np.arange(random.integers(20, 35), reach)
    sides = (np.clip(middle + way * offsets, 0, SIDE - 1) for way in (-1, 1))
    left, right = (int(side[tops[side].argmin()]) for side in sides)
    x, level = (left + right) / 2, min((tops[left] + tops[right]) / 2, y + height / 9)
    depth = max(tops[int(x)] - level, 0) + random.uniform(6, 28)
    return arc(x, level, (right - left) / 2, depth, 180, 0)


def between_straps(alpha: Floats, random: Generator) -> Floats:
    """A neckline from the top of one strap to the top of the other."""
    tops, middle = tops_of(alpha), int(np.nonzero(alpha)[1].mean())
    left, right = tops[: middle - 20].argmin(), middle + 20 + tops[middle + 20 :].argmin()
    half = (right - left) / 2 - random.uniform(3, 10)
    neck = arc((left + right) / 2, 0, half, random.uniform(15, 40), 180, 0)
    neck[:, 1] += np.linspace(tops[left], tops[right], len(neck))
    return neck


def shoulder_hanger(alpha: Floats, neck: Floats, random: Generator) -> tuple[Floats, Floats]:
    """As much of a hanger as shows above a top and inside its neck, and what of that is steel."""
    (left, left_y), (right, right_y) = neck[0], neck[-1]
    x, half, level = (left + right) / 2, (right - left) / 2, (left_y + right_y) / 2
    depth = neck[:, 1].max() - level
    solid = random.random() < 0.55
    thickness = random.uniform(7, 21) if solid else random.uniform(1, 7)

    across = np.linspace(-1, 1, 81) * max(random.uniform(70, 150), 1.2 * half)
    # A collar stands above the shoulders, so its hanger lies deeper.
    sunk = random.uniform(0, 0.5) * min(depth, half) * (half < 45 or random.random() < 0.2)
    slope = half * random.uniform(0.05, 0.5)
    fall = np.abs(across / half) ** np.where(np.abs(across) < half, random.uniform(1, 2), 1)
    arms = level + sunk + thickness / 2 + slope * (fall - 1) + across * (right_y - level) / half
    hump = np.exp(-(np.abs(across / random.uniform(12, 34)) ** random.uniform(1.8, 7)))
    ridge = arms - hump * random.uniform(4, 24) * (random.random() < 0.7)
    upper, lower = (np.column_stack([x + across, heights]) for heights in (ridge, arms))
    peak = ridge[len(ridge) // 2] - thickness / 2

    body = shape(upper, thickness)
    if solid or random.random() < 0.6:
        body += shape(lower, thickness) + solid * shape([*upper, *lower[::-1]])
    if not solid and random.random() < 0.35:
        loop = arc(x, arms.min() + 3, random.uniform(10, 30), random.uniform(4, 20), 0, 180)
        body += shape(loop, 0.7 * thickness)
    if random.random() < (0.4 if solid else 0.8):
        bar = level + random.uniform(0.35, 0.9) * min(depth, 75) + random.normal(0, 3, 2)
        ends = np.column_stack([x + across[[0, -1]], bar])
        body += shape(ends, min(thickness, random.uniform(4, 8)))

    if not solid and random.random() < 0.5:
        bend = random.uniform(5, 11)
        for way, (end, y) in ((-1, upper[0]), (1, upper[-1])):
            turn = arc(end, y + bend, way * bend, bend, -90, 90)
            body += shape([*turn, (x + way * 1.2 * half, y + 2 * bend)], thickness)

    shown = shape([(left, 0), *neck, (right, 0)])
    # Its ends stick out past narrow shoulders.
    if random.random() < 0.6:
        shown = np.maximum(shown, 1 - alpha)
    body = body.clip(0, 1) * shown
    if random.random() < (0.7 if solid else 0.15):
        name = lettering(x + 3, peak + 12, 0.3, random) * (random.random() < 0.4)
        return body, np.maximum(hook(x, peak, random.uniform(1, 2.4), random), name * body)
    return body + hook(x, peak + 2, min(thickness, 6), random), np.zeros_like(body)


def clip_hanger(alpha: Floats, random: Generator) -> Floats:
    """A bar behind a waistband, with a clip in front at each end."""
    tops = tops_of(alpha)
    waist = np.flatnonzero(tops < tops.min() + 22)
    inset = random.uniform(0.06, 0.2)
    grips = np.array([(x, tops[int(x)]) for x in np.quantile(waist, [inset, 1 - inset])])
    lift, spare = random.uniform(0, 12), random.uniform(0, 30)
    ends = grips + np.array([(-spare, -lift), (spare, -lift)])
    x, y = ends.mean(0)
    bar = shape(ends, random.uniform(1, 8)) + hook(x, y, random.uniform(1, 6), random)
    bar += shape(arc(x, y, random.uniform(5, 45), random.uniform(2, 16), 180, 360))
    bar *= 1 - alpha
    half, above, below = random.uniform([4, 2, 7], [12, 14, 20])
    neck = half * random.uniform(0.5, 1)
    clip = np.array([(-neck, -lift - above), (neck, -lift - above), (half, below), (-half, below)])
    return np.asarray((bar + shape(grips[0] + clip) + shape(grips[1] + clip)).clip(0, 1))


def hung(layers: Pixels, neck: Floats | None, random: Generator) -> Pixels:
    """With no neck, it hangs by clips."""
    alpha, canvas = alpha_of(layers), canvas_of(layers)
    if neck is None:
        body, steel = clip_hanger(alpha, random), np.zeros_like(alpha)
    else:
        body, steel = shoulder_hanger(alpha, neck, random)
    colour = any_colour(random)
    if random.random() < 0.12:
        colour += (cloth_colour(layers) - colour) * random.uniform(0.4, 0.7)
    paint, hanger = moulded(body, colour, random), softened(body + steel, random)
    if random.random() < PADDED_SHARE:
        gathers = cv2.resize(random.standard_normal((30, 110), np.float32), (SIDE, SIDE))
        body = (8 * cv2.blur(body, (7, 7)) + 0.6 * gathers - 2.5).clip(0, 1)
        satin = random.uniform(170, 235) * random.normal(1, 0.08, 3).astype(np.float32)
        paint = moulded(body, satin, random) * (1 + 0.1 * gathers[..., None])
        cover(paint, any_colour(random), random.uniform(0, 0.7) * motif(random))
        hanger = softened(body + steel, random)
    cover(paint, STEEL * random.uniform(0.5, 1.5), steel)
    canvas *= 1 - (shadow(hanger, 2.5, random) * (1 - alpha / 2))[..., None]
    cover(canvas, paint, hanger)
    staged = layered(canvas, alpha)
    staged[..., HANGER] = 255 * (1.5 * hanger).clip(0, 1)
    return staged
