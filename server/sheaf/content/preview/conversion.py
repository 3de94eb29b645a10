"""Converts an image or an Office file to the PDF from which its pages are rendered."""

from pathlib import Path

from sheaf.content.file_formats import detect_format
from sheaf.content.preview.image_conversion import convert_image_to_pdf
from sheaf.content.preview.office_conversion import convert_office_to_pdf


def convert_to_preview(path: Path, file_name: str, output_directory: Path) -> Path:
    """Returns the path of a PDF in `output_directory`. Runs in the sandbox."""
    file_format = detect_format(path, file_name)
    if file_format == "image":
        return convert_image_to_pdf(path, output_directory)
    return convert_office_to_pdf(path, file_format, output_directory)
