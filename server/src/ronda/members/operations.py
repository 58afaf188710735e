"""The handlers of the `member.*` operations, which admins queue."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID, uuid4

from ronda.accounts.models import User
from ronda.accounts.users import find_user
from ronda.companies.models import Company
from ronda.errors import ApiError, NotFoundError
from ronda.imports.placeholders import claim_company_visits
from ronda.mail.outbox import enqueue_mail
from ronda.members.mails import build_approval_mail, build_denial_mail, build_invitation_mail
from ronda.members.models import Membership
from ronda.members.schemas import MemberInvitePayload, MemberRemovePayload, MemberRolePayload
from ronda.members.service import (
    find_invitation,
    find_membership,
    remove_membership,
    require_other_admin,
    update_membership,
)
from ronda.rate_limits import RateLimit, count_action
from ronda.sync.context import OperationContext

INVITER_LIMIT = RateLimit("invitations_per_admin", 200, timedelta(days=1))
INVITEE_LIMIT = RateLimit("invitations_per_admin_and_email", 5, timedelta(days=1))


def _get_membership(context: OperationContext, membership_id: UUID) -> Membership:
    membership = find_membership(
        context.session, Membership.id == membership_id, company_id=context.company_id
    )
    if membership is None:
        raise NotFoundError("membership", membership_id)
    return membership


def _save_invitation(context: OperationContext, payload: MemberInvitePayload) -> None:
    session = context.session
    invitation = find_invitation(session, company_id=context.company_id, email=payload.email)
    if invitation is not None:
        update_membership(
            invitation,
            status="invited",
            role=payload.role,
            has_field_role=invitation.has_field_role,
            change_counter=context.change_counter,
        )
        return
    # A resend that was queued offline may name an invitation that has since been declined.
    is_id_taken = session.get(Membership, payload.membership_id) is not None
    session.add(
        Membership(
            id=uuid4() if is_id_taken else payload.membership_id,
            company_id=context.company_id,
            invited_email=payload.email,
            role=payload.role,
            status="invited",
            change_counter=context.change_counter,
        )
    )


def invite_member(*, context: OperationContext, payload: MemberInvitePayload) -> None:
    context.require_permission("manageMembers")
    session = context.session
    invitee = find_user(session, email=payload.email)
    if invitee is not None and find_membership(
        session,
        Membership.user_id == invitee.id,
        Membership.status == "active",
        company_id=context.company_id,
    ):
        raise ApiError(HTTPStatus.CONFLICT, "alreadyMember", "email belongs to an active member.")
    count_action(session, limit=INVITER_LIMIT, subject=context.user_id)
    count_action(session, limit=INVITEE_LIMIT, subject=f"{context.user_id}:{payload.email}")
    _save_invitation(context, payload)

    company = session.get_one(Company, context.company_id)
    inviter = session.get_one(User, context.user_id)
    enqueue_mail(
        session,
        key=f"invitation:{uuid4()}",
        recipient=payload.email,
        reply_to=inviter.email,
        content=build_invitation_mail(
            language=invitee.language if invitee else company.default_language,
            company_name=company.name,
            inviter_name=inviter.display_name,
            email=payload.email,
            role=payload.role,
        ),
    )


def approve_member(*, context: OperationContext, payload: MemberRolePayload) -> None:
    """Approve a join request. A request that another admin approved first is left as it is."""
    context.require_permission("manageMembers")
    session = context.session
    membership = _get_membership(context, payload.membership_id)
    if membership.status == "active":
        return
    if membership.status != "requested":
        raise NotFoundError("join request", payload.membership_id)
    update_membership(
        membership,
        status="active",
        role=payload.role,
        has_field_role=payload.has_field_role,
        change_counter=context.change_counter,
    )
    user = session.get_one(User, membership.user_id)
    invitation = find_invitation(session, company_id=context.company_id, email=user.email)
    if invitation is not None:
        remove_membership(invitation, change_counter=context.change_counter)
    claim_company_visits(
        session, user=user, company_id=context.company_id, change_counter=context.change_counter
    )

    company = session.get_one(Company, context.company_id)
    content = build_approval_mail(
        language=user.language, company_name=company.name, role=payload.role
    )
    enqueue_mail(session, key=f"approval:{uuid4()}", recipient=user.email, content=content)


def set_member_role(*, context: OperationContext, payload: MemberRolePayload) -> None:
    context.require_permission("manageMembers")
    membership = _get_membership(context, payload.membership_id)
    if membership.status not in ("active", "invited"):
        raise NotFoundError("member or invitation", payload.membership_id)
    if payload.role != "admin":
        require_other_admin(context.session, membership=membership)
    update_membership(
        membership,
        status=membership.status,
        role=payload.role,
        has_field_role=payload.has_field_role,
        change_counter=context.change_counter,
    )


def remove_member(*, context: OperationContext, payload: MemberRemovePayload) -> None:
    context.require_permission("manageMembers")
    session = context.session
    membership = _get_membership(context, payload.membership_id)
    require_other_admin(session, membership=membership)
    if membership.status == "requested":
        user = session.get_one(User, membership.user_id)
        company = session.get_one(Company, context.company_id)
        content = build_denial_mail(language=user.language, company_name=company.name)
        enqueue_mail(session, key=f"denial:{uuid4()}", recipient=user.email, content=content)
    remove_membership(membership, change_counter=context.change_counter)
