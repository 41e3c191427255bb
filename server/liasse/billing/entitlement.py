"""Which subscription, if any, lifts a user's limits."""

from datetime import datetime

from sqlalchemy import select

from liasse.accounts.models import User
from liasse.billing.models import Subscription
from liasse.billing.schemas import ActiveSubscription
from liasse.database.transaction import Transaction


def get_access_end(user: User, subscription: Subscription) -> datetime:
    """A store's trial never runs past the one trial of the account."""
    if subscription.is_trial and user.trial_ends_at:
        return min(subscription.expires_at, user.trial_ends_at)
    return subscription.expires_at


def find_active_subscription(transaction: Transaction, user: User) -> Subscription | None:
    """A paid subscription wins over a trial, then the latest expiry."""
    subscriptions = transaction.session.scalars(
        select(Subscription)
        .where(Subscription.user_id == user.id)
        .order_by(Subscription.is_trial, Subscription.expires_at.desc())
    )
    return next((row for row in subscriptions if get_access_end(user, row) > transaction.now), None)


def serialize_active_subscription(
    transaction: Transaction, user: User
) -> ActiveSubscription | None:
    subscription = find_active_subscription(transaction, user)
    if subscription is None:
        return None
    return ActiveSubscription(
        store=subscription.store,
        product_id=subscription.product_id,
        ends_at=get_access_end(user, subscription),
        is_renewing=subscription.is_renewing,
    )
