"""Signing in, and changes to one's own account."""

from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from ronda.accounts.authentication import issue_token, revoke_user_tokens
from ronda.accounts.codes import redeem_code
from ronda.accounts.models import MailedCode, User
from ronda.accounts.passwords import hash_new_password, verify_secret
from ronda.accounts.schemas import Account, ProfileChanges, SessionResponse, UserRecord
from ronda.billing.entitlements import load_entitlement_record
from ronda.billing.orders import cancel_pending_order
from ronda.clock import get_current_time
from ronda.errors import ApiError
from ronda.forms.template_catalog import load_templates
from ronda.members.own_memberships import (
    leave_all_companies,
    load_own_memberships,
    mark_memberships_changed,
)
from ronda.rate_limits import RateLimit, count_attempt, reset_count
from ronda.sync.epoch import get_epoch

PASSWORD_ATTEMPT_LIMIT = RateLimit("password_attempts_per_email", 10, timedelta(minutes=15))


def load_account(session: Session, *, user: User) -> Account:
    memberships = load_own_memberships(session, user=user)
    return Account(
        user=UserRecord(
            id=user.id,
            email=user.email,
            display_name=user.display_name,
            language=user.language,
            is_email_verified=user.email_verified_at is not None,
        ),
        memberships=memberships.summaries,
        hidden_invitation_count=memberships.hidden_invitation_count,
        entitlement=load_entitlement_record(session, user_id=user.id),
        server_time=get_current_time(),
        epoch=get_epoch(session=session),
        templates_version=load_templates().version,
    )


def start_session(session: Session, *, user: User) -> SessionResponse:
    return SessionResponse(
        token=issue_token(session, user_id=user.id), account=load_account(session, user=user)
    )


def authenticate_user(session: Session, *, email: str, password: str) -> User:
    count_attempt(limit=PASSWORD_ATTEMPT_LIMIT, subject=email)
    # A concurrent reset waits for this lock, and so also revokes the token that this call leads to.
    user = session.scalar(select(User).where(User.email == email).with_for_update(read=True))
    if not verify_secret(password, user.password_hash if user else None) or user is None:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalidCredentials", "email or password is wrong.")
    reset_count(session, limit=PASSWORD_ATTEMPT_LIMIT, subject=email)
    return user


def _require_password(*, user: User, password: str) -> None:
    count_attempt(limit=PASSWORD_ATTEMPT_LIMIT, subject=user.email)
    if not verify_secret(password, user.password_hash):
        # Not 401, which tells the app that its session has ended.
        raise ApiError(HTTPStatus.FORBIDDEN, "invalidCredentials", "The password is wrong.")


def reset_password(session: Session, *, email: str, code: str, password: str) -> User:
    """Set the password of whoever proves the mailbox, and end all of their sessions."""
    # An unacceptable password is refused before it costs one of the code's attempts.
    password_hash = hash_new_password(password)
    user = redeem_code(session, email=email, purpose="reset", code=code)
    user.password_hash = password_hash
    revoke_user_tokens(session, user_id=user.id)
    reset_count(session, limit=PASSWORD_ATTEMPT_LIMIT, subject=email)
    return user


def change_password(
    session: Session, *, user: User, token: str, current_password: str, new_password: str
) -> None:
    """Replace the password, and end every session but the one of `token`."""
    # The lock keeps the old password from overriding a reset that commits in the meantime.
    session.refresh(user, with_for_update={"key_share": True})
    _require_password(user=user, password=current_password)
    user.password_hash = hash_new_password(new_password)
    revoke_user_tokens(session, user_id=user.id, except_token=token)


def update_profile(session: Session, *, user: User, changes: ProfileChanges) -> None:
    if changes.display_name is not None and changes.display_name != user.display_name:
        mark_memberships_changed(session, user=user)
        user.display_name = changes.display_name
    if changes.language is not None:
        user.language = changes.language


def delete_account(session: Session, *, user: User, password: str) -> None:
    """Erase the address and credentials. The name stays on the companies' records."""
    _require_password(user=user, password=password)
    leave_all_companies(session, user=user)
    cancel_pending_order(session, user_id=user.id)
    session.execute(delete(MailedCode).where(MailedCode.user_id == user.id))
    user.email = f"{user.id}@deleted.invalid"
    user.password_hash = None
    user.deleted_at = get_current_time()
    revoke_user_tokens(session, user_id=user.id)
