"""Requests and responses of accounts."""

from uuid import UUID

from pydantic import AwareDatetime

from ronda.billing.schemas import EntitlementRecord
from ronda.members.schemas import MembershipSummary
from ronda.schemas import ApiModel, EmailAddress, Language, LongText, Name, ShortText


class SignUpRequest(ApiModel):
    email: EmailAddress
    password: LongText
    display_name: Name
    language: Language


class SignInRequest(ApiModel):
    email: EmailAddress
    password: LongText


class ResetRequest(ApiModel):
    email: EmailAddress


class ResetConfirmation(ApiModel):
    email: EmailAddress
    code: ShortText
    password: LongText


class EmailConfirmation(ApiModel):
    code: ShortText


class ProfileChanges(ApiModel):
    """A key that is absent or null keeps its value."""

    display_name: Name | None = None
    language: Language | None = None


class PasswordChangeRequest(ApiModel):
    current_password: LongText
    new_password: LongText


class AccountDeleteRequest(ApiModel):
    password: LongText


class UserRecord(ApiModel):
    id: UUID
    email: str
    display_name: str
    language: Language
    is_email_verified: bool


class Account(ApiModel):
    """The response of `GET /me`."""

    user: UserRecord
    memberships: list[MembershipSummary]
    hidden_invitation_count: int
    """Invitations that are left out of `memberships` until the email is verified."""
    entitlement: EntitlementRecord
    server_time: AwareDatetime
    epoch: UUID
    """Changes when the server is restored from a backup."""
    templates_version: str


class SessionResponse(ApiModel):
    """The response of sign-up, sign-in and confirm-reset."""

    token: str
    account: Account
