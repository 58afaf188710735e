"""What users do with their own memberships: list, request, accept and leave."""

from collections.abc import Iterator
from datetime import timedelta
from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, bindparam, or_, select
from sqlalchemy.orm import Session

from ronda.accounts.models import User
from ronda.companies.change_counter import increment_change_counter
from ronda.companies.join_codes import normalize_join_code
from ronda.companies.models import Company
from ronda.errors import ApiError, NotFoundError
from ronda.imports.placeholders import claim_company_visits
from ronda.mail.outbox import enqueue_mail
from ronda.members.mails import build_join_request_mail
from ronda.members.models import Membership
from ronda.members.schemas import MembershipSummary
from ronda.members.service import (
    find_membership,
    is_last_admin,
    list_admins,
    remove_membership,
    require_other_admin,
    update_membership,
)
from ronda.permissions import compute_permissions
from ronda.rate_limits import RateLimit, count_attempt

JOIN_ATTEMPT_LIMIT = RateLimit("join_attempts_per_user", 10, timedelta(minutes=15))


def _build_owner_condition(
    user_id: UUID | ColumnElement[UUID], email: str | ColumnElement[str]
) -> ColumnElement[bool]:
    """Match the user's memberships, and the invitations to the user's address."""
    return or_(
        Membership.user_id == user_id,
        and_(Membership.invited_email == email, Membership.status == "invited"),
    )


def _build_control_condition(user: User) -> ColumnElement[bool]:
    """Anyone can sign up with any address, so only a verified one can answer its invitations."""
    condition = _build_owner_condition(user.id, user.email)
    return condition if user.email_verified_at else and_(condition, Membership.status != "invited")


_SELECT_OWN_MEMBERSHIPS = (
    select(Membership, Company.name, Company.crew_sees_all_visits)
    .join(Company)
    .where(_build_owner_condition(bindparam("user_id"), bindparam("email")))
    .order_by(Company.name, Company.id, Membership.status == "invited")
)


class OwnMemberships(NamedTuple):
    summaries: list[MembershipSummary]
    hidden_invitation_count: int


def load_own_memberships(session: Session, *, user: User) -> OwnMemberships:
    """Return one summary per company. An invitation takes the place of a request or a removal.

    The invitations to an unverified address are only counted.
    """
    rows = session.execute(_SELECT_OWN_MEMBERSHIPS, {"user_id": user.id, "email": user.email}).all()
    visible_rows = [
        row for row in rows if user.email_verified_at or row.Membership.status != "invited"
    ]
    summaries_by_company = {
        membership.company_id: MembershipSummary(
            id=membership.id,
            company_id=membership.company_id,
            company_name=company_name,
            role=membership.role,
            has_field_role=membership.has_field_role,
            status=membership.status,
            permissions=sorted(
                compute_permissions(
                    role=membership.role,
                    has_field_role=membership.has_field_role,
                    status=membership.status,
                    crew_sees_all_visits=crew_sees_all_visits,
                )
            ),
        )
        for membership, company_name, crew_sees_all_visits in visible_rows
    }
    return OwnMemberships(list(summaries_by_company.values()), len(rows) - len(visible_rows))


def _lock_memberships(
    session: Session, *conditions: ColumnElement[bool]
) -> Iterator[tuple[Membership, int]]:
    """Lock the company of each matching membership, and yield it with the next counter value."""
    # A fixed order keeps two users of the same companies from deadlocking.
    statement = select(Membership).where(*conditions).order_by(Membership.company_id)
    for membership in session.scalars(statement).all():
        change_counter = increment_change_counter(session, company_id=membership.company_id)
        session.flush()
        session.refresh(membership)
        yield membership, change_counter


def _lock_own_membership(
    session: Session, *, user: User, membership_id: UUID
) -> tuple[Membership, int]:
    conditions = (Membership.id == membership_id, _build_control_condition(user))
    locked_membership = next(_lock_memberships(session, *conditions), None)
    if locked_membership is None:
        raise NotFoundError("membership", membership_id)
    return locked_membership


def request_to_join(session: Session, *, user: User, join_code: str) -> None:
    """Ask the company's admins for membership. Repeating a pending request changes nothing."""
    count_attempt(limit=JOIN_ATTEMPT_LIMIT, subject=user.id)
    company = session.scalar(
        select(Company)
        .where(Company.join_code == normalize_join_code(join_code))
        .with_for_update(key_share=True)
    )
    # A company has no admin only after its sole member deleted their account.
    if company is None or not (admins := list_admins(session, company_id=company.id)):
        raise ApiError(HTTPStatus.NOT_FOUND, "invalidJoinCode", "joinCode matches no company.")

    membership = find_membership(session, Membership.user_id == user.id, company_id=company.id)
    if membership is None:
        membership = Membership(company_id=company.id, user_id=user.id)
    elif membership.status == "active":
        raise ApiError(HTTPStatus.CONFLICT, "alreadyMember", "The user is already a member.")
    elif membership.status != "removed":
        return
    change_counter = increment_change_counter(session, company_id=company.id)
    update_membership(membership, status="requested", role="field", change_counter=change_counter)
    session.add(membership)

    for admin in admins:
        content = build_join_request_mail(
            language=admin.language, company_name=company.name, requester=user
        )
        enqueue_mail(session, key=f"join-request:{uuid4()}", recipient=admin.email, content=content)


def accept_invitation(session: Session, *, user: User, membership_id: UUID) -> None:
    invitation, change_counter = _lock_own_membership(
        session, user=user, membership_id=membership_id
    )
    if invitation.status == "active":
        return
    if invitation.status != "invited":
        raise NotFoundError("invitation", membership_id)
    # A user has one row per company, so a former member or a requester gets that row back.
    membership = (
        find_membership(session, Membership.user_id == user.id, company_id=invitation.company_id)
        or invitation
    )
    membership.user_id = user.id
    update_membership(
        membership,
        status="active",
        role=invitation.role,
        has_field_role=invitation.has_field_role,
        change_counter=change_counter,
    )
    if membership is not invitation:
        remove_membership(invitation, change_counter=change_counter)
    claim_company_visits(
        session, user=user, company_id=membership.company_id, change_counter=change_counter
    )


def end_membership(session: Session, *, user: User, membership_id: UUID) -> None:
    """Leave a company, cancel a join request or decline an invitation."""
    membership, change_counter = _lock_own_membership(
        session, user=user, membership_id=membership_id
    )
    require_other_admin(session, membership=membership)
    remove_membership(membership, change_counter=change_counter)


def mark_memberships_changed(session: Session, *, user: User) -> None:
    """Make every company of the user pull their member record again."""
    for membership, change_counter in _lock_memberships(session, Membership.user_id == user.id):
        membership.change_counter = change_counter


def _close_company(session: Session, *, last_admin: Membership, change_counter: int) -> None:
    """End the invitations and requests of a company, or raise 409 if it has other members."""
    other_memberships = session.scalars(
        select(Membership).where(
            Membership.company_id == last_admin.company_id,
            Membership.id != last_admin.id,
            Membership.status != "removed",
        )
    ).all()
    if any(membership.status == "active" for membership in other_memberships):
        require_other_admin(session, membership=last_admin)
    for membership in other_memberships:
        remove_membership(membership, change_counter=change_counter)


def leave_all_companies(session: Session, *, user: User) -> None:
    for membership, change_counter in _lock_memberships(session, _build_control_condition(user)):
        if is_last_admin(session, membership=membership):
            _close_company(session, last_admin=membership, change_counter=change_counter)
        remove_membership(membership, change_counter=change_counter)
