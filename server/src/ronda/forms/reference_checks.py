"""Checks that a rule, condition or calculation fits the fields that it names."""

from typing import Literal, NamedTuple

from ronda.forms.definition import (
    BinaryField,
    Calculation,
    ChoiceField,
    Condition,
    FormDefinition,
    FormField,
    FormStep,
    Rule,
)

ReferenceErrorCode = Literal[
    "sourceDeleted",
    "sourceNotEarlier",
    "sourceOutOfScope",
    "sourceNotRepeating",
    "typeMismatch",
    "optionDeleted",
    "invalidRange",
    "incomplete",
]

_NUMERIC_TYPES = frozenset({"number", "measure", "calculated"})
# A rule on photos or attachments compares their count.
_COMPARABLE_TYPES = _NUMERIC_TYPES | {"photos", "attachment"}
_TWO_OPERAND_OPERATORS = frozenset({"perimeter", "addPercent", "divideRoundUp"})
_BINARY_VALUES = {"yesNo": ["yes", "no"], "passFail": ["pass", "fail"]}


class FieldLocation(NamedTuple):
    field: FormField
    step: FormStep
    position: int
    """The number of fields before this one in the form."""


def check_rule(rule: Rule, field: FormField) -> ReferenceErrorCode | None:
    """Return why `rule` cannot be applied to the answer of `field`, or None."""
    if rule.op == "oneOf":
        return _check_values(rule.values, field)
    if rule.op == "equals" and isinstance(rule.value, str):
        return _check_values([rule.value], field)
    if field.type not in _COMPARABLE_TYPES:
        return "typeMismatch"
    return "invalidRange" if rule.op == "notBetween" and rule.min > rule.max else None


def _check_values(values: list[str], field: FormField) -> ReferenceErrorCode | None:
    if not values:
        return "incomplete"
    if isinstance(field, ChoiceField):
        return None if set(values) <= {option.id for option in field.options} else "optionDeleted"
    if not isinstance(field, BinaryField) or not set(values) <= {*_BINARY_VALUES[field.type], "na"}:
        return "typeMismatch"
    return "optionDeleted" if "na" in values and not field.allow_not_applicable else None


def _has_valid_operand_count(calculation: Calculation) -> bool:
    operand_count = len(calculation.operands)
    if calculation.operator == "repeatCount":
        return operand_count == 0
    if calculation.operator == "repeatSum":
        return operand_count == 1
    if calculation.operator in _TWO_OPERAND_OPERATORS:
        return operand_count == 2
    return operand_count >= (1 if calculation.operator in ("sum", "min") else 2)


class ReferenceChecker:
    """Resolves the ids in one definition.

    Every `position` is the number of fields that come before the reference.
    """

    def __init__(self, definition: FormDefinition) -> None:
        self.steps: dict[str, FormStep] = {}
        self.fields: dict[str, FieldLocation] = {}
        self._step_end_positions: dict[str, int] = {}
        position = 0
        for step in definition.steps:
            self.steps.setdefault(step.id, step)
            for field in step.fields:
                self.fields.setdefault(field.id, FieldLocation(field, step, position))
                position += 1
            self._step_end_positions.setdefault(step.id, position)

    def check_condition(
        self, condition: Condition | None, position: int
    ) -> ReferenceErrorCode | None:
        if condition is None:
            return None
        return self._check_source(condition.field_id, position) or check_rule(
            condition.rule, self.fields[condition.field_id].field
        )

    def check_calculation(
        self, calculation: Calculation, step: FormStep, position: int
    ) -> ReferenceErrorCode | None:
        if not _has_valid_operand_count(calculation):
            return "incomplete"
        if calculation.operator in ("repeatSum", "repeatCount"):
            error = self._check_aggregate(calculation, position)
        else:
            error = self._check_operands(calculation, step, position)
        return error or self.check_condition(calculation.subtract_when, position)

    def _check_aggregate(
        self, calculation: Calculation, position: int
    ) -> ReferenceErrorCode | None:
        if calculation.step_id is None:
            return "incomplete"
        step = self.steps.get(calculation.step_id)
        if step is None:
            return "sourceDeleted"
        if step.repeat is None:
            return "sourceNotRepeating"
        if self._step_end_positions[step.id] > position:
            return "sourceNotEarlier"
        return self._check_operands(calculation, step, position) or self.check_condition(
            calculation.where, position
        )

    def _check_operands(
        self, calculation: Calculation, step: FormStep, position: int
    ) -> ReferenceErrorCode | None:
        """Check that each operand has exactly one number for an instance of `step`."""
        for operand in calculation.operands:
            if not isinstance(operand, str):
                continue
            if error := self._check_source(operand, position):
                return error
            source = self.fields[operand]
            if source.step is not step and (
                source.step.repeat or calculation.operator == "repeatSum"
            ):
                return "sourceOutOfScope"
            if source.field.type not in _NUMERIC_TYPES:
                return "typeMismatch"
        return None

    def _check_source(self, field_id: str, position: int) -> ReferenceErrorCode | None:
        source = self.fields.get(field_id)
        if source is None:
            return "sourceDeleted"
        return "sourceNotEarlier" if source.position >= position else None
