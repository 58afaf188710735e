"""Operation payloads and pulled records of visits."""

from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field
from typing_extensions import TypeAliasType

from ronda.reports.schemas import ReportDeliveryRecord
from ronda.schemas import ApiModel, DeviceTime, Latitude, Longitude, RevisionNumber, ShortText
from ronda.visits.changes import VisitChange
from ronda.visits.content import MAX_ANSWER_COUNT, VisitContent

VisitFlag = TypeAliasType(
    "VisitFlag",
    Literal["archivedForm", "incomplete", "accessEnded", "clockSkew", "imported", "dateOnly"],
)


class VisitSubmitPayload(ApiModel):
    visit_id: UUID
    form_version_id: UUID
    customer_id: UUID | None
    site_id: UUID | None
    work_order: ShortText | None
    started_at: DeviceTime
    submitted_at: DeviceTime
    lat: Latitude | None
    lng: Longitude | None
    gps_accuracy_m: float | None = Field(ge=0)
    content: VisitContent


class VisitEditPayload(ApiModel):
    visit_id: UUID
    base_revision: RevisionNumber
    edited_at: DeviceTime
    changes: list[VisitChange] = Field(min_length=1, max_length=MAX_ANSWER_COUNT, fail_fast=True)


class RevisionEntry(ApiModel):
    """One target's state before and after an edit."""

    before: VisitChange
    after: VisitChange
    is_applied: bool
    """False when a later edit had already set this target."""
    conflicting_user_id: UUID | None
    """The author of the concurrent edit of the same target, whichever of the two won."""


class VisitRevisionRecord(ApiModel):
    """Revision 1 is the submission and has no entries."""

    revision: int
    edited_by: UUID
    edited_at: AwareDatetime
    received_at: AwareDatetime
    clock_offset_seconds: int
    """The server's clock minus the device's when the operation was sent."""
    entries: list[RevisionEntry]


class VisitRecord(ApiModel):
    id: UUID
    form_id: UUID
    form_version_id: UUID
    user_id: UUID
    customer_id: UUID | None
    site_id: UUID | None
    work_order: str | None
    started_at: AwareDatetime
    submitted_at: AwareDatetime
    received_at: AwareDatetime
    lat: float | None
    lng: float | None
    gps_accuracy_m: float | None
    revision: int
    bad_result_count: int
    flags: list[VisitFlag]
    void_reason: str | None
    content: VisitContent
    received_media_ids: list[UUID]
    revisions: list[VisitRevisionRecord]
    report_deliveries: list[ReportDeliveryRecord]
