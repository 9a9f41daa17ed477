"""The training loss of the segmentation network."""

import torch
from torch import Tensor
from torch.nn import functional

from segmentation.network import MAP_NAMES

CROSS_ENTROPY_WEIGHT = 7.0
CONFUSION_WEIGHT = 2.5
UPRIGHT_WEIGHTS = {"enclosure": 15.0, "marginMark": 4.0}
# Keeps the Dice loss of a map that is absent from a batch from vanishing, in pixels.
DICE_SMOOTHING = 100.0
# Large, easy maps would otherwise take most of the network's capacity.
MAP_WEIGHTS = {"print": 0.4, "page": 0.25, "handwriting": 1.5, "handwritingLine": 1.3}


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
