"""Builds the blocks of a diff from aligned lines."""

import re
from collections.abc import Iterator

from sheaf.content.diff.alignment import align_lines
from sheaf.content.diff.formatting import find_format_changes, is_restyled, list_character_marks
from sheaf.content.diff.results import Diff, DiffBlock, FormatChange, Operation, Segment
from sheaf.content.diff.words import count_words, diff_words
from sheaf.content.html_lines import Line, split_lines


def diff_lines(old_lines: list[Line], new_lines: list[Line]) -> Diff:
    blocks: list[DiffBlock] = []
    old_texts, new_texts = [line.text for line in old_lines], [line.text for line in new_lines]
    for old, new in align_lines(old_texts, new_texts):
        blocks += _diff_group(old_lines[old.start : old.stop], new_lines[new.start : new.stop])
    return Diff(blocks, _count_words_in(blocks, "insert"), _count_words_in(blocks, "delete"))


def count_changed_words(old_text: str, new_text: str) -> tuple[int, int]:
    """Returns the numbers of added and of removed words."""
    diff = diff_lines(split_lines(old_text), split_lines(new_text))
    return diff.added_word_count, diff.removed_word_count


def _count_words_in(blocks: list[DiffBlock], operation: Operation) -> int:
    texts = (
        segment.text
        for block in blocks
        for segment in block.segments
        if segment.operation == operation
    )
    return count_words("\n".join(texts))


def _diff_group(old_lines: list[Line], new_lines: list[Line]) -> list[DiffBlock]:
    if not old_lines:
        return [_create_whole_line_block(line, "insert") for line in new_lines]
    if not new_lines:
        return [_create_whole_line_block(line, "delete") for line in old_lines]
    if old_lines == new_lines:
        return [_create_whole_line_block(line, "equal") for line in new_lines]
    return list(_generate_edited_blocks(old_lines, new_lines))


def _create_whole_line_block(line: Line, operation: Operation) -> DiffBlock:
    return DiffBlock([Segment(operation, line.text)], line.style, line_break=operation)


def _generate_edited_blocks(old_lines: list[Line], new_lines: list[Line]) -> Iterator[DiffBlock]:
    has_marks = any(line.runs for line in old_lines + new_lines)
    old_marks = list_character_marks(old_lines) if has_marks else []
    new_marks = list_character_marks(new_lines) if has_marks else []
    old_index = new_index = old_offset = new_offset = 0
    segments: list[Segment] = []
    format_changes: list[FormatChange] = []

    for segment in _split_segments_at_line_breaks(old_lines, new_lines):
        operation, text = segment
        if text == "\n":
            yield _create_edited_block(
                segments, format_changes, operation, old_lines[old_index], new_lines[new_index]
            )
            segments, format_changes = [], []
            old_index += operation != "insert"
            new_index += operation != "delete"
        else:
            segments.append(segment)
            if has_marks and operation == "equal":
                format_changes += find_format_changes(
                    text,
                    old_marks[old_offset : old_offset + len(text)],
                    new_marks[new_offset : new_offset + len(text)],
                )
        old_offset += len(text) if operation != "insert" else 0
        new_offset += len(text) if operation != "delete" else 0


def _split_segments_at_line_breaks(old_lines: list[Line], new_lines: list[Line]) -> list[Segment]:
    """Returns the word diff, with each line break, also the final one, as its own segment."""
    segments = diff_words(
        "\n".join(line.text for line in old_lines), "\n".join(line.text for line in new_lines)
    )
    if len(old_lines) > 1 or len(new_lines) > 1:
        segments = [
            Segment(operation, part)
            for operation, text in segments
            for part in re.findall(r"\n|[^\n]+", text)
        ]
    return [*segments, Segment("equal", "\n")]


def _create_edited_block(
    segments: list[Segment],
    format_changes: list[FormatChange],
    line_break: Operation,
    old_line: Line,
    new_line: Line,
) -> DiffBlock:
    operations = {segment.operation for segment in segments}
    style = old_line.style if operations == {"delete"} else new_line.style
    has_new_style = "equal" in operations and is_restyled(old_line.style, new_line.style)
    old_style = old_line.style if has_new_style else None
    return DiffBlock(segments, style, line_break, old_style, tuple(format_changes))
