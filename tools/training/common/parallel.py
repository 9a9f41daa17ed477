"""Data-parallel training in the processes that torchrun starts."""

import torch
from pytorch_optimizer import SOAP
from torch import Tensor, distributed, nn
from torch.distributed.optim import ZeroRedundancyOptimizer

WARMUP_STEP_COUNT = 60


def join_processes(seed: int) -> None:
    # One batch per process is faster than splitting the small operators over threads.
    torch.set_num_threads(1)
    distributed.init_process_group("gloo")
    torch.manual_seed(seed)
    torch.set_flush_denormal(True)


class ParallelOptimizer:
    """SOAP at a constant learning rate, which falls to 0 in the last `decay_step_count` steps."""

    def __init__(
        self, network: nn.Module, learning_rate: float, step_count: int, decay_step_count: int
    ) -> None:
        self.parameters = list(network.parameters())
        self.optimizer = ZeroRedundancyOptimizer(
            self.parameters, SOAP, lr=learning_rate, weight_decay=0.03, precondition_frequency=40
        )
        self.schedule = torch.optim.lr_scheduler.LambdaLR(
            self.optimizer,
            lambda step: min(
                (step + 1) / WARMUP_STEP_COUNT, 1, (step_count - step) / decay_step_count
            ),
        )

    def minimize_loss(self, loss: Tensor) -> None:
        """Takes one step against the mean gradient of all processes."""
        self.optimizer.zero_grad()
        torch.autograd.backward(loss)
        average_gradients(self.parameters)
        nn.utils.clip_grad_norm_(self.parameters, max_norm=5.0)
        self.optimizer.step()
        self.schedule.step()


def average_gradients(parameters: list[nn.Parameter]) -> None:
    """Replaces the gradients of `parameters` with their mean over the processes."""
    gradients = [parameter.grad for parameter in parameters if parameter.grad is not None]
    total = torch.cat([gradient.flatten() for gradient in gradients])
    distributed.all_reduce(total)
    parts = torch.split(total / distributed.get_world_size(), [item.numel() for item in gradients])
    for gradient, part in zip(gradients, parts, strict=True):
        gradient.copy_(part.view(gradient.shape))
