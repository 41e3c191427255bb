import json
import subprocess
from contextlib import suppress

import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from dev.api_client import ApiClient
from dev.production_stack.client import StackUser
from dev.production_stack.polling import wait_until
from tests.guards.plaintext import find_plaintext, read_objects
from tests.guards.records import MARKER, SHARE_CODE, create_marked_pdf, create_records
from tests.production.stack.helpers import open_event_socket, start_partial_upload, wait_until_idle

pytestmark = pytest.mark.integration


@pytest.fixture(scope="module")
def account(stack):
    return StackUser(stack)


@pytest.fixture(scope="module")
def secrets(stack, account):
    """Uses every feature, with accepted and refused requests, and returns the tokens involved."""
    records = create_records(account)
    account.add_document(create_marked_pdf(password=MARKER), password=MARKER)
    account.upload_file(f"%PDF-1.7 {MARKER}".encode(), MARKER)
    account.post("/documents", content=MARKER, headers={"Content-Type": "multipart/x; boundary=b"})
    visitor = ApiClient(stack.api_urls)
    visitor.post(f"/s/{records.share_id}/unlock", data={"code": SHARE_CODE})
    visitor.get(f"/s/{records.share_id}/archive.zip").raise_for_status()
    visitor.get(f"/s/{records.share_id}/unknown")
    visitor.get(f"/s/{records.share_id}", headers={"Connection": "Upgrade", "Upgrade": MARKER})
    refused_url = f"{stack.api_urls[0].replace('http', 'ws', 1)}/events?ticket={MARKER}"
    with (
        open_event_socket(account, stack.api_urls[0]),
        suppress(InvalidStatus),
        connect(refused_url),
    ):
        pytest.fail("An unknown ticket was accepted")
    wait_until_idle(stack)
    verification_token = account.verification_path.partition("=")[2]
    return [records.share_id, verification_token, *account.tokens.values()]


def list_log_entries(stack):
    return [json.loads(line) for line in stack.read_logs().splitlines()]


def test_database_dump_holds_no_plaintext(stack, account, secrets):
    url = stack.services.engine.url
    options = [f"--host={url.host}", f"--port={url.port}", f"--user={url.username}"]

    dump = subprocess.check_output(["mysqldump", "--no-defaults", *options, url.database])

    # The sign-in address is the one readable value, which shows that the search works.
    assert find_plaintext(dump, account.email, *secrets) == [account.email]


def test_bucket_holds_no_plaintext(stack, account, secrets):
    objects = read_objects(stack.services.object_store)

    assert find_plaintext(objects, account.id, account.email, *secrets) == [account.id]


def test_spooled_upload_holds_no_plaintext(stack, user):
    with start_partial_upload(stack, user, create_marked_pdf(marker_count=400_000)) as spool:
        assert find_plaintext(spool) == []


def test_temporary_directory_stays_empty(stack, secrets):
    assert list(stack.temporary_directory.iterdir()) == []


def test_logs_hold_no_personal_data_or_token(stack, secrets):
    texts = ["@example.com", "Camille", "ticket=", stack.settings.token_secret, "guest:guest"]

    assert find_plaintext(stack.read_logs().encode(), *texts, *secrets) == []


def test_every_log_line_is_structured(stack, secrets):
    assert all({"event", "level", "timestamp"} <= set(entry) for entry in list_log_entries(stack))


def test_request_is_logged_under_its_id_with_its_route_template(stack, visitor):
    request_id = visitor.get("/s/0123456789abcdef").headers["X-Request-Id"]

    [entry] = wait_until(
        lambda: [each for each in list_log_entries(stack) if each.get("request_id") == request_id]
    )

    assert (entry["route"], entry["status"]) == ("/s/{link_id}", 410)


def test_beat_sends_the_periodic_jobs(stack):
    assert wait_until(
        lambda: any(entry.get("job") == "shares.expire" for entry in list_log_entries(stack))
    )
