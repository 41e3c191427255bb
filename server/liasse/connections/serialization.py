"""Builds responses with the same number of queries, however many connections a user has."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from sqlalchemy import case, func, select

from liasse.accounts.models import User
from liasse.clock import get_paris_date
from liasse.connections import schemas
from liasse.connections.catalog import CATALOG, InputMode, Organization
from liasse.connections.connectors.interface import ConnectorKind, ConnectorRegistry
from liasse.connections.models import BankMonitor, CollectedDocument, Connection, ConnectionState
from liasse.connections.service import can_sync
from liasse.connections.unseen import IS_UNSEEN
from liasse.database.transaction import Transaction
from liasse.documents.models import Document

_PASSWORD_FIELD = schemas.CredentialField(
    name="password",
    label=schemas.CredentialLabel(fr="Mot de passe", en="Password"),
    input_mode=InputMode.TEXT,
)


def serialize_organization(
    registry: ConnectorRegistry, organization: Organization
) -> schemas.Organization:
    kind, identifier = registry.get_kind(organization.id), organization.identifier
    identifier_field = schemas.CredentialField(
        name="identifier",
        label=schemas.CredentialLabel(fr=identifier.french_label, en=identifier.english_label),
        input_mode=identifier.input_mode,
    )
    has_form = kind is ConnectorKind.CREDENTIALS
    return schemas.Organization(
        id=organization.id,
        name=organization.name,
        monogram=organization.monogram,
        universe=organization.universe,
        is_partner=registry.is_partner(organization.id),
        connector_kind=kind,
        credential_fields=[identifier_field, _PASSWORD_FIELD] if has_form else [],
    )


def serialize_connection(
    transaction: Transaction, user: User, connection: Connection
) -> schemas.Connection:
    return serialize_connections(transaction, user, [connection])[0]


def serialize_connections(
    transaction: Transaction, user: User, connections: Sequence[Connection]
) -> list[schemas.Connection]:
    registry, cipher = transaction.services.connectors, transaction.get_cipher(user)
    connection_ids = [connection.id for connection in connections]
    summaries = _summarize_documents(transaction, connection_ids)
    unseen_ids = _load_unseen_document_ids(transaction, user)
    bank_accounts = _load_bank_accounts(transaction, user)

    def build_item(connection: Connection) -> schemas.Connection:
        organization = CATALOG[connection.org_id]
        # A manual connection stays so until it is reconnected, even if a connector now exists.
        is_manual = connection.state is ConnectionState.MANUAL
        document_count, last_document_date = summaries.get(connection.id, (0, None))
        consent_request = connection.encrypted_consent_request
        return schemas.Connection(
            id=connection.id,
            user_id=user.id,
            org_id=organization.id,
            org_name=organization.name,
            monogram=organization.monogram,
            universe=organization.universe,
            connector_kind=ConnectorKind.MANUAL
            if is_manual
            else registry.get_kind(organization.id),
            is_partner=registry.is_partner(organization.id),
            counts_toward_quota=not is_manual and registry.counts_toward_quota(organization.id),
            state=connection.state,
            last_error=connection.last_error,
            is_syncing=connection.sync_deadline_at is not None,
            can_sync=can_sync(connection),
            last_sync_at=connection.last_sync_at,
            next_sync_at=connection.next_sync_at,
            consent_request=cipher.decrypt_json(consent_request) if consent_request else None,
            consent_expires_at=connection.consent_expires_at,
            document_count=document_count,
            last_document_date=last_document_date,
            unseen_document_ids=unseen_ids[connection.id],
            skipped_document_count=connection.skipped_document_count,
            bank_accounts=bank_accounts[connection.id],
            created_at=connection.created_at,
        )

    return [build_item(connection) for connection in connections]


def _summarize_documents(
    transaction: Transaction, connection_ids: list[str]
) -> dict[str | None, tuple[int, date]]:
    """Return each connection's count and last date. An undated document counts when added."""
    rows = transaction.session.execute(
        select(
            Document.connection_id,
            func.count(),
            func.max(Document.issued_at),
            func.max(case((Document.issued_at.is_(None), Document.created_at))),
        )
        .where(Document.connection_id.in_(connection_ids))
        .group_by(Document.connection_id)
    )
    return {
        connection_id: (
            count,
            max(issued_at or date.min, get_paris_date(added_at) if added_at else date.min),
        )
        for connection_id, count, issued_at, added_at in rows
    }


def _load_unseen_document_ids(transaction: Transaction, user: User) -> dict[str, list[str]]:
    document_ids = defaultdict(list)
    for connection_id, document_id in transaction.session.execute(
        select(CollectedDocument.connection_id, CollectedDocument.document_id)
        .where(CollectedDocument.user_id == user.id, IS_UNSEEN)
        .order_by(CollectedDocument.created_at)
    ):
        document_ids[connection_id].append(str(document_id))
    return document_ids


def _load_bank_accounts(
    transaction: Transaction, user: User
) -> dict[str, list[schemas.BankMonitor]]:
    cipher = transaction.get_cipher(user)
    accounts = defaultdict(list)
    for monitor in transaction.session.scalars(
        select(BankMonitor).where(BankMonitor.user_id == user.id).order_by(BankMonitor.sort_index)
    ):
        accounts[monitor.connection_id].append(
            schemas.BankMonitor(
                id=monitor.id,
                connection_id=monitor.connection_id,
                updated_at=monitor.updated_at,
                **cipher.decrypt_json(monitor.encrypted_account),
            )
        )
    return accounts
