"""Lays out a repeating step as a table that fits the page."""

from collections import defaultdict
from dataclasses import dataclass, replace

from ronda.forms.definition import FormField
from ronda.forms.evaluation import EvaluatedAnswer, EvaluatedSection, EvaluatedStep, VisitEvaluation
from ronda.forms.formatting import format_answer
from ronda.forms.labels import get_label
from ronda.reports.privacy import PublicContent
from ronda.schemas import Language

MAX_COLUMN_COUNT = 6
MAX_HEADING_LENGTH = 36
MAX_CELL_LENGTH = 200
# The instance's title takes the remaining width.
COLUMNS_WIDTH_PERCENT = 80

_RELATIVE_WIDTHS = {"text": 2.2, "multipleChoice": 2, "date": 1.5, "choice": 1.3, "calculated": 1.2}


@dataclass(frozen=True, slots=True)
class TableRow:
    section: EvaluatedSection
    cells: list[EvaluatedAnswer | None]
    details: list[EvaluatedAnswer]
    """The answers that have no column, or that have a note or photos."""
    sole_photo_answer: EvaluatedAnswer | None
    """The photo question that has all of the row's photos, if it needs no line of its own."""


@dataclass(frozen=True, slots=True)
class RepeatTable:
    columns: list[FormField]
    rows: list[TableRow]
    totals: dict[str, EvaluatedAnswer]
    """By the field id of a column."""
    has_appendix: bool
    """Whether the details go to the report's end, since their photos would delay the figures."""

    def get_width_percent(self, field: FormField) -> float:
        widths = {column.id: _RELATIVE_WIDTHS.get(column.type, 1) for column in self.columns}
        return COLUMNS_WIDTH_PERCENT * widths[field.id] / sum(widths.values())


def build_repeat_table(
    step: EvaluatedStep, content: PublicContent, language: Language
) -> RepeatTable:
    answers_by_field_id = defaultdict(list)
    for section in step.sections:
        for answer in section.answers:
            answers_by_field_id[answer.field.id].append(answer)
    summed_ids = _find_summed_field_ids(content.evaluation)
    candidates = [
        field
        for field in step.step.fields
        if _fits_column(answers_by_field_id[field.id], language)
        and (field.id in summed_ids or len(answers_by_field_id[field.id]) * 2 > len(step.sections))
    ]
    columns = _limit_columns(candidates, summed_ids)
    checks = [
        field
        for field in step.step.fields
        if field.type == "passFail" and answers_by_field_id[field.id]
    ]
    # A checklist is not split between columns and details.
    if any(field not in columns for field in checks):
        columns = [field for field in columns if field not in checks]
    totals = {
        field.id: _sum_answers(answers_by_field_id[field.id])
        for field in columns
        if field.id in summed_ids
    }
    sections = step.sections if totals else _group_by_title(step.sections)
    rows = [_build_row(section, columns, content) for section in sections]
    has_photos = any(content.photos_by_key[answer.key] for row in rows for answer in row.details)
    return RepeatTable(columns, rows, totals, has_appendix=bool(totals) and has_photos)


def _find_summed_field_ids(evaluation: VisitEvaluation) -> set[str]:
    """Return the fields whose sum has a meaning: areas, volumes and what the form adds up."""
    field_ids: set[str] = set()
    for answer in evaluation.answers.values():
        field = answer.field
        if answer.quantity and answer.quantity.dimension > 1:
            field_ids.add(field.id)
        if field.type == "calculated" and field.calculation.operator == "repeatSum":
            field_ids.update(map(str, field.calculation.operands))
    return field_ids


def _fits_column(answers: list[EvaluatedAnswer], language: Language) -> bool:
    if not answers:
        return False
    field = answers[0].field
    return (
        field.type not in ("note", "photos", "attachment")
        and field.semantic_role != "instanceTitle"
        and len(get_label(field, language)) <= MAX_HEADING_LENGTH
        and all(len(format_answer(answer, language)) <= MAX_CELL_LENGTH for answer in answers)
    )


def _limit_columns(fields: list[FormField], summed_ids: set[str]) -> list[FormField]:
    """Keep form order. Measurements and columns with a total take precedence."""
    ranked = sorted(
        fields, key=lambda field: field.type != "measure" and field.id not in summed_ids
    )
    kept_ids = {field.id for field in ranked[:MAX_COLUMN_COUNT]}
    return [field for field in fields if field.id in kept_ids]


def _build_row(
    section: EvaluatedSection, columns: list[FormField], content: PublicContent
) -> TableRow:
    answers = {answer.field.id: answer for answer in section.answers}
    column_ids = [field.id for field in columns]
    details = [
        answer
        for answer in section.answers
        if answer.note
        or content.photos_by_key[answer.key]
        or (answer.field.id not in column_ids and answer.field.semantic_role != "instanceTitle")
    ]
    cells = [answers.get(field_id) for field_id in column_ids]
    return TableRow(section, cells, details, _find_sole_photo_answer(details, content))


def _find_sole_photo_answer(
    details: list[EvaluatedAnswer], content: PublicContent
) -> EvaluatedAnswer | None:
    answers = [answer for answer in details if content.photos_by_key[answer.key]]
    if len(answers) != 1 or len(details) == 1:
        return None
    (answer,) = answers
    return answer if answer.field.type == "photos" and not answer.note else None


def _group_by_title(sections: list[EvaluatedSection]) -> list[EvaluatedSection]:
    """Bring together the items with one title, such as a room, where the first of them stands."""
    groups: dict[str | int, list[EvaluatedSection]] = defaultdict(list)
    for index, section in enumerate(sections):
        titles = (
            str(answer.value).strip().casefold()
            for answer in section.answers
            if answer.field.semantic_role == "instanceTitle" and answer.value is not None
        )
        groups[next(titles, index)].append(section)
    return [section for group in groups.values() for section in group]


def _sum_answers(answers: list[EvaluatedAnswer]) -> EvaluatedAnswer:
    total = sum(answer.value for answer in answers if isinstance(answer.value, int | float))
    return replace(answers[0], value=total, is_bad=False)
