from datetime import timedelta

import pytest

from liasse.connections.unseen import send_digests


@pytest.fixture
def connection(driver):
    return driver.connect_organization()


@pytest.fixture
def list_mail_after(driver, user, services):
    def list_mail(duration):
        user.advance_clock(duration)
        send_digests(services)
        driver.run_jobs()
        return services.mail_sender.list_messages(user.email)

    return list_mail


def mark_seen(user, document_ids):
    user.post("/seen-documents", json={"documentIds": document_ids})


def test_marked_document_is_no_longer_unseen(driver, user, connection):
    first_id, second_id = connection["unseenDocumentIds"]

    mark_seen(user, [first_id])

    assert driver.get_connection(connection)["unseenDocumentIds"] == [second_id]


def test_another_user_cannot_mark_documents(driver, other_user, connection):
    mark_seen(other_user, connection["unseenDocumentIds"])

    assert len(driver.get_connection(connection)["unseenDocumentIds"]) == 2


def test_digest_counts_the_documents_and_names_none(connection, list_mail_after):
    [mail] = list_mail_after(timedelta(hours=2))

    assert mail.subject == "2 new documents in your safe"
    assert "EDF" not in mail.text + mail.html


def test_digest_waits_for_the_app_to_see_the_documents(connection, list_mail_after):
    assert list_mail_after(timedelta(minutes=30)) == []


def test_seen_documents_send_no_digest(user, connection, list_mail_after):
    mark_seen(user, connection["unseenDocumentIds"])

    assert list_mail_after(timedelta(hours=2)) == []


def test_disabled_notifications_send_no_digest(user, connection, list_mail_after):
    user.set_columns(is_document_notification_enabled=False)

    assert list_mail_after(timedelta(hours=2)) == []


def test_documents_are_announced_only_once(connection, list_mail_after):
    list_mail_after(timedelta(hours=2))

    assert len(list_mail_after(timedelta(days=2))) == 1


@pytest.mark.parametrize(("hour_count", "mail_count"), [(23, 1), (24, 2)])
def test_digests_are_a_day_apart(driver, connection, list_mail_after, hour_count, mail_count):
    list_mail_after(timedelta(hours=2))
    driver.set_provider(connection, added_document_count=1)
    driver.sync_connection(connection)

    assert len(list_mail_after(timedelta(hours=hour_count))) == mail_count
