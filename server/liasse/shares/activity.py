from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction
from liasse.audit_log.service import record_activity
from liasse.database.transaction import Transaction
from liasse.events.bus import Topic
from liasse.shares.models import Share
from liasse.shares.queries import list_shared_documents


def record_share_activity(
    transaction: Transaction, user: User, action: AuditAction, share: Share
) -> None:
    """Append an audit entry named after the first document, and notify the owner's apps."""
    first_document, *other_documents = list_shared_documents(transaction, share)
    title = transaction.get_cipher(user).decrypt_text(first_document.encrypted_title)
    name = f"{title} (+{len(other_documents)})" if other_documents else title
    record_activity(transaction, user, action, share.id, name)
    transaction.publish_event(user.id, Topic.SHARES)
