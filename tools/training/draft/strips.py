"""Turns a part of a typeset line into the strip that the backend samples from a photo of it."""

import io
from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFilter, ImageOps

from draft.typeset import ASCENDER_HEIGHT_PX, BASELINE_PX, CANVAS_HEIGHT_PX, Glyph, TypesetLine

STRIP_HEIGHT_PX = 32
STRIP_WIDTH_PX = 244
SEGMENT_COUNT = 4
Levels = NDArray[np.float32]


@dataclass
class Strip:
    levels: NDArray[np.uint8]
    # In columns of `levels`.
    glyphs: list[Glyph]


def draw_log_uniform(random: Generator, low: float, high: float) -> float:
    return float(low * (high / low) ** random.random())


def create_noise(random: Generator, shape: tuple[int, ...], cell_size: float) -> Levels:
    """Returns smooth noise with a deviation of about 1."""
    cells = random.standard_normal([int(size / cell_size) + 2 for size in shape], np.float32)
    return np.asarray(
        Image.fromarray(cells).resize((shape[1], shape[0]), Image.Resampling.BILINEAR)
    )


def render_strip(line: TypesetLine, other_ink: Image.Image, random: Generator) -> Strip:
    """`other_ink` serves as the neighboring lines and as the back of the sheet."""
    height = ASCENDER_HEIGHT_PX * (1.2 + min(random.gamma(3, 0.14), 1.3))
    # Letters shrink toward the spine.
    stretches = np.full(SEGMENT_COUNT, draw_log_uniform(random, 0.8, 1.2))
    if random.random() < 0.2:
        ramp = np.linspace(1, random.uniform(0.55, 0.9), SEGMENT_COUNT)
        stretches *= ramp[:: random.choice([-1, 1])]
    width = STRIP_WIDTH_PX if random.random() < 0.85 else int(random.integers(24, STRIP_WIDTH_PX))
    columns = np.linspace(0, width, SEGMENT_COUNT + 1)
    offsets = np.cumsum([0, *(np.diff(columns) * height / STRIP_HEIGHT_PX / stretches)])
    last_start = line.ink.width - offsets[-1]
    start = int(np.clip(random.uniform(-0.1, 1.1) * last_start, 0, max(0, last_start)))
    start += int(random.uniform(-1.8, 1.8) * ASCENDER_HEIGHT_PX)

    ink = line.ink.crop((start, 0, start + int(offsets[-1]), CANVAS_HEIGHT_PX))
    paper = print_page(ink, other_ink, random)
    image = photograph_page(warp_page(paper, offsets, columns, height, random), random)
    resized = image.resize((width, STRIP_HEIGHT_PX), Image.Resampling.BILINEAR)

    glyphs = [
        Glyph(glyph.text, *np.interp([glyph.start - start, glyph.end - start], offsets, columns))
        for glyph in line.glyphs
        if is_visible(glyph, start, start + offsets[-1])
    ]
    inner_glyphs = [
        glyph
        for index, glyph in enumerate(glyphs)
        if glyph.text != " " or 0 < index < len(glyphs) - 1
    ]
    return Strip(np.asarray(resized), inner_glyphs)


def is_visible(glyph: Glyph, start: float, end: float) -> bool:
    visible_width = min(glyph.end, end) - max(glyph.start, start)
    return visible_width > min(glyph.end - glyph.start, ASCENDER_HEIGHT_PX) / 2


def print_page(ink: Image.Image, other_ink: Image.Image, random: Generator) -> Image.Image:
    """Returns the reflectance of the paper around the line, with what else is on it."""

    def crop_other_ink(shift: float) -> Image.Image:
        left = int(random.integers(max(1, other_ink.width - ink.width)))
        return other_ink.crop((left, int(shift), left + ink.width, int(shift) + ink.height))

    line_spacing = ASCENDER_HEIGHT_PX * random.uniform(1.45, 2.2)
    for shift in (-line_spacing, line_spacing):
        ink.paste(255, mask=crop_other_ink(shift))
    coverage = vary_inking(ink, random)
    reflectance = 1 - random.uniform(0.45, 0.95) * coverage
    if random.random() < 0.3:
        back = ImageOps.mirror(crop_other_ink(random.uniform(-20, 20)))
        back_ink = np.asarray(back.filter(ImageFilter.BoxBlur(random.uniform(0.5, 2))), np.float32)
        reflectance *= 1 - random.uniform(0.02, 0.16) * back_ink / 255
    reflectance *= np.asarray(draw_marks(ink.size, random), np.float32) / 255
    return Image.fromarray((255 * reflectance).astype(np.uint8))


def vary_inking(ink: Image.Image, random: Generator) -> Levels:
    """Often spreads the ink or breaks its hairlines, as letterpress and photocopies do."""
    if random.random() < 0.4:
        return np.asarray(ink, np.float32) / np.float32(255)
    blurred = np.asarray(ink.filter(ImageFilter.BoxBlur(random.uniform(0.5, 1.3))), np.float32)
    roughness = random.uniform(0, 0.1) * create_noise(random, blurred.shape, random.uniform(2, 6))
    threshold = random.uniform(0.25, 0.52)
    coverage: Levels = (2.5 * (blurred / 255 + roughness - threshold) + 0.5).clip(0, 1)
    return coverage


def draw_marks(size: tuple[int, int], random: Generator) -> Image.Image:
    """Returns the transmittance of a highlighter, an underline, a margin line and specks."""
    layer = Image.new("L", size, 255)
    draw = ImageDraw.Draw(layer)

    def draw_stroke(y: float, deviation: float, level: float, thickness: float) -> None:
        start, end = np.sort(random.uniform(-0.6, 1.6, 2)) * size[0]
        xs = np.linspace(start, end, 8)
        ys = y + random.normal(0, deviation, 8).cumsum()
        draw.line(list(zip(xs, ys, strict=True)), int(level), int(thickness))

    if random.random() < 0.25:
        center = BASELINE_PX - random.uniform(0, 16)
        draw_stroke(center, 1, 255 - draw_log_uniform(random, 15, 135), random.uniform(16, 44))
    for y in (BASELINE_PX + random.uniform(1, 12), BASELINE_PX - random.uniform(27, 40)):
        if random.random() < 0.2:
            draw_stroke(y, random.uniform(0, 1.6), random.uniform(50, 200), random.uniform(1, 5))
    if random.random() < 0.04:
        x, lean = random.uniform(0, size[0]), random.normal(0, 10)
        draw.line([x - lean, 0, x + lean, size[1]], int(random.uniform(80, 200)), 2)
    for _ in range(random.poisson(1)):
        position = (random.uniform(0, size[0]), random.uniform(0, size[1]))
        draw.circle(position, random.uniform(0.5, 1.2), int(random.uniform(90, 220)))
    return layer


def warp_page(
    paper: Image.Image,
    offsets: NDArray[np.float64],
    columns: NDArray[np.float64],
    height: float,
    random: Generator,
) -> Image.Image:
    """Samples a band of `height` whose `columns` lie at `offsets`, at the resolution of `paper`."""
    scale = height / STRIP_HEIGHT_PX
    drift = random.normal(0, random.uniform(0, 0.045) * height, len(offsets))
    if random.random() < 0.12:
        drift[random.choice([0, -1])] += random.normal(0, 0.15 * height)
    centers = BASELINE_PX - 0.33 * ASCENDER_HEIGHT_PX + random.normal(0, 0.05 * height) + drift
    lean = random.normal(0, 0.07) * height / 2
    tops = np.stack([offsets + lean, centers - height / 2], 1)
    bottoms = np.stack([offsets - lean, centers + height / 2], 1)
    edges = (columns * scale).astype(int).tolist()
    mesh = [
        (
            (left, 0, right, int(height)),
            [*tops[index], *bottoms[index], *bottoms[index + 1], *tops[index + 1]],
        )
        for index, (left, right) in enumerate(pairwise(edges))
    ]
    return paper.transform(
        (edges[-1], int(height)), Image.Transform.MESH, mesh, Image.Resampling.BILINEAR, 1, 255
    )


def photograph_page(paper: Image.Image, random: Generator) -> Image.Image:
    """Adds a camera's resolution, blur, light, noise, sharpening and compression."""
    height = round(draw_log_uniform(random, 14, 56))
    radii = random.exponential(0.45, 2).clip(0, 1.6) * paper.height / STRIP_HEIGHT_PX
    blurred = paper.filter(ImageFilter.GaussianBlur((radii[0], (radii[0] + radii[1]) / 2)))
    image = blurred.resize((round(paper.width * height / paper.height), height))
    if random.random() < 0.3:
        image = image.filter(ImageFilter.UnsharpMask(1.2, int(random.uniform(40, 180)), 0))
    shape = (image.height, image.width)
    light = random.uniform(0.3, 1.05) * (1 + 0.07 * create_noise(random, shape, 3 * height))
    grain = random.uniform(0, 5) * light * create_noise(random, shape, random.uniform(1, 2))
    levels = (np.asarray(image, np.float32) * light + grain).clip(0, 255)
    file = io.BytesIO()
    Image.fromarray(levels.astype(np.uint8)).save(file, "JPEG", quality=int(random.uniform(55, 96)))
    return Image.open(file)
