"""Joins the trunk and its heads into garments.onnx.

Usage: export.py FILE
"""

import sys
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper
from torch import Tensor, nn

from decoder import Decoder
from familiarity import Familiarity
from fitting import trained
from labeller import ANSWERS, ColourReader, Labeller, sampled
from trunk import Trunk, export_quantised
from vocabulary import NO_GARMENT, TYPES

MOST_BYTES = 20_000_000
# The pixels know the shade, and the tokens know such things as that denim counts as blue.
TOKEN_COLOUR_SHARE = 0.3
# The data set caps these types and the scenes favour rare ones, so wardrobes hold more of them
# than training showed. The bonus, in logits, was chosen on the held-out homes.
EVERYDAY_TYPES = ("t-shirt", "long-sleeve", "sweater", "trousers", "jeans", "leggings")
EVERYDAY_BONUS = 0.8


class Network(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.trunk = Trunk()
        self.decoder = trained(Decoder())
        self.labeller = trained(Labeller())
        self.colour_reader = trained(ColourReader())
        self.familiarity = trained(Familiarity())

    def forward(self, photo: Tensor) -> tuple[Tensor, ...]:
        early, late = self.trunk(photo)
        mask = self.decoder(photo, early, late)[0].sigmoid()
        description, _ = self.labeller.describe(late)
        answers = self.labeller.answers(description)
        garments, no_garment = answers["types"].split([NO_GARMENT, 1], 1)
        garments = garments + EVERYDAY_BONUS * torch.tensor(
            [float(kind in EVERYDAY_TYPES) for kind in TYPES]
        )
        answers["types"] = torch.cat([garments, no_garment + self.familiarity(description)], 1)
        from_pixels = self.colour_reader(sampled(photo), sampled(mask))
        answers["colours"] = from_pixels + TOKEN_COLOUR_SHARE * (answers["colours"] - from_pixels)
        tokens = torch.cat([early, late], 2)
        return mask, *(logits.softmax(1) for logits in answers.values()), tokens


def shrink(graph: onnx.GraphProto) -> None:
    """Stores the remaining floats at 16 bits, or the large tables at 8. Loading restores them."""
    restoring = []
    for tensor in list(graph.initializer):
        values, name = numpy_helper.to_array(tensor), tensor.name
        if values.dtype != np.float32 or values.size < 256 or name.endswith("_scale"):
            continue
        large = values.size > 50_000
        widened = f"{name}.steps" if large else name
        restoring.append(helper.make_node("Cast", [f"{name}.small"], [widened], to=tensor.FLOAT))
        if large:
            rows = tuple(range(1, values.ndim)) if len(values) > 1 else -1
            step = np.abs(values).max(rows, keepdims=True) / 127
            graph.initializer.append(numpy_helper.from_array(step, f"{name}.step"))
            restoring.append(helper.make_node("Mul", [widened, f"{name}.step"], [name]))
            values = (values / step).round()
        small = values.astype(np.int8 if large else np.float16)
        tensor.CopyFrom(numpy_helper.from_array(small, f"{name}.small"))
    for node in reversed(restoring):
        graph.node.insert(0, node)
    del graph.value_info[:]
    for node in graph.node:
        node.name = ""


def restored(path: Path) -> dict[str, Tensor]:
    """The weights in a file that `shrink` has been over, by their names."""
    tensors = onnx.load(path).graph.initializer
    stored = {one.name: torch.tensor(numpy_helper.to_array(one)).float() for one in tensors}
    return {
        name.removesuffix(".small"): values * stored.get(name.removesuffix("small") + "step", 1)
        for name, values in stored.items()
    }


def main(path: Path) -> None:
    export_quantised(Network(), ["mask", *ANSWERS, "tokens"], path)
    model = onnx.load(path)
    shrink(model.graph)
    onnx.save(model, path)
    if path.stat().st_size > MOST_BYTES:
        sys.exit(f"{path} has {path.stat().st_size:,} bytes, and may have {MOST_BYTES:,}.")


if __name__ == "__main__":
    main(Path(sys.argv[1]))
