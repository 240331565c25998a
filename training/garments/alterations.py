"""Gives a garment what is hard to cut out: gaps, holes, straps, ties and pompoms."""

import cv2
import numpy as np
from numpy.random import Generator

import props
from photos import Floats, Pixels
from refiner import SIDE
from staging import alpha_of, canvas_of, cloth_colour, layered, rim_towards, texture
from tracing import ALPHA, grown

FURS = np.array([(225, 220, 210), (170, 140, 105), (120, 115, 112), (35, 32, 32)], np.float32)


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
    """Cuts the shoulders off a garment, and gives it straps."""
    alpha, cloth = alpha_of(layers), texture(layers, of_garment=True)
    _, top, _, height = cv2.boundingRect(layers[..., ALPHA] // 128)
    chest = int(max(top + height * random.uniform(0.15, 0.3), 70))
    first, left, x, right, last = np.quantile(
        np.flatnonzero(alpha[chest : chest + 10].max(0) > 0.5), [0, 0.2, 0.5, 0.8, 1]
    )
    neck = props.arc(x, chest, (right - left) / 2, random.uniform(3, 35), 180, 0)
    sides = chest + random.uniform(5, 30)
    corners = [(last, sides), (SIDE, sides), (SIDE, 0), (0, 0), (0, sides), (first, sides)]
    alpha *= 1 - props.shape([*neck, *corners])
    thickness, length = 2.6 + 6 * random.random() ** 1.5, random.uniform(30, min(chest, 100))
    straps = np.zeros_like(alpha)
    for foot in (left, right):
        loop = props.arc(foot, chest + 12 - length / 2, random.uniform(-8, 20), length / 2, 0, 360)
        rise = chest - loop[:, 1]
        loop[:, 0] += rise * random.normal(0, 0.25) + np.sin(rise / 12) * random.normal(0, 2.5)
        straps = np.maximum(straps, props.shape(loop, thickness))
    if random.random() < 0.5:
        plain = cloth_colour(layers) if random.random() < 0.5 else props.any_colour(random)
        cloth = (props.moulded(straps, plain, random) + plain) / 2
    props.cover(cloth, canvas_of(layers), alpha)
    return layered(cloth, np.maximum(alpha, straps))


def with_holes(layers: Pixels, random: Generator) -> Pixels:
    """Keyholes, a racer back, and the slit where a sleeve or a shoe touches at both ends."""
    alpha, canvas = alpha_of(layers), canvas_of(layers)
    for _ in range(random.integers(1, 4)):
        angle = random.normal(-np.pi / 2, 1.2)
        inwards = -np.array([np.cos(angle), np.sin(angle)])
        x, y = rim_towards(alpha, angle) + inwards * random.uniform(16, 50)
        down = np.linspace(-1, 1, 15)
        width = (1 - down**2) ** random.uniform(0.5, 1.3) * (1 + random.uniform(-0.8, 0.8) * down)
        width *= random.uniform(2, 12)
        down *= random.uniform(7, 18 + 30 * abs(inwards[0]))
        spine = x + down * random.normal(0, 0.25) + width * random.normal(0, 0.6)
        left, right = (np.column_stack([spine + way * width, y + down]) for way in (-1, 1))
        hole = props.shape([*left, *right[::-1]])
        hem = cv2.GaussianBlur(grown(hole, int(random.integers(1, 5))), (0, 0), 1)
        canvas *= 1 - random.uniform(0, 0.35) * hem[..., None]
        alpha *= 1 - hole
    return layered(canvas, alpha)


def sewn_on(layers: Pixels, colours: Floats, part: Floats, random: Generator) -> Pixels:
    alpha, canvas = alpha_of(layers), canvas_of(layers)
    canvas *= 1 - (props.shadow(part, 2.5, random) * (1 - alpha / 2))[..., None]
    props.cover(canvas, colours, part)
    return layered(canvas, np.maximum(alpha, (2 * part - 0.4).clip(0, 1)))


def with_pompom(layers: Pixels, middle: Floats, radius: float, random: Generator) -> Pixels:
    down, across = np.indices((SIDE, SIDE), np.float32) - middle[::-1, None, None].astype("f")
    far, angle = cv2.cartToPolar(across / radius, 1.3 * down / radius)
    hairs, tufts = (
        cv2.remap(random.standard_normal((count + 2, 30), "f"), far * rings, angle * count / 6.3, 1)
        for count, rings in ((int(random.integers(60, 200)), random.uniform(3, 18)), (14, 2))
    )
    ball = ((1 + 0.04 * (hairs + tufts) - far) * radius / random.uniform(1, 4)).clip(0, 1)
    furs = (cloth_colour(layers), FURS[random.integers(len(FURS))], props.any_colour(random))
    light = 1.05 + hairs * random.uniform(0.04, 0.2) + 0.07 * tufts * far - 0.18 * far**2
    light -= random.uniform(0, 0.25) * down / radius
    fur = furs[random.choice(3, p=(0.4, 0.45, 0.15))] * light[..., None]
    return sewn_on(layers, fur, props.softened(ball, random), random)


def with_tie(layers: Pixels, angle: float, random: Generator) -> Pixels:
    """A cord, lace or ribbon that trails away from the rim, and may loop back."""
    start = rim_towards(alpha_of(layers), angle) - 5 * np.array([np.cos(angle), np.sin(angle)])
    bends = np.interp(np.linspace(0, 4, 30), range(5), random.normal(0, 0.14, 5))
    headings = angle + random.normal(0, 0.4) + np.cumsum(bends + 0.17 * (random.random() < 0.2))
    steps = np.column_stack([np.cos(headings), np.sin(headings)]) * random.uniform(1.5, 5)
    route = np.vstack([start, start + np.cumsum(steps, 0)])
    cord = props.softened(props.shape(route, 2 + 9 * random.random() ** 2), random)
    plain = cloth_colour(layers) if random.random() < 0.6 else props.any_colour(random)
    cloth = texture(layers, of_garment=True) if random.random() < 0.4 else plain
    layers = sewn_on(layers, (props.moulded(cord, cloth, random) + cloth) / 2, cord, random)
    if random.random() < 0.2:
        return with_pompom(layers, route[-1], random.uniform(9, 26), random)
    return layers


def with_hat_trims(layers: Pixels, random: Generator) -> Pixels:
    topped = random.random() < 0.65
    if topped:
        radius = random.uniform(22, 62)
        crown = rim_towards(alpha_of(layers), random.normal(-np.pi / 2, 0.25))
        layers = with_pompom(
            layers, crown - np.array([0, 0.55 * radius], np.float32), radius, random
        )
    if not topped or random.random() < 0.4:
        for side in (0.25, 0.75):
            layers = with_tie(layers, random.normal(side * np.pi, 0.2), random)
    return layers


def with_label(layers: Pixels, random: Generator) -> Pixels:
    """A maker's label at the top edge, which is neither a hanger nor a bite of background."""
    alpha, canvas = alpha_of(layers), canvas_of(layers)
    x, y = rim_towards(alpha, -np.pi / 2)
    size = (random.uniform(12, 42), random.uniform(14, 44))
    label = alpha * props.softened(
        props.shape(cv2.boxPoints(((x, y), size, random.normal(0, 8)))), random
    )
    paper = np.full(3, random.uniform(170, 245), np.float32)
    colour = paper if random.random() < 0.6 else props.any_colour(random)
    props.cover(canvas, props.moulded(label, colour, random), label)
    name = props.lettering(x, y + size[1] / 3, 0.25, random) * label * random.random()
    props.cover(canvas, np.asarray(255 - colour, np.float32), name.astype(np.float32))
    return layered(canvas, alpha)


def with_panels(layers: Pixels, cloth: Floats, random: Generator) -> Pixels:
    """Stripes, a hem, cuffs, a lining or a collar of another cloth: no clutter, gap or hanger."""
    alpha, canvas = alpha_of(layers), canvas_of(layers)
    _, top, _, height = cv2.boundingRect(layers[..., ALPHA] // 128)
    inwards = np.minimum(alpha.cumsum(1), alpha[:, ::-1].cumsum(1)[:, ::-1])
    upwards, width = alpha[::-1].cumsum(0)[::-1], random.uniform(10, 55)
    low = np.arange(SIDE)[:, None] > top + height * random.uniform(0.68, 0.9)
    pitch, margin = random.uniform(5, 16), random.uniform(-2, 8)
    bands = (inwards - margin) / pitch
    stripes = (bands > 0) & (bands < random.integers(1, 4)) & (bands % 1 < 0.6)
    downwards = alpha.cumsum(0)
    aside = np.abs(np.arange(SIDE) - rim_towards(alpha, -np.pi / 2)[0])
    lining = (downwards > random.uniform(0, 14)) & (
        aside / width + (downwards / random.uniform(40, 220)) ** 2 < 1
    )
    cuffs, piping = low & (inwards < 48), inwards < width / 3
    collar = (aside < random.uniform(28, 55)) & (downwards < random.uniform(6, 22))
    panels = (stripes, piping, inwards < width, upwards < width / 2, cuffs, lining, collar)
    panel = panels[random.choice(len(panels), p=(0.24, 0.14, 0.1, 0.1, 0.12, 0.14, 0.16))]
    grey = cv2.blur(canvas.mean(2, np.float32), (3, 3)) + 25
    folds = (grey / cv2.blur(grey, (25, 25)))[..., None] ** random.uniform(0, 0.8)
    cloth = cloth if random.random() < 0.4 else props.any_colour(random) * random.uniform(0.6, 1.1)
    props.cover(canvas, cloth * folds, props.softened(panel.astype("f"), random) * alpha)
    return layered(canvas, alpha)


def with_pale_soles(layers: Pixels, random: Generator) -> Pixels:
    """Soles that look more like the floor than like the rest of the shoe."""
    alpha, canvas = alpha_of(layers), canvas_of(layers)
    rise = np.array([[1, 0, random.normal(0, 5)], [0, 1, -random.uniform(6, 24)]])
    upper = cv2.GaussianBlur(cv2.warpAffine(alpha, rise, (SIDE, SIDE)), (0, 0), 4)
    sole = alpha * (5 - 9 * upper).clip(0, 1)
    floor = np.median(canvas[(grown(sole, 14) > 0.5) & (alpha < 0.1)], 0)
    rubber = np.array([1, 0.98, 0.93]) * random.uniform(150, 240)
    colour = (rubber + (floor - rubber) * random.random()) * random.uniform(0.85, 1.15)
    grey = cv2.blur(canvas.mean(2, np.float32), (3, 3)) + 40
    tread = (grey / cv2.blur(grey, (15, 15)))[..., None] ** random.uniform(0.1, 0.6)
    props.cover(canvas, props.moulded(sole, colour.astype("f"), random) * tread, sole)
    return layered(canvas, alpha)
