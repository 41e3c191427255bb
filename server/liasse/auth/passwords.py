import unicodedata
from datetime import timedelta
from functools import partial

from passlib.context import CryptContext

from liasse.accounts.models import User
from liasse.errors import ApiError, ErrorCode
from liasse.rate_limits.service import RateLimit, run_limited_check
from liasse.services import Services

PASSWORD_ATTEMPTS_PER_EMAIL = RateLimit("password_per_email", 10, timedelta(minutes=15))

# OWASP's Argon2id profile: 19 MiB, 2 passes, 1 lane.
_context = CryptContext(
    ["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)


def _normalize_secret(secret: str) -> str:
    """Keyboards differ in whether "é" is one code point or two."""
    return unicodedata.normalize("NFKC", secret)


def hash_secret(secret: str) -> str:
    return str(_context.hash(_normalize_secret(secret)))


def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """Takes as long when `secret_hash` is None, so that timing reveals no account."""
    return bool(_context.verify(_normalize_secret(secret), secret_hash))


def check_password(services: Services, email: str, password: str, user: User | None) -> bool:
    check = partial(verify_secret, password, user.password_hash if user else None)
    return run_limited_check(services, PASSWORD_ATTEMPTS_PER_EMAIL, email, check)


def confirm_password(services: Services, user: User, password: str) -> None:
    if not check_password(services, user.email, password, user):
        raise ApiError(ErrorCode.ACCOUNT_PASSWORD_INCORRECT, "password is not the account's.")
