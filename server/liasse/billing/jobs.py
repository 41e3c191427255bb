"""Scheduled lookups, which find renewals, refunds and expiries while the app is closed."""

from datetime import timedelta

import structlog
from sqlalchemy import select

from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.billing.models import Subscription
from liasse.billing.service import (
    REFRESH_SUBSCRIPTION,
    RENEWAL_WINDOW,
    RETRY_INTERVAL,
    apply_store_state,
    get_verifier,
    update_plan,
)
from liasse.billing.verifier import InvalidReceiptError, Store, StoreSubscription
from liasse.database.transaction import Transaction, begin_transaction
from liasse.errors import ApiError
from liasse.jobs.job import Job, JobHandlers
from liasse.services import Services

logger = structlog.get_logger()


def enqueue_due_lookups(services: Services) -> None:
    with begin_transaction(services) as transaction:
        for subscription in transaction.session.scalars(
            select(Subscription).where(Subscription.next_lookup_at <= transaction.now)
        ):
            # A lookup that fails, or whose job is lost, becomes due again.
            subscription.next_lookup_at = transaction.now + RETRY_INTERVAL
            transaction.enqueue_job(REFRESH_SUBSCRIPTION, subscription.id)


def refresh_subscription(services: Services, subscription_id: str) -> None:
    with begin_transaction(services) as transaction:
        subscription = transaction.session.get(Subscription, subscription_id)
        if subscription is None:
            return
        user = transaction.session.get_one(User, subscription.user_id)
        reference = transaction.get_cipher(user).decrypt_text(subscription.encrypted_reference)
    try:
        state = _fetch_state(services, user.id, subscription.store, reference)
    except ApiError as error:
        logger.warning("store_lookup_failed", subscription_id=subscription_id, reason=error.message)
        with begin_transaction(services) as transaction:
            _handle_failed_lookup(transaction, subscription, error)
        return
    with begin_transaction(services) as transaction:
        user = lock_user(transaction, user.id)
        subscription = transaction.session.get_one(Subscription, subscription_id)
        apply_store_state(transaction, user, subscription, state)


def _fetch_state(
    services: Services, user_id: str, store: Store, reference: str
) -> StoreSubscription:
    verifier = get_verifier(services, store)
    state = verifier.fetch_subscription(reference)
    # The App Store keeps the reference when its customer subscribes again from another account.
    if state.account_token not in (user_id, None):
        raise InvalidReceiptError("The account token is now another user's id.")
    if state.needs_acknowledgement:
        verifier.acknowledge_subscription(state)
    return state


def _handle_failed_lookup(
    transaction: Transaction, last_known: Subscription, error: ApiError
) -> None:
    user = lock_user(transaction, last_known.user_id)
    subscription = transaction.session.get_one(Subscription, last_known.id)
    if isinstance(error, InvalidReceiptError):
        subscription.expires_at = min(subscription.expires_at, transaction.now)
        subscription.next_lookup_at = None
    elif subscription.is_renewing and transaction.now < subscription.expires_at + RENEWAL_WINDOW:
        return  # An outage of the store must not end a plan that it has probably renewed.
    update_plan(transaction, user)


HANDLERS: JobHandlers = {
    Job("billing.enqueue_due_lookups", interval=timedelta(minutes=1)): enqueue_due_lookups,
    REFRESH_SUBSCRIPTION: refresh_subscription,
}
