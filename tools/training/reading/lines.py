"""Cuts short lines out of GNHK's pages and degrades them to resemble margin notes."""

import io
import json
from dataclasses import dataclass
from itertools import groupby, pairwise
from pathlib import Path

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageOps

LINE_HEIGHT_PX = 48
MAX_WORD_COUNT = 5
WARP_INTERVAL_PX = 22
MAX_WARP_DEVIATION_PX = 3.2
# GNHK labels formulas, scribbles and illegible words as %math%, %SC% and %NA%.
PLACEHOLDERS = ("%math%", "%SC%", "%NA%")


@dataclass
class Word:
    text: str
    corners: NDArray[np.float64]


@dataclass
class Line:
    page_name: str
    page: Image.Image
    words: list[Word]

    @property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)


def read_lines(label_path: Path) -> list[Line]:
    """Returns the runs of legible handwritten words on one page, from top to bottom."""
    labels = [label for label in json.loads(label_path.read_text()) if label["type"] == "H"]
    labels.sort(key=lambda label: (label["line_idx"], label["polygon"]["x0"]))
    corners = np.array([list(label["polygon"].values()) for label in labels]).reshape(-1, 4, 2)
    reduction = max(1, round(np.median(np.ptp(corners[:, :, 1], axis=1)) / LINE_HEIGHT_PX))
    photo = Image.open(label_path.with_suffix(".jpg"))
    photo.draft("L", photo.size)
    page = ImageOps.exif_transpose(photo).convert("L").reduce(reduction)
    # Level 0 is reserved for the area outside the page.
    page = page.point(lambda level: max(level, 1))

    lines = []
    for (_, is_legible), run in groupby(
        zip(labels, corners / reduction, strict=True),
        key=lambda pair: (pair[0]["line_idx"], pair[0]["text"] not in PLACEHOLDERS),
    ):
        if is_legible:
            words = [Word(label["text"], points) for label, points in run]
            lines.append(Line(label_path.stem, page, words))
    return lines


def split_line(line: Line, random: Generator) -> list[Line]:
    """Splits `line` into rows as short as those of a margin note."""
    rows, start = [], 0
    while start < len(line.words):
        end = start + int(random.integers(1, MAX_WORD_COUNT + 1))
        rows.append(Line(line.page_name, line.page, line.words[start:end]))
        start = end
    return rows


def render_line(line: Line, random: Generator) -> Image.Image:
    """Returns a grey image whose edges are those of a roughly located line."""
    image = warp_line(crop_line(line, random), random)
    return simulate_photo(add_clutter(image, random), random)


def crop_line(line: Line, random: Generator) -> Image.Image:
    """Samples `line` with a random framing and slant, and sometimes with narrower word gaps."""
    corners = np.array([word.corners for word in line.words])
    centers = corners.mean(axis=1)
    run, rise = centers[-1] - centers[0]
    angle = np.arctan2(rise, run + LINE_HEIGHT_PX)
    along = np.array([np.cos(angle), np.sin(angle)])
    across = np.array([-np.sin(angle), np.cos(angle)])
    offsets, depths = corners @ along, corners @ across
    height = max(np.ptp(depths, axis=1).max(), LINE_HEIGHT_PX / 2) * random.uniform(0.85, 1.4)
    start = offsets.min() - height * random.uniform(0.05, 0.4)
    end = offsets.max() + height * random.uniform(0.05, 0.4)
    start_depth, end_depth = depths.mean() + height * random.normal(0, 0.06, 2)
    side = height / 2 * (across - random.normal(0.05, 0.2) * along)
    left, right = start * along + start_depth * across, end * along + end_depth * across
    scale = LINE_HEIGHT_PX / height
    image = line.page.transform(
        (max(LINE_HEIGHT_PX // 2, round((end - start) * scale)), LINE_HEIGHT_PX),
        Image.Transform.QUAD,
        [*(left - side), *(left + side), *(right + side), *(right - side)],
        Image.Resampling.BILINEAR,
    )
    pixels = np.array(image)
    pixels[pixels == 0] = np.median(pixels)

    is_kept = np.ones(image.width, dtype=bool)
    if random.random() < 0.4:
        margin = round(LINE_HEIGHT_PX * random.uniform(0.06, 0.2))
        for previous, following in pairwise(((offsets - start) * scale).astype(int)):
            is_kept[previous.max() + margin : max(0, following.min() - margin)] = False
    return Image.fromarray(pixels[:, is_kept])


def warp_line(image: Image.Image, random: Generator) -> Image.Image:
    """Varies the width, height and slant from letter to letter."""
    width, height = image.size
    columns = np.linspace(0, width, max(2, round(width / WARP_INTERVAL_PX) + 1)).astype(int)
    shifts = random.normal(0, random.uniform(0, MAX_WARP_DEVIATION_PX), (2, len(columns), 2))
    shifts[:, [0, -1], 0] = 0
    top, bottom = shifts + np.array([[(x, y) for x in columns] for y in (0, height)])
    mesh = [
        (
            (left, 0, right, height),
            [*top[index], *bottom[index], *bottom[index + 1], *top[index + 1]],
        )
        for index, (left, right) in enumerate(pairwise(columns.tolist()))
    ]
    paper_level = int(np.median(np.asarray(image)))
    return image.transform(
        image.size, Image.Transform.MESH, mesh, Image.Resampling.BILINEAR, fillcolor=paper_level
    )


def add_clutter(image: Image.Image, random: Generator) -> Image.Image:
    """Sometimes adds touching rows, an underline, a margin line, or a blunt pencil's width."""
    width, height = image.size
    result = image
    for direction in (-1, 1):
        if random.random() < 0.25:
            row = Image.new("L", image.size, 255)
            top = round(direction * height * random.uniform(0.6, 0.85))
            row.paste(ImageChops.offset(image, int(random.integers(width)), 0), (0, top))
            result = ImageChops.darker(result, row)
    ink_level = int(np.asarray(image).min())
    if random.random() < 0.12:
        left, right = width * random.uniform(-0.3, 1.3, 2)
        left_y, right_y = height * random.uniform(0.72, 0.95, 2)
        ImageDraw.Draw(result).line([left, left_y, right, right_y], ink_level, 2)
    if random.random() < 0.1:
        x, lean = random.choice([0, width]) + random.normal(0, 6), random.normal(0, height / 2)
        ImageDraw.Draw(result).line([x - lean, 0, x + lean, height], ink_level, 2)
    if random.random() < 0.25:
        for shift in ((1, 0), (0, 1)):
            result = ImageChops.darker(result, ImageChops.offset(result, *shift))
    return result


def simulate_photo(image: Image.Image, random: Generator, min_scale: float = 0.34) -> Image.Image:
    """Makes `image` small, blurred, unevenly faint and grainy."""
    height = round(LINE_HEIGHT_PX * np.exp(random.uniform(np.log(min_scale), 0)))
    width = round(image.width * height / image.height)
    image = image.filter(ImageFilter.GaussianBlur(random.uniform(0, 1)))
    pixels = np.asarray(image.resize((width, height)), dtype=np.float32)
    ink = np.median(pixels) - pixels
    pressure = np.interp(np.linspace(0, 7, width), range(8), random.uniform(0.55, 1, 8))
    contrast = random.uniform(35, 150)
    grain = random.normal(0, random.uniform(0, 4), pixels.shape)
    levels = random.uniform(160, 235) - contrast * pressure * ink / max(ink.max(), 1) + grain
    file = io.BytesIO()
    Image.fromarray(levels.clip(0, 255).astype(np.uint8)).save(
        file, "JPEG", quality=int(random.integers(55, 96))
    )
    return Image.open(file)
