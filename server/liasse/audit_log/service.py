from sqlalchemy import and_, func, select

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
    name_column = func.coalesce(Document.encrypted_title, AuditEntry.encrypted_target_name)
    query = (
        select(
            AuditEntry.id,
            AuditEntry.action,
            AuditEntry.target_id,
            name_column,
            AuditEntry.created_at,
        )
        .outerjoin(Document, is_deposit)
        .where(AuditEntry.user_id == user.id)
        .order_by(AuditEntry.id.desc())
    )
    if before_id is not None:
        query = query.where(AuditEntry.id < before_id)
    cipher = transaction.get_cipher(user)
    rows = transaction.session.execute(query.limit(limit))
    return [
        ActivityEntry(
            id=str(entry_id),
            action=action,
            target_id=target_id,
            target_name=cipher.decrypt_optional_text(encrypted_name),
            created_at=created_at,
        )
        for entry_id, action, target_id, encrypted_name, created_at in rows
    ]
