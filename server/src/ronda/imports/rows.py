"""Finds the header of each sheet, and reads the rows below it by column."""

import unicodedata
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from typing import Self

from ronda.imports.report import ImportReport, RowError
from ronda.imports.schemas import RowIssue, RowIssueCode
from ronda.schemas import MAX_NAME_LENGTH
from ronda.tables.table import Sheet, TableRow
from ronda.tables.text import normalize_column_name

MAX_TITLE_ROW_COUNT = 20


@dataclass(frozen=True)
class Layout:
    column_names: Mapping[str, str]
    """By column key, the normalized names that it accepts: comma-separated, best first."""
    required_key: str


@dataclass(frozen=True)
class Header:
    sheet_name: str
    row: TableRow
    indexes: dict[str, int]
    """By column key."""

    @classmethod
    def match_layout(cls, sheet_name: str, row: TableRow, layout: Layout) -> Self:
        names = [normalize_column_name(cell) for cell in row.cells]
        indexes: dict[str, int] = {}
        for key, accepted_names in layout.column_names.items():
            for name in accepted_names.split(", "):
                if name in names and names.index(name) not in indexes.values():
                    indexes.setdefault(key, names.index(name))
        return cls(sheet_name, row, indexes)

    def list_other_indexes(self) -> list[int]:
        """Return the named columns that have no key."""
        return [
            index
            for index, name in enumerate(self.row.cells)
            if name and index not in self.indexes.values()
        ]


@dataclass(frozen=True, slots=True)
class SourceRow:
    header: Header
    row: TableRow

    def get_text(self, key: str, *, max_length: int = MAX_NAME_LENGTH) -> str:
        """Return the cell of column `key`, or "" if the sheet has no such column."""
        text = self.row.get_cell(self.header.indexes.get(key))
        if len(text) > max_length:
            raise self.build_error("tooLong", f"The value exceeds {max_length} characters.", key)
        return text

    def require_text(self, key: str, *, max_length: int = MAX_NAME_LENGTH) -> str:
        text = self.get_text(key, max_length=max_length)
        if not text:
            raise self.build_error("missingValue", "The value is missing.", key)
        return text

    def build_issue(self, code: RowIssueCode, message: str, key: str = "") -> RowIssue:
        return RowIssue(
            sheet_name=self.header.sheet_name,
            row_number=self.row.number,
            column_name=self.header.row.get_cell(self.header.indexes.get(key)),
            code=code,
            message=message,
        )

    def build_error(self, code: RowIssueCode, message: str, key: str = "") -> RowError:
        return RowError(self.build_issue(code, message, key))


@dataclass(frozen=True)
class SourceTable:
    header: Header
    rows: list[SourceRow]


def fold_name(name: str) -> str:
    """Return the form in which names are compared: no case, extra spaces or final period."""
    return " ".join(unicodedata.normalize("NFKC", name).casefold().split()).removesuffix(".")


def read_tables(sheets: list[Sheet], layout: Layout, report: ImportReport) -> list[SourceTable]:
    """Return each sheet that has the layout's required column, without its misaligned rows."""
    tables = []
    missing_headers = []
    for sheet in sheets or [Sheet("", [TableRow(1, ())])]:
        sheet_name = sheet.name if len(sheets) > 1 else ""
        candidates = sheet.rows[: MAX_TITLE_ROW_COUNT + 1]
        header = max(
            (Header.match_layout(sheet_name, row, layout) for row in candidates),
            key=lambda candidate: (
                layout.required_key in candidate.indexes,
                len(candidate.indexes),
            ),
        )
        if layout.required_key in header.indexes:
            tables.append(SourceTable(header, list(_read_aligned_rows(sheet, header, report))))
        else:
            names = layout.column_names[layout.required_key]
            message = f"No header row has a column with one of these names: {names}."
            missing_headers.append(
                SourceRow(header, header.row).build_issue("missingHeader", message)
            )
    (report.warnings if tables else report.errors).extend(missing_headers)
    return tables


def read_rows(sheets: list[Sheet], layout: Layout, report: ImportReport) -> list[SourceRow]:
    """Return the rows of every sheet, and report the columns outside `layout` as ignored."""
    tables = read_tables(sheets, layout, report)
    ignored_names = (
        table.header.row.cells[index]
        for table in tables
        for index in table.header.list_other_indexes()
    )
    report.ignored_columns = list(dict.fromkeys(ignored_names))
    return [row for table in tables for row in table.rows]


def _read_aligned_rows(sheet: Sheet, header: Header, report: ImportReport) -> Iterator[SourceRow]:
    names = header.row.cells
    for row in sheet.rows:
        # A printed or concatenated export repeats its header.
        if row.number <= header.row.number or row.cells == names:
            continue
        source_row = SourceRow(header, row)
        if len(row.cells) != len(names):
            message = f"The row has {len(row.cells)} cell(s), but the header has {len(names)}."
            report.errors.append(source_row.build_issue("cellCount", message))
        elif any(cell and not name for name, cell in zip(names, row.cells, strict=True)):
            message = "The row has a value in a column that the header does not name."
            report.errors.append(source_row.build_issue("cellCount", message))
        else:
            yield source_row
