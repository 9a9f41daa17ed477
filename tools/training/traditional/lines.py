"""Prints lines of random Han characters, and degrades them to resemble a photo."""

from pathlib import Path

import numpy as np
from numpy.random import Generator
from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageFont

from reading.lines import LINE_HEIGHT_PX, simulate_photo

# File name, index of the face in the file, and weight. Most books are set in a Ming typeface.
# Japanese and Korean faces have the inherited forms of the characters, as older books do.
TYPEFACES = [
    ("NotoSerifCJK-ExtraLight.ttc", 3, 1), ("NotoSerifCJK-Light.ttc", 1, 2),
    ("NotoSerifCJK-Regular.ttc", 0, 2), ("NotoSerifCJK-Regular.ttc", 3, 1),
    ("NotoSerifCJK-Medium.ttc", 1, 1), ("NotoSerifCJK-SemiBold.ttc", 4, 1),
    ("NotoSerifCJK-Bold.ttc", 0, 1), ("NotoSansCJK-Light.ttc", 0, 1),
    ("NotoSansCJK-Regular.ttc", 3, 1), ("NotoSansCJK-Bold.ttc", 1, 1), ("bsmi00lp.ttf", 0, 3),
    ("bkai00mp.ttf", 0, 2), ("uming.ttc", 2, 2), ("cwming.ttf", 0, 3), ("cwkai.ttf", 0, 1),
    ("cwfs.ttf", 0, 1.5), ("cwyen.ttf", 0, 1), ("cwheib.ttf", 0, 0.5), ("TW-Sung-98_1.ttf", 0, 2),
    ("TW-Kai-98_1.ttf", 0, 1), ("HanaMinA.ttf", 0, 1.5), ("wqy-zenhei.ttc", 0, 0.5),
]  # fmt: skip
FONT_SIZE_PX = 48
CELL_SIZE_PX = 56


class Typesetter:
    def __init__(self, font_directory: Path) -> None:
        paths = {path.name: path for path in font_directory.rglob("*")}
        if missing_names := [name for name, _, _ in TYPEFACES if name not in paths]:
            raise FileNotFoundError(f"{font_directory} lacks {missing_names}: see docs/training.md")
        self.fonts = [
            ImageFont.truetype(paths[name], FONT_SIZE_PX, index) for name, index, _ in TYPEFACES
        ]
        weights = np.array([weight for _, _, weight in TYPEFACES])
        self.probabilities = weights / weights.sum()

    def render_line(self, text: str, random: Generator) -> tuple[str, Image.Image]:
        """Returns the characters that the typeface has, and their strip of equal cells."""
        font = self.fonts[random.choice(len(self.fonts), p=self.probabilities)]
        missing_glyph = draw_glyph("\U0010fffd", font)
        glyphs = [(character, draw_glyph(character, font)) for character in text]
        glyphs = [pair for pair in glyphs if pair[1].getbbox() and pair[1] != missing_glyph]
        pitch = round(FONT_SIZE_PX * (1 + 0.25 * random.random() ** 2))
        height = round(FONT_SIZE_PX * random.uniform(1.02, 1.55))
        ink = Image.new("L", (pitch * len(glyphs), height))
        first_shift, last_shift = random.normal(0, 2.5, 2)
        shifts = np.linspace(first_shift, last_shift, len(glyphs))
        for index, (_, glyph) in enumerate(glyphs):
            left = index * pitch + (pitch - CELL_SIZE_PX) // 2
            top = round((height - CELL_SIZE_PX) / 2 + shifts[index])
            ink.paste(255, (left, top), glyph)
        width = round(ink.width * LINE_HEIGHT_PX / height * random.uniform(0.82, 1.12))
        strip = ImageChops.invert(distort_ink(ink, random)).resize((width, LINE_HEIGHT_PX))
        photo = simulate_photo(strip, random, min_scale=0.5).resize(strip.size)
        return "".join(character for character, _ in glyphs), photo


def draw_glyph(character: str, font: ImageFont.FreeTypeFont) -> Image.Image:
    """Returns the ink of `character` in the middle of a square."""
    left, top, right, bottom = font.getbbox(character)
    position = ((CELL_SIZE_PX - left - right) / 2, (CELL_SIZE_PX - top - bottom) / 2)
    glyph = Image.new("L", (CELL_SIZE_PX, CELL_SIZE_PX))
    ImageDraw.Draw(glyph).text(position, character, 255, font)
    return glyph


def distort_ink(ink: Image.Image, random: Generator) -> Image.Image:
    """Spreads or thins the ink, slants it, and sometimes adds an underline."""
    if random.random() < 0.5:
        gain, offset = random.uniform(1.2, 2.2), random.uniform(-45, 0)
        ink = ink.filter(ImageFilter.GaussianBlur(0.7)).point(lambda level: gain * level + offset)
    if random.random() < 0.25:
        y = ink.height / 2 + random.choice([-1, 1]) * FONT_SIZE_PX * random.uniform(0.48, 0.65)
        points = [(x, y + random.normal(0, 2)) for x in range(0, ink.width, FONT_SIZE_PX // 2)]
        ImageDraw.Draw(ink).line(points, int(random.integers(100, 256)), int(random.integers(2, 5)))
    slant = random.normal(0, 0.08)
    matrix = (1, slant, -slant * ink.height / 2, 0, 1, 0)
    return ink.transform(ink.size, Image.Transform.AFFINE, matrix, Image.Resampling.BILINEAR)
