"""Groups the rows of a file into visits: one row per answer, per room or per visit."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from ronda.clock import get_current_time
from ronda.imports.customers import CUSTOMER_COLUMN_NAMES, read_site
from ronda.imports.dates import DateOrder, VisitTime, parse_visit_time
from ronda.imports.report import ImportReport
from ronda.imports.rows import (
    Layout,
    SourceRow,
    SourceTable,
    fold_name,
    read_tables,
)
from ronda.schemas import MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH
from ronda.tables.table import Sheet
from ronda.visits.content import MAX_ANSWER_COUNT, MAX_INSTANCE_COUNT

_EARLIEST_TIME = datetime(1950, 1, 1, tzinfo=UTC)
_LAYOUT = Layout(
    {
        "date": "date, visit date, inspection date, date time, timestamp, submitted, "
        "submitted at, fecha, fecha de visita",
        "time": "time, hora",
        "visit_id": "visit id, inspection id, id de visita",
        "form": "form, form name, template, formulario",
        "author": "author email, inspector email, user email, author, inspector, technician, "
        "measured by, submitted by, user, autor, tecnico",
        **CUSTOMER_COLUMN_NAMES,
        "work_order": "work order, work order number, wo, job number, orden de trabajo",
        "room": "room, opening, cuarto, habitacion, abertura",
        "section": "section, step, category, area, seccion, paso, categoria",
        "question": "question, item, check, measurement, pregunta, punto",
        "answer": "answer, response, result, score, value, rating, respuesta, resultado, valor",
        "unit": "unit, units, unidad",
        "note": "note, notes, comment, comments, nota, notas, comentarios",
    },
    required_key="date",
)


@dataclass(frozen=True)
class VisitOptions:
    form_title: str
    """For rows that name no form."""
    time_zone: ZoneInfo
    date_order: DateOrder | None


class VisitHeader(NamedTuple):
    form_title: str
    external_id: str
    time: VisitTime
    author: str
    customer_name: str
    site_name: str
    address: str
    work_order: str

    def build_key(self) -> str:
        """Identify the visit. The local time keeps the key when the company's time zone changes."""
        local_time = self.time.instant.replace(tzinfo=None).isoformat()
        names = (self.form_title, self.author, self.customer_name, self.site_name)
        return "\n".join(map(fold_name, (self.external_id, local_time, self.work_order, *names)))


@dataclass(frozen=True, slots=True)
class SourceAnswer:
    row: SourceRow
    label: str
    text: str
    note: str = ""
    unit: str = ""
    step_label: str = ""
    instance_number: int | None = None
    is_instance_title: bool = False
    column_position: int = 0
    """Orders the questions of a sheet that has a column for each."""


@dataclass
class SourceVisit:
    key: str
    """The same in every file that holds this visit."""
    header: VisitHeader
    first_row: SourceRow
    answers: dict[tuple[str, str, int | None], SourceAnswer] = field(default_factory=dict)
    instance_numbers: dict[str, int] = field(default_factory=dict)

    def add_answer(self, answer: SourceAnswer) -> None:
        row = answer.row
        key = (fold_name(answer.step_label), fold_name(answer.label), answer.instance_number)
        if key in self.answers:
            raise row.build_error(
                "conflictingValue",
                f"Row {self.answers[key].row.row.number} already answers {answer.label!r} for "
                "this visit. Rename one, or tell the visits apart with a 'visit id' column.",
            )
        if (
            len(answer.label) > MAX_SHORT_TEXT_LENGTH
            or len(answer.text) + len(answer.note) >= MAX_LONG_TEXT_LENGTH
        ):
            raise row.build_error(
                "tooLong",
                f"A question exceeds {MAX_SHORT_TEXT_LENGTH} characters, "
                f"or its answer and note {MAX_LONG_TEXT_LENGTH}.",
            )
        if len(self.answers) >= MAX_ANSWER_COUNT or len(self.instance_numbers) > MAX_INSTANCE_COUNT:
            raise row.build_error(
                "tooLong",
                f"The visit exceeds {MAX_ANSWER_COUNT} answers or {MAX_INSTANCE_COUNT} rooms.",
            )
        if answer.text or answer.note:
            self.answers[key] = answer

    def resolve_room(self, row: SourceRow, room_key: str) -> tuple[str, int]:
        """Return the repeating step's label and the room's number. A new room gets its title."""
        label = row.header.row.cells[row.header.indexes["room"]].capitalize()
        if room_key not in self.instance_numbers:
            number = self.instance_numbers[room_key] = len(self.instance_numbers) + 1
            self.add_answer(
                SourceAnswer(
                    row,
                    label,
                    row.get_text("room"),
                    step_label=label,
                    instance_number=number,
                    is_instance_title=True,
                )
            )
        return label, self.instance_numbers[room_key]


def read_visits(
    sheets: list[Sheet], options: VisitOptions, report: ImportReport
) -> list[SourceVisit]:
    visits: dict[str, SourceVisit] = {}
    occurrence_counts = Counter[str]()
    for table in read_tables(sheets, _LAYOUT, report):
        _select_layout(table)
        indexes = table.header.indexes
        other_indexes = table.header.list_other_indexes()
        add_row = _add_answer_row if "question" in indexes else _add_question_columns
        for row in table.rows:
            with report.collect_error():
                header = _read_header(row, options)
                key = header.build_key()
                if "question" not in indexes and "room" not in indexes:
                    # Each row is a visit, also when two share a day and a site.
                    occurrence_counts[key] += 1
                    key = f"{key}\n{occurrence_counts[key]}"
                other_cells = [
                    (table.header.row.cells[index], row.row.cells[index]) for index in other_indexes
                ]
                add_row(visits.setdefault(key, SourceVisit(key, header, row)), row, other_cells)
    return list(visits.values())


def _select_layout(table: SourceTable) -> None:
    """Without a question and an answer column, release those keys: the columns are questions."""
    indexes = table.header.indexes
    if "question" in indexes and "answer" in indexes:
        return
    section_index = indexes.get("section")
    for key in ("section", "question", "answer", "unit", "note"):
        indexes.pop(key, None)
    # In a measure, "area" holds square feet instead of a room's name.
    section_texts = [text for row in table.rows if (text := row.row.get_cell(section_index))]
    name_count = sum(text[0].isalpha() for text in section_texts)
    if section_index is not None and name_count * 2 > len(section_texts):
        indexes.setdefault("room", section_index)


def _read_visit_time(row: SourceRow, options: VisitOptions) -> VisitTime:
    text = f"{row.require_text('date')} {row.get_text('time')}".strip()
    try:
        visit_time = parse_visit_time(
            text, time_zone=options.time_zone, date_order=options.date_order
        )
    except ValueError as error:
        raise row.build_error("invalidValue", str(error), "date") from error
    if not _EARLIEST_TIME <= visit_time.instant <= get_current_time() + timedelta(days=1):
        message = f"{text!r} is not between {_EARLIEST_TIME.year} and today."
        raise row.build_error("invalidValue", message, "date")
    return visit_time


def _read_header(row: SourceRow, options: VisitOptions) -> VisitHeader:
    site_name, address = read_site(row)
    return VisitHeader(
        form_title=row.get_text("form") or row.header.sheet_name or options.form_title,
        external_id=row.get_text("visit_id"),
        time=_read_visit_time(row, options),
        author=row.get_text("author"),
        # Every site belongs to a customer.
        customer_name=row.get_text("customer") or site_name,
        site_name=site_name,
        address=address,
        work_order=row.get_text("work_order"),
    )


def _add_answer_row(visit: SourceVisit, row: SourceRow, other_cells: list[tuple[str, str]]) -> None:
    label = row.require_text("question", max_length=MAX_SHORT_TEXT_LENGTH)
    step_label, instance_number = row.get_text("section"), None
    if room_name := row.get_text("room"):
        label = f"{step_label}: {label}" if step_label else label
        step_label, instance_number = visit.resolve_room(row, fold_name(room_name))
    note_lines = [
        row.get_text("note", max_length=MAX_LONG_TEXT_LENGTH),
        *(f"{name}: {text}" for name, text in other_cells if text),
    ]
    visit.add_answer(
        SourceAnswer(
            row,
            label,
            row.get_text("answer", max_length=MAX_LONG_TEXT_LENGTH),
            note="\n".join(filter(None, note_lines)),
            unit=row.get_text("unit"),
            step_label=step_label,
            instance_number=instance_number,
        )
    )


def _add_question_columns(
    visit: SourceVisit, row: SourceRow, other_cells: list[tuple[str, str]]
) -> None:
    step_label, instance_number = "", None
    if "room" in row.header.indexes:
        # Two rows called "Bedroom" are two rooms.
        room_key = f"{row.header.sheet_name}\n{row.row.number}"
        step_label, instance_number = visit.resolve_room(row, room_key)
    for position, (label, text) in enumerate(other_cells, start=1):
        visit.add_answer(
            SourceAnswer(
                row,
                label,
                text,
                step_label=step_label,
                instance_number=instance_number,
                column_position=position,
            )
        )
