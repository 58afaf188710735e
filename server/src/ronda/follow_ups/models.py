"""Tables of follow-ups and their threads."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ronda.follow_ups.schemas import FollowUpNoteKind, FollowUpState
from ronda.sync.models import (
    CompanyRow,
    EditableRow,
    build_company_foreign_key,
    build_member_foreign_key,
    build_pull_index,
)


class FollowUp(EditableRow):
    __tablename__ = "follow_ups"
    __table_args__ = (
        build_company_foreign_key("visit_id", "visits"),
        build_member_foreign_key("assignee_id"),
        build_pull_index(),
        Index(None, "company_id", "visit_id"),
        Index(None, "company_id", "assignee_id"),
    )

    visit_id: Mapped[UUID]
    field_id: Mapped[str]
    instance_id: Mapped[UUID | None]
    state: Mapped[FollowUpState]
    assignee_id: Mapped[UUID | None]
    former_assignee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    """The users whose phones may still hold this follow-up and its visit."""
    due_date: Mapped[date | None]
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    received_media_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")


class FollowUpNote(CompanyRow):
    __tablename__ = "follow_up_notes"
    __table_args__ = (
        build_company_foreign_key("follow_up_id", "follow_ups"),
        build_member_foreign_key("user_id"),
        Index(None, "company_id", "follow_up_id"),
    )

    follow_up_id: Mapped[UUID]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    """Orders the thread by arrival, which no device's clock can disturb."""
    user_id: Mapped[UUID]
    kind: Mapped[FollowUpNoteKind]
    text: Mapped[str | None]
    is_applied: Mapped[bool]
    photos: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    """A list of `Photo`."""
    created_at: Mapped[datetime]
