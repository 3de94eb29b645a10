"""Identifies the format of an uploaded file, to choose its parser."""

import codecs
import struct
from pathlib import Path
from typing import Literal

import olefile

from sheaf.content.file_limits import UnreadableFileError
from sheaf.content.file_types import get_document_type, get_extension
from sheaf.content.office_package import OfficePackage, get_local_name

FileFormat = Literal[
    "pdf",
    "image",
    "docx",
    "xlsx",
    "pptx",
    "odt",
    "ods",
    "odp",
    "odg",
    "doc",
    "xls",
    "ppt",
    "rtf",
    "text",
    "html",
    "eml",
]

TEXT_FORMATS: set[FileFormat] = {"text", "html", "eml"}
FORMATS_BY_EXTENSION: dict[str, FileFormat] = {
    "csv": "text",
    "tsv": "text",
    "html": "html",
    "htm": "html",
    "eml": "eml",
}
FORMATS_BY_ROOT_ELEMENT: dict[str, FileFormat] = {
    "document": "docx",
    "workbook": "xlsx",
    "presentation": "pptx",
}
FORMATS_BY_MEDIA_SUBTYPE: dict[str, FileFormat] = {
    "text": "odt",
    "spreadsheet": "ods",
    "presentation": "odp",
    "graphics": "odg",
}
WORD_ENCRYPTED_FLAG = 0x0100
EXCEL_FILEPASS_RECORD = 0x002F
POWERPOINT_ENCRYPTED_TOKEN = b"\xdf\xc4\xd1\xf3"


def detect_format(path: Path, file_name: str) -> FileFormat:
    document_type = get_document_type(file_name)
    if extension_format := FORMATS_BY_EXTENSION.get(get_extension(file_name)):
        return extension_format
    if document_type in ("pdf", "image", "text"):
        return document_type
    if document_type in ("word", "sheet", "slides"):
        return detect_office_format(path)
    raise UnreadableFileError("unsupported", f"no parser for document type {document_type}")


def detect_office_format(path: Path) -> FileFormat:
    """Reads the signature, as programs commonly export RTF or HTML under an Office extension."""
    with path.open("rb") as file:
        header = file.read(1024)
    if header.startswith(b"PK"):
        return detect_package_format(path)
    if header.startswith(olefile.MAGIC):
        return detect_compound_file_format(path)
    if header.startswith(b"{\\rtf"):
        return "rtf"
    if header.removeprefix(codecs.BOM_UTF8).lstrip().startswith(b"<"):
        return "html"
    raise UnreadableFileError("damaged", "unknown Office file signature")


def detect_package_format(path: Path) -> FileFormat:
    with OfficePackage(path) as package:
        if not package.has_part("mimetype"):
            return FORMATS_BY_ROOT_ELEMENT[get_local_name(package.parse_part(package.main_part))]
        if b"encryption-data" in package.read("META-INF/manifest.xml"):
            raise UnreadableFileError("encrypted", "manifest declares encryption-data")
        subtype = package.read("mimetype").decode().strip().rpartition(".")[2]
        return FORMATS_BY_MEDIA_SUBTYPE[subtype.removesuffix("-template")]


def detect_compound_file_format(path: Path) -> FileFormat:
    file_format: FileFormat
    with olefile.OleFileIO(path) as container:
        if container.exists("EncryptedPackage"):
            raise UnreadableFileError("encrypted", "container holds an EncryptedPackage")
        if container.exists("WordDocument"):
            (flags,) = struct.unpack_from("<H", container.openstream("WordDocument").read(12), 10)
            file_format, is_encrypted = "doc", bool(flags & WORD_ENCRYPTED_FLAG)
        elif container.exists("PowerPoint Document"):
            token = container.openstream("Current User").read(16)[12:]
            file_format, is_encrypted = "ppt", token == POWERPOINT_ENCRYPTED_TOKEN
        else:
            stream = container.openstream("Workbook" if container.exists("Workbook") else "Book")
            file_format, is_encrypted = "xls", has_filepass_record(stream.read(1024))
    if is_encrypted:
        raise UnreadableFileError("encrypted", f"{file_format} header declares encryption")
    return file_format


def has_filepass_record(workbook_header: bytes) -> bool:
    # FILEPASS follows BOF and an optional WRITEPROTECT record.
    offset = 0
    for _ in range(3):
        record_type, record_length = struct.unpack_from("<HH", workbook_header, offset)
        if record_type == EXCEL_FILEPASS_RECORD:
            return True
        offset += 4 + record_length
    return False
