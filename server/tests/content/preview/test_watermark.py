import io

import pytest
from PIL import Image, ImageChops

from sheaf.content.preview.fonts import split_into_runs
from sheaf.content.preview.rendering import render_page
from sheaf.content.preview.watermark import draw_label, draw_watermark
from tests.support.sample_files import build_pdf, create_pdf, write_file

WATERMARK = "机密 Łódź · 10 Jan 2027 08:30 UTC"


def render_image(path, watermark):
    return Image.open(io.BytesIO(render_page(path, 1, 800, watermark)))


def count_marked_cells(image, background):
    """Counts the cells of a 4 x 4 grid that hold something other than `background`."""
    difference = ImageChops.difference(image, Image.new("RGB", image.size, background))
    mask = difference.convert("L").point(lambda value: 255 * (value > 20))
    return sum(map(bool, mask.resize((4, 4), Image.Resampling.BOX).tobytes()))


@pytest.mark.parametrize("rotation", [0, 90, 180, 270])
def test_watermark_covers_the_whole_page(tmp_path, rotation):
    path = write_file(tmp_path, "a.pdf", build_pdf("", rotation=rotation))
    assert count_marked_cells(render_image(path, WATERMARK), "white") == 16


def test_watermark_is_upright_on_a_rotated_page(tmp_path):
    upright_path = write_file(tmp_path, "a.pdf", build_pdf(""))
    rotated_path = write_file(tmp_path, "b.pdf", build_pdf("", rotation=180))
    assert render_page(rotated_path, 1, 800, WATERMARK) == render_page(
        upright_path, 1, 800, WATERMARK
    )


def test_watermark_shows_on_a_black_page():
    image = Image.new("RGB", (800, 600), "black")
    draw_watermark(image, WATERMARK)
    assert count_marked_cells(image, "black") == 16


@pytest.mark.parametrize(
    "text", [WATERMARK, "Секретно 機密 한국", "شركة النور Łódź 机密", "ลับ गोपनीय"]
)
def test_every_character_is_drawn_with_a_font_that_has_it(text):
    runs = split_into_runs(text)
    assert "".join(run.text for run in runs) == text
    assert all(run.face.has_glyphs(run.text) for run in runs)


@pytest.mark.parametrize(("first", "second"), [("机", "密"), ("Ł", "Ж"), ("س", "ع")])
def test_different_letters_have_different_pixels(first, second):
    assert draw_label(first, 40).tobytes() != draw_label(second, 40).tobytes()


def test_arabic_letters_are_joined():
    separate_width = 3 * (draw_label("س", 40).width - 40)
    assert draw_label("سسس", 40).width - 40 < 0.9 * separate_width


def test_time_after_arabic_label_is_a_separate_run():
    assert [run.text for run in split_into_runs("شركة النور · 10 Jan")] == [
        "شركة النور",
        " · 10 Jan",
    ]


@pytest.fixture
def commented_pdf_path(tmp_path):
    pdf = create_pdf("")
    pdf.text_annotation(60, 100, "We can go lower", w=40, h=40)
    return write_file(tmp_path, "commented.pdf", bytes(pdf.output()))


def test_pdf_comment_is_hidden_on_a_watermarked_page(tmp_path, commented_pdf_path):
    blank_path = write_file(tmp_path, "blank.pdf", build_pdf(""))
    assert render_image(commented_pdf_path, WATERMARK).tobytes() == (
        render_image(blank_path, WATERMARK).tobytes()
    )


def test_pdf_comment_is_drawn_for_members(commented_pdf_path):
    assert count_marked_cells(render_image(commented_pdf_path, None), "white") == 1
