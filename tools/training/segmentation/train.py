"""Trains the network on generated samples, and writes a checkpoint and an ONNX file."""

import argparse
import random
import time
from pathlib import Path

import torch
from pytorch_optimizer import SOAP
from torch import Tensor
from torch.nn import functional

from segmentation.network import MAP_NAMES, ByteInterface, SegmentationNetwork
from segmentation.samples import load_batch

BATCH_SIZE = 8
VALIDATION_SAMPLE_COUNT = 160
VALIDATION_CROP_SIZE = 416
LOG_INTERVAL_STEPS = 100
CROSS_ENTROPY_WEIGHT = 4.0
# Keeps the Dice loss of a map that is absent from a batch from vanishing, in pixels.
DICE_SMOOTHING = 100.0
# Large, easy maps would otherwise take most of the network's capacity.
MAP_WEIGHTS = {"print": 0.4, "page": 0.2, "handwriting": 1.5, "handwritingLine": 0.7}


def compute_dice(probabilities: Tensor, targets: Tensor) -> Tensor:
    """Returns the Dice coefficient of each map over the whole batch."""
    axes = (0, 2, 3)
    overlap = (probabilities * targets).sum(axes)
    total = probabilities.square().sum(axes) + targets.square().sum(axes)
    return (2 * overlap + DICE_SMOOTHING) / (total + DICE_SMOOTHING)


def compute_loss(logits: Tensor, targets: Tensor) -> Tensor:
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, targets, reduction="none")
    losses = (
        CROSS_ENTROPY_WEIGHT * cross_entropy.mean((0, 2, 3))
        + 1
        - compute_dice(logits.sigmoid(), targets)
    )
    return losses @ torch.tensor([MAP_WEIGHTS.get(name, 1.0) for name in MAP_NAMES])


def train_network(
    network: SegmentationNetwork, image_paths: list[Path], options: argparse.Namespace
) -> None:
    optimizer = SOAP(
        network.parameters(), lr=options.learning_rate, weight_decay=0.03, precondition_frequency=20
    )
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer,
        options.learning_rate,
        options.steps,
        pct_start=0.04,
        anneal_strategy="linear",
        cycle_momentum=False,
    )
    network.train()
    loss_sum = 0.0
    for step in range(1, options.steps + 1):
        images, targets = load_batch(random.sample(image_paths, BATCH_SIZE), options.crop_size)
        loss = compute_loss(network(images).contiguous(), targets)
        optimizer.zero_grad()
        torch.autograd.backward(loss)
        torch.nn.utils.clip_grad_norm_(network.parameters(), max_norm=5.0)
        optimizer.step()
        schedule.step()
        loss_sum += loss.item()
        if step % LOG_INTERVAL_STEPS == 0:
            mean_loss = loss_sum / LOG_INTERVAL_STEPS
            print(f"step {step}: loss {mean_loss:.3f}, {time.process_time():.0f} CPU s", flush=True)
            loss_sum = 0.0


@torch.no_grad()
def print_validation_scores(network: SegmentationNetwork, image_paths: list[Path]) -> None:
    network.eval()
    images, targets = load_batch(image_paths, VALIDATION_CROP_SIZE)
    logits = torch.cat([network(batch) for batch in torch.split(images, BATCH_SIZE)])
    scores = compute_dice((logits > 0).float(), (targets > 0.5).float())
    for name, score in zip(MAP_NAMES, scores.tolist(), strict=True):
        print(f"{name}: pixel F1 {score:.3f}")


def export_network(network: SegmentationNetwork, path: Path) -> None:
    torch.onnx.export(
        ByteInterface(network).eval(),
        (torch.zeros(1, 256, 256, 3, dtype=torch.uint8),),
        path,
        input_names=["pixels"],
        output_names=["maps"],
        dynamic_axes={"pixels": {1: "height", 2: "width"}, "maps": {2: "rows", 3: "columns"}},
        opset_version=17,
        dynamo=False,
    )


def parse_options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--samples", type=Path, required=True, help="directory of generate.ts")
    parser.add_argument("--output", type=Path, required=True, help="path without .pt and .onnx")
    parser.add_argument("--checkpoint", type=Path, help="weights to continue from")
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--crop-size", type=int, default=256, help="a multiple of 32")
    parser.add_argument("--learning-rate", type=float, default=0.005)
    parser.add_argument("--seed", type=int, default=1)
    return parser.parse_args()


def main() -> None:
    options = parse_options()
    random.seed(options.seed)
    torch.manual_seed(options.seed)
    torch.set_flush_denormal(True)
    image_paths = sorted(options.samples.glob("*.jpg"), key=lambda path: int(path.stem))
    network = SegmentationNetwork()
    if options.checkpoint:
        network.load_state_dict(torch.load(options.checkpoint))
    torch.nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)

    train_network(network, image_paths[:-VALIDATION_SAMPLE_COUNT], options)
    torch.save(network.state_dict(), options.output.with_suffix(".pt"))
    export_network(network, options.output.with_suffix(".onnx"))
    print_validation_scores(network, image_paths[-VALIDATION_SAMPLE_COUNT:])


if __name__ == "__main__":
    main()
