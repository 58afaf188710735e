"""The table of companies."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from ronda.clock import get_current_time
from ronda.database import Base
from ronda.schemas import Language


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    phone: Mapped[str | None]
    logo_media_id: Mapped[UUID | None]
    default_language: Mapped[Language]
    time_zone: Mapped[str]
    join_code: Mapped[str] = mapped_column(unique=True)
    follow_up_emails: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    crew_sees_all_visits: Mapped[bool] = mapped_column(default=False)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    change_counter: Mapped[int] = mapped_column(BigInteger, default=1)
    """Incremented by every write to the company's data."""
    record_change_counter: Mapped[int] = mapped_column(BigInteger, default=1)
    """The value of `change_counter` when this row's own columns last changed."""
