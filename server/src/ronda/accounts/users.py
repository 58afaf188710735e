"""Creates and finds users."""

from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ronda.accounts.models import User
from ronda.billing.models import Entitlement
from ronda.errors import ApiError
from ronda.schemas import Language


def find_user(session: Session, *, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def create_user(
    session: Session,
    *,
    email: str,
    display_name: str,
    language: Language,
    password_hash: str | None,
) -> User:
    """Create a user with no plan. Without `password_hash`, only a reset opens the account."""
    user = session.scalar(
        insert(User)
        .values(
            email=email, display_name=display_name, language=language, password_hash=password_hash
        )
        .on_conflict_do_nothing(index_elements=["email"])
        .returning(User)
    )
    if user is None:
        raise ApiError(HTTPStatus.CONFLICT, "emailTaken", "email already has an account.")
    session.execute(insert(Entitlement).values(user_id=user.id))
    return user
