from dataclasses import replace
from datetime import timedelta

import pytest

from liasse.accounts.models import Plan
from liasse.connections import service
from tests.support.assertions import get_error

FULL_STORAGE_BYTES = 5_000_000_000


@pytest.fixture
def failing_connection(driver):
    connection = driver.connect_organization(password="empty")
    driver.set_provider(connection, behavior="unavailable")
    return connection


@pytest.fixture
def blocked_by_storage(driver, user):
    user.set_columns(storage_used_bytes=FULL_STORAGE_BYTES)
    return driver.connect_organization()


@pytest.mark.parametrize(
    ("behavior", "error_code"),
    [("wrong-password", "credentials_rejected"), ("consent-expired", "consent_expired")],
)
def test_refused_access_needs_action_and_is_not_retried(driver, behavior, error_code):
    connection = driver.connect_organization(password="empty")
    driver.set_provider(connection, behavior=behavior)
    driver.sync_connection(connection)
    driver.set_provider(connection, behavior="empty")

    driver.run_scheduler_after(timedelta(days=3))

    assert driver.get_status(connection) == ("needs_action", error_code)


def test_rejected_credentials_are_not_sent_again_on_demand(driver):
    connection = driver.connect_organization(password="wrong-password")

    assert get_error(driver.post_action(connection, "sync")) == (409, "conflict")


def test_repeated_login_attempts_are_rate_limited(driver, monkeypatch):
    limit = replace(service.PROVIDER_REQUEST_LIMIT, max_attempt_count=1)
    monkeypatch.setattr(service, "PROVIDER_REQUEST_LIMIT", limit)
    driver.connect_organization(password="wrong-password")

    assert get_error(driver.post_connection()) == (429, "rate_limited")


def test_two_failures_leave_the_connection_active(driver, failing_connection):
    driver.sync_connection(failing_connection, count=2)

    assert driver.get_status(failing_connection) == ("active", "provider_unavailable")


def test_three_consecutive_failures_set_error(driver, failing_connection):
    assert driver.sync_connection(failing_connection, count=3)["state"] == "error"


def test_success_resets_the_failure_count(driver, failing_connection):
    driver.sync_connection(failing_connection, count=2)
    driver.set_provider(failing_connection, behavior="empty")
    driver.sync_connection(failing_connection)
    driver.set_provider(failing_connection, behavior="unavailable")

    assert driver.sync_connection(failing_connection, count=2)["state"] == "active"


def test_transient_failure_is_retried_after_fifteen_minutes(driver, failing_connection):
    driver.sync_connection(failing_connection)
    driver.set_provider(failing_connection, behavior="empty")

    driver.run_scheduler_after(timedelta(minutes=16))

    assert driver.get_status(failing_connection) == ("active", None)


def test_errored_connection_recovers_on_its_daily_retry(driver, failing_connection):
    driver.sync_connection(failing_connection, count=3)
    driver.set_provider(failing_connection, behavior="empty")

    driver.run_scheduler_after(timedelta(hours=25))

    assert driver.get_status(failing_connection) == ("active", None)


def test_errored_connection_that_fails_again_returns_to_error(driver, failing_connection):
    assert driver.sync_connection(failing_connection, count=4)["state"] == "error"


def test_retry_after_refuses_a_sync_on_demand(driver):
    response = driver.post_action(driver.connect_organization(password="rate-limited"), "sync")

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize(("minute_count", "state"), [(59, "connecting"), (61, "active")])
def test_retry_after_delays_the_scheduled_retry(driver, minute_count, state):
    connection = driver.connect_organization(password="rate-limited")
    driver.set_provider(connection, behavior="empty")

    driver.run_scheduler_after(timedelta(minutes=minute_count))

    assert driver.get_connection(connection)["state"] == state


def test_full_safe_needs_action_and_stores_nothing(driver, blocked_by_storage):
    assert driver.get_status(blocked_by_storage) == ("needs_action", "storage_full")
    assert driver.list_documents() == []


def test_sync_on_demand_resumes_once_space_is_free(driver, user, blocked_by_storage):
    user.set_columns(storage_used_bytes=0)

    assert driver.sync_connection(blocked_by_storage)["documentCount"] == 2


def test_upgrade_resumes_a_connection_blocked_by_storage(driver, blocked_by_storage):
    driver.change_plan(Plan.PREMIUM)

    assert driver.get_status(blocked_by_storage) == ("active", None)
