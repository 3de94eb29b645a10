"""Extracts the text that a file contains as characters. Runs in the sandbox."""

import tempfile
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path

from sheaf.content.extraction.cleaning import clean_text
from sheaf.content.extraction.ooxml_text import read_docx, read_pptx
from sheaf.content.extraction.open_document_text import read_open_document
from sheaf.content.extraction.plain_text import (
    convert_email_to_text,
    convert_html_to_text,
    decode_text,
    join_lines,
)
from sheaf.content.extraction.xlsx_text import read_xlsx
from sheaf.content.file_formats import FileFormat, detect_format
from sheaf.content.file_limits import MAX_TEXT_LENGTH
from sheaf.content.libreoffice import convert_to_package
from sheaf.content.office_package import OfficePackage

OOXML_READERS: dict[FileFormat, Callable[[OfficePackage], Iterator[str]]] = {
    "docx": read_docx,
    "xlsx": read_xlsx,
    "pptx": read_pptx,
}


@dataclass(frozen=True)
class Extraction:
    """`text` is empty for a PDF or an image, whose text is read from its pages."""

    file_format: FileFormat
    text: str


def read_office_text(path: Path, file_format: FileFormat) -> str:
    with tempfile.TemporaryDirectory() as directory:
        package_path, package_format = convert_to_package(path, file_format, Path(directory))
        with OfficePackage(package_path) as package:
            return join_lines(OOXML_READERS.get(package_format, read_open_document)(package))


def extract_text(path: Path, file_name: str, text_encodings: list[str]) -> Extraction:
    file_format = detect_format(path, file_name)
    match file_format:
        case "pdf" | "image":
            text = ""
        case "text":
            text = decode_text(path.read_bytes(), text_encodings)
        case "html":
            text = convert_html_to_text(decode_text(path.read_bytes(), text_encodings))
        case "eml":
            text = convert_email_to_text(path.read_bytes())
        case _:
            text = read_office_text(path, file_format)
    # The extra character tells the caller that the text exceeds the limit.
    return Extraction(file_format, clean_text(text)[: MAX_TEXT_LENGTH + 1])
