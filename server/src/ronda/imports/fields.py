"""Infers a question's field type from all of its answers, and converts them to that type."""

import re
import unicodedata
from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal, TypedDict

from ronda.forms.definition import (
    BinaryField,
    EqualsRule,
    FormField,
    LengthUnit,
    MeasureField,
    NumberField,
    TextField,
)
from ronda.imports.amounts import (
    Length,
    find_decimal_separators,
    find_length_unit,
    parse_length,
    parse_number,
)
from ronda.imports.rows import fold_name
from ronda.imports.visit_rows import SourceAnswer
from ronda.visits.content import AnswerValue

MAX_SINGLE_LINE_LENGTH = 80

_NOT_APPLICABLE = {"n/a", "n.a", "na", "not applicable", "no aplica"}
_NO_VALUE = _NOT_APPLICABLE | {"", "-", "--", "?", "#n/a", "null", "none", "nan", "tbd"}
_BINARY_VALUES: dict[Literal["passFail", "yesNo"], dict[str, str]] = {
    "passFail": dict.fromkeys(["pass", "passed", "ok", "cumple"], "pass")
    | dict.fromkeys(["fail", "failed", "not ok", "no cumple"], "fail"),
    "yesNo": dict.fromkeys(["yes", "y", "true", "sí", "si"], "yes")
    | dict.fromkeys(["no", "n", "false"], "no"),
}
_LENGTH_LABELS = {"length", "width", "height", "depth", "largo", "ancho", "alto", "altura"}
_LABEL_WITH_BRACKETS = re.compile(r"(.+?) ?[(\[]([^(\[]+)[)\]]")
_LABEL_WITH_SUFFIX = re.compile(
    rf"((?:\w+[ _])?(?:{'|'.join(_LENGTH_LABELS)})),?[ _](\w+)", re.IGNORECASE
)


class _FieldNames(TypedDict):
    id: str
    label_en: str
    label_es: str


@dataclass(frozen=True)
class InferredField:
    field: FormField
    convert_answer: Callable[[SourceAnswer], AnswerValue]
    """Returns None for text that stands for no value, and raises `RowError` for a bad length."""


def _has_value(answer: SourceAnswer) -> bool:
    return fold_name(answer.text) not in _NO_VALUE


def infer_field(field_id: str, answers: list[SourceAnswer]) -> InferredField:
    """Fall back to a text field, which keeps every answer as it is written."""
    names = _FieldNames(id=field_id, label_en=answers[0].label, label_es="")
    samples = list({(answer.text, answer.unit): answer for answer in answers}.values())
    samples = list(filter(_has_value, samples))
    is_title = answers[0].is_instance_title
    if samples and not is_title:
        for infer_type in (_infer_binary, _infer_measure, _infer_number):
            if inferred_field := infer_type(names, samples):
                return inferred_field

    is_long = any(len(each.text) > MAX_SINGLE_LINE_LENGTH or "\n" in each.text for each in samples)
    return InferredField(
        TextField(
            **names,
            type="note" if is_long and not is_title else "text",
            semantic_role="instanceTitle" if is_title else None,
        ),
        lambda answer: f"{answer.text} {answer.unit}".strip() if answer.text else None,
    )


def _infer_binary(names: _FieldNames, samples: list[SourceAnswer]) -> InferredField | None:
    texts = {fold_name(answer.text) for answer in samples}
    field_types = (name for name, values in _BINARY_VALUES.items() if texts <= values.keys())
    field_type = next(field_types, None)
    # A lone "N" may be a compass point.
    if field_type is None or texts == {"n"}:
        return None
    values_by_text = _BINARY_VALUES[field_type] | dict.fromkeys(_NOT_APPLICABLE, "na")
    bad_when = EqualsRule(op="equals", value="fail") if field_type == "passFail" else None
    return InferredField(
        BinaryField(**names, type=field_type, allow_not_applicable=True, bad_when=bad_when),
        lambda answer: values_by_text.get(fold_name(answer.text)),
    )


def _split_unit(label: str) -> tuple[str, LengthUnit | None]:
    """Split `Wall (ft)` or `room_length_ft`, but neither `Square feet` nor `Checked in`."""
    for pattern in (_LABEL_WITH_BRACKETS, _LABEL_WITH_SUFFIX):
        match = pattern.fullmatch(unicodedata.normalize("NFKC", label))
        if match and (unit := find_length_unit(match[2])):
            return match[1], unit
    return label, None


def _infer_measure(names: _FieldNames, samples: list[SourceAnswer]) -> InferredField | None:
    label, label_unit = _split_unit(names["label_en"])
    separators = find_decimal_separators(answer.text for answer in samples)

    def find_length(answer: SourceAnswer) -> Length | None:
        default_unit = find_length_unit(answer.unit) if answer.unit else label_unit
        return parse_length(answer.text, default_unit, separators)

    def convert_answer(answer: SourceAnswer) -> int | None:
        length = find_length(answer)
        if length is None and _has_value(answer):
            raise answer.row.build_error(
                "invalidValue",
                f"{answer.text!r} is not a clear length for {label!r}. Write it like 12' 6\" or "
                f"3.2 m, or put the unit in the question's name: '{label} (ft)'.",
            )
        return length.nanometers if length else None

    unit_counts = Counter(length.unit for length in map(find_length, samples) if length)
    lacks_unit = fold_name(label) in _LENGTH_LABELS and samples[0].text[0].isdigit()
    if unit_counts.total() * 2 < len(samples) and not lacks_unit:
        return None
    unit = label_unit or (unit_counts.most_common(1)[0][0] if unit_counts else "ft")
    field = MeasureField(id=names["id"], label_en=label, label_es="", type="measure", unit=unit)
    return InferredField(field, convert_answer)


def _infer_number(names: _FieldNames, samples: list[SourceAnswer]) -> InferredField | None:
    separators = find_decimal_separators(answer.text for answer in samples)

    def convert_answer(answer: SourceAnswer) -> float | None:
        return parse_number(answer.text, separators)

    units = {answer.unit for answer in samples}
    if len(units) > 1 or None in map(convert_answer, samples):
        return None
    return InferredField(
        NumberField(**names, type="number", unit=units.pop() or None), convert_answer
    )
