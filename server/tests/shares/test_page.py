import re
from datetime import UTC, datetime

import pytest
from structlog.testing import capture_logs

from liasse.languages import Language
from liasse.shares.formatting import format_expiry, format_size

NAVIGATION = {"Sec-Fetch-Mode": "navigate"}


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        ("en-GB,en;q=0.9", "Camille Martin shared a document with you"),
        ("de", "Camille Martin partage un document avec vous"),
    ],
)
def test_page_is_in_the_language_of_the_browser(client, create_share, accept_language, expected):
    page = client.get(create_share()["url"], headers={"Accept-Language": accept_language})

    assert expected in page.text


@pytest.mark.parametrize("document_count", [1, 2])
def test_every_address_in_the_page_is_served_by_this_server(
    client, user, create_share, document_count
):
    share = create_share(*(user.add_document() for _ in range(document_count)))

    addresses = re.findall(r'(?:href|src)="(.*?)"', client.get(share["url"]).text)

    assert all(re.match(r"/\w", address) for address in addresses)
    assert {client.get(address).status_code for address in addresses} == {200}


def test_title_stays_text_in_the_page(client, user, create_share):
    share = create_share(user.add_document(title="<b>Lease</b>"))

    page = client.get(share["url"]).text

    assert "&lt;b&gt;Lease&lt;/b&gt;" in page
    assert "<b>" not in page


@pytest.mark.parametrize("path", ["", "/files/{id}", "/files/unknown"])
def test_response_has_the_privacy_headers(client, document, create_share, path):
    headers = client.get(create_share()["url"] + path.format(**document)).headers

    assert headers["content-security-policy"].startswith("default-src 'none'")
    assert headers["cache-control"] == "no-store"
    assert headers["referrer-policy"] == "no-referrer"
    assert "noindex" in headers["x-robots-tag"]


def test_link_id_stays_out_of_the_logs(client, user, create_share):
    share = create_share()

    with capture_logs() as log_entries:
        client.get(share["url"])
        user.post(f"/shares/{share['id']}/revoke")

    assert "/s/{link_id}" in repr(log_entries)
    assert share["id"] not in repr(log_entries)


def test_browser_session_is_one_view(client, document, create_share, reload_share):
    share = create_share()

    for path in ("", "", f"/files/{document['id']}", "/archive.zip"):
        client.get(share["url"] + path, headers=NAVIGATION)

    assert reload_share(share)["views"] == 1


def test_page_request_without_fetch_metadata_is_a_view(client, create_share, reload_share):
    share = create_share()

    client.get(share["url"])

    assert reload_share(share)["views"] == 1


@pytest.mark.parametrize("path", ["/files/{id}", "/archive.zip"])
def test_download_by_a_preview_agent_is_in_the_audit_log(
    client, user, document, create_share, path
):
    client.get(create_share()["url"] + path.format(**document), headers={"User-Agent": "Slackbot"})

    assert user.get("/activity").json()["items"][0]["action"] == "share_downloaded"


@pytest.mark.parametrize("path", ["/files/{id}", "/archive.zip"])
def test_download_is_a_view(client, document, create_share, reload_share, path):
    share = create_share()

    client.get(share["url"] + path.format(**document))

    assert reload_share(share)["views"] == 1


def test_right_code_is_a_view(create_share, submit_code, reload_share):
    share = create_share(code="4821")

    submit_code(share, "4821")

    assert reload_share(share)["views"] == 1


def test_code_form_is_not_a_view(client, create_share, reload_share):
    share = create_share(code="4821")

    client.get(share["url"], headers=NAVIGATION)

    assert reload_share(share)["views"] == 0


@pytest.mark.parametrize("path", ["", "/files/{id}", "/archive.zip"])
def test_head_request_is_not_a_view(client, document, create_share, reload_share, path):
    share = create_share()

    response = client.head(share["url"] + path.format(**document), headers=NAVIGATION)

    assert (response.status_code, reload_share(share)["views"]) == (200, 0)


@pytest.mark.parametrize(
    "headers",
    [
        {"User-Agent": "WhatsApp/2.24.1 A"},
        {"User-Agent": "facebookexternalhit/1.1 Facebot Twitterbot/1.0", **NAVIGATION},
        {"User-Agent": "Mozilla/5.0 (compatible; MicrosoftPreview/2.0)", **NAVIGATION},
        {"Sec-Purpose": "prefetch", **NAVIGATION},
    ],
)
def test_link_preview_is_not_a_view(client, create_share, reload_share, headers):
    share = create_share()

    client.get(share["url"], headers=headers)

    assert reload_share(share)["views"] == 0


def test_expiry_is_written_in_paris_time():
    expiry = format_expiry(Language.FR, datetime(2027, 6, 30, 22, 30, tzinfo=UTC))

    assert expiry == "Disponible jusqu’au 1er juillet 2027 à 00:30 (heure de Paris)"


@pytest.mark.parametrize(
    ("size_bytes", "expected"), [(12, "1 ko"), (999_600, "1 Mo"), (2_840_000, "2,8 Mo")]
)
def test_size_is_written_in_decimal_units(size_bytes, expected):
    assert format_size(Language.FR, size_bytes) == expected.replace(" ", "\u00a0")
