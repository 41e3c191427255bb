from tests.support.api_user import PASSWORD
from tests.support.assertions import get_error

NEW_PASSWORD = "a longer passphrase"


def change_password(user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return user.put("/account/password", json=body)


def test_new_password_signs_in(user, client):
    change_password(user)

    response = client.post("/auth/login", json={"email": user.email, "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_own_session_stays_open(user):
    change_password(user)

    assert user.get("/account").status_code == 200


def test_other_sessions_end(user):
    other_headers = {"Authorization": f"Bearer {user.tokens.access_token}"}
    user.start_session()

    change_password(user)

    assert get_error(user.get("/account", headers=other_headers)) == (401, "unauthorized")


def test_wrong_current_password_is_refused(user):
    assert get_error(change_password(user, "wrong")) == (403, "account_password_incorrect")


def test_short_new_password_is_refused(user):
    assert get_error(change_password(user, new_password="short")) == (422, "validation_failed")
