"""Access tokens, and refresh tokens that rotate on each use."""

from datetime import timedelta
from typing import Any

import jwt
from sqlalchemy import delete, select

from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction
from liasse.audit_log.service import record_activity
from liasse.auth.models import UserSession
from liasse.auth.schemas import TokenPair
from liasse.database.base import create_id
from liasse.database.transaction import Transaction
from liasse.errors import ApiError, ErrorCode
from liasse.events.bus import Topic

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
# Retries this close together get one successor, since their responses may arrive in any order.
RETRY_WINDOW = timedelta(minutes=1)

_ALGORITHM = "HS256"


def start_session(transaction: Transaction, user: User) -> TokenPair:
    session = UserSession(
        id=create_id(), user_id=user.id, current_token_id=create_id(), rotated_at=transaction.now
    )
    transaction.session.add(session)
    record_activity(transaction, user, AuditAction.SIGNED_IN)
    return _encode_token_pair(transaction, session)


def read_session_id(transaction: Transaction, access_token: str) -> str:
    return str(_decode_token(transaction, access_token, "access")["sid"])


def get_session_user(transaction: Transaction, session_id: str) -> User:
    user = transaction.session.scalar(
        select(User).join(UserSession).where(UserSession.id == session_id)
    )
    if user is None or user.deletion_requested_at:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session has ended.")
    return user


def refresh_session(transaction: Transaction, refresh_token: str) -> TokenPair:
    """Rotate `refresh_token`.

    The previous token stays valid until its successor is used, as the response may have been lost.
    Any other token means that two parties hold the session, which is then revoked.
    """
    claims = _decode_token(transaction, refresh_token, "refresh")
    user, session = lock_session(transaction, claims["sid"])
    if claims["jti"] not in (session.current_token_id, session.previous_token_id):
        _delete_session(transaction, user, session, AuditAction.SESSION_REVOKED)
        raise ApiError(ErrorCode.UNAUTHORIZED, "refreshToken was reused.", commits_changes=True)
    is_retry = claims["jti"] == session.previous_token_id
    if not is_retry or transaction.now - session.rotated_at > RETRY_WINDOW:
        session.previous_token_id = claims["jti"]
        session.current_token_id = create_id()
        session.rotated_at = transaction.now
    return _encode_token_pair(transaction, session)


def end_session(transaction: Transaction, refresh_token: str) -> None:
    claims = _decode_token(transaction, refresh_token, "refresh")
    user, session = lock_session(transaction, claims["sid"])
    _delete_session(transaction, user, session, AuditAction.SIGNED_OUT)


def end_all_sessions(transaction: Transaction, user: User, except_session_id: str = "") -> None:
    transaction.session.execute(
        delete(UserSession).where(
            UserSession.user_id == user.id, UserSession.id != except_session_id
        )
    )
    transaction.publish_event(user.id, Topic.ACCOUNT)


def lock_session(transaction: Transaction, session_id: str) -> tuple[User, UserSession]:
    user = lock_user(transaction, get_session_user(transaction, session_id).id)
    session = transaction.session.get(UserSession, session_id)
    if session is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session has ended.")
    return user, session


def _delete_session(
    transaction: Transaction, user: User, session: UserSession, action: AuditAction
) -> None:
    transaction.session.delete(session)
    record_activity(transaction, user, action)
    # Any event closes the WebSockets of a session that has ended.
    transaction.publish_event(user.id, Topic.ACCOUNT)


def _encode_token_pair(transaction: Transaction, session: UserSession) -> TokenPair:
    def encode_token(audience: str, lifetime: timedelta) -> str:
        claims = {
            "aud": audience,
            "sub": session.user_id,
            "sid": session.id,
            "jti": session.current_token_id,
            "exp": transaction.now + lifetime,
        }
        return jwt.encode(claims, transaction.services.token_secret, _ALGORITHM)

    return TokenPair(
        access_token=encode_token("access", ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token("refresh", REFRESH_TOKEN_LIFETIME),
    )


def _decode_token(transaction: Transaction, token: str, audience: str) -> dict[str, Any]:
    try:
        # PyJWT would check the expiry against the system clock instead of the injected one.
        claims = jwt.decode(
            token,
            transaction.services.token_secret,
            [_ALGORITHM],
            options={"verify_exp": False},
            audience=audience,
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"The {audience} token is invalid.") from error
    if claims["exp"] <= transaction.now.timestamp():
        raise ApiError(ErrorCode.UNAUTHORIZED, f"The {audience} token has expired.")
    return claims
