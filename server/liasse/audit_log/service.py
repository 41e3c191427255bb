from sqlalchemy import and_, select

from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction, AuditEntry
from liasse.audit_log.schemas import ActivityEntry
from liasse.database.transaction import Transaction
from liasse.documents.models import Document

_DEPOSIT_ACTIONS = (AuditAction.DOCUMENT_ADDED, AuditAction.DOCUMENT_COLLECTED)


def record_activity(
    transaction: Transaction,
    user: User,
    action: AuditAction,
    target_id: str | None = None,
    target_name: str | None = None,
) -> None:
    transaction.session.add(
        AuditEntry(
            user_id=user.id,
            action=action,
            target_id=target_id,
            encrypted_target_name=transaction.get_cipher(user).encrypt_optional_text(target_name),
            created_at=transaction.now,
        )
    )


def list_entries(
    transaction: Transaction, user: User, before_id: int | None = None, limit: int | None = None
) -> list[ActivityEntry]:
    """Newest first. A deposit precedes title detection, so it takes the current title."""
    is_deposit = and_(AuditEntry.action.in_(_DEPOSIT_ACTIONS), AuditEntry.target_id == Document.id)
    query = (
        select(AuditEntry, Document.encrypted_title)
        .outerjoin(Document, is_deposit)
        .where(AuditEntry.user_id == user.id)
        .order_by(AuditEntry.id.desc())
    )
    if before_id is not None:
        query = query.where(AuditEntry.id < before_id)
    cipher = transaction.get_cipher(user)
    return [
        ActivityEntry(
            id=str(entry.id),
            action=entry.action,
            target_id=entry.target_id,
            target_name=cipher.decrypt_optional_text(title or entry.encrypted_target_name),
            created_at=entry.created_at,
        )
        for entry, title in transaction.session.execute(query.limit(limit))
    ]
