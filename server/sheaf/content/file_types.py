"""Classifies an uploaded file by the extension of its name."""

import mimetypes
from pathlib import PurePosixPath
from typing import Literal

DocumentType = Literal[
    "richtext", "pdf", "word", "sheet", "slides", "image", "video", "text", "other"
]

EXTENSIONS_BY_TYPE: dict[DocumentType, set[str]] = {
    "pdf": {"pdf"},
    "word": {"doc", "docx", "docm", "dotx", "dot", "odt", "ott", "rtf"},
    "sheet": {"xls", "xlsx", "xlsm", "xltx", "ods", "ots", "csv", "tsv"},
    "slides": {"ppt", "pptx", "pptm", "pps", "ppsx", "potx", "odp", "otp", "odg"},
    "image": {"jpg", "jpeg", "png", "gif", "webp", "bmp", "tif", "tiff", "heic", "heif", "avif"},
    "video": {"mp4", "m4v", "mov", "webm"},
    "text": {"txt", "md", "markdown", "log", "json", "xml", "html", "htm", "eml"},
}


def get_extension(file_name: str) -> str:
    return PurePosixPath(file_name).suffix.removeprefix(".").lower()


def get_document_type(file_name: str) -> DocumentType:
    extension = get_extension(file_name)
    for document_type, extensions in EXTENSIONS_BY_TYPE.items():
        if extension in extensions:
            return document_type
    return "other"


def get_mime_type(file_name: str) -> str:
    return mimetypes.types_map.get(f".{get_extension(file_name)}", "application/octet-stream")
