import hashlib
import json
import secrets
from uuid import uuid4

import pytest

from dev.production_stack.client import wait_for_link
from dev.production_stack.polling import wait_until
from dev.production_stack.process import run_command
from tests.guards.records import SHARE_CODE, build_share_body
from tests.production.stack.helpers import (
    create_ready_procedure,
    open_event_socket,
    wait_for_task_event,
    wait_until_idle,
)
from tests.support.files import create_text_pdf

pytestmark = pytest.mark.integration


def test_recipient_downloads_the_bundle_of_a_new_user(stack, user, visitor):
    procedure = create_ready_procedure(user)
    procedure.request_bundle()
    bundle = user.wait_for_bundle(procedure.id)["bundle"]["document"]
    share = user.post("/shares", json=build_share_body(bundle["id"])).json()

    share_path = wait_for_link(stack, share["recipient"], r"/s/\w+")
    visitor.post(f"{share_path}/unlock", data={"code": SHARE_CODE})
    response = visitor.get(f"{share_path}/files/{bundle['id']}/download")

    assert hashlib.sha256(response.content).hexdigest() == bundle["sha256"]


def test_event_crosses_api_processes(stack, user):
    with open_event_socket(user, stack.api_urls[0]) as event_socket:
        assert wait_for_task_event(user, event_socket, stack.api_urls[1])


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/dev/messages"), ("POST", "/dev/clock"), ("POST", "/dev/accounts")],
)
def test_dev_route_does_not_exist(visitor, method, path):
    assert visitor.request(method, path).status_code == 404


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TOKEN_SECRET", "change-me-change-me-change-me-1234567"),
        ("S3_REGION", "us-east-1"),
        ("PUBLIC_URL", "http://api.liasse.test"),
        ("MASTER_KEYS", "not JSON"),
        ("APP_STORE__BUNDLE_ID", "fr.liasse.app"),
    ],
)
def test_api_refuses_to_start_and_names_the_setting(stack, name, value):
    result = run_command(["api"], stack.environment | {name: value})

    assert result.returncode == 1
    assert result.stderr.startswith("Invalid settings")
    assert name.partition("__")[0] in result.stderr.upper()


def test_integrity_command_fails_on_a_missing_object(stack, user):
    user.add_document(create_text_pdf())
    store = stack.services.object_store
    key = next(store.list_objects(user.id)).key
    ciphertext = b"".join(store.open_object(key))
    store.delete_object(key)

    result = run_command(["check-integrity"], stack.environment)

    store.put_object(key, ciphertext)
    assert (result.returncode, json.loads(result.stdout)["missing_keys"]) == (1, [key])


def test_files_are_readable_without_the_old_master_key_after_a_rotation(stack, user):
    user.add_document(create_text_pdf())
    wait_until_idle(stack)
    new_keys = {"second": secrets.token_hex(32)}
    both_keys = {"MASTER_KEYS": json.dumps(stack.settings.master_keys | new_keys)}
    rotated_environment = stack.environment | {"MASTER_KEY_ID": "second"}

    run_command(["rotate-keys"], rotated_environment | both_keys)
    result = run_command(
        ["check-integrity"], rotated_environment | {"MASTER_KEYS": json.dumps(new_keys)}
    )

    # The running processes know only the first key.
    run_command(["rotate-keys"], stack.environment | both_keys)
    assert result.returncode == 0, result.stderr


def test_deletion_command_erases_known_accounts_and_skips_the_others(stack, user):
    user.add_document(create_text_pdf())

    result = run_command(["delete-accounts", str(uuid4()), user.id], stack.environment)

    assert result.stdout == "Deleted 1 accounts.\n"
    wait_until(lambda: not list(stack.services.object_store.list_objects(user.id)))
