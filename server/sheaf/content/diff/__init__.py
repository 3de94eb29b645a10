"""Word-by-word comparison of two texts: lines are aligned first, then the words inside them."""

from sheaf.content.diff.blocks import count_changed_words, diff_lines
from sheaf.content.diff.results import Diff, DiffBlock, FormatChange, Operation, Segment

__all__ = [
    "Diff",
    "DiffBlock",
    "FormatChange",
    "Operation",
    "Segment",
    "count_changed_words",
    "diff_lines",
]
