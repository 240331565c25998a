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
from alterations import (
    gaps_in,
    with_hat_trims,
    with_holes,
    with_label,
    with_narrow_gaps,
    with_pale_soles,
    with_panels,
    with_thin_straps,
    with_tie,
)
from glance import Glance, glance, stored_glance
from hands import held, on_limb
from hangers import between_straps, hung, likely_neck
from photos import Pixels, work_file
from refiner import SIDE, clues
from scenes import Studio
from staging import (
    ANY,
    BOTTOMS,
    SLEEVED,
    SLEEVELESS,
    TOPS,
    alpha_of,
    any_of,
    canvas_of,
    cloth_colour,
    dyed,
    ground,
    laid_on,
    layered,
    matching_ground,
    moved,
    one_of,
    printed_ground,
    texture,
    troublesome,
    with_cast_shadow,
)
from tracing import ALPHA, HANGER, KNOWN, parts, reviews, traced

studio = cache(Studio)


def among_clutter(labels: tuple[str, ...], random: Generator) -> Pixels:
    """Furniture and other clothes, which reach in from the photo's edge and pass behind it."""
    layers = moved(any_of(labels, random), random.uniform(0.85, 1.05), random)
    canvas = canvas_of(layers)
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
            plain = cloth_colour(layers) * random.normal(1, 0.15, 3).astype("f") + 12
            plain = plain if random.random() < 0.25 else props.any_colour(random)
            painted = random.random() < 0.6
            colours = props.moulded(area, plain, random) if painted else ground(random) / 2
        props.cover(canvas, colours, area)
    return laid_on(canvas, layers, random)


def cluttered(random: Generator) -> Pixels:
    return among_clutter(("shoes",) if random.random() < 0.3 else ANY, random)


def reshot(random: Generator) -> Pixels:
    """A troublesome photo, framed and coloured anew."""
    layers = one_of(troublesome(), random)
    layers = dyed(layers, random) if random.random() < 0.5 else layers
    return moved(layers, random.uniform(0.88, 1.2), random)


def thing(random: Generator) -> Pixels:
    scene = studio().pasted(None, random)
    return layered(*(cv2.resize(part, (SIDE, SIDE)) for part in (scene.pixels, scene.alpha)))


def on_box(random: Generator) -> Pixels:
    layers = moved(any_of(("shoes",), random), random.uniform(0.7, 1), random)
    canvas = ground(random)
    props.draw_box(canvas, alpha_of(layers), random)
    return laid_on(canvas, layers, random)


def on_mat(random: Generator) -> Pixels:
    layers, canvas = moved(any_of(ANY, random), random.uniform(0.7, 1), random), ground(random)
    mat = props.shape(props.corners_under(alpha_of(layers), 0, random))
    props.cover(canvas, texture(any_of(ANY, random), random.random() < 0.6), mat)
    return laid_on(canvas, layers, random)


def displayed(layers: Pixels, hung_share: float, by_clips: bool, random: Generator) -> Pixels:
    if random.random() < hung_share:
        layers = hung(layers, None if by_clips else likely_neck(alpha_of(layers), random), random)
    return moved(layers, random.uniform(0.95, 1.12), random)


def relaid(layers: Pixels, random: Generator, plain_share: float = 0.7) -> Pixels:
    if random.random() < plain_share:
        return laid_on(ground(random), layers, random)
    hard_ground = printed_ground if random.random() < 0.5 else matching_ground
    return laid_on(hard_ground(cloth_colour(layers), random), layers, random)


def camouflaged(random: Generator) -> Pixels:
    return relaid(moved(any_of(ANY, random), random.uniform(0.9, 1.1), random), random, 0)


def anywhere(layers: Pixels, random: Generator) -> Pixels:
    layers = with_label(layers, random) if random.random() < 0.22 else layers
    return relaid(layers, random) if random.random() < 0.45 else layers


def on_hanger(random: Generator) -> Pixels:
    bottom = random.random() < 0.3
    tops = SLEEVELESS if random.random() < 0.5 else TOPS
    layers = anywhere(any_of(BOTTOMS if bottom else tops, random), random)
    return displayed(layers, 1, bottom, random)


def on_hanger_by_its_neck(random: Generator) -> Pixels:
    photo, neck = parts("neck")[random.integers(len(parts("neck")))]
    layers = dyed(traced(photo), random)
    if random.random() < 0.2:
        layers = with_panels(layers, texture(any_of(ANY, random), of_garment=True), random)
    layers = hung(anywhere(layers, random), neck, random)
    return moved(layers, random.uniform(0.85, 1.12), random)


def with_gaps(random: Generator) -> Pixels:
    bottom = random.random() < 0.45
    choices = (any_of(("pants", "shorts") if bottom else SLEEVED, random) for _ in range(2))
    layers = with_narrow_gaps(max(choices, key=lambda one: gaps_in(one).sum()), random)
    return displayed(anywhere(layers, random), 0.3, bottom, random)


def strappy(random: Generator) -> Pixels:
    layers = with_thin_straps(any_of((*SLEEVELESS, "skirt"), random), random)
    layers = relaid(layers, random)
    if random.random() < 0.4:
        layers = hung(layers, between_straps(alpha_of(layers), random), random)
    return moved(layers, random.uniform(0.85, 1.1), random)


def holed(random: Generator) -> Pixels:
    layers = any_of(("shoes",) if random.random() < 0.2 else TOPS, random)
    return laid_on(ground(random), with_holes(layers, random), random)


def panelled(random: Generator) -> Pixels:
    cloth = texture(any_of(ANY, random), of_garment=True)
    layers = with_panels(any_of(BOTTOMS if random.random() < 0.4 else TOPS, random), cloth, random)
    return moved(anywhere(layers, random), random.uniform(0.95, 1.12), random)


def in_hand(random: Generator) -> Pixels:
    labels = (("shoes",), ("hat",), ANY)[random.integers(3)]
    layers = moved(any_of(labels, random), random.uniform(0.85, 1.1), random)
    return held(anywhere(layers, random), random)


def trimmed_hat(random: Generator) -> Pixels:
    layers = moved(dyed(any_of(("hat",), random), random), random.uniform(0.65, 1), random)
    return with_hat_trims(laid_on(ground(random), layers, random), random)


def with_ties(random: Generator) -> Pixels:
    layers = moved(any_of(("shoes", "dress", "shorts", "hoodie"), random), 1, random)
    for angle in random.normal(np.pi / 2, 1.2, 2):
        layers = with_tie(layers, angle, random)
    return layers


def tilted(label: str, random: Generator) -> Pixels:
    """Shoes and hats are few, and are photographed from every side."""
    layers = any_of((label,), random)
    layers = dyed(layers, random) if random.random() < 0.5 else layers
    layers = moved(layers, random.uniform(0.8, 1.2), random, tilt=20)
    return relaid(layers, random, 0.6) if random.random() < 0.55 else layers


def pale_soled(random: Generator) -> Pixels:
    return with_pale_soles(tilted("shoes", random), random)


def shown_off(random: Generator) -> Pixels:
    layers = tilted("hat" if random.random() < 0.65 else "shoes", random)
    return (on_limb if random.random() < 0.6 else held)(layers, random)


def in_hard_light(random: Generator) -> Pixels:
    return with_cast_shadow(tilted("hat" if random.random() < 0.5 else "shoes", random), random)


def on_rail(random: Generator) -> Pixels:
    """Other clothes hang or lie right behind it, and show at one side."""
    labels = BOTTOMS if random.random() < 0.25 else TOPS
    layers, canvas = moved(any_of(labels, random), random.uniform(0.85, 1), random), ground(random)
    for way in random.choice([-1, 1], random.integers(1, 4)):
        move = np.array([[1, 0, way * random.uniform(70, 230)], [0, 1, random.normal(0, 25)]])
        other = cv2.warpAffine(any_of(labels, random)[..., :HANGER], move, (SIDE, SIDE))
        canvas = canvas_of(laid_on(canvas, np.asarray(other), random))
    return displayed(laid_on(canvas, layers, random), 0.4, labels == BOTTOMS, random)


MIX = {
    reshot: 0.16,
    with_gaps: 0.07,
    panelled: 0.05,
    on_hanger_by_its_neck: 0.08,
    on_hanger: 0.06,
    camouflaged: 0.1,
    cluttered: 0.06,
    thing: 0.06,
    strappy: 0.06,
    in_hand: 0.02,
    holed: 0.02,
    trimmed_hat: 0.02,
    on_mat: 0.01,
    on_box: 0.01,
    with_ties: 0.02,
    pale_soled: 0.06,
    shown_off: 0.06,
    in_hard_light: 0.04,
    on_rail: 0.04,
}


def staged_scene(random: Generator) -> Pixels:
    return list(MIX)[random.choice(len(MIX), p=list(MIX.values()))](random)


def photographed(layers: Pixels, random: Generator) -> Pixels:
    layers = with_cast_shadow(layers, random) if random.random() < 0.12 else layers
    light = (random.uniform(0.8, 1.15) * random.normal(1, 0.025, 3)).astype(np.float32)
    if random.random() < 0.15:
        # The shadow of whoever takes the photo.
        blob = cv2.resize(
            random.standard_normal((4, 4), np.float32), (SIDE, SIDE), interpolation=cv2.INTER_CUBIC
        )
        edge = (random.uniform(3, 20) * (blob - 0.4)).clip(0, 1)
        light = light * (1 - random.uniform(0.15, 0.5) * edge[..., None])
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
