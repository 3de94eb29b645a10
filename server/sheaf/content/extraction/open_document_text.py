"""Extracts text from OpenDocument files."""

from collections.abc import Iterator

from sheaf.content.office_package import (
    Element,
    OfficePackage,
    get_attribute,
    get_local_name,
    remove_elements,
)
from sheaf.content.tracked_changes import accept_open_document_changes

CHARACTERS_BY_ELEMENT = {"s": " ", "tab": "\t", "line-break": "\n"}
PARAGRAPH_ELEMENTS = ("p", "h")
# Elements inside a paragraph whose own paragraphs are separate lines.
NESTED_CONTAINERS = ("note", "annotation", "frame", "custom-shape", "g", *PARAGRAPH_ELEMENTS)
IGNORED_ELEMENTS = ("binary-data", "ruby-text", "page-number", "page-count", "sheet-name")


def read_spans(element: Element) -> Iterator[str]:
    yield element.text or ""
    for child in element:
        name = get_local_name(child)
        if name in CHARACTERS_BY_ELEMENT:
            yield CHARACTERS_BY_ELEMENT[name]
        elif name not in NESTED_CONTAINERS:
            yield from read_spans(child)
        yield child.tail or ""


def read_lines(element: Element, is_spreadsheet: bool) -> Iterator[str]:
    name = get_local_name(element)
    child_lines = (line for child in element for line in read_lines(child, is_spreadsheet))
    if name in PARAGRAPH_ELEMENTS:
        yield "".join(read_spans(element))
    if is_spreadsheet and name == "table":
        yield get_attribute(element, "name") or ""
    if is_spreadsheet and name == "table-row":
        yield "\t".join(filter(None, child_lines))
    else:
        yield from child_lines


def read_open_document(package: OfficePackage) -> Iterator[str]:
    content = package.parse_part("content.xml")
    is_spreadsheet = content.find("{*}body/{*}spreadsheet") is not None
    sections = content.findall("{*}body")
    # Headers and footers are in the master pages. Those of a presentation hold only prompts.
    if package.has_part("styles.xml") and content.find("{*}body/{*}presentation") is None:
        master_pages = package.parse_part("styles.xml").iterfind("{*}master-styles/*/*")
        sections[:0] = [part for part in master_pages if get_attribute(part, "display") != "false"]
    for section in sections:
        accept_open_document_changes(section)
        remove_elements(section, *IGNORED_ELEMENTS)
        # In a spreadsheet an annotation is a cell's note; elsewhere it is a review comment.
        if not is_spreadsheet:
            remove_elements(section, "annotation")
        yield from read_lines(section, is_spreadsheet)
