"""What a connector provides. Connectors know nothing of the database."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from typing import Protocol, runtime_checkable

from liasse.documents.taxonomy import DocType, Subtype

# `identifier` and `password` from a form; `code`, `code_verifier` and `redirect_uri` from a
# consent; or whatever the connector last saved.
Credentials = Mapping[str, str]


class ConnectorKind(StrEnum):
    CREDENTIALS = "credentials"
    OAUTH = "oauth"
    BANK = "bank"
    MANUAL = "manual"


class CredentialsRejectedError(Exception):
    """The provider refused the identifier or the password."""


class ConsentExpiredError(Exception):
    """The provider no longer honours the user's consent."""


class ProviderUnavailableError(Exception):
    """A transient failure. `retry_after` is the delay that the provider asked for."""

    def __init__(self, message: str, retry_after: timedelta | None = None) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class ResponseRejectedError(ProviderUnavailableError):
    """The provider answered, but this one resource is missing, malformed or too large."""


@dataclass(frozen=True, kw_only=True, repr=False)
class SyncContext:
    connection_id: str
    credentials: Credentials
    save_credentials: Callable[[Credentials], None]
    """Commits at once, since a rotated refresh token must outlive a failed sync."""
    now: datetime
    client_address: str | None
    """The user's IP address when they asked for this sync; None when it is unattended."""


@dataclass(frozen=True, kw_only=True)
class RemoteDocument:
    id: str
    title: str | None = field(default=None, repr=False)
    doc_type: DocType | None = None
    subtype: Subtype | None = None
    issued_at: date | None = None


@dataclass(frozen=True, kw_only=True, repr=False)
class RemoteBankAccount:
    id: str
    label: str
    iban: str | None
    balance: Decimal
    currency: str


class ProviderSession(Protocol):
    def list_documents(self) -> Iterable[RemoteDocument]: ...

    def download_document(self, document: RemoteDocument) -> bytes: ...

    def list_bank_accounts(self) -> Sequence[RemoteBankAccount]: ...


class Connector(Protocol):
    @property
    def kind(self) -> ConnectorKind: ...

    def open_session(self, context: SyncContext) -> AbstractContextManager[ProviderSession]: ...


@runtime_checkable
class ConsentConnector(Connector, Protocol):
    def build_authorization_url(
        self, *, redirect_uri: str, state: str, code_challenge: str
    ) -> str: ...


@dataclass(frozen=True)
class ConnectorRegistry:
    """An organization with no connector is manual."""

    connector_by_org_id: Mapping[str, Connector] = field(default_factory=dict)
    partner_org_ids: frozenset[str] = frozenset()

    def get_connector(self, org_id: str) -> Connector | None:
        return self.connector_by_org_id.get(org_id)

    def get_kind(self, org_id: str) -> ConnectorKind:
        connector = self.get_connector(org_id)
        return connector.kind if connector else ConnectorKind.MANUAL

    def is_partner(self, org_id: str) -> bool:
        return org_id in self.partner_org_ids

    def is_bank(self, org_id: str) -> bool:
        return self.get_kind(org_id) is ConnectorKind.BANK

    def counts_toward_quota(self, org_id: str) -> bool:
        return org_id in self.connector_by_org_id and not self.is_partner(org_id)
