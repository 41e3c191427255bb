from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select

from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction
from liasse.database.ownership import get_owned_record
from liasse.database.transaction import Transaction
from liasse.documents.models import Document
from liasse.errors import ApiError, ErrorCode, InvalidFieldError, NotFoundError
from liasse.shares import credentials
from liasse.shares.activity import record_share_activity
from liasse.shares.delivery import queue_share_message
from liasse.shares.models import Share, SharedDocument
from liasse.shares.queries import find_share
from liasse.shares.schemas import RecentRecipient, ShareCreation

MAX_VALIDITY = timedelta(days=90)
MAX_RECENT_RECIPIENT_COUNT = 10

# The client computes `expiresAt` on its own clock.
_CLOCK_SKEW_TOLERANCE = timedelta(minutes=5)


def list_shares(transaction: Transaction, user: User) -> Sequence[Share]:
    return transaction.session.scalars(
        select(Share).where(Share.user_id == user.id).order_by(Share.created_at.desc())
    ).all()


def get_owned_share(transaction: Transaction, user: User, link_id: str) -> Share:
    share = find_share(transaction, link_id)
    if share is None or share.user_id != user.id:
        raise NotFoundError("Share")
    return share


def list_recent_recipients(transaction: Transaction, user: User) -> list[RecentRecipient]:
    cipher = transaction.get_cipher(user)
    channel_by_recipient = {
        cipher.decrypt_text(share.encrypted_recipient): share.channel
        for share in list_shares(transaction, user)
        if share.encrypted_recipient
    }
    return [
        RecentRecipient(channel=channel, recipient=recipient)
        for recipient, channel in channel_by_recipient.items()
    ][:MAX_RECENT_RECIPIENT_COUNT]


def create_share(transaction: Transaction, user: User, creation: ShareCreation) -> Share:
    """`user` must be locked."""
    if creation.request_id and (
        existing_share := transaction.session.scalar(
            select(Share).where(Share.user_id == user.id, Share.request_id == creation.request_id)
        )
    ):
        return existing_share
    _check_expiry(transaction.now, creation.expires_at)
    documents = _get_shareable_documents(transaction, user, creation.doc_ids)
    cipher = transaction.get_cipher(user)
    link_id = credentials.create_link_id()
    share = Share(
        user_id=user.id,
        request_id=creation.request_id,
        link_id_hash=credentials.hash_link_id(link_id),
        encrypted_link_id=cipher.encrypt_text(link_id),
        mode=creation.mode,
        channel=creation.channel,
        encrypted_recipient=cipher.encrypt_optional_text(creation.recipient),
        code_hash=credentials.hash_code(link_id, creation.code) if creation.code else None,
        expires_at=creation.expires_at,
        created_at=transaction.now,
    )
    if creation.recipient:
        url = credentials.build_share_url(transaction.services, link_id)
        queue_share_message(
            transaction, user, share, documents, recipient=creation.recipient, url=url
        )
    transaction.session.add(share)
    transaction.session.flush()
    transaction.session.add_all(
        SharedDocument(share_id=share.id, document_id=document.id, sort_index=index)
        for index, document in enumerate(documents)
    )
    record_share_activity(transaction, user, AuditAction.SHARE_CREATED, share)
    return share


def _check_expiry(now: datetime, expires_at: datetime) -> None:
    if not now < expires_at <= now + MAX_VALIDITY + _CLOCK_SKEW_TOLERANCE:
        message = f"expiresAt must be within the next {MAX_VALIDITY.days} days."
        raise InvalidFieldError("expiresAt", "out_of_range", message)


def _get_shareable_documents(
    transaction: Transaction, user: User, document_ids: Sequence[str]
) -> list[Document]:
    documents = [
        get_owned_record(transaction, user, Document, document_id) for document_id in document_ids
    ]
    for document in documents:
        if document.is_password_required:
            message = "A document in docIds must be unlocked first."
            raise ApiError(ErrorCode.PASSWORD_REQUIRED, message, {"documentId": document.id})
    return list(dict.fromkeys(documents))
