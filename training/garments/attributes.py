"""Asks SigLIP for what the data set's labels leave out: the finer type, colour and pattern.

Usage: attributes.py PHOTO_COUNT
"""

import sys
from functools import cache

import torch
from torch import Tensor
from torch.ao.quantization import per_channel_dynamic_qconfig, quantize_dynamic
from torch.nn import functional
from transformers import AutoTokenizer, SiglipModel

from photos import Photo, all_photos, square, work_file
from vocabulary import COLOURS, PATTERNS, TYPES, TYPES_OF_LABEL

TEACHER = "google/siglip-base-patch16-224"
SIDE = 224
# A bare noun stands for "solid", and it fits a patterned garment nearly as well.
SOLID_DISCOUNT = 0.5

NOUNS = {
    "polo": "polo shirt",
    "tank": "tank top",
    "long-sleeve": "long sleeve t-shirt",
    "trousers": "pants",
    "heels": "high heels",
}
# Used only to tell apart the types under one label.
FINER_WORDS = {
    "long-sleeve": ("long sleeve t-shirt", "long sleeve top"),
    "sweater": ("knitted sweater", "sweatshirt"),
    "trousers": ("trousers", "chinos", "sweatpants"),
    "shoes": ("dress shoes", "loafers", "ballet flats", "slippers"),
    "sandals": ("sandals", "flip flops"),
    "sneakers": ("sneakers", "running shoes"),
}


@cache
def teacher() -> SiglipModel:
    model = SiglipModel.from_pretrained(TEACHER).eval()
    # Eight bits nearly halve the work. The layers after the activation do not survive them.
    layers = {
        name: per_channel_dynamic_qconfig
        for name, _ in model.named_modules()
        if name.startswith("vision_model.encoder") and name.endswith(("proj", "fc1"))
    }
    return quantize_dynamic(model, layers, inplace=True)


@cache
def tokeniser() -> AutoTokenizer:
    return AutoTokenizer.from_pretrained(TEACHER)


@cache
def phrase_vector(phrase: str) -> Tensor:
    path = work_file("phrases", f"{phrase}.pt")
    if not path.exists():
        sentence = f"a photo of a {phrase}."
        tokens = tokeniser()([sentence], padding="max_length", return_tensors="pt").input_ids
        torch.save(functional.normalize(teacher().text_model(tokens).pooler_output)[0], path)
    return torch.load(path)


def photo_vector(photo: Photo) -> Tensor:
    path = work_file("siglip", f"{photo.name}.pt")
    if not path.exists():
        pixels = torch.from_numpy(square(photo.read(), SIDE)).permute(2, 0, 1)[None] / 127.5 - 1
        torch.save(functional.normalize(teacher().vision_model(pixels).pooler_output)[0], path)
    return torch.load(path)


def chances(vector: Tensor, options: list[list[str]]) -> Tensor:
    """Each option is as likely as the best of its phrases."""
    scores = [max(float(vector @ phrase_vector(each.strip())) for each in one) for one in options]
    return (torch.tensor(scores) * teacher().logit_scale.exp()).softmax(0)


def describe(photo: Photo) -> dict[str, Tensor]:
    vector = photo_vector(photo)
    family = TYPES_OF_LABEL[photo.label]
    noun = NOUNS.get(family[0], family[0])
    types = torch.zeros(len(TYPES))
    types[[TYPES.index(kind) for kind in family]] = chances(
        vector, [list(FINER_WORDS.get(kind, [NOUNS.get(kind, kind)])) for kind in family]
    )
    answers = {"types": types}
    for name, table in (("colours", COLOURS), ("patterns", PATTERNS)):
        phrases = [[f"{word} {noun}" for word in words] for words in table.values()]
        answers[name] = chances(vector, phrases)
    answers["patterns"][0] *= SOLID_DISCOUNT
    answers["patterns"] /= answers["patterns"].sum()
    return answers


def stored_attributes(name: str) -> dict[str, Tensor]:
    """Empty for a photo that the teacher was not asked about."""
    path = work_file("attributes", f"{name}.pt")
    return dict(torch.load(path)) if path.exists() else {}


def main(count: int) -> None:
    torch.set_grad_enabled(False)
    for photo in all_photos()[:count]:
        torch.save(describe(photo), work_file("attributes", f"{photo.name}.pt"))


if __name__ == "__main__":
    main(int(sys.argv[1]))
