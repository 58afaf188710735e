"""Submits weeks of visits, and plays the office's work on the older ones."""

from datetime import datetime, timedelta
from itertools import cycle
from random import Random
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dev.seed.companies import TIME_ZONE, SeededCompany
from dev.seed.phones import Phone
from dev.seed.samples import SampleVisit
from dev.seed.visit_content import ContentBuilder
from ronda.database import open_transaction
from ronda.follow_ups.models import FollowUp
from ronda.visits.schemas import VisitSubmitPayload

HISTORY_DAY_COUNT = 28
FIRST_WORK_ORDER_NUMBER = 1001
SUNDAY = 7
CORRECTION_PROBABILITY = 0.15


def seed_visits(company: SeededCompany, *, now: datetime) -> None:
    random = Random(company.sample.name)
    samples = cycle(company.sample.visits)
    for number, submitted_at in enumerate(_list_submit_times(now, random), FIRST_WORK_ORDER_NUMBER):
        author = company.phones_by_email[random.choice(company.sample.crew_emails)]
        visit = _submit_visit(company, author, next(samples), f"WO-{number}", submitted_at, random)
        age = now - submitted_at
        if (
            age > timedelta(days=1)
            and visit.work_order
            and random.random() < CORRECTION_PROBABILITY
        ):
            _correct_work_order(company, visit)
        if age > timedelta(days=2):
            for follow_up_id in _list_follow_up_ids(visit.visit_id):
                _advance_follow_up(
                    company, author, visit, follow_up_id, is_closed=age > timedelta(days=6)
                )


def _list_submit_times(now: datetime, random: Random) -> list[datetime]:
    """Return working hours of past days, and a few minutes ago so that today has visits too."""
    local_now = now.astimezone(ZoneInfo(TIME_ZONE))
    times = [local_now - timedelta(minutes=minutes) for minutes in (4, 47, 112)]
    for days_ago in range(1, HISTORY_DAY_COUNT):
        morning = local_now.replace(hour=7, minute=0) - timedelta(days=days_ago)
        visit_count = 0 if morning.isoweekday() == SUNDAY else random.randint(1, 4)
        times += [morning + timedelta(minutes=random.randrange(600)) for _ in range(visit_count)]
    return sorted(times)


def _submit_visit(
    company: SeededCompany,
    author: Phone,
    sample: SampleVisit,
    work_order: str,
    submitted_at: datetime,
    random: Random,
) -> VisitSubmitPayload:
    form = company.forms_by_template_key[sample.template_key]
    has_customer = form.definition.customer_requirement != "none"
    site = random.choice(company.sites)
    started_at = submitted_at - timedelta(minutes=random.randint(6, 24))
    builder = ContentBuilder(form.definition, sample, author.display_name, started_at, random)
    visit = VisitSubmitPayload(
        visit_id=uuid4(),
        form_version_id=form.version_id,
        customer_id=site.customer_id if has_customer else None,
        site_id=site.id if has_customer else None,
        work_order=work_order if has_customer else None,
        started_at=started_at,
        submitted_at=submitted_at,
        lat=random.gauss(site.sample.lat, 0.0001),
        lng=random.gauss(site.sample.lng, 0.0001),
        gps_accuracy_m=random.randint(4, 15),
        content=builder.build_content(),
    )
    author.push_operation("visit.submit", visit, time=submitted_at)
    author.upload_files(builder.files)
    return visit


def _correct_work_order(company: SeededCompany, visit: VisitSubmitPayload) -> None:
    edited_at = visit.submitted_at + timedelta(minutes=73)
    change = {"kind": "header", "key": "workOrder", "value": f"{visit.work_order}B"}
    company.phones_by_email[company.sample.supervisor_email].push_operation(
        "visit.edit",
        {
            "visit_id": visit.visit_id,
            "base_revision": 1,
            "edited_at": edited_at,
            "changes": [change],
        },
        time=edited_at,
    )


def _list_follow_up_ids(visit_id: UUID) -> list[UUID]:
    with open_transaction() as session:
        return list(session.scalars(select(FollowUp.id).where(FollowUp.visit_id == visit_id)))


def _advance_follow_up(
    company: SeededCompany,
    author: Phone,
    visit: VisitSubmitPayload,
    follow_up_id: UUID,
    *,
    is_closed: bool,
) -> None:
    supervisor = company.phones_by_email[company.sample.supervisor_email]
    assignment = {"state": "in_progress", "assignee_id": str(author.user_id)}
    updates = [(supervisor, company.sample.follow_up_request, assignment)]
    if is_closed:
        updates.append((author, company.sample.follow_up_reply, {"state": "closed"}))

    ids = {"follow_up_id": follow_up_id, "visit_id": visit.visit_id}
    for revision, (phone, text, changes) in enumerate(updates, start=1):
        time = visit.submitted_at + timedelta(days=revision)
        note = {"note_id": uuid4(), "text": text, "photos": [], "created_at": time}
        phone.push_operation("followUp.addNote", ids | note, time=time)
        edit = {"base_revision": revision, "edited_at": time, "changes": changes}
        phone.push_operation("followUp.edit", ids | edit, time=time)
