"""The values that a diff returns."""

from dataclasses import dataclass
from typing import Literal, NamedTuple

from sheaf.content.html_lines import BlockStyle, Mark

Operation = Literal["equal", "insert", "delete"]


class Segment(NamedTuple):
    operation: Operation
    text: str


@dataclass(frozen=True, slots=True)
class FormatChange:
    """A mark that differs on unchanged `text`. A value of None means that the mark is absent."""

    mark: Mark
    text: str
    old_value: str | None
    new_value: str | None


@dataclass(slots=True)
class DiffBlock:
    segments: list[Segment]
    style: BlockStyle
    # Which of the two texts have a line break after this block.
    line_break: Operation
    # Set only when the block's type, level or check mark changed.
    old_style: BlockStyle | None = None
    format_changes: tuple[FormatChange, ...] = ()


@dataclass(frozen=True, slots=True)
class Diff:
    blocks: list[DiffBlock]
    added_word_count: int
    removed_word_count: int
