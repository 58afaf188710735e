"""The API's one error body, and the exception that produces it."""

from http import HTTPStatus
from typing import Literal

from typing_extensions import TypeAliasType

from ronda.schemas import ApiModel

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
        "emailNotVerified",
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
    ],
)


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    """Technical English, for logs and developers."""


class ApiError(Exception):
    """A refusal of a request or of one operation."""

    def __init__(self, status: HTTPStatus, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorBody(code=code, message=message)
