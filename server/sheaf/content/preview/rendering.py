"""Renders a page of a preview PDF as a JPEG. Runs in the sandbox."""

import io
import math
from pathlib import Path

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from PIL import Image

from sheaf.content.preview.pdf_document import iterate_annotations, open_pdf
from sheaf.content.preview.watermark import draw_watermark

MAX_RENDERED_PIXEL_COUNT = 12_000_000
MAX_RENDERED_SIDE = 16_000
JPEG_QUALITY = 82
# Every other subtype is review markup. Signatures are widgets, stamps or ink.
CONTENT_ANNOTATION_SUBTYPES = {
    pdfium_c.FPDF_ANNOT_LINK,
    pdfium_c.FPDF_ANNOT_WIDGET,
    pdfium_c.FPDF_ANNOT_STAMP,
    pdfium_c.FPDF_ANNOT_INK,
    pdfium_c.FPDF_ANNOT_WATERMARK,
    # A shape may have been drawn to cover something.
    pdfium_c.FPDF_ANNOT_SQUARE,
    pdfium_c.FPDF_ANNOT_CIRCLE,
    pdfium_c.FPDF_ANNOT_POLYGON,
    pdfium_c.FPDF_ANNOT_REDACT,
}


def render_bitmap(page: pdfium.PdfPage, requested_width: float) -> Image.Image:
    width, height = page.get_size()
    scale = min(
        requested_width / width,
        math.sqrt(MAX_RENDERED_PIXEL_COUNT / (width * height)),
        MAX_RENDERED_SIDE / max(width, height),
    )
    # pypdfium2 rounds the size up, so a float error would add a pixel.
    image: Image.Image = page.render(scale * (1 - 1e-9), rev_byteorder=True).to_pil()
    return image.convert("RGB")


def hide_comments(page: pdfium.PdfPage) -> None:
    for annotation in iterate_annotations(page):
        if pdfium_c.FPDFAnnot_GetSubtype(annotation) not in CONTENT_ANNOTATION_SUBTYPES:
            pdfium_c.FPDFAnnot_SetFlags(annotation, pdfium_c.FPDF_ANNOT_FLAG_HIDDEN)


def render_page(path: Path, page_number: int, width: int, watermark: str | None = None) -> bytes:
    """A page with a `watermark` is for an outside recipient, so its comments are hidden."""
    with open_pdf(path) as document:
        document.init_forms()
        page = document[page_number - 1]
        if watermark is not None:
            hide_comments(page)
        image = render_bitmap(page, width)
    if watermark is not None:
        draw_watermark(image, watermark)
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
