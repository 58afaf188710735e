"""Tables of visits and their history."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ronda.database import Base
from ronda.sync.models import (
    EditableRow,
    build_company_foreign_key,
    build_member_foreign_key,
    build_pull_index,
)
from ronda.visits.schemas import VisitFlag


class Visit(EditableRow):
    __tablename__ = "visits"
    __table_args__ = (
        build_company_foreign_key("form_version_id", "form_versions"),
        build_company_foreign_key("customer_id", "customers"),
        build_company_foreign_key("site_id", "sites"),
        build_member_foreign_key("user_id"),
        build_pull_index(),
        Index(None, "company_id", "submitted_at", "id"),
        Index(None, "company_id", "id", postgresql_where=text("void_reason IS NOT NULL")),
    )

    form_id: Mapped[UUID]
    """A copy of the form version's `form_id`."""
    form_version_id: Mapped[UUID]
    user_id: Mapped[UUID]
    customer_id: Mapped[UUID | None]
    site_id: Mapped[UUID | None]
    work_order: Mapped[str | None]
    started_at: Mapped[datetime]
    submitted_at: Mapped[datetime]
    received_at: Mapped[datetime]
    clock_offset_seconds: Mapped[int] = mapped_column(BigInteger, server_default="0")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    gps_accuracy_m: Mapped[float | None]
    bad_result_count: Mapped[int]
    flags: Mapped[list[VisitFlag]] = mapped_column(ARRAY(Text))
    void_reason: Mapped[str | None]
    content: Mapped[dict[str, Any]]
    """A `VisitContent`."""
    received_media_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")


class VisitRevision(Base):
    """One edit; never updated. The submission, revision 1, is described by the visit's own row."""

    __tablename__ = "visit_revisions"
    __table_args__ = (
        build_company_foreign_key("visit_id", "visits"),
        build_member_foreign_key("edited_by"),
    )

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    visit_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(primary_key=True)
    edited_by: Mapped[UUID]
    edited_at: Mapped[datetime]
    """Corrected by the clock offset."""
    received_at: Mapped[datetime]
    clock_offset_seconds: Mapped[int] = mapped_column(BigInteger)
    entries: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    """A list of `RevisionEntry`."""
