"""Removes the characters that PostgreSQL and JSON cannot store from extracted text."""

import re

LINE_BREAK_PATTERN = re.compile(r"\r\n?|[\v\f\x85\u2028\u2029]")
INVALID_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff\ufeff\ufffe\uffff]")


def clean_text(text: str) -> str:
    return INVALID_CHARACTER_PATTERN.sub("", LINE_BREAK_PATTERN.sub("\n", text))
