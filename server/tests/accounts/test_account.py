from tests.support.api_user import PASSWORD
from tests.support.assertions import get_error


def test_new_account_uses_none_of_5_gb(user):
    account = user.get("/account").json()

    assert (account["storageUsedBytes"], account["storageLimitBytes"]) == (0, 5_000_000_000)


def test_update_changes_only_the_given_fields(user):
    account = user.patch("/account", json={"language": "fr"}).json()

    assert (account["language"], account["fullName"]) == ("fr", "Camille Martin")


def test_name_is_normalized(user):
    account = user.patch("/account", json={"fullName": " Ine\u0300s\n Diallo "}).json()

    assert account["fullName"] == "Inès Diallo"


def test_correct_password_is_confirmed(user):
    assert user.post("/account/verify-password", json={"password": PASSWORD}).status_code == 204


def test_wrong_password_is_not_reported_as_an_expired_session(user):
    response = user.post("/account/verify-password", json={"password": "wrong"})

    assert get_error(response) == (403, "account_password_incorrect")
