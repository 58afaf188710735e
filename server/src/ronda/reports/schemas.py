"""Requests for reports, and the payloads and records of those sent to customers."""

from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, EmailStr, Field

from ronda.schemas import ApiModel, Language, LongText

MAX_FOLLOW_UP_COUNT = 500

DeliveryState = Literal["waitingForPhotos", "sending", "sent", "refused"]


class ReportOptions(ApiModel):
    language: Language
    includes_notes: bool


class VisitReportRequest(ReportOptions):
    visit_id: UUID


class FollowUpReportRequest(ReportOptions):
    follow_up_ids: list[UUID] = Field(min_length=1, max_length=MAX_FOLLOW_UP_COUNT)


class ReportSendPayload(VisitReportRequest):
    delivery_id: UUID
    recipient_email: EmailStr
    message: LongText
    waits_for_photos: bool


class ReportDeliveryRecord(ApiModel):
    id: UUID
    visit_id: UUID
    sent_by: UUID
    recipient_email: str
    revision: int
    state: DeliveryState
    refusal_reason: str | None
    """Why the mail was refused. Null when the report could not be made."""
    requested_at: AwareDatetime
    sent_at: AwareDatetime | None
