"""Session tokens, and the dependencies that authenticate a request."""

import hashlib
import secrets
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Connection, bindparam, delete, func, select, update
from sqlalchemy.orm import Session

from ronda.accounts.models import SessionToken, User
from ronda.clock import get_current_time
from ronda.database import DatabaseSession
from ronda.errors import ApiError

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_RENEWAL_INTERVAL = timedelta(days=1)

SELECT_TOKEN_OWNER = select(SessionToken.user_id).where(
    SessionToken.token_hash == bindparam("token_hash"), SessionToken.expires_at > func.now()
)
_RENEW_TOKEN = update(SessionToken).where(
    SessionToken.token_hash == bindparam("renewed_hash"),
    SessionToken.expires_at < bindparam("stale_before"),
)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def issue_token(session: Session, *, user_id: UUID) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + TOKEN_LIFETIME
    session.add(SessionToken(token_hash=hash_token(token), user_id=user_id, expires_at=expires_at))
    return token


def renew_token(session: Session, *, token: str) -> None:
    """Restart the token's lifetime, writing at most once per `TOKEN_RENEWAL_INTERVAL`."""
    expires_at = get_current_time() + TOKEN_LIFETIME
    parameters = {
        "renewed_hash": hash_token(token),
        "stale_before": expires_at - TOKEN_RENEWAL_INTERVAL,
        "expires_at": expires_at,
    }
    session.connection().execute(_RENEW_TOKEN, parameters)


def revoke_token(session: Session, *, token: str) -> None:
    session.execute(delete(SessionToken).where(SessionToken.token_hash == hash_token(token)))


def revoke_user_tokens(session: Session, *, user_id: UUID, except_token: str | None = None) -> None:
    statement = delete(SessionToken).where(SessionToken.user_id == user_id)
    if except_token is not None:
        statement = statement.where(SessionToken.token_hash != hash_token(except_token))
    session.execute(statement)


async def read_bearer_token(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> str:
    if credentials is None:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED,
            "unauthenticated",
            "The Authorization header has no bearer token.",
        )
    return credentials.credentials


BearerToken = Annotated[str, Depends(read_bearer_token)]


def require_token_owner(connection: Connection, token: str) -> UUID:
    """Return the id of the token's user, with one primary key lookup."""
    user_id = connection.scalar(SELECT_TOKEN_OWNER, {"token_hash": hash_token(token)})
    if user_id is None:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, "unauthenticated", "The bearer token is unknown or expired."
        )
    return user_id


def authenticate_token(token: BearerToken, session: DatabaseSession) -> UUID:
    return require_token_owner(session.connection(), token)


CurrentUserId = Annotated[UUID, Depends(authenticate_token)]


def load_current_user(user_id: CurrentUserId, session: DatabaseSession) -> User:
    return session.get_one(User, user_id)


CurrentUser = Annotated[User, Depends(load_current_user)]
