"""The training loop that every part shares."""

from collections.abc import Callable, Iterable
from functools import partial
from pathlib import Path
from typing import TypeVar

import torch
from torch import Tensor, nn

from photos import WORK

REPORT_EVERY = 100
ADAMW = partial(torch.optim.AdamW, betas=(0.9, 0.98), weight_decay=0.05, fused=True)

Part = TypeVar("Part", bound=nn.Module)


def checkpoint_of(part: nn.Module) -> Path:
    return WORK / f"{type(part).__name__}.pt"


def trained(part: Part) -> Part:
    part.load_state_dict(torch.load(checkpoint_of(part)))
    part.eval()
    return part


def resumed(part: Part) -> Part:
    return trained(part) if checkpoint_of(part).exists() else part


def fit(
    network: nn.Module,
    rates: list[tuple[Iterable[nn.Parameter], float]],
    batch_loss: Callable[[], Tensor],
    steps: int,
    checkpoint: Path | None = None,
    method: Callable[..., torch.optim.Optimizer] = ADAMW,
) -> None:
    """After a short warm-up, each group's rate falls in a line to nothing."""
    optimiser = method([{"params": parameters, "lr": rate} for parameters, rate in rates])
    schedule = torch.optim.lr_scheduler.LambdaLR(
        optimiser, lambda step: min((step + 1) / 30, 1 - step / steps)
    )
    network.train()
    total = 0.0
    for step in range(1, steps + 1):
        loss = batch_loss()
        optimiser.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(network.parameters(), 1.0)
        optimiser.step()
        schedule.step()
        total += loss.item()
        if checkpoint and step % REPORT_EVERY == 0:
            print(f"step {step}: loss {total / REPORT_EVERY:.4f}")
            total = 0.0
            torch.save(network.state_dict(), checkpoint)
    network.eval()
