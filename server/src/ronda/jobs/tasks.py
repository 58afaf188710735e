"""The tasks that run jobs and remove their files."""

from ronda.database import open_transaction
from ronda.jobs.execution import run_due_jobs
from ronda.jobs.service import delete_expired_jobs
from ronda.worker import RUN_JOBS_TASK, celery_app


@celery_app.task(name=RUN_JOBS_TASK)
def run_jobs() -> None:
    run_due_jobs()


@celery_app.task
def delete_expired_files() -> None:
    with open_transaction() as session:
        delete_expired_jobs(session)
