"""Cuts GNHK's pages into the handwritten lines that generate.ts reads."""

import argparse
import json
from pathlib import Path

import numpy as np
from PIL import Image

from reading.lines import Line, read_lines

LINE_HEIGHT_PX = 64


def crop_line(line: Line) -> Image.Image:
    """Returns the bounding box of `line`, scaled to LINE_HEIGHT_PX."""
    corners = np.concatenate([word.corners for word in line.words])
    left, top = corners.min(0).clip(0)
    right, bottom = np.minimum(corners.max(0), line.page.size)
    width = max(1, round(LINE_HEIGHT_PX * (right - left) / (bottom - top)))
    return line.page.resize((width, LINE_HEIGHT_PX), box=(left, top, right, bottom))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--pages", type=Path, required=True, help="GNHK's photos and labels")
    parser.add_argument("--output", type=Path, required=True, help="directory of the lines")
    options = parser.parse_args()
    options.output.mkdir(parents=True, exist_ok=True)
    labels = []
    for label_path in sorted(options.pages.glob("*.json")):
        for index, line in enumerate(read_lines(label_path)):
            file_name = f"{line.page_name}-{index}.jpg"
            crop_line(line).save(options.output / file_name, quality=90)
            labels.append({"file": file_name, "page": line.page_name, "text": line.text})
    (options.output / "labels.json").write_text(json.dumps(labels))


if __name__ == "__main__":
    main()
