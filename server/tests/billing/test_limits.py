from datetime import timedelta

import pytest

from tests.connections.helpers import Driver
from tests.support.purchases import submit_purchase


@pytest.fixture
def driver(user, services):
    return Driver(user, services)


@pytest.fixture
def banks_after_trial(user, driver, run_lookups):
    submit_purchase(user, is_trial=True)
    banks = driver.connect_empty(["credit-agricole", "bnp-paribas"])
    user.advance_clock(timedelta(days=32))
    run_lookups()
    return banks


def test_end_of_the_trial_pauses_the_newest_bank(driver, banks_after_trial):
    statuses = [driver.get_status(bank) for bank in banks_after_trial]

    assert statuses == [("active", None), ("needs_action", "plan_limit")]


def test_new_purchase_resumes_the_paused_bank(user, driver, banks_after_trial, run_jobs):
    submit_purchase(user, "second")
    run_jobs()

    assert driver.get_status(banks_after_trial[1]) == ("active", None)
