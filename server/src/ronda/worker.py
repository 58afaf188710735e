"""The Celery application. Run it as `celery -A ronda.worker:celery_app worker --beat`."""

from typing import Any

from celery import Celery, signals

import ronda.models  # noqa: F401  Foreign keys resolve only when every table is registered.
from ronda.logs import configure_logging
from ronda.settings import get_settings

DRAIN_OUTBOX_TASK = "ronda.mail.tasks.drain_outbox"
RUN_JOBS_TASK = "ronda.jobs.tasks.run_jobs"
OUTBOX_DRAIN_INTERVAL_SECONDS = 15
JOB_INTERVAL_SECONDS = 5
THUMBNAIL_INTERVAL_SECONDS = 3
CLEANUP_INTERVAL_SECONDS = 3600
BROKER_TIMEOUT_SECONDS = 2


def _build_configuration() -> dict[str, Any]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url.get_secret_value(),
        "broker_connection_max_retries": None,
        "broker_transport_options": {"socket_connect_timeout": BROKER_TIMEOUT_SECONDS},
        "task_default_queue": settings.task_queue,
        "task_ignore_result": True,
        # A short task must not wait in the prefetch buffer behind a long one.
        "worker_prefetch_multiplier": 1,
        "worker_enable_remote_control": False,
        # Periodic tasks are idempotent, so beat needs no schedule file and may run in every worker.
        "beat_scheduler": "celery.beat:Scheduler",
        "beat_schedule": {
            "drain_outbox": {
                "task": DRAIN_OUTBOX_TASK,
                "schedule": OUTBOX_DRAIN_INTERVAL_SECONDS,
            },
            "render_thumbnails": {
                "task": "ronda.media.tasks.render_thumbnails",
                "schedule": THUMBNAIL_INTERVAL_SECONDS,
                "options": {"expires": THUMBNAIL_INTERVAL_SECONDS},
            },
            "run_jobs": {
                "task": RUN_JOBS_TASK,
                "schedule": JOB_INTERVAL_SECONDS,
                "options": {"expires": JOB_INTERVAL_SECONDS},
            },
            "advance_deliveries": {
                "task": "ronda.reports.tasks.advance_deliveries",
                "schedule": JOB_INTERVAL_SECONDS,
                "options": {"expires": JOB_INTERVAL_SECONDS},
            },
            "delete_expired_files": {
                "task": "ronda.jobs.tasks.delete_expired_files",
                "schedule": CLEANUP_INTERVAL_SECONDS,
            },
            "delete_expired_rows": {
                "task": "ronda.accounts.tasks.delete_expired_rows",
                "schedule": CLEANUP_INTERVAL_SECONDS,
            },
        },
    }


celery_app = Celery(
    "ronda",
    include=[
        "ronda.accounts.tasks",
        "ronda.jobs.tasks",
        "ronda.mail.tasks",
        "ronda.media.tasks",
        "ronda.reports.tasks",
    ],
)
# Celery calls the function on first use, so importing this module needs no settings.
celery_app.add_defaults(_build_configuration)


@signals.setup_logging.connect
def _configure_worker_logging(**_arguments: object) -> None:
    configure_logging()
