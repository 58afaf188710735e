"""Requests and responses of push and pull."""

from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from ronda.companies.schemas import CompanyRecord
from ronda.customers.schemas import CustomerRecord, SiteRecord
from ronda.errors import ErrorBody
from ronda.follow_ups.schemas import FollowUpRecord
from ronda.forms.schemas import FormRecord, FormVersionRecord
from ronda.members.schemas import MemberRecord
from ronda.schemas import ApiModel
from ronda.sync.operations import Operation
from ronda.visits.schemas import VisitRecord

MAX_BATCH_SIZE = 50


class PushRequest(ApiModel):
    device_id: UUID
    sent_at: AwareDatetime
    """The device's clock when it sent the request, from which the server derives its offset."""
    operations: list[Operation] = Field(max_length=MAX_BATCH_SIZE)


class OperationResult(ApiModel):
    id: UUID
    outcome: Literal["applied", "refused", "retry"]
    """`applied` covers a replay; `retry` is a missing dependency or a server fault."""
    change_counter: int | None
    """For an applied operation, the company's counter value that includes it."""
    error: ErrorBody | None


class PushResponse(ApiModel):
    results: list[OperationResult]


class Removal(ApiModel):
    """A record that the caller may no longer see."""

    entity: Literal["visit", "followUp"]
    id: UUID


class ChangePage(ApiModel):
    """The response of `GET /companies/{companyId}/changes?cursor=`."""

    cursor: str
    """Opaque; the next request sends it back."""
    has_more: bool
    is_reset: bool
    """This page restarts from the beginning, so earlier pulled records are obsolete."""
    change_counter: int
    """Once `has_more` is false, every change up to this counter value has been delivered."""
    company: CompanyRecord | None
    members: list[MemberRecord]
    forms: list[FormRecord]
    form_versions: list[FormVersionRecord]
    customers: list[CustomerRecord]
    sites: list[SiteRecord]
    visits: list[VisitRecord]
    follow_ups: list[FollowUpRecord]
    removals: list[Removal]
    open_follow_up_count: int | None
    """For a viewer, who receives no follow-ups. Null otherwise, and when nothing changed."""
