"""Requests for PDF reports. Each starts a job, which the caller polls and downloads."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from ronda.accounts.authentication import CurrentUserId
from ronda.database import DatabaseSession
from ronda.jobs.schemas import JobStatus
from ronda.jobs.service import create_job
from ronda.permissions import require_access
from ronda.rate_limits import RateLimit, count_action
from ronda.reports.access import require_visible_follow_ups, require_visible_visit
from ronda.reports.schemas import FollowUpReportRequest, VisitReportRequest

REPORT_LIMIT = RateLimit("reports_per_user", 60, timedelta(minutes=15))

CompanyId = Annotated[UUID, Path(alias="companyId")]

router = APIRouter(prefix="/companies/{companyId}/reports", tags=["reports"])


@router.post("/visit")
def request_visit_report(
    session: DatabaseSession,
    user_id: CurrentUserId,
    company_id: CompanyId,
    body: VisitReportRequest,
) -> JobStatus:
    access = require_access(session, user_id=user_id, company_id=company_id)
    require_visible_visit(session, access=access, visit_id=body.visit_id)
    count_action(session, limit=REPORT_LIMIT, subject=user_id)
    job = create_job(
        session, company_id=company_id, user_id=user_id, kind="visitReport", parameters=body
    )
    return JobStatus.model_validate(job)


@router.post("/follow-ups")
def request_follow_up_report(
    session: DatabaseSession,
    user_id: CurrentUserId,
    company_id: CompanyId,
    body: FollowUpReportRequest,
) -> JobStatus:
    access = require_access(
        session, user_id=user_id, company_id=company_id, permission="viewFollowUps"
    )
    require_visible_follow_ups(session, access=access, follow_up_ids=body.follow_up_ids)
    count_action(session, limit=REPORT_LIMIT, subject=user_id)
    job = create_job(
        session, company_id=company_id, user_id=user_id, kind="followUpReport", parameters=body
    )
    return JobStatus.model_validate(job)
