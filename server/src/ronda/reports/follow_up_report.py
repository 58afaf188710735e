"""The report of selected follow-ups, grouped by visit."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from ronda.accounts.models import User
from ronda.clock import get_current_time
from ronda.companies.models import Company
from ronda.follow_ups.models import FollowUp, FollowUpNote
from ronda.forms.answer_keys import build_answer_key
from ronda.forms.evaluation import EvaluatedAnswer, EvaluatedSection
from ronda.forms.formatting import format_answer
from ronda.jobs.context import JobContext, build_file_name
from ronda.jobs.schemas import PDF_MEDIA_TYPE
from ronda.media.schemas import Photo
from ronda.media.service import find_original_keys
from ronda.reports.privacy import PublicContent, select_public_content
from ronda.reports.rendering import render_pdf
from ronda.reports.schemas import ReportOptions
from ronda.reports.texts import REPORT_TEXTS
from ronda.reports.visit_report import find_subject
from ronda.schemas import Language
from ronda.visits.mail_summary import VisitSummary, load_visit_summary


@dataclass(frozen=True, slots=True)
class ThreadNote:
    author_name: str
    created_at: datetime
    text: str | None
    photos: list[Photo]


@dataclass(frozen=True, slots=True)
class FollowUpItem:
    follow_up: FollowUp
    assignee: User | None
    section: EvaluatedSection
    answer: EvaluatedAnswer
    related_answers: list[EvaluatedAnswer]
    photos: list[Photo]
    notes: list[ThreadNote]


@dataclass(frozen=True, slots=True)
class VisitGroup:
    summary: VisitSummary
    subject: str | None
    items: list[FollowUpItem]


def store_follow_up_report(
    context: JobContext, follow_ups: list[FollowUp], options: ReportOptions
) -> None:
    session, language = context.session, options.language
    groups = _load_groups(session, follow_ups, options)
    items = [item for group in groups for item in group.items]
    photo_keys: dict[UUID, str] = {}
    for item in items:
        photo_keys |= _find_photo_keys(session, item)
    subjects = {group.subject for group in groups}
    subject = subjects.pop() if len(subjects) == 1 else None
    shared_choice = _find_shared_choice(items, language)
    title = REPORT_TEXTS.translate_text("followUps", language)
    company = session.get_one(Company, context.access.company_id)
    today = get_current_time().astimezone(ZoneInfo(company.time_zone)).date()
    pdf = render_pdf(
        context,
        "follow_ups.html.jinja",
        language=language,
        photo_keys=photo_keys,
        variables={
            "title": title,
            "subject": subject,
            "shared_choice": shared_choice,
            "today": today,
            "item_count_text": REPORT_TEXTS.translate_count("itemCount", language, len(items)),
            "groups": groups,
        },
    )
    file_name = build_file_name(title, subject, shared_choice, today.isoformat(), extension="pdf")
    context.store_file(pdf, file_name=file_name, media_type=PDF_MEDIA_TYPE)


def _find_shared_choice(items: list[FollowUpItem], language: Language) -> str | None:
    """Return the first choice that all `items` have, such as their trade, to name the report."""
    choices_by_item = [
        [
            format_answer(answer, language)
            for answer in item.related_answers
            if answer.field.type == "choice" and answer.value and not answer.field.semantic_role
        ]
        for item in items
    ]
    for choice in choices_by_item[0] if items else []:
        if all(choice in choices for choices in choices_by_item):
            return choice
    return None


def _load_groups(
    session: Session, follow_ups: list[FollowUp], options: ReportOptions
) -> list[VisitGroup]:
    """Leave out the follow-ups of voided visits, and of office-only and hidden answers."""
    follow_ups_by_visit: dict[tuple[UUID, UUID], dict[str, FollowUp]] = defaultdict(dict)
    for follow_up in follow_ups:
        key = build_answer_key(follow_up.field_id, follow_up.instance_id)
        follow_ups_by_visit[follow_up.company_id, follow_up.visit_id][key] = follow_up

    groups = []
    for (company_id, visit_id), follow_ups_by_key in follow_ups_by_visit.items():
        summary = load_visit_summary(session, company_id=company_id, visit_id=visit_id)
        content = select_public_content(summary, includes_notes=options.includes_notes)
        items = [
            _load_item(session, follow_ups_by_key[answer.key], content, section, answer, options)
            for step in content.evaluation.steps
            for section in step.sections
            for answer in section.answers
            if answer.key in follow_ups_by_key
        ]
        if items and summary.visit.void_reason is None:
            groups.append(VisitGroup(summary, find_subject(summary, content), items))
    return sorted(groups, key=lambda group: (group.subject or "", group.summary.visit.submitted_at))


def _load_item(
    session: Session,
    follow_up: FollowUp,
    content: PublicContent,
    section: EvaluatedSection,
    answer: EvaluatedAnswer,
    options: ReportOptions,
) -> FollowUpItem:
    related_answers = [other for other in section.answers if _is_related(other, answer)]
    sources = [answer, *related_answers]
    return FollowUpItem(
        follow_up=follow_up,
        assignee=session.get(User, follow_up.assignee_id) if follow_up.assignee_id else None,
        section=section,
        answer=answer,
        related_answers=related_answers,
        photos=[photo for source in sources for photo in content.photos_by_key[source.key]],
        notes=_load_notes(session, follow_up) if options.includes_notes else [],
    )


def _is_related(other: EvaluatedAnswer, answer: EvaluatedAnswer) -> bool:
    """Return whether `other` describes `answer`. Another check may be someone else's work."""
    if other.field.bad_when is not None:
        return False
    condition = other.field.visible_when
    is_revealed_by_answer = condition is not None and condition.field_id == answer.field.id
    return answer.instance is not None or is_revealed_by_answer


def _load_notes(session: Session, follow_up: FollowUp) -> list[ThreadNote]:
    rows = session.execute(
        select(User.display_name, FollowUpNote.created_at, FollowUpNote.text, FollowUpNote.photos)
        .select_from(FollowUpNote)
        .filter_by(company_id=follow_up.company_id, follow_up_id=follow_up.id, kind="note")
        .join(User, User.id == FollowUpNote.user_id)
        .order_by(FollowUpNote.sequence_number)
    )
    return [
        ThreadNote(author_name, created_at, text, [Photo.model_validate(item) for item in photos])
        for author_name, created_at, text, photos in rows
    ]


def _find_photo_keys(session: Session, item: FollowUpItem) -> dict[UUID, str]:
    owner = {"company_id": item.follow_up.company_id, "visit_id": item.follow_up.visit_id}
    keys = find_original_keys(session, **owner)
    keys |= find_original_keys(session, **owner, follow_up_id=item.follow_up.id)
    photos = [*item.photos, *(photo for note in item.notes for photo in note.photos)]
    return {photo.id: keys[photo.id] for photo in photos if photo.id in keys}
