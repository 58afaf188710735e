"""Requests, operation payloads and pulled records of companies."""

from uuid import UUID

from pydantic import EmailStr, Field

from ronda.schemas import ApiModel, Language, Name, ShortText


class CompanyChanges(ApiModel):
    """Only the keys that are present change."""

    name: Name = ""
    phone: ShortText | None = None
    logo_media_id: UUID | None = None
    default_language: Language = "en"
    time_zone: ShortText = "UTC"
    follow_up_emails: list[EmailStr] = Field(default=[], max_length=50)
    crew_sees_all_visits: bool = False


class CompanyEditPayload(ApiModel):
    changes: CompanyChanges


class CompanyRecord(ApiModel):
    id: UUID
    name: str
    phone: str | None
    logo_media_id: UUID | None
    default_language: Language
    time_zone: str
    crew_sees_all_visits: bool
    join_code: str | None
    """Null unless the caller is an admin."""
    follow_up_emails: list[str]
    """Empty unless the caller is an admin."""
