"""Reads a checklist that has one question a row."""

from http import HTTPStatus

from ronda.errors import ApiError
from ronda.forms.checklists.columns import find_header_index, list_text_columns, select_columns
from ronda.forms.checklists.outline import (
    BilingualText,
    ChecklistOutline,
    Question,
    has_letters,
    is_heading,
    is_mostly_uppercase,
)
from ronda.forms.checklists.schemas import (
    ChecklistColumns,
    ChecklistOptions,
    ChecklistPreview,
    ChecklistTable,
)
from ronda.schemas import MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH
from ronda.tables.table import Sheet, TableRow
from ronda.tables.text import normalize_column_name


def read_table_checklist(sheets: list[Sheet], options: ChecklistOptions) -> ChecklistPreview:
    outline = ChecklistOutline()
    if not sheets:
        return outline.build_preview()
    sheet_index = _select_sheet_index(sheets, options.sheet_index)
    rows = sheets[sheet_index].rows
    header, body = None, rows
    if (header_index := find_header_index(rows)) is not None:
        header, body = rows[header_index], rows[header_index + 1 :]
        _read_title_rows(outline, rows[:header_index])
        body = _skip_shifted_rows(outline, body, header)
    text_columns = list_text_columns(body)
    columns = options.columns or select_columns(header, text_columns, options.language)
    _read_question_rows(outline, body, columns, text_columns)
    return outline.build_preview(
        ChecklistTable(
            sheet_names=[sheet.name for sheet in sheets],
            sheet_index=sheet_index,
            column_names=_list_first_values(rows[header_index:]),
            columns=columns,
        )
    )


def _select_sheet_index(sheets: list[Sheet], requested_index: int | None) -> int:
    if requested_index is None:
        has_header = [find_header_index(sheet.rows) is not None for sheet in sheets]
        return has_header.index(True) if any(has_header) else 0
    if requested_index >= len(sheets):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "invalidRequest",
            f"sheetIndex is {requested_index}, but the file has {len(sheets)} sheet(s).",
        )
    return requested_index


def _join_cells(row: TableRow) -> str:
    return " | ".join(cell for cell in row.cells if cell)


def _list_first_values(rows: list[TableRow]) -> list[str]:
    values = {index: cell for row in reversed(rows) for index, cell in enumerate(row.cells) if cell}
    return [values.get(index, "")[:MAX_SHORT_TEXT_LENGTH] for index in range(max(values) + 1)]


def _read_title_rows(outline: ChecklistOutline, rows: list[TableRow]) -> None:
    for row in rows:
        text = _join_cells(row)
        is_title = text in row.cells and has_letters(text) and len(text) <= MAX_SHORT_TEXT_LENGTH
        if is_title and not outline.title:
            outline.title = " ".join(text.split())
        else:
            outline.skip_line(row.number, text, "aboveHeader")


def _skip_shifted_rows(
    outline: ChecklistOutline, rows: list[TableRow], header: TableRow
) -> list[TableRow]:
    """An unquoted delimiter inside a value moves the following cells to other columns."""
    aligned_rows = []
    for row in rows:
        if any(row.cells[len(header.cells) :]):
            outline.skip_line(row.number, _join_cells(row), "extraCells")
        else:
            aligned_rows.append(row)
    return aligned_rows


def _read_label(row: TableRow, *column_indexes: int | None) -> BilingualText:
    return BilingualText(*(" ".join(row.get_cell(index).split()) for index in column_indexes))


def _read_question_rows(
    outline: ChecklistOutline,
    rows: list[TableRow],
    columns: ChecklistColumns,
    text_columns: list[int],
) -> None:
    headings = _find_heading_rows(rows, columns, text_columns)
    current_section = BilingualText()
    for row in rows:
        label = _read_label(row, columns.question, columns.question_es)
        section = headings.get(row.number) or _read_label(row, columns.section, columns.section_es)
        help_text = BilingualText(row.get_cell(columns.help), row.get_cell(columns.help_es))
        if (
            max(map(len, (*label, *section))) > MAX_SHORT_TEXT_LENGTH
            or max(map(len, help_text)) > MAX_LONG_TEXT_LENGTH
        ):
            outline.skip_line(row.number, _join_cells(row), "tooLong")
            continue
        # An empty section cell continues the section above it, as a merged cell does.
        starts_section = any(
            text
            and normalize_column_name(text.lower()) != normalize_column_name(current_text.lower())
            for text, current_text in zip(section, current_section, strict=True)
        )
        if starts_section:
            current_section = section
            outline.start_section(row.number, section)
        if has_letters("".join(label)) and row.number not in headings:
            outline.add_question(Question(label, help_text))
        elif not starts_section or any(label) or any(help_text):
            outline.skip_line(row.number, _join_cells(row), "noQuestion")


def _find_heading_rows(
    rows: list[TableRow], columns: ChecklistColumns, text_columns: list[int]
) -> dict[int, BilingualText]:
    """Return, by row number, the sections that have a row of their own instead of a column."""
    if columns.section is not None or columns.section_es is not None:
        return {}
    is_uppercase_list = is_mostly_uppercase([_join_cells(row) for row in rows])
    headings = {}
    for row in rows:
        text = _join_cells(row)
        if text not in row.cells or not has_letters(text):
            continue
        index = row.cells.index(text)
        is_number_column = index not in (*text_columns, columns.question, columns.question_es)
        if is_number_column or is_heading(text, is_uppercase_list=is_uppercase_list):
            indexes = (None, index) if columns.question is None else (index, None)
            headings[row.number] = _read_label(row, *indexes)
    return headings
