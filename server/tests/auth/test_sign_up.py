from datetime import timedelta

from sqlalchemy import text

from liasse.auth.jobs import delete_expired_records
from tests.support.assertions import get_error
from tests.support.concurrency import run_concurrently


def test_verified_account_signs_in(client, sign_up, sign_in, read_token):
    sign_up()
    client.post("/auth/verify", json={"token": read_token()})

    assert sign_in().json().keys() == {"accessToken", "refreshToken"}


def test_unverified_account_cannot_sign_in(sign_up, sign_in):
    sign_up()

    assert get_error(sign_in()) == (403, "email_not_verified")


def test_registered_and_new_addresses_get_the_same_response(user, sign_up):
    registered, new = sign_up(user.email), sign_up("new@example.com")

    assert (registered.status_code, registered.text) == (new.status_code, new.text) == (202, "null")


def test_sign_up_does_not_change_a_verified_password(user, sign_up, sign_in):
    sign_up(user.email, "another long password")

    assert sign_in(user.email).status_code == 200


def test_owner_of_a_registered_address_is_told_by_mail(user, sign_up, read_mail):
    sign_up(user.email)

    assert read_mail().subject == "You already have an account"


def test_latest_sign_up_of_an_unverified_address_wins(client, sign_up, sign_in, read_token):
    sign_up(password="first long password")
    sign_up(password="second long password")
    client.post("/auth/verify", json={"token": read_token()})

    assert sign_in(password="second long password").status_code == 200


def test_concurrent_sign_ups_of_one_address_all_succeed(sign_up):
    responses = run_concurrently(sign_up, ["ines@example.com"] * 4)

    assert [response.status_code for response in responses] == [202] * 4


def test_mail_uses_the_language_of_the_account(sign_up, read_mail):
    sign_up(language="fr")

    assert read_mail().subject == "Confirmez votre adresse"


def test_short_password_is_refused_without_being_echoed(sign_up):
    response = sign_up(password="hunter2")

    assert get_error(response) == (422, "validation_failed")
    assert "hunter2" not in response.text


def test_address_with_an_encoded_word_is_refused(sign_up):
    response = sign_up("=?utf-8?q?a=40example=2Eorg=2Cb?=@example.com")

    assert get_error(response) == (422, "validation_failed")


def test_link_opens_a_page_that_leads_to_the_app(client, sign_up, read_token):
    sign_up()

    page = client.get(f"/auth/verify?token={read_token()}", headers={"Accept-Language": "en"})

    assert "Your address is confirmed" in page.text
    assert 'href="liasse://sign-in"' in page.text


def test_link_still_works_after_a_mail_scanner_opened_it(client, sign_up, read_token):
    sign_up()
    url = f"/auth/verify?token={read_token()}"
    client.get(url)

    assert client.get(url).status_code == 200


def test_link_expires_after_48_hours(client, services, sign_up, read_token):
    sign_up()
    token = read_token()
    services.clock.advance_by(timedelta(hours=48))

    assert get_error(client.post("/auth/verify", json={"token": token})) == (400, "token_invalid")


def test_resend_mails_a_new_link(client, sign_up, read_token):
    sign_up()
    first_token = read_token()

    client.post("/auth/resend-verification", json={"email": "ines@example.com"})

    assert read_token() != first_token


def test_sixth_mail_request_in_an_hour_is_rate_limited(sign_up):
    responses = [sign_up() for _ in range(6)]

    assert get_error(responses[-1]) == (429, "rate_limited")
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 3600


def test_only_unverified_accounts_are_deleted_after_30_days(services, user, sign_up):
    sign_up()
    services.clock.advance_by(timedelta(days=30))

    delete_expired_records(services)

    with services.engine.connect() as connection:
        assert connection.scalars(text("SELECT email FROM users")).all() == [user.email]
