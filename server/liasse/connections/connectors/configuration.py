"""Builds the production registry from the operator's TOML file; see docs/connectors.md."""

import ssl
import tomllib
from pathlib import Path
from typing import Annotated, Literal

from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, FilePath, TypeAdapter

from liasse.connections.catalog import CATALOG
from liasse.connections.connectors.authorization import AuthorizationServer
from liasse.connections.connectors.bank import BankConnector
from liasse.connections.connectors.credentials import CredentialsConnector
from liasse.connections.connectors.interface import Connector, ConnectorRegistry
from liasse.connections.connectors.oauth import OAuthConnector
from liasse.network import HttpsUrl


class ConnectorConfigurationError(Exception):
    pass


def _check_org_id(org_id: str) -> str:
    if org_id not in CATALOG:
        raise ValueError("is not an organization of the catalogue")
    return org_id


class _Settings(BaseModel):
    model_config = ConfigDict(extra="forbid")

    api_url: Annotated[HttpsUrl, AfterValidator(lambda url: url.rstrip("/"))]
    is_partner: bool = False
    ca_file: FilePath | None = None

    def create_ssl_context(self) -> ssl.SSLContext:
        return ssl.create_default_context(cafile=self.ca_file)


class _CredentialsSettings(_Settings):
    kind: Literal["credentials"]

    def create_connector(self) -> Connector:
        return CredentialsConnector(self.api_url, self.create_ssl_context())


class _ConsentSettings(_Settings):
    authorization_url: HttpsUrl
    token_url: HttpsUrl
    client_id: str
    client_secret: str | None = Field(None, repr=False)
    scope: str

    def create_authorization_server(self) -> AuthorizationServer:
        return AuthorizationServer(
            authorization_url=self.authorization_url,
            token_url=self.token_url,
            client_id=self.client_id,
            client_secret=self.client_secret,
            scope=self.scope,
        )


class _OAuthSettings(_ConsentSettings):
    kind: Literal["oauth"]
    scope: str = "documents"

    def create_connector(self) -> Connector:
        server = self.create_authorization_server()
        return OAuthConnector(self.api_url, self.create_ssl_context(), server)


class _BankSettings(_ConsentSettings):
    kind: Literal["bank"]
    scope: str = "aisp"
    certificate_file: FilePath
    key_file: FilePath
    signing_key_file: FilePath
    signing_key_id: str

    def create_connector(self) -> Connector:
        ssl_context = self.create_ssl_context()
        # With no password, OpenSSL would prompt for one on an encrypted key.
        ssl_context.load_cert_chain(self.certificate_file, self.key_file, password="")
        signing_key = load_pem_private_key(self.signing_key_file.read_bytes(), None)
        if not isinstance(signing_key, RSAPrivateKey):
            raise ValueError("signing_key_file must hold an RSA key")
        server = self.create_authorization_server()
        return BankConnector(self.api_url, ssl_context, server, signing_key, self.signing_key_id)


_ConnectorSettings = Annotated[
    _CredentialsSettings | _OAuthSettings | _BankSettings, Field(discriminator="kind")
]
_FILE_ADAPTER = TypeAdapter(
    dict[Annotated[str, AfterValidator(_check_org_id)], _ConnectorSettings],
    config=ConfigDict(title="connectors", hide_input_in_errors=True),
)


def load_connector_registry(path: Path | None) -> ConnectorRegistry:
    """With no file, every organization is manual and none is a partner."""
    location = str(path)
    connectors = {}
    try:
        tables = tomllib.loads(path.read_text(encoding="utf-8-sig")) if path else {}
        settings_by_org_id = _FILE_ADAPTER.validate_python(tables)
        for org_id, settings in settings_by_org_id.items():
            location = f"{path} [{org_id}]"
            connectors[org_id] = settings.create_connector()
    except (OSError, TypeError, ValueError) as error:
        raise ConnectorConfigurationError(f"{location}: {error}") from None
    partner_org_ids = {org_id for org_id, item in settings_by_org_id.items() if item.is_partner}
    return ConnectorRegistry(connectors, frozenset(partner_org_ids))
