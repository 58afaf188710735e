"""The table of memberships, which also holds invitations and join requests."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from ronda.clock import get_current_time
from ronda.database import Base
from ronda.members.schemas import MembershipStatus, Role


class Membership(Base):
    """Rows are never deleted, so that a company's records keep their author's name."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("company_id", "user_id"),
        Index(None, "company_id", "change_counter"),
        Index(
            None,
            "invited_email",
            "company_id",
            unique=True,
            postgresql_where=text("status = 'invited'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    """Null for an invitation that nobody has accepted."""
    invited_email: Mapped[str | None]
    """The address that an invitation went to. Cleared when the invitation is accepted."""
    role: Mapped[Role]
    has_field_role: Mapped[bool] = mapped_column(default=False)
    """Lets an admin or manager log visits."""
    status: Mapped[MembershipStatus]
    field_access_ended_at: Mapped[datetime | None]
    """When the member last lost `logVisits`. Null while they have it, or if they never did."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    change_counter: Mapped[int] = mapped_column(BigInteger)
