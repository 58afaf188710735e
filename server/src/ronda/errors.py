"""The API's one error body, and the exception that produces it."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any, Literal

from typing_extensions import TypeAliasType

from ronda.schemas import ApiModel

MAX_DESCRIBED_ERRORS = 5

# The app translates each code, and its type check fails when one has no translation.
ErrorCode = TypeAliasType(
    "ErrorCode",
    Literal[
        "unauthenticated",
        "forbidden",
        "notFound",
        "invalidRequest",
        "limitExceeded",
        "rateLimited",
        "serverError",
        "invalidCredentials",
        "emailTaken",
        "passwordTooShort",
        "passwordTooLong",
        "invalidCode",
        "invalidJoinCode",
        "alreadyMember",
        "lastAdmin",
        "trialUsed",
        "subscriptionRequired",
        "accessEnded",
        "missingDependency",
        "versionConflict",
        "invalidForm",
        "checksumMismatch",
        "unsupportedFile",
        "fileTooLarge",
        "unbalancedQuote",
    ],
)


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    """Technical English, for logs and developers."""


class ApiError(Exception):
    """A refusal of a request or of one operation."""

    def __init__(
        self,
        status: HTTPStatus,
        code: ErrorCode,
        message: str,
        *,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorBody(code=code, message=message)
        self.headers = headers


class NotFoundError(ApiError):
    """The record does not exist, or the caller may not know that it does."""

    def __init__(self, entity: str, identifier: object) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "notFound", f"No {entity} {identifier} was found.")


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Summarize Pydantic's `errors` without their input values, which may hold passwords."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}"
        for error in errors[:MAX_DESCRIBED_ERRORS]
    )
