from dataclasses import replace

import pytest
from sqlalchemy import select

from liasse.accounts.locking import lock_user
from liasse.audit_log.models import AuditEntry
from liasse.connections.catalog import Universe
from liasse.connections.connectors.interface import ConnectorRegistry
from liasse.connections.service import stop_all_collection
from liasse.database.transaction import begin_transaction
from tests.connections.helpers import build_credentials
from tests.support.assertions import get_error
from tests.support.queries import record_statements


def test_catalogue_covers_every_universe(user):
    items = user.get("/organizations").json()["items"]

    assert {item["universe"] for item in items} == set(Universe)


def test_catalogue_is_all_manual_without_configured_connectors(app, user, services):
    app.state.services = replace(services, connectors=ConnectorRegistry())

    items = user.get("/organizations").json()["items"]

    assert {(item["connectorKind"], item["isPartner"]) for item in items} == {("manual", False)}


def test_new_connection_is_connecting_and_syncing(driver):
    connection = driver.post_connection().json()

    assert (connection["state"], connection["isSyncing"]) == ("connecting", True)


def test_first_successful_sync_activates_the_connection(driver):
    connection = driver.connect_organization(password="empty")

    assert (connection["state"], connection["isSyncing"]) == ("active", False)
    assert connection["lastSyncAt"] is not None


def test_organization_without_a_connector_is_manual(driver):
    connection = driver.connect_organization("foncia")

    assert (connection["state"], connection["connectorKind"]) == ("manual", "manual")
    assert driver.load_row(connection).encrypted_credentials is None


def test_manual_connection_cannot_sync(driver):
    assert get_error(driver.post_action(driver.connect_organization("foncia"), "sync")) == (
        409,
        "conflict",
    )


def test_unknown_organization_is_not_found(driver):
    assert get_error(driver.post_connection("unknown")) == (404, "not_found")


def test_missing_credentials_create_nothing(user):
    response = user.post("/connections", json={"orgId": "edf"})

    assert get_error(response) == (422, "validation_failed")
    assert user.get("/connections").json()["items"] == []


def test_connecting_an_organization_twice_names_the_existing_connection(driver):
    connection = driver.connect_organization(password="empty")

    response = driver.post_connection()

    assert get_error(response) == (409, "conflict")
    assert response.json()["details"] == {"connectionId": connection["id"]}


def test_connecting_again_after_a_rejection_reuses_the_connection(driver):
    rejected = driver.connect_organization(password="wrong-password")

    connection = driver.connect_organization(password="empty")

    assert (connection["id"], connection["state"]) == (rejected["id"], "active")


@pytest.mark.parametrize("password", ["empty", "wrong-password", "unavailable"])
def test_reconnecting_returns_to_connecting(driver, password):
    connection = driver.connect_organization(password=password)

    driver.post_action(connection, "reconnect", credentials=build_credentials())

    assert driver.get_status(connection) == ("connecting", None)


def test_credentials_are_neither_returned_nor_stored_in_clear(driver):
    response = driver.post_connection(password="a-secret-phrase")

    assert "a-secret-phrase" not in response.text
    assert b"a-secret-phrase" not in driver.load_row(response.json()).encrypted_credentials


def test_disconnecting_erases_the_credentials(driver):
    connection = driver.run_action(driver.connect_organization(password="empty"), "disconnect")

    assert connection["state"] == "disconnected"
    assert driver.load_row(connection).encrypted_credentials is None


@pytest.mark.parametrize(("should_delete", "expected_count"), [(False, 2), (True, 0)])
def test_disconnecting_keeps_or_deletes_the_documents(driver, should_delete, expected_count):
    connection = driver.connect_organization()

    driver.run_action(connection, "disconnect", shouldDeleteDocuments=should_delete)

    assert len(driver.list_documents()) == expected_count


def test_removal_keeps_the_documents_without_their_organization(driver, user):
    connection = driver.connect_organization()

    user.delete(f"/connections/{connection['id']}")

    assert [document["connectionId"] for document in driver.list_documents()] == [None, None]
    assert user.get("/connections").json()["items"] == []


def test_removal_can_delete_the_documents(driver, user):
    connection = driver.connect_organization()

    user.delete(f"/connections/{connection['id']}", params={"shouldDeleteDocuments": True})

    assert driver.list_documents() == []


@pytest.mark.parametrize("action", ["sync", "reconnect", "disconnect"])
def test_another_users_connection_is_not_found(driver, other_driver, action):
    connection = driver.connect_organization(password="empty")

    assert get_error(other_driver.post_action(connection, action)) == (404, "not_found")


def test_connection_becomes_manual_when_its_connector_is_removed(driver, services):
    connection = driver.connect_organization(password="empty")
    driver.services = replace(services, connectors=ConnectorRegistry())

    assert driver.sync_connection(connection)["state"] == "manual"
    assert driver.load_row(connection).encrypted_credentials is None


def test_stopping_all_collection_cancels_queued_syncs_and_erases_credentials(driver, services):
    connection = driver.post_connection().json()

    with begin_transaction(services) as transaction:
        stop_all_collection(transaction, lock_user(transaction, driver.user.id))
    driver.run_jobs()

    assert driver.list_documents() == []
    assert driver.load_row(connection).encrypted_credentials is None


def test_connecting_and_disconnecting_are_audited(driver, services):
    driver.run_action(driver.connect_organization(password="empty"), "disconnect")

    with begin_transaction(services) as transaction:
        actions = transaction.session.scalars(select(AuditEntry.action).order_by(AuditEntry.id))
        assert list(actions)[-2:] == ["organization_connected", "organization_disconnected"]


def test_list_gives_the_document_count_and_last_date(driver, user):
    connection = driver.connect_organization("foncia")
    for issued_at in ("2025-03-01", "2024-01-01"):
        user.upload_file(connectionId=connection["id"], issuedAt=issued_at)

    [item] = user.get("/connections").json()["items"]

    assert (item["documentCount"], item["lastDocumentDate"]) == (2, "2025-03-01")


def test_list_query_count_does_not_grow_with_the_connections(driver, user, engine):
    driver.connect_organization("edf", "empty")
    with record_statements(engine) as initial_statements:
        user.get("/connections")
    driver.connect_empty(["orange", "foncia", "bnp-paribas"])

    with record_statements(engine) as statements:
        user.get("/connections")

    assert len(statements) == len(initial_statements)
