"""Runs jobs. Only the worker imports this module, and with it WeasyPrint and openpyxl."""

from collections.abc import Callable
from datetime import timedelta

import structlog
from sqlalchemy import select

from ronda.clock import get_current_time
from ronda.database import open_transaction
from ronda.errors import ApiError
from ronda.exports.handler import generate_export
from ronda.jobs.context import LEASE_DURATION, JobCanceledError, JobContext
from ronda.jobs.models import Job
from ronda.jobs.schemas import JobKind
from ronda.jobs.service import fail_job
from ronda.permissions import require_access
from ronda.reports.handlers import deliver_report, generate_follow_up_report, generate_visit_report

MAX_ATTEMPT_COUNT = 3
RETRY_DELAY = timedelta(seconds=10)

HANDLERS: dict[JobKind, Callable[[JobContext], None]] = {
    "visitReport": generate_visit_report,
    "followUpReport": generate_follow_up_report,
    "reportDelivery": deliver_report,
    "export": generate_export,
}

_logger = structlog.get_logger()


def _claim_next_job() -> Job | None:
    """Lease the oldest due job. It becomes due again if this worker dies."""
    with open_transaction() as session:
        job = session.scalar(
            select(Job)
            .where(Job.state == "pending", Job.next_attempt_at <= get_current_time())
            .order_by(Job.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if job is not None:
            job.attempt_count += 1
            job.next_attempt_at = get_current_time() + LEASE_DURATION
        return job


def _complete_job(claimed_job: Job) -> None:
    with open_transaction() as session:
        job = session.get_one(Job, (claimed_job.company_id, claimed_job.id))
        access = require_access(
            session, user_id=job.user_id, company_id=job.company_id, permission=job.permission
        )
        HANDLERS[job.kind](JobContext(session, access, job))
        job.state = "done"
        job.progress = 1
        job.finished_at = get_current_time()


def _record_failure(job: Job, *, is_final: bool) -> None:
    with open_transaction() as session:
        if is_final:
            fail_job(session, company_id=job.company_id, job_id=job.id)
        else:
            stored_job = session.get_one(Job, (job.company_id, job.id))
            stored_job.next_attempt_at = get_current_time() + RETRY_DELAY


def _attempt_job(job: Job) -> None:
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        # The last attempt ended with its worker's death, which this job may have caused.
        _record_failure(job, is_final=True)
        return
    try:
        _complete_job(job)
    except (ApiError, JobCanceledError) as error:
        _logger.info("job_stopped", job_id=str(job.id), reason=repr(error))
        _record_failure(job, is_final=True)
    except Exception:
        _logger.exception("job_failed", job_id=str(job.id), attempt_count=job.attempt_count)
        _record_failure(job, is_final=job.attempt_count == MAX_ATTEMPT_COUNT)


def run_due_jobs() -> None:
    while job := _claim_next_job():
        _attempt_job(job)
