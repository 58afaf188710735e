"""Turns every failure of a request into an `ErrorBody`."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from ronda.errors import ApiError, ErrorBody, ErrorCode, describe_validation_errors

# A "model" entry would take each route's own media type, but errors are JSON on every route.
_ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}}
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"content": _ERROR_CONTENT},
    "5XX": {"content": _ERROR_CONTENT},
}

_ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: "notFound",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "limitExceeded",
}

_logger = structlog.get_logger()


def _build_response(
    status: int, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorBody(code=code, message=message).model_dump(), status, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return _build_response(error.status, error.body.code, error.body.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return _build_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalidRequest", message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = _ERROR_CODES_BY_STATUS.get(error.status_code, "invalidRequest")
        return _build_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        _logger.error("database_unavailable", error=str(error.orig))
        return _build_response(
            HTTPStatus.SERVICE_UNAVAILABLE, "serverError", "The database is unavailable."
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return _build_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, "serverError", "Internal server error."
        )
