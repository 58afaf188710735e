"""Tables of customers and their sites."""

from uuid import UUID

from sqlalchemy.orm import Mapped

from ronda.sync.models import EditableRow, build_company_foreign_key, build_pull_index


class MergeableRow(EditableRow):
    __abstract__ = True

    merged_into_id: Mapped[UUID | None]
    """The row that replaced this duplicate. That row is never itself merged."""


class Customer(MergeableRow):
    __tablename__ = "customers"
    __table_args__ = (build_company_foreign_key("merged_into_id", "customers"), build_pull_index())

    name: Mapped[str]
    contact_name: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]


class Site(MergeableRow):
    __tablename__ = "sites"
    __table_args__ = (
        build_company_foreign_key("customer_id", "customers"),
        build_company_foreign_key("merged_into_id", "sites"),
        build_pull_index(),
    )

    customer_id: Mapped[UUID]
    name: Mapped[str]
    address: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
