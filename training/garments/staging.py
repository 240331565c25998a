"""Takes traced photos apart and puts them together again, with labels that stay exactly right."""

from collections import Counter
from functools import cache

import cv2
import numpy as np
from numpy.random import Generator

import props
from photos import Floats, Photo, Pixels, shares
from refiner import SIDE
from tracing import ALPHA, HANGER, KNOWN, reviews, traced

SLEEVED = ("longsleeve", "outwear", "shirt", "blazer", "hoodie")
SLEEVELESS = ("undershirt", "top", "dress")
TOPS = (*SLEEVED, *SLEEVELESS, "t-shirt", "polo", "blouse")
BOTTOMS = ("pants", "shorts", "skirt")
ANY = (*TOPS, *BOTTOMS, "shoes", "hat")
# A few homes gave hundreds of photos, which count by this power of their number.
HOME_POWER = 0.35
UNKNOWN_PIXELS = 250


@cache
def flawless(labels: tuple[str, ...]) -> list[Photo]:
    """Photos with a known outline and no hanger, of garments that stay clear of their sides."""

    def usable(layers: Pixels) -> bool:
        unknown = np.count_nonzero(layers[..., KNOWN] < 128)
        spoilt = layers[:, [0, -1], ALPHA].any() or layers[..., HANGER].any()
        return bool(unknown < UNKNOWN_PIXELS and not spoilt)

    return [photo for photo in reviews() if photo.label in labels and usable(traced(photo))]


@cache
def troublesome() -> list[Photo]:
    return [photo for photo, strokes in reviews().items() if strokes]


def one_of(photos: list[Photo], random: Generator) -> Pixels:
    counts = Counter(photo.home for photo in photos)
    odds = np.array([counts[photo.home] ** (HOME_POWER - 1) for photo in photos])
    return traced(photos[random.choice(len(photos), p=odds / odds.sum())])


def any_of(labels: tuple[str, ...], random: Generator) -> Pixels:
    return one_of(flawless(labels), random)


def canvas_of(layers: Pixels) -> Floats:
    return layers[..., :ALPHA].astype(np.float32)


def cloth_colour(layers: Pixels) -> Floats:
    few = layers[::4, ::4]
    return np.asarray(np.median(few[few[..., ALPHA] > 127, :ALPHA], 0), np.float32)


def rim_towards(alpha: Floats, angle: float) -> Floats:
    """The garment's last point in a direction from its middle. A quarter turn is downwards."""
    points = 2 * np.argwhere(alpha[::2, ::2].T > 0.5)
    way = np.array([np.cos(angle), np.sin(angle)])
    along, aside = np.array([way, (way[1], -way[0])]) @ (points - points.mean(0)).T
    return np.asarray(points[(along - 4 * np.abs(aside)).argmax()], np.float32)


def alpha_of(layers: Pixels) -> Floats:
    return shares(layers[..., ALPHA])


def layered(canvas: Floats, alpha: Floats) -> Pixels:
    labels = [255 * alpha, np.zeros_like(alpha), np.full_like(alpha, 255)]
    return np.dstack([canvas.clip(0, 255), *labels]).astype(np.uint8)


def texture(layers: Pixels, of_garment: bool) -> Floats:
    """The largest square of cloth or of background, mirrored until it fills a picture."""
    allowed = (layers[..., ALPHA] == 255 * of_garment).astype(np.uint8)
    depths = cv2.distanceTransform(np.pad(allowed, 1), cv2.DIST_C, 3)[1:-1, 1:-1]
    _, depth, _, (x, y) = cv2.minMaxLoc(depths)
    reach = max(int(depth) - 5, 0)
    patch = layers[y - reach : y + reach + 1, x - reach : x + reach + 1, :ALPHA]
    more = SIDE - len(patch)
    return np.pad(patch, ((0, more), (0, more), (0, 0)), "symmetric").astype(np.float32)


def ground(random: Generator) -> Floats:
    """A photo's floor or bed with its garment painted over, or a cloth as a patterned bedspread."""
    layers = any_of(ANY, random)
    if random.random() < 0.15:
        return texture(layers, of_garment=True)
    canvas = canvas_of(layers)
    hidden = cv2.blur(cv2.dilate(alpha_of(layers), np.ones((25, 25))), (15, 15))
    props.cover(canvas, texture(layers, of_garment=False), np.asarray(hidden))
    return canvas


def printed_ground(cloth: Floats, random: Generator) -> Floats:
    """A rug or a bedspread whose print has much the garment's colour."""
    canvas = ground(random)
    for ink in (props.any_colour(random), cloth * random.normal(1, 0.15) + random.normal(0, 9, 3)):
        props.cover(canvas, ink.astype(np.float32), random.uniform(0.6, 1) * props.motif(random))
    return canvas


def matching_ground(cloth: Floats, random: Generator) -> Floats:
    """White on a white sheet, or black against a dark door."""
    canvas = ground(random) + 10
    gain = (cloth + 10) * random.normal(1, 0.12) / canvas[::8, ::8].mean((0, 1))
    return np.asarray(canvas * gain ** random.uniform(0.6, 1) - 10, np.float32)


def laid_on(canvas: Floats, layers: Pixels, random: Generator) -> Pixels:
    # Drawn in a little, since the outermost pixels hold some of the old background.
    alpha = (2.2 * cv2.GaussianBlur(alpha_of(layers), (0, 0), 0.9) - 1.2).clip(0, 1)
    shade = props.shadow(alpha, 5, random) * random.uniform(0.6, 1.3)
    # Little light reaches into a gap.
    shade += (1 - shade) * cv2.blur(alpha, (15, 15)) ** 2 * random.uniform(0, 0.8)
    canvas *= 1 - shade[..., None]
    props.cover(canvas, canvas_of(layers), alpha)
    return layered(canvas, alpha)


def moved(layers: Pixels, zoom: float, random: Generator, tilt: float = 3) -> Pixels:
    move = np.asarray(cv2.getRotationMatrix2D((SIDE / 2, SIDE / 2), random.normal(0, tilt), zoom))
    move[:, 2] += random.normal(0, 6, 2)
    halves = np.split(layers[:, :: random.choice([-1, 1])], 2, 2)
    edge = cv2.BORDER_REPLICATE
    return np.dstack([cv2.warpAffine(half, move, (SIDE, SIDE), borderMode=edge) for half in halves])


def dyed(layers: Pixels, random: Generator) -> Pixels:
    """Another hue and depth for the cloth, so that one photo serves many times."""
    canvas = canvas_of(layers)
    dye = canvas[..., random.permutation(3)] * np.float32(random.uniform(0.55, 1.2))
    dye *= random.normal(1, 0.1, 3).astype(np.float32)
    props.cover(canvas, dye, alpha_of(layers) * (1 - shares(layers[..., HANGER])))
    return np.dstack([canvas.clip(0, 255).astype(np.uint8), layers[..., ALPHA:]])


def with_cast_shadow(layers: Pixels, random: Generator) -> Pixels:
    """The deep, sharp shadow of a lamp or the sun, which is easily taken for dark cloth."""
    solid = np.maximum(alpha_of(layers), shares(layers[..., HANGER]))
    move = np.asarray(cv2.getRotationMatrix2D((SIDE / 2, SIDE / 2), random.normal(0, 4), 1))
    move[:, 2] += random.normal((0, 7), 13)
    cast = cv2.warpAffine(solid, move, (SIDE, SIDE))
    cast = cv2.GaussianBlur(cast, (0, 0), 0.8 + 7 * random.random() ** 2)
    cast *= random.uniform(0.45, 0.88) * (1 - solid)
    canvas = canvas_of(layers)
    # What light is left has bounced off the ground, and deepens its colour.
    tint = ((canvas + 20) / (canvas.max(2, keepdims=True) + 20)) ** random.uniform(0, 0.5)
    props.cover(canvas, canvas * tint, cast)
    return np.dstack([(canvas * (1 - cast[..., None])).astype(np.uint8), layers[..., ALPHA:]])
