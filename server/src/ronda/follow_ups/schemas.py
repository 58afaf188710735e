"""Operation payloads and pulled records of follow-ups."""

from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field
from typing_extensions import TypeAliasType

from ronda.media.schemas import Photo
from ronda.schemas import ApiModel, DeviceTime, LongText, RevisionNumber

MAX_NOTE_PHOTO_COUNT = 30

FollowUpState = TypeAliasType("FollowUpState", Literal["open", "in_progress", "closed"])
FollowUpNoteKind = Literal[
    "note", "state", "assigneeId", "dueDate", "answerTurnedGood", "answerTurnedBad"
]


class FollowUpChanges(ApiModel):
    """Only the keys that are present change."""

    state: FollowUpState = "open"
    assignee_id: UUID | None = None
    due_date: date | None = None


class FollowUpEditPayload(ApiModel):
    follow_up_id: UUID
    visit_id: UUID
    base_revision: RevisionNumber
    edited_at: DeviceTime
    changes: FollowUpChanges


class FollowUpNotePayload(ApiModel):
    note_id: UUID
    follow_up_id: UUID
    visit_id: UUID
    text: LongText
    photos: list[Photo] = Field(max_length=MAX_NOTE_PHOTO_COUNT, fail_fast=True)
    created_at: DeviceTime


class FollowUpNoteRecord(ApiModel):
    """One entry of a follow-up's thread: a person's note or a recorded change."""

    id: UUID
    user_id: UUID
    kind: FollowUpNoteKind
    text: str | None
    """A note's text, or the new state, assignee id or due date."""
    is_applied: bool
    """False for a change that lost to a later edit."""
    photos: list[Photo]
    created_at: AwareDatetime


class FollowUpRecord(ApiModel):
    id: UUID
    """UUIDv5 of the answer key, with the visit id as the namespace."""
    visit_id: UUID
    field_id: str
    instance_id: UUID | None
    state: FollowUpState
    assignee_id: UUID | None
    due_date: date | None
    revision: int
    created_at: AwareDatetime
    closed_at: AwareDatetime | None
    notes: list[FollowUpNoteRecord]
    received_media_ids: list[UUID]
