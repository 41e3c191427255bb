from uuid import uuid4

import pytest

from liasse.connections import info_entries
from tests.support.assertions import get_error

ENTRY_PATH = f"/info-entries/{uuid4()}"


@pytest.fixture
def fields(driver):
    return {
        "connectionId": driver.connect_organization("foncia")["id"],
        "label": "Lease",
        "value": "LY-0418",
    }


def list_values(user):
    return [item["value"] for item in user.get("/info-entries").json()["items"]]


def test_retried_creation_saves_one_entry(user, fields):
    for _ in range(2):
        user.put(ENTRY_PATH, json=fields)

    assert list_values(user) == ["LY-0418"]


def test_saving_again_replaces_the_value(user, fields):
    user.put(ENTRY_PATH, json=fields)

    user.put(ENTRY_PATH, json={**fields, "value": " Floor 2\nDoor B "})

    assert list_values(user) == ["Floor 2\nDoor B"]


def test_deleted_entry_is_no_longer_listed(user, fields):
    user.put(ENTRY_PATH, json=fields)

    user.delete(ENTRY_PATH)

    assert list_values(user) == []


def test_another_user_cannot_replace_an_entry(user, other_user, other_driver, fields):
    user.put(ENTRY_PATH, json=fields)
    other_fields = {**fields, "connectionId": other_driver.connect_organization("foncia")["id"]}

    assert get_error(other_user.put(ENTRY_PATH, json=other_fields)) == (404, "not_found")


def test_entry_beyond_the_limit_is_refused(user, fields, monkeypatch):
    monkeypatch.setattr(info_entries, "MAX_ENTRY_COUNT", 1)
    user.put(ENTRY_PATH, json=fields)

    response = user.put(f"/info-entries/{uuid4()}", json=fields)

    assert get_error(response) == (422, "validation_failed")


def test_removing_the_connection_deletes_its_entries(user, fields):
    user.put(ENTRY_PATH, json=fields)

    user.delete(f"/connections/{fields['connectionId']}")

    assert list_values(user) == []
