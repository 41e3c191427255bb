import base64
import hashlib
from datetime import timedelta

import pytest

from tests.connections.connectors.provider_server import Answer
from tests.connections.helpers import get_query
from tests.support.files import create_text_pdf


def build_tokens(index):
    return {"access_token": f"a{index}", "refresh_token": f"r{index}", "expires_in": 3600}


def list_refresh_tokens(server):
    return [request.form.get("refresh_token") for request in server.list_requests("/token")]


@pytest.fixture(autouse=True)
def provider(server, configure_connector):
    configure_connector(
        "edf",
        kind="oauth",
        api_url=server.url,
        authorization_url=f"{server.url}/authorize?brand=edf",
        token_url=f"{server.url}/token",
        client_id="liasse",
        client_secret="client-secret",
    )
    server.set_answers("/token", *map(build_tokens, (1, 2, 3)))
    server.set_answers("/documents", {"items": []})


def test_authorization_url_requests_a_code_with_pkce(driver):
    request = driver.post_connection().json()["consentRequest"]

    query = get_query(request["authorizationUrl"])

    assert query == {
        "brand": "edf",
        "response_type": "code",
        "client_id": "liasse",
        "redirect_uri": request["redirectUri"],
        "scope": "documents",
        "state": query["state"],
        "code_challenge": query["code_challenge"],
        "code_challenge_method": "S256",
    }


def test_code_is_redeemed_with_the_verifier_of_its_challenge(driver, server):
    connection = driver.post_connection().json()
    query = get_query(connection["consentRequest"]["authorizationUrl"])

    driver.post_consent(connection, "the-code")
    driver.run_jobs()

    form = server.list_requests("/token")[0].form
    digest = hashlib.sha256(form.pop("code_verifier").encode()).digest()
    assert base64.urlsafe_b64encode(digest).decode() == query["code_challenge"] + "="
    assert form == {
        "grant_type": "authorization_code",
        "code": "the-code",
        "redirect_uri": query["redirect_uri"],
        "client_id": "liasse",
        "client_secret": "client-secret",
    }


def test_documents_are_downloaded_with_the_access_token(driver, server):
    server.set_answers("/documents", {"items": [{"id": "a"}]})
    server.set_answers("/documents/a/content", create_text_pdf())

    assert driver.connect_organization()["documentCount"] == 1
    assert server.requests[-1].headers["Authorization"] == "Bearer a1"


def test_valid_access_token_is_reused(driver, server):
    driver.sync_connection(driver.connect_organization())

    assert len(server.list_requests("/token")) == 1


def test_expired_access_token_is_refreshed_before_use(driver, user, server):
    connection = driver.connect_organization()
    user.advance_clock(timedelta(hours=2))

    driver.sync_connection(connection)

    assert server.requests[-1].headers["Authorization"] == "Bearer a2"


def test_rotated_refresh_token_survives_a_failed_sync(driver, server):
    unauthorized = Answer(status=401)
    server.set_answers("/documents", unauthorized, Answer(status=500), unauthorized, {"items": []})

    driver.sync_connection(driver.connect_organization())

    assert list_refresh_tokens(server) == [None, "r1", "r2"]


def test_refresh_token_is_kept_when_the_provider_sends_no_new_one(driver, server):
    server.set_answers("/token", build_tokens(1), {"access_token": "a2"})
    server.set_answers("/documents", *[Answer(status=401), {"items": []}] * 2)

    driver.sync_connection(driver.connect_organization())

    assert list_refresh_tokens(server) == [None, "r1", "r1"]


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        ("invalid_grant", ("needs_action", "consent_expired")),
        ("invalid_client", ("connecting", "provider_unavailable")),
    ],
)
def test_only_an_invalid_grant_asks_the_user_to_consent_again(driver, server, error, expected):
    server.set_answers("/token", Answer({"error": error}, status=400))

    assert driver.get_status(driver.connect_organization()) == expected


def test_refusal_of_a_refreshed_token_expires_the_consent(driver, server):
    server.set_answers("/documents", Answer(status=401))

    assert driver.get_status(driver.connect_organization()) == ("needs_action", "consent_expired")
