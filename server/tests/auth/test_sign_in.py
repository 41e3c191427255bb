import unicodedata
from datetime import timedelta

from liasse.auth import service
from tests.support.api_user import PASSWORD
from tests.support.assertions import get_error
from tests.support.concurrency import run_concurrently


def test_address_ignores_case_and_surrounding_spaces(user, sign_in):
    assert sign_in("Camille@Example.com ").status_code == 200


def test_address_with_another_accent_is_another_account(user, sign_in):
    assert get_error(sign_in("camillé@example.com")) == (401, "invalid_credentials")


def test_unknown_address_and_wrong_password_get_the_same_response(user, sign_in):
    unknown, wrong = sign_in("nobody@example.com"), sign_in(user.email, "wrong")

    assert unknown.json() == wrong.json()
    assert get_error(wrong) == (401, "invalid_credentials")


def test_password_matches_in_either_unicode_form(client, sign_up, sign_in, read_token):
    sign_up(password="été à la plage")
    client.post("/auth/verify", json={"token": read_token()})

    assert sign_in(password=unicodedata.normalize("NFD", "été à la plage")).status_code == 200


def test_ten_wrong_passwords_block_the_address(user, sign_in):
    for _ in range(10):
        sign_in(user.email, "wrong")

    assert get_error(sign_in(user.email)) == (429, "rate_limited")


def test_block_ends_after_15_minutes(services, user, sign_in):
    for _ in range(11):
        sign_in(user.email, "wrong")
    services.clock.advance_by(timedelta(minutes=15))

    assert sign_in(user.email).status_code == 200


def test_successful_sign_ins_do_not_count_toward_the_block(user, sign_in):
    assert {sign_in(user.email).status_code for _ in range(11)} == {200}


def test_concurrent_successful_sign_ins_do_not_count_toward_the_block(user, sign_in):
    responses = run_concurrently(sign_in, [user.email] * 32)

    assert {response.status_code for response in responses} == {200}


def test_only_ten_of_many_concurrent_wrong_passwords_are_checked(user, sign_in):
    responses = run_concurrently(lambda password: sign_in(user.email, password), ["wrong"] * 16)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 6


def test_password_that_changes_during_the_sign_in_is_refused(user, sign_in, monkeypatch):
    def change_password_during_check(*_):
        body = {"currentPassword": PASSWORD, "newPassword": "another long password"}
        return user.put("/account/password", json=body).is_success

    monkeypatch.setattr(service, "check_password", change_password_during_check)

    assert get_error(sign_in(user.email)) == (401, "invalid_credentials")


def test_invisible_marks_around_a_pasted_address_are_ignored(client, user):
    login = {"email": f"\u202a{user.email}\u200b\u202c", "password": PASSWORD}

    assert client.post("/auth/login", json=login).status_code == 200
