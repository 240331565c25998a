"""Pastes cut-outs onto other photos' backgrounds, which gives outlines that are exactly right."""

import cv2
import numpy as np
from numpy.random import Generator
from skimage import data

from encoder import SIDE
from masks import stored_outline
from photos import Floats, Photo, Pixels, square


def cut_out(photo: Photo) -> Pixels:
    alpha = cv2.erode(stored_outline(photo).alpha, np.ones((3, 3)))
    x, y, width, height = cv2.boundingRect(alpha)
    return np.dstack([square(photo.read(), len(alpha)), alpha])[y : y + height, x : x + width]


def tiled(pixels: Pixels, allowed: Pixels, random: Generator) -> Pixels:
    """The largest square of the allowed pixels, mirrored until it fills a picture."""
    depths = cv2.distanceTransform(np.pad(allowed, 1), cv2.DIST_C, 3)[1:-1, 1:-1]
    _, depth, _, (x, y) = cv2.minMaxLoc(depths)
    reach = max(int(depth) - 1, 0)
    patch = pixels[y - reach : y + reach + 1, x - reach : x + reach + 1]
    more = int(len(patch) * random.uniform(0, 2))
    return square(np.pad(patch, ((0, more), (0, more), (0, 0)), "symmetric"), SIDE)


def cloth(photo: Photo, random: Generator) -> Floats:
    garment = cut_out(photo)
    return tiled(garment[..., :3], garment[..., 3] // 255, random).astype(np.float32)


def background(photo: Photo, random: Generator) -> Floats:
    """A photo's floor or bed alone, or the whole photo with its garment painted over."""
    covered = np.asarray(cv2.dilate(stored_outline(photo).alpha, np.ones((21, 21))), np.uint8)
    pixels = square(photo.read(), len(covered))
    floor = tiled(pixels, (covered < 64).astype(np.uint8), random)
    if random.random() < 0.5:
        return floor.astype(np.float32)
    cover = cv2.blur(square(covered, SIDE), (9, 9))[..., None] / 255
    return np.asarray(floor * cover + square(pixels, SIDE) * (1 - cover), np.float32)


def blotches(random: Generator, cells: int) -> Floats:
    values = random.standard_normal((cells, cells), np.float32)
    return np.asarray(cv2.resize(values, (SIDE, SIDE), interpolation=cv2.INTER_CUBIC))[..., None]


def outdoors(random: Generator) -> Floats:
    """Grass, gravel or paving, in the light and dark of one colour."""
    texture = (data.grass, data.gravel, data.brick)[random.integers(3)]()
    side = random.integers(150, len(texture))
    grey = square(np.ascontiguousarray(np.rot90(texture, int(random.integers(4)))[:, :side]), SIDE)
    tint = random.uniform([0.7, 0.9, 0.4], [1.3, 1.3, 1.2]) * (1 + 0.15 * blotches(random, 8))
    return np.asarray(grey[..., None] * tint, np.float32)


def far_scenery(random: Generator) -> Floats:
    """Overlapping shapes of every size, out of focus, like the room or street behind a thing."""
    canvas = np.full((SIDE, SIDE, 3), random.uniform(100, 255), np.float32)
    hues = random.normal(1, 0.2, (3, 3))
    for size in np.geomspace(100, 4, random.integers(10, 200)):
        x, y = random.integers(SIDE, size=2).tolist()
        across, down = (size * random.uniform(0.1, 1, 2)).astype(int).tolist()
        colour = (hues[random.integers(3)] * random.uniform(20, 230)).tolist()
        if random.random() < 0.5:
            cv2.rectangle(canvas, (x - across, y - down), (x + across, y + down), colour, -1)
        else:
            cv2.ellipse(canvas, (x, y), (across, down), random.uniform(0, 180), 0, 360, colour, -1)
    return np.asarray(cv2.GaussianBlur(canvas, (0, 0), random.uniform(0.7, 3.5)))


def paste(
    canvas: Floats, piece: Pixels, size: float, middle: tuple[float, float], random: Generator
) -> Floats:
    """Lays a piece and its shadow on the canvas, and returns where it lies."""
    scales = size * SIDE / max(piece.shape[:2]) * random.uniform(0.85, 1.05, 2)
    small = cv2.resize(piece, None, fx=scales[0], fy=scales[1], interpolation=cv2.INTER_AREA)
    centre = (small.shape[1] / 2, small.shape[0] / 2)
    move = np.asarray(cv2.getRotationMatrix2D(centre, random.normal(0, 8), 1))
    move[:, 2] += np.array(middle) * SIDE - centre
    colours = cv2.warpAffine(small[..., :3], move, (SIDE, SIDE), borderMode=cv2.BORDER_REPLICATE)
    alpha = np.asarray(cv2.warpAffine(small[..., 3], move, (SIDE, SIDE)) / 255, np.float32)

    drift = np.column_stack([np.eye(2), random.normal(0, 5, 2)])
    shadow = cv2.GaussianBlur(
        cv2.warpAffine(alpha, drift, (SIDE, SIDE)), (0, 0), random.uniform(1, 6)
    )
    canvas *= 1 - random.uniform(0.1, 0.65) * shadow[..., None]
    canvas += (colours - canvas) * alpha[..., None]
    return alpha


def weathered(thing: Pixels, texture: Floats, random: Generator) -> Pixels:
    """Dulls a glossy drawing and gives it a cloth's texture, so that it passes for a soft toy."""
    grey = cv2.resize(texture.mean(2), thing.shape[1::-1]) + 20
    grain = (grey / cv2.blur(grey, (31, 31))) ** random.uniform(0, 1.5)
    fur = cv2.blur(random.standard_normal(grey.shape), (2, 3)) * random.uniform(0, 0.2)
    colours = thing[..., :3].astype(np.float32)
    colours += (colours.mean(2, keepdims=True) - colours) * random.uniform(0, 0.7)
    colours = 255 * (colours / 255) ** random.uniform(1, 2.2) * (grain + fur)[..., None]
    return np.dstack([colours.clip(0, 255).astype(np.uint8), thing[..., 3]])
