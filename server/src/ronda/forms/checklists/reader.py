"""The entry point of the checklist import, for the route and the `ronda` command."""

from pathlib import PurePath

from ronda.forms.checklists.columns import find_header_index
from ronda.forms.checklists.list_checklist import read_list_checklist
from ronda.forms.checklists.schemas import ChecklistOptions, ChecklistPreview
from ronda.forms.checklists.table_checklist import read_table_checklist
from ronda.tables.reader import is_workbook, read_sheets, read_text_sheets
from ronda.tables.table import TableLimits, TableRow, require_count, require_size
from ronda.tables.text import decode_text, normalize_text

CHECKLIST_LIMITS = TableLimits(
    max_bytes=5 * 1024 * 1024, max_row_count=10_000, max_unpacked_bytes=25 * 1024 * 1024
)

_TABLE_SUFFIXES = frozenset({".csv", ".tsv", ".xlsx"})


def read_checklist_file(
    *, content: bytes, file_name: str, options: ChecklistOptions
) -> ChecklistPreview:
    if is_workbook(content) or PurePath(file_name).suffix.lower() in _TABLE_SUFFIXES:
        return read_table_checklist(read_sheets(content, CHECKLIST_LIMITS), options)
    require_size(len(content), max_bytes=CHECKLIST_LIMITS.max_bytes)
    return read_checklist_text(text=decode_text(content), options=options)


def read_checklist_text(*, text: str, options: ChecklistOptions) -> ChecklistPreview:
    text = normalize_text(text)
    require_size(len(text.encode()), max_bytes=CHECKLIST_LIMITS.max_bytes, subject="The text")
    lines = text.rstrip().splitlines()
    require_count(len(lines), max_count=CHECKLIST_LIMITS.max_row_count, unit="lines")
    if _has_tab_separated_header(lines):
        return read_table_checklist(read_text_sheets(text, CHECKLIST_LIMITS), options)
    return read_list_checklist(lines, options.language)


def _has_tab_separated_header(lines: list[str]) -> bool:
    """Cells copied from a spreadsheet, or saved as "Unicode Text", arrive separated by tabs."""
    rows = [
        TableRow(number, tuple(line.strip().split("\t")))
        for number, line in enumerate(lines, start=1)
        if line.strip()
    ]
    header_index = find_header_index(rows)
    return header_index is not None and len(rows[header_index].cells) > 1
