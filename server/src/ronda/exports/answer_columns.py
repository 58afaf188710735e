"""Maps the fields of a form's versions to one set of columns."""

from collections.abc import Callable, Iterable
from datetime import date, time
from functools import cache, partial
from typing import Any
from uuid import UUID

from ronda.exports.sheets import Column
from ronda.forms.definition import FormField, FormStep, LengthUnit
from ronda.forms.evaluation import EvaluatedAnswer
from ronda.forms.formatting import format_value, get_quantity_label
from ronda.forms.labels import get_label, get_unit_label
from ronda.forms.quantities import NANOMETERS_PER_UNIT, Quantity
from ronda.schemas import Language

LENGTH_DECIMAL_COUNT = 6
MIN_EXCEL_YEAR = 1900
MIN_COLUMN_WIDTH = 14
MAX_COLUMN_WIDTH = 44
_TEXT_WIDTHS = {"note": 44, "text": 26, "multipleChoice": 26, "choice": 22}

Converter = Callable[[Any], object]


def convert_date(value: date | None) -> date | str | None:
    """Return a date that precedes Excel's calendar as text."""
    return value.isoformat() if value and value.year < MIN_EXCEL_YEAR else value


class AnswerColumns:
    """A column per field id. Add the newest version first: it sets order, headings and units.

    Lengths are converted to the column's unit. Any other change of unit starts a new column.
    """

    def __init__(self, language: Language) -> None:
        self.columns: list[Column] = []
        self._language = language
        self._indexes: dict[tuple[str, str], int] = {}
        self._length_units: dict[str, LengthUnit] = {}
        self._targets: dict[UUID, dict[str, tuple[int, Converter]]] = {}

    def add_step(self, version_id: UUID, step: FormStep, quantities: dict[str, Quantity]) -> None:
        targets = self._targets.setdefault(version_id, {})
        for field in step.fields:
            unit, converter = self._choose_conversion(field, quantities.get(field.id))
            if (field.id, unit) not in self._indexes:
                self._indexes[field.id, unit] = len(self.columns)
                self.columns.append(self._build_column(step, field, unit))
            targets[field.id] = self._indexes[field.id, unit], converter

    def build_cells(self, version_id: UUID, answers: Iterable[EvaluatedAnswer]) -> list[object]:
        """Return a cell for each column, and then one with the notes of `answers`."""
        targets = self._targets.get(version_id, {})
        cells: list[object] = [None] * len(self.columns)
        notes = []
        for answer in answers:
            if answer.value is not None:
                index, convert_value = targets[answer.field.id]
                cells[index] = convert_value(answer.value)
            if answer.note:
                notes.append(f"{get_label(answer.field, self._language)}: {answer.note}")
        cells.append("\n".join(notes) or None)
        return cells

    def _choose_conversion(
        self, field: FormField, quantity: Quantity | None
    ) -> tuple[str, Converter]:
        """Return the unit for the heading, and the function that makes a cell of a value."""
        if quantity and quantity.dimension == 1:
            unit = self._length_units.setdefault(field.id, quantity.unit)
            unit_size = NANOMETERS_PER_UNIT[unit]
            return unit, lambda value: round(value / unit_size, LENGTH_DECIMAL_COUNT)
        if quantity:
            return get_quantity_label(quantity, self._language), float
        if field.type == "number" or field.type == "calculated":
            return get_unit_label(field, self._language), float
        format_text = partial(format_value, field, language=self._language)
        converters: dict[str, Converter] = {
            "date": lambda value: convert_date(date.fromisoformat(value)),
            "time": time.fromisoformat,
            "photos": int,
            "attachment": int,
            "text": str,
            "note": str,
            "multipleChoice": format_text,
        }
        # The remaining types have few distinct values.
        return "", converters.get(field.type) or cache(format_text)

    def _build_column(self, step: FormStep, field: FormField, unit: str) -> Column:
        heading = get_label(field, self._language) + (f" ({unit})" if unit else "")
        if any(column.heading == heading for column in self.columns):
            heading = f"{get_label(step, self._language)}: {heading}"
        # The header row has room for a heading to wrap.
        width = max(_TEXT_WIDTHS.get(field.type, MIN_COLUMN_WIDTH), len(heading) // 2)
        return Column(heading, min(width, MAX_COLUMN_WIDTH))
