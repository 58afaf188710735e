"""The table of photos, attachments and logos."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from ronda.database import Base

MediaKind = Literal["photo", "pdf", "logo"]


class MediaFile(Base):
    """A file that an operation named. Its owner, and so who may read it, never changes."""

    __tablename__ = "media_files"
    __table_args__ = (
        ForeignKeyConstraint(["company_id", "visit_id"], ["visits.company_id", "visits.id"]),
        ForeignKeyConstraint(
            ["company_id", "follow_up_id"], ["follow_ups.company_id", "follow_ups.id"]
        ),
        Index(None, "company_id", "visit_id"),
        Index(None, "received_at", postgresql_where=text("is_thumbnail_pending")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    visit_id: Mapped[UUID | None]
    """Null for a logo."""
    follow_up_id: Mapped[UUID | None]
    """Set for a photo of a follow-up's note."""
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    """The author of the operation, who alone may upload the content."""
    kind: Mapped[MediaKind]
    sha256: Mapped[str | None]
    """Null for a logo until its content arrives."""
    received_at: Mapped[datetime | None]
    is_thumbnail_pending: Mapped[bool] = mapped_column(server_default=false())
