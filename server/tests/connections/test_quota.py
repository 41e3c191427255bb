from datetime import timedelta

import pytest

from liasse.accounts.models import Plan
from tests.connections.helpers import NON_PARTNER_ORG_IDS, build_credentials
from tests.support.assertions import get_error
from tests.support.concurrency import run_concurrently

ACTIVE = ("active", None)
PAUSED = ("needs_action", "plan_limit")


@pytest.fixture
def five_connections(driver):
    return driver.connect_empty(NON_PARTNER_ORG_IDS[:5])


@pytest.fixture
def seven_after_premium(driver):
    driver.change_plan(Plan.PREMIUM)
    connections = driver.connect_empty(NON_PARTNER_ORG_IDS[:7])
    driver.change_plan(Plan.FREE)
    return connections


def test_sixth_non_partner_is_refused(driver, five_connections):
    assert get_error(driver.post_connection("axa")) == (402, "quota_connections")


@pytest.mark.parametrize("org_id", ["engie", "foncia"])
def test_partner_and_manual_organizations_pass_a_full_quota(driver, five_connections, org_id):
    assert driver.connect_organization(org_id, "empty")["countsTowardQuota"] is False


def test_second_bank_is_refused(driver):
    driver.connect_organization("bnp-paribas", "empty")

    assert get_error(driver.post_connection("boursobank")) == (402, "quota_banks")


def test_trial_lifts_the_bank_limit(driver):
    driver.connect_organization("bnp-paribas", "empty")

    driver.change_plan(Plan.TRIAL)

    assert driver.post_connection("boursobank").status_code == 201


@pytest.mark.parametrize(("org_id", "status_code"), [("axa", 402), ("engie", 204), ("edf", 204)])
def test_quota_check_answers_before_any_form(user, five_connections, org_id, status_code):
    assert user.get(f"/organizations/{org_id}/quota").status_code == status_code


def test_usage_counts_only_connecting_and_active_non_partners(driver, user):
    driver.connect_empty(["edf", "engie", "foncia", "bnp-paribas"])
    driver.connect_organization("orange", "wrong-password")
    driver.post_connection("maif")

    assert user.get("/connections").json()["usage"] == {"connectionCount": 3, "bankCount": 1}


def test_concurrent_requests_never_exceed_the_connection_limit(driver):
    responses = run_concurrently(driver.post_connection, NON_PARTNER_ORG_IDS)

    assert sorted(response.status_code for response in responses) == [201] * 5 + [402] * 3


def test_concurrent_requests_never_exceed_the_bank_limit(driver):
    responses = run_concurrently(driver.post_connection, ["bnp-paribas", "boursobank"])

    assert sorted(response.status_code for response in responses) == [201, 402]


def test_reconnecting_checks_the_quota_again(driver):
    rejected = driver.connect_organization("axa", "wrong-password")
    driver.connect_empty(NON_PARTNER_ORG_IDS[:5])

    response = driver.post_action(rejected, "reconnect", credentials=build_credentials())

    assert get_error(response) == (402, "quota_connections")


def test_active_connection_can_reconnect_at_the_limit(driver, five_connections):
    response = driver.post_action(five_connections[0], "reconnect", credentials=build_credentials())

    assert response.status_code == 200


def test_daily_retry_of_an_errored_connection_respects_the_quota(driver):
    errored = driver.sync_connection(driver.connect_organization("axa", "unavailable"), count=2)
    driver.connect_empty(NON_PARTNER_ORG_IDS[:5])
    driver.set_provider(errored, behavior="empty")

    driver.run_scheduler_after(timedelta(hours=25))

    assert driver.get_connection(errored)["state"] == "error"


def test_end_of_premium_pauses_the_newest_connections(driver, seven_after_premium):
    assert list(map(driver.get_status, seven_after_premium)) == [ACTIVE] * 5 + [PAUSED] * 2


def test_end_of_premium_keeps_the_oldest_bank(driver):
    driver.change_plan(Plan.PREMIUM)
    banks = driver.connect_empty(["bnp-paribas", "boursobank"])

    driver.change_plan(Plan.FREE)

    assert list(map(driver.get_status, banks)) == [ACTIVE, PAUSED]


def test_paused_connection_cannot_sync(driver, seven_after_premium):
    response = driver.post_action(seven_after_premium[6], "sync")

    assert get_error(response) == (402, "quota_connections")


def test_upgrade_resumes_paused_connections(driver, seven_after_premium):
    driver.change_plan(Plan.PREMIUM)

    assert list(map(driver.get_status, seven_after_premium)) == [ACTIVE] * 7


def test_disconnecting_resumes_the_oldest_paused_connection(driver, seven_after_premium):
    driver.run_action(seven_after_premium[0], "disconnect")

    assert list(map(driver.get_status, seven_after_premium[5:])) == [ACTIVE, PAUSED]


def test_removal_resumes_the_oldest_paused_connection(driver, user, seven_after_premium):
    user.delete(f"/connections/{seven_after_premium[0]['id']}")
    driver.run_jobs()

    assert list(map(driver.get_status, seven_after_premium[5:])) == [ACTIVE, PAUSED]
