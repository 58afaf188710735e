"""Starts a periodic task early, once a transaction has committed work for it."""

from concurrent.futures import ThreadPoolExecutor

import structlog
from kombu.exceptions import OperationalError
from sqlalchemy import event
from sqlalchemy.orm import Session

from ronda.worker import celery_app

_TASK_NAMES = "task_names"

_logger = structlog.get_logger()
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="task_notifications")
_queued_task_names: set[str] = set()


def send_task_after_commit(session: Session, task_name: str) -> None:
    session.info.setdefault(_TASK_NAMES, set()).add(task_name)


@event.listens_for(Session, "after_commit")
def _schedule_notifications(session: Session) -> None:
    """Notify the worker from another thread, so that no request waits for the broker."""
    if session.in_nested_transaction():
        return
    for task_name in session.info.pop(_TASK_NAMES, ()):
        if task_name not in _queued_task_names:
            _queued_task_names.add(task_name)
            _executor.submit(_notify_worker, task_name)


def _notify_worker(task_name: str) -> None:
    _queued_task_names.discard(task_name)
    try:
        celery_app.send_task(task_name, retry=False)
    except OperationalError as error:
        # The task's schedule runs it once the broker is back.
        _logger.warning("broker_unavailable", error=str(error))
