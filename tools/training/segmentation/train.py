"""Trains the network on generated samples, and writes a checkpoint and an ONNX file."""

import argparse
from concurrent.futures import ThreadPoolExecutor
from copy import deepcopy
from pathlib import Path
from random import Random
from statistics import fmean
from time import process_time

import torch
from pytorch_optimizer import SOAP
from torch import Tensor
from torch.nn import functional

from segmentation.network import MAP_NAMES, ByteInterface, SegmentationNetwork
from segmentation.samples import load_batch

THREAD_COUNT = 2
BATCH_SIZE = 6
VALIDATION_SAMPLE_COUNT = 160
VALIDATION_CROP_SIZE = 416
LOG_INTERVAL_STEPS = 100
CROSS_ENTROPY_WEIGHT = 4.0
CONFUSION_WEIGHT = 2.5
UPRIGHT_WEIGHTS = {"enclosure": 15.0, "marginMark": 4.0}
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


def compute_confusion_loss(logits: Tensor, targets: Tensor) -> Tensor:
    """Returns the cross-entropy of handwriting against print on ink, whatever its exact outline."""
    handwriting, printed = MAP_NAMES.index("handwriting"), MAP_NAMES.index("print")
    direction = targets[:, handwriting] - targets[:, printed]
    margin = (logits[:, handwriting] - logits[:, printed]) * direction.sign()
    weights = direction.abs()
    return torch.sum(weights * functional.softplus(-margin)) / (weights.sum() + DICE_SMOOTHING)


def compute_pixel_weights(targets: Tensor) -> Tensor:
    """Stresses the upright parts of enclosing marks: few pixels, but they bound the passage."""
    weights = torch.ones_like(targets)
    for name, weight in UPRIGHT_WEIGHTS.items():
        index = MAP_NAMES.index(name)
        strokes = targets[:, index]
        weights[:, index] += weight * strokes * strokes.roll(2, 1) * strokes.roll(-2, 1)
    return weights


def compute_loss(logits: Tensor, targets: Tensor) -> Tensor:
    cross_entropy = functional.binary_cross_entropy_with_logits(
        logits, targets, compute_pixel_weights(targets), reduction="none"
    )
    losses = (
        CROSS_ENTROPY_WEIGHT * cross_entropy.mean((0, 2, 3))
        + 1
        - compute_dice(logits.sigmoid(), targets)
    )
    weights = torch.tensor([MAP_WEIGHTS.get(name, 1.0) for name in MAP_NAMES])
    return losses @ weights + CONFUSION_WEIGHT * compute_confusion_loss(logits, targets)


def create_replica(network: SegmentationNetwork) -> SegmentationNetwork:
    """Returns a copy that shares the parameters but has its own batch statistics."""
    return deepcopy(network, {id(parameter): parameter for parameter in network.parameters()})


def train_network(
    network: SegmentationNetwork, image_paths: list[Path], options: argparse.Namespace
) -> None:
    """Runs one batch per thread and step, which is faster than splitting the small operators."""
    parameters = list(network.parameters())
    optimizer = SOAP(
        parameters, options.learning_rate, weight_decay=0.03, precondition_frequency=20
    )
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer,
        options.learning_rate,
        options.steps,
        pct_start=0.04,
        anneal_strategy="linear",
        cycle_momentum=False,
    )
    replicas = [network, *(create_replica(network) for _ in range(THREAD_COUNT - 1))]
    randoms = [Random(f"{options.seed}/{index}") for index in range(THREAD_COUNT)]
    losses: list[float] = []

    def compute_gradients(replica: SegmentationNetwork, random: Random) -> tuple[Tensor, ...]:
        batch_paths = random.sample(image_paths, BATCH_SIZE)
        images, targets = load_batch(batch_paths, options.crop_size, random)
        loss = compute_loss(replica(images).contiguous(), targets)
        losses.append(loss.item())
        return torch.autograd.grad(loss, parameters)

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        for step in range(1, options.steps + 1):
            gradients_by_thread = executor.map(compute_gradients, replicas, randoms)
            for parameter, *gradients in zip(parameters, *gradients_by_thread, strict=True):
                parameter.grad = torch.stack(gradients).mean(0)
            torch.nn.utils.clip_grad_norm_(parameters, max_norm=5.0)
            optimizer.step()
            schedule.step()
            if step % LOG_INTERVAL_STEPS == 0:
                print(
                    f"step {step}: loss {fmean(losses):.3f}, {process_time():.0f} CPU s", flush=True
                )
                losses.clear()
            if step % LOG_INTERVAL_STEPS == 0 or step == options.steps:
                torch.save(network.state_dict(), options.output.with_suffix(".pt"))


@torch.no_grad()
def print_validation_scores(network: SegmentationNetwork, image_paths: list[Path]) -> None:
    network.eval()
    images, targets = load_batch(image_paths, VALIDATION_CROP_SIZE, Random(0))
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
    torch.set_num_threads(1)
    torch.manual_seed(options.seed)
    torch.set_flush_denormal(True)
    image_paths = sorted(options.samples.glob("*.jpg"), key=lambda path: int(path.stem))
    network = SegmentationNetwork()
    if options.checkpoint:
        network.load_state_dict(torch.load(options.checkpoint))
    torch.nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)

    train_network(network, image_paths[:-VALIDATION_SAMPLE_COUNT], options)
    export_network(network, options.output.with_suffix(".onnx"))
    print_validation_scores(network, image_paths[-VALIDATION_SAMPLE_COUNT:])


if __name__ == "__main__":
    main()
