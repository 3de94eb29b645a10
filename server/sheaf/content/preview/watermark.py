"""Draws a tiled diagonal watermark into the pixels of a page image."""

import functools
import math

from PIL import Image, ImageDraw, ImageFont

from sheaf.content.preview.fonts import split_into_runs

ANGLE_DEGREES = 28
FONT_SIZE_PER_PAGE_WIDTH = 1 / 42
MIN_FONT_SIZE = 12
ROW_SPACING_EM = 6
COLUMN_GAP_EM = 3
# Dark letters show on paper, and their light outline shows on dark slides and photos.
FILL_COLOR = (40, 55, 75, 64)
OUTLINE_COLOR = (255, 255, 255, 72)


def draw_label(text: str, font_size: int) -> Image.Image:
    runs = [
        (run.text, ImageFont.truetype(run.face.path, font_size, run.face.face_index))
        for run in split_into_runs(text)
    ]
    text_width = sum(font.getlength(run_text) for run_text, font in runs)
    label = Image.new("RGBA", (math.ceil(text_width) + font_size, font_size * 2))
    draw = ImageDraw.Draw(label)
    x = font_size / 2
    for run_text, font in runs:
        draw.text(
            (x, font_size * 1.35),
            run_text,
            font=font,
            anchor="ls",
            fill=FILL_COLOR,
            stroke_width=max(1, font_size // 20),
            stroke_fill=OUTLINE_COLOR,
        )
        x += font.getlength(run_text)
    return label


@functools.lru_cache(maxsize=16)
def build_tile(text: str, font_size: int) -> tuple[Image.Image, int]:
    """Returns the rotated label, and its length before rotation."""
    label = draw_label(text, font_size)
    return label.rotate(ANGLE_DEGREES, Image.Resampling.BILINEAR, expand=True), label.width


def draw_watermark(image: Image.Image, text: str) -> None:
    font_size = max(MIN_FONT_SIZE, round(image.width * FONT_SIZE_PER_PAGE_WIDTH))
    tile, label_length = build_tile(" ".join(text.split()), font_size)
    column_step = label_length + COLUMN_GAP_EM * font_size
    row_step = ROW_SPACING_EM * font_size
    radius = math.hypot(*image.size) / 2
    row_count, column_count = math.ceil(radius / row_step), math.ceil(radius / column_step) + 1
    sine, cosine = math.sin(math.radians(ANGLE_DEGREES)), math.cos(math.radians(ANGLE_DEGREES))
    # The grid is centred on the page, so that a small page still shows the middle label.
    for row in range(-row_count, row_count + 1):
        for column in range(-column_count, column_count + 1):
            along, across = (column + row % 2 / 2) * column_step, row * row_step
            x = (image.width - tile.width) / 2 + along * cosine + across * sine
            y = (image.height - tile.height) / 2 - along * sine + across * cosine
            image.paste(tile, (round(x), round(y)), tile)
