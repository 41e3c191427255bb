"""Gives every failure the `{code, message, details}` body, and documents it in OpenAPI."""

from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from liasse.errors import ApiError, ErrorCode
from liasse.schemas import ErrorResponse
from liasse.storage.object_store import ObjectStoreUnavailableError
from liasse.web.dependencies import get_page_language
from liasse.web.pages import render_page

logger = structlog.get_logger()

_CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
}


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses`, which list its error codes under each status."""
    names_by_status: dict[int, list[str]] = {}
    for code in dict.fromkeys((*codes, ErrorCode.VALIDATION_FAILED)):
        names_by_status.setdefault(code.status_code, []).append(f"`{code}`")
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(names)}
        for status_code, names in sorted(names_by_status.items())
    }


NOT_FOUND_ERRORS = describe_errors(ErrorCode.NOT_FOUND)


def create_error_response(error: ApiError) -> Response:
    retry_after_seconds = error.details.get("retryAfterSeconds")
    return JSONResponse(
        {"code": error.code, "message": error.message, "details": error.details},
        status_code=error.code.status_code,
        headers={"Retry-After": str(retry_after_seconds)} if retry_after_seconds else None,
    )


def _get_field_name(failure: dict[str, Any]) -> str:
    """Empty for the body as a whole. The location of a syntax error is an offset."""
    return "" if failure["type"] == "json_invalid" else ".".join(map(str, failure["loc"][1:]))


def _describe_failure(failure: dict[str, Any]) -> str:
    if name := _get_field_name(failure):
        return f"{name}: {failure['msg'].removeprefix('Value error, ')}"
    return "The body must be a JSON object, with Content-Type: application/json."


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> Response:
        # The rejected input is left out: it may be a password.
        failures = error.errors()
        fields = [{"name": _get_field_name(item), "reason": item["type"]} for item in failures]
        message = "; ".join(map(_describe_failure, failures))
        return create_error_response(
            ApiError(ErrorCode.VALIDATION_FAILED, message, {"fields": fields})
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        code = _CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        return create_error_response(ApiError(code, error.detail))

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(request: Request, error: ClientDisconnect) -> Response:
        message = "The connection closed before the end of the body."
        return create_error_response(ApiError(ErrorCode.VALIDATION_FAILED, message))

    @app.exception_handler(exc.InterfaceError)
    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    @app.exception_handler(ObjectStoreUnavailableError)
    async def handle_outage(request: Request, error: Exception) -> Response:
        logger.error("dependency_unavailable", exc_info=error)
        if "text/html" in request.headers.get("accept", ""):
            language = await get_page_language(request)
            return render_page("web/templates/unavailable.html", language, 503)
        message = "The database or the object store did not answer. Retry the request."
        return create_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, message))
