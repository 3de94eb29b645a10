import io
import random
import zipfile

import pytest
from PIL import Image

from sheaf.content.external_tools import run_tool
from sheaf.content.extraction.cleaning import INVALID_CHARACTER_PATTERN
from sheaf.content.file_formats import POWERPOINT_ENCRYPTED_TOKEN
from sheaf.content.file_limits import MAX_PAGE_COUNT, UnreadableFileError
from tests.support.office_files import (
    build_docx,
    build_odt,
    build_paragraph,
    build_pptx,
    build_text_row,
    build_xlsx,
    build_zip,
    read_zip,
)
from tests.support.sample_files import (
    build_encrypted_pdf,
    build_pdf,
    convert_file,
    draw_text_image,
    encode_image,
    extract_file_text,
    read_preview_pages,
)

MUTATION_COUNT = 60
PACKAGES = {
    "a.docx": build_docx(build_paragraph("Terms"), header=build_paragraph("Acme")),
    "a.xlsx": build_xlsx({"Rates": build_text_row("Oslo", "12")}, note="Estimated"),
    "a.pptx": build_pptx({"Agenda": "Greet"}),
    "a.odt": build_odt("<text:p>Terms</text:p>"),
}
OTHER_FILES = {
    "a.pdf": build_pdf("Terms", "Rates"),
    "a.txt": "Prüfbericht 合同 👍".encode("utf-16"),
    "a.html": b"<html><title>Terms</title><table><tr><td>R&amp;D<pre>a\nb</pre></table></html>",
    "a.eml": b"Subject: =?utf-8?q?Pr=C3=BCf?=\nContent-Type: text/html; charset=utf-8\n\n<p>Hi</p>",
}


def mutate_bytes(content, generator):
    mutated = bytearray(content)
    for _ in range(generator.randint(1, 4)):
        start = generator.randrange(len(mutated))
        mutated[start : start + generator.randint(0, 3)] = generator.randbytes(
            generator.randint(1, 3)
        )
    return bytes(mutated)


def mutate_package_part(content, generator):
    parts = read_zip(content)
    name = generator.choice(sorted(parts))
    return build_zip(parts | {name: mutate_bytes(parts[name], generator)})


async def extract_mutated_text(file_name, content):
    """Returns the text, or "" if the file is refused as damaged without a crash or a timeout."""
    try:
        return await extract_file_text(file_name, content)
    except UnreadableFileError as error:
        if error.reason == "too_complex" or "subprocess" in error.detail:
            raise
        return ""


@pytest.mark.parametrize("file_name", PACKAGES | OTHER_FILES)
async def test_mutated_file_gives_storable_text_or_a_reason(file_name):
    generator = random.Random(file_name)
    for _ in range(MUTATION_COUNT):
        content = mutate_bytes((PACKAGES | OTHER_FILES)[file_name], generator)
        assert not INVALID_CHARACTER_PATTERN.search(await extract_mutated_text(file_name, content))


@pytest.mark.parametrize("file_name", PACKAGES)
async def test_mutated_package_part_gives_storable_text_or_a_reason(file_name):
    generator = random.Random(file_name)
    for _ in range(MUTATION_COUNT):
        content = mutate_package_part(PACKAGES[file_name], generator)
        assert not INVALID_CHARACTER_PATTERN.search(await extract_mutated_text(file_name, content))


@pytest.mark.parametrize("image_format", ["jpeg", "png", "gif", "tiff", "webp"])
async def test_mutated_image_gives_pages_or_a_reason(image_format):
    generator = random.Random(image_format)
    original = encode_image(draw_text_image("Terms").resize((60, 20)), image_format)
    outcomes = set()
    for _ in range(MUTATION_COUNT):
        try:
            await read_preview_pages(f"a.{image_format}", mutate_bytes(original, generator))
            outcomes.add("pages")
        except UnreadableFileError as error:
            outcomes.add("crash" if "subprocess" in error.detail else error.reason)
    assert outcomes <= {"pages", "damaged", "too_many_pixels"}


@pytest.mark.parametrize("file_name", ["a.pdf", "a.docx", "a.xls"])
@pytest.mark.parametrize("content", [b"", b"PK\x03\x04 truncated", b"\x01\x02\x03"])
async def test_invalid_content_is_damaged(file_name, content):
    with pytest.raises(UnreadableFileError, match="damaged"):
        await extract_file_text(file_name, content)


@pytest.mark.parametrize(
    ("file_name", "content"),
    [("a.pdf", build_encrypted_pdf()), ("a.odt", build_odt("", "<m:encryption-data/>"))],
    ids=["pdf", "odt"],
)
async def test_password_protected_file_is_encrypted(file_name, content):
    with pytest.raises(UnreadableFileError, match="encrypted"):
        await extract_file_text(file_name, content)


@pytest.mark.parametrize(
    ("file_name", "target"),
    [("a.docx", "doc:MS Word 97"), ("a.xlsx", "xls:MS Excel 97")],
)
async def test_legacy_file_with_encryption_header_is_encrypted(file_name, target):
    content = bytearray(await convert_file(file_name, PACKAGES[file_name], target))
    if file_name == "a.docx":
        content[content.index(b"\xec\xa5") + 11] |= 0x01
    else:
        second_record = content.index(b"\x09\x08\x10\x00") + 20
        content[second_record : second_record + 2] = b"\x2f\x00"
    with pytest.raises(UnreadableFileError, match="encrypted"):
        await extract_file_text(f"a.{target[:3]}", bytes(content))


async def test_ppt_with_encryption_token_is_encrypted():
    content = await convert_file("a.pptx", PACKAGES["a.pptx"], "ppt")
    content = content.replace(b"\x5f\xc0\x91\xe3", POWERPOINT_ENCRYPTED_TOKEN)
    with pytest.raises(UnreadableFileError, match="encrypted"):
        await extract_file_text("a.ppt", content)


async def test_package_that_unpacks_past_the_limit_is_refused():
    output = io.BytesIO(PACKAGES["a.docx"])
    with (
        zipfile.ZipFile(output, "a", zipfile.ZIP_DEFLATED, compresslevel=1) as archive,
        archive.open("word/padding.bin", "w") as entry,
    ):
        for _ in range(500):
            entry.write(bytes(1024 * 1024))
    with pytest.raises(UnreadableFileError, match="unpacked_too_large"):
        await extract_file_text("a.docx", output.getvalue())


async def test_pdf_past_the_page_limit_is_refused():
    with pytest.raises(UnreadableFileError, match="too_many_pages"):
        await extract_file_text("a.pdf", build_pdf(*[""] * (MAX_PAGE_COUNT + 1)))


async def test_image_past_the_pixel_limit_is_refused():
    content = encode_image(Image.new("1", (10_001, 10_000)), "png")
    with pytest.raises(UnreadableFileError, match="too_many_pixels"):
        await read_preview_pages("a.png", content)


async def test_file_type_without_a_parser_is_unsupported():
    with pytest.raises(UnreadableFileError, match="unsupported"):
        await extract_file_text("a.dwg", b"drawing")


def test_program_that_is_not_installed_is_a_missing_tool(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))
    with pytest.raises(UnreadableFileError, match="tool_missing"):
        run_tool("soffice", "--version")
