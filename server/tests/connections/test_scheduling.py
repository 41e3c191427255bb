from collections import Counter
from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID, uuid4

import pytest

from dev.stand_ins.connectors.provider import StandInSession
from liasse.connections.scheduling import compute_next_sync_time
from liasse.connections.sync import sync_connection

NOW = datetime(2027, 1, 11, 9, 30, tzinfo=UTC)


@pytest.fixture
def set_download_hook(monkeypatch):
    """Run a function in the middle of each download."""
    download_document = StandInSession.download_document

    def set_hook(hook):
        def download_with_hook(session, document):
            hook()
            return download_document(session, document)

        monkeypatch.setattr(StandInSession, "download_document", download_with_hook)

    return set_hook


def test_scheduled_syncs_are_24_hours_apart():
    connection_id = str(uuid4())
    first_time = compute_next_sync_time(connection_id, NOW)

    assert compute_next_sync_time(connection_id, first_time) - first_time == timedelta(hours=24)


def test_scheduled_syncs_are_spread_over_the_day():
    random = Random(1)
    connection_ids = [str(UUID(int=random.getrandbits(128))) for _ in range(2400)]

    count_by_hour = Counter(compute_next_sync_time(item, NOW).hour for item in connection_ids)

    assert all(70 < count_by_hour[hour] < 130 for hour in range(24))


def test_scheduler_collects_within_24_hours(driver):
    connection = driver.connect_organization(password="empty")
    driver.set_provider(connection, added_document_count=1)

    driver.run_scheduler_after(timedelta(hours=24))

    assert len(driver.list_documents()) == 1


def test_repeated_requests_queue_one_sync(driver, services):
    connection = driver.connect_organization(password="empty")

    for _ in range(3):
        driver.post_action(connection, "sync")

    assert len(services.job_queue.pending_jobs) == 1


def test_second_worker_does_not_run_a_leased_sync(driver, services, set_download_hook):
    connection = driver.post_connection().json()
    downloads = []
    set_download_hook(lambda: downloads.append(sync_connection(services, connection["id"])))

    driver.run_jobs()

    assert len(downloads) == 2


def test_sync_whose_job_was_lost_is_queued_again(driver, services):
    connection = driver.post_connection(password="empty").json()
    services.job_queue.pending_jobs.clear()

    driver.run_scheduler_after(timedelta(minutes=11))

    assert driver.get_status(connection) == ("active", None)


def test_sync_whose_worker_died_is_retried(driver, set_download_hook):
    def stop_worker():
        set_download_hook(lambda: None)
        raise SystemExit

    connection = driver.post_connection().json()
    set_download_hook(stop_worker)
    with pytest.raises(SystemExit):
        driver.run_jobs()

    driver.run_scheduler_after(timedelta(minutes=11))
    driver.run_scheduler_after(timedelta(minutes=16))

    assert driver.get_connection(connection)["documentCount"] == 2


def test_disconnecting_during_a_sync_discards_its_results(driver, set_download_hook):
    connection = driver.post_connection().json()
    set_download_hook(lambda: driver.post_action(connection, "disconnect"))

    driver.run_jobs()

    assert driver.get_status(connection) == ("disconnected", None)
    assert driver.list_documents() == []


def test_removal_during_a_sync_discards_its_results(driver, user, set_download_hook):
    connection = driver.post_connection().json()
    set_download_hook(lambda: user.delete(f"/connections/{connection['id']}"))

    driver.run_jobs()

    assert driver.list_documents() == []
