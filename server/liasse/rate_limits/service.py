"""Fixed-window counters, kept in the database so that every API process shares them."""

import hmac
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, literal, select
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
    with services.engine.begin() as connection:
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


def reset_attempts(services: Services, limit: RateLimit, subject: str) -> None:
    key_hash = _hash_key(services, limit, subject)
    with services.engine.begin() as connection:
        connection.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == key_hash))
