"""Splits text into runs that one installed font can draw, since Pillow has no font fallback."""

import functools
from typing import NamedTuple

import regex

from sheaf.content.external_tools import run_tool

FONT_PATTERN = "Noto Sans,sans-serif:bold"
FONT_LIST_FORMAT = r"%{color}\t%{file}\t%{index}\t%{charset}\n"
# Right-to-left words with the digits and punctuation between them. A middle dot ends the span,
# which keeps the time after it from being reordered into the label.
RIGHT_TO_LEFT_PATTERN = regex.compile(
    r"([\p{bc=R}\p{bc=AL}](?:[^\p{bc=L}·]*[\p{bc=R}\p{bc=AL}\p{M}\d])?)"
)


class FontFace(NamedTuple):
    path: str
    face_index: int
    code_ranges: tuple[range, ...]

    def has_glyphs(self, text: str) -> bool:
        return all(any(ord(letter) in codes for codes in self.code_ranges) for letter in text)


class TextRun(NamedTuple):
    text: str
    face: FontFace


def parse_code_range(code_range: str) -> range:
    first, _, last = code_range.partition("-")
    return range(int(first, 16), int(last or first, 16) + 1)


@functools.cache
def list_font_faces() -> list[FontFace]:
    """Returns fontconfig's fallback order, without colour fonts, which do not scale."""
    output = run_tool("fc-match", "--sort", "--format", FONT_LIST_FORMAT, FONT_PATTERN).decode()
    return [
        FontFace(path, int(index), tuple(map(parse_code_range, charset.split())))
        for is_color, path, index, charset in (line.split("\t") for line in output.splitlines())
        if is_color != "True"
    ]


def find_font_face(text: str) -> FontFace | None:
    return next((face for face in list_font_faces() if face.has_glyphs(text)), None)


def split_by_font(text: str) -> list[TextRun]:
    if face := find_font_face(text):
        return [TextRun(text, face)]
    runs: list[TextRun] = []
    for grapheme in regex.findall(r"\X", text):
        face = find_font_face(grapheme) or find_font_face(grapheme[0]) or list_font_faces()[0]
        if runs and runs[-1].face is face:
            runs[-1] = TextRun(runs[-1].text + grapheme, face)
        else:
            runs.append(TextRun(grapheme, face))
    return runs


def split_into_runs(text: str) -> list[TextRun]:
    """Returns runs in drawing order, from left to right."""
    runs = []
    for span_index, span in enumerate(RIGHT_TO_LEFT_PATTERN.split(text)):
        is_right_to_left = span_index % 2 == 1
        if span:
            runs += split_by_font(span)[:: -1 if is_right_to_left else 1]
    return runs
