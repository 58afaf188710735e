"""Creates, finds and removes jobs."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from ronda.clock import get_current_time
from ronda.errors import NotFoundError
from ronda.jobs.models import Job
from ronda.jobs.schemas import JobKind
from ronda.mail.models import OutboxMail
from ronda.media.storage import delete_object
from ronda.permissions import require_access
from ronda.schemas import ApiModel
from ronda.task_notifications import send_task_after_commit
from ronda.worker import RUN_JOBS_TASK

FILE_RETENTION = timedelta(hours=1)


def create_job(
    session: Session, *, company_id: UUID, user_id: UUID, kind: JobKind, parameters: ApiModel
) -> Job:
    job = Job(
        company_id=company_id,
        id=uuid4(),
        user_id=user_id,
        kind=kind,
        parameters=parameters.model_dump(mode="json"),
    )
    session.add(job)
    session.flush()
    send_task_after_commit(session, RUN_JOBS_TASK)
    return job


def require_own_job(session: Session, *, user_id: UUID, company_id: UUID, job_id: UUID) -> Job:
    job = session.get(Job, (company_id, job_id))
    if job is None or job.user_id != user_id:
        raise NotFoundError("job", job_id)
    require_access(session, user_id=user_id, company_id=company_id, permission=job.permission)
    return job


def fail_job(session: Session, *, company_id: UUID, job_id: UUID) -> None:
    """End a pending job. A worker that is running it stops at its next progress report."""
    job = session.get(Job, (company_id, job_id), with_for_update=True, populate_existing=True)
    if job is not None and job.state == "pending":
        job.state = "failed"
        job.finished_at = get_current_time()


def delete_expired_jobs(session: Session) -> None:
    """Delete finished jobs and their files, except those that a pending mail will attach."""
    expired_jobs = session.scalars(
        select(Job)
        .where(Job.finished_at < get_current_time() - FILE_RETENTION)
        .with_for_update(skip_locked=True)
    ).all()
    attachment_key = OutboxMail.attachment["storage_key"].as_string()
    attached_keys = set(
        session.scalars(select(attachment_key).where(OutboxMail.state == "pending"))
    )
    for job in expired_jobs:
        if job.storage_key not in attached_keys:
            delete_object(job.storage_key)
            session.delete(job)
