"""Outlines the garments without anyone drawing one.

A small probe learns "garment or not" for each patch, at first only from the habit of putting the
garment in the middle. Its rough mask prompts Segment Anything, whose outlines teach a better
probe on the next run. Once there is a trained decoder, that prompts instead. Where the rough mask
and the outline still disagree, the pixel counts for less in training.

Usage: masks.py PHOTO_COUNT
"""

import sys
from collections.abc import Callable
from dataclasses import dataclass

import cv2
import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor, nn
from torch.nn import functional
from transformers import Sam2Model

import sam
from decoder import Decoder
from encoder import GRID, SIDE, WIDTH
from fitting import checkpoint_of, fit, trained
from photos import Floats, Photo, Pixels, all_photos, square, work_file
from trunk import QuantisedTrunk, stored_tokens

Flags = NDArray[np.bool_]
# Gives the logits of a photo's rough mask.
Guesser = Callable[[Photo], Tensor]

ROUGH_SIDE = 64
SURE = 0.85
# Shares of the garment's area on which the teachers may disagree.
CLEAN = 0.005
USABLE = 0.045


@dataclass(frozen=True)
class Outline:
    alpha: Pixels
    disputed: Pixels

    @property
    def doubt(self) -> float:
        return float(self.disputed.sum() / max(self.alpha.sum(), 1))


def stored_outline(photo: Photo) -> Outline:
    layers = np.asarray(cv2.imread(str(work_file("masks", f"{photo.name}.png"))))
    return Outline(layers[..., 0].copy(), layers[..., 1].copy())


def outlined_photos(most_doubt: float) -> list[Photo]:
    photos = (photo for photo in all_photos() if work_file("masks", f"{photo.name}.png").exists())
    return [photo for photo in photos if stored_outline(photo).doubt <= most_doubt]


def patch_grid(photo: Photo) -> Tensor:
    patches = functional.layer_norm(torch.from_numpy(stored_tokens(photo))[1:].float(), (WIDTH,))
    return patches.T.reshape(WIDTH, GRID, GRID)


def teach(probe: nn.Module, grids: Tensor, masks: Tensor, known: Tensor, steps: int) -> None:
    def batch_loss() -> Tensor:
        batch = torch.randint(len(grids), (16,))
        logits = probe(functional.dropout(grids[batch], 0.1))
        return functional.binary_cross_entropy_with_logits(logits, masks[batch], known[batch])

    fit(probe, [(probe.parameters(), 5e-3)], batch_loss, steps)


def probe_from_framing(photos: list[Photo]) -> Guesser:
    grids = torch.stack([patch_grid(photo) for photo in photos])
    masks = torch.zeros(len(photos), 1, GRID, GRID)
    masks[..., 4:11, 5:11] = 1
    known = masks.clone()
    known[..., [0, -1], :] = known[..., [0, -1]] = 1
    probe = nn.Conv2d(WIDTH, 1, 1)
    for _ in range(3):
        teach(probe, grids, masks, known, steps=150)
        chance = probe(grids).detach().sigmoid()
        masks, known = (chance > 0.4).float(), ((chance > 0.5) | (chance < 0.15)).float()
    return lambda photo: probe(patch_grid(photo)[None])


def probe_from_outlines(outlines: dict[Photo, Outline]) -> Guesser:
    grids = torch.stack([patch_grid(photo) for photo in outlines])
    masks = torch.from_numpy(np.stack([outline.alpha for outline in outlines.values()]))
    masks = functional.adaptive_avg_pool2d(masks[:, None] / 255, ROUGH_SIDE)
    cells = ROUGH_SIDE // GRID
    probe = nn.Sequential(
        nn.Conv2d(WIDTH, 64, 1),
        nn.GELU(),
        nn.Conv2d(64, cells * cells, 3, padding=1),
        nn.PixelShuffle(cells),
    )
    teach(probe, grids, masks, torch.ones_like(masks), steps=700)
    return lambda photo: probe(patch_grid(photo)[None])


def trained_decoder() -> Guesser:
    trunk, decoder = QuantisedTrunk(), trained(Decoder())

    def guess(photo: Photo) -> Tensor:
        pixels = square(photo.read(), SIDE)
        early, late = torch.from_numpy(trunk.tokens(pixels)).float()[:, None]
        return decoder(torch.from_numpy(pixels).permute(2, 0, 1)[None] / 255, early, late)[0]

    return guess


def best_guesser(photos: list[Photo]) -> Guesser:
    if checkpoint_of(Decoder()).exists():
        return trained_decoder()
    earlier = {photo: stored_outline(photo) for photo in outlined_photos(USABLE)}
    return probe_from_outlines(earlier) if earlier else probe_from_framing(photos)


def spread_points(region: Pixels, count: int) -> list[list[int]]:
    """Points deep inside a region and far from each other."""
    points = []
    for _ in range(count):
        _, depth, _, (x, y) = cv2.minMaxLoc(cv2.distanceTransform(region, cv2.DIST_L2, 3))
        if depth < 12:
            break
        points.append([x, y])
        cv2.circle(region, (x, y), int(depth), (0,), -1)
    return points


def thick_parts(mask: Flags, thickness: int) -> Flags:
    brush = cv2.getStructuringElement(cv2.MORPH_RECT, (thickness, thickness))
    return np.asarray(cv2.morphologyEx(mask.astype(np.uint8), cv2.MORPH_OPEN, brush) > 0)


def candidates(teacher: Sam2Model, photo: Photo, rough: Floats) -> list[tuple[Floats, float]]:
    """The teacher's answers to a strict prompt and a loose one, each with its own rating."""
    solid = without_islands(thick_parts(rough > 0.3, 9))
    x, y, width, height = cv2.boundingRect(solid.astype(np.uint8))
    boxed = np.zeros(rough.shape, np.uint8)
    boxed[y + 1 : y + height - 1, x + 1 : x + width - 1] = 1
    inside = spread_points(boxed * (rough > SURE), 6) or [[sam.SIDE // 2] * 2]
    outside = spread_points(boxed * (rough < 0.03), 3)
    box = torch.tensor([[[x, y, x + width, y + height]]])
    embeddings = sam.encode(teacher, photo)
    answers: list[tuple[Floats, float]] = []
    for margin, wanted, unwanted in ((6, inside, outside), (20, inside[:3], [])):
        answer = teacher(
            image_embeddings=embeddings,
            input_boxes=(box + margin * torch.tensor([-1.0, -1, 1, 1])).clamp(0, sam.SIDE - 1),
            input_points=torch.tensor([[wanted + unwanted]]).float(),
            input_labels=torch.tensor([[[1] * len(wanted) + [0] * len(unwanted)]]),
        )
        logits = functional.interpolate(answer.pred_masks[0], sam.SIDE, mode="bicubic")[0]
        answers += zip(
            (2 * logits).sigmoid().numpy(), answer.iou_scores[0, 0].tolist(), strict=True
        )
    return answers


def without_islands(mask: Flags) -> Flags:
    _, parts, statistics, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
    areas = statistics[:, cv2.CC_STAT_AREA]
    return np.asarray(mask & (areas > 0.15 * areas[1:].max(initial=0))[parts])


def tidied(alpha: Floats, rough: Floats) -> Floats:
    """Drops specks, and fills the prints and labels that the teacher takes for other objects."""
    solid = without_islands(alpha > 0.5)
    count, gaps = cv2.connectedComponents((~solid).astype(np.uint8), connectivity=4)
    areas = np.bincount(gaps.ravel(), minlength=count).clip(1)
    belief = np.bincount(gaps.ravel(), rough.ravel(), count) / areas
    filled = (solid | ((belief > 0.75) | (areas < 30))[gaps]).astype(np.uint8)
    rim = np.ones((5, 5))
    return np.asarray(np.clip(alpha, cv2.erode(filled, rim), cv2.dilate(filled, rim)), np.float32)


@torch.no_grad()
def outline(teacher: Sam2Model, guess: Guesser, photo: Photo) -> Outline:
    logits = functional.interpolate(guess(photo), sam.SIDE, mode="bilinear")
    rough = logits[0, 0].sigmoid().numpy()
    rated = []
    for answer, rating in candidates(teacher, photo, rough):
        alpha = tidied(answer, rough)
        wavering = thick_parts(np.abs(alpha - 0.5) < 0.47, 5)
        # The probe is only right to about half a patch, so thin differences are not disputes.
        disputed = thick_parts(np.abs(alpha.round() - rough) > 0.7, 15) | wavering
        found = Outline((alpha * 255).astype(np.uint8), disputed.astype(np.uint8) * 255)
        missed = float((rough - alpha).clip(0).sum() / rough.sum())
        rated.append((rating - 2 * found.doubt - missed, found))
    return max(rated, key=lambda pair: pair[0])[1]


def main(count: int) -> None:
    teacher = sam.load_teacher()
    photos = all_photos()[:count]
    guess = best_guesser(photos)
    for photo in photos:
        found = outline(teacher, guess, photo)
        layers = np.dstack([found.alpha, found.disputed, found.disputed])
        cv2.imwrite(str(work_file("masks", f"{photo.name}.png")), layers)


if __name__ == "__main__":
    main(int(sys.argv[1]))
