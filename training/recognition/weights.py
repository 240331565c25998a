"""Where each tensor of the picture half lies: in the publisher's file, and in the server's.

imaging/src/recognition/fetchWeights.ts makes the second from the first. It keeps the order, and
stores a matrix as one scale for each row, followed by its transpose in bytes.
"""

import hashlib
import json
from dataclasses import dataclass
from math import prod

from onnx import TensorProto

from publisher import MODEL, REVISION, published_folder

PICTURE_HALF = "vision_model."
SOURCE = "model.safetensors"


@dataclass(frozen=True)
class Weights:
    start: int
    sha256: str
    shapes: dict[str, list[int]]

    @property
    def file(self) -> str:
        return f"recogniser-{self.sha256[:8]}.weights"

    def is_matrix(self, name: str) -> bool:
        return len(self.shapes[name]) == 2 and not name.startswith("embeddings")

    def manifest(self) -> dict[str, object]:
        return {
            "url": f"https://huggingface.co/{MODEL}/resolve/{REVISION}/{SOURCE}",
            "start": self.start,
            "sha256": self.sha256,
            "file": self.file,
            "tensors": [
                shape if self.is_matrix(name) else [prod(shape)]
                for name, shape in self.shapes.items()
            ],
        }

    def references(self) -> list[TensorProto]:
        """Tensors for the graph that only point into the server's file."""
        stored = []
        for name, shape in self.shapes.items():
            if self.is_matrix(name):
                stored.append((f"{name}.scales", shape[:1], TensorProto.FLOAT))
                stored.append((name, shape[::-1], TensorProto.INT8))
            else:
                stored.append((name, shape, TensorProto.FLOAT))

        tensors, offset = [], 0
        for name, shape, data_type in stored:
            length = prod(shape) * (4 if data_type == TensorProto.FLOAT else 1)
            tensor = TensorProto(
                name=name, dims=shape, data_type=data_type, data_location=TensorProto.EXTERNAL
            )
            for key, value in {"location": self.file, "offset": offset, "length": length}.items():
                tensor.external_data.add(key=key, value=str(value))
            tensors.append(tensor)
            offset += length
        return tensors


def find_weights() -> Weights:
    """The picture half's tensors lie side by side at the end of the publisher's file."""
    with (published_folder() / SOURCE).open("rb") as file:
        header = json.loads(file.read(int.from_bytes(file.read(8), "little")))
        names = sorted(
            (name for name in header if name.startswith(PICTURE_HALF)),
            key=lambda name: header[name]["data_offsets"],
        )
        start = file.seek(header[names[0]]["data_offsets"][0], 1)
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()
    shapes = {name.removeprefix(PICTURE_HALF): header[name]["shape"] for name in names}
    return Weights(start, sha256, shapes)
