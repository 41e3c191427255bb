import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from liasse.errors import ApiError, ErrorCode
from liasse.web.error_handling import create_error_response

logger = structlog.get_logger()

MAX_BODY_SIZE_BYTES = 1_000_000
_DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}


class RequestContextMiddleware:
    """Adds a request id and the default headers, and logs one line per request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        status_code = None
        start_time = time.perf_counter()

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                for name, value in {**_DEFAULT_HEADERS, "X-Request-Id": request_id}.items():
                    headers.setdefault(name, value)
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_headers)
            except Exception:
                logger.exception("request_failed")
                if status_code is None:
                    error = ApiError(ErrorCode.INTERNAL_ERROR, f"Request {request_id} failed.")
                    await create_error_response(error)(scope, receive, send_with_headers)
            # The route's template, never the path, which may hold a share id or a token.
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000),
            )


class BodyLimitMiddleware:
    """Limits the bodies that FastAPI reads into memory. The upload route has its own limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        size_bytes = 0

        async def receive_with_limit() -> Message:
            nonlocal size_bytes
            message = await receive()
            size_bytes += len(message.get("body", b""))
            if size_bytes > MAX_BODY_SIZE_BYTES:
                raise HTTPException(413, f"The body exceeds {MAX_BODY_SIZE_BYTES} bytes.")
            return message

        is_upload = (scope.get("method"), scope.get("path")) == ("POST", "/documents")
        await self.app(scope, receive if is_upload else receive_with_limit, send)
