"""Checks that a member may see what a report would hold."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ronda.errors import NotFoundError
from ronda.follow_ups.models import FollowUp
from ronda.jobs.models import Job
from ronda.permissions import CompanyAccess, require_access
from ronda.reports.schemas import FollowUpReportRequest, VisitReportRequest
from ronda.sync.visibility import build_follow_up_visibility, build_visit_visibility
from ronda.visits.models import Visit


def require_visible_visit(session: Session, *, access: CompanyAccess, visit_id: UUID) -> None:
    statement = select(Visit.id).where(build_visit_visibility(access), Visit.id == visit_id)
    if session.scalar(statement) is None:
        raise NotFoundError("visit", visit_id)


def require_visible_follow_ups(
    session: Session, *, access: CompanyAccess, follow_up_ids: list[UUID]
) -> Sequence[FollowUp]:
    follow_ups = session.scalars(
        select(FollowUp).where(build_follow_up_visibility(access), FollowUp.id.in_(follow_up_ids))
    ).all()
    if missing_ids := set(follow_up_ids) - {follow_up.id for follow_up in follow_ups}:
        raise NotFoundError("follow-up", missing_ids.pop())
    return follow_ups


def require_visible_report(session: Session, *, job: Job) -> None:
    """Raise 404 if `job` made a report of records that its user can no longer see."""
    access = require_access(session, user_id=job.user_id, company_id=job.company_id)
    if job.kind == "visitReport":
        visit_id = VisitReportRequest.model_validate(job.parameters).visit_id
        require_visible_visit(session, access=access, visit_id=visit_id)
    elif job.kind == "followUpReport":
        follow_up_ids = FollowUpReportRequest.model_validate(job.parameters).follow_up_ids
        require_visible_follow_ups(session, access=access, follow_up_ids=follow_up_ids)
