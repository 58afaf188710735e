"""Requests and responses of push and pull."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, PlainValidator, TypeAdapter, ValidationError

from ronda.companies.schemas import CompanyRecord
from ronda.customers.schemas import CustomerRecord, SiteRecord
from ronda.errors import ErrorBody, describe_validation_errors
from ronda.follow_ups.schemas import FollowUpRecord
from ronda.forms.schemas import FormRecord, FormVersionRecord
from ronda.members.schemas import MemberRecord
from ronda.schemas import ApiModel, DeviceTime
from ronda.sync.operations import Operation
from ronda.visits.schemas import VisitRecord

MAX_BATCH_SIZE = 50

_LIMIT_ERROR_TYPES = ("too_long", "string_too_long")
_operation_adapter: TypeAdapter[Operation] = TypeAdapter(Operation)


class _OperationIdentity(ApiModel):
    id: UUID


class MalformedOperation(_OperationIdentity):
    error: ErrorBody


def _parse_operation(value: object) -> Operation | MalformedOperation:
    """Validate one operation. Only a missing id, which leaves no way to answer, fails the batch."""
    try:
        return _operation_adapter.validate_python(value)
    except ValidationError as error:
        details = error.errors(include_url=False, include_input=False)
    is_over_limit = any(detail["type"] in _LIMIT_ERROR_TYPES for detail in details)
    return MalformedOperation(
        id=_OperationIdentity.model_validate(value).id,
        error=ErrorBody(
            code="limitExceeded" if is_over_limit else "invalidRequest",
            message=describe_validation_errors(details),
        ),
    )


ReceivedOperation = Annotated[
    Operation | MalformedOperation,
    PlainValidator(_parse_operation, json_schema_input_type=Operation),
]


class PushRequest(ApiModel):
    device_id: UUID
    sent_at: DeviceTime
    """The device's clock when it sent the request, from which the server derives its offset."""
    operations: list[ReceivedOperation] = Field(max_length=MAX_BATCH_SIZE)
    resent_operation_ids: list[UUID] = Field(default=[], max_length=MAX_BATCH_SIZE)
    """The operations of this batch that were acknowledged under an earlier epoch."""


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
    is_backfilling: bool
    """Only visits older than the delivered ones remain to be pulled."""
    change_counter: int
    """Every change up to this counter value has been delivered, except visits still to backfill."""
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
