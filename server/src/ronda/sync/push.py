"""Applies a phone's operations exactly once, and answers each of them."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

import structlog
from sqlalchemy import Connection
from sqlalchemy.orm import Session

from ronda.accounts.authentication import require_token_owner
from ronda.database import create_session
from ronda.errors import ApiError, ErrorBody, NotFoundError
from ronda.follow_ups.assignment_mail import enqueue_assignment_mails
from ronda.permissions import find_access
from ronda.sync.batches import BatchStart, begin_batch
from ronda.sync.context import OperationContext
from ronda.sync.epoch import is_in_replay_period
from ronda.sync.handlers import ACCESS_CHANGING_TYPES, HANDLERS, LATE_DELIVERY_TYPES
from ronda.sync.operations import Operation
from ronda.sync.schemas import MalformedOperation, OperationResult, PushRequest

_RETRYABLE_CODES = frozenset({"missingDependency", "rateLimited"})

_logger = structlog.get_logger()


@dataclass(frozen=True, slots=True)
class _Push:
    connection: Connection
    session: Session
    token: str
    request: PushRequest
    received_at: datetime

    def commit(self) -> None:
        # Only the session's own commit sends the tasks that were queued through it.
        if self.session.in_transaction():
            self.session.commit()
        self.connection.commit()

    def rollback(self) -> None:
        self.session.rollback()
        self.connection.rollback()


def commit_operations(
    connection: Connection, *, token: str, request: PushRequest, received_at: datetime
) -> list[OperationResult]:
    """Apply `request` and return its results in order. Each company's part commits separately."""
    batches: dict[UUID, list[Operation]] = defaultdict(list)
    for operation in request.operations:
        if not isinstance(operation, MalformedOperation):
            batches[operation.company_id].append(operation)
    if not batches:
        require_token_owner(connection, token)

    with create_session(connection) as session:
        push = _Push(connection, session, token, request, received_at)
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
    company_id = operations[0].company_id
    operation_ids = [operation.id for operation in operations]
    start = begin_batch(
        push.connection, token=push.token, company_id=company_id, operation_ids=operation_ids
    )
    if start is None:
        not_found = NotFoundError("company", company_id)
        return [_describe_failure(push, operation, not_found) for operation in operations]
    try:
        _apply_batch(push, start, operations)
        push.commit()
    except Exception as error:
        push.rollback()
        if len(operations) == 1:
            return [_describe_failure(push, operations[0], error)]
        return [result for operation in operations for result in _commit_batch(push, [operation])]
    return [
        OperationResult(
            id=operation_id, outcome="applied", change_counter=start.change_counter, error=None
        )
        for operation_id in operation_ids
    ]


def _apply_batch(push: _Push, start: BatchStart, operations: Sequence[Operation]) -> None:
    context = OperationContext(
        connection=push.connection,
        session=push.session,
        access=start.access,
        change_counter=start.change_counter,
        device_id=push.request.device_id,
        received_at=push.received_at,
        clock_offset=push.received_at - push.request.sent_at,
    )
    if start.is_access_stale:
        _reload_access(context)
    pending_ids = set(start.new_operation_ids)
    for operation in operations:
        if operation.id not in pending_ids:
            continue
        pending_ids.remove(operation.id)
        context.is_resent = operation.id in push.request.resent_operation_ids
        _apply_operation(context, operation)
        if operation.type in ACCESS_CHANGING_TYPES:
            _reload_access(context)

    if context.assigned_follow_up_ids:
        enqueue_assignment_mails(context, batch_id=operations[-1].id)


def _reload_access(context: OperationContext) -> None:
    access = find_access(context.session, user_id=context.user_id, company_id=context.company_id)
    if access is None:
        raise NotFoundError("company", context.company_id)
    context.access = access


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
    is_retryable = is_awaiting_permission or error.body.code in _RETRYABLE_CODES
    return _build_failure(operation.id, error.body, is_retryable=is_retryable)


def _build_failure(operation_id: UUID, error: ErrorBody, *, is_retryable: bool) -> OperationResult:
    return OperationResult(
        id=operation_id,
        outcome="retry" if is_retryable else "refused",
        change_counter=None,
        error=error,
    )
