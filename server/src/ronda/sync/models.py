"""The tables of the sync protocol, and the base classes of the records that it carries."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from ronda.clock import get_current_time
from ronda.database import Base


class CompanyRow(Base):
    """Ids come from phones, so an id is unique, and has a meaning, only within its company."""

    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


class PulledRow(CompanyRow):
    __abstract__ = True

    change_counter: Mapped[int] = mapped_column(BigInteger)
    """The company's counter when the pulled record last changed."""


class EditableRow(PulledRow):
    __abstract__ = True

    revision: Mapped[int] = mapped_column(server_default="1")
    last_writes: Mapped[dict[str, Any]] = mapped_column(server_default="{}")
    """A `WriteStamp` for each target that an edit has changed."""


def build_company_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Reference a row of `table_name` in the same company."""
    return ForeignKeyConstraint(
        ["company_id", column_name], [f"{table_name}.company_id", f"{table_name}.id"]
    )


def build_member_foreign_key(column_name: str) -> ForeignKeyConstraint:
    """Reference a user who has, or had, a membership of the same company."""
    return ForeignKeyConstraint(
        ["company_id", column_name], ["memberships.company_id", "memberships.user_id"]
    )


def build_pull_index() -> Index:
    return Index(None, "company_id", "change_counter", "id")


class AppliedOperation(Base):
    """Marks an operation as applied, so that its replay changes nothing."""

    __tablename__ = "applied_operations"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    operation_id: Mapped[UUID] = mapped_column(primary_key=True)


class Epoch(Base):
    """One restore from backup."""

    __tablename__ = "epochs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
