import subprocess

import pytest
from PIL import ExifTags, Image, ImageChops, ImageOps

from sheaf.content.file_limits import UnreadableFileError
from sheaf.content.preview.ocr import recognize_page
from tests.support.sample_files import (
    build_preview,
    build_scanned_pdf,
    draw_text_image,
    encode_image,
    read_preview_pages,
    sandbox,
    write_file,
)

TEXT = "Delivery note for the harbor"


async def recognize_image(directory, file_name, content, languages="eng"):
    preview_path = await build_preview(directory, file_name, content)
    return await sandbox.run_function(recognize_page, preview_path, 1, languages)


@pytest.mark.parametrize("image_format", ["jpeg", "png", "gif", "webp", "bmp", "tiff"])
async def test_image_text_is_recognized(tmp_path, image_format):
    content = encode_image(draw_text_image(TEXT), image_format)
    assert (await recognize_image(tmp_path, f"a.{image_format}", content)).text == TEXT


async def test_heic_text_is_recognized(tmp_path):
    source_path = write_file(tmp_path, "a.png", encode_image(draw_text_image(TEXT), "png"))
    heic_path = tmp_path / "a.heic"
    await sandbox.run_function(subprocess.check_output, ["heif-enc", source_path, "-o", heic_path])
    assert (await recognize_image(tmp_path, "a.heic", heic_path.read_bytes())).text == TEXT


async def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(Image.new("RGB", (300, 900)), "jpeg", exif=exif)
    [page] = await read_preview_pages("a.jpg", content)
    assert (page.width, page.height) == (900, 300)


async def test_each_tiff_frame_is_a_page():
    first, second = Image.new("1", (200, 100)), Image.new("RGB", (50, 80))
    content = encode_image(first, "tiff", save_all=True, append_images=[second])
    assert [page.width for page in await read_preview_pages("a.tiff", content)] == [200, 50]


async def test_black_text_on_transparency_is_readable(tmp_path):
    image = Image.new("RGBA", (900, 300), "black")
    image.putalpha(ImageOps.invert(draw_text_image(TEXT).convert("L")))
    assert (await recognize_image(tmp_path, "a.png", encode_image(image, "png"))).text == TEXT


async def test_light_text_on_dark_background_is_recognized(tmp_path):
    content = encode_image(ImageOps.invert(draw_text_image(TEXT)), "png")
    assert (await recognize_image(tmp_path, "a.png", content)).text == TEXT


async def test_text_in_a_shadow_is_recognized(tmp_path):
    shadow = Image.linear_gradient("L").rotate(90).resize((900, 300)).point(lambda v: 70 + v * 0.6)
    content = encode_image(ImageChops.multiply(draw_text_image(TEXT).convert("L"), shadow), "png")
    assert (await recognize_image(tmp_path, "a.png", content)).text == TEXT


async def test_word_box_gives_the_position_of_its_word(tmp_path):
    result = await recognize_image(tmp_path, "a.png", encode_image(draw_text_image(TEXT), "png"))
    box = result.word_boxes[0]
    assert result.text[box.start : box.end] == "Delivery"
    assert (box.x, box.y) == pytest.approx((0.07, 0.24), abs=0.02)


async def test_words_of_the_text_layer_are_not_recognized_again(tmp_path):
    path = write_file(tmp_path, "a.pdf", build_scanned_pdf("Typed", TEXT, "Office copier"))
    assert (await sandbox.run_function(recognize_page, path, 2, "eng")).text == TEXT


async def test_language_without_data_is_a_missing_tool(tmp_path):
    content = encode_image(draw_text_image(TEXT), "png")
    with pytest.raises(UnreadableFileError, match="tool_missing"):
        await recognize_image(tmp_path, "a.png", content, languages="eng+nonexistent")
