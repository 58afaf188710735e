"""Requests, operation payloads and pulled records of memberships."""

from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime
from typing_extensions import TypeAliasType

from ronda.schemas import ApiModel, EmailAddress, ShortText

Role = TypeAliasType("Role", Literal["admin", "manager", "viewer", "field"])
MembershipStatus = TypeAliasType(
    "MembershipStatus", Literal["invited", "requested", "active", "removed"]
)
Permission = TypeAliasType(
    "Permission",
    Literal[
        "logVisits",
        "viewDashboard",
        "viewAllVisits",
        "editAnyVisit",
        "viewFollowUps",
        "manageFollowUps",
        "editCustomers",
        "mergeCustomers",
        "sendReports",
        "exportVisits",
        "manageForms",
        "manageMembers",
        "manageCompany",
    ],
)


class JoinRequest(ApiModel):
    join_code: ShortText
    """Accepted in any case, with any spaces or dashes."""


class MemberInvitePayload(ApiModel):
    """Inviting an address again resends its invitation."""

    membership_id: UUID
    email: EmailAddress
    role: Role


class MemberRolePayload(ApiModel):
    membership_id: UUID
    role: Role
    has_field_role: bool


class MemberRemovePayload(ApiModel):
    """Removes a member, denies a join request or revokes an invitation."""

    membership_id: UUID


class MemberRecord(ApiModel):
    id: UUID
    user_id: UUID | None
    """Null for an invitation that nobody has accepted."""
    display_name: str
    email: str | None
    """Null unless the caller is an admin."""
    role: Role
    has_field_role: bool
    status: MembershipStatus
    created_at: AwareDatetime


class MembershipSummary(ApiModel):
    """One of the caller's own memberships."""

    id: UUID
    company_id: UUID
    company_name: str
    role: Role
    has_field_role: bool
    status: MembershipStatus
    permissions: list[Permission]
    """From the server's permission table, so that the app holds no copy of it."""
