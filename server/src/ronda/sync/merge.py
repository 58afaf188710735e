"""The one rule that merges edits of visits, follow-ups, customers and sites, value by value."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import BaseModel

from ronda.sync.context import OperationContext
from ronda.sync.epoch import find_restore_time
from ronda.sync.models import EditableRow

# The base of an edit whose author never saw the record, so that only edit times decide.
UNSEEN_BASE_REVISION = 0
_FIRST_REVISION = 1


class WriteStamp(BaseModel):
    """Identifies the edit that last wrote a target."""

    revision: int
    user_id: UUID
    device_id: UUID
    edited_at: datetime


class MergeOutcome(NamedTuple):
    is_applied: bool
    conflicting_user_id: UUID | None


@dataclass(slots=True)
class RecordEdit:
    """One edit of one record. Merging updates `last_writes`, which the caller then stores."""

    stamp: WriteStamp
    base_revision: int
    is_base_reliable: bool
    """False when a restore from backup may have renumbered the revisions since the edit."""
    last_writes: dict[str, Any]

    def merge_value(
        self, target: str, *, current_value: object, new_value: object
    ) -> MergeOutcome | None:
        """Decide whether `new_value` replaces `current_value`. Return None if they are equal."""
        is_unchanged = new_value == current_value
        if target not in self.last_writes:
            if is_unchanged:
                # After a restore, the edit that this one undid may still be on its way.
                self.record_write(target, revision=_FIRST_REVISION)
                return None
            self.record_write(target)
            return MergeOutcome(is_applied=True, conflicting_user_id=None)

        last_write = WriteStamp.model_validate(self.last_writes[target])
        outcome = self._compare_with(last_write)
        if outcome.is_applied:
            # An equal value creates no revision, but its time still defeats earlier edits.
            revision = last_write.revision if is_unchanged else self.stamp.revision
            edited_at = max(last_write.edited_at, self.stamp.edited_at)
            self.record_write(target, revision=revision, edited_at=edited_at)
        return None if is_unchanged else outcome

    def record_write(self, target: str, **stamp_overrides: object) -> None:
        stamp = self.stamp.model_copy(update=stamp_overrides)
        self.last_writes[target] = stamp.model_dump(mode="json")

    def _compare_with(self, last_write: WriteStamp) -> MergeOutcome:
        if last_write.device_id == self.stamp.device_id:
            return MergeOutcome(is_applied=True, conflicting_user_id=None)
        is_later = self.stamp.edited_at >= last_write.edited_at
        if last_write.revision <= self.base_revision and (self.is_base_reliable or is_later):
            return MergeOutcome(is_applied=True, conflicting_user_id=None)
        return MergeOutcome(is_applied=is_later, conflicting_user_id=last_write.user_id)


def begin_edit(
    context: OperationContext,
    *,
    revision: int,
    last_writes: Mapping[str, Any],
    base_revision: int,
    device_time: datetime,
) -> RecordEdit:
    """Start the edit, made at `device_time`, of a record with `revision` and `last_writes`."""
    edited_at = context.correct_device_time(device_time)
    # A record that was never edited has nothing to conflict with, which saves the query.
    restored_at = find_restore_time(context.session) if last_writes else None
    is_before_restore = restored_at is not None and edited_at < restored_at
    return RecordEdit(
        stamp=WriteStamp(
            revision=revision + 1,
            user_id=context.user_id,
            device_id=context.device_id,
            edited_at=edited_at,
        ),
        base_revision=base_revision,
        is_base_reliable=base_revision <= revision and not is_before_restore,
        last_writes=dict(last_writes),
    )


def merge_attributes(
    context: OperationContext,
    *,
    row: EditableRow,
    values: Mapping[str, object],
    base_revision: int,
    device_time: datetime,
) -> dict[str, MergeOutcome]:
    """Merge `values` into the attributes of `row`, and return the outcome of each that differed."""
    edit = begin_edit(
        context,
        revision=row.revision,
        last_writes=row.last_writes,
        base_revision=base_revision,
        device_time=device_time,
    )
    outcomes = {}
    for name, value in values.items():
        outcome = edit.merge_value(name, current_value=getattr(row, name), new_value=value)
        if outcome is None:
            continue
        outcomes[name] = outcome
        if outcome.is_applied:
            setattr(row, name, value)

    row.last_writes = edit.last_writes
    if outcomes:
        row.revision = edit.stamp.revision
        row.change_counter = context.change_counter
    return outcomes
