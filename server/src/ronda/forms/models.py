"""Tables of forms and their published versions."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from ronda.sync.models import (
    PulledRow,
    build_company_foreign_key,
    build_member_foreign_key,
    build_pull_index,
)


class Form(PulledRow):
    __tablename__ = "forms"
    __table_args__ = (build_pull_index(),)

    template_key: Mapped[str | None]
    current_version: Mapped[int]
    is_archived: Mapped[bool]


class FormVersion(PulledRow):
    """Immutable and never deleted."""

    __tablename__ = "form_versions"
    __table_args__ = (
        build_company_foreign_key("form_id", "forms"),
        build_member_foreign_key("published_by"),
        UniqueConstraint("company_id", "form_id", "version"),
        build_pull_index(),
    )

    form_id: Mapped[UUID]
    version: Mapped[int]
    definition: Mapped[dict[str, Any]]
    """A `FormDefinition`."""
    published_at: Mapped[datetime]
    published_by: Mapped[UUID]
