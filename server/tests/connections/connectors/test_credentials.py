"""Also covers the document API and the transport, which the oauth connector shares."""

import json
from datetime import UTC, datetime, timedelta

import pytest

from liasse.connections.connectors import document_api, transport
from tests.connections.connectors.provider_server import Answer, ProviderServer
from tests.support.files import create_text_pdf

UNAVAILABLE = ("connecting", "provider_unavailable")


@pytest.fixture(autouse=True)
def provider(server, configure_connector):
    configure_connector("impots", kind="credentials", api_url=f"{server.url}/")
    server.set_answers("/login", {"accessToken": "token-1"}, {"accessToken": "token-2"})
    server.set_answers("/documents", {"items": [{"id": "a"}, {"id": "b"}]})
    for document_id in "ab":
        server.set_answers(f"/documents/{document_id}/content", create_text_pdf())


def test_login_sends_the_password_as_typed_and_the_number_without_spaces(driver, user, server):
    credentials = {"identifier": " 30 12 456 789 012", "password": " été "}
    user.post("/connections", json={"orgId": "impots", "credentials": credentials})

    driver.run_jobs()

    [login] = server.list_requests("/login")
    assert json.loads(login.body) == {"identifier": "3012456789012", "password": " été "}


def test_refused_login_needs_action(driver, server):
    server.set_answers("/login", Answer(status=401))

    assert driver.get_status(driver.connect_organization("impots")) == (
        "needs_action",
        "credentials_rejected",
    )


def test_expired_token_is_replaced_by_a_new_login(driver, server):
    server.set_answers("/documents", Answer(status=401), {"items": []})

    driver.connect_organization("impots")

    tokens = [request.headers["Authorization"] for request in server.list_requests("/documents")]
    assert tokens == ["Bearer token-1", "Bearer token-2"]


def test_every_page_is_collected(driver, server):
    server.set_answers("/documents", {"items": [{"id": "a"}], "nextCursor": "p&2"})
    server.set_answers("/documents?cursor=p%262", {"items": [{"id": "b"}], "nextCursor": None})

    assert driver.connect_organization("impots")["documentCount"] == 2


def test_cursor_that_repeats_fails_the_sync(driver, server):
    for path in ("/documents", "/documents?cursor=x"):
        server.set_answers(path, {"items": [], "nextCursor": "x"})

    assert driver.get_status(driver.connect_organization("impots")) == UNAVAILABLE


def test_provider_metadata_describes_the_document(driver, server):
    fields = {"title": "Avis 2025", "subtype": "income_tax_notice", "issuedAt": "2025-07-24"}
    server.set_answers("/documents", {"items": [{"id": "a", **fields}]})

    driver.connect_organization("impots")

    assert fields.items() <= driver.list_documents()[0].items()


@pytest.mark.parametrize(
    "fields", [{"docType": "unknown"}, {"issuedAt": "24/07/2025"}, {"issuedAt": "2999-01-01"}]
)
def test_invalid_metadata_does_not_lose_the_document(driver, server, fields):
    server.set_answers("/documents", {"items": [{"id": "a", **fields}]})

    assert driver.connect_organization("impots")["documentCount"] == 1


def test_entry_without_an_id_does_not_fail_the_sync(driver, server):
    server.set_answers("/documents", {"items": [{"title": "Avis"}, {"id": "a"}]})

    assert driver.connect_organization("impots")["documentCount"] == 1


@pytest.mark.parametrize(("document_id", "segment"), [("2025/07 #1", "2025%2F07%20%231"), (7, "7")])
def test_document_id_is_one_path_segment(driver, server, document_id, segment):
    server.set_answers("/documents", {"items": [{"id": document_id}]})
    server.set_answers(f"/documents/{segment}/content", create_text_pdf())

    assert driver.connect_organization("impots")["documentCount"] == 1


@pytest.mark.parametrize(
    "answer",
    [
        Answer(status=403),
        Answer(status=404),
        Answer(status=500),
        Answer(b""),
        Answer(b"<html>Maintenance</html>", headers={"Content-Type": "application/pdf"}),
        Answer(b"%PDF-1.7 truncated"),
        Answer(b"not gzip", headers={"Content-Encoding": "gzip"}),
    ],
)
def test_one_bad_download_does_not_fail_the_sync(driver, server, answer):
    server.set_answers("/documents/a/content", answer)

    connection = driver.connect_organization("impots")

    assert (connection["state"], connection["documentCount"]) == ("active", 1)


def test_download_over_the_size_limit_is_skipped(driver, server, monkeypatch):
    monkeypatch.setattr(document_api, "MAX_FILE_SIZE_BYTES", 5000)
    server.set_answers("/documents/a/content", create_text_pdf().ljust(5001))

    assert driver.connect_organization("impots")["skippedDocumentCount"] == 1


@pytest.mark.parametrize("answer", [Answer(status=500), Answer(b"<html></html>"), Answer([])])
def test_unusable_list_is_a_transient_failure(driver, server, answer):
    server.set_answers("/documents", answer)

    assert driver.get_status(driver.connect_organization("impots")) == UNAVAILABLE


def test_silent_provider_times_out(driver, server, monkeypatch):
    monkeypatch.setattr(transport, "SOCKET_TIMEOUT_SECONDS", 0.1)
    server.set_answers("/login", Answer(is_stalled=True))

    assert driver.get_status(driver.connect_organization("impots")) == UNAVAILABLE


def test_five_unanswered_downloads_in_a_row_fail_the_sync(driver, server, monkeypatch):
    monkeypatch.setattr(transport, "SOCKET_TIMEOUT_SECONDS", 0.2)
    server.set_answers("/documents", {"items": [{"id": index} for index in range(5)]})
    for index in range(5):
        server.set_answers(f"/documents/{index}/content", Answer(is_stalled=True))

    assert driver.get_status(driver.connect_organization("impots")) == UNAVAILABLE


def test_body_past_its_deadline_times_out(driver, monkeypatch):
    monkeypatch.setattr(transport, "BODY_TIMEOUT_SECONDS", -1)

    assert driver.get_status(driver.connect_organization("impots")) == UNAVAILABLE


@pytest.mark.parametrize("path", ["/login", "/documents", "/documents/a/content"])
def test_redirect_to_another_origin_is_not_followed(driver, server, path):
    with ProviderServer() as other_server:
        server.set_answers(path, Answer(status=307, headers={"Location": other_server.url}))

        driver.connect_organization("impots")

    assert (len(server.list_requests(path)), other_server.requests) == (1, [])


def test_short_retry_after_is_honoured_within_the_sync(driver, server):
    throttled = Answer(status=429, headers={"Retry-After": "0"})
    server.set_answers("/documents", throttled, {"items": []})

    assert driver.connect_organization("impots")["state"] == "active"


def test_long_retry_after_stops_the_sync_and_sets_the_next(driver, server):
    server.set_answers("/documents/a/content", Answer(status=503, headers={"Retry-After": "7200"}))

    row = driver.load_row(driver.connect_organization("impots"))

    assert server.list_requests("/documents/b/content") == []
    assert row.next_sync_at - row.created_at >= timedelta(hours=2)


@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [("120", 120), ("Mon, 11 Jan 2027 10:00:00 GMT", 3600), ("soon", 60), ("99999999", 604_800)],
)
def test_retry_after_formats(header, expected_seconds):
    now = datetime(2027, 1, 11, 9, tzinfo=UTC)

    assert transport.parse_retry_after(header, now) == timedelta(seconds=expected_seconds)
