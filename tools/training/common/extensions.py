"""Reads the inner tensors of a recognizer, and trains and exports networks on them."""

import io
from collections.abc import Callable
from pathlib import Path

import onnx
import onnxruntime
import torch
from torch import Tensor, nn

LEARNING_RATE = 0.004


def fit_head(
    head: nn.Module,
    compute_batch_loss: Callable[[], Tensor],
    step_count: int,
    *,
    weight_decay: float,
    warmup_ratio: float,
) -> nn.Module:
    """Returns `head`, trained for `step_count` batches and in evaluation mode."""
    optimizer = torch.optim.AdamW(head.parameters(), weight_decay=weight_decay, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, LEARNING_RATE, step_count, pct_start=warmup_ratio
    )
    for _ in range(step_count):
        optimizer.zero_grad()
        torch.autograd.backward(compute_batch_loss())
        optimizer.step()
        schedule.step()
    return head.eval()


class Backbone:
    """The part of a PP-OCR recognizer that computes the tensors `tensor_names`."""

    def __init__(self, model_path: Path, tensor_names: list[str]) -> None:
        self.tensor_names = tensor_names
        model = onnx.load(model_path)
        self.opset_version = model.opset_import[0].version
        nodes = model.graph.node
        last_index = max(
            index for index, node in enumerate(nodes) if node.output[0] in tensor_names
        )
        del nodes[last_index + 1 :]
        del model.graph.output[:]
        model.graph.output.extend(map(onnx.helper.make_empty_tensor_value_info, tensor_names))
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = torch.get_num_threads()
        options.log_severity_level = 3
        self.session = onnxruntime.InferenceSession(model.SerializeToString(), options)

    def compute_tensors(self, strip: Tensor) -> list[Tensor]:
        """`strip` holds grey levels [1, row, column]."""
        planes = (strip / 127.5 - 1).repeat(1, 3, 1, 1).numpy()
        outputs = self.session.run(None, {self.session.get_inputs()[0].name: planes})
        return list(map(torch.from_numpy, outputs))

    def export_extension(self, network: nn.Module, path: Path) -> None:
        """Writes `network`, a function of the tensors, as a graph for the backend to append."""
        tensors = self.compute_tensors(torch.zeros(1, 48, 96))
        axes = {
            name: {axis: f"{name}_{axis}" for axis in range(tensor.dim())}
            for name, tensor in zip(self.tensor_names, tensors, strict=True)
        }
        file = io.BytesIO()
        torch.onnx.export(
            network.eval(),
            (tensors,),
            file,  # type: ignore[arg-type]
            input_names=self.tensor_names,
            output_names=["probabilities"],
            dynamic_axes=axes,
            opset_version=self.opset_version,
            dynamo=False,
        )
        graph = onnx.load_from_string(file.getvalue()).graph
        del graph.input[:]
        graph.output[0].type.tensor_type.ClearField("shape")
        onnx.save(onnx.ModelProto(graph=graph), path)
