from datetime import timedelta

import pytest
from sqlalchemy import MetaData

from liasse.accounts.deletion import request_deletion, requeue_erasures
from liasse.accounts.locking import lock_user
from liasse.database.transaction import begin_transaction
from liasse.rate_limits.jobs import HANDLERS as RATE_LIMIT_HANDLERS
from liasse.storage.object_store import ObjectStoreUnavailableError
from tests.connections.helpers import Driver
from tests.support.api_user import PASSWORD
from tests.support.assertions import get_error


def delete_account(user, password=PASSWORD):
    return user.delete("/account", json={"password": password})


def count_rows(engine):
    """Reads the tables from the database, so that none can be overlooked."""
    metadata = MetaData()
    metadata.reflect(engine)
    with engine.connect() as connection:
        return {
            name: len(connection.execute(table.select()).all())
            for name, table in metadata.tables.items()
            if name != "alembic_version"
        }


def list_keys(services):
    return [entry.key for entry in services.object_store.list_objects()]


def test_fixture_fills_every_table(populated_user, engine):
    assert [name for name, row_count in count_rows(engine).items() if row_count == 0] == []


def test_no_row_and_no_object_remains(populated_user, services, engine, run_jobs):
    delete_account(populated_user)

    run_jobs()
    # Rate limit counters hold only a keyed hash, and expire by themselves.
    services.clock.advance_by(timedelta(days=2))
    for delete_expired_counters in RATE_LIMIT_HANDLERS.values():
        delete_expired_counters(services)

    remaining_tables = [name for name, row_count in count_rows(engine).items() if row_count]
    assert (remaining_tables, list_keys(services)) == ([], [])


def test_another_user_keeps_their_files(user, other_user, run_jobs):
    document = other_user.add_document()

    delete_account(user)
    run_jobs()

    assert other_user.get(f"/documents/{document['id']}/content").status_code == 200


def test_wrong_password_is_refused(user):
    assert get_error(delete_account(user, "wrong")) == (403, "account_password_incorrect")


def test_request_is_accepted(user):
    assert delete_account(user).status_code == 202


def test_sessions_end_at_once(user):
    delete_account(user)

    assert get_error(user.get("/account")) == (401, "unauthorized")


def test_session_started_during_the_request_is_refused(user):
    delete_account(user)

    user.start_session()

    assert get_error(user.get("/account")) == (401, "unauthorized")


def test_sign_in_stops_at_once(user, client):
    delete_account(user)

    response = client.post("/auth/login", json={"email": user.email, "password": PASSWORD})

    assert get_error(response) == (401, "invalid_credentials")


def test_shares_stop_at_once(user, share, client):
    delete_account(user)

    assert client.get(share["url"]).status_code == 410


def test_queued_mail_is_not_sent(user, share, services, run_jobs):
    delete_account(user)

    run_jobs()

    assert services.mail_sender.list_messages("agence@example.com") == []


def test_queued_sync_collects_nothing(user, services, run_jobs):
    Driver(user, services).post_connection("edf")
    delete_account(user)
    services.job_queue.pending_jobs.pop()

    run_jobs()

    assert list_keys(services) == []


def test_address_can_sign_up_again(user, client, services, run_jobs):
    delete_account(user)

    client.post("/auth/signup", json={"email": user.email, "password": PASSWORD})
    run_jobs()

    assert "/auth/verify?token=" in services.mail_sender.list_messages(user.email)[0].text


def test_interrupted_erasure_is_recovered(user, services, engine, run_jobs, monkeypatch):
    def fail_deletion(key):
        raise ObjectStoreUnavailableError

    user.add_document()
    delete_account(user)
    with monkeypatch.context() as patch:
        patch.setattr(services.object_store, "delete_object", fail_deletion)
        with pytest.raises(ObjectStoreUnavailableError):
            run_jobs()

    requeue_erasures(services)
    run_jobs()

    assert (count_rows(engine)["users"], list_keys(services)) == (0, [])


@pytest.mark.parametrize("is_erased", [False, True])
def test_upload_in_flight_stores_nothing(user, services, run_jobs, monkeypatch, is_erased):
    put_object = services.object_store.put_object

    def delete_account_then_put_object(key, content):
        with begin_transaction(services) as transaction:
            request_deletion(transaction, lock_user(transaction, user.id))
        if is_erased:
            run_jobs()
        put_object(key, content)

    monkeypatch.setattr(services.object_store, "put_object", delete_account_then_put_object)

    response = user.upload_file()

    assert (response.status_code, list_keys(services)) == (404, [])
