"""The document API, behind a login with the user's identifier and password."""

import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from http import HTTPStatus
from typing import ClassVar

import httpx
from pydantic import BaseModel, Field

from liasse.connections.connectors.bearer import BearerClient
from liasse.connections.connectors.document_api import DocumentApiSession
from liasse.connections.connectors.interface import (
    ConnectorKind,
    Credentials,
    CredentialsRejectedError,
    ProviderSession,
    SyncContext,
)
from liasse.connections.connectors.transport import open_client, send_request


class _LoginResponse(BaseModel):
    access_token: str = Field(alias="accessToken", min_length=1)


class _LoginTokenSource:
    rejection_error: ClassVar[type[Exception]] = CredentialsRejectedError

    def __init__(self, client: httpx.Client, login_url: str, credentials: Credentials) -> None:
        self._client = client
        self._login_url = login_url
        self._credentials = credentials
        self._access_token = ""

    def get_access_token(self) -> str:
        if not self._access_token:
            self.renew_access_token()
        return self._access_token

    def renew_access_token(self) -> None:
        # The stored credentials are tokens if the operator has changed the connector's kind.
        if "password" not in self._credentials:
            raise CredentialsRejectedError
        request = self._client.build_request("POST", self._login_url, json=dict(self._credentials))
        response = send_request(self._client, request)
        if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
            raise CredentialsRejectedError
        self._access_token = response.parse_body(_LoginResponse).access_token


@dataclass(frozen=True)
class CredentialsConnector:
    api_url: str
    ssl_context: ssl.SSLContext

    kind = ConnectorKind.CREDENTIALS

    @contextmanager
    def open_session(self, context: SyncContext) -> Iterator[ProviderSession]:
        with open_client(self.ssl_context) as client:
            tokens = _LoginTokenSource(client, f"{self.api_url}/login", context.credentials)
            yield DocumentApiSession(BearerClient(client, tokens), self.api_url)
