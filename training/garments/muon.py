"""Muon, which needs fewer steps than AdamW. Torch's own takes no convolutions."""

from collections.abc import Iterable

import torch
from torch import Tensor, nn

MOMENTUM = 0.93
WEIGHT_DECAY = 0.1


def orthogonalised(matrix: Tensor) -> Tensor:
    """Newton-Schulz steps, which bring every singular value near to 1."""
    if len(matrix) > matrix.shape[1]:
        return orthogonalised(matrix.T).T
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(5):
        square = matrix @ matrix.T
        matrix = 3.4445 * matrix + (2.0315 * square @ square - 4.775 * square) @ matrix
    return matrix


class Muon(torch.optim.Optimizer):
    """Its steps are scaled to AdamW's, so the same rates serve."""

    def __init__(self, groups: Iterable[dict[str, Iterable[nn.Parameter] | float]]) -> None:
        super().__init__(groups, {})

    @torch.no_grad()
    def step(self) -> None:
        for group in self.param_groups:
            for weight in group["params"]:
                speed = self.state[weight].setdefault("speed", torch.zeros_like(weight))
                change = weight.grad.lerp(speed.lerp_(weight.grad, 1 - MOMENTUM), MOMENTUM)
                if weight.ndim > 1:
                    change = orthogonalised(change.flatten(1)).reshape(weight.shape)
                    weight.mul_(1 - group["lr"] * WEIGHT_DECAY)
                weight.sub_(0.2 * group["lr"] * change / (change.square().mean().sqrt() + 1e-9))
