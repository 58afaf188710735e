"""Reads the visible sheets of an .xlsx workbook."""

import io
import zipfile
from collections.abc import Iterable, Iterator
from contextlib import closing
from datetime import date, datetime, time
from http import HTTPStatus

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape
from openpyxl.xml.constants import MAX_ROW

from ronda.errors import ApiError
from ronda.tables.table import (
    MAX_COLUMN_COUNT,
    Sheet,
    TableLimits,
    TableRow,
    collect_sheets,
    require_size,
)
from ronda.tables.text import normalize_text


def read_workbook(content: bytes, limits: TableLimits) -> list[Sheet]:
    try:
        return [_pad_rows(sheet) for sheet in _load_sheets(content, limits)]
    except (ApiError, MemoryError):
        raise
    # openpyxl has no exception type of its own for a damaged part: zipfile, zlib, the XML parser
    # and its descriptors each raise theirs.
    except Exception as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "unsupportedFile",
            f"The file is not a readable .xlsx workbook ({type(error).__name__}).",
        ) from error


def _load_sheets(content: bytes, limits: TableLimits) -> list[Sheet]:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        # zipfile never returns more than a part's declared size, so the declaration can be trusted.
        unpacked_bytes = sum(part.file_size for part in archive.infolist())
    require_size(
        unpacked_bytes, max_bytes=limits.max_unpacked_bytes, subject="The unpacked workbook"
    )
    with closing(
        load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    ) as workbook:
        sources = []
        for worksheet in workbook.worksheets:
            if worksheet.sheet_state == "visible":
                # Some programs declare wrong bounds for a sheet, so these replace them.
                values = worksheet.iter_rows(
                    max_row=MAX_ROW, max_col=MAX_COLUMN_COUNT + 1, values_only=True
                )
                sources.append((worksheet.title, _convert_rows(values)))
        return collect_sheets(sources, limits)


def _convert_rows(rows: Iterable[tuple[object, ...]]) -> Iterator[TableRow]:
    for number, values in enumerate(rows, start=1):
        remaining_count = len(values) - values.count(None)
        cells = []
        for value in values:
            if remaining_count == 0:
                break
            remaining_count -= value is not None
            cells.append(_format_value(value))
        if cells:
            yield TableRow(number, tuple(cells))


def _format_value(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime) and value.time() == time.min:
        return value.date().isoformat()
    if isinstance(value, date | time):
        return value.isoformat()
    if isinstance(value, float):
        # Excel shows 15 significant digits; the rest is binary rounding error.
        return f"{value:.15g}"
    return normalize_text(unescape(str(value))).strip()


def _pad_rows(sheet: Sheet) -> Sheet:
    """Give all rows one length: a workbook's cells cannot shift as delimited ones can."""
    column_count = max(len(row.cells) for row in sheet.rows)
    rows = [
        TableRow(row.number, row.cells + ("",) * (column_count - len(row.cells)))
        for row in sheet.rows
    ]
    return Sheet(sheet.name, rows)
