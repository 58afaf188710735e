"""Reduces a visit to what may leave the company. Reports read answers only through this module."""

from collections import defaultdict
from dataclasses import dataclass, replace

from ronda.forms.answer_keys import build_answer_key
from ronda.forms.definition import CalculatedField, FormDefinition, FormStep
from ronda.forms.evaluation import EvaluatedAnswer, EvaluatedStep, VisitEvaluation
from ronda.visits.content import Attachment, VisitContent, VisitPhoto
from ronda.visits.mail_summary import VisitSummary


@dataclass(frozen=True, slots=True)
class PublicContent:
    evaluation: VisitEvaluation
    """Has no blank answer, and no step or instance without an answer."""
    photos_by_key: dict[str, list[VisitPhoto]]
    """Has an entry for each answer of `evaluation`."""
    attachments: list[Attachment]

    def list_photos(self) -> list[VisitPhoto]:
        return [photo for photos in self.photos_by_key.values() for photo in photos]


def find_private_field_ids(definition: FormDefinition) -> set[str]:
    """Return the office-only fields, and the calculated ones whose result would reveal them."""
    private_ids: set[str] = set()
    for step in definition.steps:
        for field in step.fields:
            if field.office_only or (
                field.type == "calculated"
                and _has_private_input(definition, step, field, private_ids)
            ):
                private_ids.add(field.id)
    return private_ids


def _has_private_input(
    definition: FormDefinition, step: FormStep, field: CalculatedField, private_ids: set[str]
) -> bool:
    calculation = field.calculation
    conditions = [
        step.visible_when,
        field.visible_when,
        calculation.where,
        calculation.subtract_when,
    ]
    for source_step in definition.steps:
        if source_step.id == calculation.step_id:
            if private_ids.issuperset(source.id for source in source_step.fields):
                return True
            conditions.append(source_step.visible_when)
    inputs = [*calculation.operands, *(condition.field_id for condition in conditions if condition)]
    return not private_ids.isdisjoint(inputs)


def select_public_content(summary: VisitSummary, *, includes_notes: bool) -> PublicContent:
    content = VisitContent.model_validate(summary.visit.content)
    private_ids = find_private_field_ids(summary.definition)
    photos_by_key = defaultdict(list)
    for photo in content.photos:
        photos_by_key[build_answer_key(photo.field_id, photo.instance_id)].append(photo)

    answers = {}
    for key, answer in summary.evaluation.answers.items():
        note = answer.note if includes_notes else None
        has_content = answer.value is not None or note or photos_by_key[key]
        if has_content and answer.field.id not in private_ids:
            answers[key] = replace(answer, note=note)

    steps = [_restrict_step(step, answers) for step in summary.evaluation.steps]
    return PublicContent(
        evaluation=VisitEvaluation([step for step in steps if step.sections], answers),
        photos_by_key={key: photos_by_key[key] for key in answers},
        attachments=[
            attachment
            for attachment in content.attachments
            if attachment.field_id is None
            or build_answer_key(attachment.field_id, attachment.instance_id) in answers
        ],
    )


def _restrict_step(step: EvaluatedStep, answers: dict[str, EvaluatedAnswer]) -> EvaluatedStep:
    sections = []
    for section in step.sections:
        kept_answers = [answers[answer.key] for answer in section.answers if answer.key in answers]
        if kept_answers:
            sections.append(replace(section, answers=kept_answers))
    return replace(step, sections=sections)
