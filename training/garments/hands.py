"""Has a hand hold a garment: one that is cut from a photo, or else a drawn one."""

from functools import cache

import cv2
import numpy as np
from numpy.random import Generator

import props
from photos import Floats, Photo, Pixels
from refiner import SIDE
from staging import BOTTOMS, alpha_of, any_of, canvas_of, layered, rim_towards, texture
from things import THINGS, read_thing
from tracing import ALPHA, parts, traced

# The emoji whose wrist is at the bottom.
POSES = ("270a", "270b", "261d", "1f446", "1f44c", "1f590", "1f91a", "1f90c", "1faf0")
LIGHTEST, DARKEST = np.array([(232, 182, 165), (95, 60, 45)], np.float32)


def trimmed(hand: Pixels) -> Pixels:
    """Clear all round but at the wrist, on the left, which placing draws out into an arm."""
    x, y, width, height = cv2.boundingRect(hand[..., ALPHA] // 128)
    return np.pad(hand[y : y + height, x + 3 : x + width], ((2, 2), (0, 2), (0, 0)))


def cut_from(photo: Photo, points: Floats) -> Pixels:
    """The first and the last point lie at the wrist."""
    layers = traced(photo)
    area = props.shape(points) * (1 - alpha_of(layers))
    wrist = (points[0] + points[-1]) / 2
    turns = int(np.argmin([*(wrist - points.min(0)), *(points.max(0) - wrist)]))
    return trimmed(np.rot90(layered(canvas_of(layers), area)[..., : ALPHA + 1], turns))


@cache
def real_hands() -> list[Pixels]:
    return [cut_from(*part) for part in parts("hand")]


def skin_colour(random: Generator) -> Floats:
    return np.asarray(LIGHTEST + (DARKEST - LIGHTEST) * random.random() ** 1.5, np.float32)


def drawn_hand(random: Generator) -> Pixels:
    pose = POSES[random.integers(len(POSES))]
    hand = np.rot90(read_thing(THINGS / f"{pose}-1f3fc.webp")[:222], -1).astype(np.float32)
    light = hand[..., :ALPHA] / hand[hand[..., ALPHA] > 127, :ALPHA].mean(0)
    hand[..., :ALPHA] = skin_colour(random) * light ** random.uniform(0.9, 1.7)
    small = cv2.resize(hand, None, fx=0.6, fy=0.45, interpolation=cv2.INTER_AREA)
    return trimmed(small.clip(0, 255).astype(np.uint8))


def held(layers: Pixels, random: Generator) -> Pixels:
    alpha, canvas = alpha_of(layers), canvas_of(layers)
    real = real_hands()[random.integers(len(real_hands()))]
    hand = (real if random.random() < 0.7 else drawn_hand(random))[:: random.choice([-1, 1])]
    angle, in_front = random.uniform(0, 2 * np.pi), random.random() < 0.55
    zoom = min(random.uniform(130, 250) / max(hand.shape), 2.4)
    tip = np.array([hand.shape[1], hand[:, -8, ALPHA].argmax()], float)
    reach = min(zoom * hand.shape[1] * random.uniform(0.15, 0.6), 40 if in_front else 80)
    grip = rim_towards(alpha, angle) - reach * np.array([np.cos(angle), np.sin(angle)])
    turn = 180 - np.degrees(angle) + random.normal(0, 20)
    move = np.asarray(cv2.getRotationMatrix2D(tuple(tip), turn, zoom))
    move[:, 2] += grip - tip
    placed = np.asarray(cv2.warpAffine(hand, move, (SIDE, SIDE), borderMode=cv2.BORDER_REPLICATE))

    area = props.softened(alpha_of(placed), random) * (1 if in_front else 1 - alpha)
    mottle = cv2.resize(random.normal(1, 0.05, (14, 14)).astype("f"), (SIDE, SIDE))[..., None]
    tone = (random.uniform(0.65, 1.15) * random.normal(1, 0.03, 3)).astype("f")
    canvas *= 1 - props.shadow(area, 4, random)[..., None]
    props.cover(canvas, canvas_of(placed) * mottle * tone, area)
    return layered(canvas, alpha * (1 - area) if in_front else alpha)


def on_limb(layers: Pixels, random: Generator) -> Pixels:
    """A forearm or a knee, bare or clothed, that runs from under the garment off the photo."""
    alpha, canvas = alpha_of(layers), canvas_of(layers)
    angle = random.normal(np.pi / 2, 0.9)
    way = np.array([np.cos(angle), np.sin(angle)])
    start = rim_towards(alpha, angle) - way * random.uniform(30, 90) + random.normal(0, 15, 2)
    half = random.uniform(22, 70)
    end, aside = start + SIDE * way, half * np.array([way[1], -way[0]])
    flare = aside * random.uniform(1, 2.2)
    limb = props.shape([start + aside, end + flare, end - flare, start - aside])
    limb = props.softened(limb + props.shape([start, start + way], 2 * half), random)

    bare = random.random() < 0.65
    skin = skin_colour(random) * random.uniform(0.6, 1.1)
    colours = skin if bare else texture(any_of(BOTTOMS, random), of_garment=True)
    mottle = cv2.resize(random.normal(1, 0.05, (14, 14)).astype("f"), (SIDE, SIDE))
    light = mottle * cv2.blur(limb, (int(half), int(half))).clip(0) ** random.uniform(0.2, 0.9)
    light *= 1 - 1.3 * props.shadow(alpha, 9, random)
    canvas *= 1 - (props.shadow(limb, 7, random) * (1 - alpha))[..., None]
    props.cover(canvas, colours * light[..., None], limb * (1 - alpha))
    return layered(canvas, alpha)
