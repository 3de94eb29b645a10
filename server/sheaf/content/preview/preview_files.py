"""The files derived from an upload, which are stored in its directory. Runs in the sandbox.

preview.pdf   the converted image or Office file; a PDF is its own preview
pages.json    the text layer of each page
sections.json the part of the searchable text that belongs to each page
ocr-N.json    the recognized text and word boxes of page N
"""

import json
import os
import tempfile
from dataclasses import asdict, dataclass
from itertools import accumulate
from pathlib import Path
from typing import Any

from sheaf.content.file_types import get_document_type
from sheaf.content.preview.conversion import convert_to_preview
from sheaf.content.preview.ocr import RecognizedText, recognize_page
from sheaf.content.preview.pages import Page, WordBox, split_into_pages
from sheaf.content.preview.pdf_text import read_pages


@dataclass(frozen=True)
class PagedText:
    text: str
    page_offsets: list[int]
    ocr_pages: list[int]


def write_atomically(path: Path, content: bytes) -> None:
    partial_path = path.with_name(f"{path.name}.{os.getpid()}.partial")
    try:
        with partial_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        partial_path.replace(path)
    finally:
        partial_path.unlink(missing_ok=True)
    descriptor = os.open(path.parent, os.O_RDONLY)
    os.fsync(descriptor)
    os.close(descriptor)


@dataclass(frozen=True)
class PreviewFiles:
    directory: Path
    original_path: Path
    file_name: str

    @property
    def is_pdf(self) -> bool:
        return get_document_type(self.file_name) == "pdf"

    @property
    def pdf_path(self) -> Path:
        return self.original_path if self.is_pdf else self.directory / "preview.pdf"

    def build_pages(self, extracted_text: str) -> list[Page]:
        """`extracted_text` is the text of an Office file, and empty for a PDF or an image."""
        if not self.is_pdf:
            with tempfile.TemporaryDirectory() as directory:
                path = convert_to_preview(self.original_path, self.file_name, Path(directory))
                write_atomically(self.pdf_path, path.read_bytes())
        pages = read_pages(self.pdf_path)
        page_texts = [page.text for page in pages]
        if extracted_text:
            sections = split_into_pages(extracted_text, page_texts)
        else:
            sections = [f"{text}\n" if text else "" for text in page_texts]
        self._write_json("pages", page_texts)
        self._write_json("sections", sections)
        return pages

    def recognize_page(self, page_number: int, languages: str) -> None:
        result = recognize_page(self.pdf_path, page_number, languages)
        self._write_json(f"ocr-{page_number}", asdict(result))

    def read_page_texts(self) -> list[str]:
        return list(self._read_json("pages"))

    def read_recognized_text(self, page_number: int) -> RecognizedText:
        try:
            result = self._read_json(f"ocr-{page_number}")
        except FileNotFoundError:
            return RecognizedText("", [])
        return RecognizedText(result["text"], [WordBox(*box) for box in result["word_boxes"]])

    def compose_text(self) -> PagedText:
        """Returns the searchable text, with what OCR has recognized so far on each page."""
        sections: list[str] = self._read_json("sections")
        ocr_pages = []
        for index, section in enumerate(sections):
            if recognized_text := self.read_recognized_text(index + 1).text:
                sections[index] = f"{section.rstrip()}\n{recognized_text}\n".lstrip()
                ocr_pages.append(index + 1)
        page_offsets = list(accumulate(map(len, sections[:-1]), initial=0))
        return PagedText("".join(sections), page_offsets, ocr_pages)

    def _write_json(self, name: str, value: object) -> None:
        content = json.dumps(value, ensure_ascii=False).encode()
        write_atomically(self.directory / f"{name}.json", content)

    def _read_json(self, name: str) -> Any:
        return json.loads((self.directory / f"{name}.json").read_bytes())
