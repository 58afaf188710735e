"""Describes a visit and its answers for a mail."""

from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_time
from sqlalchemy.orm import Session

from ronda.accounts.models import User
from ronda.companies.models import Company
from ronda.customers.models import Customer, Site
from ronda.forms.definition import FormDefinition
from ronda.forms.evaluation import (
    EvaluatedAnswer,
    EvaluatedSection,
    VisitEvaluation,
    evaluate_visit,
)
from ronda.forms.formatting import format_answer, format_instance_title
from ronda.forms.labels import get_form_title, get_label
from ronda.forms.service import load_definition
from ronda.mail.content import MailFact, MailItem
from ronda.schemas import Language
from ronda.texts import format_long_date, get_locale
from ronda.visits.content import VisitContent
from ronda.visits.mail_texts import translate_text
from ronda.visits.models import Visit


@dataclass(frozen=True, slots=True)
class VisitSummary:
    visit: Visit
    company: Company
    author: User
    customer: Customer | None
    site: Site | None
    definition: FormDefinition
    evaluation: VisitEvaluation

    def format_title(self, language: Language) -> str:
        """Return a title such as "Safety walk · Oak Street" or "Vehicle check · Van 7"."""
        form_title = get_form_title(self.definition, language)
        if location := self.site or self.customer:
            return f"{form_title} · {location.name}"
        name = self.evaluation.find_role_answer("instanceTitle")
        # The mail that carries a customer's report has this title too.
        if name is None or name.field.office_only or name.field.type == "calculated":
            return form_title
        return f"{form_title} · {format_answer(name, language)}"

    def list_facts(self, language: Language) -> list[MailFact]:
        locale = get_locale(language)
        submitted_at = self.visit.submitted_at.astimezone(ZoneInfo(self.company.time_zone))
        has_time = "dateOnly" not in self.visit.flags
        parts_by_key: dict[str, list[str | None]] = {
            "form": [get_form_title(self.definition, language)],
            "customerId": [self.customer.name] if self.customer else [],
            "siteId": [self.site.name, self.site.address] if self.site else [],
            "workOrder": [self.visit.work_order],
            "author": [self.author.display_name],
            "submittedAt": [
                format_long_date(submitted_at, language),
                format_time(submitted_at, "short", locale=locale) if has_time else None,
            ],
        }
        return [
            MailFact(label=translate_text(key, language), value=", ".join(filter(None, parts)))
            for key, parts in parts_by_key.items()
            if any(parts)
        ]


def load_visit_summary(session: Session, *, company_id: UUID, visit_id: UUID) -> VisitSummary:
    visit = session.get_one(Visit, (company_id, visit_id))
    definition = load_definition(
        session, company_id=company_id, form_version_id=visit.form_version_id
    )
    customer_id, site_id = visit.customer_id, visit.site_id
    return VisitSummary(
        visit=visit,
        company=session.get_one(Company, company_id),
        author=session.get_one(User, visit.user_id),
        customer=session.get(Customer, (company_id, customer_id)) if customer_id else None,
        site=session.get(Site, (company_id, site_id)) if site_id else None,
        definition=definition,
        evaluation=evaluate_visit(definition, VisitContent.model_validate(visit.content)),
    )


def format_question(
    evaluation: VisitEvaluation, answer: EvaluatedAnswer, language: Language
) -> str:
    """Return the label of `answer`, after the title of its repeat instance, if any."""
    label = get_label(answer.field, language)
    if answer.instance is None:
        return label
    return f"{format_instance_title(_get_instance_section(evaluation, answer), language)} · {label}"


def describe_answer(
    evaluation: VisitEvaluation, answer: EvaluatedAnswer, language: Language
) -> MailItem:
    lines = [format_answer(answer, language)]
    if answer.note:
        lines.append(translate_text("note", language, note=answer.note))
    # A bad answer may be only a status or a "Yes". The related text answers say what is wrong.
    lines += [
        f"{get_label(related.field, language)}: {format_answer(related, language)}"
        for related in _list_related_answers(evaluation, answer)
        if related.field.type in ("text", "note")
        and related.field.semantic_role != "instanceTitle"
        and related.value is not None
    ]
    title = format_question(evaluation, answer, language)
    return MailItem(title=title, lines=lines, is_alert=answer.is_bad)


def _list_related_answers(
    evaluation: VisitEvaluation, answer: EvaluatedAnswer
) -> list[EvaluatedAnswer]:
    """Return the answers of the same repeat instance, or else those that `answer` made visible."""
    if answer.instance is not None:
        return _get_instance_section(evaluation, answer).answers
    return [
        other
        for other in evaluation.answers.values()
        if other.instance is None
        and other.field.visible_when is not None
        and other.field.visible_when.field_id == answer.field.id
    ]


def _get_instance_section(evaluation: VisitEvaluation, answer: EvaluatedAnswer) -> EvaluatedSection:
    sections = (section for step in evaluation.steps for section in step.sections)
    return next(section for section in sections if section.instance is answer.instance)
