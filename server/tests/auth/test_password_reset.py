import pytest

NEW_PASSWORD = "a brand new password"


@pytest.fixture
def reset_token(client, user, read_token):
    client.post("/auth/forgot-password", json={"email": user.email})
    return read_token()


@pytest.fixture
def submit_form(client, reset_token):
    def post_form(password=NEW_PASSWORD):
        return client.post(
            "/auth/reset-password", data={"token": reset_token, "password": password}
        )

    return post_form


def test_link_opens_the_form(client, reset_token):
    assert 'name="password"' in client.get(f"/auth/reset-password?token={reset_token}").text


def test_form_sets_the_password(user, submit_form, sign_in):
    submit_form()

    assert sign_in(user.email, NEW_PASSWORD).status_code == 200


def test_reset_ends_every_session(user, submit_form):
    submit_form()

    assert user.get("/account").status_code == 401


def test_link_works_once(submit_form):
    submit_form()

    assert submit_form().status_code == 410


def test_short_password_does_not_consume_the_link(submit_form):
    assert [submit_form("short").status_code, submit_form().status_code] == [422, 200]


def test_unknown_address_is_accepted_and_gets_no_mail(client, services, run_jobs):
    response = client.post("/auth/forgot-password", json={"email": "nobody@example.com"})
    run_jobs()

    assert (response.status_code, services.mail_sender.list_messages()) == (202, [])
