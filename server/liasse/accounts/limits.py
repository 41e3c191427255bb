from dataclasses import dataclass

from liasse.accounts.models import Plan, User
from liasse.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class PlanLimits:
    """None means unlimited."""

    storage_bytes: int | None = None
    connection_count: int | None = None
    bank_count: int | None = None


_FREE_LIMITS = PlanLimits(storage_bytes=5_000_000_000, connection_count=5, bank_count=1)


def get_plan_limits(user: User) -> PlanLimits:
    return _FREE_LIMITS if user.plan is Plan.FREE else PlanLimits()


def check_storage_quota(user: User, added_size_bytes: int) -> None:
    """The result holds only while `user` is locked."""
    limit_bytes = get_plan_limits(user).storage_bytes
    if limit_bytes is not None and user.storage_used_bytes + added_size_bytes > limit_bytes:
        raise ApiError(
            ErrorCode.QUOTA_STORAGE,
            f"Adding {added_size_bytes} bytes would exceed the limit of {limit_bytes} bytes.",
            {"limitBytes": limit_bytes, "usedBytes": user.storage_used_bytes},
        )
