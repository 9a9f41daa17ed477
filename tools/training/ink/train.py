"""Trains an ink head: a small network on a recognizer's features that labels each time step."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from common.extensions import Backbone, fit_head
from ink.windows import CLASS_COUNT, STEP_WIDTH_PX, WINDOW_STEP_COUNT, load_windows

# Inner tensors of each model set's fast recognizer, with their heights. Early ones describe the
# texture of strokes, and late ones the shape of glyphs.
FEATURE_MAP_HEIGHTS = {
    "standard": {
        "p2o.pd_op.gelu.1.0": 12,
        "p2o.pd_op.gelu.2.0": 12,
        "p2o.pd_op.gelu.3.0": 6,
        "p2o.pd_op.gelu.4.0": 6,
        "p2o.pd_op.gelu.5.0": 6,
        "p2o.pd_op.gelu.7.0": 3,
        "p2o.pd_op.add.39.0": 3,
    },
    "fallback": {"p2o.Add.111": 12, "p2o.Add.159": 12, "p2o.Add.199": 6},
}
FEATURE_STRIDE_PX = 4
PROJECTION_SIZE = 96
HIDDEN_SIZE = 64
BATCH_SIZE = 48
MIN_STEP_COUNT = 8
VALIDATION_WINDOW_COUNT = 1000


class StepPooling(nn.Module):
    """Averages each feature map over a time step, and returns [batch, channel, step]."""

    def __init__(self, heights: list[int]) -> None:
        super().__init__()
        self.sizes = [(height, STEP_WIDTH_PX // FEATURE_STRIDE_PX) for height in heights]

    def forward(self, maps: list[Tensor]) -> Tensor:
        pairs = zip(maps, self.sizes, strict=True)
        return torch.cat([functional.avg_pool2d(item, size) for item, size in pairs], 1).squeeze(2)


def create_head(feature_count: int) -> nn.Module:
    layers: list[nn.Module] = [nn.BatchNorm1d(feature_count), nn.Dropout1d(0.1)]
    sizes = [(feature_count, PROJECTION_SIZE, 1, 1), (PROJECTION_SIZE, HIDDEN_SIZE, 3, 1)]
    sizes += [(HIDDEN_SIZE, HIDDEN_SIZE, 3, dilation) for dilation in (2, 4, 3)]
    for input_size, output_size, width, dilation in sizes:
        padding = dilation * (width // 2)
        layers.append(nn.Conv1d(input_size, output_size, width, 1, padding, dilation))
        layers += [nn.BatchNorm1d(output_size), nn.ReLU()]
    return nn.Sequential(*layers, nn.Conv1d(HIDDEN_SIZE, CLASS_COUNT, 3, padding=1))


def train_head(features: Tensor, labels: Tensor, step_count: int) -> nn.Module:
    head = create_head(features.shape[1])

    def compute_batch_loss() -> Tensor:
        indices = torch.randint(len(features), (BATCH_SIZE,))
        # Most strips of notes are shorter than a window, and both of their ends are padded.
        length = int(torch.randint(MIN_STEP_COUNT, WINDOW_STEP_COUNT + 1, ()))
        start = int(torch.randint(WINDOW_STEP_COUNT - length + 1, ()))
        logits = head(features[indices].narrow(2, start, length).float())
        return functional.cross_entropy(logits, labels[indices].narrow(1, start, length))

    return fit_head(head, compute_batch_loss, step_count, weight_decay=0.1, warmup_ratio=0.3)


def print_confusion_matrix(head: nn.Module, features: Tensor, labels: Tensor) -> None:
    """Prints the number of steps for each expected class (row) and predicted class (column)."""
    cells = labels * CLASS_COUNT + head(features.float()).argmax(1)
    print(cells[labels >= 0].bincount(minlength=CLASS_COUNT**2).view(CLASS_COUNT, CLASS_COUNT))


def parse_options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model_set", choices=FEATURE_MAP_HEIGHTS)
    parser.add_argument("--strips", type=Path, nargs="+", required=True, help="from cutStrips.ts")
    parser.add_argument("--base", type=Path, required=True, help="the set's fast recognizer")
    parser.add_argument("--output", type=Path, required=True, help="path of the ONNX file")
    parser.add_argument("--windows", type=int, help="the most to use, which bounds the time")
    parser.add_argument("--steps", type=int, default=8000)
    parser.add_argument("--seed", type=int, default=1)
    return parser.parse_args()


def main() -> None:
    options = parse_options()
    torch.manual_seed(options.seed)
    torch.set_flush_denormal(True)
    heights = FEATURE_MAP_HEIGHTS[options.model_set]
    backbone = Backbone(options.base, list(heights))
    pooling = StepPooling(list(heights.values()))

    strips, labels = load_windows(options.strips, options.windows)
    features = torch.cat([pooling(backbone.compute_tensors(strip)).half() for strip in strips])
    count = VALIDATION_WINDOW_COUNT
    head = train_head(features[count:], labels[count:], options.steps)
    print_confusion_matrix(head, features[:count], labels[:count])
    backbone.export_extension(nn.Sequential(pooling, head, nn.Softmax(dim=1)), options.output)


if __name__ == "__main__":
    main()
