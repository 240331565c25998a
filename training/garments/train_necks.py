"""Trains the neck finder on the views in the work folder, scores it and writes necks.onnx.

Usage: train_necks.py STEPS
"""

import json
import sys
from dataclasses import dataclass

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from export_small import write
from fitting import checkpoint_of, fit, resumed
from neck_finder import GRID, POINTS, SIDE, STYLES, NeckFinder, places
from photos import LABELS, MODELS, Floats, Pixels, all_photos, shares, work_file

BATCH = 16
MIRRORED = [2, 1, 0, 4, 3]
# An opening's depth at x, from -1 to 1 across it, is (1 - |x|^p)^(1/p) with these powers.
FULLNESS = {"round": 2.0, "square": 3.5, "v": 1.2}
# How far a label may be out, as a share of the side.
BLUR = 0.02

random = np.random.default_rng()


@dataclass(frozen=True)
class Example:
    view: Pixels
    style: str
    points: Floats
    held_out: bool


def examples() -> list[Example]:
    held_out = {photo.name for photo in all_photos() if photo.held_out}
    found = []
    for line in (LABELS / "necks.jsonl").read_text().splitlines():
        name, style, given = json.loads(line)
        view = np.asarray(cv2.imread(str(work_file("necks", f"{name}.png")), cv2.IMREAD_UNCHANGED))
        points = np.full((len(POINTS), 2), np.nan, np.float32)
        points.flat[: len(given)] = np.array(given) / 1000
        found.append(Example(view[..., [2, 1, 0, 3]].copy(), style, points, name in held_out))
    return found


def warped(view: Pixels, move: Floats) -> Floats:
    """`move` is in shares of the side."""
    scale = SIDE / len(view)
    matrix = np.c_[move[:, :2] * scale, move[:, 2] * SIDE + (move[:, :2].sum(1) * scale - 1) / 2]
    return shares(cv2.warpAffine(view, matrix, (SIDE, SIDE)))


def some_move(flip: int) -> Floats:
    turn, size, squeeze = random.normal(0, [0.07, 0.15, 0.13])
    linear = np.exp(size) * np.array([[flip, -turn], [flip * turn, np.exp(squeeze)]])
    anchor = np.array([0.5, 0.1])
    shift = anchor + random.normal(0, [0.04, 0.02]) - linear @ anchor
    return np.asarray(np.c_[linear, shift], np.float32)


def edge_of(points: Floats, style: str, x: Floats) -> Floats:
    """The level of the front's edge at each x, or 0 beside the opening."""
    left, throat, right = points[:3]
    across = np.where(x < throat[0], left[0] - throat[0], right[0] - throat[0])
    out = np.clip((x - throat[0]) / np.copysign(np.abs(across) + 1e-3, across), 0, 1)
    top, power = np.where(x < throat[0], left[1], right[1]), FULLNESS.get(style, 1.5)
    edge = top + (throat[1] - top) * (1 - out**power) ** (1 / power)
    return np.asarray(edge * (out < 1), np.float32)


def opening_of(points: Floats, style: str) -> Floats:
    """Where the cloth lies above the front's edge, on the grid."""
    x, y = places().numpy().T
    return np.asarray(np.clip((edge_of(points, style, x) - y) * GRID + 0.5, 0, 1), np.float32)


def recut(example: Example) -> Example:
    """A round neck pulled down into a deeper one of any shape, since those are rare."""
    style = str(random.choice(list(FULLNESS), p=[0.3, 0.1, 0.6]))
    points, side = example.points.copy(), len(example.view)
    points[1, 1] += random.uniform(0.07, 0.3) * (1 if style == "v" else 0.6)
    x = (np.arange(side, dtype=np.float32) + 0.5) / side
    old, new = edge_of(example.points, "round", x), edge_of(points, style, x)
    back = example.points[1, 1] - 0.05
    start = np.minimum(np.minimum(old, new) - 0.02, back)
    pull = np.clip((x[:, None] - start) / (new - start), 0, 1) * (new - old)
    rows = (x[:, None] - pull * np.clip(1 - (x[:, None] - new), 0, 1)) * side - 0.5
    columns = np.tile(x * side - 0.5, (side, 1))
    view = cv2.remap(example.view, columns, rows.astype(np.float32), cv2.INTER_LINEAR)
    return Example(view, style, points, example.held_out)


def varied(example: Example, other: Example) -> tuple[Floats, Floats, Floats]:
    """Moved and dyed, and at times printed with a piece of the other."""
    flip = random.choice([-1, 1])
    move = some_move(flip)
    view = warped(example.view, move)
    points = (example.points @ move[:, :2].T + move[:, 2])[MIRRORED if flip < 0 else ...]
    colours, cloth = view[..., random.permutation(3)], warped(other.view, some_move(1))
    if random.random() < 0.3:
        top = max(0, int(SIDE * (points[1, 1] + random.uniform(0.06, 0.25))))
        half = random.integers(10, 34)
        print_ = np.s_[top : top + random.integers(14, 50), SIDE // 2 - half : SIDE // 2 + half]
        colours[print_] = cloth[::-1][16 : 16 + len(colours[print_]), print_[1], :3]
    if random.random() < 0.2:
        colours *= 0.6 + 0.6 * cv2.resize(cloth[64:, 32:96, :3], (SIDE, SIDE))
    colours = colours ** np.float32(np.exp(random.normal(0, 0.25))) * random.uniform(0.85, 1.1, 3)
    view[..., :3] = colours.clip(0, 1) * view[..., 3:]
    return view, points, opening_of(points, example.style)


def inputs(views: list[Floats]) -> tuple[Tensor, ...]:
    return tuple(torch.tensor(np.stack(views)).permute(0, 3, 1, 2).split(3, 1))


def batch_loss(network: NeckFinder, taught: list[Example], odds: Floats) -> Tensor:
    drawn = [taught[index] for index in random.choice(len(taught), BATCH, p=odds)]
    drawn = [recut(it) if it.style == "round" and random.random() < 0.2 else it for it in drawn]
    views, points, openings = zip(*map(varied, drawn, drawn[::-1]), strict=True)
    maps, styles = network.scores(*inputs(list(views)))
    truth = torch.tensor(np.stack(points))
    away = (truth.nan_to_num()[:, :, None] - places()).square().sum(3)
    missed = -((-away / (2 * BLUR**2)).softmax(2) * maps[:, :-1].log_softmax(2)).sum(2)
    weights = truth[..., 0].isfinite() * torch.tensor([0.5, 1, 0.5, 0.3, 0.3])
    named = torch.tensor([STYLES.index(example.style) for example in drawn])
    inside = torch.tensor(np.stack(openings))
    return (
        (missed * weights).sum(1).mean()
        + functional.cross_entropy(styles, named, label_smoothing=0.05)
        + 10 * functional.binary_cross_entropy_with_logits(maps[:, -1], inside)
    )


@torch.no_grad()
def score(network: NeckFinder, unseen: list[Example]) -> None:
    still = np.eye(2, 3, dtype=np.float32)
    points, styles = network(*inputs([warped(example.view, still) for example in unseen]))
    errors = np.linalg.norm(points.numpy() - [example.points for example in unseen], axis=2)
    right = [STYLES[one.argmax()] == it.style for one, it in zip(styles, unseen, strict=True)]
    print(f"Style right: {sum(right)} of {len(unseen)}")
    for name, error in zip(POINTS, errors.T, strict=True):
        print(f"{name}: median and ninth decile", np.nanquantile(error, [0.5, 0.9]).round(3))


def main(steps: int) -> None:
    labelled = examples()
    taught = [example for example in labelled if not example.held_out]
    # A rare style is drawn more often.
    odds = np.array([sum(one.style == it.style for one in taught) ** -0.3 for it in taught])
    network = resumed(NeckFinder()).to(memory_format=torch.channels_last)
    rates = [
        (part.parameters(), 1e-3 if part is network.stages else 4e-3) for part in network.children()
    ]
    checkpoint = checkpoint_of(network)
    fit(network, rates, lambda: batch_loss(network, taught, odds / odds.sum()), steps, checkpoint)
    score(network, [example for example in labelled if example.held_out])
    photo, cover = (1, 3, SIDE, SIDE), (1, 1, SIDE, SIDE)
    write(network, MODELS / "necks.onnx", ["points", "styles"], photo=photo, cover=cover)


if __name__ == "__main__":
    main(int(sys.argv[1]))
