from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from threading import Event

import httpx
import pytest

from dev.production_stack.client import StackUser
from dev.production_stack.polling import wait_until
from liasse.documents.integrity import check_integrity
from tests.procedures.scenarios import ProcedureClient
from tests.production.stack.helpers import (
    create_ready_procedure,
    open_event_socket,
    recover_lost_jobs,
    wait_for_task_event,
    wait_until_idle,
)
from tests.support.files import create_text_pdf

pytestmark = pytest.mark.integration

# The app's own timeout: a slower refusal would look like a hang.
CLIENT_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Outage:
    service_name: str
    user: StackUser
    procedure: ProcedureClient
    uploads: list
    response: httpx.Response
    """Of an upload that started and ended while the service was down."""
    event_sockets: list


@contextmanager
def upload_continuously(user):
    """Yield a growing list of (content, response)."""
    uploads, should_stop = [], Event()

    def upload_files():
        while not should_stop.wait(0.2):
            content = create_text_pdf()
            uploads.append((content, user.upload_file(content)))

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(upload_files) for _ in range(2)]
        try:
            wait_until(lambda: len(uploads) >= 4)
            yield uploads
        finally:
            should_stop.set()
    for future in futures:
        future.result()


@pytest.fixture(scope="module", params=["mysql", "minio", "rabbitmq"])
def outage(request, stack):
    """Stops one service during uploads and a bundle, starts it again, and recovers lost jobs."""
    user = StackUser(stack)
    procedure = create_ready_procedure(user)
    user.http.timeout = CLIENT_TIMEOUT_SECONDS
    with ExitStack() as sockets:
        event_sockets = [
            sockets.enter_context(open_event_socket(user, url)) for url in stack.api_urls
        ]
        with (
            upload_continuously(user) as uploads,
            stack.backing_services.stop_temporarily(request.param),
        ):
            procedure.request_bundle()
            response = user.upload_file(create_text_pdf())
        stack.wait_until_ready()
        recover_lost_jobs(stack)
        wait_until_idle(stack)
        yield Outage(request.param, user, procedure, uploads, response, event_sockets)


def test_upload_is_refused_unless_only_the_broker_is_down(outage):
    assert outage.response.status_code == (201 if outage.service_name == "rabbitmq" else 503)


def test_interrupted_uploads_succeed_or_get_503(outage):
    assert {response.status_code for _, response in outage.uploads} <= {201, 503}


def test_acknowledged_documents_download_unchanged(outage):
    for content, response in outage.uploads:
        if response.is_success:
            download = outage.user.get(f"/documents/{response.json()['id']}/content")
            assert download.content == content


def test_every_document_is_processed(outage):
    documents = outage.user.get("/documents", params={"limit": 200}).json()["items"]

    assert {document["processingState"] for document in documents} == {"ready"}


def test_objects_and_storage_totals_match_the_database(stack, outage):
    assert not check_integrity(stack.services).has_data_loss


def test_workers_build_a_bundle(outage):
    outage.procedure.request_bundle()

    assert outage.user.wait_for_bundle(outage.procedure.id)["bundleJob"]["state"] == "succeeded"


def test_open_sockets_receive_events_again(stack, outage):
    for event_socket, api_url in zip(outage.event_sockets, reversed(stack.api_urls), strict=True):
        assert wait_for_task_event(outage.user, event_socket, api_url)
