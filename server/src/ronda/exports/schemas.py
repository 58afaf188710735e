"""The request for an export."""

from typing import Literal
from uuid import UUID

from ronda.schemas import ApiModel, DeviceTime, Language


class ExportFilter(ApiModel):
    """Each value that is set narrows the visits. Voided visits are never exported."""

    user_id: UUID | None = None
    form_id: UUID | None = None
    customer_id: UUID | None = None
    site_id: UUID | None = None
    submitted_from: DeviceTime | None = None
    """Inclusive."""
    submitted_before: DeviceTime | None = None
    """Exclusive."""
    has_bad_result: bool | None = None


class ExportRequest(ApiModel):
    filter: ExportFilter
    language: Language
    destination: Literal["download", "mail"]
    """`mail` also sends the workbook to the caller's own address."""
