"""Sanitizes rich text and derives its plain text."""

from html.parser import HTMLParser

import nh3

from sheaf.content.html_lines import parse_lines

MAX_NESTING_DEPTH = 200

INLINE_TAGS = {"a", "b", "br", "code", "del", "em", "i", "s", "strong", "u"}
BLOCK_TAGS = {"blockquote", "div", "h1", "h2", "h3", "h4", "h5", "h6", "hr", "p", "pre"}
LIST_TAGS = {"li", "ol", "ul"}
TABLE_TAGS = {"table", "tbody", "td", "tfoot", "th", "thead", "tr"}
TAGS_WITHOUT_REQUIRED_END = {"br", "col", "hr", "img", "input", "li", "p", "td", "th", "tr", "wbr"}

# Covers the schema in the app's src/editor/page/extensions.js. There are no images, so that
# opening a document never contacts another host.
_CLEANER = nh3.Cleaner(
    tags=INLINE_TAGS | BLOCK_TAGS | LIST_TAGS | TABLE_TAGS,
    clean_content_tags={"iframe", "noscript", "script", "style", "template", "title"},
    attributes={
        "*": set(),
        "a": {"href"},
        "ol": {"start"},
        "td": {"colspan", "rowspan"},
        "th": {"colspan", "rowspan"},
    },
    tag_attribute_values={
        "ol": {"type": {"1", "a", "A", "i", "I"}},
        "ul": {"data-type": {"taskList"}},
        "li": {"data-type": {"taskItem"}, "data-checked": {"true", "false"}},
    },
    url_schemes={"http", "https", "mailto", "tel"},
    url_relative="deny",
    link_rel="noopener noreferrer nofollow",
)


class NestingError(ValueError):
    pass


class _NestingChecker(HTMLParser):
    """Refuses deep nesting, for which the sanitizer's parser takes quadratic time."""

    def __init__(self) -> None:
        super().__init__()
        self._open_tags: list[str] = []

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag not in TAGS_WITHOUT_REQUIRED_END:
            self._open_tags.append(tag)
        if len(self._open_tags) > MAX_NESTING_DEPTH:
            raise NestingError(f"<{tag}> is nested deeper than {MAX_NESTING_DEPTH} elements")

    def handle_endtag(self, tag: str) -> None:
        if tag in self._open_tags:
            while self._open_tags.pop() != tag:
                pass


def sanitize_html(html: str) -> str:
    # HTMLParser raises on an overlong character reference and on an unknown marked section.
    _NestingChecker().feed(html.replace("&", " ").replace("<![", "<! ["))
    sanitized_html = _CLEANER.clean(html)
    # The sanitizer's parser nests what the checker does not, such as `<div/>` and misnested tags.
    _NestingChecker().feed(sanitized_html)
    return sanitized_html


def extract_plain_text(html: str) -> str:
    """Returns one line per non-empty block of the sanitized `html`."""
    return "\n".join(line.text for line in parse_lines(html))
