"""Reads a .csv or .xlsx file into rows of text."""

from ronda.tables.delimited import read_delimited_rows
from ronda.tables.table import Sheet, TableLimits, collect_sheets, require_size
from ronda.tables.text import decode_text
from ronda.tables.workbook_process import read_workbook_in_subprocess

_ZIP_SIGNATURE = b"PK\x03\x04"


def is_workbook(content: bytes) -> bool:
    return content.startswith(_ZIP_SIGNATURE)


def read_sheets(content: bytes, limits: TableLimits) -> list[Sheet]:
    """Return the sheets that hold a value; delimited text has at most one.

    Empty rows are dropped and the others keep their numbers. Cells are trimmed text, with a
    workbook's dates and times in ISO 8601. Raises `ApiError` for an unreadable or oversized file.
    """
    require_size(len(content), max_bytes=limits.max_bytes)
    if is_workbook(content):
        return read_workbook_in_subprocess(content, limits)
    return read_text_sheets(decode_text(content), limits)


def read_text_sheets(text: str, limits: TableLimits) -> list[Sheet]:
    """Return what `read_sheets` does, for delimited text that is already decoded."""
    return collect_sheets([("", read_delimited_rows(text))], limits)
