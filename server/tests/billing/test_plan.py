from datetime import UTC, datetime, timedelta

import pytest

from liasse.billing.jobs import enqueue_due_lookups
from liasse.billing.verifier import Store, StoreUnavailableError
from tests.support.assertions import get_error
from tests.support.concurrency import run_concurrently
from tests.support.purchases import submit_purchase

PAST_ONE_MONTH = timedelta(days=31, minutes=1)


def get_plan(user):
    return user.get("/account").json()["plan"]


@pytest.fixture
def start_outage(fake_store, monkeypatch):
    def fail_lookup(reference):
        raise StoreUnavailableError("The store answered with status 503.")

    return lambda: monkeypatch.setattr(fake_store, "fetch_subscription", fail_lookup)


def test_purchase_lifts_every_limit(user):
    account = submit_purchase(user).json()

    limits = account["storageLimitBytes"], account["connectionLimit"], account["bankLimit"]
    assert (account["plan"], limits) == ("premium", (None, None, None))


def test_trial_lasts_one_calendar_month(user, services):
    user.advance_clock(datetime(2031, 1, 31, 12, tzinfo=UTC) - services.clock.get_now())

    account = submit_purchase(user, is_trial=True).json()

    assert (account["plan"], account["trialEndsAt"][:13]) == ("trial", "2031-02-28T12")


def test_second_trial_does_not_extend_the_first(user, run_lookups):
    submit_purchase(user, is_trial=True)
    user.advance_clock(timedelta(days=20))
    submit_purchase(user, "second", is_trial=True)

    user.advance_clock(timedelta(days=12))
    run_lookups()

    assert get_plan(user) == "free"


def test_trial_is_refused_after_the_first_has_ended(user):
    submit_purchase(user, is_trial=True)
    user.advance_clock(PAST_ONE_MONTH)

    response = submit_purchase(user, "second", is_trial=True)

    assert get_error(response) == (409, "trial_already_used")


def test_refused_trial_gives_premium_once_it_is_paid(user, fake_store, run_lookups):
    submit_purchase(user, is_trial=True)
    user.advance_clock(PAST_ONE_MONTH)
    submit_purchase(user, "second", is_trial=True)

    fake_store.update_subscription("second", is_trial=False)
    user.advance_clock(timedelta(hours=7))
    run_lookups()

    assert get_plan(user) == "premium"


def test_receipt_sent_several_times_at_once_changes_the_plan_once(user):
    run_concurrently(lambda _: submit_purchase(user), range(4))

    actions = [entry["action"] for entry in user.get("/activity").json()["items"]]
    assert actions.count("plan_changed") == 1


def test_receipt_of_another_account_is_refused(user, other_user):
    submit_purchase(user)

    response = submit_purchase(other_user, account_token=user.id)

    assert get_error(response) == (409, "receipt_other_account")


def test_expired_receipt_is_refused(user):
    submit_purchase(user)
    user.advance_clock(PAST_ONE_MONTH)

    assert get_error(submit_purchase(user)) == (409, "subscription_inactive")


def test_malformed_receipt_is_refused(user):
    response = user.post("/billing/receipts", json={"store": "app_store", "token": "x"})

    assert get_error(response) == (422, "receipt_invalid")


def test_store_that_is_not_configured_is_refused(user, services):
    del services.receipt_verifiers[Store.APP_STORE]

    assert get_error(submit_purchase(user)) == (409, "store_not_configured")


def test_store_outage_asks_the_app_to_retry(user, start_outage):
    start_outage()

    assert get_error(submit_purchase(user)) == (503, "service_unavailable")


def test_purchase_is_acknowledged(user, fake_store, run_jobs):
    submit_purchase(user)

    run_jobs()

    assert not fake_store.fetch_subscription("first").needs_acknowledgement


def test_lost_acknowledgement_is_recovered(user, services, fake_store, run_lookups):
    submit_purchase(user)
    services.job_queue.pending_jobs.clear()

    user.advance_clock(timedelta(minutes=11))
    run_lookups()

    assert not fake_store.fetch_subscription("first").needs_acknowledgement


def test_plan_ends_at_the_expiry_even_just_after_a_lookup(user, services, fake_store, run_lookups):
    submit_purchase(user)
    expires_at = fake_store.fetch_subscription("first").expires_at
    user.advance_clock(expires_at - services.clock.get_now() - timedelta(minutes=1))
    run_lookups()

    user.advance_clock(timedelta(minutes=1))
    run_lookups()

    assert get_plan(user) == "free"


def test_renewal_turns_the_trial_into_premium(user, fake_store, run_lookups):
    submit_purchase(user, is_trial=True)
    renewed_until = fake_store.fetch_subscription("first").expires_at + timedelta(days=30)
    fake_store.update_subscription("first", is_trial=False, expires_at=renewed_until)

    user.advance_clock(PAST_ONE_MONTH)
    run_lookups()

    assert get_plan(user) == "premium"


def test_late_renewal_is_found_within_minutes(user, services, fake_store, run_lookups):
    submit_purchase(user)
    fake_store.update_subscription("first", is_renewing=True)
    expires_at = fake_store.fetch_subscription("first").expires_at
    user.advance_clock(expires_at - services.clock.get_now())
    run_lookups()
    fake_store.update_subscription("first", expires_at=expires_at + timedelta(days=30))

    user.advance_clock(timedelta(minutes=11))
    run_lookups()

    assert get_plan(user) == "premium"


def test_refund_ends_the_plan(user, services, fake_store, run_jobs, run_lookups):
    submit_purchase(user)
    run_jobs()
    fake_store.update_subscription("first", expires_at=services.clock.get_now())

    user.advance_clock(timedelta(hours=7))
    run_lookups()

    assert get_plan(user) == "free"


def test_subscription_moved_to_another_account_ends_the_plan(
    user, other_user, fake_store, run_jobs
):
    submit_purchase(user)
    fake_store.update_subscription("first", account_token=other_user.id)

    run_jobs()

    assert get_plan(user) == "free"


@pytest.mark.parametrize(
    ("is_renewing", "delay", "expected_plan"),
    [
        (True, timedelta(hours=1), "premium"),
        (True, timedelta(hours=25), "free"),
        (False, timedelta(hours=1), "free"),
    ],
)
def test_store_outage_extends_only_a_renewing_plan_and_by_one_day(
    user, services, fake_store, start_outage, run_lookups, is_renewing, delay, expected_plan
):
    submit_purchase(user)
    fake_store.update_subscription("first", is_renewing=is_renewing)
    run_lookups()
    expires_at = fake_store.fetch_subscription("first").expires_at
    start_outage()

    user.advance_clock(expires_at + delay - services.clock.get_now())
    run_lookups()

    assert get_plan(user) == expected_plan


def test_lookups_stop_long_after_the_expiry(user, services, run_lookups):
    submit_purchase(user)
    user.advance_clock(timedelta(days=140))
    run_lookups()

    user.advance_clock(timedelta(days=1))
    enqueue_due_lookups(services)

    assert not services.job_queue.pending_jobs
