"""The role-to-permission table, and the guards that enforce it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select
from sqlalchemy.orm import Session

from ronda.billing.models import Entitlement
from ronda.companies.models import Company
from ronda.errors import ApiError, NotFoundError
from ronda.members.models import Membership
from ronda.members.schemas import MembershipStatus, Permission, Role

_VIEWER_PERMISSIONS = frozenset[Permission]({"viewDashboard", "viewAllVisits"})
_MANAGER_PERMISSIONS = _VIEWER_PERMISSIONS | frozenset[Permission](
    {
        "editAnyVisit",
        "viewFollowUps",
        "manageFollowUps",
        "editCustomers",
        "mergeCustomers",
        "sendReports",
        "exportVisits",
    }
)
_ADMIN_PERMISSIONS = _MANAGER_PERMISSIONS | frozenset[Permission](
    {"manageForms", "manageMembers", "manageCompany"}
)

ROLE_PERMISSIONS: dict[Role, frozenset[Permission]] = {
    "field": frozenset({"logVisits", "viewFollowUps", "editCustomers"}),
    "viewer": _VIEWER_PERMISSIONS,
    "manager": _MANAGER_PERMISSIONS,
    "admin": _ADMIN_PERMISSIONS,
}


def compute_permissions(
    *,
    role: Role,
    has_field_role: bool,
    status: MembershipStatus,
    crew_sees_all_visits: bool = False,
) -> frozenset[Permission]:
    if status != "active":
        return frozenset()
    permissions = ROLE_PERMISSIONS[role]
    if has_field_role:
        permissions |= ROLE_PERMISSIONS["field"]
    if crew_sees_all_visits:
        permissions |= {"viewAllVisits"}
    return permissions


@dataclass(frozen=True, slots=True)
class CompanyAccess:
    """What one user may do in one company."""

    user_id: UUID
    company_id: UUID
    role: Role
    status: MembershipStatus
    permissions: frozenset[Permission]
    """Empty unless `status` is active."""
    field_access_ended_at: datetime | None
    entitlement_active_until: datetime | None


def select_access(user_id: ColumnElement[UUID]) -> Select[*tuple[Any, ...]]:
    """Select what `build_access` needs, for `user_id` in the company of parameter `company_id`."""
    return (
        select(
            Membership.user_id,
            Membership.role,
            Membership.has_field_role,
            Membership.status,
            Membership.field_access_ended_at,
            Company.crew_sees_all_visits,
            Entitlement.active_until,
        )
        .join_from(Membership, Company, Company.id == Membership.company_id)
        .join(Entitlement, Entitlement.user_id == Membership.user_id)
        .where(Membership.company_id == bindparam("company_id"), Membership.user_id == user_id)
    )


_SELECT_ACCESS = select_access(bindparam("user_id"))


def find_access(session: Session, *, user_id: UUID, company_id: UUID) -> CompanyAccess | None:
    """Return the user's access whatever the membership's status, or None without a membership."""
    parameters = {"user_id": user_id, "company_id": company_id}
    row = session.connection().execute(_SELECT_ACCESS, parameters).mappings().one_or_none()
    return None if row is None else build_access(row, company_id=company_id)


def build_access(row: Mapping[Any, Any], *, company_id: UUID) -> CompanyAccess:
    """Convert a `row` that has the columns of `select_access`."""
    return CompanyAccess(
        user_id=row["user_id"],
        company_id=company_id,
        role=row["role"],
        status=row["status"],
        permissions=compute_permissions(
            role=row["role"],
            has_field_role=row["has_field_role"],
            status=row["status"],
            crew_sees_all_visits=row["crew_sees_all_visits"],
        ),
        field_access_ended_at=row["field_access_ended_at"],
        entitlement_active_until=row["active_until"],
    )


def require_permission(access: CompanyAccess, permission: Permission) -> None:
    """Raise 404 unless the membership is active, and 403 unless it has `permission`."""
    if access.status != "active":
        raise NotFoundError("company", access.company_id)
    if permission not in access.permissions:
        raise ApiError(
            HTTPStatus.FORBIDDEN, "forbidden", f"Role {access.role} lacks permission {permission}."
        )


def require_access(
    session: Session, *, user_id: UUID, company_id: UUID, permission: Permission | None = None
) -> CompanyAccess:
    """Return an active member's access. Raise 404 for anyone else, 403 without `permission`."""
    access = find_access(session, user_id=user_id, company_id=company_id)
    if access is None or access.status != "active":
        raise NotFoundError("company", company_id)
    if permission is not None:
        require_permission(access, permission)
    return access
