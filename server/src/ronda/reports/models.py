"""The table of reports sent to customers."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ronda.reports.schemas import DeliveryState
from ronda.sync.models import CompanyRow, build_company_foreign_key, build_member_foreign_key


class ReportDelivery(CompanyRow):
    """Phones pull it inside its visit, so each change moves the visit's `change_counter`."""

    __tablename__ = "report_deliveries"
    __table_args__ = (
        build_company_foreign_key("visit_id", "visits"),
        build_member_foreign_key("sent_by"),
        Index(None, "company_id", "visit_id"),
        Index(None, "state", postgresql_where=text("state IN ('waitingForPhotos', 'sending')")),
    )

    visit_id: Mapped[UUID]
    sent_by: Mapped[UUID]
    recipient_email: Mapped[str]
    payload: Mapped[dict[str, Any]]
    """The `ReportSendPayload`."""
    revision: Mapped[int]
    state: Mapped[DeliveryState]
    refusal_reason: Mapped[str | None]
    requested_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    checked_counter: Mapped[int] = mapped_column(BigInteger)
    """The visit's `change_counter` when its photos were last checked."""
    job_id: Mapped[UUID | None]
    """No foreign key, because jobs expire."""
    mail_id: Mapped[UUID | None] = mapped_column(ForeignKey("outbox_mails.id"))
