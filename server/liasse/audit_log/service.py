from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction, AuditEntry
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
