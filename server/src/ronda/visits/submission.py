"""Stores a finished visit. This is the hot path of a push: one Core statement for a good visit."""

from functools import cache
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Insert,
    ScalarSelect,
    SQLColumnExpression,
    bindparam,
    case,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import insert

from ronda.customers.models import Customer, Site
from ronda.errors import ApiError
from ronda.follow_ups.bad_results import open_follow_ups
from ronda.forms.evaluation import evaluate_visit
from ronda.forms.models import Form, FormVersion
from ronda.forms.service import load_definition
from ronda.media.service import declare_media
from ronda.precompiled import execute_precompiled
from ronda.sync.context import MissingDependencyError, OperationContext
from ronda.sync.field_access import require_entitlement, require_late_delivery
from ronda.visits.bad_result_mail import enqueue_bad_result_mails
from ronda.visits.limits import require_question_limit
from ronda.visits.models import Visit
from ronda.visits.schemas import VisitFlag, VisitSubmitPayload


def _select_surviving_id(model: type[Customer | Site], parameter: str) -> ScalarSelect[UUID]:
    return (
        select(func.coalesce(model.merged_into_id, model.id))
        .where(model.company_id == bindparam("company_id"), model.id == bindparam(parameter))
        .scalar_subquery()
    )


@cache
def _build_insert(parameter_names: tuple[str, ...]) -> Insert:
    """Return an INSERT of the columns in `parameter_names` that also resolves the references."""
    values: dict[str, SQLColumnExpression[Any]] = {
        name: bindparam(name, type_=Visit.__table__.c[name].type) for name in parameter_names
    }
    archived_flags = func.array_prepend("archivedForm", values["flags"])
    values |= {
        "form_id": Form.id,
        "customer_id": _select_surviving_id(Customer, "customer_id"),
        "site_id": _select_surviving_id(Site, "site_id"),
        "flags": case((Form.is_archived, archived_flags), else_=values["flags"]),
    }
    row = select(*values.values()).where(
        FormVersion.company_id == values["company_id"],
        FormVersion.id == values["form_version_id"],
        Form.company_id == FormVersion.company_id,
        Form.id == FormVersion.form_id,
    )
    return (
        insert(Visit)
        .from_select(list(values), row)
        .on_conflict_do_nothing()
        .returning(Visit.customer_id, Visit.site_id)
    )


def submit_visit(*, context: OperationContext, payload: VisitSubmitPayload) -> None:
    started_at = context.correct_device_time(payload.started_at)
    has_field_access = "logVisits" in context.permissions
    if not has_field_access:
        require_late_delivery(context, started_at=started_at)
    require_entitlement(context, started_at=started_at)

    definition = load_definition(
        context.session, company_id=context.company_id, form_version_id=payload.form_version_id
    )
    require_question_limit(definition, payload.content)
    evaluation = evaluate_visit(definition, payload.content)
    bad_answers = evaluation.bad_answers
    flag_states: dict[VisitFlag, bool] = {
        "incomplete": not evaluation.is_complete,
        "accessEnded": not has_field_access,
        "clockSkew": context.has_clock_skew,
    }
    flags = [flag for flag, is_set in flag_states.items() if is_set]
    if not _insert_visit(context, payload, flags, len(bad_answers)):
        _require_duplicate(context, payload)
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


def _insert_visit(
    context: OperationContext,
    payload: VisitSubmitPayload,
    flags: list[VisitFlag],
    bad_result_count: int,
) -> bool:
    """Return False if the company already has a visit with this id, or lacks the form version."""
    values = {
        "company_id": context.company_id,
        "id": payload.visit_id,
        "change_counter": context.change_counter,
        "form_version_id": payload.form_version_id,
        "user_id": context.user_id,
        "customer_id": payload.customer_id,
        "site_id": payload.site_id,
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
    row = execute_precompiled(context.connection, _build_insert(tuple(values)), values)
    if row is None:
        return False
    if payload.customer_id and row["customer_id"] is None:
        raise MissingDependencyError("customer", payload.customer_id)
    if payload.site_id and row["site_id"] is None:
        raise MissingDependencyError("site", payload.site_id)
    return True


def _require_duplicate(context: OperationContext, payload: VisitSubmitPayload) -> None:
    """A second operation for one draft is a duplicate, but another user's would be lost."""
    visit = context.session.get(Visit, (context.company_id, payload.visit_id))
    if visit is None:
        # A cached definition outlives a rollback of its publication.
        raise MissingDependencyError("form version", payload.form_version_id)
    if visit.user_id != context.user_id:
        raise ApiError(
            HTTPStatus.CONFLICT, "invalidRequest", f"Visit {visit.id} belongs to another user."
        )
