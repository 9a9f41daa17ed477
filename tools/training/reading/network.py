"""PP-OCRv6 tiny with trainable offsets to its weights and a recurrent head for Latin script."""

import string
from collections.abc import Iterator
from pathlib import Path

import onnx
import torch
from onnx import numpy_helper
from torch import Tensor, nn
from torch.nn import functional

from common.contrast import normalize_contrast

# The first entries of the base model's dictionary. The classes are: blank, these, and a space.
DICTIONARY = (
    string.punctuation + string.digits + string.ascii_uppercase + string.ascii_lowercase + "¢£"
)
CLASS_TEXTS = ["", *DICTIONARY, " "]
STRIP_HEIGHT_PX = 32
STEP_WIDTH_PX = 8

# The base model's blocks: the stride over rows, and whether it has squeeze-and-excitation.
BLOCKS = [(1, True), (1, False), (2, False), (1, True), (1, False), (2, False), (1, True)]
BLOCKS += [(1, False), (1, False)]
FEATURE_COUNT = 160
FEATURE_ROW_COUNT = STRIP_HEIGHT_PX // 16
HIDDEN_SIZE = 96

Stride = tuple[int, int]


class ConvolutionOffset(nn.Module):
    """Trainable offsets to the kernel and the bias of one convolution.

    The base model's batch normalization is folded into its weights, and training them directly
    diverges at useful learning rates. The offsets therefore act on whitened input channels.
    """

    def __init__(self, kernel: Tensor, inputs: Tensor, outputs: Tensor) -> None:
        super().__init__()
        self.kernel = nn.Parameter(torch.zeros_like(kernel))
        self.bias = nn.Parameter(torch.zeros(len(kernel)))
        self.bias_scales = outputs.std((0, 2, 3))
        self.kernel_scales = self.bias_scales / kernel[0].numel() ** 0.5
        self.means, self.whitening = torch.zeros(1), torch.eye(1)
        # A larger kernel also covers zero padding, which does not have the mean of `inputs`.
        if kernel.shape[3] == 1:
            self.means = inputs.mean((0, 2, 3), keepdim=True)
        samples = (inputs - self.means).transpose(0, 1).flatten(1)
        covariance = samples @ samples.T / samples.shape[1]
        covariance += 0.1 * covariance.diag().median() * torch.eye(len(covariance))
        deviations = covariance.diag().sqrt()
        is_depthwise, is_pooled = kernel.shape[1] == 1, inputs.shape[3] == 1
        if is_depthwise:
            self.kernel_scales /= deviations
        else:
            values, vectors = torch.linalg.eigh(covariance / deviations.outer(deviations))
            damping = 1 if is_pooled else 0.02
            self.whitening = vectors / (values + damping).sqrt() @ vectors.T / deviations

    def forward(self) -> tuple[Tensor, Tensor]:
        """Outside training, returns the last result, which an export stores as constants."""
        if not self.training:
            return self.result
        kernel = torch.einsum("o,oihw,ij->ojhw", self.kernel_scales, self.kernel, self.whitening)
        bias = self.bias_scales * self.bias - (kernel * self.means).sum((1, 2, 3))
        self.result: tuple[Tensor, Tensor] = (kernel.detach(), bias.detach())
        return kernel, bias


class LatinNetwork(nn.Module):
    """The first call creates the offsets from the statistics of its batch."""

    def __init__(self) -> None:
        super().__init__()
        self.offsets = nn.ModuleList()
        self.projection = nn.Sequential(
            nn.BatchNorm2d(FEATURE_COUNT),
            nn.Conv2d(FEATURE_COUNT, HIDDEN_SIZE, (FEATURE_ROW_COUNT, 2), (1, 2)),
        )
        self.recurrence = nn.LSTM(HIDDEN_SIZE + FEATURE_COUNT, HIDDEN_SIZE, bidirectional=True)
        self.dropout = nn.Dropout(0.1)
        self.correction = nn.Linear(2 * HIDDEN_SIZE, len(CLASS_TEXTS))
        nn.init.zeros_(self.correction.weight)

    def forward(self, strips: Tensor, *base_weights: Tensor) -> Tensor:
        """Maps [batch, channel, row, column] to log probabilities [batch, step, class]."""
        layers = BaseLayers(iter(base_weights), self.offsets)
        maps = run_backbone(normalize_contrast(strips).repeat(1, 3, 1, 1), layers)
        features, logits = run_base_head(maps, layers)
        inputs = torch.cat([self.projection(maps), features], 1)[:, :, 0].permute(2, 0, 1)
        states, _ = self.recurrence(self.dropout(inputs))
        corrections: Tensor = self.correction(self.dropout(states)).transpose(0, 1)
        return (logits + corrections).log_softmax(2)


class BaseLayers:
    """Each call applies the next layer of the base model."""

    def __init__(self, weights: Iterator[Tensor], offsets: nn.ModuleList) -> None:
        self.weights = weights
        self.offsets = offsets
        self.offset_index = 0

    def convolve(self, maps: Tensor, stride: Stride = (1, 1), has_bias: bool = True) -> Tensor:
        kernel = next(self.weights)
        bias = next(self.weights).flatten() if has_bias else 0
        _, input_count, height, width = map(int, kernel.shape)
        options = (stride, (height // 2, width // 2), 1, int(maps.shape[1]) // input_count)
        if self.offset_index == len(self.offsets):
            outputs = functional.conv2d(maps, kernel, None, *options)
            self.offsets.append(ConvolutionOffset(kernel, maps.detach(), outputs.detach()))
        kernel_offset, bias_offset = self.offsets[self.offset_index]()
        self.offset_index += 1
        return functional.conv2d(maps, kernel + kernel_offset, bias + bias_offset, *options)

    def convolve_and_normalize(self, maps: Tensor, stride: Stride = (1, 1)) -> Tensor:
        maps = self.convolve(maps, stride, has_bias=False)
        scale, bias, mean, variance = (next(self.weights) for _ in range(4))
        return functional.batch_norm(maps, mean, variance, scale, bias)


def read_base_weights(model_path: Path) -> dict[str, Tensor]:
    """Returns the weights of PP-OCRv6 tiny in the order in which its graph uses them."""
    graph = onnx.load(model_path).graph
    tensors = {tensor.name: tensor for tensor in graph.initializer if tensor.dims}
    names = [name for node in graph.node for name in node.input if name in tensors]
    return {name: torch.tensor(numpy_helper.to_array(tensors[name])) for name in names}


def run_backbone(strips: Tensor, layers: BaseLayers) -> Tensor:
    # This layout trains faster. An export, which has one strip, does not support it.
    maps = strips.contiguous(memory_format=torch.channels_last) if len(strips) > 1 else strips
    maps = functional.gelu(layers.convolve_and_normalize(maps, (2, 2)))
    maps = layers.convolve_and_normalize(maps, (2, 2))
    for row_stride, has_excitation in BLOCKS:
        maps = layers.convolve(maps, (row_stride, 1))
        if has_excitation:
            squeezed = layers.convolve(maps.mean((2, 3), keepdim=True)).relu()
            maps = maps * functional.hardsigmoid(layers.convolve(squeezed))
        mixed = layers.convolve(functional.gelu(layers.convolve(maps)))
        maps = maps + mixed if row_stride == 1 else mixed
    return maps


def run_base_head(maps: Tensor, layers: BaseLayers) -> tuple[Tensor, Tensor]:
    """Returns the features [batch, channel, 1, step] and the logits [batch, step, class]."""
    features = functional.avg_pool2d(maps, (FEATURE_ROW_COUNT, 2))
    features = functional.hardswish(layers.convolve_and_normalize(features))
    features = functional.hardswish(layers.convolve_and_normalize(features))
    hidden_weight, hidden_bias, class_weight, class_bias = layers.weights
    hidden = features[:, :, 0].transpose(1, 2) @ hidden_weight + hidden_bias
    classes = [*range(len(CLASS_TEXTS) - 1), -1]
    return features, hidden @ class_weight[:, classes] + class_bias[classes]


def export_network(network: LatinNetwork, base_weights: dict[str, Tensor], path: Path) -> None:
    """Writes the dictionary, and a model that refers to `base_weights` without containing them."""
    model_path = path.with_suffix(".onnx")
    hook = network.register_forward_hook(lambda _module, _inputs, output: output.exp())
    torch.onnx.export(
        network,
        (torch.ones(1, 3, STRIP_HEIGHT_PX, 320), *base_weights.values()),
        model_path,
        input_names=["strip", *base_weights],
        output_names=["probabilities"],
        dynamic_axes={"strip": {3: "width"}, "probabilities": {1: "step"}},
        opset_version=17,
        dynamo=False,
    )
    hook.remove()
    model = onnx.load(model_path)
    del model.graph.input[1:]
    onnx.save(model, model_path)
    path.with_suffix(".txt").write_text("\n".join(DICTIONARY) + "\n", encoding="utf-8")
