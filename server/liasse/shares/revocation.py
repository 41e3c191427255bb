"""Every function here requires that `user` is locked."""

from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction
from liasse.database.transaction import Transaction
from liasse.events.bus import Topic
from liasse.messaging.service import cancel_message
from liasse.shares import queries
from liasse.shares.activity import record_share_activity
from liasse.shares.models import RevocationReason, Share, ShareState


def revoke_share(
    transaction: Transaction, user: User, share: Share, reason: RevocationReason
) -> None:
    """An expired or revoked share is left as it is."""
    if share.get_state(transaction.now) is not ShareState.ACTIVE:
        return
    share.state = ShareState.REVOKED
    share.revocation_reason = reason
    share.revoked_at = transaction.now
    if share.message_id:
        # It may name the documents, and the owner may be revoking a mistyped address.
        cancel_message(transaction, share.message_id)
    record_share_activity(transaction, user, AuditAction.SHARE_REVOKED, share)


def revoke_all_shares(transaction: Transaction, user: User) -> None:
    """For an account's deletion."""
    query = queries.select_active_shares(transaction).where(Share.user_id == user.id)
    for share in transaction.session.scalars(query).all():
        revoke_share(transaction, user, share, RevocationReason.ACCOUNT_DELETED)


def revoke_shares_left_empty(transaction: Transaction, user: User, document_id: str) -> None:
    """Call before deleting the document, whose foreign key then removes it from every share."""
    for share in queries.list_shares_of_document(transaction, document_id):
        transaction.publish_event(user.id, Topic.SHARES)
        # An expiry is stored now, or a process whose clock is behind would serve an empty share.
        share.state = share.get_state(transaction.now)
        is_active = share.state is ShareState.ACTIVE
        if is_active and len(queries.list_shared_documents(transaction, share)) == 1:
            revoke_share(transaction, user, share, RevocationReason.DOCUMENTS_DELETED)
