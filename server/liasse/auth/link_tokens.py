import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import delete

from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.auth.models import LinkToken, TokenPurpose
from liasse.database.transaction import Transaction
from liasse.errors import ApiError, ErrorCode

_LIFETIME_BY_PURPOSE = {
    TokenPurpose.VERIFY_EMAIL: timedelta(hours=48),
    TokenPurpose.RESET_PASSWORD: timedelta(hours=1),
    TokenPurpose.EVENT_TICKET: timedelta(minutes=1),
}


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(
    transaction: Transaction, user: User, purpose: TokenPurpose, session_id: str | None = None
) -> str:
    token = secrets.token_hex(32)
    transaction.session.add(
        LinkToken(
            token_hash=_hash_token(token),
            user_id=user.id,
            session_id=session_id,
            purpose=purpose,
            expires_at=transaction.now + _LIFETIME_BY_PURPOSE[purpose],
        )
    )
    return token


def find_token(transaction: Transaction, token: str, purpose: TokenPurpose) -> LinkToken:
    row = transaction.session.get(LinkToken, _hash_token(token), populate_existing=True)
    if row is None or row.purpose is not purpose or row.expires_at <= transaction.now:
        raise ApiError(ErrorCode.TOKEN_INVALID, "token is unknown, used or expired.")
    return row


def consume_token(transaction: Transaction, token: str, purpose: TokenPurpose) -> User:
    """Delete `token` and return its user, locked."""
    user = lock_user(transaction, find_token(transaction, token, purpose).user_id)
    # Read again under the lock: a concurrent request may have consumed it.
    transaction.session.delete(find_token(transaction, token, purpose))
    return user


def revoke_tokens(transaction: Transaction, user: User) -> None:
    transaction.session.execute(delete(LinkToken).where(LinkToken.user_id == user.id))
