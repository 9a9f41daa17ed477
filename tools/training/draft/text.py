"""Random tokens with the words, numbers and punctuation of English books."""

import string
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

import numpy as np
from numpy.random import Generator

from reading.typeset import pick_word

# Stands for every other glyph: an accented letter, a superscript, another script or handwriting.
UNKNOWN = "\ufffd"
DICTIONARY = string.ascii_letters + string.digits + ".,:;?!'\"‘’“”()[]-–—/%&$" + UNKNOWN
CLASS_TEXTS = ["", *DICTIONARY, " "]

ACCENTED_LETTERS = {
    "a": "áàâäåãæ", "e": "éèêëé", "i": "íîïì", "o": "óôöøœò", "u": "üúûù", "c": "ç", "n": "ñ",
    "s": "ß", "E": "ÉÆ", "A": "ÀÄÅ", "O": "ÖŒ", "U": "Ü",
}  # fmt: skip
SYMBOLS = "*+=<>#@{}|_~^£€§¶°×÷«»„•·©±½¿"
FOREIGN_ALPHABETS = [
    "αβγδεζηθικλμνξοπρστυφχψωΑΓΔΣΩ",
    "абвгдежзийклмнопрстуфхцчшщыьэюяБДЖИП",
    "∑∫√∞≤≥≠∈→∂∥−①②■●○",
    [chr(code) for code in range(0x3041, 0x30F0, 2)],
    [chr(code) for code in range(0xAC00, 0xD7A3, 37)],
    [chr(code) for code in range(0x4E00, 0x9FA5, 7)] + list("一二十人八了，。、（）“”：？" * 60),
]
# The formats of a token, with their weights.
TOKEN_FORMATS = {
    "{word}": 400, "{word},": 45, "{word}.": 36, "{word}?": 5, "{word}!": 5, "{word}:": 6,
    "{word};": 8, "{word}-": 5, "{word}-{other}": 7, "{word}—{other}": 5, "{word}—": 2,
    "{word}/{other}": 1.5, "{word}’s": 7, "{word}'s": 3, "{word}n’t": 2, "{word}’{other}": 1.5,
    "{word}'{other}": 1, "I": 5, "a": 6, "A": 1, "I’{suffix}": 1.5, "I'{suffix}": 0.7,
    "“{word}": 7, "{word}”": 3, "{word},”": 2.5, "{word}.”": 2.5, "{word}?”": 1, "{word}!”": 0.7,
    "‘{word}": 3, "{word}’": 2, "{word},’": 1, "{word}.’": 1, "{word}’,": 0.5, "{word}”.": 0.5,
    "“‘{word}": 0.3, "{word}.’”": 0.3, '"{word}': 3, '{word}"': 1.5, '{word},"': 1, '{word}."': 1,
    "'{word}": 1, "{word}.'": 0.7, "({word}": 4, "{word})": 2, "{word}),": 1, "{word}).": 1,
    "{word}.)": 0.5, "[{word}": 1, "{word}]": 1, "{word}...": 1, "{word}…": 1, ".": 2, "?": 0.3,
    ";": 0.5, ":": 0.3, "!": 0.3, "-": 1, "–": 2, "—": 1, "&": 1, "{number}": 9, "{number},": 2,
    "{number}.": 3, "({number})": 2, "[{number}]": 0.7, "{number}.{digits}": 1.5, "{number}%": 1,
    "${number}": 0.7, "{number},{digits}": 1, "{number}–{digits}": 1.5, "{number}-{digits}": 0.7,
    "{number}:{digits}": 0.5, "{number}th": 0.5, "{letter}": 3, "{letter}.": 2, "({letter})": 1,
    "{letter}.{letter}.": 1, "{letter}({letter})": 0.7, "{symbol}": 3, "{symbol}{word}": 2,
    "{word}{symbol}": 2,
}  # fmt: skip
FORMAT_PROBABILITIES = np.array(list(TOKEN_FORMATS.values())) / sum(TOKEN_FORMATS.values())

Style = Literal["body", "emphasis", "superscript", "smallCapitals", "foreign"]


@dataclass
class Run:
    text: str
    style: Style
    has_leading_space: bool = True


def pick_character(characters: Sequence[str], random: Generator) -> str:
    return characters[int(random.integers(len(characters)))]


def create_word(random: Generator) -> str:
    """Many words are misspelled, so that the network reads the ink and does not guess a word."""
    letters = list(pick_word(random))
    index = random.integers(len(letters))
    change = random.random()
    if change < 0.08:
        letters[index] = pick_character(string.ascii_lowercase, random)
    elif change < 0.11:
        letters.insert(index, letters[index])
    elif change < 0.14:
        letters = [pick_character(string.ascii_lowercase, random) for _ in letters]
    if random.random() < 0.18:
        letters[0] = letters[0].upper()
    if random.random() < 0.06:
        letters[index] = pick_character(
            ACCENTED_LETTERS.get(letters[index], letters[index]), random
        )
    word = "".join(letters)
    return word.upper() if random.random() < 0.025 else word


def create_token(random: Generator) -> str:
    token_format = random.choice(list(TOKEN_FORMATS), p=FORMAT_PROBABILITIES)
    return str(token_format).format(
        word=create_word(random),
        other=pick_word(random),
        suffix=pick_character(["m", "d", "ll", "ve"], random),
        number=int(2100 ** random.random()),
        digits=random.integers(1000),
        letter=pick_character(string.ascii_letters, random),
        symbol=pick_character(SYMBOLS, random),
    )


def create_runs(random: Generator, token_count: int) -> list[Run]:
    """Returns the text of one line. Some lines are in capitals, or mostly in another script."""
    alphabet = FOREIGN_ALPHABETS[min(int(random.integers(8)), len(FOREIGN_ALPHABETS) - 1)]
    foreign_ratio = 0.9 if random.random() < 0.04 else 0.012
    has_only_capitals = random.random() < 0.04
    runs = []
    for _ in range(token_count):
        token, kind = create_token(random), random.random()
        if random.random() < foreign_ratio:
            length = int(8 ** random.random())
            text = "".join(pick_character(alphabet, random) for _ in range(length))
            runs.append(Run(text, "foreign", random.random() < 0.6))
        elif kind < 0.012:
            runs.append(Run(token.upper(), "smallCapitals"))
        else:
            style: Style = "emphasis" if kind < 0.07 else "body"
            runs.append(Run(token.upper() if has_only_capitals else token, style))
        if random.random() < (0.012 if token[-1].isalnum() else 0.07):
            runs.append(Run(str(int(130 ** random.random())), "superscript", False))
    return runs
