"""The bundle job when its files, its parser, its worker or its broker fail."""

from dataclasses import replace
from datetime import timedelta
from itertools import count
from types import SimpleNamespace

import pytest

from liasse.accounts.models import User
from liasse.database.transaction import begin_transaction
from liasse.documents.models import Document
from liasse.pdf.errors import ParserFailedError
from liasse.procedures import bundle_run
from liasse.procedures.bundle_queue import LOST_JOB_DELAY, MAX_ATTEMPT_COUNT, requeue_lost_jobs
from liasse.procedures.bundle_run import run_bundle_job
from liasse.procedures.models import Procedure
from liasse.procedures.queries import describe_procedure
from tests.pdf.fixtures.pdfs import create_dynamic_xfa_pdf
from tests.procedures.scenarios import add_bill


@pytest.fixture
def job_id(services, ready_rental):
    """A queued job, whose message has been taken off the queue."""
    ready_rental.request_bundle()
    _job, (job_id,) = services.job_queue.pending_jobs.pop()
    return job_id


def intercept_parser(services, before_run):
    def run_function(function, *args, **options):
        before_run(*args)
        return services.parser_pool.run_function(function, *args, **options)

    return replace(services, parser_pool=SimpleNamespace(run_function=run_function))


def kill_worker_during_build(services, job_id):
    def exit_process(*_):
        raise SystemExit

    with pytest.raises(SystemExit):
        run_bundle_job(intercept_parser(services, exit_process), job_id)


def get_failure(procedure):
    job = procedure["bundleJob"]
    return job["errorCode"], job["failedDocId"], procedure["bundleDocId"]


def test_a_job_that_succeeds_during_a_read_is_shown_with_its_bundle(services, ready_rental, job_id):
    with begin_transaction(services) as transaction:
        procedure = transaction.session.get_one(Procedure, ready_rental.read_procedure()["id"])
        owner = transaction.session.get_one(User, procedure.user_id)
        run_bundle_job(services, job_id)

        description = describe_procedure(transaction, owner, procedure)

    assert description.bundle is not None


def test_a_dynamic_xfa_form_fails_the_job_by_name(user, ready_rental, build_bundle):
    form_id = user.add_document(create_dynamic_xfa_pdf())["id"]
    ready_rental.add_document(form_id)

    assert get_failure(build_bundle(ready_rental)) == ("document_not_bundleable", form_id, None)


def test_a_missing_file_fails_the_job_by_name(services, ready_rental, bill, build_bundle):
    with begin_transaction(services) as transaction:
        key = transaction.session.get_one(Document, bill["id"]).normalized_key
    services.object_store.delete_object(key)

    assert get_failure(build_bundle(ready_rental)) == ("document_not_bundleable", bill["id"], None)


def test_a_file_that_crashes_the_parser_fails_the_job_by_name(services, ready_rental, bill, job_id):
    def crash_on_bill(request):
        if bill["id"] in [source.document_id for source in request.sources]:
            raise ParserFailedError("parser exited with returncode=-11")

    run_bundle_job(intercept_parser(services, crash_on_bill), job_id)

    assert get_failure(ready_rental.read_procedure()) == (
        "document_not_bundleable",
        bill["id"],
        None,
    )


def test_a_message_delivered_twice_builds_once(services, job_id):
    builds = []
    services = intercept_parser(services, lambda *args: builds.append(args))

    run_bundle_job(services, job_id)
    run_bundle_job(services, job_id)

    assert len(builds) == 1


def test_a_running_job_publishes_its_progress(user, services, ready_rental, job_id, monkeypatch):
    monkeypatch.setattr(bundle_run, "time", SimpleNamespace(monotonic=count().__next__))
    percents = []

    def record_percent(_user_id, topic):
        if topic == "procedures":
            percents.append(ready_rental.read_procedure()["bundleJob"]["progressPercent"])

    with services.event_bus.subscribe_listener(record_percent):
        run_bundle_job(services, job_id)

    assert percents == [5, 40, 100]


def test_a_document_that_arrives_during_the_build_outdates_it(user, services, ready_rental, job_id):
    run_bundle_job(intercept_parser(services, lambda *_: add_bill(user, age_days=0)), job_id)

    assert ready_rental.read_procedure()["isBundleOutdated"]


def test_a_procedure_deleted_during_the_build_stores_nothing(user, services, ready_rental, job_id):
    run_bundle_job(intercept_parser(services, lambda *_: user.delete(ready_rental.url)), job_id)

    assert {each["source"] for each in user.get("/documents").json()["items"]} == {"upload"}


def test_a_recent_job_is_not_taken_for_a_lost_one(user, services, job_id):
    user.advance_clock(LOST_JOB_DELAY - timedelta(seconds=30))

    requeue_lost_jobs(services)

    assert not services.job_queue.pending_jobs


@pytest.mark.parametrize(
    "lose_job", [lambda *_: None, kill_worker_during_build], ids=["broker", "worker"]
)
def test_a_lost_job_is_sent_again(user, services, ready_rental, job_id, run_jobs, lose_job):
    lose_job(services, job_id)
    user.advance_clock(LOST_JOB_DELAY)

    requeue_lost_jobs(services)
    run_jobs()

    assert ready_rental.read_procedure()["state"] == "bundled"


def test_a_job_that_keeps_killing_its_worker_fails(user, services, ready_rental, job_id):
    for _ in range(MAX_ATTEMPT_COUNT):
        kill_worker_during_build(services, job_id)
        user.advance_clock(LOST_JOB_DELAY)
        requeue_lost_jobs(services)

    assert get_failure(ready_rental.read_procedure()) == ("internal_error", None, None)
