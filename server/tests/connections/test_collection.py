from datetime import timedelta

import pytest

from dev.stand_ins.connectors.provider import DOCUMENT_PASSWORD, StandInSession
from liasse.events.bus import Topic
from tests.connections.helpers import build_credentials
from tests.support.files import create_text_pdf


@pytest.fixture
def identical_content(monkeypatch):
    """The provider serves the same bytes under every id."""
    content = create_text_pdf()
    monkeypatch.setattr(StandInSession, "download_document", lambda *_: content)
    return content


@pytest.mark.parametrize(
    ("org_id", "doc_type"),
    [("edf", "proof_of_address"), ("orange", "phone_bill"), ("payfit", "payslip")],
)
def test_first_sync_files_two_documents_under_the_organization(driver, org_id, doc_type):
    connection = driver.connect_organization(org_id)

    assert [
        (item["connectionId"], item["docType"], item["source"]) for item in driver.list_documents()
    ] == [(connection["id"], doc_type, "collected")] * 2


def test_detection_names_collected_documents(driver):
    driver.connect_organization()

    assert all("title" in item["detectedFields"] for item in driver.list_documents())


def test_collected_documents_count_toward_storage(driver, user):
    driver.connect_organization()

    size_bytes = sum(item["sizeBytes"] for item in driver.list_documents())
    assert user.get("/account").json()["storageUsedBytes"] == size_bytes


def test_sync_tells_open_apps_to_refresh_checklists(driver, services):
    topics = set()

    with services.event_bus.subscribe_listener(lambda user_id, topic: topics.add(topic)):
        driver.connect_organization()

    assert {Topic.CONNECTIONS, Topic.DOCUMENTS, Topic.PROCEDURES} <= topics


def test_regenerated_documents_are_deduplicated_by_provider_id(driver, user):
    connection = driver.connect_organization()
    # The stand-in dates its files from today, so their bytes now differ.
    user.advance_clock(timedelta(days=3))

    assert driver.sync_connection(connection)["documentCount"] == 2


def test_identical_content_under_two_ids_is_stored_once(driver, identical_content):
    assert driver.connect_organization()["documentCount"] == 1


def test_file_that_the_user_uploaded_is_not_announced(driver, user, identical_content):
    user.add_document(identical_content)

    assert driver.connect_organization()["unseenDocumentIds"] == []


def test_deleted_document_does_not_come_back(driver, user):
    connection = driver.connect_organization()
    user.delete(f"/documents/{connection['unseenDocumentIds'][0]}")

    assert driver.sync_connection(connection)["documentCount"] == 1


def test_deleted_content_does_not_come_back_under_a_new_id(driver, user, identical_content):
    connection = driver.connect_organization()
    user.delete(f"/documents/{connection['unseenDocumentIds'][0]}")
    driver.set_provider(connection, added_document_count=1)

    assert driver.sync_connection(connection)["documentCount"] == 0


def test_disconnecting_forgets_deletions_but_not_kept_documents(driver, user):
    connection = driver.connect_organization()
    user.delete(f"/documents/{connection['unseenDocumentIds'][0]}")
    driver.run_action(connection, "disconnect")
    user.advance_clock(timedelta(days=3))

    reconnected = driver.run_action(connection, "reconnect", credentials=build_credentials())

    assert reconnected["documentCount"] == 2


def test_html_error_page_is_skipped_without_failing_the_sync(driver):
    connection = driver.connect_organization(password="broken-document")

    assert connection["state"] == "active"
    assert (connection["documentCount"], connection["skippedDocumentCount"]) == (1, 1)


def test_skipped_document_is_collected_once_the_provider_serves_it(driver):
    connection = driver.connect_organization(password="broken-document")
    driver.set_provider(connection, behavior="normal")

    assert driver.sync_connection(connection)["documentCount"] == 2


def test_protected_document_is_stored_until_its_password_is_given(driver, user):
    driver.connect_organization(password="protected-document")
    [document] = [item for item in driver.list_documents() if item["isPasswordRequired"]]

    response = user.post(
        f"/documents/{document['id']}/unlock", json={"password": DOCUMENT_PASSWORD}
    )

    assert response.json()["isPasswordRequired"] is False
