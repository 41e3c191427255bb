import json
import socket
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from urllib.parse import urlsplit

from sqlalchemy import select, update
from websockets.sync.client import connect

from dev.production_stack.polling import wait_until
from liasse.documents.models import Document
from liasse.jobs.registry import HANDLERS
from liasse.messaging.models import OutgoingMessage
from liasse.procedures.models import ACTIVE_JOB_STATES, BundleJob
from tests.procedures.scenarios import ProcedureClient, get_date
from tests.support.files import create_text_pdf

_RECOVERY_JOB_NAMES = ("documents.requeue_lost", "procedures.requeue_lost", "messaging.requeue_due")


def create_ready_procedure(user):
    user.add_document(create_text_pdf(), subtype="id_card", expiresAt=get_date(1000))
    user.add_document(create_text_pdf(), subtype="utility_bill", issuedAt=get_date(-5))
    return ProcedureClient(user, "rental_file")


@contextmanager
def hold_bundle_running(stack, procedure):
    """Start a bundle job, and block it on its first read from the object store."""
    with stack.backing_services.pause_temporarily("minio"):
        procedure.request_bundle()
        wait_until(lambda: procedure.read_procedure()["bundleJob"]["state"] == "running")
        yield


def open_event_socket(user, api_url):
    ticket = user.post("/events/tickets").json()["ticket"]
    return connect(f"{api_url.replace('http', 'ws', 1)}/events?ticket={ticket}", max_queue=None)


def wait_for_task_event(user, event_socket, api_url):
    """Create tasks through `api_url` until one's event arrives: early events are dropped."""

    def receive_event():
        user.http.post(f"{api_url}/tasks", json={"title": "Call"}).raise_for_status()
        with suppress(TimeoutError):
            while json.loads(event_socket.recv(timeout=1)) != {"topic": "tasks"}:
                pass
            return True

    return wait_until(receive_event)


@contextmanager
def start_partial_upload(stack, user, content):
    """Send all but the end of an upload to the first API process, and yield its spooled bytes."""
    url = urlsplit(stack.api_urls[0])
    request = user.http.build_request("POST", f"{url.geturl()}/documents", files={"file": content})
    headers = b"".join(b"%s: %s\r\n" % header for header in request.headers.raw)
    with socket.create_connection((url.hostname, url.port)) as connection:
        connection.sendall(
            b"POST /documents HTTP/1.1\r\n%s\r\n%s" % (headers, request.read()[:-99])
        )
        yield wait_until(lambda: _read_open_temporary_files(stack, stack.apis[0]))


def _read_open_temporary_files(stack, process):
    """The spool is unlinked, so only its file descriptor leads to it."""
    return b"".join(
        path.read_bytes()
        for path in Path(f"/proc/{process.pid}/fd").iterdir()
        if path.resolve().is_relative_to(stack.temporary_directory)
    )


def recover_lost_jobs(stack):
    """Age the unfinished jobs and send the periodic jobs, instead of waiting for beat."""
    past = datetime.now(UTC) - timedelta(hours=1)
    with stack.services.engine.begin() as connection:
        connection.execute(update(BundleJob).values(updated_at=past))
        for column in (Document.processing_queued_at, OutgoingMessage.next_attempt_at):
            connection.execute(
                update(column.class_).where(column.is_not(None)).values({column: past})
            )
    for job in HANDLERS:
        if job.name in _RECOVERY_JOB_NAMES:
            stack.services.job_queue.send_job(job, [])


def wait_until_idle(stack):
    queries = (
        select(Document.id).where(Document.processing_queued_at.is_not(None)),
        select(BundleJob.id).where(BundleJob.state.in_(ACTIVE_JOB_STATES)),
        select(OutgoingMessage.id).where(OutgoingMessage.next_attempt_at.is_not(None)),
    )

    def is_idle():
        with stack.services.engine.connect() as connection:
            return not any(connection.scalar(query) for query in queries)

    wait_until(is_idle)
