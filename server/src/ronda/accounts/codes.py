"""Six-digit codes, which prove that a user can read their mailbox."""

import re
import secrets
from datetime import timedelta
from http import HTTPStatus
from uuid import uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ronda.accounts.mails import build_code_mail
from ronda.accounts.models import CodePurpose, MailedCode, User
from ronda.accounts.passwords import hash_secret, verify_secret
from ronda.accounts.users import find_user
from ronda.clock import get_current_time
from ronda.database import open_transaction
from ronda.errors import ApiError
from ronda.imports.placeholders import claim_imported_visits
from ronda.mail.outbox import enqueue_mail
from ronda.rate_limits import RateLimit, count_action

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5
CODE_REQUEST_LIMITS = (
    RateLimit("hourly_codes_per_email", 5, timedelta(hours=1)),
    RateLimit("daily_codes_per_email", 15, timedelta(days=1)),
)


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY, "invalidCode", "code is wrong, expired or used."
        )


def send_code(session: Session, *, email: str, purpose: CodePurpose) -> None:
    """Mail a code that replaces the previous one. An unknown `email` is silently ignored."""
    for limit in CODE_REQUEST_LIMITS:
        count_action(session, limit=limit, subject=email)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    # Hashing precedes the lookup, so that an unknown address takes as long as a known one.
    values = {"code_hash": hash_secret(code), "attempt_count": 0, "expires_at": expires_at}
    user = find_user(session, email=email)
    if user is None:
        return
    session.execute(
        insert(MailedCode)
        .values(user_id=user.id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    content = build_code_mail(
        language=user.language, purpose=purpose, code=code, lifetime_minutes=CODE_LIFETIME_MINUTES
    )
    enqueue_mail(
        session, key=f"code:{uuid4()}", recipient=email, content=content, expires_at=expires_at
    )


def _count_code_attempt(*, email: str, purpose: CodePurpose) -> str | None:
    """Use up one attempt, even if the request then fails, and return the usable code's hash."""
    with open_transaction() as session:
        return session.scalar(
            update(MailedCode)
            .where(
                MailedCode.user_id == select(User.id).where(User.email == email).scalar_subquery(),
                MailedCode.purpose == purpose,
                MailedCode.attempt_count < MAX_CODE_ATTEMPTS,
                MailedCode.expires_at > get_current_time(),
            )
            .values(attempt_count=MailedCode.attempt_count + 1)
            .returning(MailedCode.code_hash)
        )


def redeem_code(session: Session, *, email: str, purpose: CodePurpose, code: str) -> User:
    """Consume `code`, mark the address as verified and return its user."""
    digits = re.sub(r"[^0-9]", "", code)
    if len(digits) != CODE_LENGTH:
        raise InvalidCodeError
    code_hash = _count_code_attempt(email=email, purpose=purpose)
    if not verify_secret(digits, code_hash):
        raise InvalidCodeError
    # Of two concurrent requests with the right code, only one deletes the row.
    user_id = session.scalar(
        delete(MailedCode).where(MailedCode.code_hash == code_hash).returning(MailedCode.user_id)
    )
    if user_id is None:
        raise InvalidCodeError
    user = session.get_one(User, user_id)
    user.email_verified_at = get_current_time()
    claim_imported_visits(session, user=user)
    return user
