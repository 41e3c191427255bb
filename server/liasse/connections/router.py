from typing import Annotated

from fastapi import APIRouter, Query

from liasse.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser, LockedUser
from liasse.connections import consent, info_entries, quota, schemas, serialization, service, unseen
from liasse.connections.catalog import CATALOG
from liasse.connections.models import Connection
from liasse.connections.serialization import serialize_connection
from liasse.database.ownership import get_owned_record
from liasse.errors import ErrorCode
from liasse.schemas import RecordId
from liasse.web.dependencies import ClientAddress, CurrentTransaction
from liasse.web.error_handling import NOT_FOUND_ERRORS, describe_errors

router = APIRouter(tags=["connections"], responses=AUTHENTICATION_ERRORS)

_QUOTA_CODES = (ErrorCode.NOT_FOUND, ErrorCode.QUOTA_CONNECTIONS, ErrorCode.QUOTA_BANKS)
_COLLECTION_ERRORS = describe_errors(*_QUOTA_CODES, ErrorCode.CONFLICT, ErrorCode.RATE_LIMITED)


@router.get("/organizations")
def list_organizations(
    transaction: CurrentTransaction, user: CurrentUser
) -> schemas.OrganizationPage:
    registry = transaction.services.connectors
    return schemas.OrganizationPage(
        items=[serialization.serialize_organization(registry, entry) for entry in CATALOG.values()]
    )


@router.get(
    "/organizations/{org_id}/quota", status_code=204, responses=describe_errors(*_QUOTA_CODES)
)
def check_connection_quota(transaction: CurrentTransaction, user: CurrentUser, org_id: str) -> None:
    """Succeeds when the plan allows collecting from this organization. It reserves nothing."""
    quota.check_quota(transaction, user, service.get_organization(org_id).id)


@router.get("/connections")
def list_connections(transaction: CurrentTransaction, user: CurrentUser) -> schemas.ConnectionPage:
    """Oldest first, in one page."""
    connections = quota.load_connections(transaction, user)
    org_ids = quota.select_collecting_org_ids(connections)
    return schemas.ConnectionPage(
        items=serialization.serialize_connections(transaction, user, connections),
        usage=quota.count_usage(transaction.services.connectors, org_ids),
    )


@router.post("/connections", status_code=201, responses=_COLLECTION_ERRORS)
def create_connection(
    transaction: CurrentTransaction,
    user: LockedUser,
    client_address: ClientAddress,
    body: schemas.ConnectionCreation,
) -> schemas.Connection:
    """One connection per organization: `conflict` if it is collecting, else it is reconnected."""
    connection = service.create_connection(transaction, user, body, client_address)
    return serialize_connection(transaction, user, connection)


@router.get("/connections/{connection_id}", responses=NOT_FOUND_ERRORS)
def get_connection(
    transaction: CurrentTransaction, user: CurrentUser, connection_id: str
) -> schemas.Connection:
    connection = get_owned_record(transaction, user, Connection, connection_id)
    return serialize_connection(transaction, user, connection)


@router.delete("/connections/{connection_id}", status_code=204, responses=NOT_FOUND_ERRORS)
def remove_connection(
    transaction: CurrentTransaction,
    user: LockedUser,
    connection_id: str,
    should_delete_documents: Annotated[bool, Query(alias="shouldDeleteDocuments")] = False,
) -> None:
    """Info entries are deleted. Tasks, and the documents that are kept, lose their organization."""
    connection = get_owned_record(transaction, user, Connection, connection_id)
    service.remove_connection(
        transaction, user, connection, should_delete_documents=should_delete_documents
    )


@router.post("/connections/{connection_id}/sync", status_code=202, responses=_COLLECTION_ERRORS)
def sync_connection(
    transaction: CurrentTransaction,
    user: LockedUser,
    client_address: ClientAddress,
    connection_id: str,
) -> schemas.Connection:
    """`conflict` unless `canSync`. A sync that is already queued or running is not repeated."""
    connection = get_owned_record(transaction, user, Connection, connection_id)
    service.request_sync(transaction, user, connection, client_address)
    return serialize_connection(transaction, user, connection)


@router.post(
    "/connections/{connection_id}/reconnect",
    responses=describe_errors(*_QUOTA_CODES, ErrorCode.RATE_LIMITED),
)
def reconnect_connection(
    transaction: CurrentTransaction,
    user: LockedUser,
    client_address: ClientAddress,
    connection_id: str,
    body: schemas.Reconnection,
) -> schemas.Connection:
    connection = get_owned_record(transaction, user, Connection, connection_id)
    service.start_connection(transaction, user, connection, body.credentials, client_address)
    return serialize_connection(transaction, user, connection)


@router.post(
    "/connections/{connection_id}/disconnect",
    responses=describe_errors(ErrorCode.NOT_FOUND, ErrorCode.CONFLICT),
)
def disconnect_connection(
    transaction: CurrentTransaction,
    user: LockedUser,
    connection_id: str,
    body: schemas.Disconnection,
) -> schemas.Connection:
    """Erases credentials and balances, and keeps the sheet. `conflict` for a manual connection."""
    connection = get_owned_record(transaction, user, Connection, connection_id)
    service.disconnect_connection(
        transaction, user, connection, should_delete_documents=body.should_delete_documents
    )
    return serialize_connection(transaction, user, connection)


@router.post(
    "/connections/{connection_id}/consent",
    responses=describe_errors(ErrorCode.NOT_FOUND, ErrorCode.TOKEN_INVALID),
)
def complete_consent(
    transaction: CurrentTransaction,
    user: LockedUser,
    client_address: ClientAddress,
    connection_id: str,
    body: schemas.ConsentResponse,
) -> schemas.Connection:
    connection = get_owned_record(transaction, user, Connection, connection_id)
    consent.complete_consent(transaction, user, connection, body, client_address)
    return serialize_connection(transaction, user, connection)


@router.delete("/connections/{connection_id}/consent", responses=NOT_FOUND_ERRORS)
def cancel_consent(
    transaction: CurrentTransaction, user: LockedUser, connection_id: str
) -> schemas.Connection:
    """For a consent page that the user closed."""
    connection = get_owned_record(transaction, user, Connection, connection_id)
    consent.cancel_consent(transaction, user, connection)
    return serialize_connection(transaction, user, connection)


@router.post("/seen-documents", status_code=204)
def mark_documents_seen(
    transaction: CurrentTransaction, user: LockedUser, body: schemas.SeenDocuments
) -> None:
    """No e-mail announces a collected document that is marked as seen. Unknown ids are ignored."""
    unseen.mark_documents_seen(transaction, user, body.document_ids)


@router.get("/info-entries")
def list_info_entries(transaction: CurrentTransaction, user: CurrentUser) -> schemas.InfoEntryPage:
    """The entries of every connection, oldest first, in one page."""
    return schemas.InfoEntryPage(items=info_entries.list_entries(transaction, user))


@router.put("/info-entries/{entry_id}", responses=NOT_FOUND_ERRORS)
def save_info_entry(
    transaction: CurrentTransaction,
    user: LockedUser,
    entry_id: RecordId,
    body: schemas.InfoEntryFields,
) -> schemas.InfoEntry:
    """Creates or replaces the entry. The client generates the id, so a retry is harmless."""
    return info_entries.save_entry(transaction, user, entry_id, body)


@router.delete("/info-entries/{entry_id}", status_code=204, responses=NOT_FOUND_ERRORS)
def delete_info_entry(transaction: CurrentTransaction, user: LockedUser, entry_id: str) -> None:
    info_entries.delete_entry(transaction, user, entry_id)
