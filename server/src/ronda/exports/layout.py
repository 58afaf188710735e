"""The tables of an export: visits, one per form, one per repeating step, and follow-ups."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from ronda.exports.answer_columns import AnswerColumns, convert_date
from ronda.exports.queries import FollowUpRow, VisitRow
from ronda.exports.sheets import Column, Row, Table
from ronda.exports.texts import EXPORT_TEXTS
from ronda.forms.answer_keys import build_answer_key
from ronda.forms.definition import FormDefinition
from ronda.forms.evaluation import EvaluatedSection, VisitEvaluation, evaluate_visit
from ronda.forms.formatting import format_answer, format_instance_title
from ronda.forms.labels import get_form_title, get_label
from ronda.forms.models import FormVersion
from ronda.forms.quantities import FormUnits, derive_form_units
from ronda.schemas import Language
from ronda.visits.content import VisitContent

# Column widths by the text key of the heading. Every row starts with the subject and ends with
# the visit's id, by which sheets can be joined.
_SUBJECT_COLUMNS = {
    "submittedAt": 19,
    "author": 18,
    "customerId": 32,
    "siteId": 24,
    "workOrder": 14,
}
_ID_COLUMN = {"visitId": 38}
_VISIT_COLUMNS = {
    "form": 26,
    "badResultsHeading": 12,
    "photo": 10,
    "attachment": 11,
    "startedAt": 19,
    "receivedAt": 19,
    "address": 34,
    "latitude": 12,
    "longitude": 12,
    "accuracy": 12,
    "revision": 11,
    "version": 13,
}
_FOLLOW_UP_COLUMNS = {
    "form": 26,
    "item": 26,
    "details": 36,
    "question": 44,
    "answer": 18,
    "noteLabel": 36,
    "state": 13,
    "assignee": 18,
    "due": 12,
    "closedAt": 19,
    "thread": 44,
}


class _Version(NamedTuple):
    form_id: UUID
    number: int
    title: str
    definition: FormDefinition
    units: FormUnits
    labels: dict[str, str]
    """By field id."""


class _AnswerTable(NamedTuple):
    table_index: int
    answer_columns: AnswerColumns


class ExportLayout:
    """Defines an export's `tables`, and turns each visit into rows of them."""

    def __init__(
        self, versions: Iterable[FormVersion], *, language: Language, time_zone: ZoneInfo
    ) -> None:
        """`versions` are those that the visits use, newest first."""
        self.tables: list[Table] = []
        self._language = language
        self._time_zone = time_zone
        self._versions = {version.id: self._parse_version(version) for version in versions}
        titles = {version.form_id: version.title for version in reversed(self._versions.values())}

        self._visits_index = self._add_fixed_table("visits", _VISIT_COLUMNS)
        self._answer_tables_by_form_id = {
            form_id: self._add_form_tables(form_id, title)
            for form_id, title in sorted(titles.items(), key=lambda item: item[1])
        }
        self._follow_ups_index = self._add_fixed_table("followUps", _FOLLOW_UP_COLUMNS)

    def build_rows(self, visit: VisitRow, follow_ups: Sequence[FollowUpRow]) -> list[Row]:
        version = self._versions[visit.form_version_id]
        content = VisitContent.model_validate_json(visit.content_json)
        evaluation = evaluate_visit(version.definition, content, version.units)
        subject = (
            self._convert_time(visit.submitted_at),
            visit.author_name,
            visit.customer_name,
            visit.site_name,
            visit.work_order,
        )
        cells = (
            version.title,
            visit.bad_result_count,
            len(content.photos),
            len(content.attachments),
            self._convert_time(visit.started_at),
            self._convert_time(visit.received_at),
            visit.site_address,
            visit.lat,
            visit.lng,
            visit.gps_accuracy_m,
            visit.revision,
            version.number,
        )
        rows: list[Row] = [(self._visits_index, cells), *self._build_answer_rows(visit, evaluation)]
        if follow_ups:
            rows += self._build_follow_up_rows(version, evaluation, follow_ups)
        return [(table_index, [*subject, *values, visit.id]) for table_index, values in rows]

    def _build_answer_rows(self, visit: VisitRow, evaluation: VisitEvaluation) -> Iterator[Row]:
        version_id = visit.form_version_id
        tables = self._answer_tables_by_form_id[self._versions[version_id].form_id]
        plain_answers = []
        for step in evaluation.steps:
            for section in step.sections:
                if section.instance is None:
                    plain_answers += section.answers
                    continue
                table_index, columns = tables[step.step.id]
                cells = columns.build_cells(version_id, section.answers)
                yield table_index, [section.instance.number, *cells]
        table_index, columns = tables[None]
        yield table_index, columns.build_cells(version_id, plain_answers)

    def _build_follow_up_rows(
        self, version: _Version, evaluation: VisitEvaluation, follow_ups: Sequence[FollowUpRow]
    ) -> list[Row]:
        """Return rows in form order. A follow-up whose answer is now hidden comes last."""
        sections = {
            section.instance.id: section
            for step in evaluation.steps
            for section in step.sections
            if section.instance
        }
        name_answer = evaluation.find_role_answer("instanceTitle")
        visit_name = format_answer(name_answer, self._language) if name_answer else None
        rows: dict[str, Sequence[object]] = {}
        for follow_up in follow_ups:
            key = build_answer_key(follow_up.field_id, follow_up.instance_id)
            answer = evaluation.answers.get(key)
            section = sections.get(follow_up.instance_id) if follow_up.instance_id else None
            rows[key] = (
                version.title,
                format_instance_title(section, self._language) if section else visit_name,
                _join_text_answers(section) if section else None,
                version.labels.get(follow_up.field_id),
                format_answer(answer, self._language) if answer else None,
                answer.note if answer else None,
                EXPORT_TEXTS.translate_text(follow_up.state, self._language),
                follow_up.assignee_name,
                convert_date(follow_up.due_date),
                self._convert_time(follow_up.closed_at) if follow_up.closed_at else None,
                follow_up.thread,
            )
        ordered_rows = [rows.pop(key) for key in evaluation.answers if key in rows]
        return [(self._follow_ups_index, row) for row in (*ordered_rows, *rows.values())]

    def _convert_time(self, value: datetime) -> datetime:
        """Excel has no time zones, so a cell holds the company's local time."""
        return value.astimezone(self._time_zone).replace(tzinfo=None, microsecond=0)

    def _parse_version(self, version: FormVersion) -> _Version:
        definition = FormDefinition.model_validate(version.definition)
        fields = (field for step in definition.steps for field in step.fields)
        labels = {field.id: get_label(field, self._language) for field in fields}
        title = get_form_title(definition, self._language)
        units = derive_form_units(definition)
        return _Version(version.form_id, version.version, title, definition, units, labels)

    def _add_form_tables(self, form_id: UUID, title: str) -> dict[str | None, _AnswerTable]:
        """Return the tables by the id of their repeating step, and the form's own under None."""
        titles: dict[str | None, str] = {None: title}
        answer_columns = defaultdict[str | None, AnswerColumns](
            lambda: AnswerColumns(self._language)
        )
        for version_id, version in self._versions.items():
            if version.form_id != form_id:
                continue
            for step in version.definition.steps:
                step_id = step.id if step.repeat else None
                titles.setdefault(step_id, f"{get_label(step, self._language)} - {title}")
                answer_columns[step_id].add_step(version_id, step, version.units.quantities)

        tables = {}
        for step_id, table_title in titles.items():
            columns = [
                *self._translate_columns({"number": 8} if step_id else {}),
                *answer_columns[step_id].columns,
                *self._translate_columns({"notes": 44}),
            ]
            table_index = self._add_table(table_title, columns, is_omitted_if_empty=True)
            tables[step_id] = _AnswerTable(table_index, answer_columns[step_id])
        return tables

    def _add_fixed_table(self, title_key: str, widths: dict[str, int]) -> int:
        title = EXPORT_TEXTS.translate_text(title_key, self._language)
        return self._add_table(title, self._translate_columns(widths))

    def _add_table(
        self, title: str, columns: list[Column], *, is_omitted_if_empty: bool = False
    ) -> int:
        """Return the new table's index."""
        subject_columns = self._translate_columns(_SUBJECT_COLUMNS)
        all_columns = [*subject_columns, *columns, *self._translate_columns(_ID_COLUMN)]
        self.tables.append(Table(title, all_columns, is_omitted_if_empty))
        return len(self.tables) - 1

    def _translate_columns(self, widths: dict[str, int]) -> list[Column]:
        return [
            Column(EXPORT_TEXTS.translate_text(key, self._language), width)
            for key, width in widths.items()
        ]


def _join_text_answers(section: EvaluatedSection) -> str | None:
    texts = (
        str(answer.value)
        for answer in section.answers
        if answer.field.type in ("text", "note") and answer.value and not answer.field.semantic_role
    )
    return " · ".join(texts) or None
