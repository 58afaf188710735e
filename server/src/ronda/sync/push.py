"""Applies a phone's operations exactly once, and answers each of them."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

import structlog
from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Session

from ronda.companies.change_counter import INCREMENT_COUNTER
from ronda.companies.models import Company
from ronda.errors import ApiError, ErrorBody, NotFoundError
from ronda.follow_ups.assignment_mail import enqueue_assignment_mails
from ronda.permissions import SELECT_ACCESS, CompanyAccess, build_access, find_access
from ronda.sync.context import OperationContext
from ronda.sync.epoch import is_in_replay_period
from ronda.sync.handlers import ACCESS_CHANGING_TYPES, HANDLERS, LATE_DELIVERY_TYPES
from ronda.sync.models import AppliedOperation
from ronda.sync.operations import Operation
from ronda.sync.schemas import MalformedOperation, OperationResult, PushRequest

_LOCKED_COMPANY = INCREMENT_COUNTER.cte("locked_company")
# Selecting from the locked row puts the replay check after the lock. A rollback undoes the claim.
_CLAIMED_OPERATIONS = (
    insert(AppliedOperation)
    .from_select(
        ["user_id", "company_id", "operation_id"],
        select(
            bindparam("user_id", type_=Uuid),
            bindparam("company_id", type_=Uuid),
            func.unnest(bindparam("operation_ids", type_=ARRAY(Uuid))),
        ).select_from(_LOCKED_COMPANY),
    )
    .on_conflict_do_nothing()
    .returning(AppliedOperation.operation_id)
    .cte("claimed_operations")
)
# One statement, because round trips are most of the cost of a push with one operation.
_BEGIN_BATCH = SELECT_ACCESS.add_columns(
    Company.change_counter.label("snapshot_counter"),
    select(_LOCKED_COMPANY.c.change_counter).label("change_counter"),
    select(func.array_agg(_CLAIMED_OPERATIONS.c.operation_id)).label("new_operation_ids"),
)

_logger = structlog.get_logger()


@dataclass(frozen=True, slots=True)
class _Push:
    session: Session
    user_id: UUID
    request: PushRequest
    received_at: datetime


def commit_operations(
    session: Session, *, user_id: UUID, request: PushRequest, received_at: datetime
) -> list[OperationResult]:
    """Apply `request` and return its results in order. Each company's part commits separately."""
    push = _Push(session, user_id, request, received_at)
    batches: dict[UUID, list[Operation]] = defaultdict(list)
    for operation in request.operations:
        if not isinstance(operation, MalformedOperation):
            batches[operation.company_id].append(operation)

    results = {
        company_id: iter(_commit_batch(push, batch)) for company_id, batch in batches.items()
    }
    return [
        _build_failure(operation.id, operation.error, is_retryable=False)
        if isinstance(operation, MalformedOperation)
        else next(results[operation.company_id])
        for operation in request.operations
    ]


def _commit_batch(push: _Push, operations: Sequence[Operation]) -> list[OperationResult]:
    """Commit one company's `operations` together or, if any of them fails, one at a time.

    Failures are rare, so this isolates them at less cost than a savepoint per operation.
    """
    try:
        change_counter = _apply_batch(push, operations)
        push.session.commit()
    except Exception as error:
        push.session.rollback()
        if len(operations) == 1:
            return [_describe_failure(push, operations[0], error)]
        return [result for operation in operations for result in _commit_batch(push, [operation])]
    return [
        OperationResult(
            id=operation.id, outcome="applied", change_counter=change_counter, error=None
        )
        for operation in operations
    ]


def _apply_batch(push: _Push, operations: Sequence[Operation]) -> int:
    context, new_operation_ids = _begin_batch(push, operations)
    for operation in operations:
        if operation.id not in new_operation_ids:
            continue
        new_operation_ids.remove(operation.id)
        context.is_resent = operation.id in push.request.resent_operation_ids
        _apply_operation(context, operation)
        if operation.type in ACCESS_CHANGING_TYPES:
            context.access = _load_access(push, context.company_id)

    if context.assigned_follow_up_ids:
        enqueue_assignment_mails(context, batch_id=operations[-1].id)
    return context.change_counter


def _begin_batch(
    push: _Push, operations: Sequence[Operation]
) -> tuple[OperationContext, set[UUID]]:
    """Lock the company and mark `operations` as applied. Also return the ids that are no replay."""
    company_id = operations[0].company_id
    parameters = {
        "user_id": push.user_id,
        "company_id": company_id,
        "operation_ids": [operation.id for operation in operations],
    }
    row = push.session.connection().execute(_BEGIN_BATCH, parameters).one_or_none()
    if row is None:
        raise NotFoundError("company", company_id)
    if row.change_counter == row.snapshot_counter + 1:
        access = build_access(row, user_id=push.user_id, company_id=company_id)
    else:
        # Another write committed between the snapshot and the lock, so `row` may be stale.
        access = _load_access(push, company_id)
    context = OperationContext(
        session=push.session,
        access=access,
        change_counter=row.change_counter,
        device_id=push.request.device_id,
        received_at=push.received_at,
        clock_offset=push.received_at - push.request.sent_at,
    )
    return context, set(row.new_operation_ids or ())


def _load_access(push: _Push, company_id: UUID) -> CompanyAccess:
    access = find_access(push.session, user_id=push.user_id, company_id=company_id)
    if access is None:
        raise NotFoundError("company", company_id)
    return access


def _apply_operation(context: OperationContext, operation: Operation) -> None:
    if context.access.status != "active" and operation.type not in LATE_DELIVERY_TYPES:
        raise NotFoundError("company", context.company_id)
    HANDLERS[operation.type](context=context, payload=operation.payload)
    # Handlers mix ORM objects and Core statements, and the next one must see the writes of both.
    context.session.flush()
    context.session.expire_all()


def _describe_failure(push: _Push, operation: Operation, error: Exception) -> OperationResult:
    if not isinstance(error, ApiError):
        _logger.error("operation_failed", operation_id=str(operation.id), exc_info=error)
        body = ErrorBody(code="serverError", message="Internal server error.")
        return _build_failure(operation.id, body, is_retryable=True)

    # The role or assignment that once allowed a resent operation may be resent by another phone.
    is_awaiting_permission = (
        error.status == HTTPStatus.FORBIDDEN
        and operation.id in push.request.resent_operation_ids
        and is_in_replay_period(push.session, received_at=push.received_at)
    )
    is_retryable = is_awaiting_permission or error.body.code in ("missingDependency", "rateLimited")
    return _build_failure(operation.id, error.body, is_retryable=is_retryable)


def _build_failure(operation_id: UUID, error: ErrorBody, *, is_retryable: bool) -> OperationResult:
    return OperationResult(
        id=operation_id,
        outcome="retry" if is_retryable else "refused",
        change_counter=None,
        error=error,
    )
