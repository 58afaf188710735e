"""The outbox table."""

from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ronda.clock import get_current_time
from ronda.database import Base

MailState = Literal["pending", "sent", "refused", "expired"]


class OutboxMail(Base):
    """One mail to one recipient. The row outlives delivery, so that its key stays taken."""

    __tablename__ = "outbox_mails"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("state = 'pending'")),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    """Derived from `key`. It is also the Message-ID, which is thus the same on every attempt."""
    key: Mapped[str]
    recipient: Mapped[str]
    reply_to: Mapped[str | None]
    content: Mapped[dict[str, Any] | None]
    """A `MailContent`. Erased when the mail leaves the pending state, since it may hold a code."""
    attachment: Mapped[dict[str, Any] | None]
    """A `MailAttachment`."""
    state: Mapped[MailState] = mapped_column(default="pending")
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
