"""The input normalization of the recognizers, which is a part of their graphs."""

import torch
from torch import Tensor
from torch.nn import functional


def normalize_contrast(strips: Tensor) -> Tensor:
    """Returns one channel of even contrast. In `strips`, only the padding is exactly 0."""
    is_image = (strips[:, :1] != 0).float()

    def average_columns(values: Tensor, width: int) -> Tensor:
        sums = torch.cat([values * is_image, is_image], 1).mean(2)
        sums = functional.avg_pool1d(sums, width, 1, width // 2)[:, :, None]
        return sums[:, :1] / (sums[:, 1:] + 1e-6)

    grey = strips.mean(1, keepdim=True)
    centered = grey - average_columns(grey, 65)
    deviation = (average_columns(centered**2, 257) + 1e-4).sqrt()
    return (0.5 + 0.3 * centered / deviation).clamp(-1.2, 1) * is_image
