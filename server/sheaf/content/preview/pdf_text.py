"""Reads the text layer of a PDF, and locates ranges of that text on the page."""

import ctypes
from collections.abc import Iterator
from contextlib import closing
from pathlib import Path

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
import regex

from sheaf.content.extraction.cleaning import INVALID_CHARACTER_PATTERN, clean_text
from sheaf.content.file_limits import check_page_count
from sheaf.content.preview.pages import Page, Rectangle
from sheaf.content.preview.pdf_document import convert_to_rectangle, iterate_annotations, open_pdf

RIGHT_TO_LEFT_SPAN_PATTERN = regex.compile(
    r"[\p{bc=R}\p{bc=AL}][^\p{bc=L}\n]*[\p{bc=R}\p{bc=AL}]\p{M}*"
)
LINE_END_HYPHENS = ("\x02", "\ufffe")
# A scanner often stamps a line of real text on a page that is otherwise one image.
MAX_SCAN_TEXT_LENGTH = 300
MIN_SCAN_IMAGE_COVERAGE = 0.25


def read_characters(text_page: pdfium.PdfTextPage) -> list[str]:
    """Returns the text of each pdfium character index: one character, or "" to omit it."""
    handle = text_page.raw
    codes = [
        pdfium_c.FPDFText_GetUnicode(handle, index) for index in range(text_page.count_chars())
    ]
    characters = [chr(code) if code <= 0x10FFFF else "" for code in codes]
    for index, character in enumerate(characters):
        if character.isprintable() or character in "\n\t":
            continue
        following = "".join(characters[index + 1 : index + 2])
        if character in LINE_END_HYPHENS:
            characters[index] = "" if following.islower() else "-"
        elif "\ud800" <= character < "\udc00" <= following <= "\udfff":
            pair = (character + following).encode("utf-16", "surrogatepass")
            characters[index] = pair.decode("utf-16")
        elif character == "\r" or INVALID_CHARACTER_PATTERN.match(character):
            characters[index] = ""
    return characters


def read_text(text_page: pdfium.PdfTextPage) -> tuple[str, list[int]]:
    """Returns the text in reading order, and the pdfium index of each of its characters."""
    characters = read_characters(text_page)
    indexes = [index for index, character in enumerate(characters) if character]
    # pdfium orders the letters of a right-to-left word, but may list the words from the left.
    for span in RIGHT_TO_LEFT_SPAN_PATTERN.finditer("".join(characters)):
        start, end = span.span()
        if text_page.get_charbox(indexes[start])[0] < text_page.get_charbox(indexes[end - 1])[0]:
            words = reversed(list(regex.finditer(r"\S+|\s+", span[0])))
            indexes[start:end] = [
                indexes[start + offset] for word in words for offset in range(*word.span())
            ]
    return "".join(characters[index] for index in indexes), indexes


def read_form_values(page: pdfium.PdfPage) -> Iterator[str]:
    for annotation in iterate_annotations(page):
        is_widget = pdfium_c.FPDFAnnot_GetSubtype(annotation) == pdfium_c.FPDF_ANNOT_WIDGET
        value_type = pdfium_c.FPDFAnnot_GetValueType(annotation, b"V")
        if is_widget and value_type == pdfium_c.FPDF_OBJECT_STRING:
            byte_count = pdfium_c.FPDFAnnot_GetStringValue(annotation, b"V", None, 0)
            buffer = (ctypes.c_ushort * (byte_count // 2))()
            pdfium_c.FPDFAnnot_GetStringValue(annotation, b"V", buffer, byte_count)
            yield clean_text(bytes(buffer).decode("utf-16-le", "replace"))


def is_scanned(page: pdfium.PdfPage, text: str) -> bool:
    if not text.strip():
        # Text drawn as outlines has no image, and needs OCR too.
        return bool(pdfium_c.FPDFPage_CountObjects(page))
    if len(text) > MAX_SCAN_TEXT_LENGTH:
        return False
    images = page.get_objects(filter=[pdfium_c.FPDF_PAGEOBJ_IMAGE])
    rectangles = (convert_to_rectangle(page, image.get_bounds()) for image in images)
    return sum(box.width * box.height for box in rectangles) >= MIN_SCAN_IMAGE_COVERAGE


def read_page(document: pdfium.PdfDocument, page_index: int) -> Page:
    with closing(document[page_index]) as page:
        text, _ = read_text(page.get_textpage())
        width, height = page.get_size()
        full_text = "\n".join([text, *filter(None, read_form_values(page))])
        return Page(width, height, full_text, is_scanned(page, text))


def read_pages(path: Path) -> list[Page]:
    with open_pdf(path) as document:
        check_page_count(len(document))
        return [read_page(document, index) for index in range(len(document))]


def get_text_rectangles(
    text_page: pdfium.PdfTextPage, first_index: int = 0, character_count: int = -1
) -> list[Rectangle]:
    return [
        convert_to_rectangle(text_page.page, text_page.get_rect(index))
        for index in range(text_page.count_rects(first_index, character_count))
    ]


def locate_ranges(
    document: pdfium.PdfDocument, page_number: int, ranges: list[tuple[int, int]]
) -> list[list[Rectangle]]:
    """Returns the rectangles of each (start, end) range of `Page.text`."""
    with closing(document[page_number - 1]) as page:
        text_page = page.get_textpage()
        _, indexes = read_text(text_page)
        # A range in a form field's value lies past the text layer and has no rectangle.
        selections = (sorted(indexes[start:end]) for start, end in ranges)
        return [
            get_text_rectangles(text_page, selected[0], selected[-1] - selected[0] + 1)
            if selected
            else []
            for selected in selections
        ]
