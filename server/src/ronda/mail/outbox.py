"""Queues mail in the caller's transaction."""

from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ronda.mail.content import MailAttachment, MailContent
from ronda.mail.models import OutboxMail
from ronda.task_notifications import send_task_after_commit
from ronda.worker import DRAIN_OUTBOX_TASK

_MAIL_ID_NAMESPACE = UUID("b6f1c0de-5a47-4c1e-9d38-72e0a4f3c915")
_INSERT_MAIL = (
    insert(OutboxMail).on_conflict_do_nothing(index_elements=["id"]).returning(OutboxMail.id)
)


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
    send_task_after_commit(session, DRAIN_OUTBOX_TASK)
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
