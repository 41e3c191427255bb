"""HTTP with limits on time and size. It follows no redirect, so it calls only configured hosts."""

import json
import ssl
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from typing import TypeVar
from urllib.parse import quote

import httpx
from pydantic import BaseModel

from liasse.connections.connectors.interface import ProviderUnavailableError, ResponseRejectedError

ModelT = TypeVar("ModelT", bound=BaseModel)

SOCKET_TIMEOUT_SECONDS = 20
BODY_TIMEOUT_SECONDS = 120
MAX_JSON_SIZE_BYTES = 2_000_000
MAX_PAGE_COUNT = 200

# A longer Retry-After ends the sync, so that no worker thread sleeps through it.
_MAX_INLINE_DELAY = timedelta(seconds=5)
_DEFAULT_RETRY_AFTER = timedelta(minutes=1)
_MAX_RETRY_AFTER = timedelta(days=7)


@dataclass(frozen=True)
class ProviderResponse:
    status_code: int
    body: bytes = field(repr=False)

    def get_content(self) -> bytes:
        if self.status_code != HTTPStatus.OK:
            raise ResponseRejectedError(f"status {self.status_code}")
        return self.body

    def parse_body(self, model: type[ModelT]) -> ModelT:
        """Numbers are read as decimals, so that an amount never passes through a float."""
        try:
            return model.model_validate(json.loads(self.get_content(), parse_float=Decimal))
        except ValueError:
            # Not chained: a validation error quotes the body, which may hold a token.
            raise ResponseRejectedError(f"body is not a valid {model.__name__}") from None


@contextmanager
def open_client(ssl_context: ssl.SSLContext) -> Iterator[httpx.Client]:
    with httpx.Client(
        verify=ssl_context,
        timeout=SOCKET_TIMEOUT_SECONDS,
        follow_redirects=False,
        trust_env=False,
        headers={"User-Agent": "Liasse"},
    ) as client:
        yield client


def quote_segment(value: str) -> str:
    """Encode a provider's id as one path segment, which `..` would otherwise leave."""
    return value.replace(".", "%2E") if value in (".", "..") else quote(value, safe="")


def parse_retry_after(header: str, now: datetime) -> timedelta:
    """`header` is a number of seconds or an HTTP date."""
    try:
        if header.isdecimal():
            delay = timedelta(seconds=int(header))
        else:
            delay = parsedate_to_datetime(header).replace(tzinfo=UTC) - now
    except (ValueError, OverflowError):
        delay = _DEFAULT_RETRY_AFTER
    return min(max(delay, timedelta(milliseconds=1)), _MAX_RETRY_AFTER)


def send_request(
    client: httpx.Client, request: httpx.Request, max_size_bytes: int = MAX_JSON_SIZE_BYTES
) -> ProviderResponse:
    try:
        return _send_once(client, request, max_size_bytes)
    except ProviderUnavailableError as error:
        if error.retry_after is None or error.retry_after > _MAX_INLINE_DELAY:
            raise
        time.sleep(error.retry_after.total_seconds())
    return _send_once(client, request, max_size_bytes)


def _send_once(
    client: httpx.Client, request: httpx.Request, max_size_bytes: int
) -> ProviderResponse:
    try:
        response = client.send(request, stream=True)
        try:
            _check_throttling(response)
            return ProviderResponse(response.status_code, _read_body(response, max_size_bytes))
        finally:
            response.close()
    except httpx.HTTPError as error:
        raise ProviderUnavailableError(f"request raised {type(error).__name__}") from None


def _check_throttling(response: httpx.Response) -> None:
    header = response.headers.get("Retry-After", "")
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or (header and response.is_error):
        retry_after = parse_retry_after(header, datetime.now(UTC))
        raise ProviderUnavailableError(f"status {response.status_code}", retry_after)


def _read_body(response: httpx.Response, max_size_bytes: int) -> bytes:
    deadline = time.monotonic() + BODY_TIMEOUT_SECONDS
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > max_size_bytes:
            raise ResponseRejectedError(f"body exceeds {max_size_bytes} bytes")
        if time.monotonic() > deadline:
            raise ProviderUnavailableError(f"body took over {BODY_TIMEOUT_SECONDS} s")
    return bytes(body)
