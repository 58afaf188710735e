"""Stores a finished visit. This is the hot path of a push: two Core statements for a good visit."""

from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ScalarSelect, and_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from ronda.customers.models import Customer, Site
from ronda.errors import ApiError
from ronda.follow_ups.bad_results import open_follow_ups
from ronda.forms.evaluation import evaluate_visit
from ronda.forms.models import Form, FormVersion
from ronda.forms.service import load_definition
from ronda.media.service import declare_media
from ronda.sync.context import MissingDependencyError, OperationContext
from ronda.sync.field_access import require_entitlement, require_late_delivery
from ronda.visits.bad_result_mail import enqueue_bad_result_mails
from ronda.visits.limits import require_question_limit
from ronda.visits.models import Visit
from ronda.visits.schemas import VisitFlag, VisitSubmitPayload


class _References(NamedTuple):
    form_id: UUID
    is_form_archived: bool
    customer_id: UUID | None
    site_id: UUID | None


def _select_surviving_id(model: type[Customer | Site], parameter: str) -> ScalarSelect[UUID]:
    return (
        select(func.coalesce(model.merged_into_id, model.id))
        .where(model.company_id == bindparam("company_id"), model.id == bindparam(parameter))
        .scalar_subquery()
    )


_SELECT_REFERENCES = (
    select(
        Form.id,
        Form.is_archived,
        _select_surviving_id(Customer, "customer_id"),
        _select_surviving_id(Site, "site_id"),
    )
    .join(
        FormVersion, and_(FormVersion.company_id == Form.company_id, FormVersion.form_id == Form.id)
    )
    .where(
        FormVersion.company_id == bindparam("company_id"),
        FormVersion.id == bindparam("form_version_id"),
    )
)
_INSERT_VISIT = insert(Visit).on_conflict_do_nothing().returning(Visit.revision)


def submit_visit(*, context: OperationContext, payload: VisitSubmitPayload) -> None:
    started_at = context.correct_device_time(payload.started_at)
    has_field_access = "logVisits" in context.permissions
    if not has_field_access:
        require_late_delivery(context, started_at=started_at)
    require_entitlement(context, started_at=started_at)

    references = _load_references(context, payload)
    definition = load_definition(
        context.session, company_id=context.company_id, form_version_id=payload.form_version_id
    )
    require_question_limit(definition, payload.content)
    evaluation = evaluate_visit(definition, payload.content)
    bad_answers = evaluation.bad_answers
    flag_states: dict[VisitFlag, bool] = {
        "archivedForm": references.is_form_archived,
        "incomplete": not evaluation.is_complete,
        "accessEnded": not has_field_access,
        "clockSkew": context.has_clock_skew,
    }
    flags = [flag for flag, is_set in flag_states.items() if is_set]
    if not _insert_visit(context, payload, references, flags, len(bad_answers)):
        _require_same_author(context, payload.visit_id)
        return

    declare_media(
        context.session,
        company_id=context.company_id,
        user_id=context.user_id,
        visit_id=payload.visit_id,
        files=[*payload.content.photos, *payload.content.attachments],
    )
    if bad_answers:
        open_follow_ups(
            context,
            visit_id=payload.visit_id,
            evaluation=evaluation,
            answers=bad_answers,
            device_time=payload.submitted_at,
        )
        enqueue_bad_result_mails(context, visit_id=payload.visit_id)


def _load_references(context: OperationContext, payload: VisitSubmitPayload) -> _References:
    parameters = {
        "company_id": context.company_id,
        "form_version_id": payload.form_version_id,
        "customer_id": payload.customer_id,
        "site_id": payload.site_id,
    }
    row = context.session.connection().execute(_SELECT_REFERENCES, parameters).one_or_none()
    if row is None:
        raise MissingDependencyError("form version", payload.form_version_id)
    references = _References(*row)
    if payload.customer_id and references.customer_id is None:
        raise MissingDependencyError("customer", payload.customer_id)
    if payload.site_id and references.site_id is None:
        raise MissingDependencyError("site", payload.site_id)
    return references


def _insert_visit(
    context: OperationContext,
    payload: VisitSubmitPayload,
    references: _References,
    flags: list[VisitFlag],
    bad_result_count: int,
) -> bool:
    """Return False if the company already has a visit with this id."""
    values = {
        "company_id": context.company_id,
        "id": payload.visit_id,
        "change_counter": context.change_counter,
        "form_id": references.form_id,
        "form_version_id": payload.form_version_id,
        "user_id": context.user_id,
        "customer_id": references.customer_id,
        "site_id": references.site_id,
        "work_order": payload.work_order,
        "started_at": payload.started_at,
        "submitted_at": payload.submitted_at,
        "received_at": context.received_at,
        "clock_offset_seconds": context.clock_offset_seconds,
        "lat": payload.lat,
        "lng": payload.lng,
        "gps_accuracy_m": payload.gps_accuracy_m,
        "bad_result_count": bad_result_count,
        "flags": flags,
        "content": payload.content,
    }
    return context.session.connection().scalar(_INSERT_VISIT, values) is not None


def _require_same_author(context: OperationContext, visit_id: UUID) -> None:
    """A second operation for one draft is a duplicate, but another user's would be lost."""
    if context.session.get_one(Visit, (context.company_id, visit_id)).user_id != context.user_id:
        raise ApiError(
            HTTPStatus.CONFLICT, "invalidRequest", f"Visit {visit_id} belongs to another user."
        )
