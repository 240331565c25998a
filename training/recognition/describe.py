"""Turns the prompts on standard input into text vectors. Those already made are kept."""

import json
import re
import sys

from torch.nn.functional import normalize
from transformers import AutoTokenizer, SiglipModel

from publisher import published_folder
from rows import PROMPTS, Row, packed, read_rows, write_rows

# The model was trained on text padded to this length, with no attention mask.
TOKENS = 64


def describe(texts: list[str]) -> dict[str, Row]:
    """Each is the mean of two wordings, times the model's own scale for scores."""
    model = SiglipModel.from_pretrained(published_folder()).requires_grad_(False)
    tokenizer = AutoTokenizer.from_pretrained(published_folder())
    described = {}
    for text in texts:
        wordings = [f"a photo of {text}.", re.sub("^an? ", "", text)]
        tokens = tokenizer(wordings, padding="max_length", max_length=TOKENS, return_tensors="pt")
        mean = normalize(model.text_model(tokens.input_ids).pooler_output).mean(0)
        described[text] = packed((normalize(mean, dim=0) * model.logit_scale.exp()).numpy())
    return described


def main() -> None:
    prompts = json.load(sys.stdin)["prompts"]
    known = {
        row["text"]: {"scale": row["scale"], "weights": row["weights"]}
        for row in read_rows(PROMPTS)
    }
    new = sorted({prompt["text"] for prompt in prompts} - known.keys())
    if new:
        known |= describe(new)
    write_rows(PROMPTS, [prompt | known[prompt["text"]] for prompt in prompts])
    print(f"{len(prompts)} prompts, {len(new)} of them new")


if __name__ == "__main__":
    main()
