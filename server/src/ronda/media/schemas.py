"""Metadata of photos and attachments. It travels with a visit; the bytes follow by POST /media."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from ronda.schemas import ApiModel, DeviceTime, Latitude, Longitude, ShortText

MAX_PHOTO_BYTES = 2 * 1024 * 1024
MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024

Sha256 = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]


class MarkupPoint(ApiModel):
    """A position as fractions of the upright photo's width and height."""

    x: float = Field(ge=0, le=1)
    y: float = Field(ge=0, le=1)


class MarkupShape(ApiModel):
    kind: Literal["arrow", "circle", "pen", "text"]
    color: Literal["red", "yellow", "blue", "white"]
    points: list[MarkupPoint] = Field(min_length=1, max_length=500, fail_fast=True)
    """Arrow: tail and head. Circle: opposite corners. Pen: the path. Text: its center."""
    text: ShortText = ""


class Photo(ApiModel):
    id: UUID
    """The media id."""
    sha256: Sha256
    size_bytes: int = Field(gt=0, le=MAX_PHOTO_BYTES)
    width: int = Field(gt=0, le=20_000)
    height: int = Field(gt=0, le=20_000)
    taken_at: DeviceTime
    lat: Latitude | None
    lng: Longitude | None
    source: Literal["camera", "library"]
    caption: ShortText
    markup: list[MarkupShape] = Field(max_length=100, fail_fast=True)


class UploadResponse(ApiModel):
    remote_key: str
