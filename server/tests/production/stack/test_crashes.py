import pytest

from liasse.documents.integrity import check_integrity
from liasse.jobs.job import QueueName
from tests.guards.records import create_marked_pdf
from tests.production.stack.helpers import (
    create_ready_procedure,
    hold_bundle_running,
    recover_lost_jobs,
    start_partial_upload,
    wait_until_idle,
)

pytestmark = pytest.mark.integration


def restart_abruptly(stack, processes):
    for process in processes:
        process.kill()
    for process in processes:
        process.start()
    stack.wait_until_ready()


def test_upload_cut_by_a_crash_is_stored_once_after_a_retry(stack, user):
    content = create_marked_pdf(marker_count=400_000)
    with start_partial_upload(stack, user, content):
        restart_abruptly(stack, stack.apis[:1])

    document = user.add_document(content)

    assert user.get(f"/documents/{document['id']}/content").content == content
    assert user.get("/account").json()["storageUsedBytes"] == len(content)
    assert list(stack.temporary_directory.iterdir()) == []


def test_bundle_cut_by_a_crash_is_built_once(stack, user):
    procedure = create_ready_procedure(user)
    with hold_bundle_running(stack, procedure):
        restart_abruptly(stack, stack.workers[QueueName.BUNDLES])

    recover_lost_jobs(stack)
    wait_until_idle(stack)

    sources = [document["source"] for document in user.get("/documents").json()["items"]]
    assert (procedure.read_procedure()["bundleJob"]["state"], sources.count("bundle")) == (
        "succeeded",
        1,
    )
    assert not check_integrity(stack.services).has_data_loss
