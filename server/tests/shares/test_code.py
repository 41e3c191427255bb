from collections import Counter
from dataclasses import replace

import pytest

from tests.support.concurrency import run_concurrently


@pytest.fixture
def share(create_share):
    return create_share(code="0482")


def test_page_names_no_file_or_sender_before_the_code(client, document, share):
    page = client.get(share["url"]).text

    assert 'name="code"' in page
    assert not any(secret in page for secret in ("Pay slip", "Camille", document["id"]))


@pytest.mark.parametrize(
    "path", ["files/{id}", "files/{id}/download", "thumbnails/{id}", "archive.zip"]
)
def test_content_is_refused_before_the_code(client, document, share, path):
    assert client.get(f"{share['url']}/{path.format(**document)}").status_code == 403


@pytest.mark.parametrize("code", ["0482", " 04 82 ", "0\u00a04\u00a08\u00a02", "04-82"])
def test_code_as_typed_lists_the_files(share, submit_code, code):
    response = submit_code(share, code)

    assert response.status_code == 200
    assert "Pay slip" in response.text


def test_browser_is_redirected_to_the_list(client, share):
    response = client.post(
        f"{share['url']}/unlock", data={"code": "0482"}, headers={"Sec-Fetch-Mode": "navigate"}
    )

    assert response.url == share["url"]
    assert "Pay slip" in response.text


def test_leading_zeros_count(share, submit_code):
    assert submit_code(share, "00482").status_code == 403


def test_wrong_code_shows_the_attempts_left(share, submit_code):
    assert "Il reste 4 essais" in submit_code(share, "1111").text


@pytest.mark.parametrize("code", ["", "482", "abcd", "1" * 9])
def test_malformed_code_is_not_an_attempt(share, submit_code, reload_share, code):
    response = submit_code(share, code)

    assert (response.status_code, reload_share(share)["failedCodeTries"]) == (422, 0)


def test_right_code_opens_after_four_wrong_ones(share, submit_code):
    for _ in range(4):
        submit_code(share, "1111")

    assert submit_code(share, "0482").status_code == 200


def test_fifth_wrong_code_revokes_the_share(share, submit_code, reload_share):
    status_codes = [submit_code(share, "1111").status_code for _ in range(5)]

    assert status_codes == [403, 403, 403, 403, 410]
    assert reload_share(share)["revocationReason"] == "wrong_codes"


def test_wrong_code_counts_after_an_unlock_too(share, submit_code, reload_share):
    submit_code(share, "0482")

    submit_code(share, "1111")

    assert reload_share(share)["failedCodeTries"] == 1


def test_exactly_five_of_fifty_concurrent_wrong_codes_count(share, submit_code, reload_share):
    responses = run_concurrently(lambda code: submit_code(share, str(code)), range(1000, 1050))

    assert Counter(response.status_code for response in responses) == {403: 4, 410: 46}
    revoked_share = reload_share(share)
    assert (revoked_share["state"], revoked_share["failedCodeTries"]) == ("revoked", 5)


def test_cookie_of_one_share_opens_no_other(client, share, create_share, submit_code):
    other_share = create_share(code="0482")
    access_token = submit_code(share, "0482").cookies["share_access"]

    response = client.get(
        f"{other_share['url']}/archive.zip", headers={"Cookie": f"share_access={access_token}"}
    )

    assert response.status_code == 403


def test_cookie_is_scoped_to_its_share(share, submit_code):
    attributes = submit_code(share, "0482").headers["set-cookie"].split("; ")[1:]

    assert attributes == ["HttpOnly", f"Path=/s/{share['id']}", "SameSite=lax"]


class TestOverHttps:
    @pytest.fixture
    def services(self, services):
        return replace(services, public_url="https://testserver")

    def test_cookie_is_secure(self, share, submit_code):
        assert "Secure" in submit_code(share, "0482").headers["set-cookie"]
