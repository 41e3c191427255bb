import pytest


@pytest.fixture
def passport_url(user):
    return f"/documents/{user.add_document(subtype='passport', expiresAt='2060-08-31')['id']}"


def list_tasks(user):
    return user.get("/tasks").json()["items"]


def test_passport_gets_a_reminder_6_months_ahead(user, passport_url):
    [task] = list_tasks(user)

    assert (task["title"], task["remindAt"][:10]) == ("Passport expires", "2060-02-29")


def test_reminder_offers_the_renewal_of_the_current_subtype(user, passport_url):
    user.patch(passport_url, json={"subtype": "id_card"})

    assert [task["renewalTemplateCode"] for task in list_tasks(user)] == ["id_card_renewal"]


def test_corrected_expiry_moves_the_reminder(user, passport_url):
    user.patch(passport_url, json={"expiresAt": "2061-05-10"})

    assert [task["dueAt"][:10] for task in list_tasks(user)] == ["2061-05-10"]


def test_corrected_expiry_keeps_the_task_id(user, passport_url):
    [task] = list_tasks(user)

    user.patch(passport_url, json={"expiresAt": "2061-05-10"})

    assert list_tasks(user)[0]["id"] == task["id"]


def test_deleted_reminder_does_not_return_on_a_rename(user, passport_url):
    user.delete(f"/tasks/{list_tasks(user)[0]['id']}")

    user.patch(passport_url, json={"title": "My passport"})

    assert list_tasks(user) == []


def test_changing_the_type_removes_the_reminder(user, passport_url):
    user.patch(passport_url, json={"docType": "other"})

    assert list_tasks(user) == []


def test_deleting_the_document_removes_the_reminder(user, passport_url):
    user.delete(passport_url)

    assert list_tasks(user) == []


def test_expired_document_gets_no_reminder(user):
    user.add_document(subtype="passport", expiresAt="2020-01-01")

    assert list_tasks(user) == []
