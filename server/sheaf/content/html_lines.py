"""Splits sanitized HTML into lines of text that keep their block type and inline marks."""

import re
from dataclasses import dataclass, field, replace
from html.parser import HTMLParser
from typing import Literal

BlockKind = Literal[
    "paragraph", "heading", "bullet_item", "numbered_item", "task_item", "quote", "code", "cell"
]
Mark = Literal["bold", "italic", "underline", "strike", "code", "link"]

MARKS_BY_TAG: dict[str, Mark] = {
    "a": "link",
    "b": "bold",
    "code": "code",
    "del": "strike",
    "em": "italic",
    "i": "italic",
    "s": "strike",
    "strong": "bold",
    "u": "underline",
}
KINDS_BY_TAG: dict[str, BlockKind] = {
    "blockquote": "quote",
    "pre": "code",
    "td": "cell",
    "th": "cell",
}
HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
VOID_TAGS = {"br", "hr"}
COLLAPSIBLE_WHITESPACE = re.compile(r"[ \t\n\r\f]{2,}|[\t\n\r\f]")


@dataclass(frozen=True, slots=True)
class BlockStyle:
    kind: BlockKind = "paragraph"
    # The heading level, or the nesting depth of a list item, from 1.
    level: int = 0
    item_number: int | None = None
    is_checked: bool | None = None


@dataclass(frozen=True, slots=True)
class TextRun:
    """Text with uniform marks. A link's value is its target; other marks have an empty value."""

    text: str
    marks: dict[Mark, str]


@dataclass(frozen=True, slots=True)
class Line:
    text: str
    style: BlockStyle = BlockStyle()
    # Empty when the line has no marks.
    runs: tuple[TextRun, ...] = ()


@dataclass(slots=True)
class _OpenElement:
    tag: str = ""
    style: BlockStyle = field(default_factory=BlockStyle)
    marks: dict[Mark, str] = field(default_factory=dict)
    list_depth: int = 0
    next_item_number: int = 1


class _LineParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.lines: list[Line] = []
        self._stack = [_OpenElement()]
        self._runs: list[TextRun] = []

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag not in MARKS_BY_TAG:
            self.end_line()
        if tag not in VOID_TAGS:
            attributes = {name: value or "" for name, value in attrs}
            self._stack.append(_open_element(tag, attributes, self._stack[-1]))

    def handle_endtag(self, tag: str) -> None:
        if tag not in MARKS_BY_TAG:
            self.end_line()
        if self._stack[-1].tag == tag:
            self._stack.pop()

    def handle_data(self, data: str) -> None:
        if self._stack[-1].style.kind != "code":
            self._append_text(data)
            return
        for index, code_line in enumerate(data.split("\n")):
            if index > 0:
                self.end_line()
            self._append_text(code_line)

    def end_line(self) -> None:
        runs, self._runs = self._runs, []
        text = "".join(run.text for run in runs).rstrip()
        if text:
            marked_runs = tuple(runs) if any(run.marks for run in runs) else ()
            self.lines.append(Line(text, self._stack[-1].style, marked_runs))

    def _append_text(self, source_text: str) -> None:
        text = COLLAPSIBLE_WHITESPACE.sub(" ", source_text)
        if not self._runs or self._runs[-1].text.endswith(" "):
            text = text.lstrip(" ")
        if text:
            self._runs.append(TextRun(text, self._stack[-1].marks))


def _open_element(tag: str, attributes: dict[str, str], parent: _OpenElement) -> _OpenElement:
    element = _OpenElement(tag, parent.style, parent.marks, parent.list_depth)
    if tag in MARKS_BY_TAG:
        element.marks = {**parent.marks, MARKS_BY_TAG[tag]: attributes.get("href", "")}
    elif tag in HEADING_TAGS:
        element.style = BlockStyle("heading", level=int(tag[1]))
    elif tag in KINDS_BY_TAG:
        element.style = BlockStyle(KINDS_BY_TAG[tag])
    elif tag in ("ol", "ul"):
        element.list_depth += 1
        if re.fullmatch(r"[0-9]{1,9}", attributes.get("start", "")):
            element.next_item_number = int(attributes["start"])
    elif tag == "li":
        element.style = _get_item_style(attributes, parent)
        parent.next_item_number += 1
    return element


def _get_item_style(attributes: dict[str, str], parent_list: _OpenElement) -> BlockStyle:
    style = BlockStyle("bullet_item", level=max(parent_list.list_depth, 1))
    if attributes.get("data-type") == "taskItem":
        return replace(style, kind="task_item", is_checked=attributes.get("data-checked") == "true")
    if parent_list.tag == "ol":
        return replace(style, kind="numbered_item", item_number=parent_list.next_item_number)
    return style


def parse_lines(html: str) -> list[Line]:
    """Returns the non-empty lines of the sanitized `html`, in document order."""
    parser = _LineParser()
    parser.feed(html)
    parser.close()
    parser.end_line()
    return parser.lines


def split_lines(plain_text: str) -> list[Line]:
    """Returns the non-empty lines of `plain_text` as paragraphs."""
    return [Line(text) for text in plain_text.splitlines() if text.strip()]
