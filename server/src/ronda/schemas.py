"""The base class and scalar types that every API schema shares."""

import re
from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from typing_extensions import TypeAliasType

MAX_NAME_LENGTH = 200
MAX_SHORT_TEXT_LENGTH = 500
MAX_LONG_TEXT_LENGTH = 10_000
# Wide enough for a wrong clock, and narrow enough that correcting one never overflows.
MIN_DEVICE_TIME = datetime(1900, 1, 1, tzinfo=UTC)
MAX_DEVICE_TIME = datetime(3000, 1, 1, tzinfo=UTC)

_UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def remove_unstorable_characters(value: object) -> object:
    """Remove U+0000 and unpaired surrogates, which PostgreSQL rejects, from a string."""
    # Neither is printable, and that test is much cheaper than the pattern.
    if isinstance(value, str) and not value.isprintable():
        return _UNSTORABLE_CHARACTERS.sub("", value)
    return value


class ApiModel(BaseModel):
    """A schema with snake_case attributes in Python and camelCase keys in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
    )


_STORABLE = BeforeValidator(remove_unstorable_characters)

Language = TypeAliasType("Language", Literal["en", "es"])
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    _STORABLE,
]
ShortText = Annotated[str, StringConstraints(max_length=MAX_SHORT_TEXT_LENGTH), _STORABLE]
LongText = Annotated[str, StringConstraints(max_length=MAX_LONG_TEXT_LENGTH), _STORABLE]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
RevisionNumber = Annotated[int, Field(ge=0, le=1_000_000)]
DeviceTime = Annotated[AwareDatetime, Field(ge=MIN_DEVICE_TIME, le=MAX_DEVICE_TIME)]
