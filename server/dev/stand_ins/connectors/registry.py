"""Stand-in connectors for the catalogue. The partnerships here are fictitious."""

from contextlib import AbstractContextManager, nullcontext
from dataclasses import dataclass
from urllib.parse import urlencode

from dev.stand_ins.connectors.behaviors import Behavior, ProviderSettingsStore
from dev.stand_ins.connectors.provider import StandInSession
from liasse.clock import get_paris_date
from liasse.connections.catalog import CATALOG, Organization, Universe
from liasse.connections.connectors.interface import (
    Connector,
    ConnectorKind,
    ConnectorRegistry,
    ProviderSession,
    SyncContext,
)

_MANUAL_ORG_IDS = {"foncia", "crous", "france-titres", "mgen"}
_OAUTH_ORG_IDS = {"alan", "amazon", "caf", "france-travail", "impots", "payfit", "sncf-connect"}
_PARTNER_ORG_IDS = frozenset({"alan", "ameli", "caf", "engie", "fnac", "la-poste", "payfit"})


@dataclass(frozen=True)
class StandInConnector:
    kind: ConnectorKind
    organization: Organization
    settings_store: ProviderSettingsStore

    def open_session(self, context: SyncContext) -> AbstractContextManager[ProviderSession]:
        settings = self.settings_store.read_settings(context.connection_id)
        secret = context.credentials.get("password") or context.credentials.get("code")
        typed_behavior = next((item for item in Behavior if item == secret), Behavior.NORMAL)
        session = StandInSession(
            self.organization,
            settings.behavior or typed_behavior,
            settings.added_document_count,
            get_paris_date(context.now),
        )
        session.check_access()
        return nullcontext(session)


@dataclass(frozen=True)
class StandInConsentConnector(StandInConnector):
    public_url: str

    def build_authorization_url(self, *, redirect_uri: str, state: str, code_challenge: str) -> str:
        return f"{self.public_url}/dev/consent/{self.organization.id}?{urlencode({'state': state})}"


def create_stand_in_registry(public_url: str, store: ProviderSettingsStore) -> ConnectorRegistry:
    def create_connector(organization: Organization) -> Connector:
        if organization.universe is Universe.FINANCES:
            return StandInConsentConnector(ConnectorKind.BANK, organization, store, public_url)
        if organization.id in _OAUTH_ORG_IDS:
            return StandInConsentConnector(ConnectorKind.OAUTH, organization, store, public_url)
        return StandInConnector(ConnectorKind.CREDENTIALS, organization, store)

    org_ids = CATALOG.keys() - _MANUAL_ORG_IDS
    connectors = {org_id: create_connector(CATALOG[org_id]) for org_id in org_ids}
    return ConnectorRegistry(connectors, _PARTNER_ORG_IDS)
