"""Operation payloads and pulled records of reports sent to customers."""

from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, EmailStr

from ronda.schemas import ApiModel, Language, LongText


class ReportSendPayload(ApiModel):
    delivery_id: UUID
    visit_id: UUID
    recipient_email: EmailStr
    message: LongText
    language: Language
    includes_notes: bool
    waits_for_photos: bool


class ReportDeliveryRecord(ApiModel):
    id: UUID
    visit_id: UUID
    sent_by: UUID
    recipient_email: str
    revision: int
    state: Literal["waitingForPhotos", "sending", "sent", "refused"]
    refusal_reason: str | None
    requested_at: AwareDatetime
    sent_at: AwareDatetime | None
