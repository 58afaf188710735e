"""Status, download and cancellation of the caller's own jobs."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response

from ronda.accounts.authentication import CurrentUserId
from ronda.database import DatabaseSession
from ronda.errors import NotFoundError
from ronda.jobs.models import Job
from ronda.jobs.schemas import PDF_MEDIA_TYPE, WORKBOOK_MEDIA_TYPE, JobStatus
from ronda.jobs.service import fail_job, require_own_job
from ronda.media.storage import build_object_response
from ronda.reports.access import require_visible_report

router = APIRouter(prefix="/companies/{companyId}/jobs/{jobId}", tags=["jobs"])


def _load_own_job(
    session: DatabaseSession,
    user_id: CurrentUserId,
    company_id: Annotated[UUID, Path(alias="companyId")],
    job_id: Annotated[UUID, Path(alias="jobId")],
) -> Job:
    return require_own_job(session, user_id=user_id, company_id=company_id, job_id=job_id)


OwnJob = Annotated[Job, Depends(_load_own_job)]


@router.get("")
def get_job(job: OwnJob) -> JobStatus:
    return JobStatus.model_validate(job)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def cancel_job(session: DatabaseSession, job: OwnJob) -> None:
    """Stop a job that has not finished."""
    fail_job(session, company_id=job.company_id, job_id=job.id)


@router.get(
    "/file",
    response_class=Response,
    responses={200: {"content": {PDF_MEDIA_TYPE: {}, WORKBOOK_MEDIA_TYPE: {}}}},
)
def download_job_file(session: DatabaseSession, job: OwnJob) -> Response:
    require_visible_report(session, job=job)
    if job.media_type is None:
        raise NotFoundError("file of job", job.id)
    try:
        return build_object_response(
            job.storage_key, media_type=job.media_type, headers={"Cache-Control": "no-store"}
        )
    except FileNotFoundError as error:
        raise NotFoundError("stored object of job", job.id) from error
