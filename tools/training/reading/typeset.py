"""Sets random words in handwriting typefaces, which add letterforms and words that GNHK lacks."""

import gzip
from functools import cache
from pathlib import Path

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFont

from reading.lines import LINE_HEIGHT_PX, Line, Word

TRAINING_DIRECTORY = Path(__file__).parents[1]
WORD_COUNTS_PATH = (
    TRAINING_DIRECTORY.parents[1] / "apps/backend/src/recognition/weights/englishWords.tsv.gz"
)
FONTSOURCE_DIRECTORY = TRAINING_DIRECTORY / "assets/node_modules/@fontsource"
FONTSOURCE_PACKAGES = """
    allison annie-use-your-telescope architects-daughter babylonica bad-script beth-ellen bilbo
    calligraffitti caramel caveat cedarville-cursive comforter covered-by-your-grace damion
    dawning-of-a-new-day edu-sa-beginner fuggles gaegu give-you-glory gloria-hallelujah
    grape-nuts handlee herr-von-muellerhoff homemade-apple indie-flower just-me-again-down-here
    kalam kristi la-belle-aurore licorice loved-by-the-king mansalva marck-script meddon
    mr-de-haviland mrs-saint-delafield mynerve nanum-pen-script nothing-you-could-do oooh-baby
    over-the-rainbow qwigley reenie-beanie ruthie sacramento schoolbell sedgwick-ave
    shadows-into-light square-peg swanky-and-moo-moo the-girl-next-door vujahday-script
    waiting-for-the-sunrise whisper zeyada
"""
FONT_SIZE_PX = 44
WORD_COUNT = 6
# Below 1, so that rare words and their letter sequences occur more often than in prose.
FREQUENCY_EXPONENT = 0.75
# The formats of a word and of a number, with their weights.
TOKEN_FORMATS = {
    "{word}": 150, "{word},": 8, "{word}.": 8, "{word}?": 5, "{word}!": 4, "{word}:": 2,
    "{word};": 1, "{word}-": 1, "{word}/": 1, '"{word}': 2, '{word}"': 2, "({word}": 2,
    "{word})": 2, "[{word}": 1, "{word}]": 1, "{number}": 5, "&": 3, "+": 1, "=": 1, "-": 1,
}  # fmt: skip


@cache
def load_fonts() -> list[ImageFont.FreeTypeFont]:
    return [
        ImageFont.truetype(
            FONTSOURCE_DIRECTORY / f"{name}/files/{name}-latin-400-normal.woff2", FONT_SIZE_PX
        )
        for name in FONTSOURCE_PACKAGES.split()
    ]


@cache
def load_vocabulary() -> tuple[list[str], NDArray[np.float64]]:
    """Returns the words and their cumulative weights."""
    with gzip.open(WORD_COUNTS_PATH, "rt") as file:
        rows = [line.split() for line in file]
    weights = np.array([int(count) for _, count in rows]) ** FREQUENCY_EXPONENT
    return [word for word, _ in rows], weights.cumsum()


def pick_word(random: Generator) -> str:
    words, cumulative_weights = load_vocabulary()
    return words[int(cumulative_weights.searchsorted(random.uniform(0, cumulative_weights[-1])))]


def pick_token(random: Generator) -> str:
    word = pick_word(random)
    word = random.choice([word, word.capitalize(), word.upper()], p=[0.82, 0.15, 0.03])
    weights = np.array(list(TOKEN_FORMATS.values()))
    token_format = str(random.choice(list(TOKEN_FORMATS), p=weights / weights.sum()))
    return token_format.format(word=word, number=int(2100 ** random.random()))


def typeset_line(random: Generator) -> Line:
    """Returns random words in one typeface, on a page of their own."""
    fonts = load_fonts()
    font = fonts[random.integers(len(fonts))]
    texts = [pick_token(random) for _ in range(WORD_COUNT)]
    width = round(font.getlength("".join(texts))) + (WORD_COUNT + 2) * FONT_SIZE_PX
    page = Image.new("L", (width, 4 * LINE_HEIGHT_PX), 255)
    draw = ImageDraw.Draw(page)
    words, x = [], float(FONT_SIZE_PX)
    for text in texts:
        position = (x, 2 * LINE_HEIGHT_PX + random.normal(0, 1.5))
        draw.text(position, text, 1, font, "ls")
        left, top, right, bottom = draw.textbbox(position, text, font, "ls")
        corners = [(left, top), (right, top), (right, bottom), (left, bottom)]
        words.append(Word(text, np.array(corners, dtype=np.float64)))
        x = right + FONT_SIZE_PX * random.uniform(0.15, 0.6)
    return Line("typeset", page, words)
