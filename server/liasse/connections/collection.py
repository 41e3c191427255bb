"""Stores a provider's new documents, each in a transaction of its own."""

import hashlib
from datetime import date

import structlog
from sqlalchemy import select

from liasse.accounts.models import User
from liasse.connections.connectors.interface import (
    ProviderSession,
    ProviderUnavailableError,
    RemoteDocument,
    ResponseRejectedError,
)
from liasse.connections.lease import Lease
from liasse.connections.models import CollectedDocument
from liasse.database.transaction import begin_transaction
from liasse.documents.intake import IncomingFile, store_document
from liasse.documents.models import DocumentSource
from liasse.documents.schemas import DocumentUpdate
from liasse.errors import ApiError, ErrorCode
from liasse.events.bus import Topic

logger = structlog.get_logger()

# This many downloads in a row with no answer are an outage, not bad documents.
MAX_CONSECUTIVE_OUTAGE_COUNT = 5
_MIN_ISSUE_DATE = date(1900, 1, 1)


class StorageFullError(Exception):
    """The next document would exceed the plan's storage limit."""


def collect_documents(lease: Lease, session: ProviderSession) -> int:
    """Return how many documents were skipped. The next sync tries those again."""
    remote_by_hash = {_hash_id(remote.id): remote for remote in session.list_documents()}
    with lease.begin_write() as (transaction, _, connection):
        query = select(CollectedDocument.provider_id_hash).filter_by(connection_id=connection.id)
        known_hashes = set(transaction.session.scalars(query))
    skipped_count = outage_count = 0
    for id_hash, remote in remote_by_hash.items():
        if id_hash in known_hashes:
            continue
        try:
            _store_content(lease, remote, session.download_document(remote))
            outage_count = 0
            continue
        except ApiError as error:
            if error.code is ErrorCode.QUOTA_STORAGE:
                raise StorageFullError from error
            reason = str(error.code)
        except ResponseRejectedError as error:
            reason = str(error)
        except ProviderUnavailableError as error:
            outage_count += 1
            if error.retry_after or outage_count == MAX_CONSECUTIVE_OUTAGE_COUNT:
                raise
            reason = str(error)
        logger.warning("document_skipped", connection_id=lease.connection_id, reason=reason)
        skipped_count += 1
        with begin_transaction(lease.services) as transaction:
            lease.extend_deadline(transaction)
    return skipped_count


def _hash_id(provider_id: str) -> str:
    return hashlib.sha256(provider_id.encode()).hexdigest()


def _store_content(lease: Lease, remote: RemoteDocument, content: bytes) -> None:
    sha256 = hashlib.sha256(content).hexdigest()
    with begin_transaction(lease.services) as transaction:
        session = transaction.session
        deletion_query = select(CollectedDocument).filter_by(
            connection_id=lease.connection_id, sha256=sha256, document_id=None
        )
        document_id, is_new = None, False
        if not session.scalar(deletion_query.limit(1)):
            file = IncomingFile(
                content=content,
                file_name=remote.title or "document",
                source=DocumentSource.COLLECTED,
                metadata=_build_metadata(lease.connection_id, remote, transaction.today),
            )
            user = session.get_one(User, lease.user_id)
            document, is_new = store_document(transaction, user, file)
            document_id = document.id
        # Checked last, so that the user is not locked while the file is parsed.
        lease.extend_deadline(transaction)
        session.add(
            CollectedDocument(
                connection_id=lease.connection_id,
                provider_id_hash=_hash_id(remote.id),
                user_id=lease.user_id,
                document_id=document_id,
                sha256=sha256,
                is_seen=not is_new,
                created_at=transaction.now,
            )
        )
        transaction.publish_event(lease.user_id, Topic.CONNECTIONS)


def _build_metadata(connection_id: str, remote: RemoteDocument, today: date) -> DocumentUpdate:
    """What the provider omits or gets wrong is left to detection."""
    fields: dict[str, object] = {"connection_id": connection_id}
    if remote.subtype:
        fields["subtype"] = remote.subtype
    elif remote.doc_type:
        fields["doc_type"] = remote.doc_type
    if remote.issued_at and _MIN_ISSUE_DATE <= remote.issued_at <= today:
        fields["issued_at"] = remote.issued_at
    return DocumentUpdate.model_validate(fields)
