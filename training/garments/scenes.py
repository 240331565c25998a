"""Makes the training scenes, and stores each with its tokens so the trunk runs only once on it.

Usage: scenes.py FIRST LAST
"""

import sys
from dataclasses import dataclass

import cv2
import numpy as np
import torch
from numpy.random import Generator

from collage import background, blotches, cloth, cut_out, far_scenery, outdoors, paste, weathered
from encoder import SIDE
from masks import CLEAN, USABLE, outlined_photos, stored_outline
from photos import Floats, Photo, Pixels, all_photos, square, work_file
from things import all_things, read_thing
from trunk import QuantisedTrunk

# The share of scenes that are photos with an outline, other photos, pasted garments and things.
MIX = (0.46, 0.18, 0.21, 0.15)
TURNED_SHARE = 0.35


@dataclass
class Scene:
    pixels: Floats
    alpha: Floats
    known: Floats
    # None for a scene without a garment.
    photo: Photo | None


class Studio:
    def __init__(self) -> None:
        self.outlined = [photo for photo in outlined_photos(USABLE) if not photo.held_out]
        self.clean = [photo for photo in outlined_photos(CLEAN) if not photo.held_out]
        outlined = set(self.outlined)
        self.others = [one for one in all_photos() if not one.held_out and one not in outlined]
        self.things = all_things()

    def scene(self, random: Generator) -> Scene:
        kind = random.choice(len(MIX), p=MIX)
        if kind < 2:
            photos = (self.outlined, self.others)[kind]
            return reframed(photos[random.integers(len(photos))], kind == 0, random)
        return self.pasted(self.any_clean(random) if kind == 2 else None, random)

    def any_clean(self, random: Generator) -> Photo:
        return self.clean[random.integers(len(self.clean))]

    def any_thing(self, random: Generator) -> Pixels:
        thing = read_thing(self.things[random.integers(len(self.things))])
        return weathered(thing, cloth(self.any_clean(random), random), random)

    def setting(self, depth_share: float, random: Generator) -> Floats:
        """A surface seen from above or, `depth_share` of the time, with scenery behind it."""
        if random.random() < 0.06:
            return np.full((SIDE, SIDE, 3), random.uniform(200, 255), np.float32)
        # Another garment's cloth stands in for a patterned bedspread.
        ground = cloth if random.random() < 0.2 else background
        canvas = ground(self.any_clean(random), random)
        if random.random() < depth_share / 2:
            canvas = outdoors(random)
        if random.random() < depth_share:
            wall = background(self.any_clean(random), random)
            horizon = random.integers(SIDE // 5, SIDE * 3 // 4)
            canvas[:horizon] = (wall if random.random() < 0.4 else far_scenery(random))[:horizon]
        return canvas

    def pasted(self, photo: Photo | None, random: Generator) -> Scene:
        piece = cut_out(photo) if photo else self.any_thing(random)
        if photo and random.random() < 0.15:
            # Or else looking drawn would be the mark of things that are no garment.
            piece = np.asarray(cv2.medianBlur(np.ascontiguousarray(piece), 11))
        canvas = self.setting(0.2 if photo else 0.65, random)
        if random.random() < 0.25:
            camouflage = piece[piece[..., 3] > 127][:, :3].mean(0) - canvas.mean((0, 1))
            canvas += camouflage * random.uniform(0.5, 0.9)
        for _ in range(random.poisson(0.5)):
            clutter = self.any_thing(random)
            x, y = random.permutation([random.random(), random.choice([-0.03, 1.03])])
            paste(canvas, clutter, random.uniform(0.2, 0.45), (x, y), random)

        alpha = np.zeros((SIDE, SIDE), np.float32)
        if photo or random.random() < 0.93:
            size = 1.05 - 0.7 * random.random() ** 2
            x, y = 0.5 + random.uniform(-0.3, 0.3, 2) * (1.1 - size)
            alpha = paste(canvas, piece, size, (x, y), random)
        return Scene(canvas, alpha, np.ones_like(alpha), photo)


def reframed(photo: Photo, outlined: bool, random: Generator) -> Scene:
    # A little larger than the scene, so that warping neither blurs nor aliases it much.
    side = 320
    labels = np.zeros((side, side, 2), np.uint8)
    if outlined:
        outline = stored_outline(photo)
        known = 255 - cv2.dilate(outline.disputed, np.ones((5, 5))) // 3 * 2
        labels = square(np.dstack([outline.alpha, known]), side)
    zoom = random.uniform(0.92, 1.12) * SIDE / side
    move = np.asarray(cv2.getRotationMatrix2D((side / 2, side / 2), random.normal(0, 6), zoom))
    move[:, 2] += (SIDE - side) / 2 + random.normal(0, 5, 2)
    pixels, moved = (
        cv2.warpAffine(layer, move, (SIDE, SIDE), borderMode=cv2.BORDER_REPLICATE).astype(
            np.float32
        )
        for layer in (square(photo.read(), side), labels)
    )
    return Scene(pixels, moved[..., 0] / 255, moved[..., 1] / 255, photo)


def relit(pixels: Floats, random: Generator) -> Pixels:
    light = random.uniform(0.8, 1.2) * random.normal(1, 0.025, 3) * (1 + 0.08 * blotches(random, 3))
    if random.random() < 0.1:
        glare = (blotches(random, 4) * 6 - 4).clip(0, 1)
        light, pixels = light * (1 + 0.6 * glare), pixels + 20 * glare
    lit = (pixels * light).clip(0, 255).astype(np.uint8)
    _, jpeg = cv2.imencode(".jpg", lit, [cv2.IMWRITE_JPEG_QUALITY, int(random.integers(85, 100))])
    return np.asarray(cv2.imdecode(jpeg, cv2.IMREAD_COLOR))


def main(first: int, last: int) -> None:
    studio, trunk = Studio(), QuantisedTrunk()
    for number in range(first, last):
        random = np.random.default_rng(number)
        scene = studio.scene(random)
        layers = np.dstack([relit(scene.pixels, random), scene.alpha * 255, scene.known * 255])
        turns = int(random.integers(1, 4)) if random.random() < TURNED_SHARE else 0
        layers = np.rot90(layers[:, :: random.choice([-1, 1])], turns).astype(np.uint8, order="C")
        stored = {
            "layers": torch.from_numpy(layers),
            "tokens": torch.from_numpy(trunk.tokens(layers[..., :3])),
            "photo": scene.photo.name if scene.photo else "",
            "turns": turns,
        }
        folder = "scenes/outlined" if scene.known.any() else "scenes/labelled"
        torch.save(stored, work_file("scenes", f"{number}.part"))
        work_file("scenes", f"{number}.part").rename(work_file(folder, f"{number}.pt"))


if __name__ == "__main__":
    main(int(sys.argv[1]), int(sys.argv[2]))
