"""Sanitizes rich text and derives its plain text."""

import nh3

from sheaf.content.html_lines import parse_lines

INLINE_TAGS = {"a", "b", "br", "code", "del", "em", "i", "s", "strong", "u"}
BLOCK_TAGS = {"blockquote", "div", "h1", "h2", "h3", "h4", "h5", "h6", "hr", "p", "pre"}
LIST_TAGS = {"li", "ol", "ul"}
TABLE_TAGS = {"table", "tbody", "td", "tfoot", "th", "thead", "tr"}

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


def sanitize_html(html: str) -> str:
    return _CLEANER.clean(html)


def extract_plain_text(html: str) -> str:
    """Returns one line per non-empty block of the sanitized `html`."""
    return "\n".join(line.text for line in parse_lines(html))
