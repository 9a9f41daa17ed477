"""Loads the time steps of cutStrips.ts as windows of equal width, and degrades them."""

from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

# The sizes and classes of inkHead.ts.
STRIP_HEIGHT_PX = 48
STEP_WIDTH_PX = 12
CLASS_COUNT = 3
OTHER_CLASS, PRINT_CLASS, HANDWRITING_CLASS = range(CLASS_COUNT)
# The default ignore_index of cross_entropy.
IGNORED_CLASS = -100
MAX_VISIBLE_LEVEL = 185
# About ten Han characters, so that the constant pitch of print shows.
WINDOW_STEP_COUNT = 32
SHOW_THROUGH_PROBABILITY = 0.1
TEXTURE_PROBABILITY = 0.04
BLUR_PROBABILITY = 0.25
FADING_PROBABILITY = 0.15
# Writing that is blurred more cannot be read, and blurred print must not be taken for it.
MIN_HANDWRITING_RESOLUTION = 0.4
MIN_PRINT_RESOLUTION = 0.2
MAX_NOISE_DEVIATION = 10


def load_windows(paths: list[Path], max_count: int | None) -> tuple[Tensor, Tensor]:
    """Returns shuffled grey levels [window, 1, row, column] and labels [window, step]."""
    steps = torch.cat([torch.from_numpy(np.fromfile(path, np.uint8)) for path in paths])
    steps = steps.view(-1, 1 + STRIP_HEIGHT_PX * STEP_WIDTH_PX)
    windows = steps.unfold(0, WINDOW_STEP_COUNT, WINDOW_STEP_COUNT).transpose(1, 2)
    windows = windows[torch.randperm(len(windows))[:max_count]]
    pixels = torch.unflatten(windows[:, :, 1:], 2, (STRIP_HEIGHT_PX, STEP_WIDTH_PX))
    strips, labels = pixels.transpose(1, 2).flatten(2)[:, None], windows[:, :, 0].long()
    labels = clean_labels(labels, windows[:, :, 1:].amin(2) <= MAX_VISIBLE_LEVEL)
    for index in range(len(strips)):
        strips[index], labels[index] = degrade_window(strips[index].float(), labels[index])
    return strips, labels


def clean_labels(labels: Tensor, is_visible: Tensor) -> Tensor:
    """Labels word gaps as their text. Ignores invisible text, and where both classes meet."""
    is_print, is_handwriting = labels == PRINT_CLASS, labels == HANDWRITING_CLASS
    result = labels.clone()
    for flags, label in ((is_print, PRINT_CLASS), (is_handwriting, HANDWRITING_CLASS)):
        result[~dilate_flags(~dilate_flags(flags, 1), 1) & (labels == OTHER_CLASS)] = label
    result[dilate_flags(is_print, 1) & dilate_flags(is_handwriting, 1)] = IGNORED_CLASS
    result[(result != OTHER_CLASS) & ~dilate_flags(is_visible, 1)] = IGNORED_CLASS
    return result


def dilate_flags(flags: Tensor, radius: int) -> Tensor:
    return functional.max_pool1d(flags.float(), 2 * radius + 1, 1, radius) > 0


def degrade_window(strip: Tensor, labels: Tensor) -> tuple[Tensor, Tensor]:
    """Adds sensor noise, and sometimes defocus. A few windows become texture or show-through."""
    has_handwriting = HANDWRITING_CLASS in labels
    if draw_uniform(0, 1) < TEXTURE_PROBABILITY:
        strip, labels = create_texture(strip.shape), torch.full_like(labels, OTHER_CLASS)
    elif not has_handwriting and draw_uniform(0, 1) < SHOW_THROUGH_PROBABILITY:
        strip = 255 - draw_uniform(0.25, 0.8) * (255 - blur_strip(strip.flip(2), 0.2, 0.45))
        labels = torch.full_like(labels, OTHER_CLASS)
    elif draw_uniform(0, 1) < BLUR_PROBABILITY:
        min_resolution = MIN_HANDWRITING_RESOLUTION if has_handwriting else MIN_PRINT_RESOLUTION
        strip = blur_strip(strip, min_resolution, min_resolution + 0.3)
    elif draw_uniform(0, 1) < FADING_PROBABILITY:
        # Dark print beside pencil keeps its contrast from being raised.
        opacities = torch.where(labels == HANDWRITING_CLASS, draw_uniform(0.3, 0.7), 1)
        strip = 255 - opacities.repeat_interleave(STEP_WIDTH_PX) * (255 - strip)
    noise = torch.randn(strip.shape) * MAX_NOISE_DEVIATION * draw_uniform(0, 1) ** 2
    return (strip + noise).clamp(0, 255), labels


def create_texture(shape: torch.Size) -> Tensor:
    """Returns levels that resemble a carpet, rough paper or a copier's speckles."""
    noise = sum(
        (blur_strip(torch.randn(shape), low, 3 * low) for low in (0.05, 0.15)), torch.zeros(1)
    )
    darkness = (noise / noise.std() + draw_uniform(-1.5, 2)).clamp(min=0)
    return 255 - draw_uniform(100, 300) * darkness / darkness.max()


def blur_strip(strip: Tensor, min_resolution: float, max_resolution: float) -> Tensor:
    scales = [draw_uniform(min_resolution, max_resolution) for _ in range(2)]
    small = functional.interpolate(strip[None], None, scales, "bilinear", antialias=True)
    blurred: Tensor = functional.interpolate(small, strip.shape[1:], mode="bicubic")
    return blurred[0]


def draw_uniform(low: float, high: float) -> float:
    return torch.empty(1).uniform_(low, high).item()
