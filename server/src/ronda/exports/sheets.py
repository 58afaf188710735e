"""Writes rows to a write-only workbook, within Excel's rules for sheet names and text."""

import re
from collections.abc import Iterable, Sequence
from itertools import count
from typing import IO, Any, NamedTuple

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.xml.constants import MAX_ROW

MAX_TITLE_LENGTH = 31
HEADER_HEIGHT_POINTS = 48

_RESERVED_TITLES = {"history", "historial"}
_TITLE_SEPARATORS = re.compile(r"[\s\x00-\x1f\ufffe\uffff\[\]:*?/\\]+")
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
# Excel decodes `_x0041_` as "A", unless its first underscore is itself encoded.
_ESCAPE_SEQUENCE_START = re.compile(r"_(?=x[0-9A-Fa-f]{4}_)")
# openpyxl stores text that starts with one of these as a formula or an error value.
_TYPED_PREFIXES = ("=", "#")

_HEADER_FONT = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
_HEADER_FILL = PatternFill("solid", fgColor="0A62B5")
_HEADER_ALIGNMENT = Alignment(wrap_text=True, vertical="center")


class Column(NamedTuple):
    heading: str
    width: int
    """In characters."""


class Table(NamedTuple):
    title: str
    columns: Sequence[Column]
    is_omitted_if_empty: bool = False


# The index of a table, and a value for each of its columns.
Row = tuple[int, Sequence[object]]


def write_workbook(tables: Sequence[Table], rows: Iterable[Row], output: IO[bytes]) -> None:
    workbook = Workbook(write_only=True)
    writers = [_SheetWriter(workbook, table) for table in tables]
    for table_index, values in rows:
        writers[table_index].append_row(values)
    for writer in writers:
        writer.finish_table()
    workbook.save(output)


def _truncate_title(title: str, max_length: int) -> str:
    """Excel counts UTF-16 code units, and allows no apostrophe at either end."""
    return title.encode("utf-16-le")[: 2 * max_length].decode("utf-16-le", "ignore").strip("' ")


def _choose_title(workbook: Workbook, title: str) -> str:
    used_titles = _RESERVED_TITLES | {name.casefold() for name in workbook.sheetnames}
    stem = _TITLE_SEPARATORS.sub(" ", title).strip("' ") or "_"
    suffixes = (f" ({number})" if number > 1 else "" for number in count(1))
    titles = (_truncate_title(stem, MAX_TITLE_LENGTH - len(suffix)) + suffix for suffix in suffixes)
    return next(candidate for candidate in titles if candidate.casefold() not in used_titles)


class _SheetWriter:
    """A table with a frozen, filterable header. It continues on a new sheet when one is full."""

    def __init__(self, workbook: Workbook, table: Table) -> None:
        self._workbook = workbook
        self._table = table
        self._create_sheet()

    def append_row(self, values: Sequence[object]) -> None:
        if self._row_count == MAX_ROW:
            self._create_sheet()
        if self._row_count == 0:
            self._write_header()
        self._row_count += 1
        self._sheet.append(
            [
                self._build_text_cell(value)
                if type(value) is str
                and (value.startswith(_TYPED_PREFIXES) or "_x" in value or not value.isprintable())
                else value
                for value in values
            ]
        )

    def finish_table(self) -> None:
        if self._row_count > 0:
            return
        if self._table.is_omitted_if_empty:
            self._workbook.remove(self._sheet)
        else:
            self._write_header()

    def _create_sheet(self) -> None:
        """A sheet gets its temporary file with its first row, so until then it can be removed."""
        title = _choose_title(self._workbook, self._table.title)
        self._sheet: Any = self._workbook.create_sheet(title)
        self._row_count = 0

    def _write_header(self) -> None:
        columns = self._table.columns
        self._sheet.freeze_panes = "A2"
        self._sheet.auto_filter.ref = f"A1:{get_column_letter(len(columns))}1"
        self._sheet.row_dimensions[1].height = HEADER_HEIGHT_POINTS
        for number, column in enumerate(columns, start=1):
            self._sheet.column_dimensions[get_column_letter(number)].width = column.width
        self._sheet.append([self._build_header_cell(column.heading) for column in columns])
        self._row_count = 1

    def _build_text_cell(self, text: str) -> Cell:
        safe_text = _ESCAPE_SEQUENCE_START.sub("_x005F_", _CONTROL_CHARACTERS.sub(" ", text))
        cell = WriteOnlyCell(self._sheet, safe_text)
        cell.data_type = "s"
        return cell

    def _build_header_cell(self, heading: str) -> Cell:
        cell = self._build_text_cell(heading)
        cell.font = _HEADER_FONT
        cell.fill = _HEADER_FILL
        cell.alignment = _HEADER_ALIGNMENT
        return cell
