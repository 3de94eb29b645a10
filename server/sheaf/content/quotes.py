"""Locates a comment's quote in a text, and replaces it inside rich text."""

import html
import os.path
import re
from collections.abc import Iterator

from sheaf.content.diff.words import diff_words
from sheaf.content.html_lines import MARKS_BY_TAG
from sheaf.content.rich_text import sanitize_html

# The sanitizer writes every attribute value in double quotes and escapes "<" in text.
TAG_OR_TEXT = re.compile(r'</?(?P<tag>[a-z0-9]+)(?:[^">]|"[^"]*")*>|[^<]+')
WHITESPACE = re.compile(r"\s+")


def collapse_whitespace(text: str) -> str:
    return WHITESPACE.sub(" ", text)


def find_quote(text: str, quote: str, prefix: str = "", suffix: str = "") -> tuple[int, int] | None:
    """Returns the offsets of `quote` in `text`, where any run of whitespace matches any other.

    Of several occurrences, it returns the one whose surroundings best match `prefix` and `suffix`,
    the text that preceded and followed the quote when it was selected.
    """
    if not quote.strip():
        return None
    pattern = r"\s+".join(re.escape(word) for word in quote.split())
    reversed_prefix = collapse_whitespace(prefix).rstrip()[::-1]
    stripped_suffix = collapse_whitespace(suffix).lstrip()
    context_length = 2 * max(len(prefix), len(suffix))

    def score_context(span: tuple[int, int]) -> int:
        start, end = span
        before = collapse_whitespace(text[max(start - context_length, 0) : start]).rstrip()
        after = collapse_whitespace(text[end : end + context_length]).lstrip()
        return len(os.path.commonprefix([before[::-1], reversed_prefix])) + len(
            os.path.commonprefix([after, stripped_suffix])
        )

    spans = [match.span() for match in re.finditer(pattern, text)]
    # "5 days" is not a quote of "45 days" unless the selection itself began inside the word.
    if not (prefix[-1:].isalnum() or suffix[:1].isalnum()):
        spans = [span for span in spans if not any(_is_inside_word(text, edge) for edge in span)]
    return max(spans, key=score_context, default=None)


def _is_inside_word(text: str, offset: int) -> bool:
    """Applies to cased letters and digits, which leaves out scripts that have no spaces."""
    neighbors = text[offset - 1 : offset + 1]
    return len(neighbors) == 2 and all(
        character.isdigit() or character.lower() != character.upper() for character in neighbors
    )


def replace_quote(
    content_html: str, quote: str, replacement: str, prefix: str = "", suffix: str = ""
) -> str | None:
    """Returns the sanitized `content_html` with `quote` replaced, or None if it is absent.

    Only the words that differ are rewritten, so the others keep their formatting, and a new word
    takes the formatting of the word that it replaces.
    """
    sources, characters = zip(*_split_characters(content_html), ("", ""), strict=True)
    # Indexes into `sources` of the items that contribute a character to the text.
    indexes = [index for index, character in enumerate(characters) if character]
    text = "".join(characters)
    span = find_quote(text, quote, prefix, suffix)
    if span is None:
        return None

    output = list(sources)
    offset = insertion_offset = span[0]
    for operation, segment_text in diff_words(text[span[0] : span[1]], replacement.strip()):
        if operation == "insert":
            markup = html.escape(segment_text, quote=False).replace("\n", "<br>")
            is_before_quote = offset == span[0]
            existing = output[indexes[insertion_offset]]
            output[indexes[insertion_offset]] = (
                markup + existing if is_before_quote else existing + markup
            )
            continue
        end = offset + len(segment_text)
        insertion_offset = offset if operation == "delete" else end - 1
        if operation == "delete":
            for index in indexes[offset:end]:
                output[index] = ""
        offset = end
    return sanitize_html("".join(output))


def _split_characters(content_html: str) -> Iterator[tuple[str, str]]:
    """Yields (markup, character) pairs. A run of block tags counts as one line break."""
    is_at_line_start = True
    for match in TAG_OR_TEXT.finditer(content_html):
        if match["tag"] is None:
            is_at_line_start = False
            for character in html.unescape(match[0]):
                yield html.escape(character, quote=False), character
        elif match["tag"] in MARKS_BY_TAG or is_at_line_start:
            yield match[0], ""
        else:
            is_at_line_start = True
            # The empty item carries the line break, so that text inserted there stays in the block.
            yield "", "\n"
            yield match[0], ""
