from collections.abc import Iterable
from contextlib import suppress

from sqlalchemy import delete, select

from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.auth.link_tokens import revoke_tokens
from liasse.auth.sessions import end_all_sessions
from liasse.billing.models import Subscription
from liasse.connections.service import stop_all_collection
from liasse.database.transaction import Transaction, begin_transaction
from liasse.documents.models import Document
from liasse.errors import NotFoundError
from liasse.jobs.job import Job
from liasse.messaging.models import OutgoingMessage
from liasse.services import Services
from liasse.shares.revocation import revoke_all_shares

ERASE_ACCOUNT = Job("accounts.erase")


def request_deletion(transaction: Transaction, user: User) -> None:
    """End all access to the account, and queue its erasure."""
    end_all_sessions(transaction, user)
    revoke_tokens(transaction, user)
    revoke_all_shares(transaction, user)
    stop_all_collection(transaction, user)
    # Jobs would otherwise send these messages and look these subscriptions up.
    transaction.session.execute(delete(OutgoingMessage).where(OutgoingMessage.user_id == user.id))
    transaction.session.execute(delete(Subscription).where(Subscription.user_id == user.id))
    # Not an address, so no sign-in or reset matches it, and the real one can sign up again.
    user.email = f"deleted:{user.id}"
    user.deletion_requested_at = transaction.now
    transaction.enqueue_job(ERASE_ACCOUNT, user.id)


def delete_accounts(services: Services, user_ids: Iterable[str]) -> int:
    """Repeat the deletions that a restore undid, and return how many of `user_ids` existed."""
    deleted_count = 0
    for user_id in user_ids:
        with suppress(NotFoundError), begin_transaction(services) as transaction:
            request_deletion(transaction, lock_user(transaction, user_id))
            deleted_count += 1
    return deleted_count


def erase_account(services: Services, user_id: str) -> None:
    """The user's row goes last: while it exists, an interrupted erasure is queued again.

    An upload in flight fails at `lock_user` and deletes its own object. If its process dies first,
    the orphan job deletes the object, which no key can decrypt any more.
    """
    for entry in list(services.object_store.list_objects(f"{user_id}/")):
        services.object_store.delete_object(entry.key)
    with begin_transaction(services) as transaction:
        # Documents restrict the deletion of their connection, so they go before the cascade.
        transaction.session.execute(delete(Document).where(Document.user_id == user_id))
        # The row holds the wrapped data key, and every other row cascades from it.
        transaction.session.execute(delete(User).where(User.id == user_id))


def requeue_erasures(services: Services) -> None:
    with begin_transaction(services) as transaction:
        is_deleted = User.deletion_requested_at.is_not(None)
        for user_id in transaction.session.scalars(select(User.id).where(is_deleted)):
            transaction.enqueue_job(ERASE_ACCOUNT, user_id)
