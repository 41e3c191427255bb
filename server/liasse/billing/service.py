from datetime import timedelta
from hashlib import sha256

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from liasse.accounts.models import Plan, User
from liasse.audit_log.models import AuditAction
from liasse.audit_log.service import record_activity
from liasse.billing.entitlement import find_active_subscription, get_access_end
from liasse.billing.models import Subscription
from liasse.billing.verifier import ReceiptVerifier, Store, StoreSubscription
from liasse.connections.quota import apply_plan_limits
from liasse.database.base import create_id
from liasse.database.transaction import Transaction
from liasse.errors import ApiError, ErrorCode
from liasse.events.bus import Topic
from liasse.jobs.job import Job
from liasse.services import Services

REFRESH_SUBSCRIPTION = Job("billing.refresh_subscription")

TRIAL_DURATION = relativedelta(months=1)
LOOKUP_INTERVAL = timedelta(hours=6)
RETRY_INTERVAL = timedelta(minutes=10)
# How long after the end of access a renewal is still expected at any moment.
RENEWAL_WINDOW = timedelta(days=1)
# Covers both stores' 60 days of billing retry, and Google Play's pause of up to 3 months.
LOOKUP_PERIOD_AFTER_EXPIRY = timedelta(days=100)


def get_verifier(services: Services, store: Store) -> ReceiptVerifier:
    verifier = services.receipt_verifiers.get(store)
    if verifier is None:
        raise ApiError(ErrorCode.STORE_NOT_CONFIGURED, f"store {store} is not configured.")
    return verifier


def record_purchase(
    transaction: Transaction, user: User, store: Store, state: StoreSubscription
) -> None:
    """Idempotent. A refusal still records the subscription, which the store may charge later."""
    if state.account_token != user.id:
        raise ApiError(ErrorCode.RECEIPT_OTHER_ACCOUNT, "The account token is not this user's id.")
    subscription = _find_or_build_subscription(transaction, user, store, state.reference)
    apply_store_state(transaction, user, subscription, state)
    if state.needs_acknowledgement:
        # The lookup job acknowledges; `next_lookup_at` recovers it if it is lost.
        subscription.next_lookup_at = transaction.now + RETRY_INTERVAL
        transaction.enqueue_job(REFRESH_SUBSCRIPTION, subscription.id)
    if subscription.expires_at <= transaction.now:
        message = "The subscription has expired or was refunded."
        raise ApiError(ErrorCode.SUBSCRIPTION_INACTIVE, message, commits_changes=True)
    if user.plan is Plan.FREE:
        message = f"The trial of this account ended at {user.trial_ends_at}."
        raise ApiError(ErrorCode.TRIAL_ALREADY_USED, message, commits_changes=True)


def apply_store_state(
    transaction: Transaction, user: User, subscription: Subscription, state: StoreSubscription
) -> None:
    now = transaction.now
    subscription.product_id = state.product_id
    subscription.expires_at = state.expires_at
    subscription.is_trial = state.is_trial
    subscription.is_renewing = state.is_renewing
    transaction.session.add(subscription)
    if state.is_trial and state.expires_at > now and user.trial_ends_at is None:
        user.trial_ends_at = now + TRIAL_DURATION
    _schedule_lookup(transaction, user, subscription)
    update_plan(transaction, user)


def update_plan(transaction: Transaction, user: User) -> None:
    subscription = find_active_subscription(transaction, user)
    if subscription is None:
        plan = Plan.FREE
    else:
        plan = Plan.TRIAL if subscription.is_trial else Plan.PREMIUM
    if plan is not user.plan:
        user.plan = plan
        apply_plan_limits(transaction, user)
        record_activity(transaction, user, AuditAction.PLAN_CHANGED, target_id=plan)
    transaction.publish_event(user.id, Topic.ACCOUNT)


def _find_or_build_subscription(
    transaction: Transaction, user: User, store: Store, reference: str
) -> Subscription:
    identity = {
        "user_id": user.id,
        "store": store,
        "reference_hash": sha256(reference.encode()).hexdigest(),
    }
    return transaction.session.scalar(select(Subscription).filter_by(**identity)) or Subscription(
        **identity,
        id=create_id(),
        encrypted_reference=transaction.get_cipher(user).encrypt_text(reference),
        created_at=transaction.now,
    )


def _schedule_lookup(transaction: Transaction, user: User, subscription: Subscription) -> None:
    """A lookup at the end of access finds either a renewal or the end of the plan."""
    now = transaction.now
    if now > subscription.expires_at + LOOKUP_PERIOD_AFTER_EXPIRY:
        subscription.next_lookup_at = None
        return
    access_end = get_access_end(user, subscription)
    is_renewal_late = subscription.is_renewing and access_end <= now < access_end + RENEWAL_WINDOW
    interval = RETRY_INTERVAL if is_renewal_late else LOOKUP_INTERVAL
    instants = (now + interval, subscription.expires_at, access_end)
    subscription.next_lookup_at = min(instant for instant in instants if instant > now)
