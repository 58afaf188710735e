"""The options and the result of reading a checklist."""

from typing import Annotated, Literal

from pydantic import BeforeValidator, Field
from typing_extensions import TypeAliasType

from ronda.forms.definition import FormStep
from ronda.schemas import ApiModel, Language, remove_unstorable_characters
from ronda.tables.table import MAX_COLUMN_COUNT

ColumnIndex = Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]
SkipReason = TypeAliasType(
    "SkipReason",
    Literal[
        "aboveHeader",
        "tableHeader",
        "noQuestion",
        "notInList",
        "emptySection",
        "extraCells",
        "tooLong",
    ],
)


class ChecklistColumns(ApiModel):
    """The index of the column that holds each text."""

    question: ColumnIndex | None = None
    section: ColumnIndex | None = None
    help: ColumnIndex | None = None
    question_es: ColumnIndex | None = None
    section_es: ColumnIndex | None = None
    help_es: ColumnIndex | None = None


class ChecklistOptions(ApiModel):
    language: Language = "en"
    """The language of plain text, and of a question column whose name does not tell."""
    sheet_index: int | None = Field(default=None, ge=0)
    """Null selects the first sheet that has a header, or else the first sheet."""
    columns: ChecklistColumns | None = None
    """Null selects the columns by their names."""


class ChecklistTable(ApiModel):
    sheet_names: list[str]
    sheet_index: int
    column_names: list[str]
    """The header's cells, or each column's first value where there is no header."""
    columns: ChecklistColumns


class SkippedLine(ApiModel):
    line_number: int
    text: str
    reason: SkipReason


class ChecklistPreview(ApiModel):
    title: str
    steps: list[FormStep]
    skipped_lines: list[SkippedLine]
    table: ChecklistTable | None
    """Null for plain text."""


class ChecklistTextRequest(ApiModel):
    text: Annotated[str, BeforeValidator(remove_unstorable_characters)]
    options: ChecklistOptions
