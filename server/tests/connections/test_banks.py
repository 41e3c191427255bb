from datetime import timedelta

import pytest

from liasse.accounts.locking import lock_user
from liasse.connections.models import Connection
from liasse.connections.scheduling import queue_sync
from liasse.database.transaction import begin_transaction


@pytest.fixture
def bank(driver):
    return driver.connect_organization("bnp-paribas")


def run_unattended_sync(driver, connection):
    with begin_transaction(driver.services) as transaction:
        user = lock_user(transaction, driver.user.id)
        queue_sync(transaction, user, transaction.session.get_one(Connection, connection["id"]))
    driver.run_jobs()
    return driver.get_connection(connection)["lastSyncAt"]


def test_balances_are_decimal_strings_with_masked_ibans(bank):
    accounts = [(item["ibanMasked"], item["balance"]) for item in bank["bankAccounts"]]

    assert accounts == [("FR76 •••• 0189", "2418.63"), ("FR14 •••• 2606", "-84.20")]


def test_accounts_keep_their_ids_across_syncs(driver, bank):
    accounts = driver.sync_connection(bank)["bankAccounts"]

    assert [item["id"] for item in accounts] == [item["id"] for item in bank["bankAccounts"]]


def test_accounts_that_the_bank_no_longer_lists_are_removed(driver, bank):
    driver.set_provider(bank, behavior="empty")

    assert driver.sync_connection(bank)["bankAccounts"] == []


def test_failed_sync_keeps_the_last_balances(driver, bank):
    driver.set_provider(bank, behavior="unavailable")

    assert driver.sync_connection(bank)["bankAccounts"] == bank["bankAccounts"]


def test_disconnecting_erases_the_balances(driver, bank):
    assert driver.run_action(bank, "disconnect")["bankAccounts"] == []


@pytest.mark.parametrize(
    ("day_count", "expected"), [(179, ("active", None)), (180, ("needs_action", "consent_expired"))]
)
def test_consent_lasts_180_days(driver, bank, day_count, expected):
    driver.run_scheduler_after(timedelta(days=day_count))

    assert driver.get_status(bank) == expected


def test_fifth_unattended_read_of_a_day_is_postponed(driver, bank):
    sync_times = {run_unattended_sync(driver, bank) for _ in range(5)}

    assert len(sync_times) == 4


def test_reads_on_demand_are_not_limited_to_four(driver, bank):
    assert len({driver.sync_connection(bank)["lastSyncAt"] for _ in range(5)}) == 5
