"""Sets random lines in the typefaces of books, and locates each glyph."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from numpy.random import Generator
from PIL import Image, ImageDraw, ImageFont

from draft.text import DICTIONARY, UNKNOWN, Run, create_runs
from reading.typeset import FONTSOURCE_DIRECTORY, load_fonts

FONTSOURCE_PACKAGES = """
    alegreya amiri andika baskervville bitter cabin caladea cardo carlito charis-sil
    cormorant-garamond courier-prime crimson-pro crimson-text eb-garamond fanwood-text gelasio
    gentium-book-plus ibarra-real-nova im-fell-english jost lato libre-baskerville libre-bodoni
    libre-caslon-text libre-franklin linden-hill literata lora merriweather newsreader noto-serif
    old-standard-tt open-sans playfair-display pt-serif roboto roboto-slab sorts-mill-goudy
    source-sans-3 source-serif-4 special-elite spectral stix-two-text vollkorn
"""
# The regular, italic and bold files of installed families.
SYSTEM_FAMILIES = [
    ("NimbusRoman-Regular.otf", "NimbusRoman-Italic.otf", "NimbusRoman-Bold.otf"),
    ("NimbusSans-Regular.otf", "NimbusSans-Italic.otf", "NimbusSans-Bold.otf"),
    ("P052-Roman.otf", "P052-Italic.otf", "P052-Bold.otf"),
    ("C059-Roman.otf", "C059-Italic.otf", "C059-Bold.otf"),
    ("URWBookman-Light.otf", "URWBookman-LightItalic.otf", "URWBookman-Demi.otf"),
    ("cmunrm.ttf", "cmunti.ttf", "cmunbx.ttf"),
]
FOREIGN_FILES = ["NotoSerifCJK-Regular.ttc", "NotoSansCJK-Regular.ttc"]
ASCENDER_HEIGHT_PX = 26
CANVAS_HEIGHT_PX = 96
BASELINE_PX = 57
TOKEN_COUNT = 14
SIZE_RATIOS = {"superscript": 0.65, "smallCapitals": 0.78}
Font = ImageFont.FreeTypeFont


@dataclass
class Glyph:
    text: str
    start: float
    end: float


@dataclass
class TypesetLine:
    # 0 for paper and 255 for ink.
    ink: Image.Image
    glyphs: list[Glyph]


@cache
def list_families() -> list[tuple[str, str, str]]:
    def get_path(name: str, variant: str) -> str:
        path = FONTSOURCE_DIRECTORY / f"{name}/files/{name}-latin-{variant}.woff2"
        return str(path) if path.exists() else get_path(name, "400-normal")

    return 2 * SYSTEM_FAMILIES + [
        (get_path(name, "400-normal"), get_path(name, "400-italic"), get_path(name, "700-normal"))
        for name in FONTSOURCE_PACKAGES.split()
    ]


@cache
def load_font(path: str | Path, size_ratio: float) -> Font:
    """Gives all typefaces ascenders of the same height."""
    font = ImageFont.truetype(path, 100)
    ascender_height = -font.getbbox("h", anchor="ls")[1]
    return font.font_variant(size=round(100 * size_ratio * ASCENDER_HEIGHT_PX / ascender_height))


@cache
def get_advance(font: Font, character: str) -> float:
    return font.getlength(character)


def select_fonts(random: Generator) -> dict[str, Font]:
    """Returns the font of each style of a line."""
    families = list_families()
    regular, italic, bold = families[random.integers(len(families))]
    body = [regular, italic, bold][random.choice(3, p=[0.78, 0.14, 0.08])]
    paths = {
        "body": body,
        "emphasis": regular if body != regular else [italic, italic, bold][random.integers(3)],
        "superscript": body,
        "smallCapitals": regular,
        "foreign": FOREIGN_FILES[random.integers(len(FOREIGN_FILES))],
    }
    return {style: load_font(path, SIZE_RATIOS.get(style, 1)) for style, path in paths.items()}


def draw_run(
    draw: ImageDraw.ImageDraw, run: Run, font: Font, x: float, features: list[str], tracking: float
) -> list[Glyph]:
    """Draws `run` from `x` on. Kerning and ligatures apply only without `tracking`."""
    y = BASELINE_PX - (0.45 * ASCENDER_HEIGHT_PX if run.style == "superscript" else 0)
    advances = np.array([get_advance(font, character) + tracking for character in run.text])
    if tracking == 0:
        advances *= font.getlength(run.text, features=features) / max(advances.sum(), 1)
        draw.text((x, y), run.text, 255, font, "ls", features=features)
    glyphs = []
    for character, start, advance in zip(
        run.text, x + advances.cumsum() - advances, advances, strict=True
    ):
        if tracking != 0:
            draw.text((start, y), character, 255, font, "ls", features=features)
        glyphs += label_glyph(character, run, start, advance)
    return glyphs


def label_glyph(character: str, run: Run, start: float, advance: float) -> list[Glyph]:
    """An ellipsis looks like three periods, so it has their label."""
    is_known = character in DICTIONARY and run.style not in ("superscript", "foreign")
    label = "..." if character == "…" else character if is_known else UNKNOWN
    width = advance / len(label)
    return [
        Glyph(text, start + index * width, start + (index + 1) * width)
        for index, text in enumerate(label)
    ]


def merge_unknown_glyphs(glyphs: list[Glyph]) -> list[Glyph]:
    """The network need not count them."""
    merged: list[Glyph] = []
    for glyph in glyphs:
        if merged and merged[-1].text == glyph.text == UNKNOWN:
            merged[-1] = Glyph(UNKNOWN, merged[-1].start, glyph.end)
        else:
            merged.append(glyph)
    return merged


def typeset_line(random: Generator) -> TypesetLine:
    fonts = select_fonts(random)
    is_handwriting = random.random() < 0.03
    if is_handwriting:
        path = load_fonts()[random.integers(len(load_fonts()))].path
        fonts["body"] = fonts["emphasis"] = load_font(str(path), 1)
    features = ["onum" if random.random() < 0.35 else "lnum"]
    tracking = ASCENDER_HEIGHT_PX * random.uniform(-0.04, 0.14) if random.random() < 0.08 else 0
    space_width = ASCENDER_HEIGHT_PX * (0.24 + random.exponential(0.2)) + 2 * max(0, tracking)

    ink = Image.new("L", (400 * TOKEN_COUNT, CANVAS_HEIGHT_PX))
    draw = ImageDraw.Draw(ink)
    glyphs: list[Glyph] = []
    x = float(2 * ASCENDER_HEIGHT_PX)
    for run in create_runs(random, TOKEN_COUNT):
        if glyphs and run.has_leading_space:
            glyphs.append(Glyph(" ", x, x + space_width * random.uniform(0.9, 1.15)))
            x = glyphs[-1].end
        glyphs += draw_run(draw, run, fonts[run.style], x, features, tracking)
        x = glyphs[-1].end
    if is_handwriting:
        glyphs = [Glyph(UNKNOWN, glyphs[0].start, x)]
    return TypesetLine(
        ink.crop((0, 0, int(x) + 2 * ASCENDER_HEIGHT_PX, ink.height)), merge_unknown_glyphs(glyphs)
    )
