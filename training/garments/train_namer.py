"""Trains the namer on labels/colours.csv, which has each photo's best name, then others that do."""

import csv

import torch
from torch import Tensor
from torch.nn import functional

from encoder import SIDE
from fitting import checkpoint_of, fit
from glance import stored_glance
from namer import Namer, sampled
from photos import LABELS, Photo, all_photos, square
from vocabulary import COLOURS

STEPS = 2000
BATCH = 96
PIXELS_SHOWN = 300
SECOND_BEST = 0.4
# Without this the tokens learn the homes by heart.
RIDGE = 0.7


def example(photo: Photo, names: list[str]) -> list[Tensor]:
    mask, tokens, guess = (torch.from_numpy(part).float()[None] for part in stored_glance(photo))
    picture = torch.from_numpy(square(photo.read(), SIDE)).permute(2, 0, 1)[None] / 255
    wanted = torch.tensor([[max(one == names[0], SECOND_BEST * (one in names)) for one in COLOURS]])
    return [*sampled(picture, (mask[None] > 0.6).float(), tokens), guess, wanted / wanted.sum()]


def relit(pixels: Tensor, inside: Tensor) -> Tensor:
    """A camera answers a warm background by making everything bluer, so black looks navy."""
    warmth = torch.randn(BATCH, 1, 1) * torch.tensor([1.0, 0, -1])
    light = 1 + 0.1 * torch.randn(BATCH, 1, 1) + 0.012 * torch.randn(BATCH, 1, 3) - 0.03 * warmth
    background = 0.15 * warmth + 0.06 * torch.randn(BATCH, 1, 3)
    return (pixels * (light + (1 - inside) * background)).clamp(0, 1)


def main() -> None:
    with (LABELS / "colours.csv").open() as file:
        names = {row["photo"]: row["colours"].split() for row in csv.DictReader(file)}
    photos = [photo for photo in all_photos() if photo.name in names]
    examples = (example(photo, names[photo.name]) for photo in photos)
    pixels, inside, cloth, guess, wanted = map(torch.cat, zip(*examples, strict=True))
    held_out = torch.tensor([photo.held_out for photo in photos])
    namer = Namer()

    def batch_loss() -> Tensor:
        batch = torch.multinomial((~held_out).float(), BATCH)
        shown = batch[:, None], torch.randint(pixels.shape[1], (PIXELS_SHOWN,))
        lit = relit(pixels[shown], inside[shown])
        logits = namer(lit, inside[shown], cloth[batch], guess[batch])
        ridge = RIDGE * namer.from_tokens.weight.square().sum()
        return functional.cross_entropy(logits, wanted[batch]) + ridge

    rates = [(namer.from_pixels.parameters(), 8e-3), (namer.from_tokens.parameters(), 1e-3)]
    fit(namer, rates, batch_loss, STEPS, checkpoint_of(namer))
    for name, scores in (("first guess", guess), ("namer", namer(pixels, inside, cloth, guess))):
        right = wanted.gather(1, scores.argmax(1, True))[held_out] > 0
        print(f"{name}: {right.sum()} of {len(right)} held-out photos acceptable")


if __name__ == "__main__":
    main()
