"""The JSONB document that holds a visit's answers, repeat instances, photos and attachments."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictFloat, StrictInt, StringConstraints, WithJsonSchema
from typing_extensions import TypeAliasType

from ronda.forms.definition import MAX_OPTION_COUNT, MAX_STEP_COUNT, ElementId
from ronda.media.schemas import MAX_ATTACHMENT_BYTES, Photo, Sha256
from ronda.schemas import ApiModel, LongText, ShortText

MAX_ANSWER_COUNT = 20_000
MAX_INSTANCE_COUNT = 1000
MAX_PHOTO_COUNT = 1000
MAX_ATTACHMENT_COUNT = 10

# `fieldId` outside a repeating step, and `fieldId:instanceId` inside one.
AnswerKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}(:[0-9a-f-]{36})?$")]
OptionIds = Annotated[list[ElementId], Field(max_length=MAX_OPTION_COUNT, fail_fast=True)]
AnswerValue = TypeAliasType("AnswerValue", StrictInt | StrictFloat | LongText | OptionIds | None)
InstanceNumber = Annotated[int, Field(ge=1, le=1_000_000)]

# A key pattern would become `patternProperties`, whose values the client generator leaves untyped.
_STRING_KEY = WithJsonSchema({"type": "string"})


class Answer(ApiModel):
    value: AnswerValue = None
    note: LongText | None = None


class RepeatInstance(ApiModel):
    id: UUID
    step_id: ElementId
    number: InstanceNumber


class VisitPhoto(Photo):
    field_id: ElementId
    instance_id: UUID | None


class Attachment(ApiModel):
    id: UUID
    """The media id."""
    field_id: ElementId | None
    """Null for a file attached to the visit as a whole."""
    instance_id: UUID | None
    file_name: ShortText
    sha256: Sha256
    size_bytes: int = Field(gt=0, le=MAX_ATTACHMENT_BYTES)


class VisitContent(ApiModel):
    answers: dict[Annotated[AnswerKey, _STRING_KEY], Answer] = Field(
        max_length=MAX_ANSWER_COUNT, fail_fast=True
    )
    instances: list[RepeatInstance] = Field(max_length=MAX_INSTANCE_COUNT, fail_fast=True)
    last_instance_numbers: dict[Annotated[ElementId, _STRING_KEY], InstanceNumber] = Field(
        max_length=MAX_STEP_COUNT, fail_fast=True
    )
    """The highest number ever assigned, by step id, so that a deleted one is not reused."""
    photos: list[VisitPhoto] = Field(max_length=MAX_PHOTO_COUNT, fail_fast=True)
    attachments: list[Attachment] = Field(max_length=MAX_ATTACHMENT_COUNT, fail_fast=True)
