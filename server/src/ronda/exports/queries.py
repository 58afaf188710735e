"""Reads an export's rows in batches, so that memory does not grow with their count."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, and_, any_, cast, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.orm import Session

from ronda.accounts.models import User
from ronda.customers.models import Customer, Site
from ronda.exports.schemas import ExportFilter
from ronda.follow_ups.models import FollowUp, FollowUpNote
from ronda.forms.models import FormVersion
from ronda.permissions import CompanyAccess
from ronda.sync.visibility import build_follow_up_visibility, build_visit_visibility
from ronda.visits.models import Visit

BATCH_SIZE = 250


class VisitRow(NamedTuple):
    id: str
    form_version_id: UUID
    author_name: str
    customer_name: str | None
    site_name: str | None
    site_address: str | None
    work_order: str | None
    started_at: datetime
    submitted_at: datetime
    received_at: datetime
    lat: float | None
    lng: float | None
    gps_accuracy_m: float | None
    revision: int
    bad_result_count: int
    content_json: str


class FollowUpRow(NamedTuple):
    field_id: str
    instance_id: UUID | None
    state: str
    assignee_name: str | None
    due_date: date | None
    closed_at: datetime | None
    thread: str | None


_SELECT_VISITS = (
    select(
        cast(Visit.id, Text),
        Visit.form_version_id,
        User.display_name,
        Customer.name,
        Site.name,
        Site.address,
        Visit.work_order,
        Visit.started_at,
        Visit.submitted_at,
        Visit.received_at,
        Visit.lat,
        Visit.lng,
        Visit.gps_accuracy_m,
        Visit.revision,
        Visit.bad_result_count,
        cast(Visit.content, Text),
    )
    .join_from(Visit, User, User.id == Visit.user_id)
    .outerjoin_from(
        Visit,
        Customer,
        and_(Customer.company_id == Visit.company_id, Customer.id == Visit.customer_id),
    )
    .outerjoin_from(
        Visit, Site, and_(Site.company_id == Visit.company_id, Site.id == Visit.site_id)
    )
    .order_by(Visit.submitted_at.desc(), Visit.id.desc())
)

_NOTE_LINE = User.display_name + ": " + FollowUpNote.text
_THREAD = (
    select(
        func.string_agg(_NOTE_LINE, aggregate_order_by(literal("\n"), FollowUpNote.sequence_number))
    )
    .join_from(FollowUpNote, User, User.id == FollowUpNote.user_id)
    .where(
        FollowUpNote.company_id == FollowUp.company_id,
        FollowUpNote.follow_up_id == FollowUp.id,
        FollowUpNote.kind == "note",
        FollowUpNote.text != "",
    )
    .correlate(FollowUp)
    .scalar_subquery()
)
_SELECT_FOLLOW_UPS = select(
    cast(FollowUp.visit_id, Text),
    FollowUp.field_id,
    FollowUp.instance_id,
    FollowUp.state,
    User.display_name,
    FollowUp.due_date,
    FollowUp.closed_at,
    _THREAD,
).outerjoin_from(FollowUp, User, User.id == FollowUp.assignee_id)


def build_visit_condition(access: CompanyAccess, visit_filter: ExportFilter) -> ColumnElement[bool]:
    conditions = [build_visit_visibility(access), Visit.void_reason.is_(None)]
    for name in ("user_id", "form_id", "customer_id", "site_id"):
        if (value := getattr(visit_filter, name)) is not None:
            conditions.append(getattr(Visit, name) == value)
    if visit_filter.submitted_from is not None:
        conditions.append(Visit.submitted_at >= visit_filter.submitted_from)
    if visit_filter.submitted_before is not None:
        conditions.append(Visit.submitted_at < visit_filter.submitted_before)
    if visit_filter.has_bad_result is not None:
        conditions.append((Visit.bad_result_count > 0) == visit_filter.has_bad_result)
    return and_(*conditions)


def count_visits_by_version(
    session: Session, condition: ColumnElement[bool]
) -> dict[FormVersion, int]:
    """Return the form versions that the matching visits use, newest first."""
    rows = session.execute(
        select(FormVersion, func.count())
        .join_from(FormVersion, Visit)
        .where(condition)
        .group_by(FormVersion.company_id, FormVersion.id)
        .order_by(FormVersion.version.desc(), FormVersion.published_at)
    )
    return dict(rows.all())


def stream_visits(
    session: Session, access: CompanyAccess, condition: ColumnElement[bool]
) -> Iterator[tuple[VisitRow, Sequence[FollowUpRow]]]:
    """Yield each matching visit with its follow-ups, newest first."""
    connection = session.connection()
    statement = _SELECT_VISITS.where(condition).execution_options(yield_per=BATCH_SIZE)
    with connection.execute(statement) as result:
        for partition in result.partitions():
            visits = [VisitRow._make(row) for row in partition]
            follow_ups = defaultdict(list)
            visit_ids = cast([visit.id for visit in visits], ARRAY(Uuid(as_uuid=False)))
            for visit_id, *values in connection.execute(
                _SELECT_FOLLOW_UPS.where(
                    build_follow_up_visibility(access), FollowUp.visit_id == any_(visit_ids)
                )
            ):
                follow_ups[visit_id].append(FollowUpRow._make(values))
            for visit in visits:
                yield visit, follow_ups[visit.id]
