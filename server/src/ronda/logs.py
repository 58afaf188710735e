"""Structured logs: one JSON object per line on standard error."""

import logging
import re
import time
from functools import cache
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "X-Request-ID"
_REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")

_logger = structlog.get_logger()


@cache
def configure_logging() -> None:
    """Send Ronda's records from INFO up, and libraries' from WARNING up, to one JSON handler."""
    processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        # Renders tracebacks without local variables, which may hold passwords.
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(default=str), foreign_pre_chain=processors
        )
    )
    logging.getLogger().addHandler(handler)
    logging.getLogger("ronda").setLevel(logging.INFO)


def _choose_request_id(scope: Scope) -> str:
    proxy_request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return proxy_request_id if _REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else uuid4().hex


class RequestLogMiddleware:
    """Gives each request an id, and logs its outcome without its headers, query or body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = _choose_request_id(scope)
        status = HTTPStatus.INTERNAL_SERVER_ERROR.value
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                _logger.exception("unhandled_exception")
                raise
            finally:
                _logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status=status,
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
