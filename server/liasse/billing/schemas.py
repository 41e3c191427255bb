from datetime import datetime

from pydantic import Field

from liasse.billing.verifier import Store
from liasse.schemas import ApiModel


class ReceiptSubmission(ApiModel):
    store: Store
    token: str = Field(
        min_length=1,
        max_length=20_000,
        description="The signed transaction (App Store) or the purchase token (Google Play).",
    )


class ActiveSubscription(ApiModel):
    store: Store
    product_id: str
    ends_at: datetime
    is_renewing: bool
