"""A small convolutional recognizer of English print."""

from copy import deepcopy
from pathlib import Path

import torch
from torch import Tensor, nn

from common.contrast import normalize_contrast
from draft.strips import STRIP_HEIGHT_PX
from draft.text import CLASS_TEXTS, DICTIONARY

STEP_WIDTH_PX = 4
FEATURE_COUNT = 128
CONTEXT_DILATIONS = (1, 2, 4, 1)
Size = tuple[int, int]


def create_convolution(
    in_channels: int, out_channels: int, size: Size, stride: Size, padding: Size, dilation: int = 1
) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(in_channels, out_channels, size, stride, padding, (1, dilation), bias=False),
        nn.BatchNorm2d(out_channels, momentum=0.02),
        nn.ReLU(inplace=True),
    )


class DraftNetwork(nn.Module):
    """Maps strips [batch, channel, row, column] to logits [batch, step, class]."""

    def __init__(self) -> None:
        super().__init__()
        self.encode = nn.Sequential(
            create_convolution(1, 16, (4, 4), (2, 2), (1, 1)),
            create_convolution(16, 32, (3, 4), (2, 2), (1, 1)),
            create_convolution(32, 48, (3, 3), (2, 1), (1, 1)),
            create_convolution(48, 48, (3, 3), (1, 1), (1, 1)),
            create_convolution(48, FEATURE_COUNT, (STRIP_HEIGHT_PX // 8, 1), (1, 1), (0, 0)),
        )
        self.context = nn.ModuleList(
            create_convolution(FEATURE_COUNT, FEATURE_COUNT, (1, 3), (1, 1), (0, step), step)
            for step in CONTEXT_DILATIONS
        )
        self.classify = nn.Linear(FEATURE_COUNT, len(CLASS_TEXTS))

    def forward(self, strips: Tensor) -> Tensor:
        features = self.encode(normalize_contrast(strips))
        for layer in self.context:
            features = features + layer(features)
        logits: Tensor = self.classify(features[:, :, 0].transpose(1, 2))
        return logits


def export_network(network: DraftNetwork, path: Path) -> None:
    """Writes the model and its dictionary, with the interface of a PP-OCR recognizer."""
    torch.onnx.export(
        nn.Sequential(deepcopy(network), nn.Softmax(2)).eval(),
        (torch.ones(1, 3, STRIP_HEIGHT_PX, 320),),
        path.with_suffix(".onnx"),
        input_names=["strip"],
        output_names=["probabilities"],
        dynamic_axes={"strip": {3: "width"}, "probabilities": {1: "step"}},
        opset_version=17,
        dynamo=False,
    )
    path.with_suffix(".txt").write_text("\n".join(DICTIONARY) + "\n", encoding="utf-8")
