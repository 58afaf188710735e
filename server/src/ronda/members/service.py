"""The state changes of a membership. Callers hold the company's lock."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from ronda.accounts.models import User
from ronda.clock import get_current_time
from ronda.errors import ApiError
from ronda.members.models import Membership
from ronda.members.schemas import MembershipStatus, Role
from ronda.permissions import compute_permissions


def find_membership(
    session: Session, *conditions: ColumnElement[bool], company_id: UUID
) -> Membership | None:
    """Read the company's matching membership, replacing any copy loaded before the lock."""
    return session.scalar(
        select(Membership)
        .where(Membership.company_id == company_id, *conditions)
        .limit(1)
        .execution_options(populate_existing=True)
    )


def find_invitation(session: Session, *, company_id: UUID, email: str) -> Membership | None:
    return find_membership(
        session,
        Membership.invited_email == email,
        Membership.status == "invited",
        company_id=company_id,
    )


def list_admins(session: Session, *, company_id: UUID) -> list[User]:
    return list(
        session.scalars(
            select(User)
            .join(Membership)
            .where(
                Membership.company_id == company_id,
                Membership.role == "admin",
                Membership.status == "active",
            )
        )
    )


def is_last_admin(session: Session, *, membership: Membership) -> bool:
    admins = list_admins(session, company_id=membership.company_id)
    return [admin.id for admin in admins] == [membership.user_id]


def require_other_admin(session: Session, *, membership: Membership) -> None:
    """Raise 409 if the company would have no admin without `membership`."""
    if is_last_admin(session, membership=membership):
        raise ApiError(
            HTTPStatus.CONFLICT,
            "lastAdmin",
            f"Membership {membership.id} is the last admin of company {membership.company_id}.",
        )


def _can_log_visits(membership: Membership) -> bool:
    return "logVisits" in compute_permissions(
        role=membership.role, has_field_role=membership.has_field_role, status=membership.status
    )


def update_membership(
    membership: Membership,
    *,
    status: MembershipStatus,
    role: Role,
    has_field_role: bool = False,
    change_counter: int,
) -> None:
    """Set the status and roles, and record when the member loses the right to log visits."""
    could_log_visits = _can_log_visits(membership)
    membership.status = status
    membership.role = role
    membership.has_field_role = has_field_role and role in ("admin", "manager")
    membership.change_counter = change_counter
    if status != "invited" and membership.user_id is not None:
        membership.invited_email = None
    if _can_log_visits(membership):
        membership.field_access_ended_at = None
    elif could_log_visits:
        membership.field_access_ended_at = get_current_time()


def remove_membership(membership: Membership, *, change_counter: int) -> None:
    update_membership(
        membership, status="removed", role=membership.role, change_counter=change_counter
    )
