"""Requests that carry an access token."""

from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import ClassVar, Protocol

import httpx

from liasse.connections.connectors.transport import (
    MAX_JSON_SIZE_BYTES,
    ProviderResponse,
    send_request,
)


class TokenSource(Protocol):
    rejection_error: ClassVar[type[Exception]]
    """Raised when the provider refuses access even with a new token."""

    def get_access_token(self) -> str: ...

    def renew_access_token(self) -> None: ...


@dataclass(frozen=True)
class BearerClient:
    client: httpx.Client
    tokens: TokenSource
    add_headers: Callable[[httpx.Request], None] | None = None

    def fetch_resource(
        self, url: httpx.URL, max_size_bytes: int = MAX_JSON_SIZE_BYTES
    ) -> ProviderResponse:
        response = self._send_get(url, max_size_bytes)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self.tokens.renew_access_token()
            response = self._send_get(url, max_size_bytes)
        return response

    def fetch_list(self, url: httpx.URL) -> ProviderResponse:
        """A refusal of the top-level list, unlike one of a single item, is a loss of access."""
        response = self.fetch_resource(url)
        if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
            raise self.tokens.rejection_error
        return response

    def _send_get(self, url: httpx.URL, max_size_bytes: int) -> ProviderResponse:
        headers = {"Authorization": f"Bearer {self.tokens.get_access_token()}"}
        request = self.client.build_request("GET", url, headers=headers)
        if self.add_headers:
            self.add_headers(request)
        return send_request(self.client, request, max_size_bytes)
