"""Trains the mark classifier on the batches that generate.ts writes to standard input."""

import argparse
import sys
from math import prod
from pathlib import Path
from statistics import fmean

import torch
from pytorch_optimizer import SOAP
from torch import Tensor, nn
from torch.nn import functional

# The shapes of createBatch.ts: [batch, features, rows, columns] and [batch, classes, 1, steps].
INPUT_SHAPE = (16, 3, 32, 128)
TARGET_SHAPE = (16, 5, 1, 64)
LEARNING_RATE = 0.003
LOG_INTERVAL_STEPS = 200


def create_network() -> nn.Module:
    """Four layers reduce the rows to one vector per step, and the rest follow a stroke."""
    hidden_layers = [
        nn.Conv2d(INPUT_SHAPE[1], 16, 4, stride=2, padding=1),
        nn.Conv2d(16, 24, 3, stride=(2, 1), padding=1),
        nn.Conv2d(24, 32, 3, stride=(2, 1), padding=(1, 2), dilation=(1, 2)),
        nn.Conv2d(32, 48, (4, 1)),
        nn.Conv2d(48, 48, (1, 3), padding=(0, 3), dilation=(1, 3)),
        nn.Conv2d(48, 48, (1, 3), padding=(0, 9), dilation=(1, 9)),
        nn.Conv2d(48, 32, (1, 3), padding=(0, 5), dilation=(1, 5)),
    ]
    for layer in hidden_layers:
        nn.init.kaiming_uniform_(layer.weight, nonlinearity="relu")
    return nn.Sequential(
        *(nn.Sequential(layer, nn.ReLU()) for layer in hidden_layers),
        nn.Conv2d(32, TARGET_SHAPE[1], (1, 3), padding=(0, 1)),
    )


def read_tensor(shape: tuple[int, ...]) -> Tensor:
    byte_count = 4 * prod(shape)
    data = sys.stdin.buffer.read(byte_count)
    if len(data) < byte_count:
        raise EOFError("standard input ended early, expected the same --steps for generate.ts")
    return torch.frombuffer(bytearray(data), dtype=torch.float32).reshape(shape)


def train_network(network: nn.Module, step_count: int) -> None:
    optimizer = SOAP(
        network.parameters(), LEARNING_RATE, weight_decay=0.03, precondition_frequency=40
    )
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer,
        LEARNING_RATE,
        step_count,
        pct_start=0.04,
        anneal_strategy="linear",
        cycle_momentum=False,
    )
    losses: list[float] = []
    for step in range(1, step_count + 1):
        inputs, targets = read_tensor(INPUT_SHAPE), read_tensor(TARGET_SHAPE)
        # Padding has an all-zero target, so it adds nothing to the sum.
        loss = functional.cross_entropy(network(inputs), targets, reduction="sum") / targets.sum()
        optimizer.zero_grad()
        torch.autograd.backward(loss)
        torch.nn.utils.clip_grad_norm_(network.parameters(), max_norm=1.0)
        optimizer.step()
        schedule.step()
        losses.append(loss.item())
        if step % LOG_INTERVAL_STEPS == 0:
            print(f"step {step}: loss {fmean(losses):.4f}", flush=True)
            losses.clear()


def export_network(network: nn.Module, path: Path) -> None:
    torch.onnx.export(
        nn.Sequential(network, nn.Softmax(dim=1)).eval(),
        (torch.zeros(1, *INPUT_SHAPE[1:]),),
        path,
        input_names=["input"],
        output_names=["probabilities"],
        dynamic_axes={"input": {3: "width"}, "probabilities": {3: "steps"}},
        opset_version=17,
        dynamo=False,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output", type=Path, required=True, help="path of the ONNX file")
    parser.add_argument("--steps", type=int, default=15000)
    parser.add_argument("--seed", type=int, default=1)
    options = parser.parse_args()
    torch.set_num_threads(1)
    torch.manual_seed(options.seed)
    torch.set_flush_denormal(True)
    network = create_network()
    nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    train_network(network, options.steps)
    export_network(network, options.output)


if __name__ == "__main__":
    main()
