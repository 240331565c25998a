"""The tables that imaging/src/recognition/scores.ts reads.

A row scores one answer to one question: bias + scale * (weights . the photo's vector).
"""

import base64
import json
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray

from publisher import MODELS

Floats = NDArray[np.floating[Any]]
Row = dict[str, Any]

PROMPTS = MODELS / "prompts.weights.json"
FITTED = MODELS / "fitted.weights.json"


def packed(vector: Floats) -> Row:
    scale = float(np.abs(vector).max()) / 127
    weights = np.round(vector / scale).astype(np.int8).tobytes()
    return {"scale": round(scale, 6), "weights": base64.b64encode(weights).decode()}


def read_rows(path: Path) -> list[Row]:
    return json.loads(path.read_text()) if path.exists() else []


def write_rows(path: Path, rows: list[Row]) -> None:
    """One row a line, so that a changed kind makes a small diff."""
    path.write_text("[\n" + ",\n".join(map(json.dumps, rows)) + "\n]\n")


def prompt_scores(question: str, vectors: Floats) -> dict[str, Floats]:
    """Each answer's score for each photo: that of its best prompt."""
    scores: dict[str, Floats] = {}
    for row in read_rows(PROMPTS):
        if row["question"] == question:
            weights = np.frombuffer(base64.b64decode(row["weights"]), np.int8)
            score = row["bias"] + row["scale"] * (vectors @ weights)
            scores[row["answer"]] = np.maximum(score, scores.get(row["answer"], score))
    return scores
