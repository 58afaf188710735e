"""Requests, operation payloads and pulled records of companies."""

from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from ronda.schemas import ApiModel, EmailAddress, Language, Name, ShortText

_list_time_zones = cache(available_timezones)


def _validate_time_zone(name: str) -> str:
    if name not in _list_time_zones():
        raise ValueError("Expected an IANA time zone name, such as America/Chicago")
    return name


TimeZoneName = Annotated[ShortText, AfterValidator(_validate_time_zone)]


class CompanyCreateRequest(ApiModel):
    id: UUID
    """Chosen by the client, so that a repeated request creates one company."""
    name: Name
    default_language: Language
    time_zone: TimeZoneName


class JoinCodeResponse(ApiModel):
    join_code: str


class CompanyChanges(ApiModel):
    """Only the keys that are present change."""

    name: Name = ""
    phone: ShortText | None = None
    logo_media_id: UUID | None = None
    default_language: Language = "en"
    time_zone: TimeZoneName = "UTC"
    follow_up_emails: list[EmailAddress] = Field(default=[], max_length=50)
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
