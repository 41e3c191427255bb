"""The document API, behind the user's consent."""

import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from liasse.connections.connectors.authorization import AuthorizationServer, OAuthTokenSource
from liasse.connections.connectors.bearer import BearerClient
from liasse.connections.connectors.document_api import DocumentApiSession
from liasse.connections.connectors.interface import ConnectorKind, ProviderSession, SyncContext
from liasse.connections.connectors.transport import open_client


@dataclass(frozen=True)
class OAuthConnector:
    api_url: str
    ssl_context: ssl.SSLContext
    authorization_server: AuthorizationServer

    kind = ConnectorKind.OAUTH

    def build_authorization_url(self, *, redirect_uri: str, state: str, code_challenge: str) -> str:
        return self.authorization_server.build_authorization_url(
            redirect_uri=redirect_uri, state=state, code_challenge=code_challenge
        )

    @contextmanager
    def open_session(self, context: SyncContext) -> Iterator[ProviderSession]:
        with open_client(self.ssl_context) as client:
            tokens = OAuthTokenSource(self.authorization_server, client, context)
            yield DocumentApiSession(BearerClient(client, tokens), self.api_url)
