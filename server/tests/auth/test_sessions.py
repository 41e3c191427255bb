from datetime import timedelta

import pytest

from tests.support.assertions import get_error


@pytest.fixture
def refresh_session(client):
    return lambda token: client.post("/auth/refresh", json={"refreshToken": token})


def test_access_token_expires_after_15_minutes(services, user):
    services.clock.advance_by(timedelta(minutes=15))

    assert get_error(user.get("/account")) == (401, "unauthorized")


def test_refresh_token_is_not_an_access_token(user):
    headers = {"Authorization": f"Bearer {user.tokens.refresh_token}"}

    assert user.get("/account", headers=headers).status_code == 401


def test_refresh_rotates_the_token(user, refresh_session):
    assert (
        refresh_session(user.tokens.refresh_token).json()["refreshToken"]
        != user.tokens.refresh_token
    )


@pytest.mark.parametrize("delay", [timedelta(seconds=1), timedelta(days=3)])
def test_retry_after_a_lost_response_keeps_the_session(services, user, refresh_session, delay):
    refresh_session(user.tokens.refresh_token)
    services.clock.advance_by(delay)

    retried = refresh_session(user.tokens.refresh_token).json()

    assert refresh_session(retried["refreshToken"]).status_code == 200


def test_first_response_still_works_after_an_immediate_retry(user, refresh_session):
    first = refresh_session(user.tokens.refresh_token).json()
    refresh_session(user.tokens.refresh_token)

    assert refresh_session(first["refreshToken"]).status_code == 200


def test_reuse_after_the_successor_was_used_revokes_the_session(user, refresh_session):
    second = refresh_session(user.tokens.refresh_token).json()
    third = refresh_session(second["refreshToken"]).json()

    refresh_session(user.tokens.refresh_token)

    assert refresh_session(third["refreshToken"]).status_code == 401


def test_sign_out_ends_the_access_token(client, user):
    client.post("/auth/logout", json={"refreshToken": user.tokens.refresh_token})

    assert user.get("/account").status_code == 401
