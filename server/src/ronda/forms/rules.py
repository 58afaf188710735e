"""The rules that look at one answer."""

import re
from datetime import date
from typing import Literal

from ronda.forms.calculations import is_displayable
from ronda.forms.definition import FormField, Rule
from ronda.visits.content import AnswerValue

AnswerError = Literal["required", "belowMin", "aboveMax", "notInteger"]

# Writing `int | float` in an `isinstance` call would build the union on every call.
NUMBER_TYPES = (int, float)

_DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d", re.ASCII)
_TIME_PATTERN = re.compile(r"([01]\d|2[0-3]):[0-5]\d", re.ASCII)


def normalize_value(field: FormField, value: AnswerValue) -> AnswerValue:
    """Return `value`, or None when it is blank or is no answer to `field`."""
    if field.type == "multipleChoice" and isinstance(value, list):
        return [option.id for option in field.options if option.id in value] or None
    if isinstance(value, str):
        return value if _is_valid_text(field, value) else None
    if isinstance(value, NUMBER_TYPES) and field.type in ("number", "measure"):
        return value if is_displayable(value) else None
    return None


def matches_rule(rule: Rule, value: AnswerValue) -> bool:
    items = value if isinstance(value, list) else [value]
    if rule.op == "equals":
        return rule.value in items
    if rule.op == "oneOf":
        return not set(items).isdisjoint(rule.values)
    if not isinstance(value, NUMBER_TYPES):
        return False
    if rule.op == "notBetween":
        return value < rule.min or value > rule.max
    if rule.op == "lt":
        return value < rule.value
    return value > rule.value if rule.op == "gt" else value >= rule.value


def find_answer_error(field: FormField, value: AnswerValue) -> AnswerError | None:
    """Return why the normalized `value` blocks Submit, if it does."""
    if value is None:
        return "required" if field.required and field.type != "calculated" else None
    if field.type != "number" or not isinstance(value, NUMBER_TYPES):
        return None
    if field.min is not None and value < field.min:
        return "belowMin"
    if field.max is not None and value > field.max:
        return "aboveMax"
    return "notInteger" if field.is_integer and value % 1 else None


def _is_valid_text(field: FormField, text: str) -> bool:
    if field.type == "passFail":
        return text in ("pass", "fail", "na")
    if field.type == "yesNo":
        return text in ("yes", "no", "na")
    if field.type == "choice":
        return any(option.id == text for option in field.options)
    if field.type == "date":
        return _is_calendar_date(text)
    if field.type == "time":
        return _TIME_PATTERN.fullmatch(text) is not None
    return field.type in ("text", "note") and text.strip() != ""


def _is_calendar_date(text: str) -> bool:
    try:
        date.fromisoformat(text)
    except ValueError:
        return False
    return _DATE_PATTERN.fullmatch(text) is not None
