from liasse.accounts.limits import get_plan_limits
from liasse.accounts.models import User
from liasse.accounts.schemas import Account, AccountUpdate
from liasse.audit_log.models import AuditAction
from liasse.audit_log.service import record_activity
from liasse.billing.entitlement import serialize_active_subscription
from liasse.database.base import create_id
from liasse.database.transaction import Transaction
from liasse.events.bus import Topic
from liasse.languages import Language


def build_user(
    transaction: Transaction, email: str, password_hash: str, language: Language
) -> User:
    """Return an unsaved, unverified user with a new data key."""
    user_id = create_id()
    keyring = transaction.services.keyring
    return User(
        id=user_id,
        email=email,
        password_hash=password_hash,
        language=language,
        master_key_id=keyring.current_key_id,
        wrapped_key=keyring.create_wrapped_key(user_id),
        created_at=transaction.now,
    )


def get_full_name(transaction: Transaction, user: User) -> str | None:
    return transaction.get_cipher(user).decrypt_optional_text(user.encrypted_full_name)


def set_full_name(transaction: Transaction, user: User, full_name: str | None) -> None:
    user.encrypted_full_name = transaction.get_cipher(user).encrypt_optional_text(full_name)


def serialize_account(transaction: Transaction, user: User) -> Account:
    limits = get_plan_limits(user)
    return Account(
        id=user.id,
        email=user.email,
        full_name=get_full_name(transaction, user),
        language=user.language,
        plan=user.plan,
        trial_ends_at=user.trial_ends_at,
        subscription=serialize_active_subscription(transaction, user),
        storage_used_bytes=user.storage_used_bytes,
        storage_limit_bytes=limits.storage_bytes,
        connection_limit=limits.connection_count,
        bank_limit=limits.bank_count,
        document_count=user.document_count,
        is_reminder_notification_enabled=user.is_reminder_notification_enabled,
        is_document_notification_enabled=user.is_document_notification_enabled,
        created_at=user.created_at,
    )


def update_account(transaction: Transaction, user: User, update: AccountUpdate) -> None:
    if update.full_name is not None:
        set_full_name(transaction, user, update.full_name)
    for name, value in update.model_dump(exclude_none=True, exclude={"full_name"}).items():
        setattr(user, name, value)
    record_activity(transaction, user, AuditAction.ACCOUNT_UPDATED)
    transaction.publish_event(user.id, Topic.ACCOUNT)
