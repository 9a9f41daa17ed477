"""Fine-tunes the fast recognizer on GNHK and on handwriting typefaces, with the CTC loss."""

import argparse
import json
from collections import defaultdict
from collections.abc import Iterator, Sequence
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
from reading.typeset import typeset_line

BATCH_SIZE = 24
OFFSET_LEARNING_RATE = 0.004
HEAD_LEARNING_RATE = 0.003
# Of a row along its line. It ignores the text, so that the width does not reveal the text's length.
STRETCH_RANGE = (1.15, 2.3)
# CTC needs at least a step for each character.
MIN_CHARACTER_WIDTH_PX = 10
# The rows of a batch share one of these widths.
BATCH_WIDTHS_PX = np.unique(np.geomspace(4, 128, 32).round().astype(int)) * STEP_WIDTH_PX
VALIDATION_PAGE_INTERVAL = 10
# Per epoch: about a third of the words.
TYPESET_LINE_COUNT = 2200


def render_strip(row: Line, random: Generator) -> Image.Image:
    image = render_line(row, random)
    stretch = np.exp(random.uniform(*np.log(STRETCH_RANGE)))
    width = stretch * STRIP_HEIGHT_PX * image.width / image.height
    width = max(width, MIN_CHARACTER_WIDTH_PX * (len(row.text) + 1))
    size = int(BATCH_WIDTHS_PX[np.abs(BATCH_WIDTHS_PX - width).argmin()]), STRIP_HEIGHT_PX
    return image.resize(size, Image.Resampling.BILINEAR)


def stack_strips(strips: Sequence[Image.Image]) -> Tensor:
    """Returns levels from -1 to 1, padded with one step of 0 as in the backend."""
    return functional.pad(torch.tensor(np.array(strips))[:, None] / 127.5 - 1, (0, STEP_WIDTH_PX))


def generate_batches(lines: list[Line], random: Generator) -> Iterator[tuple[Tensor, list[str]]]:
    """Yields strips and their texts without end. Each epoch splits the lines into rows anew."""
    pending_by_width: dict[int, list[tuple[Image.Image, str]]] = defaultdict(list)
    while True:
        typeset_lines = [typeset_line(random) for _ in range(TYPESET_LINE_COUNT)]
        rows = [row for line in lines + typeset_lines for row in split_line(line, random)]
        for index in random.permutation(len(rows)):
            strip = render_strip(rows[index], random)
            pending_by_width[strip.width].append((strip, rows[index].text))
            if len(pending_by_width[strip.width]) == BATCH_SIZE:
                strips, texts = zip(*pending_by_width.pop(strip.width), strict=True)
                yield stack_strips(strips), list(texts)


def train_network(
    base_weights: dict[str, Tensor], lines: list[Line], step_count: int, random: Generator
) -> LatinNetwork:
    network = LatinNetwork()
    # This first call creates the offsets, which the optimizer needs.
    with torch.no_grad():
        strips = [
            render_strip(line, random).resize((480, STRIP_HEIGHT_PX)) for line in lines[::100]
        ]
        network(stack_strips(strips), *base_weights.values())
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
    for step, (batch, texts) in enumerate(islice(generate_batches(lines, random), step_count), 1):
        outputs = network(batch, *base_weights.values()).transpose(0, 1)
        labels = [CLASS_TEXTS.index(character) for character in "".join(texts)]
        loss = functional.ctc_loss(
            outputs,
            torch.tensor(labels),
            torch.tensor([len(outputs)] * len(texts)),
            torch.tensor([len(text) for text in texts]),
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
