"""Segment Anything 2.1 (tiny), the teacher of outlines."""

import torch
from torch import Tensor
from transformers import Sam2Config, Sam2Model

from photos import Photo, normalised, square, work_file

TEACHER = "facebook/sam2.1-hiera-tiny"
# A fifth of the work of its native 1024 px, and its attention windows still tile exactly.
SIDE = 448


def load_teacher() -> Sam2Model:
    config = Sam2Config.from_pretrained(TEACHER)
    config.prompt_encoder_config.image_size = SIDE
    config.vision_config.backbone_feature_sizes = [[SIDE // stride] * 2 for stride in (4, 8, 16)]
    return Sam2Model.from_pretrained(TEACHER, config=config).eval()


def encode(teacher: Sam2Model, photo: Photo) -> list[Tensor]:
    """The slow half of the teacher, kept on disk so that prompts can be tried again cheaply."""
    path = work_file("sam", f"{photo.name}.pt")
    if not path.exists():
        with torch.no_grad():
            pixels = torch.from_numpy(normalised(square(photo.read(), SIDE)))
            torch.save([level.half() for level in teacher.get_image_embeddings(pixels)], path)
    return [level.float() for level in torch.load(path)]
