"""Remembers what garments look like, so that a thing unlike any of them counts as no garment.

The labeller has seen only drawn objects. This covers the real ones that it has no opinion on.
"""

import torch
from torch import Tensor, nn
from torch.nn import functional

from encoder import WIDTH
from fitting import checkpoint_of, trained
from labeller import Labeller
from photos import all_photos
from trunk import stored_tokens

PHOTO_COUNT = 1000
LOOKS = 48
# Of the garments from held-out homes, 19 in 20 are more like one of the looks than this.
FAMILIAR = 0.4
STEEPNESS = 20


class Familiarity(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.mean = nn.Buffer(torch.zeros(2 * WIDTH))
        self.deviation = nn.Buffer(torch.ones(2 * WIDTH))
        self.looks = nn.Buffer(torch.zeros(2 * WIDTH, LOOKS))

    def direction(self, description: Tensor) -> Tensor:
        return functional.normalize((description - self.mean) / self.deviation)

    def forward(self, description: Tensor) -> Tensor:
        """What to add to the logit of "no garment"."""
        likeness = (self.direction(description) @ self.looks).amax(1, keepdim=True)
        return STEEPNESS * (FAMILIAR - likeness).relu()


def main() -> None:
    torch.set_grad_enabled(False)
    labeller, familiarity = trained(Labeller()), Familiarity()
    photos = [photo for photo in all_photos()[:PHOTO_COUNT] if not photo.held_out]
    tokens = (torch.from_numpy(stored_tokens(photo))[None].float() for photo in photos)
    descriptions = torch.cat([labeller.describe(late)[0] for late in tokens])
    familiarity.mean, familiarity.deviation = descriptions.mean(0), descriptions.std(0)

    directions = familiarity.direction(descriptions)
    looks = directions[:LOOKS]
    for _ in range(20):
        nearest = (directions @ looks.T).argmax(1)
        looks = functional.normalize(looks.index_add(0, nearest, directions))
    familiarity.looks = looks.T.contiguous()
    torch.save(familiarity.state_dict(), checkpoint_of(familiarity))


if __name__ == "__main__":
    main()
