"""The pull cursor. It holds positions only: what a caller may see never depends on it."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from ronda.schemas import MAX_DEVICE_TIME, DeviceTime

MAX_UUID = UUID(int=2**128 - 1)

_Counter = Annotated[int, Field(ge=0, lt=2**63)]


class Sweep(BaseModel):
    """A pass, source by source, over the rows that changed up to `target_counter`."""

    target_counter: _Counter
    source_index: _Counter = 0
    last_counter: _Counter
    last_id: UUID = MAX_UUID


class Backfill(BaseModel):
    """A pass, newest first, over the visits that have not changed since `max_counter`."""

    max_counter: _Counter
    last_submitted_at: DeviceTime = MAX_DEVICE_TIME
    last_id: UUID = MAX_UUID


class Cursor(BaseModel):
    scope: UUID
    """A digest of the epoch and of the caller's visibility. The cursor is valid while it holds."""
    delivered_counter: _Counter = 0
    sweep: Sweep | None = None
    backfill: Backfill | None = None


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json(exclude_defaults=True).encode()).decode()


def decode_cursor(encoded_cursor: str) -> Cursor | None:
    """Return None for text that `encode_cursor` did not produce."""
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(encoded_cursor))
    except ValueError:
        return None
