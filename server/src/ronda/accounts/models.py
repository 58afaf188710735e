"""Tables of users and their credentials."""

from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ronda.clock import get_current_time
from ronda.database import Base
from ronda.schemas import Language

CodePurpose = Literal["reset", "verification"]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    """Lowercase."""
    display_name: Mapped[str]
    language: Mapped[Language]
    password_hash: Mapped[str | None]
    """Null for a deleted user, and for an imported one until the first reset."""
    email_verified_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]


class SessionToken(Base):
    __tablename__ = "session_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class MailedCode(Base):
    """A user's current six-digit code for one purpose."""

    __tablename__ = "mailed_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
