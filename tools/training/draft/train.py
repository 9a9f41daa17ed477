"""Trains the draft recognizer on generated lines of print. Start it with torchrun."""

import argparse
from collections import deque
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from statistics import fmean
from time import process_time

import numpy as np
import torch
from numpy.random import Generator, default_rng
from torch import Tensor, distributed, nn
from torch.nn import functional

from common.parallel import ParallelOptimizer, join_processes
from draft.network import STEP_WIDTH_PX, DraftNetwork, export_network
from draft.strips import STRIP_HEIGHT_PX, STRIP_WIDTH_PX, Strip, render_strip
from draft.text import CLASS_TEXTS, UNKNOWN
from draft.typeset import TypesetLine, typeset_line

# Per process.
BATCH_SIZE = 32
# As in the backend.
PADDING_WIDTH_PX = 12
# Generating a strip costs as much as training on it, so each line and strip is used several times.
LINE_POOL_SIZE = 300
STRIP_POOL_SIZE = 3000
NEW_LINES_PER_BATCH = 2
STRIPS_PER_LINE = 5
# A character may be emitted this far from its glyph's middle, or within the middle half of it.
POSITION_TOLERANCE_PX = 5.0
LEARNING_RATE = 0.001
EXPORT_INTERVAL_STEPS = 500


def generate_batches(random: Generator) -> Iterator[list[Strip]]:
    lines: deque[TypesetLine] = deque(maxlen=LINE_POOL_SIZE)
    strips: deque[Strip] = deque(maxlen=STRIP_POOL_SIZE)
    while True:
        for _ in range(NEW_LINES_PER_BATCH):
            lines.append(typeset_line(random))
            for index, other_index in random.integers(len(lines), size=(STRIPS_PER_LINE, 2)):
                strips.append(render_strip(lines[index], lines[other_index].ink, random))
        if len(strips) == STRIP_POOL_SIZE:
            yield [strips[index] for index in random.integers(len(strips), size=BATCH_SIZE)]


def stack_strips(strips: list[Strip]) -> Tensor:
    """Returns levels from -1 to 1, padded with 0."""
    batch = np.zeros(
        (len(strips), 1, STRIP_HEIGHT_PX, STRIP_WIDTH_PX + PADDING_WIDTH_PX), "float32"
    )
    for index, strip in enumerate(strips):
        batch[index, 0, :, : strip.levels.shape[1]] = strip.levels / 127.5 - 1
    return torch.from_numpy(batch)


def compute_loss(logits: Tensor, strips: list[Strip]) -> Tensor:
    """The CTC loss of the alignments that emit each character on its glyph, which locates words."""
    centers = (np.arange(logits.shape[1]) + 0.5) * STEP_WIDTH_PX
    is_allowed = np.zeros(logits.shape, bool)
    is_allowed[:, :, 0] = True
    labels = []
    for index, strip in enumerate(strips):
        for glyph in strip.glyphs:
            width = glyph.end - glyph.start
            tolerance = max(POSITION_TOLERANCE_PX, width / (2 if glyph.text == UNKNOWN else 4))
            is_near = np.abs(centers - (glyph.start + glyph.end) / 2) <= tolerance
            labels.append(CLASS_TEXTS.index(glyph.text))
            is_allowed[index, is_near, labels[-1]] = True
    # The gradient of ctc_loss is right only for normalized inputs, so the rest is added here.
    allowed = logits.log_softmax(2).masked_fill(~torch.from_numpy(is_allowed), -30)
    loss = functional.ctc_loss(
        allowed.log_softmax(2).transpose(0, 1),
        torch.tensor(labels),
        torch.tensor([len(centers)] * len(strips)),
        torch.tensor([len(strip.glyphs) for strip in strips]),
        reduction="sum",
        zero_infinity=True,
    )
    return (loss - allowed.logsumexp(2).sum()) / len(labels)


def parse_options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output", type=Path, required=True, help="path without .onnx and .txt")
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--seed", type=int, default=1)
    return parser.parse_args()


def main() -> None:
    options = parse_options()
    join_processes(options.seed)
    network = DraftNetwork()
    nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    optimizer = ParallelOptimizer(network, LEARNING_RATE, options.steps, options.steps)
    batches = generate_batches(default_rng([options.seed, distributed.get_rank()]))
    losses: list[float] = []
    for step, strips in enumerate(islice(batches, options.steps), 1):
        loss = compute_loss(network(stack_strips(strips)), strips)
        optimizer.minimize_loss(loss)
        losses.append(loss.item())
        is_export_step = step % EXPORT_INTERVAL_STEPS == 0 or step == options.steps
        if is_export_step and distributed.get_rank() == 0:
            export_network(network, options.output)
            print(f"step {step}: loss {fmean(losses):.4f}, {process_time():.0f} CPU s", flush=True)
            losses.clear()
    distributed.destroy_process_group()


if __name__ == "__main__":
    main()
