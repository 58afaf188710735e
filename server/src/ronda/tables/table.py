"""The rows that a table file is read into, and the limits on that file."""

from collections.abc import Iterable
from dataclasses import dataclass
from http import HTTPStatus

from ronda.errors import ApiError

MAX_COLUMN_COUNT = 256


@dataclass(frozen=True)
class TableLimits:
    max_bytes: int
    max_row_count: int
    """Counts the rows that hold a value, over all sheets."""
    max_unpacked_bytes: int
    """Bounds the total size of a workbook's parts."""


@dataclass(frozen=True, slots=True)
class TableRow:
    number: int
    """The row number that a spreadsheet program shows, from 1."""
    cells: tuple[str, ...]

    def get_cell(self, column_index: int | None) -> str:
        """Return the cell's text, or "" if `column_index` is None or past the row's end."""
        if column_index is None or column_index >= len(self.cells):
            return ""
        return self.cells[column_index]


@dataclass(frozen=True)
class Sheet:
    name: str
    """Empty for delimited text."""
    rows: list[TableRow]


def require_size(byte_count: int, *, max_bytes: int, subject: str = "The file") -> None:
    if byte_count > max_bytes:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "fileTooLarge",
            f"{subject} is larger than the limit of {max_bytes} bytes.",
        )


def require_count(count: int, *, max_count: int, unit: str) -> None:
    if count > max_count:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "limitExceeded",
            f"The input has more than {max_count} {unit}.",
        )


def collect_sheets(
    sources: Iterable[tuple[str, Iterable[TableRow]]], limits: TableLimits
) -> list[Sheet]:
    """Drop empty rows and sheets, and stop reading at the first row that exceeds a limit."""
    sheets = []
    row_count = 0
    for name, source_rows in sources:
        rows = []
        for row in source_rows:
            if any(row.cells):
                row_count += 1
                require_count(row_count, max_count=limits.max_row_count, unit="rows")
                if any(row.cells[MAX_COLUMN_COUNT:]):
                    require_count(len(row.cells), max_count=MAX_COLUMN_COUNT, unit="columns")
                rows.append(TableRow(row.number, row.cells[:MAX_COLUMN_COUNT]))
        if rows:
            sheets.append(Sheet(name, rows))
    return sheets
