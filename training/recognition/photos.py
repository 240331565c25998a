"""The garment photos: their labels, and their vectors as the server makes them."""

import csv
import os
from pathlib import Path

import numpy as np
from PIL import Image

from publisher import MODELS, SIDE
from rows import Floats

Photo = dict[str, str]

PHOTOS = Path(os.environ["GARMENT_PHOTOS"])
VECTORS = Path(os.environ["GARMENT_WORK"]) / "vectors"


def read_labels(folder: Path) -> dict[str, Photo]:
    with (folder / "labels.csv").open() as file:
        return {row["file"]: row for row in csv.DictReader(file)}


def all_photos() -> list[Photo]:
    """Each has its contributor's `label`, and may have the finer ones of this folder."""
    finer = read_labels(Path(__file__).parent)
    return [row | finer.get(file, {}) for file, row in read_labels(PHOTOS).items()]


def vectors_of(photos: list[Photo]) -> Floats:
    os.environ["ORT_DISABLE_TELEMETRY"] = "1"
    import onnxruntime

    options = onnxruntime.SessionOptions()
    options.add_session_config_entry(
        "session.model_external_initializers_file_folder_path", os.environ["MODELS_DIR"]
    )
    network = onnxruntime.InferenceSession((MODELS / "recogniser.onnx").read_bytes(), options)

    def vector(file: str) -> Floats:
        kept = (VECTORS / file).with_suffix(".npy")
        if not kept.exists():
            photo = Image.open(PHOTOS / file).convert("RGB")
            square = np.asarray(photo.resize((SIDE, SIDE), Image.Resampling.BILINEAR), np.float32)
            pixels = square.transpose(2, 0, 1)[None] / 255
            np.save(kept, network.run(None, {"photo": pixels})[0].ravel())
        return np.load(kept)

    VECTORS.mkdir(parents=True, exist_ok=True)
    return np.stack([vector(photo["file"]) for photo in photos])
