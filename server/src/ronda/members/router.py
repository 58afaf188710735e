"""Routes for one's own memberships. Admins' changes arrive as sync operations instead."""

from uuid import UUID

from fastapi import APIRouter

from ronda.accounts.authentication import CurrentUser
from ronda.accounts.schemas import Account
from ronda.accounts.service import load_account
from ronda.database import DatabaseSession
from ronda.members import own_memberships
from ronda.members.schemas import JoinRequest
from ronda.rate_limits import IP_RATE_LIMIT

router = APIRouter(prefix="/memberships", tags=["members"])


@router.post("", dependencies=[IP_RATE_LIMIT])
def request_to_join(body: JoinRequest, user: CurrentUser, session: DatabaseSession) -> Account:
    own_memberships.request_to_join(session, user=user, join_code=body.join_code)
    return load_account(session, user=user)


@router.post("/{membership_id}/accept")
def accept_invitation(membership_id: UUID, user: CurrentUser, session: DatabaseSession) -> Account:
    own_memberships.accept_invitation(session, user=user, membership_id=membership_id)
    return load_account(session, user=user)


@router.delete("/{membership_id}")
def end_membership(membership_id: UUID, user: CurrentUser, session: DatabaseSession) -> Account:
    """Leave a company, cancel a join request or decline an invitation."""
    own_memberships.end_membership(session, user=user, membership_id=membership_id)
    return load_account(session, user=user)
