"""Extracts text from text, HTML and email files."""

import email
import email.policy
import re
from collections.abc import Iterable, Iterator
from email.message import MIMEPart

from charset_normalizer import from_bytes
from lxml import etree

from sheaf.content.extraction.cleaning import clean_text
from sheaf.content.file_limits import UnreadableFileError

# Unless "ascii" is a candidate, charset-normalizer does not stop at valid UTF-8.
UNICODE_ENCODINGS = ("ascii", "utf_8", "utf_16", "utf_32")
INVISIBLE_TAGS = ("script", "style", "template", "xml")
BLOCK_TAGS = (
    *("address", "article", "aside", "blockquote", "br", "button", "caption", "dd", "details"),
    *("div", "dt", "figcaption", "footer", "h1", "h2", "h3", "h4", "h5", "h6", "header", "hr"),
    *("legend", "li", "main", "nav", "option", "p", "pre", "row", "section", "summary", "title"),
    "tr",
)
CELL_TAGS = ("td", "th", "cell")
EMAIL_HEADERS = ("Subject", "From", "To", "Cc", "Date")
WHITESPACE_PATTERN = re.compile(r"\s+")


def decode_text(content: bytes, encodings: list[str]) -> str:
    best_match = from_bytes(content, cp_isolation=[*UNICODE_ENCODINGS, *encodings]).best()
    if best_match is None:
        raise UnreadableFileError("unknown_encoding", f"content is in none of {encodings}")
    return clean_text(str(best_match))


def join_lines(lines: Iterable[str]) -> str:
    return "\n".join(filter(None, (line.strip() for line in lines)))


def convert_html_to_text(html: str) -> str:
    parser = etree.HTMLParser(
        encoding="utf-8", remove_comments=True, remove_pis=True, huge_tree=True
    )
    root = etree.fromstring(html.encode(errors="replace"), parser)
    if root is None:
        return ""
    etree.strip_elements(root, *INVISIBLE_TAGS, with_tail=False)
    preformatted_elements = {element for pre in root.iter("pre") for element in pre.iter()}
    for element in root.iter():
        if element not in preformatted_elements:
            element.text = WHITESPACE_PATTERN.sub(" ", element.text or "")
        if element.getparent() not in preformatted_elements:
            element.tail = WHITESPACE_PATTERN.sub(" ", element.tail or "")
    for element in root.iter(*BLOCK_TAGS):
        element.text = f"\n{element.text or ''}"
        element.tail = f"\n{element.tail or ''}"
    for element in root.iter(*CELL_TAGS):
        element.tail = "\t"
    return join_lines("".join(root.itertext()).split("\n"))


def read_message(message: MIMEPart) -> Iterator[str]:
    yield "\n".join(f"{name}: {message[name]}" for name in EMAIL_HEADERS if message[name])
    body = message.get_body(("plain", "html"))
    if body is not None:
        body.set_param("charset", body.get_content_charset("utf-8"))
        text = clean_text(body.get_content())
        yield convert_html_to_text(text) if body.get_content_subtype() == "html" else text.strip()
    for attachment in message.iter_attachments():
        if attachment.get_content_type() == "message/rfc822":
            yield from read_message(attachment.get_content())
        elif file_name := attachment.get_filename():
            yield f"Attachment: {file_name}"
        elif attachment.get_content_type() == "text/plain":
            yield attachment.get_content()


def convert_email_to_text(content: bytes) -> str:
    message = email.message_from_bytes(content, policy=email.policy.default)
    return "\n\n".join(filter(None, read_message(message)))
