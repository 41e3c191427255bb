from datetime import timedelta

import pytest

from tests.support.assertions import get_error


@pytest.fixture
def refresh(client):
    return lambda token: client.post("/auth/refresh", json={"refreshToken": token})


def test_access_token_expires_after_15_minutes(services, user):
    services.clock.advance_by(timedelta(minutes=15))

    assert get_error(user.get("/account")) == (401, "unauthorized")


def test_refresh_token_is_not_an_access_token(user):
    headers = {"Authorization": f"Bearer {user.tokens.refresh_token}"}

    assert user.get("/account", headers=headers).status_code == 401


def test_refresh_rotates_the_token(user, refresh):
    assert refresh(user.tokens.refresh_token).json()["refreshToken"] != user.tokens.refresh_token


@pytest.mark.parametrize("delay", [timedelta(seconds=1), timedelta(days=3)])
def test_retry_after_a_lost_response_keeps_the_session(services, user, refresh, delay):
    refresh(user.tokens.refresh_token)
    services.clock.advance_by(delay)

    retried = refresh(user.tokens.refresh_token).json()

    assert refresh(retried["refreshToken"]).status_code == 200


def test_first_response_still_works_after_an_immediate_retry(user, refresh):
    first = refresh(user.tokens.refresh_token).json()
    refresh(user.tokens.refresh_token)

    assert refresh(first["refreshToken"]).status_code == 200


def test_reuse_after_the_successor_was_used_revokes_the_session(user, refresh):
    second = refresh(user.tokens.refresh_token).json()
    third = refresh(second["refreshToken"]).json()

    refresh(user.tokens.refresh_token)

    assert refresh(third["refreshToken"]).status_code == 401


def test_sign_out_ends_the_access_token(client, user):
    client.post("/auth/logout", json={"refreshToken": user.tokens.refresh_token})

    assert user.get("/account").status_code == 401
