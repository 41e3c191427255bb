"""Sign-up, sign-in and password reset. No response depends on whether an address is registered."""

from collections.abc import Callable
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.accounts.service import build_user, set_full_name
from liasse.audit_log.models import AuditAction
from liasse.audit_log.service import record_activity
from liasse.auth import mail
from liasse.auth.link_tokens import consume_token, find_token, issue_token, revoke_tokens
from liasse.auth.models import TokenPurpose
from liasse.auth.passwords import PASSWORD_ATTEMPTS_PER_EMAIL, check_password, hash_secret
from liasse.auth.schemas import SignInRequest, SignUpRequest, TokenPair
from liasse.auth.sessions import end_all_sessions, start_session
from liasse.database.transaction import Transaction
from liasse.errors import ApiError, ErrorCode
from liasse.languages import Language
from liasse.messaging.mail_layout import MailContent, render_mail
from liasse.messaging.service import queue_message
from liasse.rate_limits.service import RateLimit, count_attempt, reset_attempts

# A mobile carrier puts many people behind one address.
MAIL_REQUESTS_PER_CLIENT = RateLimit("mail_per_client", 500, timedelta(hours=1))
SIGN_INS_PER_CLIENT = RateLimit("sign_in_per_client", 2000, timedelta(hours=1))
MAIL_REQUESTS_PER_EMAIL = RateLimit("mail_per_email", 5, timedelta(hours=1))

_PATH_BY_PURPOSE = {
    TokenPurpose.VERIFY_EMAIL: "/auth/verify",
    TokenPurpose.RESET_PASSWORD: "/auth/reset-password",
}


def count_mail_request(transaction: Transaction, client_address: str, email: str) -> None:
    count_attempt(transaction.services, MAIL_REQUESTS_PER_CLIENT, client_address)
    count_attempt(transaction.services, MAIL_REQUESTS_PER_EMAIL, email)


def sign_up(transaction: Transaction, request: SignUpRequest, language: Language) -> None:
    password_hash = hash_secret(request.password)
    user = _find_user(transaction, request.email)
    if user is None:
        user = build_user(transaction, request.email, password_hash, language)
        try:
            with transaction.session.begin_nested():
                transaction.session.add(user)
        except IntegrityError:
            return  # A concurrent request created the account, and sends its mail.
    user = lock_user(transaction, user.id)
    if user.verified_at:
        _send_link(transaction, user, TokenPurpose.RESET_PASSWORD, mail.build_existing_account_mail)
        return
    # The latest sign-up wins, so that nobody can reserve another person's address.
    user.password_hash = password_hash
    user.language = language
    set_full_name(transaction, user, request.full_name)
    revoke_tokens(transaction, user)
    _send_link(transaction, user, TokenPurpose.VERIFY_EMAIL, mail.build_verification_mail)


def resend_verification(transaction: Transaction, email: str) -> None:
    user = _find_user(transaction, email)
    if user and not user.verified_at:
        _send_link(transaction, user, TokenPurpose.VERIFY_EMAIL, mail.build_verification_mail)


def verify_email(transaction: Transaction, token: str) -> None:
    """The token is not consumed: mail scanners open a link before its recipient does."""
    user = lock_user(transaction, find_token(transaction, token, TokenPurpose.VERIFY_EMAIL).user_id)
    user.verified_at = user.verified_at or transaction.now


def sign_in(transaction: Transaction, request: SignInRequest) -> TokenPair:
    user = _find_user(transaction, request.email)
    is_correct = check_password(transaction.services, request.email, request.password, user)
    if user and is_correct:
        # A password change that committed during the check must not leave this session open.
        checked_hash = user.password_hash
        is_correct = lock_user(transaction, user.id).password_hash == checked_hash
    if user and not is_correct:
        record_activity(transaction, user, AuditAction.SIGN_IN_FAILED)
    if user is None or not is_correct:
        message = "email or password is incorrect."
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, message, commits_changes=True)
    if not user.verified_at:
        raise ApiError(ErrorCode.EMAIL_NOT_VERIFIED, "email has not been verified.")
    return start_session(transaction, user)


def request_password_reset(transaction: Transaction, email: str) -> None:
    if user := _find_user(transaction, email):
        _send_link(transaction, user, TokenPurpose.RESET_PASSWORD, mail.build_reset_mail)


def reset_password(transaction: Transaction, token: str, password: str) -> None:
    user = consume_token(transaction, token, TokenPurpose.RESET_PASSWORD)
    user.verified_at = user.verified_at or transaction.now
    replace_password(transaction, user, password)
    reset_attempts(transaction.services, PASSWORD_ATTEMPTS_PER_EMAIL, user.email)


def replace_password(
    transaction: Transaction, user: User, password: str, except_session_id: str = ""
) -> None:
    """Set `password`, and end the user's links and sessions."""
    user.password_hash = hash_secret(password)
    revoke_tokens(transaction, user)
    end_all_sessions(transaction, user, except_session_id)
    record_activity(transaction, user, AuditAction.PASSWORD_CHANGED)


def _find_user(transaction: Transaction, email: str) -> User | None:
    return transaction.session.scalar(select(User).where(User.email == email))


def _send_link(
    transaction: Transaction,
    user: User,
    purpose: TokenPurpose,
    build_content: Callable[[Language, str], MailContent],
) -> None:
    token = issue_token(transaction, user, purpose)
    url = f"{transaction.services.public_url}{_PATH_BY_PURPOSE[purpose]}?token={token}"
    content = build_content(user.language, url)
    queue_message(transaction, user, render_mail(user.email, user.language, content))
