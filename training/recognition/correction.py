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
# The same for weights on whitened vectors, and what is added to each direction's variance before
# whitening, as a multiple of the mean.
WHITENED_SPREAD = 12.0
SHRINKAGE = 2.0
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
    # It helps to tell shapes apart, and does not help with patterns or style.
    is_whitened: bool = False

    @property
    def labelled(self) -> Mask:
        return np.asarray(self.allowed.any(axis=1))


def whitening(vectors: Floats, answers: NDArray[np.intp]) -> Floats:
    """Plays down the ways in which photos with the same answer differ, such as their floors."""
    apart = vectors.copy()
    for answer in np.unique(answers):
        apart[answers == answer] -= vectors[answers == answer].mean(axis=0)
    variances, directions = np.linalg.eigh(apart.T @ apart)
    return directions * WHITENED_SPREAD / np.sqrt(variances / variances.mean() + SHRINKAGE)


def fit(lesson: Lesson, vectors: Floats, among: Mask) -> tuple[Floats, Floats]:
    """Weights and a bias for each of the lesson's rows."""
    scores, allowed = lesson.scores[among], lesson.allowed[among]
    centre = vectors[among].mean(axis=0)
    spread = (
        whitening(vectors[among], allowed.argmax(axis=1))
        if lesson.is_whitened
        else np.eye(len(centre)) * WEIGHT_SPREAD
    )
    inputs = np.c_[(vectors[among] - centre) @ spread, np.full(len(scores), BIAS_SPREAD)]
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
    weights = spread @ fitted[:-1]
    return weights, fitted[-1] * BIAS_SPREAD - centre @ weights
