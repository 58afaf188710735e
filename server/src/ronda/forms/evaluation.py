"""Applies a form's rules to a visit's content.

The app has the same rules in src/forms, and both run against src/forms/testing/ruleCases.json.
"""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from ronda.forms.answer_keys import build_answer_key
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
from ronda.forms.quantities import (
    Quantity,
    combine_operand_quantities,
    get_field_quantities,
    get_unit_size,
)
from ronda.forms.rules import AnswerError, find_answer_error, matches_rule, normalize_value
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


def evaluate_visit(definition: FormDefinition, content: VisitContent) -> VisitEvaluation:
    evaluator = _Evaluator(definition, content)
    steps = [evaluator.evaluate_step(step) for step in definition.steps]
    return VisitEvaluation([step for step in steps if step], evaluator.answers)


class _Evaluator:
    """One pass in form order, so that a rule sees only the visible answers before it."""

    def __init__(self, definition: FormDefinition, content: VisitContent) -> None:
        media: list[VisitPhoto | Attachment] = [*content.photos, *content.attachments]
        self.answers: dict[str, EvaluatedAnswer] = {}
        self._content = content
        self._media_counts = Counter((item.field_id, item.instance_id) for item in media)
        self._completed_answers: dict[str, list[EvaluatedAnswer]] = {}
        self._completed_instances: dict[str, list[RepeatInstance]] = {}
        self._quantities = get_field_quantities(definition)
        self._magnitudes: dict[tuple[str, UUID | None], float] = {}

    def evaluate_step(self, step: FormStep) -> EvaluatedStep | None:
        if not self._is_met(step.visible_when, None):
            return None
        if step.repeat is None:
            section = self._evaluate_section(step, None)
            return EvaluatedStep(step, [section], 0) if section.answers else None
        instances = sorted(
            (instance for instance in self._content.instances if instance.step_id == step.id),
            key=lambda instance: instance.number,
        )
        sections = [self._evaluate_section(step, instance) for instance in instances]
        self._completed_instances[step.id] = instances
        for section in sections:
            for answer in section.answers:
                self._completed_answers.setdefault(answer.field.id, []).append(answer)
        return EvaluatedStep(step, sections, max(step.repeat.min_count - len(sections), 0))

    def _evaluate_section(
        self, step: FormStep, instance: RepeatInstance | None
    ) -> EvaluatedSection:
        instance_id = instance.id if instance else None
        section = EvaluatedSection(step, instance, [])
        for field in step.fields:
            if field.visible_when and not self._is_met(field.visible_when, instance_id):
                continue
            key = build_answer_key(field.id, instance_id)
            stored = self._content.answers.get(key)
            stored_value, stored_note = (stored.value, stored.note) if stored else (None, None)
            value = self._read_value(field, instance_id, stored_value)
            note = stored_note if stored_note and stored_note.strip() else None
            quantity = self._quantities.get(field.id)
            is_bad = field.bad_when is not None and matches_rule(field.bad_when, value)
            error = find_answer_error(field, value)
            answer = EvaluatedAnswer(
                key, field, step, instance, value, note, quantity, is_bad, error
            )
            self.answers[key] = answer
            section.answers.append(answer)
        return section

    def _is_met(self, condition: Condition | None, instance_id: UUID | None) -> bool:
        if condition is None:
            return True
        field_id = condition.field_id
        source = self.answers.get(field_id) or self.answers.get(
            build_answer_key(field_id, instance_id)
        )
        sources = [source] if source else self._completed_answers.get(field_id, [])
        return any(matches_rule(condition.rule, answer.value) for answer in sources)

    def _read_value(
        self, field: FormField, instance_id: UUID | None, stored_value: AnswerValue
    ) -> AnswerValue:
        if field.type == "calculated":
            return self._calculate_value(field, instance_id)
        if field.type in ("photos", "attachment"):
            return self._media_counts[field.id, instance_id] or None
        value = normalize_value(field, stored_value)
        if isinstance(value, int | float):
            self._magnitudes[field.id, instance_id] = float(value)
        return value

    def _calculate_value(self, field: CalculatedField, instance_id: UUID | None) -> float | None:
        unit_size = get_unit_size(combine_operand_quantities(field.calculation, self._quantities))
        magnitude = self._apply_operator(field, instance_id, unit_size)
        if magnitude is None or not is_displayable(magnitude / unit_size):
            return None
        subtract_when = field.calculation.subtract_when
        if subtract_when and self._is_met(subtract_when, instance_id):
            magnitude = -magnitude
        quantity = self._quantities.get(field.id)
        self._magnitudes[field.id, instance_id] = magnitude if quantity else magnitude / unit_size
        if quantity and quantity.dimension == 1:
            return round_half_up(magnitude, 0)
        return remove_float_noise(magnitude / unit_size)

    def _apply_operator(
        self, field: CalculatedField, instance_id: UUID | None, unit_size: float
    ) -> float | None:
        calculation = field.calculation
        instance_ids = [instance_id]
        if calculation.operator in ("repeatSum", "repeatCount"):
            instance_ids = [
                instance.id
                for instance in self._completed_instances.get(calculation.step_id or "", [])
                if self._is_met(calculation.where, instance.id)
            ]
        if calculation.operator == "repeatCount":
            return len(instance_ids) * unit_size
        operands = [
            self._read_operand(operand, source_instance_id)
            for source_instance_id in instance_ids
            for operand in calculation.operands
        ]
        return calculate_magnitude(field, operands, unit_size)

    def _read_operand(self, operand: str | float, instance_id: UUID | None) -> Operand:
        if not isinstance(operand, str):
            return Operand(operand, has_dimension=False, is_constant=True)
        magnitudes = self._magnitudes
        magnitude = magnitudes.get((operand, None), magnitudes.get((operand, instance_id)))
        return Operand(magnitude, has_dimension=operand in self._quantities, is_constant=False)
