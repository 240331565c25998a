"""A linear correction to the prompts' scores, fitted to labels that may allow several answers."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize
from scipy.special import softmax

from rows import Floats

Mask = NDArray[np.bool_]

# How far a weight and a bias are expected to move. They were chosen by cross-validation.
WEIGHT_SPREAD = 4.0
BIAS_SPREAD = 1.0
# A label that the scores find less likely than this is taken for a mistake, and loses its pull.
MISLABELLED = 0.005
STEPS = 80


@dataclass(frozen=True)
class Lesson:
    # Photos by answers: what the prompts say, and what each photo's label allows.
    scores: Floats
    allowed: Mask
    # The rows to fit, as question and answer, and the answers that each of them adds to.
    rows: list[tuple[str, str]]
    reach: Floats

    @property
    def labelled(self) -> Mask:
        return np.asarray(self.allowed.any(axis=1))


def fit(lesson: Lesson, vectors: Floats, among: Mask) -> tuple[Floats, Floats]:
    """Weights and a bias for each of the lesson's rows."""
    scores, allowed = lesson.scores[among], lesson.allowed[among]
    centre = vectors[among].mean(axis=0)
    inputs = np.c_[(vectors[among] - centre) * WEIGHT_SPREAD, np.full(len(scores), BIAS_SPREAD)]
    shape = (inputs.shape[1], len(lesson.rows))

    def loss_and_slope(flat: Floats) -> tuple[float, Floats]:
        chances = softmax(scores + inputs @ flat.reshape(shape) @ lesson.reach, axis=1)
        right = (chances * allowed).sum(axis=1, keepdims=True)
        pull = chances * (right - allowed) / (right + MISLABELLED)
        slope = inputs.T @ (pull @ lesson.reach.T)
        return flat @ flat / 2 - np.log(right + MISLABELLED).sum(), flat + slope.ravel()

    start = np.zeros(shape).ravel()
    best = minimize(loss_and_slope, start, jac=True, method="L-BFGS-B", options={"maxiter": STEPS})
    fitted = best.x.reshape(shape)
    weights = fitted[:-1] * WEIGHT_SPREAD
    return weights, fitted[-1] * BIAS_SPREAD - centre @ weights
