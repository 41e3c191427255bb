"""The store behind the receipts of the app's dev/fakeBilling.ts."""

from dataclasses import replace
from pathlib import Path
from typing import Any, Literal

from dateutil.relativedelta import relativedelta
from pydantic import Field, TypeAdapter, ValidationError

from dev.stand_ins.atomic_files import write_atomically
from liasse.billing.verifier import InvalidReceiptError, StoreSubscription
from liasse.clock import Clock
from liasse.schemas import ApiModel

_SUBSCRIPTION_ADAPTER = TypeAdapter(StoreSubscription)


class FakeReceipt(ApiModel):
    transaction_id: str = Field(pattern=r"^[a-zA-Z0-9-]{1,100}$")
    product_id: Literal["premium_monthly", "premium_yearly"]
    account_token: str
    is_trial: bool


class FakeReceiptVerifier:
    """A period starts when its receipt is first seen and does not renew, so that moving the
    clock ends Premium."""

    def __init__(self, directory: Path, clock: Clock) -> None:
        self._directory = directory
        self._clock = clock

    def verify_receipt(self, token: str) -> StoreSubscription:
        try:
            receipt = FakeReceipt.model_validate_json(token)
        except ValidationError as error:
            raise InvalidReceiptError("token is not a fake receipt.") from error
        if not (self._directory / receipt.transaction_id).exists():
            self._write_subscription(self._start_subscription(receipt))
        return self.fetch_subscription(receipt.transaction_id)

    def fetch_subscription(self, reference: str) -> StoreSubscription:
        return _SUBSCRIPTION_ADAPTER.validate_json((self._directory / reference).read_bytes())

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        self.update_subscription(subscription.reference, needs_acknowledgement=False)

    def update_subscription(self, reference: str, **changes: Any) -> None:
        """Simulate a renewal, a cancellation or a refund."""
        self._write_subscription(replace(self.fetch_subscription(reference), **changes))

    def _start_subscription(self, receipt: FakeReceipt) -> StoreSubscription:
        is_year = receipt.product_id == "premium_yearly" and not receipt.is_trial
        return StoreSubscription(
            reference=receipt.transaction_id,
            product_id=receipt.product_id,
            account_token=receipt.account_token,
            expires_at=self._clock.get_now() + relativedelta(months=12 if is_year else 1),
            is_trial=receipt.is_trial,
            is_renewing=False,
            needs_acknowledgement=True,
        )

    def _write_subscription(self, subscription: StoreSubscription) -> None:
        content = _SUBSCRIPTION_ADAPTER.dump_json(subscription)
        write_atomically(self._directory / subscription.reference, content)
