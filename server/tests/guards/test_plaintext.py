import logging
import tempfile
from contextlib import redirect_stderr
from uuid import UUID

import pytest
import structlog
from sqlalchemy import select

from liasse.database.metadata import load_metadata
from liasse.logs import configure_logging
from tests.connections.helpers import Driver
from tests.guards.plaintext import find_plaintext, read_objects
from tests.guards.records import MARKER, SHARE_CODE, create_marked_pdf, create_records


@pytest.fixture
def temporary_directory(tmp_path, monkeypatch):
    directory = tmp_path / "tmp"
    directory.mkdir()
    monkeypatch.setattr(tempfile, "tempdir", str(directory))
    return directory


@pytest.fixture
def log_path(tmp_path, monkeypatch, caplog):
    """Receives the logs in their production format."""
    path = tmp_path / "log"
    # The test client logs its own requests.
    caplog.set_level(logging.WARNING, "httpx2")
    monkeypatch.setattr(logging.root, "handlers", [])
    with path.open("w") as log_file:
        with redirect_stderr(log_file):
            configure_logging()
        # A cached logger would keep this configuration in later tests.
        structlog.configure(cache_logger_on_first_use=False)
        yield path
    structlog.reset_defaults()


@pytest.fixture
def job_messages(services, monkeypatch):
    messages, send_job = [], services.job_queue.send_job

    def record_job(job, record_ids):
        messages.append((job.name, record_ids))
        send_job(job, record_ids)

    monkeypatch.setattr(services.job_queue, "send_job", record_job)
    return messages


@pytest.fixture
def secrets(client, services, user, temporary_directory, job_messages):
    """Uses every feature, and returns the private values that the server generated or fetched."""
    records = create_records(user)
    user.add_document(create_marked_pdf(MARKER, marker_count=200_000), password=MARKER)
    user.upload_file(f"%PDF-1.7 {MARKER}".encode(), MARKER)
    bank_account = Driver(user, services).connect_organization("bnp-paribas")["bankAccounts"][0]
    client.post(f"/s/{records.share_id}/unlock", data={"code": SHARE_CODE})
    client.get(f"/s/{records.share_id}/archive.zip").raise_for_status()
    # Its mail stays in the outbox.
    client.post("/auth/forgot-password", json={"email": user.email})
    bank_values = [bank_account[name] for name in ("accountLabel", "ibanMasked", "balance")]
    return [records.share_id, user.tokens.refresh_token, "token=", *bank_values]


def test_database_holds_no_plaintext(engine, user, secrets):
    with engine.connect() as connection:
        content = b"\n".join(
            value if isinstance(value, bytes) else str(value).encode()
            for table in load_metadata().tables.values()
            for row in connection.execute(select(table))
            for value in row
        )

    # The sign-in address is the one readable value, which shows that the search works.
    assert find_plaintext(content, user.email, *secrets) == [user.email]


def test_object_store_holds_no_plaintext(services, user, secrets):
    assert find_plaintext(read_objects(services.object_store), user.id, *secrets) == [user.id]


def test_job_messages_hold_only_uuids(secrets, job_messages):
    record_ids = [record_id for _, record_ids in job_messages for record_id in record_ids]

    assert {UUID(record_id).version for record_id in record_ids} == {4}


def test_temporary_directory_stays_empty(secrets, temporary_directory):
    assert list(temporary_directory.iterdir()) == []


def test_logs_hold_no_personal_data_or_token(log_path, user, secrets):
    logs = log_path.read_bytes()

    assert find_plaintext(logs, "/s/{link_id}", user.email, *secrets) == ["/s/{link_id}"]
