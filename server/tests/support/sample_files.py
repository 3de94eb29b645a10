"""Builds PDFs, images and converted Office files, and reads files as the worker does."""

import io
import tempfile
from pathlib import Path

import pypdfium2 as pdfium
from fpdf import FPDF
from PIL import Image, ImageDraw, ImageFont

from sheaf.content.extraction.extractor import extract_text
from sheaf.content.libreoffice import run_conversion
from sheaf.content.preview.conversion import convert_to_preview
from sheaf.content.preview.pdf_text import read_pages
from sheaf.content.sandbox import Sandbox
from sheaf.settings import Settings

TEXT_ENCODINGS = Settings.model_fields["text_encodings"].default.split(",")

sandbox = Sandbox(process_count=1, timeout_seconds=120)


def create_pdf(*page_texts):
    pdf = FPDF(unit="pt", format=(600, 800))
    pdf.set_font("Helvetica", size=20)
    for page_text in page_texts:
        pdf.add_page()
        for index, line in enumerate(page_text.splitlines()):
            pdf.text(60, 100 + 24 * index, line)
    return pdf


def build_pdf(*page_texts, rotation=0):
    document = pdfium.PdfDocument(bytes(create_pdf(*page_texts).output()))
    for page in document:
        page.set_rotation(rotation)
    output = io.BytesIO()
    document.save(output)
    document.close()
    return output.getvalue()


def build_encrypted_pdf():
    pdf = create_pdf("Confidential terms")
    pdf.set_encryption(owner_password="owner", user_password="user")
    return bytes(pdf.output())


def draw_text_image(text):
    image = Image.new("RGB", (900, 300), "white")
    ImageDraw.Draw(image).text((60, 60), text, "black", ImageFont.load_default(48))
    return image


def encode_image(image, image_format, **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_scanned_pdf(typed_text, scanned_text, stamp_text=""):
    """Returns a typed page followed by a scanned page."""
    pdf = create_pdf(typed_text, "")
    pdf.image(draw_text_image(scanned_text), x=0, y=200, w=600, h=240)
    pdf.text(60, 700, stamp_text)
    return bytes(pdf.output())


def write_file(directory, file_name, content):
    path = Path(directory) / file_name
    path.write_bytes(content)
    return path


async def convert_file(file_name, content, extension):
    with tempfile.TemporaryDirectory() as directory:
        path = write_file(directory, file_name, content)
        return (await sandbox.run_function(run_conversion, path, extension)).read_bytes()


async def extract_file_text(file_name, content):
    with tempfile.TemporaryDirectory() as directory:
        path = write_file(directory, "original", content)
        extraction = await sandbox.run_function(extract_text, path, file_name, TEXT_ENCODINGS)
        if extraction.file_format == "pdf":
            return "\n".join(page.text for page in await sandbox.run_function(read_pages, path))
    return extraction.text


async def build_preview(directory, file_name, content):
    path = write_file(directory, "original", content)
    return await sandbox.run_function(convert_to_preview, path, file_name, Path(directory))


async def read_preview_pages(file_name, content):
    with tempfile.TemporaryDirectory() as directory:
        preview_path = await build_preview(directory, file_name, content)
        return await sandbox.run_function(read_pages, preview_path)


async def read_preview_text(file_name, content):
    return "\n".join(page.text for page in await read_preview_pages(file_name, content))
