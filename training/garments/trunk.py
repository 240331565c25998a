"""The lower blocks, which both heads read and which stay fixed after narrowing.

They run here at 8 bits, as they ship, so the heads learn on the tokens that they will meet.
Run this file to store the tokens of every photo.
"""

from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import onnxruntime
import torch
from numpy.typing import NDArray
from onnxruntime.quantization import quantize_dynamic
from torch import Tensor, nn

from encoder import SIDE, narrowed_encoder
from photos import WORK, Photo, Pixels, all_photos, square, work_file

EARLY_DEPTH = 5
TRUNK_DEPTH = 10

Tokens = NDArray[np.float16]


class Trunk(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder = narrowed_encoder()

    def forward(self, photo: Tensor) -> tuple[Tensor, Tensor]:
        depths = [self.encoder.embed(photo)]
        for block in self.encoder.blocks[:TRUNK_DEPTH]:
            depths.append(block(depths[-1]))
        return depths[EARLY_DEPTH], depths[TRUNK_DEPTH]


def export_quantised(network: nn.Module, outputs: list[str], path: Path) -> None:
    with TemporaryDirectory() as folder:
        exact = Path(folder) / "exact.onnx"
        torch.onnx.export(
            network.eval(),
            (torch.rand(1, 3, SIDE, SIDE),),
            exact,
            input_names=["photo"],
            output_names=outputs,
            opset_version=17,
            dynamo=False,
        )
        # The full range overflows AVX2's 16-bit sums.
        quantize_dynamic(exact, path, ["MatMul"], per_channel=True, reduce_range=True)


def session(path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = torch.get_num_threads()
    return onnxruntime.InferenceSession(path, options)


class QuantisedTrunk:
    def __init__(self) -> None:
        path = WORK / "trunk.onnx"
        if not path.exists():
            export_quantised(Trunk(), ["early", "late"], path)
        self.session = session(path)

    def tokens(self, picture: Pixels) -> Tokens:
        """The early and the late tokens of a square picture, stacked."""
        photo = picture.transpose(2, 0, 1)[None].astype(np.float32) / 255
        return np.asarray(np.concatenate(self.session.run(None, {"photo": photo})), np.float16)


def stored_tokens(photo: Photo) -> Tokens:
    """The late tokens of a photo as it was taken."""
    return np.asarray(np.load(work_file("tokens", f"{photo.name}.npy")))


def main() -> None:
    trunk = QuantisedTrunk()
    for photo in all_photos():
        _, late = trunk.tokens(square(photo.read(), SIDE))
        np.save(work_file("tokens", f"{photo.name}.npy"), late)


if __name__ == "__main__":
    main()
