"""Tells people about the follow-ups that were assigned to them."""

from collections.abc import Iterable, Sequence
from itertools import groupby
from operator import attrgetter
from uuid import UUID

from sqlalchemy import select

from ronda.accounts.models import User
from ronda.companies.models import Company
from ronda.follow_ups.models import FollowUp
from ronda.forms.answer_keys import build_answer_key
from ronda.mail.content import MailContent, MailItem, MailSection
from ronda.mail.outbox import enqueue_mail
from ronda.schemas import Language
from ronda.sync.context import OperationContext
from ronda.texts import format_long_date
from ronda.visits.mail_summary import VisitSummary, describe_answer, load_visit_summary
from ronda.visits.mail_texts import translate_count, translate_text


def enqueue_assignment_mails(context: OperationContext, *, batch_id: UUID) -> None:
    """Queue one mail per assignee of `context.assigned_follow_up_ids`, except for the caller."""
    follow_ups = context.session.scalars(
        select(FollowUp)
        .where(
            FollowUp.company_id == context.company_id,
            FollowUp.id.in_(context.assigned_follow_up_ids),
            FollowUp.assignee_id != context.user_id,
        )
        .order_by(FollowUp.assignee_id, FollowUp.visit_id)
    ).all()
    for assignee_id, assigned_follow_ups in groupby(follow_ups, attrgetter("assignee_id")):
        assignee = context.session.get_one(User, assignee_id)
        enqueue_mail(
            context.session,
            key=f"assignment:{context.company_id}:{batch_id}:{assignee_id}",
            recipient=assignee.email,
            content=_build_content(context, list(assigned_follow_ups), assignee.language),
        )


def _build_content(
    context: OperationContext, follow_ups: Sequence[FollowUp], language: Language
) -> MailContent:
    session = context.session
    company_name = session.get_one(Company, context.company_id).name
    assigner_name = session.get_one(User, context.user_id).display_name
    heading = translate_count("assigned", language, len(follow_ups))
    sections = []
    for visit_id, visit_follow_ups in groupby(follow_ups, attrgetter("visit_id")):
        summary = load_visit_summary(session, company_id=context.company_id, visit_id=visit_id)
        sections.append(_build_section(summary, visit_follow_ups, language))
    return MailContent(
        language=language,
        subject=f"{heading} · {company_name}",
        company_name=company_name,
        heading=heading,
        paragraphs=[translate_text("assignedBy", language, name=assigner_name)],
        sections=sections,
        footnote=translate_text("openFollowUps", language),
    )


def _build_section(
    summary: VisitSummary, follow_ups: Iterable[FollowUp], language: Language
) -> MailSection:
    """List one visit's `follow_ups` in form order."""
    answers = summary.evaluation.answers
    due_dates = {
        build_answer_key(follow_up.field_id, follow_up.instance_id): follow_up.due_date
        for follow_up in follow_ups
    }
    visible_keys = [key for key in answers if key in due_dates]
    items = []
    for key in [*visible_keys, *(due_dates.keys() - answers.keys())]:
        item = (
            describe_answer(summary.evaluation, answers[key], language)
            if key in answers
            else MailItem(title=translate_text("removedAnswer", language))
        )
        if due_date := due_dates[key]:
            date_text = format_long_date(due_date, language)
            item.lines.append(translate_text("dueDate", language, date=date_text))
        items.append(item)
    return MailSection(heading=summary.format_title(language), items=items)
