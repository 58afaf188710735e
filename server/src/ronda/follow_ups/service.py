"""Handlers of the operations by which people work on a follow-up."""

from uuid import UUID

from sqlalchemy import select, update

from ronda.errors import NotFoundError
from ronda.follow_ups.missing import open_missing_follow_up
from ronda.follow_ups.models import FollowUp, FollowUpNote
from ronda.follow_ups.schemas import FollowUpEditPayload, FollowUpNotePayload
from ronda.follow_ups.thread import merge_follow_up_values
from ronda.media.service import declare_media
from ronda.permissions import find_access
from ronda.sync.context import OperationContext
from ronda.sync.visibility import build_follow_up_visibility
from ronda.visits.models import Visit


def edit_follow_up(*, context: OperationContext, payload: FollowUpEditPayload) -> None:
    follow_up, is_visible = _load_follow_up(context, payload)
    values = payload.changes.model_dump(by_alias=False, exclude_unset=True)
    if not is_visible or values.keys() - {"state"}:
        context.require_permission("manageFollowUps")
    previous_assignee_id = follow_up.assignee_id
    if payload.changes.assignee_id is not None:
        _require_assignable_member(context, payload.changes.assignee_id)

    merge_follow_up_values(
        context,
        follow_up=follow_up,
        values=values,
        base_revision=payload.base_revision,
        device_time=payload.edited_at,
    )
    if follow_up.assignee_id != previous_assignee_id:
        _record_reassignment(context, follow_up, previous_assignee_id)


def add_follow_up_note(*, context: OperationContext, payload: FollowUpNotePayload) -> None:
    follow_up, is_visible = _load_follow_up(context, payload)
    # A former assignee may have written the note offline, before the reassignment.
    if not is_visible and context.user_id not in follow_up.former_assignee_ids:
        context.require_permission("manageFollowUps")
    if context.session.get(FollowUpNote, (context.company_id, payload.note_id)) is not None:
        return

    follow_up.change_counter = context.change_counter
    context.session.add(
        FollowUpNote(
            company_id=context.company_id,
            id=payload.note_id,
            follow_up_id=follow_up.id,
            user_id=context.user_id,
            kind="note",
            text=payload.text,
            is_applied=True,
            photos=[photo.model_dump(mode="json") for photo in payload.photos],
            created_at=context.correct_device_time(payload.created_at),
        )
    )
    declare_media(
        context.session,
        company_id=context.company_id,
        user_id=context.user_id,
        visit_id=follow_up.visit_id,
        follow_up_id=follow_up.id,
        files=payload.photos,
    )


def _load_follow_up(
    context: OperationContext, payload: FollowUpEditPayload | FollowUpNotePayload
) -> tuple[FollowUp, bool]:
    """Return the follow-up, and whether the caller may see it."""
    context.require_permission("viewFollowUps")
    row = context.session.execute(
        select(FollowUp, build_follow_up_visibility(context.access).is_(True)).where(
            FollowUp.company_id == context.company_id, FollowUp.id == payload.follow_up_id
        )
    ).one_or_none()
    if row is None:
        return open_missing_follow_up(context, payload=payload), True
    follow_up, is_visible = row
    return follow_up, is_visible


def _require_assignable_member(context: OperationContext, user_id: UUID) -> None:
    access = find_access(context.session, user_id=user_id, company_id=context.company_id)
    if access is None or "viewFollowUps" not in access.permissions:
        raise NotFoundError("assignable member", user_id)


def _record_reassignment(
    context: OperationContext, follow_up: FollowUp, previous_assignee_id: UUID | None
) -> None:
    if previous_assignee_id is not None:
        follow_up.former_assignee_ids = list({*follow_up.former_assignee_ids, previous_assignee_id})
    context.assigned_follow_up_ids.add(follow_up.id)
    # The next pull sends the source visit to the new assignee, and its removal to the former one.
    context.session.execute(
        update(Visit)
        .filter_by(company_id=context.company_id, id=follow_up.visit_id)
        .values(change_counter=context.change_counter)
    )
