from datetime import UTC, datetime

from sqlalchemy import and_, or_, select

from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction
from liasse.audit_log.service import record_activity
from liasse.database.transaction import Transaction
from liasse.documents.changes import mark_changed, mark_deleted
from liasse.documents.metadata import apply_update
from liasse.documents.models import Document
from liasse.documents.schemas import DocumentPage, DocumentUpdate
from liasse.documents.serialization import serialize_document
from liasse.errors import InvalidFieldError
from liasse.events.bus import Topic
from liasse.shares.revocation import revoke_shares_left_empty
from liasse.storage.encrypted_store import EncryptedStore
from liasse.tasks.identity_expiry import update_expiry_reminder


def open_store(transaction: Transaction, user: User) -> EncryptedStore:
    return EncryptedStore(transaction.services.object_store, transaction.get_cipher(user))


def get_title(transaction: Transaction, user: User, document: Document) -> str:
    return transaction.get_cipher(user).decrypt_text(document.encrypted_title)


def record_document_activity(
    transaction: Transaction, user: User, action: AuditAction, document: Document
) -> None:
    record_activity(transaction, user, action, document.id, get_title(transaction, user, document))


def list_documents(
    transaction: Transaction, user: User, cursor: str | None, limit: int
) -> DocumentPage:
    query = select(Document).where(Document.user_id == user.id)
    if cursor:
        created_at, document_id = _parse_cursor(cursor)
        is_tied = and_(Document.created_at == created_at, Document.id < document_id)
        query = query.where(or_(Document.created_at < created_at, is_tied))
    documents = transaction.session.scalars(
        query.order_by(Document.created_at.desc(), Document.id.desc()).limit(limit + 1)
    ).all()
    cipher = transaction.get_cipher(user)
    return DocumentPage(
        items=[serialize_document(cipher, document) for document in documents[:limit]],
        next_cursor=_format_cursor(documents[limit - 1]) if len(documents) > limit else None,
    )


def _format_cursor(document: Document) -> str:
    return f"{document.created_at:%Y%m%dT%H%M%S.%fZ}_{document.id}"


def _parse_cursor(cursor: str) -> tuple[datetime, str]:
    timestamp, _, document_id = cursor.partition("_")
    try:
        return datetime.strptime(timestamp, "%Y%m%dT%H%M%S.%fZ").replace(tzinfo=UTC), document_id
    except ValueError as error:
        raise InvalidFieldError("cursor", "malformed", "cursor is not a nextCursor.") from error


def update_document(
    transaction: Transaction, user: User, document: Document, update: DocumentUpdate
) -> None:
    apply_update(transaction, user, document, update)
    update_expiry_reminder(transaction, user, document)
    mark_changed(transaction, user, document)
    record_document_activity(transaction, user, AuditAction.DOCUMENT_UPDATED, document)


def delete_document(transaction: Transaction, user: User, document: Document) -> None:
    """`user` must be locked."""
    user.storage_used_bytes -= document.size_bytes
    user.document_count -= 1
    mark_deleted(transaction, user, document)
    record_document_activity(transaction, user, AuditAction.DOCUMENT_DELETED, document)
    revoke_shares_left_empty(transaction, user, document.id)
    transaction.session.delete(document)
    transaction.session.flush()
    transaction.delete_objects_on_commit(*document.object_keys)
    transaction.publish_event(user.id, Topic.ACCOUNT, Topic.TASKS)
