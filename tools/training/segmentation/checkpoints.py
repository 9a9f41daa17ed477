"""Writes the network as an ONNX file, and restores it from one to continue training."""

from pathlib import Path

import onnx
import torch
from torch import Tensor, nn

from segmentation.network import MAP_NAMES, ByteInterface, SegmentationNetwork

# Batch normalization makes a filter's scale arbitrary, but the learning rate is relative to it.
FILTER_ROOT_MEAN_SQUARE = 0.08


def export_network(network: SegmentationNetwork, path: Path) -> None:
    """Writes a graph with one named output per map. The batch norms are folded into the filters."""
    map_axes = {name: {2: "rows", 3: "columns"} for name in MAP_NAMES}
    torch.onnx.export(
        ByteInterface(network).eval(),
        (torch.zeros(1, 256, 256, 3, dtype=torch.uint8),),
        path,
        input_names=["pixels"],
        output_names=list(MAP_NAMES),
        dynamic_axes={"pixels": {1: "height", 2: "width"}, **map_axes},
        opset_version=17,
        dynamo=False,
    )


def read_convolutions(path: Path) -> dict[str, list[Tensor]]:
    """Returns the filters and biases of each convolution in the ONNX file, by module name."""
    graph = onnx.load(path).graph
    tensors = {
        initializer.name: torch.tensor(onnx.numpy_helper.to_array(initializer))
        for initializer in graph.initializer
    }
    # A node's name ends with "/MODULE_NAME/Conv".
    return {
        node.name.split("/")[-2]: [tensors[name] for name in node.input[1:]]
        for node in graph.node
        if node.op_type == "Conv"
    }


def unfold_batch_norm(block: nn.Module, filters: Tensor, biases: Tensor) -> None:
    """Makes `block` compute the folded convolution, with the statistics of its next input."""
    convolution, norm, _ = block.children()
    assert isinstance(convolution, nn.Conv2d) and isinstance(norm, nn.BatchNorm2d)
    scales = filters.square().mean((1, 2, 3)).sqrt() / FILTER_ROOT_MEAN_SQUARE
    convolution.weight.copy_(filters / scales.view(-1, 1, 1, 1))

    def calibrate_norm(_: nn.Module, inputs: tuple[Tensor]) -> None:
        norm.running_var, norm.running_mean = torch.var_mean(inputs[0], (0, 2, 3))
        norm.weight.copy_(scales * (norm.running_var + norm.eps).sqrt())
        norm.bias.copy_(scales * norm.running_mean + biases)
        hook.remove()

    hook = norm.register_forward_pre_hook(calibrate_norm)


@torch.no_grad()
def import_network(path: Path, calibration_images: Tensor) -> SegmentationNetwork:
    """Returns a network that computes the same maps as the ONNX file at `path`."""
    network = SegmentationNetwork().eval()
    convolutions = read_convolutions(path)
    filters, biases = convolutions.pop("classify")
    network.classify.load_state_dict({"weight": filters, "bias": biases})
    for name, (filters, biases) in convolutions.items():
        unfold_batch_norm(network.get_submodule(name.removesuffix(".0")), filters, biases)
    network(calibration_images)
    return network.train()
