"""Opens a follow-up that exists only on a phone, so that the work done on it is not refused.

A phone opens a follow-up as soon as an edit turns an answer bad. If that change then loses to a
later one, the answer is never bad on the server.
"""

from collections.abc import Iterator
from uuid import UUID, uuid5

from ronda.errors import NotFoundError
from ronda.follow_ups.models import FollowUp
from ronda.follow_ups.schemas import FollowUpEditPayload, FollowUpNotePayload
from ronda.follow_ups.thread import record_event
from ronda.forms.answer_keys import build_answer_key
from ronda.forms.service import load_definition
from ronda.sync.context import MissingDependencyError, OperationContext
from ronda.sync.epoch import is_in_replay_period
from ronda.visits.models import Visit

_INSTANCE_TARGET_PREFIX = "instance/"


def open_missing_follow_up(
    context: OperationContext, *, payload: FollowUpEditPayload | FollowUpNotePayload
) -> FollowUp:
    """Insert the follow-up that `payload` names, as if the losing change had arrived first."""
    visit = context.session.get(Visit, (context.company_id, payload.visit_id))
    if visit is None:
        raise MissingDependencyError("visit", payload.visit_id)
    for field_id, instance_id in _list_possible_sources(context, visit):
        if uuid5(visit.id, build_answer_key(field_id, instance_id)) == payload.follow_up_id:
            return _insert_follow_up(context, payload, field_id, instance_id)
    # Another phone may still resend the edit that added its item.
    if is_in_replay_period(context.session, received_at=context.received_at):
        raise MissingDependencyError("follow-up", payload.follow_up_id)
    raise NotFoundError("follow-up", payload.follow_up_id)


def _list_possible_sources(
    context: OperationContext, visit: Visit
) -> Iterator[tuple[str, UUID | None]]:
    """Yield the field and instance of each answer that the caller could have turned bad."""
    if visit.user_id != context.user_id and "editAnyVisit" not in context.permissions:
        return
    definition = load_definition(
        context.session, company_id=context.company_id, form_version_id=visit.form_version_id
    )
    # An instance that an edit removed is left only in `last_writes`.
    instance_ids = {UUID(instance["id"]) for instance in visit.content["instances"]} | {
        UUID(target.removeprefix(_INSTANCE_TARGET_PREFIX))
        for target in visit.last_writes
        if target.startswith(_INSTANCE_TARGET_PREFIX)
    }
    for step in definition.steps:
        for field in step.fields:
            if field.bad_when is not None:
                yield from ((field.id, each) for each in (instance_ids if step.repeat else [None]))


def _insert_follow_up(
    context: OperationContext,
    payload: FollowUpEditPayload | FollowUpNotePayload,
    field_id: str,
    instance_id: UUID | None,
) -> FollowUp:
    device_time = (
        payload.edited_at if isinstance(payload, FollowUpEditPayload) else payload.created_at
    )
    follow_up = FollowUp(
        company_id=context.company_id,
        id=payload.follow_up_id,
        change_counter=context.change_counter,
        visit_id=payload.visit_id,
        field_id=field_id,
        instance_id=instance_id,
        state="open",
        created_at=context.correct_device_time(device_time),
    )
    context.session.add(follow_up)
    context.session.flush()
    record_event(context, follow_up=follow_up, kind="answerTurnedGood", device_time=device_time)
    return follow_up
