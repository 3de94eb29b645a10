from pydantic import Field

from sheaf.content.diff import Operation
from sheaf.content.html_lines import BlockKind, Mark
from sheaf.schemas.common import Schema
from sheaf.schemas.version_history import VersionSummary


class DiffSegment(Schema):
    operation: Operation
    text: str


class DiffBlockStyle(Schema):
    kind: BlockKind
    level: int = Field(description="The heading level, or the nesting depth of a list item")
    item_number: int | None
    is_checked: bool | None


class DiffFormatChange(Schema):
    """A mark that differs on unchanged text. A link's value is its target; null means absent."""

    mark: Mark
    text: str
    old_value: str | None
    new_value: str | None


class DiffBlock(Schema):
    segments: list[DiffSegment]
    style: DiffBlockStyle
    old_style: DiffBlockStyle | None = Field(description="Set only when the style changed")
    format_changes: list[DiffFormatChange]
    line_break: Operation = Field(description="Which versions have a line break after the block")


class VersionDiff(Schema):
    from_version: VersionSummary
    to_version: VersionSummary
    can_compare_text: bool
    is_identical: bool = Field(description="Whether both have the same HTML or the same file")
    blocks: list[DiffBlock] = Field(default_factory=list)
    added_word_count: int = 0
    removed_word_count: int = 0
