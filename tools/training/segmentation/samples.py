"""Loads generated samples as random crops under random light."""

import json
import math
from pathlib import Path
from random import Random

import numpy as np
import torch
from PIL import Image
from torch import Tensor
from torch.nn import functional

from segmentation.network import MAP_NAMES

# How often a crop is placed on each of these maps, among those that its sample has.
FOCUS_WEIGHTS = {
    "handwriting": 3.0,
    "marginMark": 2.0,
    "underline": 2.0,
    "enclosure": 1.5,
    "highlightedText": 1.0,
}
FOCUS_PROBABILITY = 0.8
SHOW_THROUGH_PROBABILITY = 0.45
GRAIN_PROBABILITY = 0.3
# The light is computed at 1/4 of the resolution.
LIGHT_STRIDE = 4


def list_samples(directory: Path) -> list[Path]:
    """Returns the paths of the images in `directory`, sorted by seed."""
    label_names = tuple(json.loads((directory / "mapNames.json").read_text()))
    if label_names != MAP_NAMES:
        raise ValueError(f"the samples have the maps {label_names}, expected {MAP_NAMES}")
    return sorted(directory.glob("*.jpg"), key=lambda path: int(path.stem))


def read_sample(image_path: Path) -> tuple[Tensor, Tensor]:
    """Returns the bytes of an image [3, H, W] and of its labels [maps, H/2, W/2]."""
    image = torch.from_numpy(np.array(Image.open(image_path))).permute(2, 0, 1)
    labels = torch.from_numpy(np.array(Image.open(image_path.with_suffix(".png"))))
    return image, labels.view(len(MAP_NAMES), -1, labels.shape[-1])


def pick_crop_corner(labels: Tensor, size: int, random: Random) -> list[int]:
    """Returns the row and column of a crop of `size` label pixels, mostly one with a rare map."""
    limit = labels.shape[-1] - size
    maps = dict(zip(MAP_NAMES, labels.numpy(), strict=True))
    names = [name for name in FOCUS_WEIGHTS if maps[name].any()]
    if not names or random.random() > FOCUS_PROBABILITY:
        return [random.randint(0, limit), random.randint(0, limit)]
    [name] = random.choices(names, [FOCUS_WEIGHTS[name] for name in names])
    positions = np.argwhere(maps[name])
    focus = positions[random.randrange(len(positions))].tolist()
    return [min(max(value - int(size * random.uniform(0.2, 0.8)), 0), limit) for value in focus]


def create_color_blotches(size: int, random: Random) -> Tensor:
    """Returns a smooth log gain [3, size, size], as mixed light or a noisy sensor tints paper."""
    cell_count = random.randint(3, 14)
    generator = torch.Generator().manual_seed(random.getrandbits(32))
    cells = torch.randn((1, 3, cell_count, cell_count), generator=generator)
    blotches: Tensor = functional.interpolate(cells, size=size, mode="bilinear")
    return blotches[0] * 0.022 * random.random() ** 2


def create_light(size: int, random: Random) -> Tensor:
    """Returns the gain [3, size, size] of a colored lamp, with falloff and cast shadows."""
    axis = torch.linspace(-1, 1, size // LIGHT_STRIDE)
    y, x = torch.meshgrid(axis, axis, indexing="ij")
    warmth = torch.tensor([1.0, 0.0, -1.3]).view(3, 1, 1)
    tint = torch.tensor([random.gauss(0, 0.025) for _ in range(3)]).view(3, 1, 1)
    log_gain = tint + random.gauss(0, 0.06) * warmth - abs(random.gauss(0, 0.3))
    log_gain = log_gain + random.gauss(0, 0.07) * x + random.gauss(0, 0.07) * y
    log_gain = log_gain + create_color_blotches(len(axis), random)
    while random.random() < 0.3:
        angle = random.uniform(0, math.tau)
        distance = x * math.cos(angle) + y * math.sin(angle) - random.uniform(-0.5, 0.9)
        ripple = random.uniform(0, 0.3) * torch.sin(random.gauss(0, 3) * x + random.gauss(0, 3) * y)
        shadow = torch.sigmoid((distance + ripple) * math.exp(random.uniform(1, 4)))
        log_gain = log_gain - shadow * (random.uniform(0.05, 0.55) + random.gauss(0, 0.1) * warmth)
    gain: Tensor = functional.interpolate(log_gain.exp()[None], size=size, mode="bilinear")
    return gain[0]


def create_grain(size: int, random: Random) -> Tensor:
    """Returns the gain [size, size] of rough paper under a low light, or of a fabric."""
    generator = torch.Generator().manual_seed(random.getrandbits(32))
    gain = torch.ones(size, size)
    for max_cell_size in (3, 9):
        shape = [int(size / random.uniform(max_cell_size / 3, max_cell_size)) for _ in range(2)]
        cells = torch.randn((1, 1, *shape), generator=generator)
        noise = functional.interpolate(cells, size=size, mode="bilinear")
        gain.add_(noise[0, 0], alpha=0.08 / max_cell_size**0.45 * random.random() ** 1.5)
    return gain


def create_show_through(reverse_crop: Tensor, page: Tensor, random: Random) -> Tensor:
    """Returns the gain [3, 2H, 2W] on `page` [H, W] with `reverse_crop` on its back."""
    levels = functional.avg_pool2d(reverse_crop[1].float()[None, None], 2)
    brightest = functional.max_pool2d(functional.max_pool2d(levels, 4), 3, stride=1, padding=1)
    ink = (1 - levels / (functional.interpolate(brightest, scale_factor=4) + 1)).flip(3)
    darkness = ink / (ink.max() + 0.1) * page * random.uniform(0.05, 0.27)
    # Paper scatters blue light back before it reaches the ink.
    tint = 1 + random.uniform(-0.1, 0.4) * torch.tensor([0.6, 0.3, -1.0]).view(3, 1, 1)
    gain: Tensor = 1 - tint * functional.interpolate(darkness, scale_factor=2, mode="bicubic")[0]
    return gain


def simulate_camera(levels: Tensor, random: Random) -> Tensor:
    """Returns `levels` with random tone, saturation, glare, light and sensor noise."""
    # A tone curve: above 0 it lightens faint ink more than dark ink, as a scanner does.
    levels.addcmul_(levels, 255 - levels, value=random.uniform(-0.5, 0.25) / 255)
    if random.random() < 0.2:
        return levels.mul_(random.uniform(1, 1.08)).clamp_(max=255)
    levels = torch.lerp(levels.mean(0, keepdim=True), levels, random.uniform(0.75, 1.3))
    glare = random.uniform(-0.1, 0.25)
    levels.mul_(1 - glare).add_(240 * glare).mul_(create_light(levels.shape[-1], random))
    generator = torch.Generator().manual_seed(random.getrandbits(32))
    noise = torch.rand(levels.shape[1:], generator=generator) - 0.5
    levels.add_(noise, alpha=14 * random.random() ** 2)
    return levels.clamp_(0, 255)


def load_batch(image_paths: list[Path], crop_size: int, random: Random) -> tuple[Tensor, Tensor]:
    """Returns one crop of each sample: RGB levels, and targets from 0 to 1."""
    crops, images, targets = [], [], []
    size = crop_size // 2
    for image_path in image_paths:
        image, labels = read_sample(image_path)
        top, left = pick_crop_corner(labels, size, random)
        crop = image.narrow(1, 2 * top, crop_size).narrow(2, 2 * left, crop_size)
        crops.append(crop)
        targets.append(labels.narrow(1, top, size).narrow(2, left, size) / 255)
        levels = crop.contiguous().float()
        if random.random() < SHOW_THROUGH_PROBABILITY:
            page = targets[-1][MAP_NAMES.index("page")]
            levels *= create_show_through(random.choice(crops), page, random)
        if random.random() < GRAIN_PROBABILITY:
            levels *= create_grain(crop_size, random)
        images.append(simulate_camera(levels.clamp_(max=255), random))
    batch = torch.stack(images).contiguous(memory_format=torch.channels_last)
    return batch, torch.stack(targets)
