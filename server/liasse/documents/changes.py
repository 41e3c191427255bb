"""Revisions, which let a client fetch only the documents that changed."""

from sqlalchemy import select

from liasse.accounts.models import User
from liasse.database.transaction import Transaction
from liasse.documents.models import Document, DocumentDeletion
from liasse.documents.schemas import DocumentChanges
from liasse.documents.serialization import serialize_document
from liasse.errors import ApiError, ErrorCode
from liasse.events.bus import Topic


def _advance_revision(transaction: Transaction, user: User) -> int:
    user.document_revision += 1
    transaction.publish_event(user.id, Topic.DOCUMENTS, Topic.PROCEDURES)
    return user.document_revision


def mark_changed(transaction: Transaction, user: User, document: Document) -> None:
    """Call after every change to `document`, with `user` locked."""
    document.revision = _advance_revision(transaction, user)


def mark_deleted(transaction: Transaction, user: User, document: Document) -> None:
    revision = _advance_revision(transaction, user)
    transaction.session.add(
        DocumentDeletion(user_id=user.id, revision=revision, document_id=document.id)
    )


def list_changes(
    transaction: Transaction, user: User, since_revision: int, limit: int
) -> DocumentChanges:
    if since_revision > user.document_revision:
        # The database was restored from a backup that is older than the client's cache.
        message = f"sinceRevision {since_revision} is ahead of the server; start again from 0."
        raise ApiError(ErrorCode.CONFLICT, message)
    documents = transaction.session.scalars(
        select(Document)
        .where(Document.user_id == user.id)
        .where(Document.revision.between(since_revision + 1, user.document_revision))
        .order_by(Document.revision)
        .limit(limit)
    ).all()
    revision = documents[-1].revision if len(documents) == limit else user.document_revision
    deleted_ids = transaction.session.scalars(
        select(DocumentDeletion.document_id)
        .where(DocumentDeletion.user_id == user.id)
        .where(DocumentDeletion.revision.between(since_revision + 1, revision))
    ).all()
    cipher = transaction.get_cipher(user)
    return DocumentChanges(
        items=[serialize_document(cipher, document) for document in documents],
        deleted_ids=list(deleted_ids),
        revision=revision,
        has_more=revision < user.document_revision,
    )
