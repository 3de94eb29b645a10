"""Opens PDFs. pdfium is not thread-safe, so these functions run only in the sandbox."""

import ctypes
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from sheaf.content.file_limits import UnreadableFileError
from sheaf.content.preview.pages import Rectangle

ENCRYPTION_ERROR_CODES = (pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY)
DEVICE_SIZE = 10_000


@contextmanager
def open_pdf(path: Path) -> Iterator[pdfium.PdfDocument]:
    try:
        document = pdfium.PdfDocument(path)
    except pdfium.PdfiumError as error:
        if error.err_code in ENCRYPTION_ERROR_CODES:
            raise UnreadableFileError("encrypted", "PDF requires a password") from error
        raise
    try:
        yield document
    finally:
        document.close()


def iterate_annotations(page: pdfium.PdfPage) -> Iterator[Any]:
    for index in range(pdfium_c.FPDFPage_GetAnnotCount(page)):
        annotation = pdfium_c.FPDFPage_GetAnnot(page, index)
        yield annotation
        pdfium_c.FPDFPage_CloseAnnot(annotation)


def convert_to_rectangle(page: pdfium.PdfPage, bounds: tuple[float, ...]) -> Rectangle:
    """Converts (left, bottom, right, top) in PDF space, applying the page's rotation and crop."""
    corners = []
    for page_x, page_y in (bounds[:2], bounds[2:]):
        x, y = ctypes.c_int(), ctypes.c_int()
        pdfium_c.FPDF_PageToDevice(page, 0, 0, DEVICE_SIZE, DEVICE_SIZE, 0, page_x, page_y, x, y)
        corners.append((x.value, y.value))
    (left, right), (top, bottom) = (sorted(axis) for axis in zip(*corners, strict=True))
    return Rectangle(*(value / DEVICE_SIZE for value in (left, top, right - left, bottom - top)))
