"""Keeps a visit's follow-ups in step with its bad answers."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID, uuid5

from sqlalchemy import insert, select

from ronda.follow_ups.models import FollowUp
from ronda.follow_ups.thread import merge_follow_up_values, record_event
from ronda.forms.answer_keys import build_answer_key
from ronda.forms.evaluation import EvaluatedAnswer, VisitEvaluation
from ronda.sync.context import OperationContext
from ronda.sync.merge import UNSEEN_BASE_REVISION, begin_edit

_INSERT_FOLLOW_UP = insert(FollowUp)


def open_follow_ups(
    context: OperationContext,
    *,
    visit_id: UUID,
    evaluation: VisitEvaluation,
    answers: Sequence[EvaluatedAnswer],
    device_time: datetime,
) -> None:
    """Insert a follow-up for each of `answers`, under the id that the phone derives offline."""
    instance_ids = {answer.instance_id for answer in answers}
    due_dates = {
        instance_id: _find_due_date(evaluation, instance_id) for instance_id in instance_ids
    }
    rows = [
        {
            "company_id": context.company_id,
            "id": uuid5(visit_id, answer.key),
            "change_counter": context.change_counter,
            "visit_id": visit_id,
            "field_id": answer.field.id,
            "instance_id": answer.instance_id,
            "state": "open",
            "due_date": due_dates[answer.instance_id],
            "created_at": context.correct_device_time(device_time),
        }
        for answer in answers
    ]
    context.connection.execute(_INSERT_FOLLOW_UP, rows)


def update_follow_ups(
    context: OperationContext,
    *,
    visit_id: UUID,
    previous_evaluation: VisitEvaluation,
    evaluation: VisitEvaluation,
    device_time: datetime,
) -> None:
    """Open, reopen and annotate follow-ups after an edit. Only a person closes one."""
    previous_bad_keys = {answer.key for answer in previous_evaluation.bad_answers}
    bad_keys = {answer.key for answer in evaluation.bad_answers}
    turned_bad_keys, turned_good_keys = bad_keys - previous_bad_keys, previous_bad_keys - bad_keys
    statement = select(FollowUp).filter_by(company_id=context.company_id, visit_id=visit_id)
    follow_ups = {
        build_answer_key(follow_up.field_id, follow_up.instance_id): follow_up
        for follow_up in context.session.scalars(statement)
    }

    for key, follow_up in follow_ups.items():
        if key in turned_bad_keys:
            _reopen_follow_up(context, follow_up, device_time)
        if key in turned_good_keys:
            record_event(
                context, follow_up=follow_up, kind="answerTurnedGood", device_time=device_time
            )
        if key not in bad_keys:
            continue
        due_date = _find_due_date(evaluation, follow_up.instance_id)
        if due_date != _find_due_date(previous_evaluation, follow_up.instance_id):
            merge_follow_up_values(
                context,
                follow_up=follow_up,
                values={"due_date": due_date},
                base_revision=UNSEEN_BASE_REVISION,
                device_time=device_time,
            )

    new_answers = [evaluation.answers[key] for key in turned_bad_keys - follow_ups.keys()]
    if new_answers:
        open_follow_ups(
            context,
            visit_id=visit_id,
            evaluation=evaluation,
            answers=new_answers,
            device_time=device_time,
        )


def _reopen_follow_up(
    context: OperationContext, follow_up: FollowUp, device_time: datetime
) -> None:
    record_event(context, follow_up=follow_up, kind="answerTurnedBad", device_time=device_time)
    if follow_up.closed_at is not None:
        # A restore can replay a bad result after the close that answered it.
        if context.is_resent and follow_up.closed_at > context.correct_device_time(device_time):
            return
        follow_up.state = "open"
        follow_up.closed_at = None
    # The stamp defeats a close that was made before this bad result, but arrives after it.
    edit = begin_edit(
        context,
        revision=follow_up.revision,
        last_writes=follow_up.last_writes,
        base_revision=follow_up.revision,
        device_time=device_time,
    )
    edit.record_write("state")
    follow_up.revision = edit.stamp.revision
    follow_up.last_writes = edit.last_writes


def _find_due_date(evaluation: VisitEvaluation, instance_id: UUID | None) -> date | None:
    answer = evaluation.find_role_answer("dueDate", instance_id)
    if answer is None or answer.field.type != "date":
        return None
    return date.fromisoformat(str(answer.value))
