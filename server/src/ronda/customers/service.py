"""Creates, edits and merges customers and sites."""

from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from ronda.customers.models import Customer, Site
from ronda.customers.schemas import (
    CustomerCreatePayload,
    CustomerEditPayload,
    MergePayload,
    SiteCreatePayload,
    SiteEditPayload,
)
from ronda.errors import ApiError
from ronda.sync.context import MissingDependencyError, OperationContext
from ronda.sync.field_access import require_late_delivery
from ronda.sync.merge import UNSEEN_BASE_REVISION, merge_attributes
from ronda.sync.models import PulledRow
from ronda.visits.models import Visit

_Row = TypeVar("_Row", Customer, Site)


def create_customer(*, context: OperationContext, payload: CustomerCreatePayload) -> None:
    _require_create_permission(context)
    values = payload.model_dump(by_alias=False, exclude={"customer_id"})
    _insert_row(context, Customer, id=payload.customer_id, **values)


def create_site(*, context: OperationContext, payload: SiteCreatePayload) -> None:
    _require_create_permission(context)
    customer = load_surviving_row(context, Customer, payload.customer_id)
    values = payload.model_dump(by_alias=False, exclude={"site_id", "customer_id"})
    _insert_row(context, Site, id=payload.site_id, customer_id=customer.id, **values)


def edit_customer(*, context: OperationContext, payload: CustomerEditPayload) -> None:
    _edit_row(context, Customer, payload.customer_id, payload)


def edit_site(*, context: OperationContext, payload: SiteEditPayload) -> None:
    _edit_row(context, Site, payload.site_id, payload)


def merge_customers(*, context: OperationContext, payload: MergePayload) -> None:
    source, target = _load_merge_rows(context, Customer, payload)
    if source is target:
        return
    _replace_row(context, source, target, optional_names=("contact_name", "phone", "email"))
    _move_references(context, Site, "customer_id", source, target)
    _move_references(context, Visit, "customer_id", source, target)


def merge_sites(*, context: OperationContext, payload: MergePayload) -> None:
    source, target = _load_merge_rows(context, Site, payload)
    if source is target:
        return
    if source.customer_id != target.customer_id:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "invalidRequest",
            f"Sites {source.id} and {target.id} belong to different customers.",
        )
    _replace_row(context, source, target, optional_names=("address", "lat", "lng"))
    _move_references(context, Visit, "site_id", source, target)


def load_surviving_row(context: OperationContext, model: type[_Row], row_id: UUID) -> _Row:
    """Return the customer or site `row_id`, or the one that it was merged into."""
    row = context.session.get(model, (context.company_id, row_id))
    if row is None:
        raise MissingDependencyError(model.__name__.lower(), row_id)
    if row.merged_into_id is None:
        return row
    return context.session.get_one(model, (context.company_id, row.merged_into_id))


def _require_create_permission(context: OperationContext) -> None:
    if "editCustomers" not in context.permissions:
        require_late_delivery(context)


def _insert_row(context: OperationContext, model: type[_Row], **values: object) -> None:
    context.session.execute(
        insert(model)
        .values(company_id=context.company_id, change_counter=context.change_counter, **values)
        .on_conflict_do_nothing()
    )


def _edit_row(
    context: OperationContext,
    model: type[_Row],
    row_id: UUID,
    payload: CustomerEditPayload | SiteEditPayload,
) -> None:
    context.require_permission("editCustomers")
    row = load_surviving_row(context, model, row_id)
    merge_attributes(
        context,
        row=row,
        values=payload.changes.model_dump(by_alias=False, exclude_unset=True),
        base_revision=payload.base_revision if row.id == row_id else UNSEEN_BASE_REVISION,
        device_time=payload.edited_at,
    )


def _load_merge_rows(
    context: OperationContext, model: type[_Row], payload: MergePayload
) -> tuple[_Row, _Row]:
    """Follow earlier merges on both sides, so that two opposite merges cannot form a cycle."""
    context.require_permission("mergeCustomers")
    return (
        load_surviving_row(context, model, payload.source_id),
        load_surviving_row(context, model, payload.target_id),
    )


def _replace_row(
    context: OperationContext, source: _Row, target: _Row, *, optional_names: tuple[str, ...]
) -> None:
    """Mark `source` as merged, and fill the blank `optional_names` of `target` from it."""
    for name in optional_names:
        if getattr(target, name) in (None, ""):
            setattr(target, name, getattr(source, name))
    source.merged_into_id = target.id
    source.change_counter = target.change_counter = context.change_counter
    _move_references(context, type(source), "merged_into_id", source, target)


def _move_references(
    context: OperationContext, model: type[PulledRow], column_name: str, source: _Row, target: _Row
) -> None:
    context.session.execute(
        update(model)
        .filter_by(company_id=context.company_id, **{column_name: source.id})
        .values(change_counter=context.change_counter, **{column_name: target.id})
    )
