"""Extracts text from XLSX files: a line per row, with tabs between cells."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

from sheaf.content.extraction.ooxml_text import read_drawings
from sheaf.content.office_package import Element, OfficePackage, get_attribute, get_local_name

BUILT_IN_NUMBER_FORMATS = {
    "9": "0%",
    "10": "0.00%",
    **dict.fromkeys(map(str, [14, 15, 16, 17, 22, *range(27, 32), 36, 57, 58]), "yyyy-mm-dd"),
}
FORMAT_LITERAL_PATTERN = re.compile(r'"[^"]*"|\[[^\]]*\]|[\\_*].')
HEADER_CODE_PATTERN = re.compile(r'&(?:"[^"]*"|K[0-9A-Fa-f+-]{6}|\d+|[A-Za-z])')
ESCAPED_CHARACTER_PATTERN = re.compile(r"_x([0-9A-Fa-f]{4})_")
MAX_DATE_SERIAL = 2_950_000


@dataclass(frozen=True)
class Workbook:
    shared_strings: list[str]
    number_formats_by_style: dict[str, str]
    epoch: date


def read_string(element: Element) -> str:
    runs = element.findall("{*}t") + element.findall("{*}r/{*}t")
    text = "".join(run.text or "" for run in runs)
    return ESCAPED_CHARACTER_PATTERN.sub(lambda match: chr(int(match[1], 16)), text)


def read_number_formats(package: OfficePackage) -> dict[str, str]:
    formats_by_style = {}
    for part_name in package.find_related_parts(package.main_part, "styles"):
        styles = package.parse_part(part_name)
        formats_by_id = BUILT_IN_NUMBER_FORMATS | {
            element.get("numFmtId"): element.get("formatCode", "")
            for element in styles.iterfind("{*}numFmts/{*}numFmt")
        }
        for index, style in enumerate(styles.iterfind("{*}cellXfs/{*}xf")):
            number_format = formats_by_id.get(style.get("numFmtId"), "")
            formats_by_style[str(index)] = FORMAT_LITERAL_PATTERN.sub("", number_format).lower()
    return formats_by_style


def format_number(number: float, number_format: str, epoch: date) -> str:
    """Formats a value as a member would search for it: a date, a percentage or a padded code."""
    if ("y" in number_format or "d" in number_format) and 0 <= number <= MAX_DATE_SERIAL:
        return (epoch + timedelta(days=number)).isoformat()
    if "%" in number_format:
        return f"{number * 100:.13g}%"
    digits = f"{number:.15g}"
    return digits.zfill(len(number_format)) if set(number_format) == {"0"} else digits


def read_cell(cell: Element, workbook: Workbook) -> str:
    cell_type = cell.get("t", "n")
    if cell_type == "inlineStr":
        return "".join(read_string(string) for string in cell.iterfind("{*}is"))
    value: str = cell.findtext("{*}v", "")
    if value and cell_type == "s":
        return workbook.shared_strings[int(value)]
    if value and cell_type == "b":
        return "TRUE" if value == "1" else "FALSE"
    if value and cell_type == "n":
        number_format = workbook.number_formats_by_style.get(cell.get("s", "0"), "")
        return format_number(float(value), number_format, workbook.epoch)
    return value


def read_sheet(package: OfficePackage, part_name: str, workbook: Workbook) -> Iterator[str]:
    for element in package.stream_elements(part_name, "row", "headerFooter"):
        if get_local_name(element) == "row":
            cells = (read_cell(cell, workbook) for cell in element.iterchildren("{*}c"))
            yield "\t".join(filter(None, cells))
        else:
            yield from (HEADER_CODE_PATTERN.sub(" ", child.text or "") for child in element)
    yield from read_drawings(package, part_name)
    for notes_part in package.find_related_parts(part_name, "comments"):
        yield from map(read_string, package.stream_elements(notes_part, "text"))


def read_xlsx(package: OfficePackage) -> Iterator[str]:
    root = package.parse_part(package.main_part)
    uses_1904_dates = any(
        properties.get("date1904") in ("1", "true") for properties in root.iter("{*}workbookPr")
    )
    workbook = Workbook(
        shared_strings=[
            read_string(element)
            for part_name in package.find_related_parts(package.main_part, "sharedStrings")
            for element in package.stream_elements(part_name, "si")
        ],
        number_formats_by_style=read_number_formats(package),
        epoch=date(1904, 1, 1) if uses_1904_dates else date(1899, 12, 30),
    )
    relationships = package.read_relationships(package.main_part)
    for sheet in root.iterfind("{*}sheets/{*}sheet"):
        yield sheet.get("name", "")
        if relationship := relationships.get(get_attribute(sheet, "id") or ""):
            yield from read_sheet(package, relationship.part_name, workbook)
