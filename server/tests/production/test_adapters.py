import os
import socket
from contextlib import suppress
from dataclasses import replace
from queue import Empty, Queue
from uuid import uuid4

import httpx
import pytest

from liasse.events.broker_bus import BrokerEventBus
from liasse.events.bus import Topic
from liasse.jobs.broker import Broker, CeleryJobQueue
from liasse.jobs.job import Job, QueueName
from liasse.messaging.senders import DeliveryError, Mail
from liasse.messaging.smtp import SmtpMailSender
from liasse.storage.object_store import ObjectNotFoundError, ObjectStoreUnavailableError
from liasse.storage.s3 import S3ObjectStore

pytestmark = pytest.mark.integration


@pytest.fixture
def store():
    store = S3ObjectStore(
        endpoint_url=os.environ["TEST_S3_ENDPOINT_URL"],
        region="fr-par",
        bucket=f"liasse-{uuid4().hex}",
        access_key_id=os.environ["TEST_S3_ACCESS_KEY_ID"],
        secret_access_key=os.environ["TEST_S3_SECRET_ACCESS_KEY"],
    )
    store.client.create_bucket(Bucket=store.bucket)
    return store


@pytest.fixture
def mail_sender():
    return SmtpMailSender(
        host="127.0.0.1",
        port=int(os.environ["TEST_SMTP_PORT"]),
        security="none",
        username="liasse",
        password="liasse",
        sender_address="contact@example.com",
    )


@pytest.fixture
def mail():
    return Mail(f"{uuid4().hex}@example.com", "Votre pièce d’identité", "Été", "<p>Été</p>")


@pytest.fixture
def broker():
    return Broker(os.environ["TEST_BROKER_URL"])


def test_s3_returns_a_large_object_unchanged(store):
    content = os.urandom(3_000_000)
    store.put_object("user/a", content)

    assert b"".join(store.open_object("user/a")) == content


def test_s3_reports_a_deleted_object_as_not_found(store):
    store.put_object("user/a", b"x")
    store.delete_object("user/a")

    with pytest.raises(ObjectNotFoundError):
        store.open_object("user/a")


def test_s3_lists_by_prefix(store):
    for key in ("user/a", "user/a.thumbnail", "other/a"):
        store.put_object(key, b"x")

    assert [entry.key for entry in store.list_objects("user/")] == ["user/a", "user/a.thumbnail"]


def test_s3_reports_a_missing_bucket_as_an_outage(store):
    store.bucket = "liasse-missing-bucket"

    with pytest.raises(ObjectStoreUnavailableError):
        store.open_object("user/a")


def test_smtp_delivers_non_ascii_text(mail_sender, mail):
    mail_sender.send_mail(mail)

    search_url = f"{os.environ['TEST_MAILPIT_URL']}/api/v1/search"
    [received] = httpx.get(search_url, params={"query": f"to:{mail.recipient}"}).json()["messages"]
    assert (received["Subject"], received["Snippet"]) == (mail.subject, mail.text)


def test_smtp_does_not_fall_back_to_cleartext(mail_sender, mail):
    with pytest.raises(DeliveryError, match="SMTPNotSupportedError"):
        replace(mail_sender, security="starttls").send_mail(mail)


def test_smtp_outage_is_transient(mail_sender, mail):
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        with pytest.raises(DeliveryError) as failure:
            replace(mail_sender, port=unused_socket.getsockname()[1]).send_mail(mail)

    assert not failure.value.is_permanent


def test_job_reaches_its_queue_with_its_ids(broker):
    record_id = str(uuid4())

    CeleryJobQueue(broker).send_job(Job("test.job", QueueName.OCR), [record_id])

    with broker.create_connection() as connection, connection.SimpleQueue("ocr") as queue:
        message = queue.get(timeout=10)
        message.ack()
    assert (message.headers["task"], message.payload[0]) == ("test.job", [record_id])


def test_event_reaches_a_subscriber_on_another_connection(broker):
    events, received = Queue(), None

    with BrokerEventBus(broker).subscribe_listener(lambda *event: events.put(event)):
        # The subscriber binds its queue in the background, and earlier events are dropped.
        for _ in range(50):
            BrokerEventBus(broker).publish_event("user", Topic.TASKS)
            with suppress(Empty):
                received = events.get(timeout=0.2)
                break

    assert received == ("user", Topic.TASKS)
