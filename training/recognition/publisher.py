"""The published model, and the folder that takes what is made from it."""

from pathlib import Path

from huggingface_hub import snapshot_download

MODEL = "google/siglip2-base-patch16-224"
REVISION = "75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2"
SIDE = 224

MODELS = Path(__file__).resolve().parents[2] / "imaging" / "models"


def published_folder() -> Path:
    return Path(snapshot_download(MODEL, revision=REVISION))
