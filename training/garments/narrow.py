"""Removes the least useful neurons of each block, so that the network fits in 20 MB at 8 bits.

Each block's output layer is then refitted by least squares to the published model's tokens,
which also mends the error that the blocks before it made.
"""

import random

import numpy as np
import torch
from torch import Tensor, nn

from encoder import NARROWED, SIDE, WIDTH, Block, Encoder, published_encoder
from photos import all_photos, square
from things import all_things, read_thing

# Of 1,536 each. The blocks that are fine-tuned afterwards give up the most.
KEPT_NEURONS = (1152, 1376, 1376, 1376, 1376, 1376, 1344, 1312, 1280, 1280, 1152, 704)
REMOVED_AT_ONCE = 32
# The summary is one token in 257, but every label is read from it.
SUMMARY_WEIGHT = 5.0
RIDGE = 1e-2


def calibration_pictures() -> Tensor:
    pictures = [square(photo.read(), SIDE) for photo in all_photos()[:160] if not photo.held_out]
    for index, path in enumerate(random.Random(0).sample(all_things(), 32)):
        thing = square(read_thing(path), SIDE)
        pictures[index] = np.where(thing[..., 3:] > 127, thing[..., :3], pictures[index])
    return torch.from_numpy(np.stack(pictures)).permute(0, 3, 1, 2) / 255


def weighted_rows(tokens: Tensor) -> Tensor:
    centred = tokens - tokens.mean((0, 1))
    centred[:, 0] *= SUMMARY_WEIGHT
    return centred.flatten(0, 1)


def useful_neurons(covariance: Tensor, weights: Tensor, count: int) -> Tensor:
    """Optimal brain surgeon: a neuron is worth what the others cannot stand in for."""
    kept = torch.arange(len(covariance))
    inverse = torch.linalg.inv(covariance)
    while len(kept) > count:
        order = (weights.square().sum(0) / inverse.diagonal()).argsort()
        gone, rest = order[:REMOVED_AT_ONCE], order[REMOVED_AT_ONCE:]
        handover = torch.linalg.solve(inverse[gone][:, gone], inverse[gone][:, rest])
        weights = weights[:, rest] - weights[:, gone] @ handover
        inverse = inverse[rest][:, rest] - inverse[rest][:, gone] @ handover
        kept = kept[rest]
    return kept


def narrow(block: Block, tokens: Tensor, wanted: Tensor, count: int) -> Tensor:
    tokens = block.attend(tokens)
    neurons = block.neurons(tokens)
    rows = weighted_rows(neurons)
    covariance = rows.T @ rows
    ridge = RIDGE * covariance.diagonal().mean()
    covariance += ridge * torch.eye(len(covariance))
    kept = useful_neurons(covariance, block.down.weight, count)

    # The ridge pulls towards the published weights, not towards zero.
    pull = rows[:, kept].T @ weighted_rows(wanted - tokens) + ridge * block.down.weight[:, kept].T
    up, down = nn.Linear(WIDTH, count), nn.Linear(count, WIDTH)
    up.weight.copy_(block.up.weight[kept])
    up.bias.copy_(block.up.bias[kept])
    down.weight.copy_(torch.linalg.solve(covariance[kept][:, kept], pull).T)
    down.bias.copy_((wanted - tokens).mean((0, 1)) - down.weight @ neurons.mean((0, 1))[kept])
    block.up, block.down = up, down
    return tokens + down(neurons[..., kept])


def balance(norm: nn.LayerNorm, linear: nn.Linear, tokens: Tensor) -> None:
    """SmoothQuant: moves a channel's outliers into the weights, where 8 bits hold them better."""
    scale = (norm(tokens).abs().amax((0, 1)) / linear.weight.abs().amax(0)).sqrt().clamp(1e-3, 1e3)
    norm.weight.div_(scale)
    norm.bias.div_(scale)
    linear.weight.mul_(scale)


def balance_blocks(encoder: Encoder, pictures: Tensor) -> None:
    tokens = encoder.embed(pictures)
    for block in encoder.blocks:
        balance(block.norm1, block.qkv, tokens)
        balance(block.norm2, block.up, block.attend(tokens))
        tokens = block(tokens)


def main() -> None:
    torch.set_grad_enabled(False)
    encoder = published_encoder()
    pictures = calibration_pictures()
    tokens = wanted = encoder.embed(pictures)
    for block, count in zip(encoder.blocks, KEPT_NEURONS, strict=True):
        wanted = block(wanted)
        tokens = narrow(block, tokens, wanted, count)
        error = (tokens - wanted).square().mean() / wanted.var((0, 1)).mean()
        print(f"{count} neurons kept; {error:.1%} of the variance lost")
    balance_blocks(encoder, pictures[::12])
    torch.save(encoder.state_dict(), NARROWED)


if __name__ == "__main__":
    main()
