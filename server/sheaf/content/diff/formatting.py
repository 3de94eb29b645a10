"""Finds changes of formatting on text that is otherwise equal."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import groupby

from sheaf.content.diff.results import FormatChange
from sheaf.content.html_lines import BlockStyle, Line, Mark

CharacterMarks = list[dict[Mark, str]]


def list_character_marks(lines: list[Line]) -> CharacterMarks:
    """Returns the marks of each character of `lines`, joined by line breaks."""
    marks: CharacterMarks = []
    for line in lines:
        line_marks = [run.marks for run in line.runs for _ in run.text]
        marks += line_marks[: len(line.text)] or [{}] * len(line.text)
        marks.append({})
    return marks


def find_format_changes(
    text: str, old_marks: CharacterMarks, new_marks: CharacterMarks
) -> Iterator[FormatChange]:
    """Compares two lists that each hold the marks of every character of `text`."""
    if old_marks == new_marks:
        return
    for mark in sorted({mark for marks in old_marks + new_marks for mark in marks}):
        value_pairs = (
            (old.get(mark), new.get(mark)) for old, new in zip(old_marks, new_marks, strict=True)
        )
        end = 0
        for (old_value, new_value), characters in groupby(value_pairs):
            start, end = end, end + len(list(characters))
            if old_value != new_value and text[start:end].strip():
                yield FormatChange(mark, text[start:end].strip(), old_value, new_value)


def is_restyled(old_style: BlockStyle, new_style: BlockStyle) -> bool:
    """Ignores item numbers, since one inserted item renumbers all that follow it."""
    if old_style == new_style:
        return False
    return replace(old_style, item_number=None) != replace(new_style, item_number=None)
