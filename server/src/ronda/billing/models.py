"""Tables of entitlements and orders."""

from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ronda.billing.schemas import PaidPlan, Plan
from ronda.clock import get_current_time
from ronda.database import Base


class Entitlement(Base):
    """Every user has one, and it covers all of that user's companies."""

    __tablename__ = "entitlements"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    plan: Mapped[Plan] = mapped_column(default="none")
    """The latest plan. It outlives `active_until`, so `none` means that the trial is unused."""
    active_until: Mapped[datetime | None]
    source: Mapped[str | None]
    """What granted the current plan: `trial`, `operator` or `order:<id>`."""


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "user_id", unique=True, postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    plan: Mapped[PaidPlan]
    price: Mapped[Decimal]
    currency: Mapped[str]
    status: Mapped[Literal["pending", "paid", "canceled"]] = mapped_column(default="pending")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
