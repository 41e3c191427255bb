from uuid import uuid4

import pytest

from dev.production_stack.polling import wait_until
from liasse.procedures.bundle_queue import BUILD_BUNDLE
from tests.production.stack.helpers import create_ready_procedure, hold_bundle_running
from tests.support.files import create_text_pdf

pytestmark = pytest.mark.integration


def test_upload_gets_503_while_the_object_store_stalls(stack, user):
    with stack.backing_services.pause_temporarily("minio"):
        response = user.upload_file(create_text_pdf())

    assert response.status_code == 503


def test_worker_that_was_busy_when_the_broker_stopped_runs_the_backlog(stack, user):
    procedure = create_ready_procedure(user)
    job_ids = [str(uuid4()) for _ in range(200)]

    with hold_bundle_running(stack, procedure), stack.backing_services.stop_temporarily("rabbitmq"):
        pass
    for job_id in job_ids:
        stack.services.job_queue.send_job(BUILD_BUNDLE, [job_id])

    def has_run_every_job():
        logs = stack.read_logs()
        return all(job_id in logs for job_id in job_ids)

    stack.wait_until_ready()
    assert wait_until(has_run_every_job)
