"""Delivers the outbox by SMTP, one mail per transaction."""

import asyncio
from datetime import timedelta

import aiosmtplib
import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from ronda.clock import get_current_time
from ronda.database import open_transaction
from ronda.mail.message import MissingAttachmentError, build_message
from ronda.mail.models import OutboxMail
from ronda.settings import get_settings

SMTP_TIMEOUT_SECONDS = 60
RETRY_DELAY_STEP = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=15)

_logger = structlog.get_logger()


def _send_mail(mail: OutboxMail) -> None:
    settings = get_settings()
    asyncio.run(
        aiosmtplib.send(
            build_message(mail),
            recipients=[mail.recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    )


def _find_refusal_reason(error: Exception) -> str | None:
    """Return why this one mail can never be delivered, or None if a retry may succeed.

    A refused login or sender is the operator's to fix, so it only delays the mail.
    """
    match error:
        case aiosmtplib.SMTPRecipientsRefused():
            return _find_refusal_reason(error.recipients[0])
        case aiosmtplib.SMTPRecipientRefused() | aiosmtplib.SMTPDataError():
            is_permanent = error.code >= 500 and error.code != aiosmtplib.SMTPStatus.access_denied
            return f"{error.code} {error.message}" if is_permanent else None
        case aiosmtplib.SMTPNotSupported():
            return error.message
        case MissingAttachmentError():
            return str(error)
        case _:
            return None


def _record_failure(mail: OutboxMail, error: Exception) -> None:
    refusal_reason = _find_refusal_reason(error)
    if refusal_reason is None:
        mail.last_error = f"{type(error).__name__}: {error}"
        retry_delay = min(RETRY_DELAY_STEP * mail.attempt_count, MAX_RETRY_DELAY)
        mail.next_attempt_at = get_current_time() + retry_delay
    else:
        mail.last_error = refusal_reason
        mail.state = "refused"
        mail.content = None
    _logger.warning("mail_not_sent", mail_id=mail.id, state=mail.state, error=mail.last_error)


def _record_success(mail: OutboxMail) -> None:
    mail.state = "sent"
    mail.sent_at = get_current_time()
    mail.content = None
    mail.last_error = None
    _logger.info("mail_sent", mail_id=mail.id)


def _deliver_next_mail(session: Session) -> bool:
    """Attempt the oldest due mail that no other worker holds. Return whether to continue."""
    mail = session.scalar(
        select(OutboxMail)
        .where(OutboxMail.state == "pending", OutboxMail.next_attempt_at <= get_current_time())
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail is None:
        return False
    if mail.expires_at is not None and mail.expires_at <= get_current_time():
        mail.state = "expired"
        mail.content = None
        return True
    mail.attempt_count += 1
    try:
        _send_mail(mail)
    except Exception as error:
        # Any failure is recorded on its row, so that one bad mail never blocks the others.
        _record_failure(mail, error)
        return not isinstance(error, aiosmtplib.SMTPConnectError)
    _record_success(mail)
    return True


def deliver_due_mail() -> None:
    """Deliver mail until none is due or the SMTP server is unreachable."""
    should_continue = True
    while should_continue:
        with open_transaction() as session:
            should_continue = _deliver_next_mail(session)
