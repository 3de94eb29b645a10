import pytest

from tests.support.office_files import (
    REVISION,
    build_deletion,
    build_docx,
    build_paragraph,
    build_pptx,
    build_run,
    build_text_row,
    build_xlsx,
)
from tests.support.sample_files import (
    convert_file,
    read_preview_text,
)

WORD_EXTENSIONS = ["docx", "odt", "doc", "rtf"]
SHEET_EXTENSIONS = ["xlsx", "ods", "xls"]


async def read_converted_preview(content, source_extension, extension):
    if extension != source_extension:
        content = await convert_file(f"a.{source_extension}", content, extension)
    return (await read_preview_text(f"a.{extension}", content)).split()


@pytest.mark.parametrize("extension", WORD_EXTENSIONS)
async def test_tracked_deletions_are_not_drawn(extension):
    moved = f"<w:moveFrom {REVISION}>{build_run('moved')}</w:moveFrom>"
    content = build_docx(
        f"<w:p>{build_deletion('thirty')}{moved}{build_run('sixty')}</w:p>",
        header=f"<w:p>{build_deletion('Draft')}{build_run('Final')}</w:p>",
    )
    assert await read_converted_preview(content, "docx", extension) == ["Final", "sixty"]


@pytest.mark.parametrize("extension", WORD_EXTENSIONS)
async def test_comments_and_hidden_text_are_not_drawn(extension):
    hidden_run = "<w:r><w:rPr><w:vanish/></w:rPr><w:t>margin</w:t></w:r>"
    content = build_docx(
        f'<w:p>{build_run("Price")}{hidden_run}<w:r><w:commentReference w:id="1"/></w:r></w:p>',
        comments=f'<w:comment w:id="1" w:author="Maya">{build_paragraph("Bluff")}</w:comment>',
    )
    assert await read_converted_preview(content, "docx", extension) == ["Price"]


@pytest.mark.parametrize("extension", SHEET_EXTENSIONS)
async def test_hidden_sheet_with_print_area_is_not_drawn(extension):
    content = build_xlsx(
        {"Offer": build_text_row("Price"), "Costs": build_text_row("Margin")},
        hidden_sheets=["Costs"],
        defined_names=(
            '<definedName name="_xlnm.Print_Area" localSheetId="0">Offer!$A$1:$B$2</definedName>'
            '<definedName name="_xlnm.Print_Area" localSheetId="1">Costs!$A$1:$B$2</definedName>'
        ),
    )
    assert await read_converted_preview(content, "xlsx", extension) == ["Price"]


@pytest.mark.parametrize("extension", SHEET_EXTENSIONS)
async def test_cell_note_set_to_print_is_not_drawn(extension):
    content = build_xlsx({"Offer": build_text_row("Price")}, note="Bluff")
    assert await read_converted_preview(content, "xlsx", extension) == ["Price"]


@pytest.mark.parametrize("extension", ["pptx", "odp", "ppt"])
async def test_speaker_notes_and_hidden_slides_are_not_drawn(extension):
    content = build_pptx({"Agenda": "Greet", "Costs": "Skip"}, hidden_slides=["Costs"])
    assert await read_converted_preview(content, "pptx", extension) == ["Agenda"]


async def test_rtf_page_number_field_is_evaluated():
    footer = rb"{\footer{\field{\*\fldinst {\rtlch\fcs1 \af0 PAGE }}{\fldrslt 9}}\par}"
    content = rb"{\rtf1\ansi" + footer + rb" One\page Two\par}"
    assert (await read_preview_text("a.rtf", content)).split() == ["One", "1", "Two", "2"]


@pytest.mark.parametrize("text", ["تم توقيع العقد في يوم 25 أمس", "החוזה נחתם אתמול"])
async def test_right_to_left_page_text_is_in_reading_order(text):
    content = build_docx(f"<w:p><w:pPr><w:bidi/></w:pPr>{build_run(text)}</w:p>")
    assert (await read_preview_text("a.docx", content)).split() == text.split()
