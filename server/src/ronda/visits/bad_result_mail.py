"""Queues the mail about a visit revision that has bad results."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ronda.accounts.models import User
from ronda.follow_ups.models import FollowUp
from ronda.mail.content import MailContent, MailItem, MailSection
from ronda.mail.outbox import enqueue_mail
from ronda.members.models import Membership
from ronda.schemas import Language
from ronda.sync.context import OperationContext
from ronda.visits.change_descriptions import Correction, describe_correction
from ronda.visits.mail_summary import VisitSummary, describe_answer, load_visit_summary
from ronda.visits.mail_texts import translate_count, translate_text

MAX_SECTION_ITEMS = 200


def enqueue_bad_result_mails(
    context: OperationContext, *, visit_id: UUID, correction: Correction | None = None
) -> None:
    """Queue one mail per recipient about the visit's current revision."""
    summary = load_visit_summary(context.session, company_id=context.company_id, visit_id=visit_id)
    recipients = _list_recipients(context.session, summary)
    contents = {
        language: _build_content(context, summary, correction, language)
        for language in set(recipients.values())
    }
    revision_key = f"{context.company_id}:{visit_id}:{summary.visit.revision}"
    for email, language in recipients.items():
        enqueue_mail(
            context.session,
            key=f"bad-result:{revision_key}:{email}",
            recipient=email,
            content=contents[language],
        )


def _list_recipients(session: Session, summary: VisitSummary) -> dict[str, Language]:
    """Return the language of each follow-up address, manager and assignee, by lowercase address.

    In a company with no manager and no follow-up address, the admins take the managers' place.
    """
    company = summary.company
    recipients = {email.lower(): company.default_language for email in company.follow_up_emails}
    assignee_ids = session.scalars(
        select(FollowUp.assignee_id)
        .filter_by(company_id=company.id, visit_id=summary.visit.id)
        .where(FollowUp.state != "closed")
    ).all()
    members = session.execute(
        select(User.id, User.email, User.language, Membership.role)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.company_id == company.id, Membership.status == "active")
    ).all()
    has_manager = any(member.role == "manager" for member in members)
    mailed_role = "manager" if has_manager or company.follow_up_emails else "admin"
    for member in members:
        if member.role == mailed_role or member.id in assignee_ids or member.email in recipients:
            recipients[member.email] = member.language
    return recipients


def _build_content(
    context: OperationContext,
    summary: VisitSummary,
    correction: Correction | None,
    language: Language,
) -> MailContent:
    evaluation = summary.evaluation
    items = [describe_answer(evaluation, answer, language) for answer in evaluation.bad_answers]
    heading = translate_count("badResults", language, len(items))
    sections = [_build_section("badResultsHeading", items, language)]
    name = context.session.get_one(User, context.user_id).display_name
    if correction is None:
        paragraph = translate_text("submitted", language, name=name)
    else:
        heading = translate_text("updated", language, summary=heading)
        paragraph = translate_text(
            "corrected", language, name=name, revision=summary.visit.revision
        )
        changes = describe_correction(
            context.session, summary=summary, correction=correction, language=language
        )
        sections.insert(0, _build_section("changesHeading", changes, language))
    return MailContent(
        language=language,
        subject=f"{heading} · {summary.format_title(language)}",
        company_name=summary.company.name,
        heading=heading,
        paragraphs=[paragraph],
        facts=summary.list_facts(language),
        sections=[section for section in sections if section.items],
        footnote=translate_text("openFollowUps", language),
    )


def _build_section(heading_key: str, items: list[MailItem], language: Language) -> MailSection:
    listed_items = items[:MAX_SECTION_ITEMS]
    omitted_count = len(items) - len(listed_items)
    if omitted_count:
        listed_items.append(
            MailItem(title=translate_text("omitted", language, count=omitted_count))
        )
    return MailSection(heading=translate_text(heading_key, language), items=listed_items)
