"""Decides which lines of the old text became which lines of the new text."""

from collections import Counter
from collections.abc import Iterator
from typing import NamedTuple

from sheaf.content.diff.matching import find_matches
from sheaf.content.diff.words import get_token_keys, split_tokens

# Two lines are related when they share this fraction of the shorter line's words.
MIN_SHARED_WORD_FRACTION = 0.5
MAX_UNCUT_LINE_COUNT = 40


class LineGroup(NamedTuple):
    """Indexes of corresponding lines. One range is empty for a deleted or an inserted line."""

    old: range
    new: range


def align_lines(old_lines: list[str], new_lines: list[str]) -> Iterator[LineGroup]:
    """Yields groups that cover both lists in order."""
    old_end = new_end = 0
    for old_start, new_start, length in find_matches(old_lines, new_lines):
        gap = LineGroup(range(old_end, old_start), range(new_end, new_start))
        yield from _align_changed_lines(gap, old_lines, new_lines)
        old_end, new_end = old_start + length, new_start + length
        yield from _align_by_position(range(old_start, old_end), range(new_start, new_end))


def _align_changed_lines(
    gap: LineGroup, old_lines: list[str], new_lines: list[str]
) -> Iterator[LineGroup]:
    """Cuts a long gap at similar lines, since aligning its words at once takes quadratic time."""
    while len(gap.old) + len(gap.new) > MAX_UNCUT_LINE_COUNT:
        similar_pair = _find_similar_pair(gap, old_lines, new_lines)
        if similar_pair is None:
            break
        old_index, new_index = similar_pair
        skipped = LineGroup(range(gap.old.start, old_index), range(gap.new.start, new_index))
        yield from _align_by_words(skipped, old_lines, new_lines)
        yield LineGroup(range(old_index, old_index + 1), range(new_index, new_index + 1))
        gap = LineGroup(range(old_index + 1, gap.old.stop), range(new_index + 1, gap.new.stop))
    yield from _align_by_words(gap, old_lines, new_lines)


def _align_by_words(
    gap: LineGroup, old_lines: list[str], new_lines: list[str]
) -> Iterator[LineGroup]:
    old_end, new_end = gap.old.start, gap.new.start
    if gap.old and gap.new and len(gap.old) + len(gap.new) > 2:
        for group in _find_related_groups(gap, old_lines, new_lines):
            yield from _align_by_position(
                range(old_end, group.old.start), range(new_end, group.new.start)
            )
            yield group
            old_end, new_end = group.old.stop, group.new.stop
    yield from _align_by_position(range(old_end, gap.old.stop), range(new_end, gap.new.stop))


def _find_similar_pair(
    gap: LineGroup, old_lines: list[str], new_lines: list[str]
) -> tuple[int, int] | None:
    """Returns the indexes of the similar pair of lines that is nearest to the start of `gap`."""
    for skipped_count in range(MAX_UNCUT_LINE_COUNT):
        for old_offset in range(skipped_count + 1):
            old_index = gap.old.start + old_offset
            new_index = gap.new.start + skipped_count - old_offset
            if (
                old_index in gap.old
                and new_index in gap.new
                and _is_similar(old_lines[old_index].split(), new_lines[new_index].split())
            ):
                return old_index, new_index
    return None


def _is_similar(old_words: list[str], new_words: list[str]) -> bool:
    shared_word_count = sum(length for _, _, length in find_matches(old_words, new_words))
    return shared_word_count >= MIN_SHARED_WORD_FRACTION * max(len(old_words), len(new_words))


def _align_by_position(old: range, new: range) -> Iterator[LineGroup]:
    if len(old) == len(new):
        for offset in range(len(old)):
            yield LineGroup(old[offset : offset + 1], new[offset : offset + 1])
        return
    for offset in range(len(old)):
        yield LineGroup(old[offset : offset + 1], new[:0])
    for offset in range(len(new)):
        yield LineGroup(old[:0], new[offset : offset + 1])


def _find_related_groups(
    gap: LineGroup, old_lines: list[str], new_lines: list[str]
) -> list[LineGroup]:
    """Groups lines by their shared words. A split or a join gives a group of several lines."""
    old_words, old_line_indexes = _list_words(old_lines, gap.old)
    new_words, new_line_indexes = _list_words(new_lines, gap.new)
    shared_word_counts = Counter(
        (old_line_indexes[old_start + offset], new_line_indexes[new_start + offset])
        for old_start, new_start, length in find_matches(old_words, new_words)
        for offset in range(length)
    )
    old_word_counts, new_word_counts = Counter(old_line_indexes), Counter(new_line_indexes)
    groups: list[LineGroup] = []
    for (old_index, new_index), shared_word_count in shared_word_counts.items():
        shorter_word_count = min(old_word_counts[old_index], new_word_counts[new_index])
        if shared_word_count < MIN_SHARED_WORD_FRACTION * shorter_word_count:
            continue
        old_start, new_start = old_index, new_index
        if groups and (old_index in groups[-1].old or new_index in groups[-1].new):
            previous = groups.pop()
            old_start, new_start = previous.old.start, previous.new.start
        groups.append(LineGroup(range(old_start, old_index + 1), range(new_start, new_index + 1)))
    return groups


def _list_words(lines: list[str], indexes: range) -> tuple[list[str], list[int]]:
    """Returns the words of the lines at `indexes`, and the line index of each word."""
    words: list[str] = []
    line_indexes: list[int] = []
    for index in indexes:
        line_words = [key for key in get_token_keys(split_tokens(lines[index])) if key[0].isalnum()]
        words += line_words
        line_indexes += [index] * len(line_words)
    return words, line_indexes
