"""Begins the transaction in which one company's operations are applied."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Connection, Uuid, bindparam, exists, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY, insert

from ronda.accounts.authentication import SELECT_TOKEN_OWNER, hash_token, require_token_owner
from ronda.companies.change_counter import INCREMENT_COUNTER
from ronda.companies.models import Company
from ronda.permissions import CompanyAccess, build_access, select_access
from ronda.precompiled import execute_precompiled
from ronda.sync.models import AppliedOperation

_CALLER = (
    select_access(SELECT_TOKEN_OWNER.scalar_subquery())
    .add_columns(Company.change_counter.label("snapshot_counter"))
    .cte("caller")
)
# Only a signed-in member or former member can take the lock.
_LOCKED_COMPANY = INCREMENT_COUNTER.where(exists(_CALLER.select())).cte("locked_company")
# Joining the locked row puts the replay check after the lock. A rollback undoes the claim.
_CLAIMED_OPERATIONS = (
    insert(AppliedOperation)
    .from_select(
        ["user_id", "company_id", "operation_id"],
        select(
            _CALLER.c.user_id,
            bindparam("company_id", type_=Uuid),
            func.unnest(bindparam("operation_ids", type_=ARRAY(Uuid))),
        ).join_from(_CALLER, _LOCKED_COMPANY, true()),
    )
    .on_conflict_do_nothing()
    .returning(AppliedOperation.operation_id)
    .cte("claimed_operations")
)
# One statement, because round trips are most of the cost of a push with one operation.
_BEGIN_BATCH = select(
    _CALLER,
    select(_LOCKED_COMPANY.c.change_counter).label("change_counter"),
    select(func.array_agg(_CLAIMED_OPERATIONS.c.operation_id)).label("new_operation_ids"),
)


class BatchStart(NamedTuple):
    access: CompanyAccess
    is_access_stale: bool
    """Another write committed between the reading of `access` and the lock."""
    change_counter: int
    new_operation_ids: Sequence[UUID]
    """The operations that are not replays."""


def begin_batch(
    connection: Connection, *, token: str, company_id: UUID, operation_ids: Sequence[UUID]
) -> BatchStart | None:
    """Authenticate `token`, lock the company and mark the operations as applied.

    Raise 401 for an invalid `token`. Return None if its user never belonged to the company.
    """
    parameters = {
        "token_hash": hash_token(token),
        "company_id": company_id,
        "locked_company_id": company_id,
        "operation_ids": operation_ids,
    }
    row = execute_precompiled(connection, _BEGIN_BATCH, parameters)
    if row is None:
        require_token_owner(connection, token)
        return None
    return BatchStart(
        access=build_access(row, company_id=company_id),
        is_access_stale=row["change_counter"] != row["snapshot_counter"] + 1,
        change_counter=row["change_counter"],
        new_operation_ids=row["new_operation_ids"] or [],
    )
