"""Applies a form's rules to a visit's content.

The app has the same rules in src/forms, and both run against src/forms/testing/ruleCases.json.
"""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from ronda.forms.answer_keys import build_key_suffix
from ronda.forms.calculations import (
    Operand,
    calculate_magnitude,
    is_displayable,
    remove_float_noise,
    round_half_up,
)
from ronda.forms.definition import (
    CalculatedField,
    Condition,
    FormDefinition,
    FormField,
    FormStep,
    SemanticRole,
)
from ronda.forms.quantities import FormUnits, Quantity, derive_form_units
from ronda.forms.rules import (
    NUMBER_TYPES,
    AnswerError,
    find_answer_error,
    matches_rule,
    normalize_value,
)
from ronda.visits.content import AnswerValue, Attachment, RepeatInstance, VisitContent, VisitPhoto


@dataclass(slots=True)
class EvaluatedAnswer:
    """A visible field. `value` is None when blank, and a count for photos and attachments."""

    key: str
    field: FormField
    step: FormStep
    instance: RepeatInstance | None
    value: AnswerValue
    note: str | None
    quantity: Quantity | None
    is_bad: bool
    error: AnswerError | None

    @property
    def instance_id(self) -> UUID | None:
        return self.instance.id if self.instance else None


@dataclass(slots=True)
class EvaluatedSection:
    """The answers of a plain step, or of one instance of a repeating step."""

    step: FormStep
    instance: RepeatInstance | None
    answers: list[EvaluatedAnswer]


@dataclass(slots=True)
class EvaluatedStep:
    step: FormStep
    sections: list[EvaluatedSection]
    missing_instance_count: int


@dataclass(slots=True)
class VisitEvaluation:
    """The visible steps and answers, in form order."""

    steps: list[EvaluatedStep]
    answers: dict[str, EvaluatedAnswer]

    @property
    def bad_answers(self) -> list[EvaluatedAnswer]:
        return [answer for answer in self.answers.values() if answer.is_bad]

    @property
    def is_complete(self) -> bool:
        has_error = any(answer.error for answer in self.answers.values())
        return not has_error and not any(step.missing_instance_count for step in self.steps)

    def find_role_answer(
        self, role: SemanticRole, instance_id: UUID | None = None
    ) -> EvaluatedAnswer | None:
        """Return the first answered field with `role` in the instance, else outside repeats."""
        matches = [
            answer
            for answer in self.answers.values()
            if answer.field.semantic_role == role
            and answer.value is not None
            and answer.instance_id in (instance_id, None)
        ]
        return min(matches, key=lambda answer: answer.instance is None, default=None)


def evaluate_visit(
    definition: FormDefinition, content: VisitContent, units: FormUnits | None = None
) -> VisitEvaluation:
    """A caller with many visits of one `definition` saves time by passing its `units`."""
    evaluator = _Evaluator(content, units or derive_form_units(definition))
    steps = [evaluator.evaluate_step(step) for step in definition.steps]
    return VisitEvaluation([step for step in steps if step], evaluator.answers)


@dataclass(slots=True)
class _Scope:
    """What has been evaluated in one repeat instance, or outside repeats, by field id."""

    instance: RepeatInstance | None
    answers: dict[str, EvaluatedAnswer]
    magnitudes: dict[str, float]


class _Evaluator:
    """One pass in form order, so that a rule sees only the visible answers before it."""

    def __init__(self, content: VisitContent, units: FormUnits) -> None:
        media: list[VisitPhoto | Attachment] = [*content.photos, *content.attachments]
        self.answers: dict[str, EvaluatedAnswer] = {}
        self._content = content
        self._quantities, self._unit_sizes = units
        self._media_counts = Counter((item.field_id, item.instance_id) for item in media)
        self._visit_scope = _Scope(None, {}, {})
        self._completed_answers: dict[str, list[EvaluatedAnswer]] = {}
        self._completed_scopes: dict[str, list[_Scope]] = {}

    def evaluate_step(self, step: FormStep) -> EvaluatedStep | None:
        if step.visible_when and not self._is_met(step.visible_when, self._visit_scope):
            return None
        if step.repeat is None:
            section = self._evaluate_section(step, self._visit_scope)
            return EvaluatedStep(step, [section], 0) if section.answers else None
        instances = sorted(
            (instance for instance in self._content.instances if instance.step_id == step.id),
            key=lambda instance: instance.number,
        )
        scopes = [_Scope(instance, {}, {}) for instance in instances]
        sections = [self._evaluate_section(step, scope) for scope in scopes]
        self._completed_scopes[step.id] = scopes
        for scope in scopes:
            for field_id, answer in scope.answers.items():
                self._completed_answers.setdefault(field_id, []).append(answer)
        return EvaluatedStep(step, sections, max(step.repeat.min_count - len(sections), 0))

    def _evaluate_section(self, step: FormStep, scope: _Scope) -> EvaluatedSection:
        instance, stored_answers = scope.instance, self._content.answers
        key_suffix = build_key_suffix(instance.id if instance else None)
        section = EvaluatedSection(step, instance, [])
        for field in step.fields:
            if field.visible_when and not self._is_met(field.visible_when, scope):
                continue
            key = field.id + key_suffix
            stored = stored_answers.get(key)
            stored_value, stored_note = (stored.value, stored.note) if stored else (None, None)
            value = self._read_value(field, scope, stored_value)
            note = stored_note if stored_note and stored_note.strip() else None
            quantity = self._quantities.get(field.id)
            is_bad = field.bad_when is not None and matches_rule(field.bad_when, value)
            error = find_answer_error(field, value)
            answer = EvaluatedAnswer(
                key, field, step, instance, value, note, quantity, is_bad, error
            )
            self.answers[key] = scope.answers[field.id] = answer
            section.answers.append(answer)
        return section

    def _is_met(self, condition: Condition, scope: _Scope) -> bool:
        field_id = condition.field_id
        if source := self._visit_scope.answers.get(field_id) or scope.answers.get(field_id):
            return matches_rule(condition.rule, source.value)
        sources = self._completed_answers.get(field_id)
        return sources is not None and any(
            matches_rule(condition.rule, answer.value) for answer in sources
        )

    def _read_value(
        self, field: FormField, scope: _Scope, stored_value: AnswerValue
    ) -> AnswerValue:
        if field.type == "calculated":
            return self._calculate_value(field, scope)
        if field.type in ("photos", "attachment"):
            instance_id = scope.instance.id if scope.instance else None
            return self._media_counts.get((field.id, instance_id))
        if stored_value is None:
            return None
        value = normalize_value(field, stored_value)
        if isinstance(value, NUMBER_TYPES):
            scope.magnitudes[field.id] = float(value)
        return value

    def _calculate_value(self, field: CalculatedField, scope: _Scope) -> float | None:
        unit_size = self._unit_sizes[field.id]
        magnitude = self._apply_operator(field, scope, unit_size)
        if magnitude is None or not is_displayable(magnitude / unit_size):
            return None
        subtract_when = field.calculation.subtract_when
        if subtract_when and self._is_met(subtract_when, scope):
            magnitude = -magnitude
        quantity = self._quantities.get(field.id)
        scope.magnitudes[field.id] = magnitude if quantity else magnitude / unit_size
        if quantity and quantity.dimension == 1:
            return round_half_up(magnitude, 0)
        return remove_float_noise(magnitude / unit_size)

    def _apply_operator(
        self, field: CalculatedField, scope: _Scope, unit_size: float
    ) -> float | None:
        calculation = field.calculation
        source_scopes = [scope]
        if calculation.operator in ("repeatSum", "repeatCount"):
            source_scopes = [
                source_scope
                for source_scope in self._completed_scopes.get(calculation.step_id or "", [])
                if calculation.where is None or self._is_met(calculation.where, source_scope)
            ]
        if calculation.operator == "repeatCount":
            return len(source_scopes) * unit_size
        operands = [
            self._read_operand(operand, source_scope)
            for source_scope in source_scopes
            for operand in calculation.operands
        ]
        return calculate_magnitude(field, operands, unit_size)

    def _read_operand(self, operand: str | float, scope: _Scope) -> Operand:
        if not isinstance(operand, str):
            return Operand(operand, has_dimension=False, is_constant=True)
        magnitude = self._visit_scope.magnitudes.get(operand, scope.magnitudes.get(operand))
        return Operand(magnitude, has_dimension=operand in self._quantities, is_constant=False)
