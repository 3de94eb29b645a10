import pytest

from tests.support.office_files import (
    REVISION,
    build_deletion,
    build_docx,
    build_odt,
    build_paragraph,
    build_pptx,
    build_run,
    build_text_row,
    build_xlsx,
    build_zip,
    read_zip,
)
from tests.support.sample_files import convert_file, extract_file_text

FOOTNOTE = f'<w:footnote w:id="2">{build_paragraph("Excluding tax")}</w:footnote>'
FOOTNOTE_REFERENCE = '<w:r><w:footnoteReference w:id="2"/></w:r>'


async def extract_docx(body, **related_parts):
    return await extract_file_text("a.docx", build_docx(body, **related_parts))


async def test_docx_word_split_across_runs_is_one_word():
    assert await extract_docx(f"<w:p>{build_run('indem')}{build_run('nity')}</w:p>") == "indemnity"


async def test_docx_includes_header_and_footer():
    text = await extract_docx(
        build_paragraph("Body"), header=build_paragraph("Top"), footer=build_paragraph("Bottom")
    )
    assert text == "Top\nBottom\nBody"


async def test_docx_footnote_follows_its_paragraph():
    body = f"<w:p>{build_run('Price')}{FOOTNOTE_REFERENCE}</w:p>{build_paragraph('Term')}"
    assert await extract_docx(body, footnotes=FOOTNOTE) == "Price\nExcluding tax\nTerm"


async def test_docx_footnote_with_deleted_reference_is_omitted():
    body = f"<w:p>{build_run('Price')}<w:del {REVISION}>{FOOTNOTE_REFERENCE}</w:del></w:p>"
    assert await extract_docx(body, footnotes=FOOTNOTE) == "Price"


async def test_docx_text_box_is_extracted_once():
    box = f"<w:txbxContent>{build_paragraph('Boxed')}</w:txbxContent>"
    alternatives = f"<mc:Choice>{box}</mc:Choice><mc:Fallback>{box}</mc:Fallback>"
    body = f"<w:p><w:r><mc:AlternateContent>{alternatives}</mc:AlternateContent></w:r></w:p>"
    assert await extract_docx(body) == "Boxed"


async def test_docx_tracked_changes_are_accepted():
    insertion = f"<w:ins {REVISION}>{build_run('sixty')}</w:ins>"
    body = f"<w:p>{build_deletion('thirty')}{insertion}{build_run(' days')}</w:p>"
    assert await extract_docx(body) == "sixty days"


async def test_docx_deleted_table_row_is_omitted():
    deleted_row = (
        f"<w:tr><w:trPr><w:del {REVISION}/></w:trPr><w:tc>{build_paragraph('Old')}</w:tc></w:tr>"
    )
    body = f"<w:tbl>{deleted_row}<w:tr><w:tc>{build_paragraph('New')}</w:tc></w:tr></w:tbl>"
    assert await extract_docx(body) == "New"


async def test_docx_deleted_paragraph_mark_joins_paragraphs():
    first = f"<w:p><w:pPr><w:rPr><w:del {REVISION}/></w:rPr></w:pPr>{build_run('Net ')}</w:p>"
    assert await extract_docx(first + build_paragraph("thirty")) == "Net thirty"


async def test_docx_external_entity_is_not_resolved(tmp_path):
    secret_path = tmp_path / "secret.txt"
    secret_path.write_text("classified")
    parts = read_zip(build_docx(build_paragraph("Visible &secret;")))
    declaration = f'<!DOCTYPE d [<!ENTITY secret SYSTEM "{secret_path.as_uri()}">]>'
    parts["word/document.xml"] = declaration.encode() + parts["word/document.xml"]
    assert await extract_file_text("a.docx", build_zip(parts)) == "Visible"


async def test_xlsx_lists_each_sheet_with_its_rows():
    content = build_xlsx(
        {"Rates": build_text_row("Oslo", "Bergen"), "Fees": build_text_row("Toll")}
    )
    assert await extract_file_text("a.xlsx", content) == "Rates\nOslo\tBergen\nFees\nToll"


async def test_xlsx_shared_string_joins_its_runs():
    strings = "<si><r><t>Ware</t></r><r><t>house</t></r><rPh><t>phonetic</t></rPh></si>"
    content = build_xlsx({"S": '<row><c t="s"><v>0</v></c></row>'}, shared_strings=strings)
    assert await extract_file_text("a.xlsx", content) == "S\nWarehouse"


@pytest.mark.parametrize(
    ("number_format", "value", "expected"),
    [
        ("dd/mm/yyyy", "45306", "2024-01-15"),
        ("0.0%", "0.075", "7.5%"),
        ("00000", "17", "00017"),
        ("0.00 &quot;days&quot;", "1.1000000000000001", "1.1"),
        ("0.00E+00", "4006381333931", "4006381333931"),
    ],
)
async def test_xlsx_number_follows_its_format(number_format, value, expected):
    styles = (
        f'<numFmts><numFmt numFmtId="164" formatCode="{number_format}"/></numFmts>'
        '<cellXfs><xf numFmtId="164"/></cellXfs>'
    )
    content = build_xlsx({"S": f'<row><c s="0"><v>{value}</v></c></row>'}, styles=styles)
    assert await extract_file_text("a.xlsx", content) == f"S\n{expected}"


async def test_xlsx_includes_cell_notes():
    content = build_xlsx({"S": build_text_row("Total")}, note="Estimated")
    assert await extract_file_text("a.xlsx", content) == "S\nTotal\nEstimated"


async def test_pptx_notes_follow_their_slide():
    content = build_pptx({"Agenda": "Greet", "Budget": "Pause"})
    assert await extract_file_text("a.pptx", content) == "Agenda\nGreet\nBudget\nPause"


async def test_odt_footnote_is_separated_from_its_paragraph():
    note = "<text:note><text:note-body><text:p>Excluding tax</text:p></text:note-body></text:note>"
    content = build_odt(f"<text:p>Unit<text:s/>price{note} today</text:p>")
    assert await extract_file_text("a.odt", content) == "Unit price today\nExcluding tax"


@pytest.mark.parametrize("extension", ["odt", "doc", "rtf"])
async def test_word_formats_keep_header_and_omit_tracked_deletion(extension):
    body = f"<w:p>{build_run('Pay in ')}{build_deletion('thirty')}{build_run('sixty')}</w:p>"
    source = build_docx(body, header=build_paragraph("Draft"))
    content = await convert_file("a.docx", source, extension)
    assert await extract_file_text(f"a.{extension}", content) == "Draft\nPay in sixty"


@pytest.mark.parametrize("extension", ["ods", "xls"])
async def test_sheet_formats_keep_rows(extension):
    source = build_xlsx({"Rates": build_text_row("Oslo", "Bergen")})
    content = await convert_file("a.xlsx", source, extension)
    assert await extract_file_text(f"a.{extension}", content) == "Rates\nOslo\tBergen"


@pytest.mark.parametrize("extension", ["odp", "ppt"])
async def test_slide_formats_keep_notes(extension):
    content = await convert_file("a.pptx", build_pptx({"Agenda": "Greet"}), extension)
    assert await extract_file_text(f"a.{extension}", content) == "Agenda\nGreet"


async def test_rtf_named_doc_is_read_as_rtf():
    assert await extract_file_text("a.doc", rb"{\rtf1\ansi Exported report}") == "Exported report"


async def test_html_named_xls_is_read_as_html():
    content = b"<html><table><tr><td>Oslo</td><td>12</td></tr></table></html>"
    assert await extract_file_text("a.xls", content) == "Oslo\t12"
