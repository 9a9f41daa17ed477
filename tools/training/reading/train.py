"""Fine-tunes the fast recognizer on GNHK with the CTC loss."""

import argparse
import json
from collections.abc import Iterator
from itertools import islice
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator, default_rng
from PIL import Image
from pytorch_optimizer import SOAP
from torch import Tensor
from torch.nn import functional

from reading.lines import Line, read_lines, render_line, split_line
from reading.network import (
    CLASS_TEXTS,
    STEP_WIDTH_PX,
    STRIP_HEIGHT_PX,
    LatinNetwork,
    export_network,
    read_base_weights,
)

BATCH_SIZE = 24
OFFSET_LEARNING_RATE = 0.004
HEAD_LEARNING_RATE = 0.003
# Around the width that the backend's stroke pitch gives.
CHARACTER_WIDTH_RANGE_PX = (13, 25)
VALIDATION_PAGE_INTERVAL = 10


def create_batch(rows: list[Line], random: Generator) -> Tensor:
    """Returns strips in the range -1 to 1, padded with one step of 0 as in the backend."""
    character_count = np.mean([len(row.text) for row in rows]) + 1
    size = round(character_count * random.uniform(*CHARACTER_WIDTH_RANGE_PX)), STRIP_HEIGHT_PX
    images = [render_line(row, random).resize(size, Image.Resampling.BILINEAR) for row in rows]
    return functional.pad(torch.tensor(np.array(images))[:, None] / 127.5 - 1, (0, STEP_WIDTH_PX))


def generate_batches(lines: list[Line], random: Generator) -> Iterator[list[Line]]:
    """Yields rows of similar length without end, split anew in each epoch."""
    while True:
        rows = [row for line in lines for row in split_line(line, random)]
        rows.sort(key=lambda row: len(row.text) + random.random())
        for start in random.permutation(range(0, len(rows), BATCH_SIZE)):
            yield rows[start : start + BATCH_SIZE]


def train_network(
    base_weights: dict[str, Tensor], lines: list[Line], step_count: int, random: Generator
) -> LatinNetwork:
    network = LatinNetwork()
    # This first call creates the offsets, which the optimizer needs.
    with torch.no_grad():
        network(create_batch(lines[::100], random), *base_weights.values())
    head = [value for name, value in network.named_parameters() if not name.startswith("offsets")]
    optimizer = SOAP(
        [{"params": list(network.offsets.parameters())}, {"params": head}],
        betas=(0.9, 0.98),
        precondition_frequency=20,
    )
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer,
        [OFFSET_LEARNING_RATE, HEAD_LEARNING_RATE],
        step_count,
        pct_start=0.05,
        anneal_strategy="linear",
        cycle_momentum=False,
    )
    losses = []
    for step, rows in enumerate(islice(generate_batches(lines, random), step_count), 1):
        outputs = network(create_batch(rows, random), *base_weights.values()).transpose(0, 1)
        labels = [CLASS_TEXTS.index(character) for row in rows for character in row.text]
        loss = functional.ctc_loss(
            outputs,
            torch.tensor(labels),
            torch.tensor([len(outputs)] * len(rows)),
            torch.tensor([len(row.text) for row in rows]),
            reduction="sum",
            zero_infinity=True,
        ) / len(labels)
        optimizer.zero_grad()
        torch.autograd.backward(loss)
        torch.nn.utils.clip_grad_norm_(network.parameters(), 1)
        optimizer.step()
        schedule.step()
        losses.append(loss.item())
        if step % 100 == 0:
            print(f"Step {step} of {step_count}: loss {np.mean(losses[-100:]):.3f}", flush=True)
    return network.eval()


def write_validation_rows(lines: list[Line], directory: Path, random: Generator) -> None:
    """Writes degraded rows and their labels.json, for evaluate.ts."""
    directory.mkdir(parents=True, exist_ok=True)
    labels = []
    for index, row in enumerate([row for line in lines for row in split_line(line, random)]):
        render_line(row, random).save(directory / f"{index}.png")
        labels.append({"file": f"{index}.png", "page": row.page_name, "text": row.text})
    (directory / "labels.json").write_text(json.dumps(labels))


def parse_options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--pages", type=Path, required=True, help="GNHK's .jpg and .json files")
    parser.add_argument("--base", type=Path, required=True, help="PP-OCRv6 tiny's inference.onnx")
    parser.add_argument("--output", type=Path, required=True, help="path without .onnx and .txt")
    parser.add_argument("--validation", type=Path, help="output directory for the held-out rows")
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--seed", type=int, default=1)
    return parser.parse_args()


def main() -> None:
    options = parse_options()
    torch.manual_seed(options.seed)
    torch.set_flush_denormal(True)
    training_lines: list[Line] = []
    validation_lines: list[Line] = []
    for index, path in enumerate(sorted(options.pages.glob("*.json"))):
        is_held_out = index % VALIDATION_PAGE_INTERVAL == 0
        (validation_lines if is_held_out else training_lines).extend(read_lines(path))
    if options.validation:
        write_validation_rows(validation_lines, options.validation, default_rng(options.seed))

    base_weights = read_base_weights(options.base)
    network = train_network(base_weights, training_lines, options.steps, default_rng(options.seed))
    export_network(network, base_weights, options.output)


if __name__ == "__main__":
    main()
