"""Writes the two small networks that finish the garment network's work.

Usage: export_small.py FOLDER
"""

import sys
from pathlib import Path

import onnx
import torch
from torch import Tensor, nn

import encoder
from export import shrink
from fitting import trained
from namer import Namer, sampled
from refiner import CELL, SIDE, Refiner, clues
from vocabulary import COLOURS

PHOTO = (1, 3, SIDE, SIDE)
TOKENS = (1, encoder.GRID**2 + 1, 2 * encoder.WIDTH)
# Training shares each photo among all the names that would do, which looks like doubt.
SHARPER = 1.5


class Outlines(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.refiner = trained(Refiner())

    def forward(self, photo: Tensor, rough: Tensor, tokens: Tensor) -> tuple[Tensor, ...]:
        pixels = clues(photo, rough)
        overview = self.refiner.overview(nn.functional.avg_pool2d(pixels, CELL), tokens)
        return tuple(self.refiner(pixels, overview).sigmoid().split(1, 1))


class Colours(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.namer = trained(Namer())

    def forward(self, photo: Tensor, mask: Tensor, tokens: Tensor, guess: Tensor) -> Tensor:
        return (SHARPER * self.namer(*sampled(photo, mask, tokens), guess)).softmax(1)


def write(network: nn.Module, path: Path, outputs: list[str], **inputs: tuple[int, ...]) -> None:
    torch.onnx.export(
        network.eval(),
        tuple(map(torch.rand, inputs.values())),
        path,
        input_names=list(inputs),
        output_names=outputs,
        opset_version=17,
        dynamo=False,
        # Keeps the weights' names, so that training can go on from the file.
        do_constant_folding=False,
    )
    model = onnx.load(path)
    shrink(model.graph)
    onnx.save(model, path)


def main(folder: Path) -> None:
    rough, fine = (1, 1, encoder.SIDE, encoder.SIDE), (1, 1, SIDE, SIDE)
    outlines, colours = folder / "outlines.onnx", folder / "colours.onnx"
    write(
        Colours(),
        colours,
        ["colours"],
        photo=PHOTO,
        mask=fine,
        tokens=TOKENS,
        guess=(1, len(COLOURS)),
    )
    write(Outlines(), outlines, ["mask", "hanger"], photo=PHOTO, rough=rough, tokens=TOKENS)


if __name__ == "__main__":
    main(Path(sys.argv[1]))
