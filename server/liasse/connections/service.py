"""What a user does to a connection. `user` is locked in every function."""

import math
from datetime import timedelta

from sqlalchemy import delete, select

from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction
from liasse.audit_log.service import record_activity
from liasse.connections.catalog import CATALOG, Organization
from liasse.connections.connectors.interface import ConsentConnector
from liasse.connections.consent import start_consent
from liasse.connections.models import (
    BankMonitor,
    CollectedDocument,
    Connection,
    ConnectionErrorCode,
    ConnectionState,
)
from liasse.connections.quota import apply_plan_limits, check_quota, load_connections
from liasse.connections.scheduling import queue_sync
from liasse.connections.schemas import ConnectionCreation, LoginCredentials
from liasse.connections.states import COLLECTING_STATES, Event, apply_event, erase_credentials
from liasse.database.transaction import Transaction
from liasse.documents.changes import mark_changed
from liasse.documents.models import Document
from liasse.documents.service import delete_document
from liasse.errors import ApiError, ErrorCode, InvalidFieldError, NotFoundError
from liasse.events.bus import Topic
from liasse.rate_limits.service import RateLimit, count_attempt

# Keeps an account from flooding providers, or guessing passwords at them, through this server.
PROVIDER_REQUEST_LIMIT = RateLimit("provider_request", 120, timedelta(hours=1))

_RESUMABLE_ERROR_CODES = (
    ConnectionErrorCode.STORAGE_FULL,
    ConnectionErrorCode.PLAN_LIMIT,
    ConnectionErrorCode.PROVIDER_UNAVAILABLE,
)


def get_organization(org_id: str) -> Organization:
    if org_id not in CATALOG:
        raise NotFoundError("Organization")
    return CATALOG[org_id]


def record_connection_activity(
    transaction: Transaction, user: User, action: AuditAction, connection: Connection
) -> None:
    record_activity(transaction, user, action, connection.id, CATALOG[connection.org_id].name)


def create_connection(
    transaction: Transaction, user: User, creation: ConnectionCreation, client_address: str
) -> Connection:
    """A user has one connection per organization. One that is not collecting is reconnected."""
    org_id = get_organization(creation.org_id).id
    connection = transaction.session.scalar(
        select(Connection).where(Connection.user_id == user.id, Connection.org_id == org_id)
    )
    if connection is None:
        connection = Connection(user_id=user.id, org_id=org_id, created_at=transaction.now)
        transaction.session.add(connection)
        transaction.session.flush()
    elif connection.state in COLLECTING_STATES and not connection.encrypted_consent_request:
        message = f"Organization {org_id} is already connected."
        raise ApiError(ErrorCode.CONFLICT, message, {"connectionId": connection.id})
    start_connection(transaction, user, connection, creation.credentials, client_address)
    return connection


def start_connection(
    transaction: Transaction,
    user: User,
    connection: Connection,
    credentials: LoginCredentials | None,
    client_address: str,
) -> None:
    record_connection_activity(transaction, user, AuditAction.ORGANIZATION_CONNECTED, connection)
    connector = transaction.services.connectors.get_connector(connection.org_id)
    if connector is None:
        end_collection(transaction, connection, Event.CONNECTOR_MISSING)
        return
    check_quota(transaction, user, connection.org_id)
    count_attempt(transaction.services, PROVIDER_REQUEST_LIMIT, user.id)
    apply_event(transaction, connection, Event.CONNECTED)
    connection.failure_count = 0
    if isinstance(connector, ConsentConnector):
        start_consent(transaction, user, connection, connector)
        return
    if credentials is None:
        message = f"Organization {connection.org_id} requires credentials."
        raise InvalidFieldError("credentials", "missing", message)
    identifier = CATALOG[connection.org_id].identifier.normalize_value(credentials.identifier)
    connection.encrypted_credentials = transaction.get_cipher(user).encrypt_json(
        {"identifier": identifier, "password": credentials.password.get_secret_value()}
    )
    queue_sync(transaction, user, connection, client_address)


def can_sync(connection: Connection) -> bool:
    if connection.state in COLLECTING_STATES:
        return connection.encrypted_consent_request is None
    return connection.last_error in _RESUMABLE_ERROR_CODES


def request_sync(
    transaction: Transaction, user: User, connection: Connection, client_address: str
) -> None:
    if not can_sync(connection):
        message = f"The connection cannot sync in state {connection.state}; reconnect it."
        raise ApiError(ErrorCode.CONFLICT, message)
    if connection.retry_after_at and connection.retry_after_at > transaction.now:
        seconds = math.ceil((connection.retry_after_at - transaction.now).total_seconds())
        message = f"The provider asked for no request in the next {seconds} s."
        raise ApiError(ErrorCode.RATE_LIMITED, message, {"retryAfterSeconds": seconds})
    count_attempt(transaction.services, PROVIDER_REQUEST_LIMIT, user.id)
    if connection.state not in COLLECTING_STATES:
        check_quota(transaction, user, connection.org_id)
        apply_event(transaction, connection, Event.RESUMED)
    queue_sync(transaction, user, connection, client_address)


def end_collection(transaction: Transaction, connection: Connection, event: Event) -> None:
    """Erase the credentials and balances, and forget which documents the user deleted."""
    apply_event(transaction, connection, event)
    erase_credentials(connection)
    connection.skipped_document_count = 0
    session = transaction.session
    session.execute(delete(BankMonitor).where(BankMonitor.connection_id == connection.id))
    session.execute(
        delete(CollectedDocument)
        .where(CollectedDocument.connection_id == connection.id)
        .where(CollectedDocument.document_id.is_(None))
    )


def disconnect_connection(
    transaction: Transaction, user: User, connection: Connection, *, should_delete_documents: bool
) -> None:
    if should_delete_documents:
        for document in _load_documents(transaction, connection):
            delete_document(transaction, user, document)
    end_collection(transaction, connection, Event.DISCONNECTED)
    record_connection_activity(transaction, user, AuditAction.ORGANIZATION_DISCONNECTED, connection)
    apply_plan_limits(transaction, user)


def remove_connection(
    transaction: Transaction, user: User, connection: Connection, *, should_delete_documents: bool
) -> None:
    for document in _load_documents(transaction, connection):
        if should_delete_documents:
            delete_document(transaction, user, document)
        else:
            document.connection_id = None
            mark_changed(transaction, user, document)
    record_connection_activity(transaction, user, AuditAction.ORGANIZATION_DISCONNECTED, connection)
    # With no ORM relationship, the session does not know that documents must be written first.
    transaction.session.flush()
    transaction.session.delete(connection)
    transaction.publish_event(user.id, Topic.CONNECTIONS, Topic.TASKS)
    apply_plan_limits(transaction, user)


def stop_all_collection(transaction: Transaction, user: User) -> None:
    """For account deletion: no sync, even a running one, and no digest follows the commit."""
    for connection in load_connections(transaction, user):
        if connection.state is not ConnectionState.MANUAL:
            end_collection(transaction, connection, Event.DISCONNECTED)
    transaction.session.execute(
        delete(CollectedDocument).where(CollectedDocument.user_id == user.id)
    )


def _load_documents(transaction: Transaction, connection: Connection) -> list[Document]:
    query = select(Document).where(Document.connection_id == connection.id)
    return list(transaction.session.scalars(query))
