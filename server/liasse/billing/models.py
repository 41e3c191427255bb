from datetime import datetime

from sqlalchemy import String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from liasse.billing.verifier import Store
from liasse.database.base import Base, OwnerId, PrimaryId


class Subscription(Base):
    """The last known state of a `StoreSubscription`."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("user_id", "store", "reference_hash"),)

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    store: Mapped[Store]
    reference_hash: Mapped[str] = mapped_column(String(64))
    encrypted_reference: Mapped[bytes]
    product_id: Mapped[str] = mapped_column(String(100))
    expires_at: Mapped[datetime]
    is_trial: Mapped[bool]
    is_renewing: Mapped[bool]
    # NULL once the store can no longer revive the subscription.
    next_lookup_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
