"""One sync, from taking the lease to recording the outcome. No transaction spans a remote call."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

import structlog

from liasse.accounts.models import User
from liasse.connections.banks import replace_bank_accounts
from liasse.connections.collection import StorageFullError, collect_documents
from liasse.connections.connectors.interface import (
    Connector,
    ConnectorKind,
    ConsentExpiredError,
    Credentials,
    CredentialsRejectedError,
    ProviderUnavailableError,
    SyncContext,
)
from liasse.connections.lease import Lease, LeaseLostError, lock_connection
from liasse.connections.models import Connection, ConnectionErrorCode
from liasse.connections.scheduling import (
    LEASE_DURATION,
    postpone_sync,
    record_success,
    record_transient_failure,
)
from liasse.connections.service import end_collection
from liasse.connections.states import Event, apply_event, erase_credentials
from liasse.database.base import create_id
from liasse.database.transaction import Transaction, begin_transaction
from liasse.errors import ApiError
from liasse.rate_limits.service import RateLimit, count_attempt
from liasse.services import Services

logger = structlog.get_logger()

# Article 36(5) of Delegated Regulation (EU) 2018/389.
UNATTENDED_BANK_READ_LIMIT = RateLimit("unattended_bank_read", 4, timedelta(hours=24))


@dataclass(frozen=True)
class _PreparedSync:
    lease: Lease
    connector: Connector
    context: SyncContext


def sync_connection(services: Services, connection_id: str) -> None:
    with begin_transaction(services) as transaction:
        rows = lock_connection(transaction, connection_id)
        prepared = _prepare_sync(transaction, *rows) if rows else None
    if prepared:
        with suppress(LeaseLostError):
            _run_sync(prepared)


def _prepare_sync(
    transaction: Transaction, user: User, connection: Connection
) -> _PreparedSync | None:
    """Take the lease. Return None when the provider must not be called now."""
    if connection.sync_deadline_at is None or connection.sync_lease_id:
        return None
    connector = transaction.services.connectors.get_connector(connection.org_id)
    if connector is None:
        end_collection(transaction, connection, Event.CONNECTOR_MISSING)
        return None
    credentials, expires_at = connection.encrypted_credentials, connection.consent_expires_at
    if credentials is None or (expires_at and expires_at <= transaction.now):
        _require_action(transaction, connection, ConnectionErrorCode.CONSENT_EXPIRED)
        return None
    if allowed_time := _find_postponement(transaction, connection, connector):
        postpone_sync(transaction, connection, allowed_time)
        return None
    lease = Lease(transaction.services, create_id(), connection.id, user.id)
    connection.sync_lease_id = lease.id
    connection.sync_deadline_at = transaction.now + LEASE_DURATION
    cipher = transaction.get_cipher(user)
    context = SyncContext(
        connection_id=connection.id,
        credentials=cipher.decrypt_json(credentials),
        save_credentials=partial(_save_credentials, lease),
        now=transaction.now,
        client_address=cipher.decrypt_optional_text(connection.encrypted_client_address),
    )
    return _PreparedSync(lease, connector, context)


def _find_postponement(
    transaction: Transaction, connection: Connection, connector: Connector
) -> datetime | None:
    if connection.retry_after_at and connection.retry_after_at > transaction.now:
        return connection.retry_after_at
    if connector.kind is ConnectorKind.BANK and connection.encrypted_client_address is None:
        try:
            count_attempt(transaction.services, UNATTENDED_BANK_READ_LIMIT, connection.id)
        except ApiError as error:
            return transaction.now + timedelta(seconds=error.details["retryAfterSeconds"])
    return None


def _save_credentials(lease: Lease, credentials: Credentials) -> None:
    with lease.begin_write() as (transaction, user, connection):
        connection.encrypted_credentials = transaction.get_cipher(user).encrypt_json(credentials)


def _run_sync(prepared: _PreparedSync) -> None:
    lease = prepared.lease
    try:
        skipped_count = _read_provider(prepared)
    except LeaseLostError:
        raise
    except Exception as error:
        with lease.begin_write() as (transaction, _, connection):
            _record_failure(transaction, connection, error)
    else:
        with lease.begin_write() as (transaction, _, connection):
            connection.skipped_document_count = skipped_count
            record_success(transaction, connection)


def _read_provider(prepared: _PreparedSync) -> int:
    with prepared.connector.open_session(prepared.context) as session:
        if prepared.connector.kind is ConnectorKind.BANK:
            accounts = session.list_bank_accounts()
            with prepared.lease.begin_write() as (transaction, user, connection):
                replace_bank_accounts(transaction, user, connection, accounts)
        return collect_documents(prepared.lease, session)


def _record_failure(transaction: Transaction, connection: Connection, error: Exception) -> None:
    match error:
        case CredentialsRejectedError():
            _require_action(transaction, connection, ConnectionErrorCode.CREDENTIALS_REJECTED)
        case ConsentExpiredError():
            _require_action(transaction, connection, ConnectionErrorCode.CONSENT_EXPIRED)
        case StorageFullError():
            _require_action(transaction, connection, ConnectionErrorCode.STORAGE_FULL)
        case ProviderUnavailableError():
            logger.warning("provider_unavailable", connection_id=connection.id, reason=str(error))
            record_transient_failure(transaction, connection, error.retry_after)
        case _:
            logger.error("sync_failed", connection_id=connection.id, exc_info=error)
            record_transient_failure(transaction, connection)


def _require_action(
    transaction: Transaction, connection: Connection, error_code: ConnectionErrorCode
) -> None:
    apply_event(transaction, connection, Event.ACTION_REQUIRED, error_code)
    if error_code is not ConnectionErrorCode.STORAGE_FULL:
        erase_credentials(connection)
