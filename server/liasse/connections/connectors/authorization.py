"""The OAuth 2.0 authorization code grant (RFC 6749) with PKCE (RFC 7636)."""

from contextlib import suppress
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import ClassVar

import httpx
from pydantic import BaseModel, Field

from liasse.connections.connectors.interface import (
    ConsentExpiredError,
    SyncContext,
)
from liasse.connections.connectors.transport import ProviderResponse, send_request


class _TokenResponse(BaseModel):
    access_token: str = Field(min_length=1)
    refresh_token: str | None = None
    expires_in: int | None = Field(None, ge=0, le=10**9)


class _TokenError(BaseModel):
    error: str


@dataclass(frozen=True, kw_only=True)
class AuthorizationServer:
    authorization_url: str
    token_url: str
    client_id: str
    client_secret: str | None = field(repr=False)
    scope: str

    def build_authorization_url(self, *, redirect_uri: str, state: str, code_challenge: str) -> str:
        parameters = {
            "response_type": "code",
            "client_id": self.client_id,
            "redirect_uri": redirect_uri,
            "scope": self.scope,
            "state": state,
            "code_challenge": code_challenge,
            "code_challenge_method": "S256",
        }
        return str(httpx.URL(self.authorization_url).copy_merge_params(parameters))


class OAuthTokenSource:
    """Redeems the consent's code on first use, and saves each new pair of tokens."""

    rejection_error: ClassVar[type[Exception]] = ConsentExpiredError

    def __init__(
        self, server: AuthorizationServer, client: httpx.Client, context: SyncContext
    ) -> None:
        self._server = server
        self._client = client
        self._context = context
        self._credentials = dict(context.credentials)

    def get_access_token(self) -> str:
        expires_at = self._credentials.get("expires_at")
        is_expired = expires_at and datetime.fromisoformat(expires_at) < self._context.now
        if "access_token" not in self._credentials or is_expired:
            self.renew_access_token()
        return self._credentials["access_token"]

    def renew_access_token(self) -> None:
        form = {**self._build_grant(), "client_id": self._server.client_id}
        if self._server.client_secret:
            form["client_secret"] = self._server.client_secret
        request = self._client.build_request("POST", self._server.token_url, data=form)
        response = send_request(self._client, request)
        # Other errors, such as invalid_client, are the operator's to fix, and the consent is kept.
        if _read_error_code(response) == "invalid_grant":
            raise ConsentExpiredError
        tokens = response.parse_body(_TokenResponse)
        credentials = {"access_token": tokens.access_token}
        if refresh_token := tokens.refresh_token or self._credentials.get("refresh_token"):
            credentials["refresh_token"] = refresh_token
        if tokens.expires_in is not None:
            expires_at = self._context.now + timedelta(seconds=tokens.expires_in)
            credentials["expires_at"] = expires_at.isoformat()
        self._context.save_credentials(credentials)
        self._credentials = credentials

    def _build_grant(self) -> dict[str, str]:
        if "code" in self._credentials:
            return {"grant_type": "authorization_code", **self._credentials}
        if refresh_token := self._credentials.get("refresh_token"):
            return {"grant_type": "refresh_token", "refresh_token": refresh_token}
        raise ConsentExpiredError


def _read_error_code(response: ProviderResponse) -> str | None:
    if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.UNAUTHORIZED):
        with suppress(ValueError):
            return _TokenError.model_validate_json(response.body).error
    return None
