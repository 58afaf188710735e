"""Finds a checklist's header row, and its columns by their names."""

import re

from ronda.forms.checklists.schemas import ChecklistColumns
from ronda.schemas import Language
from ronda.tables.table import TableRow
from ronda.tables.text import normalize_column_name

_HEADER_SEARCH_ROW_COUNT = 20
_WORD = re.compile(r"[^\W\d_]{3}")
_ENGLISH_WORDS = frozenset({"en", "eng", "english", "ingles"})
_SPANISH_WORDS = frozenset({"es", "esp", "spa", "spanish", "espanol"})
_FILLER_WORDS = frozenset(
    {"checklist", "inspection", "name", "text", "translation", "in", "to", "de"}
)

# The names of each `ChecklistColumns` attribute, best first.
_COLUMN_NAMES = {
    "question": "question label prompt requirement check checkpoint item task criteria description",
    "section": "section category step group heading area system topic room",
    "help": "help hint guidance instruction description detail tip standard reference note",
    "question_es": "pregunta requisito punto elemento tarea actividad descripcion",
    "section_es": "seccion categoria paso grupo tema",
    "help_es": "ayuda instrucciones descripcion detalle nota",
}
# These identify a header row but are not imported.
_OTHER_NAMES = frozenset({"id", "number", "status", "result", "comments", "comentarios", "estado"})


def find_header_index(rows: list[TableRow]) -> int | None:
    """Return the index of the row with the most known column names, or None."""
    name_counts = {}
    for index, row in enumerate(rows[:_HEADER_SEARCH_ROW_COUNT]):
        name_count = sum(_is_column_name(cell) for cell in row.cells)
        # One known name in the middle of a list is a question, such as "Notes".
        if name_count > 1 or (name_count == 1 and _follows_only_titles(rows, index)):
            name_counts[index] = name_count
    return max(name_counts, key=name_counts.__getitem__, default=None)


def list_text_columns(rows: list[TableRow]) -> list[int]:
    """Return the indexes of the columns that mostly hold words, the one with most text first."""
    lengths = {}
    for index in range(max((len(row.cells) for row in rows), default=0)):
        cells = [cell for row in rows if (cell := row.get_cell(index))]
        if sum(bool(_WORD.search(cell)) for cell in cells) * 2 > len(cells):
            lengths[index] = sum(len(cell) for cell in set(cells))
    return sorted(lengths, key=lengths.__getitem__, reverse=True)


def select_columns(
    header: TableRow | None, text_columns: list[int], language: Language
) -> ChecklistColumns:
    """Select by name; with no question column named, take the first unknown of `text_columns`."""
    ranks = {index: _rank_name(header.get_cell(index)) if header else {} for index in text_columns}
    indexes: dict[str, int] = {}
    for role in _COLUMN_NAMES:
        if candidates := [(rank[role], index) for index, rank in ranks.items() if role in rank]:
            indexes[role] = min(candidates)[1]
            del ranks[indexes[role]]
    unknown_columns = [
        index for index in ranks if not (header and _is_column_name(header.get_cell(index)))
    ]
    if unknown_columns and not indexes.keys() & {"question", "question_es"}:
        indexes["question" if language == "en" else "question_es"] = unknown_columns[0]
    return ChecklistColumns(**indexes)


def _follows_only_titles(rows: list[TableRow], index: int) -> bool:
    if index == 1 and rows[1].number > rows[0].number + 1:
        return True
    return all(_count_values(row) < _count_values(rows[index]) for row in rows[:index])


def _count_values(row: TableRow) -> int:
    return sum(bool(cell) for cell in row.cells)


def _is_column_name(cell: str) -> bool:
    return bool(_rank_name(cell)) or normalize_column_name(cell) in _OTHER_NAMES


def _rank_name(name: str) -> dict[str, int]:
    """Return, for each `ChecklistColumns` attribute that `name` can mean, its rank from 0."""
    all_words = set(normalize_column_name(name).split())
    language_words = all_words & (_ENGLISH_WORDS | _SPANISH_WORDS)
    words = all_words - language_words - _FILLER_WORDS
    if language_words and not words:
        words = {"question"}
    ranks = {}
    for role, role_names in _COLUMN_NAMES.items():
        matches = [
            rank
            for rank, role_name in enumerate(role_names.split())
            if words & {role_name, f"{role_name}s"}
        ]
        if words and len(matches) == len(words):
            is_spanish = language_words & _SPANISH_WORDS if language_words else role.endswith("_es")
            ranks[role.removesuffix("_es") + ("_es" if is_spanish else "")] = matches[0]
    return ranks
