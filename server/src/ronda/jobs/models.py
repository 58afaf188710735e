"""The table of jobs."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ronda.clock import get_current_time
from ronda.jobs.schemas import JobKind, JobState
from ronda.members.schemas import Permission
from ronda.sync.models import CompanyRow, build_member_foreign_key

_PERMISSIONS: dict[JobKind, Permission | None] = {
    "visitReport": None,
    "followUpReport": "viewFollowUps",
    "reportDelivery": "sendReports",
    "export": "exportVisits",
}


class Job(CompanyRow):
    """One user's request for one generated file."""

    __tablename__ = "jobs"
    __table_args__ = (
        build_member_foreign_key("user_id"),
        Index(None, "next_attempt_at", postgresql_where=text("state = 'pending'")),
    )

    user_id: Mapped[UUID]
    kind: Mapped[JobKind]
    parameters: Mapped[dict[str, Any]]
    state: Mapped[JobState] = mapped_column(default="pending")
    progress: Mapped[float] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    """While a worker runs the job, this is the end of its lease."""
    finished_at: Mapped[datetime | None]
    file_name: Mapped[str | None]
    media_type: Mapped[str | None]

    @property
    def storage_key(self) -> str:
        return f"generated/{self.company_id}/{self.id}"

    @property
    def permission(self) -> Permission | None:
        """What the user needs, besides a membership, when the job runs and at download."""
        return _PERMISSIONS[self.kind]
