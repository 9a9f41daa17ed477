"""Trains a head that adds the common Traditional characters to the fast recognizer."""

import argparse
from pathlib import Path

import numpy as np
import torch
import yaml
from numpy.random import Generator, default_rng
from torch import Tensor, nn
from torch.nn import functional

from common.extensions import Backbone, fit_head
from traditional.lines import Typesetter

# The last feature map [1, channel, row, column], and the probabilities [1, step, class].
TENSOR_NAMES = ["p2o.pd_op.add.39.0", "fetch_name_0"]
CHANNEL_COUNT = 160
ROW_COUNT = 3
STEP_WIDTH_PX = 8
# The head sees a step, and those this far before and after it.
CONTEXT_STEP_COUNT = 2
HIDDEN_SIZE = 320
EMBEDDING_SIZE = 80
LINE_LENGTH = 24
RARE_PROBABILITY = 0.08
BATCH_SIZE = 512
VALIDATION_COUNT = 10_000


def decode_characters(encoding: str, first_code: int, last_code: int) -> list[str]:
    texts = [
        code.to_bytes(2).decode(encoding, "ignore") for code in range(first_code, last_code + 1)
    ]
    return [text for text in texts if is_han(text)]


def is_han(text: str) -> bool:
    return len(text) == 1 and "\u3400" <= text <= "\u9fff"


# The first level of Big5. The head has a class for each, and one more for all other characters.
COMMON_CHARACTERS = decode_characters("big5", 0xA440, 0xC67E)
SIMPLIFIED_FORMS = {*decode_characters("gb2312", 0xB0A1, 0xD7F9)} - {*COMMON_CHARACTERS}
RARE_CHARACTERS = sorted(
    ({*decode_characters("big5", 0xC940, 0xF9D5)} | SIMPLIFIED_FORMS) - {*COMMON_CHARACTERS}
)
CLASS_INDICES = {character: index for index, character in enumerate(COMMON_CHARACTERS)}
RARE_CLASS = len(COMMON_CHARACTERS)


def get_step_features(maps: Tensor) -> Tensor:
    """Returns the features [1, step, feature] of each time step with its context."""
    columns = functional.avg_pool2d(maps, (1, 2)).view(1, CHANNEL_COUNT * ROW_COUNT, -1)
    padded = functional.pad(columns, (CONTEXT_STEP_COUNT, CONTEXT_STEP_COUNT))
    span = 2 * CONTEXT_STEP_COUNT
    return torch.cat([padded[:, :, :-span], columns, padded[:, :, span:]], 1).transpose(1, 2)


class Extension(nn.Module):
    """Divides the base model's probability of a Han character among the head's classes.

    The output has the base model's classes, followed by `added_characters`. A character that both
    know gets the mean of their probabilities, so a disagreement lowers its confidence. The base
    model's vote for a Simplified form counts only if the head takes the glyph for a rare one.
    """

    def __init__(self, head: nn.Module, base_texts: list[str]) -> None:
        super().__init__()
        self.head = head
        self.added_characters = sorted({*COMMON_CHARACTERS} - {*base_texts})
        self.han_flags = torch.tensor([float(is_han(text)) for text in base_texts])
        self.common_flags = torch.tensor([float(text in CLASS_INDICES) for text in base_texts])
        self.simplified_flags = torch.tensor(
            [float(text in SIMPLIFIED_FORMS) for text in base_texts]
        )
        self.base_indices = torch.tensor([CLASS_INDICES.get(text, 0) for text in base_texts])
        self.added_indices = torch.tensor([CLASS_INDICES[text] for text in self.added_characters])

    def forward(self, tensors: list[Tensor]) -> Tensor:
        maps, base = tensors[0], tensors[1][0]
        shares = self.head(get_step_features(maps)[0]).softmax(1)
        added_shares = shares.index_select(1, self.added_indices)
        common_shares = shares.index_select(1, self.base_indices) * self.common_flags
        han_total = base @ self.han_flags[:, None]
        simplified_total = base @ self.simplified_flags[:, None]

        base_weights = (
            (1 - self.han_flags)
            + (self.han_flags - self.simplified_flags) * (1 - added_shares.sum(1, True)) / 2
            + self.simplified_flags * shares[:, RARE_CLASS:] / 2
        )
        known = base * base_weights + common_shares * (han_total + simplified_total) / 2
        return torch.cat([known, added_shares * han_total], 1)[None]


def read_class_texts(model_directory: Path) -> list[str]:
    settings = yaml.load((model_directory / "inference.yml").read_text("utf-8"), yaml.BaseLoader)
    return ["", *settings["PostProcess"]["character_dict"], " "]


def pick_text(random: Generator) -> str:
    pools = [
        RARE_CHARACTERS if random.random() < RARE_PROBABILITY else COMMON_CHARACTERS
        for _ in range(LINE_LENGTH)
    ]
    return "".join(pool[random.integers(len(pool))] for pool in pools)


def generate_samples(
    backbone: Backbone, typesetter: Typesetter, count: int, random: Generator
) -> tuple[Tensor, Tensor]:
    """Returns the features and classes of `count` characters, at steps that emit them."""
    features = torch.empty(count + LINE_LENGTH, 3 * CHANNEL_COUNT * ROW_COUNT, dtype=torch.half)
    labels: list[int] = []
    while len(labels) < count:
        text, image = typesetter.render_line(pick_text(random), random)
        maps, probabilities = backbone.compute_tensors(torch.tensor(np.array(image))[None])
        emissions = 1 - probabilities[0, :, 0]
        step_centers = (torch.arange(len(emissions)) + 0.5) * STEP_WIDTH_PX
        cells = (step_centers * len(text) / image.width).long()
        weights = (cells == torch.arange(len(text))[:, None]) * (emissions + 1e-6)
        steps = torch.multinomial(weights, 1)[:, 0]
        features[len(labels) : len(labels) + len(text)] = get_step_features(maps)[0, steps]
        labels += [CLASS_INDICES.get(character, RARE_CLASS) for character in text]
    return features[:count], torch.tensor(labels[:count])


def create_head(feature_count: int) -> nn.Module:
    return nn.Sequential(
        nn.BatchNorm1d(feature_count),
        nn.Linear(feature_count, HIDDEN_SIZE),
        nn.BatchNorm1d(HIDDEN_SIZE),
        nn.ReLU(),
        nn.Linear(HIDDEN_SIZE, EMBEDDING_SIZE),
        nn.Linear(EMBEDDING_SIZE, RARE_CLASS + 1),
    )


def train_head(features: Tensor, labels: Tensor, step_count: int) -> nn.Module:
    head = create_head(features.shape[1])

    def compute_batch_loss() -> Tensor:
        indices = torch.randint(len(features), (BATCH_SIZE,))
        return functional.cross_entropy(head(features[indices].float()), labels[indices])

    return fit_head(head, compute_batch_loss, step_count, weight_decay=0.05, warmup_ratio=0.1)


def parse_options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--base", type=Path, required=True, help="PP-OCRv6 tiny's directory")
    parser.add_argument("--fonts", type=Path, default=Path("/usr/share/fonts"))
    parser.add_argument("--output", type=Path, required=True, help="path without .onnx and .txt")
    parser.add_argument("--characters", type=int, required=True, help="the number to generate")
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--seed", type=int, default=1)
    return parser.parse_args()


def main() -> None:
    options = parse_options()
    torch.manual_seed(options.seed)
    torch.set_flush_denormal(True)
    backbone = Backbone(options.base / "inference.onnx", TENSOR_NAMES)
    features, labels = generate_samples(
        backbone, Typesetter(options.fonts), options.characters, default_rng(options.seed)
    )
    head = train_head(features[VALIDATION_COUNT:], labels[VALIDATION_COUNT:], options.steps)
    is_right = head(features[:VALIDATION_COUNT].float()).argmax(1) == labels[:VALIDATION_COUNT]
    print(f"Held-out characters that are classified right: {is_right.float().mean():.1%}")

    extension = Extension(head, read_class_texts(options.base))
    backbone.export_extension(extension, options.output.with_suffix(".onnx"))
    dictionary = "".join(f"{character}\n" for character in extension.added_characters)
    options.output.with_suffix(".txt").write_text(dictionary, "utf-8")


if __name__ == "__main__":
    main()
