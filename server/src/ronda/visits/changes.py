"""The changes that an edit can make. Each sets one target, named by `(kind, key)`, to `value`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from ronda.schemas import ApiModel, LongText, ShortText
from ronda.visits.content import AnswerKey, AnswerValue, Attachment, RepeatInstance, VisitPhoto


class ReferenceChange(ApiModel):
    kind: Literal["reference"]
    key: Literal["customerId", "siteId"]
    value: UUID | None


class HeaderChange(ApiModel):
    """A `voidReason` voids the visit and null restores it; both need an admin or a manager."""

    kind: Literal["header"]
    key: Literal["workOrder", "voidReason"]
    value: ShortText | None


class ValueChange(ApiModel):
    kind: Literal["value"]
    key: AnswerKey
    value: AnswerValue


class NoteChange(ApiModel):
    kind: Literal["note"]
    key: AnswerKey
    value: LongText | None


class InstanceChange(ApiModel):
    kind: Literal["instance"]
    key: UUID
    value: RepeatInstance | None


class PhotoChange(ApiModel):
    kind: Literal["photo"]
    key: UUID
    value: VisitPhoto | None


class AttachmentChange(ApiModel):
    kind: Literal["attachment"]
    key: UUID
    value: Attachment | None


VisitChange = TypeAliasType(
    "VisitChange",
    Annotated[
        ReferenceChange
        | HeaderChange
        | ValueChange
        | NoteChange
        | InstanceChange
        | PhotoChange
        | AttachmentChange,
        Field(discriminator="kind"),
    ],
)
