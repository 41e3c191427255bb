from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field, SecretStr, StringConstraints

from liasse.connections.catalog import InputMode, Universe
from liasse.connections.connectors.interface import ConnectorKind
from liasse.connections.models import ConnectionErrorCode, ConnectionState
from liasse.schemas import ApiModel, Page, RecordId, RequiredLine


class CredentialLabel(ApiModel):
    fr: str
    en: str


class CredentialField(ApiModel):
    name: Literal["identifier", "password"]
    label: CredentialLabel
    input_mode: InputMode


class Organization(ApiModel):
    id: str
    name: str
    monogram: str
    universe: Universe
    is_partner: bool
    connector_kind: ConnectorKind
    credential_fields: list[CredentialField] = Field(
        description="Empty unless `connectorKind` is `credentials`."
    )


class OrganizationPage(Page[Organization]):
    pass


class BankMonitor(ApiModel):
    id: str
    connection_id: str
    account_label: str
    iban_masked: str | None
    balance: Decimal
    currency: str
    updated_at: datetime


class ConsentRequest(ApiModel):
    """Open `authorizationUrl`, and intercept the navigation to `redirectUri`."""

    authorization_url: str
    redirect_uri: str


class Connection(ApiModel):
    id: str
    user_id: str
    org_id: str
    org_name: str
    monogram: str
    universe: Universe
    connector_kind: ConnectorKind
    is_partner: bool
    counts_toward_quota: bool
    state: ConnectionState
    last_error: ConnectionErrorCode | None
    is_syncing: bool = Field(description="A sync is queued or running.")
    can_sync: bool = Field(description="Whether the state allows a sync on demand.")
    last_sync_at: datetime | None = Field(description="The end of the last successful sync.")
    next_sync_at: datetime | None
    consent_request: ConsentRequest | None = Field(description="Set while consent is awaited.")
    consent_expires_at: datetime | None
    document_count: int
    last_document_date: date | None
    unseen_document_ids: list[str]
    skipped_document_count: int = Field(description="Files that the last sync could not store.")
    bank_accounts: list[BankMonitor]
    created_at: datetime


class ConnectionUsage(ApiModel):
    """To compare with the account's `connectionLimit` and `bankLimit`."""

    connection_count: int
    bank_count: int


class ConnectionPage(Page[Connection]):
    usage: ConnectionUsage


class LoginCredentials(ApiModel):
    identifier: RequiredLine
    password: SecretStr = Field(min_length=1, max_length=256)


class Reconnection(ApiModel):
    credentials: LoginCredentials | None = None


class ConnectionCreation(Reconnection):
    org_id: str = Field(max_length=64)


class ConsentResponse(ApiModel):
    """The redirect's query parameters."""

    state: str = Field(max_length=200)
    code: str | None = Field(None, max_length=4096, description="Omitted when consent is denied.")


class Disconnection(ApiModel):
    should_delete_documents: bool = False


class SeenDocuments(ApiModel):
    document_ids: list[RecordId] = Field(max_length=10_000)


class InfoEntryFields(ApiModel):
    connection_id: RecordId
    label: RequiredLine
    value: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]


class InfoEntry(ApiModel):
    id: str
    connection_id: str
    label: str
    value: str
    created_at: datetime


class InfoEntryPage(Page[InfoEntry]):
    pass
