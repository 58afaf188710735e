"""The errors that stop a definition from being published.

`src/forms/definitionChecks.ts` is the app's implementation; both run against one file of cases.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from http import HTTPStatus
from typing import Literal

from ronda.errors import ApiError
from ronda.forms.definition import (
    MAX_FIELD_COUNT,
    ChoiceField,
    FormDefinition,
    FormStep,
    NumberField,
)
from ronda.forms.reference_checks import (
    FieldLocation,
    ReferenceChecker,
    ReferenceErrorCode,
    check_rule,
)

DefinitionErrorCode = (
    Literal[
        "missingTitle",
        "noSteps",
        "tooManyFields",
        "duplicateId",
        "missingLabel",
        "missingItemLabel",
        "emptyStep",
        "noOptions",
        "missingOptionLabel",
    ]
    | ReferenceErrorCode
)
RuleProperty = Literal["visibleWhen", "badWhen", "calculation"]
_Finding = tuple[DefinitionErrorCode | None, RuleProperty | None]


@dataclass(frozen=True)
class DefinitionError:
    code: DefinitionErrorCode
    step_id: str | None = None
    field_id: str | None = None
    property: RuleProperty | None = None


def require_publishable_definition(definition: FormDefinition) -> None:
    """Raise a 422 `invalidForm` that names the first error of `definition`, if it has any."""
    errors = find_definition_errors(definition)
    if errors:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "invalidForm",
            f"The definition has {len(errors)} error(s); the first is {errors[0]}.",
        )


def find_definition_errors(definition: FormDefinition) -> list[DefinitionError]:
    """Return the errors of `definition` in form order."""
    checker = ReferenceChecker(definition)
    errors = [DefinitionError(code) for code in _check_form(definition)]
    position = 0
    for step in definition.steps:
        errors.extend(
            DefinitionError(code, step.id, None, rule_property)
            for code, rule_property in _check_step(step, position, checker)
            if code
        )
        for field in step.fields:
            errors.extend(
                DefinitionError(code, step.id, field.id, rule_property)
                for code, rule_property in _check_field(
                    FieldLocation(field, step, position), checker
                )
                if code
            )
            position += 1
    return errors


def _is_blank(*texts: str) -> bool:
    return not any(text.strip() for text in texts)


def _check_form(definition: FormDefinition) -> Iterator[DefinitionErrorCode]:
    if _is_blank(definition.title_en, definition.title_es):
        yield "missingTitle"
    if not definition.steps:
        yield "noSteps"
    if sum(len(step.fields) for step in definition.steps) > MAX_FIELD_COUNT:
        yield "tooManyFields"


def _check_step(step: FormStep, position: int, checker: ReferenceChecker) -> Iterator[_Finding]:
    if checker.steps[step.id] is not step:
        yield "duplicateId", None
    if _is_blank(step.label_en, step.label_es):
        yield "missingLabel", None
    if step.repeat and _is_blank(step.repeat.item_label_en, step.repeat.item_label_es):
        yield "missingItemLabel", None
    if not step.fields:
        yield "emptyStep", None
    yield checker.check_condition(step.visible_when, position), "visibleWhen"


def _check_field(location: FieldLocation, checker: ReferenceChecker) -> Iterator[_Finding]:
    field, step, position = location
    if checker.fields[field.id].position != position:
        yield "duplicateId", None
    if _is_blank(field.label_en, field.label_es):
        yield "missingLabel", None
    if isinstance(field, ChoiceField):
        yield _check_options(field), None
    if isinstance(field, NumberField) and _has_inverted_limits(field):
        yield "invalidRange", None
    yield checker.check_condition(field.visible_when, position), "visibleWhen"
    if field.bad_when:
        yield check_rule(field.bad_when, field), "badWhen"
    if field.type == "calculated":
        yield checker.check_calculation(field.calculation, step, position), "calculation"


def _has_inverted_limits(field: NumberField) -> bool:
    return field.min is not None and field.max is not None and field.min > field.max


def _check_options(field: ChoiceField) -> DefinitionErrorCode | None:
    if not field.options:
        return "noOptions"
    if len({option.id for option in field.options}) < len(field.options):
        return "duplicateId"
    if any(_is_blank(option.en, option.es) for option in field.options):
        return "missingOptionLabel"
    return None
