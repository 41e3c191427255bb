"""Fixed-window counters, kept in the database so that every API process shares them."""

import hmac
import math
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import Connection, case, literal, select, update
from sqlalchemy.dialects.mysql import insert

from liasse.database.base import UtcDateTime
from liasse.errors import ApiError, ErrorCode
from liasse.rate_limits.models import RateLimitCounter
from liasse.services import Services


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


def _hash_key(services: Services, limit: RateLimit, subject: str) -> str:
    key = f"{limit.name}:{subject}".encode()
    return hmac.new(services.token_secret.encode(), key, "sha256").hexdigest()


def count_attempt(services: Services, limit: RateLimit, subject: str) -> None:
    """Raise `rate_limited` when `subject` is over `limit`.

    The counter commits on its own connection, so an attempt counts even if its request fails.
    """
    with services.engine.begin() as connection:
        _increment_counter(services, connection, limit, subject)


def run_limited_check(
    services: Services, limit: RateLimit, subject: str, check: Callable[[], bool]
) -> bool:
    """Return the result of `check`, and apply `limit` to its consecutive failures.

    The counter stays locked during `check`, so that concurrent successes do not add up to `limit`.
    """
    with services.engine.begin() as connection:
        _increment_counter(services, connection, limit, subject)
        is_success = check()
        if is_success:
            _reset_counter(services, connection, limit, subject)
    return is_success


def reset_attempts(services: Services, limit: RateLimit, subject: str) -> None:
    with services.engine.begin() as connection:
        _reset_counter(services, connection, limit, subject)


def _increment_counter(
    services: Services, connection: Connection, limit: RateLimit, subject: str
) -> None:
    now = services.clock.get_now()
    key_hash = _hash_key(services, limit, subject)
    window_end = now + limit.window
    counter = RateLimitCounter
    is_expired = counter.expires_at <= now
    # MySQL applies the assignments in order, so `expires_at` must change last.
    assignments = [
        ("attempt_count", case((is_expired, 1), else_=counter.attempt_count + 1)),
        (
            "expires_at",
            case((is_expired, literal(window_end, UtcDateTime)), else_=counter.expires_at),
        ),
    ]
    connection.execute(
        insert(counter)
        .values(key_hash=key_hash, attempt_count=1, expires_at=window_end)
        .on_duplicate_key_update(assignments)
    )
    attempt_count, expires_at = connection.execute(
        select(counter.attempt_count, counter.expires_at).where(counter.key_hash == key_hash)
    ).one()
    if attempt_count > limit.max_attempt_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"Limit {limit.name} allows {limit.max_attempt_count} attempts per {limit.window}.",
            {"retryAfterSeconds": math.ceil((expires_at - now).total_seconds())},
        )


def _reset_counter(
    services: Services, connection: Connection, limit: RateLimit, subject: str
) -> None:
    """Keeps the row, since inserts that wait on a deleted row can deadlock."""
    connection.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == _hash_key(services, limit, subject))
        .values(attempt_count=0)
    )
