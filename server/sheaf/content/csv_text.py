"""CSV that a spreadsheet opens without interpreting the text in it."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from datetime import datetime

# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"

# The characters that start a formula, with their full-width forms.
FORMULA_START = re.compile(r"\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")
# Text that would be converted to a number, date, time or boolean: 0017, 3/4, 1E5, 12%, TRUE.
CONVERTIBLE_TEXT = re.compile(r"(?=.*\d)[\d\s.,:/%$€£¥()et+-]+([ap]m)?|true|false", re.IGNORECASE)

Cell = str | int | datetime | None


def format_cell(value: Cell) -> str | int:
    if isinstance(value, datetime):
        return value.strftime("%Y-%m-%d %H:%M:%S")
    if isinstance(value, str) and (FORMULA_START.match(value) or CONVERTIBLE_TEXT.fullmatch(value)):
        return f"'{value}"
    return "" if value is None else value


def format_csv_rows(rows: Iterable[Sequence[Cell]]) -> str:
    output = io.StringIO()
    # Quoting all text keeps a semicolon or tab in it from starting a cell in other locales.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([format_cell(value) for value in row] for row in rows)
    return output.getvalue()
