"""Trains the network on generated samples, and writes an ONNX file. Start it with torchrun."""

import argparse
from copy import deepcopy
from pathlib import Path
from random import Random
from statistics import fmean
from time import process_time

import torch
from torch import Tensor, distributed, nn

from common.parallel import ParallelOptimizer, join_processes
from segmentation.checkpoints import export_network, import_network
from segmentation.loss import compute_dice, compute_loss
from segmentation.network import MAP_NAMES, SegmentationNetwork
from segmentation.samples import list_samples, load_batch

# Per process.
BATCH_SIZE = 8
CALIBRATION_SAMPLE_COUNT = 48
VALIDATION_SAMPLE_COUNT = 160
VALIDATION_CROP_SIZE = 416
EXPORT_INTERVAL_STEPS = 200
# The exported weights are a moving average, whose maps of real photos vary less between steps.
AVERAGE_DECAY = 0.995


def update_average(average: SegmentationNetwork, network: SegmentationNetwork) -> None:
    """Moves the parameters and batch statistics of `average` toward those of `network`."""
    current_state = network.state_dict()
    for name, tensor in average.state_dict().items():
        if tensor.is_floating_point():
            tensor.lerp_(current_state[name], 1 - AVERAGE_DECAY)


def compute_batch_loss(network: SegmentationNetwork, images: Tensor, targets: Tensor) -> Tensor:
    return compute_loss(network(images), targets)


def train_network(
    network: SegmentationNetwork, image_paths: list[Path], options: argparse.Namespace
) -> SegmentationNetwork:
    """Returns the moving average of `network`, which the first process also exports."""
    optimizer = ParallelOptimizer(
        network, options.learning_rate, options.steps, options.decay_steps
    )
    average = deepcopy(network).eval()
    compute_compiled_loss = torch.compile(compute_batch_loss, dynamic=False)
    random = Random(f"{options.seed}/{distributed.get_rank()}")
    losses: list[float] = []
    for step in range(1, options.steps + 1):
        batch = load_batch(random.sample(image_paths, BATCH_SIZE), options.crop_size, random)
        loss = compute_compiled_loss(network, *batch)
        optimizer.minimize_loss(loss)
        update_average(average, network)
        losses.append(loss.item())
        is_export_step = step % EXPORT_INTERVAL_STEPS == 0 or step == options.steps
        if is_export_step and distributed.get_rank() == 0:
            export_network(average, options.output)
            print(f"step {step}: loss {fmean(losses):.3f}, {process_time():.0f} CPU s", flush=True)
            losses.clear()
    return average


@torch.no_grad()
def print_validation_scores(network: SegmentationNetwork, image_paths: list[Path]) -> None:
    network.eval()
    images, targets = load_batch(image_paths, VALIDATION_CROP_SIZE, Random(0))
    logits = torch.cat([network(batch) for batch in torch.split(images, BATCH_SIZE)])
    scores = compute_dice((logits > 0).float(), (targets > 0.5).float())
    for name, score in zip(MAP_NAMES, scores.tolist(), strict=True):
        print(f"{name}: pixel F1 {score:.3f}")


def parse_options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--samples", type=Path, required=True, help="directory of generate.ts")
    parser.add_argument("--output", type=Path, required=True, help="path of the ONNX file")
    parser.add_argument("--checkpoint", type=Path, help="ONNX file to continue from")
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--decay-steps", type=int, required=True, help="in which the rate falls")
    parser.add_argument("--crop-size", type=int, default=256, help="a multiple of 32")
    parser.add_argument("--learning-rate", type=float, default=0.003)
    parser.add_argument("--seed", type=int, default=1)
    return parser.parse_args()


def create_network(image_paths: list[Path], options: argparse.Namespace) -> SegmentationNetwork:
    if not options.checkpoint:
        return SegmentationNetwork()
    images, _ = load_batch(image_paths[:CALIBRATION_SAMPLE_COUNT], options.crop_size, Random(0))
    return import_network(options.checkpoint, images)


def main() -> None:
    options = parse_options()
    join_processes(options.seed)
    image_paths = list_samples(options.samples)
    training_paths = image_paths[VALIDATION_SAMPLE_COUNT:]
    network = create_network(training_paths, options)
    nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)

    average = train_network(network, training_paths, options)
    if distributed.get_rank() == 0:
        print_validation_scores(average, image_paths[:VALIDATION_SAMPLE_COUNT])
    distributed.destroy_process_group()


if __name__ == "__main__":
    main()
