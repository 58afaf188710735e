"""Builds the form that a set of imported visits answers."""

from collections import defaultdict
from functools import lru_cache
from uuid import NAMESPACE_OID, UUID, uuid5

from ronda.clock import get_current_time
from ronda.forms.answer_keys import build_answer_key
from ronda.forms.definition import (
    MAX_FIELD_COUNT,
    MAX_STEP_COUNT,
    FormDefinition,
    FormStep,
    Repeat,
)
from ronda.forms.models import Form, FormVersion
from ronda.imports.fields import infer_field
from ronda.imports.report import ImportContext, ImportReport
from ronda.imports.rows import fold_name
from ronda.imports.visit_rows import SourceAnswer, SourceVisit
from ronda.visits.content import Answer, RepeatInstance, VisitContent

DEFAULT_FORM_TITLE = "Past records"
_DEFAULT_FORM_TITLE_ES = "Registros anteriores"


@lru_cache(maxsize=4096)
def _derive_element_id(*labels: str) -> str:
    """The same labels give the same id in every file, so an export has one column for them."""
    return uuid5(NAMESPACE_OID, "\n".join(map(fold_name, labels))).hex[:12]


def _get_step_id(answer: SourceAnswer) -> str:
    return _derive_element_id("repeat" if answer.instance_number else "step", answer.step_label)


def _get_field_id(answer: SourceAnswer) -> str:
    return _derive_element_id(_get_step_id(answer), answer.label)


class ImportedForm:
    """The questions of `visits`, which share a form title, in order of first appearance."""

    def __init__(self, visits: list[SourceVisit]) -> None:
        title = visits[0].header.form_title
        answers_by_field: dict[str, list[SourceAnswer]] = defaultdict(list)
        for visit in visits:
            for answer in visit.answers.values():
                answers_by_field[_get_field_id(answer)].append(answer)
        self._fields = {
            field_id: infer_field(field_id, answers)
            for field_id, answers in answers_by_field.items()
        }

        steps: dict[str, FormStep] = {}
        for field_id, (answer, *_) in sorted(
            answers_by_field.items(), key=lambda item: item[1][0].column_position
        ):
            step = steps.setdefault(_get_step_id(answer), _build_empty_step(answer, title))
            step.fields.append(self._fields[field_id].field)
        if not 0 < len(self._fields) <= MAX_FIELD_COUNT or len(steps) > MAX_STEP_COUNT:
            raise visits[0].first_row.build_error(
                "invalidValue",
                f"{title!r} has {len(self._fields)} answered questions in {len(steps)} sections. "
                f"A form needs 1 to {MAX_FIELD_COUNT} questions in up to {MAX_STEP_COUNT}.",
            )

        has_lengths = any(each.field.type == "measure" for each in self._fields.values())
        self.definition = FormDefinition(
            title_en=title,
            title_es=_translate_title(title),
            icon="ruler" if has_lengths else "clipboardList",
            tone="gray",
            customer_requirement="optional",
            allow_pass_remaining=False,
            steps=list(steps.values()),
        )

    def build_content(
        self, visit: SourceVisit, visit_id: UUID, report: ImportReport
    ) -> VisitContent:
        answers: dict[str, Answer] = {}
        instances: dict[int, RepeatInstance] = {}
        for source in visit.answers.values():
            field_id, number = _get_field_id(source), source.instance_number
            if number and number not in instances:
                instances[number] = RepeatInstance(
                    id=uuid5(visit_id, str(number)), step_id=_get_step_id(source), number=number
                )
            with report.collect_error():
                value = self._fields[field_id].convert_answer(source)
                # Text such as "TBD" in a column of numbers survives as the note.
                note = source.note if value is not None else f"{source.text}\n{source.note}".strip()
                key = build_answer_key(field_id, instances[number].id if number else None)
                answers[key] = Answer(value=value, note=note or None)
        return VisitContent(
            answers=answers,
            instances=list(instances.values()),
            last_instance_numbers={each.step_id: each.number for each in instances.values()},
            photos=[],
            attachments=[],
        )

    def store_version(self, context: ImportContext) -> FormVersion:
        """Publish the definition on an archived form, so that nobody starts a new visit on it."""
        session, company = context.session, context.company
        form_id = uuid5(company.id, f"form:{fold_name(self.definition.title_en)}")
        version_id = uuid5(form_id, self.definition.model_dump_json())
        if stored_version := session.get(FormVersion, (company.id, version_id)):
            return stored_version

        form = session.get(Form, (company.id, form_id)) or Form(
            company_id=company.id, id=form_id, current_version=0, is_archived=True
        )
        form.current_version += 1
        form.change_counter = context.change_counter
        session.add(form)
        session.flush()
        version = FormVersion(
            company_id=company.id,
            id=version_id,
            form_id=form_id,
            version=form.current_version,
            definition=self.definition.model_dump(mode="json"),
            published_at=get_current_time(),
            published_by=company.created_by,
            change_counter=context.change_counter,
        )
        session.add(version)
        return version


def _translate_title(title: str) -> str:
    return _DEFAULT_FORM_TITLE_ES if title == DEFAULT_FORM_TITLE else ""


def _build_empty_step(answer: SourceAnswer, form_title: str) -> FormStep:
    label = answer.step_label or form_title
    return FormStep(
        id=_get_step_id(answer),
        label_en=label,
        label_es=_translate_title(label),
        fields=[],
        repeat=Repeat(item_label_en=label, item_label_es="") if answer.instance_number else None,
    )
