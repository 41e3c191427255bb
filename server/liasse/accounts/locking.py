from liasse.accounts.models import User
from liasse.database.transaction import Transaction
from liasse.errors import NotFoundError


def lock_user(transaction: Transaction, user_id: str) -> User:
    """Serialize one user's writes, and return the current row. A deleted account takes no write.

    Call it before the transaction's first write. An insert takes a shared lock on the user through
    its foreign key, and two transactions that both upgrade that lock deadlock.
    """
    user = transaction.session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None or user.deletion_requested_at:
        raise NotFoundError("account")
    return user
