"""Reads one page of a company's changes."""

import json
from collections import defaultdict
from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import Connection, bindparam, exists, func, select

from ronda.companies.models import Company
from ronda.follow_ups.models import FollowUp
from ronda.members.schemas import Permission
from ronda.permissions import CompanyAccess
from ronda.sync.cursor import MAX_UUID, Backfill, Cursor, Sweep, decode_cursor, encode_cursor
from ronda.sync.epoch import CURRENT_EPOCH
from ronda.sync.schemas import ChangePage
from ronda.sync.sources import PullSources, Source, build_pull_sources
from ronda.visits.models import Visit

PAGE_BYTE_BUDGET = 512 * 1024

# The permissions that decide what a pull contains. A change of any other keeps the cursor valid.
_VISIBILITY_PERMISSIONS = frozenset[Permission](
    {"viewAllVisits", "viewFollowUps", "manageFollowUps", "manageMembers", "manageCompany"}
)
_PAGE_KEYS = [str(field.alias) for field in ChangePage.model_fields.values()]

_SELECT_COUNTER_AND_EPOCH = select(Company.change_counter, CURRENT_EPOCH).where(
    Company.id == bindparam("company_id")
)
_IS_FROM_VOIDED_VISIT = exists().where(
    Visit.company_id == FollowUp.company_id,
    Visit.id == FollowUp.visit_id,
    Visit.void_reason.is_not(None),
)
_COUNT_OPEN_FOLLOW_UPS = select(func.count(FollowUp.id)).where(
    FollowUp.company_id == bindparam("company_id"),
    FollowUp.state != "closed",
    ~_IS_FROM_VOIDED_VISIT,
)


class _PageBuilder:
    """Collects records, as JSON text, until a row limit or the byte budget is reached."""

    def __init__(self, connection: Connection, access: CompanyAccess) -> None:
        self.is_full = False
        self._connection = connection
        self._access_parameters = {"company_id": access.company_id, "user_id": access.user_id}
        self._byte_budget = PAGE_BYTE_BUDGET
        self._records: dict[str, list[str]] = defaultdict(list)

    def add_records(self, source: Source, keyset: Mapping[str, Any]) -> tuple[Any, UUID] | None:
        """Add the records of `source` that follow `keyset`, and return the keyset of the last."""
        parameters = {**keyset, **self._access_parameters, "byte_budget": self._byte_budget}
        rows = self._connection.execute(source.statement, parameters).all()
        last_keyset = None
        for sort_value, row_id, record in rows:
            if record is None:
                break
            self._records[source.page_key].append(record)
            self._byte_budget -= len(record.encode())
            last_keyset = (sort_value, row_id)
        self.is_full = self._byte_budget <= 0 or len(rows) == source.row_limit
        return last_keyset

    def render_json(self, scalar_values: Mapping[str, object]) -> str:
        properties = {key: f"[{','.join(self._records[key])}]" for key in _PAGE_KEYS}
        properties["company"] = next(iter(self._records["company"]), "null")
        properties |= {key: json.dumps(value) for key, value in scalar_values.items()}
        return "{" + ",".join(f'"{key}":{value}' for key, value in properties.items()) + "}"


def read_change_page(connection: Connection, *, access: CompanyAccess, encoded_cursor: str) -> str:
    """Return a `ChangePage` as JSON. `connection` must be in a REPEATABLE READ transaction."""
    company = {"company_id": access.company_id}
    change_counter, epoch = connection.execute(_SELECT_COUNTER_AND_EPOCH, company).one()
    permissions = access.permissions & _VISIBILITY_PERMISSIONS
    scope = uuid5(epoch, f"{access.company_id} {access.user_id} {sorted(permissions)}")

    cursor = decode_cursor(encoded_cursor)
    is_reset = False
    if cursor is None or cursor.scope != scope or cursor.delivered_counter > change_counter:
        cursor = Cursor(scope=scope, backfill=Backfill(max_counter=change_counter))
        is_reset = True

    sources = build_pull_sources(permissions)
    page = _PageBuilder(connection, access)
    open_follow_up_count = None
    if cursor.delivered_counter < change_counter:
        _advance_sweep(page, cursor, sources, change_counter)
        if "viewFollowUps" not in permissions:
            open_follow_up_count = connection.scalar(_COUNT_OPEN_FOLLOW_UPS, company)
    if cursor.backfill is not None and not page.is_full:
        cursor.backfill = _advance_backfill(page, cursor.backfill, sources.backfill)

    is_current = cursor.delivered_counter == change_counter
    return page.render_json(
        {
            "cursor": encode_cursor(cursor),
            "hasMore": not is_current or cursor.backfill is not None,
            "isReset": is_reset,
            "isBackfilling": is_current and cursor.backfill is not None,
            "changeCounter": cursor.delivered_counter,
            "openFollowUpCount": open_follow_up_count,
        }
    )


def _advance_sweep(
    page: _PageBuilder, cursor: Cursor, sources: PullSources, change_counter: int
) -> None:
    """Fill `page` and update `cursor`. A row that changes mid-sweep moves into the next sweep."""
    sweep = cursor.sweep or Sweep(
        target_counter=change_counter, last_counter=cursor.delivered_counter
    )
    for source in sources.sweep[sweep.source_index :]:
        if cursor.delivered_counter > 0 or source.is_in_first_sweep:
            last_keyset = page.add_records(source, sweep.model_dump())
            if last_keyset is not None and page.is_full:
                sweep.last_counter, sweep.last_id = last_keyset
                cursor.sweep = sweep
                return
        elif source.page_key == "visits" and cursor.backfill is not None:
            # The newest visits fill the first screen, so they precede years of follow-ups.
            cursor.backfill = _advance_backfill(page, cursor.backfill, sources.backfill)
        sweep.source_index += 1
        sweep.last_counter, sweep.last_id = cursor.delivered_counter, MAX_UUID
        if page.is_full:
            cursor.sweep = sweep
            return
    cursor.delivered_counter = sweep.target_counter
    cursor.sweep = None


def _advance_backfill(page: _PageBuilder, backfill: Backfill, source: Source) -> Backfill | None:
    """Fill `page`, and return the remaining backfill, if any."""
    last_keyset = page.add_records(source, backfill.model_dump())
    if last_keyset is None or not page.is_full:
        return None
    backfill.last_submitted_at, backfill.last_id = last_keyset
    return backfill
