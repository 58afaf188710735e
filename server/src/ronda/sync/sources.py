"""The queries of a pull, built once for each set of permissions."""

from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    Executable,
    Select,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
    tuple_,
)

from ronda.companies.models import Company
from ronda.customers.models import Customer, Site
from ronda.follow_ups.models import FollowUp
from ronda.forms.models import Form, FormVersion
from ronda.members.models import Membership
from ronda.members.schemas import Permission
from ronda.sync import records
from ronda.sync.models import PulledRow
from ronda.sync.visibility import (
    AccessParameters,
    build_follow_up_visibility,
    build_visit_visibility,
)
from ronda.visits.models import Visit

MAX_DOCUMENT_ROWS = 50
MAX_SMALL_ROWS = 500

_COMPANY_ID = bindparam("company_id", type_=Uuid)
_USER_ID = bindparam("user_id", type_=Uuid)
_LAST_ID = bindparam("last_id", type_=Uuid)


@dataclass(frozen=True, slots=True)
class Source:
    """A keyset query for `(sort_value, id, record)`. The record is null past `byte_budget`."""

    page_key: str
    statement: Executable
    row_limit: int
    is_in_first_sweep: bool = True
    """False for visits, which the backfill brings, and for removals."""


@dataclass(frozen=True, slots=True)
class PullSources:
    sweep: list[Source]
    """Referenced records precede the records that reference them."""
    backfill: Source


@cache
def build_pull_sources(permissions: frozenset[Permission]) -> PullSources:
    access = AccessParameters(_COMPANY_ID, _USER_ID, permissions)
    is_visit_visible = build_visit_visibility(access)
    is_member_visible = Membership.company_id == _COMPANY_ID
    if "manageMembers" not in permissions:
        # An open invitation consists of an email address.
        is_member_visible &= Membership.user_id.is_not(None)

    company_record = records.build_company_record(permissions)
    member_record = records.build_member_record(permissions)
    sweep = [
        _build_source("company", Company, company_record, Company.id == _COMPANY_ID),
        _build_source("members", Membership, member_record, is_member_visible),
        _build_shared_source("formVersions", FormVersion, records.FORM_VERSION_RECORD),
        _build_shared_source("forms", Form, records.FORM_RECORD),
        _build_shared_source("customers", Customer, records.CUSTOMER_RECORD),
        _build_shared_source("sites", Site, records.SITE_RECORD),
        _build_source("visits", Visit, records.VISIT_RECORD, is_visit_visible),
        _build_source(
            "followUps", FollowUp, records.FOLLOW_UP_RECORD, build_follow_up_visibility(access)
        ),
    ]
    if "viewFollowUps" in permissions and "manageFollowUps" not in permissions:
        sweep += _build_removal_sources(access)
    return PullSources(sweep=sweep, backfill=_build_backfill_source(is_visit_visible))


def _build_removal_sources(access: AccessParameters) -> list[Source]:
    """Within one cursor scope, only a reassignment takes a record out of a member's view."""
    was_assignee = access.user_id == any_(FollowUp.former_assignee_ids)
    had_assigned_follow_up = exists().where(
        FollowUp.company_id == Visit.company_id, FollowUp.visit_id == Visit.id, was_assignee
    )
    is_visit_removed = and_(had_assigned_follow_up, build_visit_visibility(access).is_not(True))
    is_follow_up_removed = and_(was_assignee, build_follow_up_visibility(access).is_not(True))
    return [
        _build_source("removals", Visit, records.VISIT_REMOVAL, is_visit_removed),
        _build_source("removals", FollowUp, records.FOLLOW_UP_REMOVAL, is_follow_up_removed),
    ]


def _build_shared_source(
    page_key: str, model: type[PulledRow], record: ColumnElement[Any]
) -> Source:
    return _build_source(page_key, model, record, model.company_id == _COMPANY_ID)


def _build_source(
    page_key: str,
    model: type[PulledRow | Membership | Company],
    record: ColumnElement[Any],
    condition: ColumnElement[bool],
) -> Source:
    counter = Company.record_change_counter if model is Company else model.change_counter
    row_limit = MAX_DOCUMENT_ROWS if page_key in ("formVersions", "visits") else MAX_SMALL_ROWS
    last_keyset = tuple_(bindparam("last_counter", type_=BigInteger), _LAST_ID)
    rows = (
        select(counter, model.id, cast(record, Text).label("record"))
        .where(
            condition,
            tuple_(counter, model.id) > last_keyset,
            counter <= bindparam("target_counter"),
        )
        .order_by(counter, model.id)
        .limit(row_limit)
    )
    return Source(
        page_key=page_key,
        statement=_apply_byte_budget(rows, is_descending=False),
        row_limit=row_limit,
        is_in_first_sweep=page_key not in ("visits", "removals"),
    )


def _build_backfill_source(is_visit_visible: ColumnElement[bool]) -> Source:
    last_keyset = tuple_(bindparam("last_submitted_at", type_=DateTime(timezone=True)), _LAST_ID)
    rows = (
        select(Visit.submitted_at, Visit.id, cast(records.VISIT_RECORD, Text).label("record"))
        .where(
            is_visit_visible,
            tuple_(Visit.submitted_at, Visit.id) < last_keyset,
            Visit.change_counter <= bindparam("max_counter"),
        )
        .order_by(Visit.submitted_at.desc(), Visit.id.desc())
        .limit(MAX_DOCUMENT_ROWS)
    )
    return Source("visits", _apply_byte_budget(rows, is_descending=True), MAX_DOCUMENT_ROWS)


def _apply_byte_budget(rows: Select[Any, Any, str], *, is_descending: bool) -> Executable:
    """Withhold each record that starts past the budget, so that it never leaves the database."""
    sort_value, row_id, record = rows.subquery().columns
    order = [column.desc() if is_descending else column for column in (sort_value, row_id)]
    byte_count = func.octet_length(record)
    start_offset = func.sum(byte_count).over(order_by=order, rows=(None, 0)) - byte_count
    is_within_budget = start_offset < bindparam("byte_budget", type_=BigInteger)
    return select(sort_value, row_id, case((is_within_budget, record))).order_by(*order)
