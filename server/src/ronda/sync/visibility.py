"""Which visits and follow-ups a member may see. Pull, media, PDF and export all filter by these."""

from typing import Literal, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, false, or_, true
from sqlalchemy.orm import aliased

from ronda.follow_ups.models import FollowUp
from ronda.members.schemas import Permission
from ronda.permissions import CompanyAccess
from ronda.visits.models import Visit

# Aliases keep the subqueries intact in a statement that selects from both tables.
_AssignedFollowUp = aliased(FollowUp)
_SourceVisit = aliased(Visit)


class AccessParameters(NamedTuple):
    """Replaces a `CompanyAccess` in a statement that is built once and bound per request."""

    company_id: ColumnElement[UUID]
    user_id: ColumnElement[UUID]
    permissions: frozenset[Permission]
    status: Literal["active"] = "active"


def build_visit_visibility(access: CompanyAccess | AccessParameters) -> ColumnElement[bool]:
    """Return the condition on `Visit`, including its company, that `access` may see."""
    if access.status != "active":
        return false()
    has_assigned_follow_up = exists().where(
        _AssignedFollowUp.company_id == access.company_id,
        _AssignedFollowUp.visit_id == Visit.id,
        _AssignedFollowUp.assignee_id == access.user_id,
    )
    is_own = or_(Visit.user_id == access.user_id, has_assigned_follow_up)
    return and_(
        Visit.company_id == access.company_id,
        true() if "viewAllVisits" in access.permissions else is_own,
    )


def build_follow_up_visibility(access: CompanyAccess | AccessParameters) -> ColumnElement[bool]:
    """Return the condition on `FollowUp`, including its company, that `access` may see."""
    if "viewFollowUps" not in access.permissions:
        return false()
    is_from_own_visit = exists().where(
        _SourceVisit.company_id == access.company_id,
        _SourceVisit.id == FollowUp.visit_id,
        _SourceVisit.user_id == access.user_id,
    )
    is_own = or_(FollowUp.assignee_id == access.user_id, is_from_own_visit)
    return and_(
        FollowUp.company_id == access.company_id,
        true() if "manageFollowUps" in access.permissions else is_own,
    )
