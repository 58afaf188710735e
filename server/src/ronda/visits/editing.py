"""Merges an edit into a submitted visit, and records it as a revision."""

from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import ClauseElement, and_, bindparam, insert, select, update

from ronda.customers.models import Customer, Site
from ronda.customers.service import load_surviving_row
from ronda.errors import ApiError
from ronda.follow_ups.bad_results import update_follow_ups
from ronda.forms.evaluation import evaluate_visit
from ronda.forms.service import load_definition
from ronda.media.service import declare_media
from ronda.precompiled import execute_precompiled
from ronda.sync.context import MissingDependencyError, OperationContext
from ronda.sync.merge import RecordEdit, begin_edit
from ronda.visits.bad_result_mail import enqueue_bad_result_mails
from ronda.visits.change_descriptions import Correction
from ronda.visits.changes import AttachmentChange, InstanceChange, PhotoChange, VisitChange
from ronda.visits.content import VisitContent
from ronda.visits.editable_values import EditableValues
from ronda.visits.limits import require_question_limit
from ronda.visits.models import Visit, VisitRevision
from ronda.visits.schemas import RevisionEntry, VisitEditPayload

# An UPDATE reserves the columns' own names for its values.
_IS_EDITED_VISIT = and_(
    Visit.company_id == bindparam("visit_company_id"), Visit.id == bindparam("visit_id")
)
_SELECT_VISIT = select(
    Visit.user_id,
    Visit.form_version_id,
    Visit.revision,
    Visit.last_writes,
    Visit.bad_result_count,
    Visit.flags,
    Visit.customer_id,
    Visit.site_id,
    Visit.work_order,
    Visit.void_reason,
    Visit.content,
).where(_IS_EDITED_VISIT)
_UPDATE_VISIT = update(Visit).where(_IS_EDITED_VISIT)
_INSERT_REVISION = insert(VisitRevision).values(
    {column: bindparam(f"new_{column.name}") for column in VisitRevision.__table__.columns}
)
_REVISE_VISIT = _UPDATE_VISIT.add_cte(_INSERT_REVISION.cte("new_revision"))


def edit_visit(*, context: OperationContext, payload: VisitEditPayload) -> None:
    visit = _load_editable_visit(context, payload)
    changes = [_check_change(context, change) for change in payload.changes]
    edit = begin_edit(
        context,
        revision=visit["revision"],
        last_writes=visit["last_writes"],
        base_revision=payload.base_revision,
        device_time=payload.edited_at,
    )
    previous_content = VisitContent.model_validate(visit["content"])
    values = EditableValues(visit, previous_content)
    entries = values.merge_changes(edit, changes)
    if not entries:
        _execute_for_visit(context, _UPDATE_VISIT, payload.visit_id, last_writes=edit.last_writes)
        return

    definition = load_definition(
        context.session, company_id=context.company_id, form_version_id=visit["form_version_id"]
    )
    content, columns = values.build_content(), values.build_columns()
    require_question_limit(definition, content)
    evaluation = evaluate_visit(definition, content)
    bad_result_count = len(evaluation.bad_answers)
    flag_states = dict.fromkeys(visit["flags"], True) | {"incomplete": not evaluation.is_complete}
    flag_states.setdefault("clockSkew", context.has_clock_skew)
    _execute_for_visit(
        context,
        _REVISE_VISIT,
        payload.visit_id,
        change_counter=context.change_counter,
        revision=edit.stamp.revision,
        last_writes=edit.last_writes,
        bad_result_count=bad_result_count,
        flags=[flag for flag, is_set in flag_states.items() if is_set],
        content=content,
        **columns,
        **_build_revision_parameters(context, payload.visit_id, edit, entries),
    )
    _declare_changed_files(context, payload.visit_id, entries)

    has_bad_results = bad_result_count > 0 or visit["bad_result_count"] > 0
    if has_bad_results and any(entry.is_applied for entry in entries):
        previous_evaluation = evaluate_visit(definition, previous_content)
        update_follow_ups(
            context,
            visit_id=payload.visit_id,
            previous_evaluation=previous_evaluation,
            evaluation=evaluation,
            device_time=payload.edited_at,
        )
        if bad_result_count > 0 and columns["void_reason"] is None:
            correction = Correction(previous_evaluation, entries)
            enqueue_bad_result_mails(context, visit_id=payload.visit_id, correction=correction)


def _load_editable_visit(context: OperationContext, payload: VisitEditPayload) -> dict[str, Any]:
    if "editAnyVisit" not in context.permissions:
        context.require_permission("logVisits")
    visit = _execute_for_visit(context, _SELECT_VISIT, payload.visit_id)
    if visit is None:
        raise MissingDependencyError("visit", payload.visit_id)
    if visit["user_id"] != context.user_id:
        context.require_permission("editAnyVisit")
    return visit


def _check_change(context: OperationContext, change: VisitChange) -> VisitChange:
    """Refuse an invalid `change`, and redirect a reference to a merged customer or site."""
    if change.kind == "reference" and change.value is not None:
        row = (
            load_surviving_row(context, Customer, change.value)
            if change.key == "customerId"
            else load_surviving_row(context, Site, change.value)
        )
        return change.model_copy(update={"value": row.id})
    if change.kind == "header" and change.key == "voidReason":
        context.require_permission("editAnyVisit")
        if change.value is not None and not change.value.strip():
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY, "invalidRequest", "voidReason is blank."
            )
    if (
        isinstance(change, InstanceChange | PhotoChange | AttachmentChange)
        and change.value is not None
        and change.value.id != change.key
    ):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "invalidRequest",
            f"The {change.kind} change with key {change.key} has a value with another id.",
        )
    return change


def _execute_for_visit(
    context: OperationContext, statement: ClauseElement, visit_id: UUID, **values: object
) -> dict[str, Any] | None:
    parameters = {"visit_company_id": context.company_id, "visit_id": visit_id, **values}
    return execute_precompiled(context.connection, statement, parameters)


def _build_revision_parameters(
    context: OperationContext, visit_id: UUID, edit: RecordEdit, entries: list[RevisionEntry]
) -> dict[str, object]:
    values = {
        "company_id": context.company_id,
        "visit_id": visit_id,
        "revision": edit.stamp.revision,
        "edited_by": context.user_id,
        "edited_at": edit.stamp.edited_at,
        "received_at": context.received_at,
        "clock_offset_seconds": context.clock_offset_seconds,
        "entries": entries,
    }
    return {f"new_{name}": value for name, value in values.items()}


def _declare_changed_files(
    context: OperationContext, visit_id: UUID, entries: list[RevisionEntry]
) -> None:
    """History also shows the files of changes that lost, so those are uploaded too."""
    declare_media(
        context.session,
        company_id=context.company_id,
        user_id=context.user_id,
        visit_id=visit_id,
        files=[
            entry.after.value
            for entry in entries
            if isinstance(entry.after, PhotoChange | AttachmentChange) and entry.after.value
        ],
    )
