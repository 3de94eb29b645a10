"""Recognizes the text on a scanned page with Tesseract. Runs in the sandbox."""

import functools
import io
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import regex
from PIL import Image, ImageOps

from sheaf.content.external_tools import run_tool
from sheaf.content.extraction.cleaning import clean_text
from sheaf.content.file_limits import UnreadableFileError
from sheaf.content.preview.pages import Rectangle, WordBox
from sheaf.content.preview.pdf_document import open_pdf
from sheaf.content.preview.pdf_text import get_text_rectangles
from sheaf.content.preview.rendering import render_bitmap

PIXELS_PER_POINT = 3
MAX_LONG_SIDE = 2_800
LAYOUT_WITH_ORIENTATION_MODE = "1"
SPARSE_TEXT_MODE = "11"
MIN_LAYOUT_WORD_COUNT = 3
MIN_WHITE_LEVEL = 225
MIN_CONFIDENCE = 30
MIN_RELIABLE_CONFIDENCE = 70
# Sauvola's local thresholding reads the shaded part of a photographed page; the default drops it.
THRESHOLDING = "thresholding_method=2"
RELIABLE_WORD_PATTERN = regex.compile(r"\w{2}|\p{Han}")
UNSPACED_SCRIPT_PATTERN = regex.compile(r"[\p{Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Thai}]{2}")


class Word(NamedTuple):
    text: str
    line_key: tuple[str, ...]
    rectangle: Rectangle
    confidence: float


@dataclass(frozen=True)
class RecognizedText:
    text: str
    word_boxes: list[WordBox]


@functools.cache
def check_languages(languages: str) -> None:
    installed_languages = run_tool("tesseract", "--list-langs").decode().splitlines()
    if missing_languages := sorted(set(languages.split("+")) - set(installed_languages)):
        raise UnreadableFileError("tool_missing", f"tesseract has no data for {missing_languages}")


def recognize_words(image: Image.Image, languages: str, mode: str) -> list[Word]:
    bitmap = io.BytesIO()
    image.save(bitmap, "PPM")
    arguments = ["stdin", "stdout", "-l", languages, "--psm", mode, "-c", THRESHOLDING, "tsv"]
    output = run_tool("tesseract", *arguments, input_bytes=bitmap.getvalue()).decode()
    words = []
    for row in output.rstrip("\n").split("\n")[1:]:
        _, _, *line_key, _, left, top, width, height, confidence, text = row.split("\t")
        if float(confidence) >= MIN_CONFIDENCE and text.strip():
            sizes = zip((left, top, width, height), image.size * 2, strict=True)
            rectangle = Rectangle(*(round(int(pixels) / size, 4) for pixels, size in sizes))
            words.append(
                Word(clean_text(text.strip()), tuple(line_key), rectangle, float(confidence))
            )
    return words


def is_inside_any(rectangle: Rectangle, areas: list[Rectangle]) -> bool:
    x, y = rectangle.x + rectangle.width / 2, rectangle.y + rectangle.height / 2
    return any(0 <= x - area.x <= area.width and 0 <= y - area.y <= area.height for area in areas)


def is_reliable(word: Word) -> bool:
    is_confident = word.confidence >= MIN_RELIABLE_CONFIDENCE
    return is_confident and RELIABLE_WORD_PATTERN.search(word.text) is not None


def count_letters(words: list[Word]) -> int:
    return sum(len(word.text) for word in words)


def recognize_sparse_words(image: Image.Image, languages: str) -> list[Word]:
    """Finds dark and light lettering in a photo, which layout analysis takes for one picture."""
    white_lettering = image.point(lambda level: 0 if level >= MIN_WHITE_LEVEL else 255)
    results = (
        list(filter(is_reliable, recognize_words(bitmap, languages, SPARSE_TEXT_MODE)))
        for bitmap in (image, ImageOps.invert(image), white_lettering)
    )
    words: list[Word] = []
    for result in sorted(results, key=count_letters, reverse=True):
        areas = [word.rectangle for word in words]
        words += [word for word in result if not is_inside_any(word.rectangle, areas)]
    return words


def join_words(words: list[Word]) -> RecognizedText:
    text = ""
    word_boxes = []
    for index, word in enumerate(words):
        if index > 0 and word.line_key != words[index - 1].line_key:
            is_hyphenated = text.endswith("-") and word.text.islower()
            text = text[:-1] if is_hyphenated else f"{text}\n"
        elif index > 0 and not UNSPACED_SCRIPT_PATTERN.match(text[-1:] + word.text):
            text += " "
        word_boxes.append(WordBox(len(text), len(text) + len(word.text), *word.rectangle))
        text += word.text
    return RecognizedText(text, word_boxes)


def recognize_page(path: Path, page_number: int, languages: str) -> RecognizedText:
    """Returns the words on the page that its text layer lacks. `languages` is like "eng+deu"."""
    check_languages(languages)
    with open_pdf(path) as document:
        page = document[page_number - 1]
        width, height = page.get_size()
        # A long screenshot or receipt is limited by its width.
        long_side = min(max(width, height), min(width, height) * 1.5)
        image = render_bitmap(page, width * min(PIXELS_PER_POINT, MAX_LONG_SIDE / long_side))
        text_areas = get_text_rectangles(page.get_textpage())
    image = image.convert("L")
    words = recognize_words(image, languages, LAYOUT_WITH_ORIENTATION_MODE)
    reliable_words = list(filter(is_reliable, words))
    if len(reliable_words) < MIN_LAYOUT_WORD_COUNT:
        words = max(reliable_words, recognize_sparse_words(image, languages), key=count_letters)
    return join_words([word for word in words if not is_inside_any(word.rectangle, text_areas)])
