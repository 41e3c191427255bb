from datetime import timedelta

import pytest

from tests.connections.helpers import get_query
from tests.support.assertions import get_error

NOT_GIVEN = ("needs_action", "consent_not_given")


@pytest.fixture
def pending_connection(driver):
    return driver.post_connection("impots").json()


def test_no_sync_starts_before_consent(driver, pending_connection):
    assert (pending_connection["state"], pending_connection["isSyncing"]) == ("connecting", False)
    assert get_error(driver.post_action(pending_connection, "sync")) == (409, "conflict")


def test_consent_activates_the_connection(driver, pending_connection):
    driver.post_consent(pending_connection, "empty")
    driver.run_jobs()

    assert driver.get_status(pending_connection) == ("active", None)


def test_state_is_single_use(driver, pending_connection):
    driver.post_consent(pending_connection)

    assert get_error(driver.post_consent(pending_connection)) == (400, "token_invalid")


def test_state_of_another_user_is_refused(driver, other_driver, pending_connection):
    other_request = other_driver.post_connection("impots").json()["consentRequest"]
    state = get_query(other_request["authorizationUrl"])["state"]

    response = driver.post_action(pending_connection, "consent", state=state, code="normal")

    assert get_error(response) == (400, "token_invalid")


def test_state_expires_after_fifteen_minutes(driver, user, pending_connection):
    user.advance_clock(timedelta(minutes=16))

    assert get_error(driver.post_consent(pending_connection)) == (400, "token_invalid")


def test_denied_consent_needs_action(driver, pending_connection):
    driver.post_consent(pending_connection, code=None)

    assert driver.get_status(pending_connection) == NOT_GIVEN


def test_cancelled_consent_needs_action(driver, user, pending_connection):
    user.delete(f"/connections/{pending_connection['id']}/consent")

    assert driver.get_status(pending_connection) == NOT_GIVEN


def test_abandoned_consent_releases_the_quota(driver, user, pending_connection):
    driver.run_scheduler_after(timedelta(minutes=16))

    assert driver.get_status(pending_connection) == NOT_GIVEN
    assert user.get("/connections").json()["usage"]["connectionCount"] == 0


def test_abandoned_renewal_keeps_the_previous_consent(driver):
    connection = driver.run_action(driver.connect_organization("impots", "empty"), "reconnect")

    driver.run_scheduler_after(timedelta(minutes=16))

    assert driver.get_status(connection) == ("active", None)
