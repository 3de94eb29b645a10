"""Extracts text from DOCX and PPTX files, and from the drawings that all OOXML formats share."""

from collections.abc import Iterator

from sheaf.content.office_package import (
    Element,
    OfficePackage,
    get_attribute,
    get_local_name,
    remove_elements,
)
from sheaf.content.tracked_changes import accept_word_changes

CHARACTERS_BY_ELEMENT = {"tab": "\t", "ptab": "\t", "br": "\n", "cr": "\n", "noBreakHyphen": "-"}
# Tab stops, phonetic guides, and the second copy of a text box that Word writes for old readers.
IGNORED_ELEMENTS = ("tabs", "tabLst", "rt", "rPh", "Fallback")
DRAWING_KINDS = ("drawing", "chart", "diagramData", "chartUserShapes")


def read_paragraphs(root: Element) -> Iterator[str]:
    """Yields a line per paragraph. A paragraph's text boxes follow it."""
    remove_elements(root, *IGNORED_ELEMENTS)
    for paragraph in root.iter("{*}p"):
        yield "".join(read_runs(paragraph))


def read_runs(element: Element) -> Iterator[str]:
    for child in element:
        name = get_local_name(child)
        if name == "t":
            yield child.text or ""
        elif name in CHARACTERS_BY_ELEMENT:
            yield CHARACTERS_BY_ELEMENT[name]
        elif name == "textpath":
            yield f" {child.get('string', '')} "
        elif name != "p":
            yield from read_runs(child)


def read_drawings(package: OfficePackage, part_name: str) -> Iterator[str]:
    """Yields the text of the shapes, charts and diagrams that `part_name` refers to."""
    drawing_parts = package.find_related_parts(part_name, *DRAWING_KINDS)
    # The loop also visits the parts that it appends, such as a chart inside a drawing.
    for drawing_part in drawing_parts:
        nested_parts = package.find_related_parts(drawing_part, *DRAWING_KINDS)
        drawing_parts.extend(part for part in nested_parts if part not in drawing_parts)
        root = package.parse_part(drawing_part)
        yield from read_paragraphs(root)
        yield from (label.text or "" for label in root.iterfind(".//{*}strCache/{*}pt/{*}v"))


def parse_word_part(package: OfficePackage, part_name: str) -> Element:
    root = package.parse_part(part_name)
    accept_word_changes(root)
    return root


def move_notes_into_body(package: OfficePackage, body: Element) -> None:
    """Puts a footnote after its paragraph, so on the same page, and endnotes at the end.

    A note whose reference was deleted is left out.
    """
    for kind in ("footnote", "endnote"):
        for part_name in package.find_related_parts(package.main_part, f"{kind}s"):
            notes = {
                get_attribute(note, "id"): note for note in parse_word_part(package, part_name)
            }
            for reference in body.findall(f".//{{*}}{kind}Reference"):
                note = notes.get(get_attribute(reference, "id"))
                if note is not None:
                    (reference if kind == "footnote" else body).append(note)


def read_docx(package: OfficePackage) -> Iterator[str]:
    main_part = package.main_part
    for part_name in package.find_related_parts(main_part, "header", "footer"):
        yield from read_paragraphs(parse_word_part(package, part_name))
    body = parse_word_part(package, main_part)
    remove_elements(body, *IGNORED_ELEMENTS)
    move_notes_into_body(package, body)
    yield from read_paragraphs(body)
    yield from read_drawings(package, main_part)


def read_pptx(package: OfficePackage) -> Iterator[str]:
    relationships = package.read_relationships(package.main_part)
    for slide in package.parse_part(package.main_part).iterfind("{*}sldIdLst/{*}sldId"):
        slide_part = relationships[get_attribute(slide, "id") or ""].part_name
        yield from read_paragraphs(package.parse_part(slide_part))
        yield from read_drawings(package, slide_part)
        for notes_part in package.find_related_parts(slide_part, "notesSlide"):
            notes = package.parse_part(notes_part)
            remove_elements(notes, "fld")
            yield from read_paragraphs(notes)
