"""Makes the refiner's scenes: each reviewed photo, then ones staged with what goes wrong most.

Usage: hard_scenes.py FIRST LAST
"""

import sys
from functools import cache

import cv2
import numpy as np
import torch
from numpy.random import Generator

import props
from glance import Glance, glance, stored_glance
from photos import Floats, Photo, Pixels, shares, work_file
from refiner import SIDE, clues
from scenes import Studio
from tracing import ALPHA, HANGER, KNOWN, reviews, traced

SLEEVED = ("longsleeve", "outwear", "shirt", "blazer", "hoodie")
SLEEVELESS = ("undershirt", "top", "dress")
TOPS = (*SLEEVED, *SLEEVELESS, "t-shirt", "polo", "blouse")
BOTTOMS = ("pants", "shorts", "skirt")
ANY = (*TOPS, *BOTTOMS, "shoes", "hat")
MIX = {
    "gaps": 0.3,
    "hanger": 0.2,
    "clutter": 0.16,
    "box": 0.11,
    "mat": 0.08,
    "straps": 0.08,
    "thing": 0.07,
}

studio = cache(Studio)


@cache
def flawless(labels: tuple[str, ...]) -> list[Photo]:
    """Photos that needed no correction, of garments that stay clear of their sides."""
    photos = (one for one, strokes in reviews().items() if one.label in labels and not strokes)
    return [photo for photo in photos if not traced(photo)[:, [0, -1], ALPHA].any()]


def any_of(labels: tuple[str, ...], random: Generator) -> Pixels:
    return traced(flawless(labels)[random.integers(len(flawless(labels)))])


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
    canvas = layers[..., :ALPHA].astype(np.float32)
    hidden = cv2.blur(cv2.dilate(alpha_of(layers), np.ones((25, 25))), (15, 15))
    props.cover(canvas, texture(layers, of_garment=False), np.asarray(hidden))
    return canvas


def laid_on(canvas: Floats, layers: Pixels, random: Generator) -> Pixels:
    # Drawn in a little, since the outermost pixels hold some of the old background.
    alpha = (2.2 * cv2.GaussianBlur(alpha_of(layers), (0, 0), 0.9) - 1.2).clip(0, 1)
    canvas *= 1 - props.shadow(alpha, 5, random)[..., None]
    props.cover(canvas, layers[..., :ALPHA].astype(np.float32), alpha)
    return layered(canvas, alpha)


def moved(layers: Pixels, zoom: float, random: Generator) -> Pixels:
    move = np.asarray(cv2.getRotationMatrix2D((SIDE / 2, SIDE / 2), random.normal(0, 3), zoom))
    move[:, 2] += random.normal(0, 6, 2)
    halves = np.split(layers[:, :: random.choice([-1, 1])], 2, 2)
    edge = cv2.BORDER_REPLICATE
    return np.dstack([cv2.warpAffine(half, move, (SIDE, SIDE), borderMode=edge) for half in halves])


def gaps_in(layers: Pixels) -> Pixels:
    """The background between a body and its sleeves, or between two legs."""
    solid = layers[..., ALPHA] > 127
    before, above = np.maximum.accumulate(solid, 1), np.maximum.accumulate(solid, 0)
    after = np.maximum.accumulate(solid[:, ::-1], 1)[:, ::-1]
    return np.asarray(before & after & above & ~solid, np.uint8)


def with_narrow_gaps(layers: Pixels, random: Generator) -> Pixels:
    """Squeezes each row's gaps, which keeps their real edges and shadows."""
    gaps = cv2.dilate(gaps_in(layers), np.ones((31, 1))) * (layers[..., ALPHA] < 30)
    gaps = cv2.erode(gaps, np.ones((1, 3)))
    places = np.cumsum(1 - random.uniform(0.7, 0.98) * gaps, 1, np.float32)
    middle = int(np.nonzero(layers[..., ALPHA])[1].mean())
    places = cv2.blur(places - places[:, middle, None] + middle, (1, 21))
    columns = np.arange(SIDE)
    across = np.array([np.interp(columns, row, columns) for row in places], np.float32)
    across += (columns - places[:, -1:]).clip(0) + (columns - places[:, :1]).clip(None, 0)
    down = np.indices((SIDE, SIDE), np.float32)[0]
    how = {"interpolation": cv2.INTER_LINEAR, "borderMode": cv2.BORDER_REPLICATE}
    return np.dstack([cv2.remap(half, across, down, **how) for half in np.split(layers, 2, 2)])


def with_thin_straps(layers: Pixels, random: Generator) -> Pixels:
    """Cuts the shoulders off a garment, and gives it straps of its own cloth."""
    alpha, cloth = alpha_of(layers), texture(layers, of_garment=True)
    _, top, _, height = cv2.boundingRect(layers[..., ALPHA] // 128)
    chest = int(max(top + height * random.uniform(0.15, 0.3), 70))
    first, left, x, right, last = np.quantile(
        np.flatnonzero(alpha[chest : chest + 25].max(0) > 0.5), [0, 0.2, 0.5, 0.8, 1]
    )
    neck = props.arc(x, chest, (right - left) / 2, random.uniform(3, 35), 180, 0)
    sides = chest + random.uniform(5, 30)
    corners = [(last, sides), (SIDE, sides), (SIDE, 0), (0, 0), (0, sides), (first, sides)]
    alpha *= 1 - props.shape([*neck, *corners])
    thickness, length = random.uniform(1, 5), random.uniform(25, 70)
    straps = np.zeros_like(alpha)
    for foot in (left, right):
        loop = props.arc(foot, chest + 8 - length / 2, random.uniform(0, 14), length / 2, 0, 360)
        loop[:, 0] += (chest - loop[:, 1]) * random.normal(0, 0.25)
        straps = np.maximum(straps, props.shape(loop, thickness))
    props.cover(cloth, layers[..., :ALPHA].astype(np.float32), alpha)
    return layered(cloth, np.maximum(alpha, straps))


def hung(layers: Pixels, by_clips: bool, random: Generator) -> Pixels:
    alpha, canvas = alpha_of(layers), layers[..., :ALPHA].astype(np.float32)
    hanger = (props.clip_hanger if by_clips else props.shoulder_hanger)(alpha, random)
    canvas *= 1 - (props.shadow(hanger, 2.5, random) * (1 - alpha / 2))[..., None]
    props.cover(canvas, props.moulded(hanger, random), hanger)
    staged = layered(canvas, alpha)
    staged[..., HANGER] = 255 * hanger * alpha
    return staged


def among_clutter(labels: tuple[str, ...], random: Generator) -> Pixels:
    """Furniture and other clothes, which reach in from the photo's edge and pass behind it."""
    layers = moved(any_of(labels, random), random.uniform(0.85, 1.05), random)
    canvas = layers[..., :ALPHA].astype(np.float32)
    for _ in range(random.integers(1, 4)):
        angle = random.normal(np.pi / 2, 1.3)
        away = np.array([np.cos(angle), np.sin(angle)])
        away *= SIDE * random.uniform(0.42, 0.56) / np.abs(away).max()
        if random.random() < 0.5:
            zoom = random.uniform(0.4, 0.9)
            move = np.column_stack([zoom * np.eye(2), away + SIDE * (1 - zoom) / 2])
            other = cv2.warpAffine(any_of(labels, random)[..., :HANGER], move, (SIDE, SIDE))
            colours, area = other[..., :ALPHA].astype(np.float32), alpha_of(np.asarray(other))
        else:
            size = (random.uniform(150, 300), 12 + 150 * random.random() ** 2)
            along = 90 * round(angle / (np.pi / 2)) + random.normal(0, 8)
            area = props.shape(cv2.boxPoints((tuple(away + SIDE / 2), size, along)))
            colours = props.moulded(area, random) if random.random() < 0.6 else ground(random) / 2
        props.cover(canvas, colours, area)
    return laid_on(canvas, layers, random)


def staged_scene(random: Generator) -> Pixels:
    kind = random.choice(list(MIX), p=list(MIX.values()))
    bottom = kind != "straps" and random.random() < 0.25
    if kind == "thing":
        scene = studio().pasted(None, random)
        return layered(*(cv2.resize(part, (SIDE, SIDE)) for part in (scene.pixels, scene.alpha)))
    if kind == "clutter":
        return among_clutter(("shoes",) if random.random() < 0.3 else ANY, random)
    if kind == "box":
        layers = moved(any_of(("shoes",), random), random.uniform(0.7, 1), random)
        canvas = ground(random)
        props.draw_box(canvas, alpha_of(layers), random)
        return laid_on(canvas, layers, random)
    if kind == "mat":
        layers, canvas = moved(any_of(ANY, random), random.uniform(0.7, 1), random), ground(random)
        mat = props.shape(props.corners_under(alpha_of(layers), 0, random))
        props.cover(canvas, texture(any_of(ANY, random), random.random() < 0.6), mat)
        return laid_on(canvas, layers, random)

    if kind == "straps":
        layers = with_thin_straps(any_of(("undershirt", "top", "skirt"), random), random)
    elif kind == "gaps":
        choices = (any_of(("pants",) if bottom else SLEEVED, random) for _ in range(2))
        layers = with_narrow_gaps(max(choices, key=lambda one: gaps_in(one).sum()), random)
    else:
        layers = any_of(BOTTOMS if bottom else TOPS, random)
    if kind == "straps" or random.random() < 0.4:
        layers = laid_on(ground(random), layers, random)
    if kind == "hanger" or random.random() < 0.2:
        layers = hung(layers, bottom, random)
    return moved(layers, random.uniform(0.95, 1.12), random)


def photographed(layers: Pixels, random: Generator) -> Pixels:
    light = (random.uniform(0.8, 1.15) * random.normal(1, 0.025, 3)).astype(np.float32)
    lit = (layers[..., :ALPHA] * light).clip(0, 255).astype(np.uint8)
    _, jpeg = cv2.imencode(".jpg", lit, [cv2.IMWRITE_JPEG_QUALITY, int(random.integers(80, 98))])
    layers[..., :ALPHA] = cv2.imdecode(jpeg, cv2.IMREAD_COLOR)
    return np.ascontiguousarray(np.rot90(layers, int(random.random() < 0.04)))


def store(name: str, layers: Pixels, seen: Glance) -> None:
    photo = torch.from_numpy(layers[..., :ALPHA]).permute(2, 0, 1)[None].contiguous() / 255
    read = clues(photo, torch.from_numpy(seen.mask).float()[None, None])[0]
    scene = {
        "clues": (127 * read).round().to(torch.int8),
        "labels": torch.from_numpy(layers[..., ALPHA : KNOWN + 1]).permute(2, 0, 1).contiguous(),
        "tokens": torch.from_numpy(seen.tokens),
    }
    torch.save(scene, work_file("hard", f"{name}.pt"))


def main(first: int, last: int) -> None:
    for photo in reviews():
        if not work_file("hard", f"real-{photo.name}.pt").exists():
            store(f"real-{photo.name}", traced(photo), stored_glance(photo))
    for number in range(first, last):
        random = np.random.default_rng(number)
        layers = photographed(staged_scene(random), random)
        store(f"staged-{number}", layers, glance(layers[..., :ALPHA]))


if __name__ == "__main__":
    main(int(sys.argv[1]), int(sys.argv[2]))
