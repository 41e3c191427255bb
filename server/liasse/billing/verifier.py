"""What the server needs from an app store."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from liasse.errors import ApiError, ErrorCode

PREMIUM_PRODUCT_IDS = frozenset({"premium_monthly", "premium_yearly"})


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


@dataclass(frozen=True, kw_only=True)
class StoreSubscription:
    """The store's current state of one subscription."""

    reference: str
    """The argument of `fetch_subscription`. It does not change on renewal."""
    product_id: str
    account_token: str | None
    """The user id that the app passed to the store with the purchase."""
    expires_at: datetime
    """The end of access: extended by a grace period, and brought forward by a refund."""
    is_trial: bool
    is_renewing: bool
    needs_acknowledgement: bool = False


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.RECEIPT_INVALID, message)


class StoreUnavailableError(ApiError):
    """The store gave no verdict, so the call can be retried."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, message)


class ReceiptVerifier(Protocol):
    """Each method may raise `InvalidReceiptError` or `StoreUnavailableError`."""

    def verify_receipt(self, token: str) -> StoreSubscription: ...

    def fetch_subscription(self, reference: str) -> StoreSubscription: ...

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None: ...
