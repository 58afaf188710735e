"""Describes what a correction changed, for the "Updated" mail."""

from collections import Counter, defaultdict
from typing import NamedTuple

from sqlalchemy.orm import Session

from ronda.customers.models import Customer, Site
from ronda.forms.evaluation import VisitEvaluation
from ronda.forms.formatting import format_answer
from ronda.mail.content import MailItem
from ronda.schemas import Language
from ronda.visits.changes import VisitChange
from ronda.visits.mail_summary import VisitSummary, format_question
from ronda.visits.mail_texts import translate_count, translate_text
from ronda.visits.schemas import RevisionEntry


class Correction(NamedTuple):
    previous_evaluation: VisitEvaluation
    entries: list[RevisionEntry]


def describe_correction(
    session: Session, *, summary: VisitSummary, correction: Correction, language: Language
) -> list[MailItem]:
    entries = [entry for entry in correction.entries if entry.is_applied]
    return [
        *_describe_header(session, summary, entries, language),
        *_describe_answers(correction.previous_evaluation, summary.evaluation, language),
        *_describe_collections(entries, language),
    ]


def _format_transition(old_text: str | None, new_text: str | None, language: Language) -> str:
    blank = translate_text("blank", language)
    return f"{old_text or blank} → {new_text or blank}"


def _describe_header(
    session: Session, summary: VisitSummary, entries: list[RevisionEntry], language: Language
) -> list[MailItem]:
    def format_change(change: VisitChange) -> str | None:
        if change.value is None:
            return None
        row_key = (summary.company.id, change.value)
        if change.key == "customerId":
            return session.get_one(Customer, row_key).name
        return session.get_one(Site, row_key).name if change.key == "siteId" else str(change.value)

    return [
        MailItem(
            title=translate_text(str(entry.after.key), language),
            lines=[
                _format_transition(
                    format_change(entry.before), format_change(entry.after), language
                )
            ],
        )
        for entry in entries
        if entry.after.kind in ("reference", "header")
    ]


def _describe_answers(
    previous: VisitEvaluation, current: VisitEvaluation, language: Language
) -> list[MailItem]:
    """Compare evaluations, not entries, to include calculated answers and omit hidden ones."""
    items = []
    for key, answer in (previous.answers | current.answers).items():
        old_value, old_note = _format_value_and_note(previous, key, language)
        new_value, new_note = _format_value_and_note(current, key, language)
        lines = []
        if old_value != new_value:
            lines.append(_format_transition(old_value, new_value, language))
        if old_note != new_note:
            transition = _format_transition(old_note, new_note, language)
            lines.append(translate_text("note", language, note=transition))
        if lines:
            evaluation = current if key in current.answers else previous
            items.append(MailItem(title=format_question(evaluation, answer, language), lines=lines))
    return items


def _format_value_and_note(
    evaluation: VisitEvaluation, key: str, language: Language
) -> tuple[str, str | None]:
    answer = evaluation.answers.get(key)
    return (format_answer(answer, language), answer.note) if answer else ("", None)


def _describe_collections(entries: list[RevisionEntry], language: Language) -> list[MailItem]:
    action_counts: dict[str, Counter[str]] = defaultdict(Counter)
    for entry in entries:
        if entry.after.kind in ("instance", "photo", "attachment"):
            action_counts[entry.after.kind][_classify_entry(entry)] += 1
    return [
        MailItem(
            title=translate_text(kind, language),
            lines=[translate_count(action, language, count) for action, count in counts.items()],
        )
        for kind, counts in action_counts.items()
    ]


def _classify_entry(entry: RevisionEntry) -> str:
    if entry.before.value is None:
        return "added"
    return "removed" if entry.after.value is None else "changed"
