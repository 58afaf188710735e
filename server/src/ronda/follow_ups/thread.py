"""Changes a follow-up and records each change in its thread."""

from collections.abc import Mapping
from datetime import datetime
from uuid import uuid4

from ronda.follow_ups.models import FollowUp, FollowUpNote
from ronda.follow_ups.schemas import FollowUpNoteKind
from ronda.sync.context import OperationContext
from ronda.sync.merge import merge_attributes

_NOTE_KINDS: dict[str, FollowUpNoteKind] = {
    "state": "state",
    "assignee_id": "assigneeId",
    "due_date": "dueDate",
}


def merge_follow_up_values(
    context: OperationContext,
    *,
    follow_up: FollowUp,
    values: Mapping[str, object],
    base_revision: int,
    device_time: datetime,
) -> None:
    outcomes = merge_attributes(
        context, row=follow_up, values=values, base_revision=base_revision, device_time=device_time
    )
    for name, outcome in outcomes.items():
        record_event(
            context,
            follow_up=follow_up,
            kind=_NOTE_KINDS[name],
            device_time=device_time,
            text=None if values[name] is None else str(values[name]),
            is_applied=outcome.is_applied,
        )
    if follow_up.state != "closed":
        follow_up.closed_at = None
    elif follow_up.closed_at is None:
        follow_up.closed_at = context.correct_device_time(device_time)


def record_event(
    context: OperationContext,
    *,
    follow_up: FollowUp,
    kind: FollowUpNoteKind,
    device_time: datetime,
    text: str | None = None,
    is_applied: bool = True,
) -> None:
    follow_up.change_counter = context.change_counter
    context.session.add(
        FollowUpNote(
            company_id=context.company_id,
            id=uuid4(),
            follow_up_id=follow_up.id,
            user_id=context.user_id,
            kind=kind,
            text=text,
            is_applied=is_applied,
            created_at=context.correct_device_time(device_time),
        )
    )
