"""The request for an export. It starts a job, which the caller polls and downloads."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from ronda.accounts.authentication import CurrentUserId
from ronda.database import DatabaseSession
from ronda.exports.schemas import ExportRequest
from ronda.jobs.schemas import JobStatus
from ronda.jobs.service import create_job
from ronda.permissions import require_access
from ronda.rate_limits import RateLimit, count_action

EXPORT_LIMIT = RateLimit("exports_per_user", 10, timedelta(minutes=15))

router = APIRouter(tags=["exports"])


@router.post("/companies/{companyId}/exports")
def request_export(
    session: DatabaseSession,
    user_id: CurrentUserId,
    company_id: Annotated[UUID, Path(alias="companyId")],
    body: ExportRequest,
) -> JobStatus:
    require_access(session, user_id=user_id, company_id=company_id, permission="exportVisits")
    count_action(session, limit=EXPORT_LIMIT, subject=user_id)
    job = create_job(
        session, company_id=company_id, user_id=user_id, kind="export", parameters=body
    )
    return JobStatus.model_validate(job)
