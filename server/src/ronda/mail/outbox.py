"""Queues mail in the caller's transaction."""

from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from threading import Event
from uuid import UUID, uuid5

import structlog
from kombu.exceptions import OperationalError
from sqlalchemy import event
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ronda.mail.content import MailAttachment, MailContent
from ronda.mail.models import OutboxMail
from ronda.worker import DRAIN_OUTBOX_TASK, celery_app

_MAIL_ID_NAMESPACE = UUID("b6f1c0de-5a47-4c1e-9d38-72e0a4f3c915")
_HAS_NEW_MAIL = "has_new_mail"
_INSERT_MAIL = (
    insert(OutboxMail).on_conflict_do_nothing(index_elements=["id"]).returning(OutboxMail.id)
)

_logger = structlog.get_logger()
_notification_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="outbox")
_is_notification_queued = Event()


def enqueue_mail(
    session: Session,
    *,
    key: str,
    recipient: str,
    content: MailContent,
    reply_to: str | None = None,
    attachment: MailAttachment | None = None,
    expires_at: datetime | None = None,
) -> UUID | None:
    """Queue a mail and return its id, or return None if `key` was already used.

    A mail that is still undelivered at `expires_at` is dropped.
    """
    session.info[_HAS_NEW_MAIL] = True
    return session.connection().scalar(
        _INSERT_MAIL,
        {
            "id": uuid5(_MAIL_ID_NAMESPACE, key),
            "key": key,
            "recipient": recipient,
            "reply_to": reply_to,
            "content": content.model_dump(),
            "attachment": attachment.model_dump() if attachment else None,
            "expires_at": expires_at,
        },
    )


@event.listens_for(Session, "after_commit")
def _schedule_worker_notification(session: Session) -> None:
    """Notify the worker from another thread, so that no request waits for the broker."""
    if session.in_nested_transaction() or not session.info.pop(_HAS_NEW_MAIL, False):
        return
    if not _is_notification_queued.is_set():
        _is_notification_queued.set()
        _notification_executor.submit(_notify_worker)


def _notify_worker() -> None:
    _is_notification_queued.clear()
    try:
        celery_app.send_task(DRAIN_OUTBOX_TASK, retry=False)
    except OperationalError as error:
        # The periodic drain delivers the mail once the broker is back.
        _logger.warning("broker_unavailable", error=str(error))
