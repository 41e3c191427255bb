from sqlalchemy import select

from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction, AuditEntry
from liasse.audit_log.schemas import ActivityEntry
from liasse.database.transaction import Transaction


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
    """Newest first."""
    query = select(AuditEntry).where(AuditEntry.user_id == user.id)
    if before_id is not None:
        query = query.where(AuditEntry.id < before_id)
    cipher = transaction.get_cipher(user)
    return [
        ActivityEntry(
            id=str(entry.id),
            action=entry.action,
            target_id=entry.target_id,
            target_name=cipher.decrypt_optional_text(entry.encrypted_target_name),
            created_at=entry.created_at,
        )
        for entry in transaction.session.scalars(query.order_by(AuditEntry.id.desc()).limit(limit))
    ]
