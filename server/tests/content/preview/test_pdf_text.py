import pytest

from sheaf.content.preview.pages import split_into_pages
from sheaf.content.preview.pdf_document import open_pdf
from sheaf.content.preview.pdf_text import locate_ranges, read_pages
from tests.support.sample_files import (
    build_pdf,
    build_scanned_pdf,
    create_pdf,
    extract_file_text,
    write_file,
)


async def test_word_hyphenated_at_line_end_is_joined():
    assert (
        await extract_file_text("a.pdf", build_pdf("surpris-\ningly good")) == "surprisingly good"
    )


async def test_hyphen_before_capital_at_line_end_is_kept():
    assert await extract_file_text("a.pdf", build_pdf("Baden-\nBaden")) == "Baden-Baden"


async def test_nul_is_removed():
    text = await extract_file_text("a.pdf", build_pdf("Signed \x00copy"))
    assert text.split() == ["Signed", "copy"]


async def test_form_field_value_is_extracted():
    content = b"""%PDF-1.4
    1 0 obj <</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[4 0 R]>>>> endobj
    2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
    3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 600 800]/Annots[4 0 R]>> endobj
    4 0 obj <</Subtype/Widget/FT/Tx/T(name)/V(Harbor Logistics)/Rect[60 700 300 720]>> endobj
    trailer <</Root 1 0 R>>"""
    assert (await extract_file_text("a.pdf", content)).strip() == "Harbor Logistics"


async def test_pdf_with_only_an_owner_password_is_read():
    pdf = create_pdf("Printing is restricted")
    pdf.set_encryption(owner_password="owner")
    assert await extract_file_text("a.pdf", bytes(pdf.output())) == "Printing is restricted"


@pytest.mark.parametrize("stamp_text", ["", "Scanned by the office copier"])
def test_only_the_scanned_page_needs_ocr(tmp_path, stamp_text):
    path = write_file(tmp_path, "a.pdf", build_scanned_pdf("Typed", "Scanned", stamp_text))
    assert [page.needs_ocr for page in read_pages(path)] == [False, True]


def test_rotated_page_has_its_displayed_size(tmp_path):
    [page] = read_pages(write_file(tmp_path, "a.pdf", build_pdf("Text", rotation=90)))
    assert (page.width, page.height) == (800, 600)


@pytest.mark.parametrize(
    ("rotation", "expected_corner"), [(0, (0.1, 0.11)), (90, (0.87, 0.1)), (180, (0.8, 0.87))]
)
def test_rectangle_follows_page_rotation(tmp_path, rotation, expected_corner):
    path = write_file(tmp_path, "a.pdf", build_pdf("Tender closes", rotation=rotation))
    with open_pdf(path) as document:
        [[rectangle]] = locate_ranges(document, 1, [(0, 6)])
    assert (rectangle.x, rectangle.y) == pytest.approx(expected_corner, abs=0.01)


def test_range_over_a_line_break_has_a_rectangle_per_line(tmp_path):
    path = write_file(tmp_path, "a.pdf", build_pdf("notice\nperiod"))
    with open_pdf(path) as document:
        [rectangles] = locate_ranges(document, 1, [(0, len("notice\nperiod"))])
    assert len(rectangles) == 2


def test_text_is_split_where_preview_pages_start_despite_repeated_headers():
    pages = split_into_pages(
        "Acme\nOne two three.\nFour five six.",
        ["Acme\nOne two\nthree. 1", "Acme\nFour five six. 2"],
    )
    assert pages == ["Acme\nOne two three.\n", "Four five six."]


def test_blank_preview_page_gets_no_text():
    assert split_into_pages("One Two", ["One", "", "Two", ""]) == ["One ", "", "Two", ""]
