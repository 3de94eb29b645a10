"""Finds a query's matches in a file's text and on its pages. Runs in the sandbox."""

import bisect
from collections.abc import Iterator
from itertools import islice
from typing import NamedTuple

from sheaf.content.highlighting import Highlighter
from sheaf.content.preview.pages import Rectangle
from sheaf.content.preview.pdf_document import open_pdf
from sheaf.content.preview.pdf_text import locate_ranges
from sheaf.content.preview.preview_files import PreviewFiles
from sheaf.content.query_parser import parse_query


class PageMatch(NamedTuple):
    page: int
    rectangles: list[Rectangle]


class TextMatch(NamedTuple):
    """Offsets count UTF-16 code units, as JavaScript strings do."""

    start: int
    end: int
    page: int | None


def count_code_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


def find_text_matches(
    text: str, page_offsets: list[int], query: str, limit: int
) -> list[TextMatch]:
    matches = []
    previous_end = code_unit_end = 0
    for start, end, _ in Highlighter(parse_query(query)).find_ranges(text)[:limit]:
        code_unit_start = code_unit_end + count_code_units(text[previous_end:start])
        code_unit_end = code_unit_start + count_code_units(text[start:end])
        page_number = bisect.bisect_right(page_offsets, start) or None
        matches.append(TextMatch(code_unit_start, code_unit_end, page_number))
        previous_end = end
    return matches


def iterate_page_matches(files: PreviewFiles, highlighter: Highlighter) -> Iterator[PageMatch]:
    with open_pdf(files.pdf_path) as document:
        for page_number, page_text in enumerate(files.read_page_texts(), start=1):
            if ranges := [(start, end) for start, end, _ in highlighter.find_ranges(page_text)]:
                for rectangles in locate_ranges(document, page_number, ranges):
                    yield PageMatch(page_number, rectangles)
            recognized = files.read_recognized_text(page_number)
            for start, end, _ in highlighter.find_ranges(recognized.text):
                boxes = (
                    box for box in recognized.word_boxes if box.start < end and start < box.end
                )
                yield PageMatch(page_number, [Rectangle(*box[2:]) for box in boxes])


def find_page_matches(files: PreviewFiles, query: str, limit: int) -> list[PageMatch]:
    return list(islice(iterate_page_matches(files, Highlighter(parse_query(query))), limit))
