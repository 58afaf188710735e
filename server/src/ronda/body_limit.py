"""Limits the size of request bodies.

Starlette's own limit answers in plain text, which a phone would take for a proxy's error page and
retry indefinitely. This one raises inside the route, so the refusal is an `ErrorBody`.
"""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ronda.media.schemas import MAX_ATTACHMENT_BYTES

MAX_JSON_BODY_BYTES = 8 * 1024 * 1024
MAX_MULTIPART_BODY_BYTES = MAX_ATTACHMENT_BYTES + 1024 * 1024


def _require_size_within(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {max_bytes} bytes."
        )


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _require_size_within(int(headers.get("content-length", 0)), max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _require_size_within(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
