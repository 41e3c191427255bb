"""Runs one bundle job. No transaction is open while files are read or the PDF is built."""

import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass, replace

import structlog
from sqlalchemy import select

from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.database.transaction import Transaction, begin_transaction
from liasse.documents.models import Document
from liasse.documents.service import open_store
from liasse.errors import ApiError, ErrorCode
from liasse.events.bus import Topic
from liasse.pdf.bundle.builder import build_bundle
from liasse.pdf.bundle.request import (
    Bundle,
    BundleRequest,
    BundleTooLargeError,
    SourceUnusableError,
)
from liasse.pdf.errors import ParserFailedError
from liasse.procedures.bundle_plan import plan_bundle
from liasse.procedures.bundle_storage import store_bundle
from liasse.procedures.evaluation import BundleManifest, evaluate_procedure, read_options
from liasse.procedures.models import BundleErrorCode, BundleJob, BundleJobState, Procedure
from liasse.services import Services
from liasse.storage.encrypted_store import EncryptedStore
from liasse.storage.object_store import ObjectNotFoundError

logger = structlog.get_logger()

_BUILD_TIMEOUT_SECONDS = 120
_SINGLE_SOURCE_TIMEOUT_SECONDS = 30
_PROGRESS_INTERVAL_SECONDS = 0.3
_STARTED_PERCENT = 5


@dataclass(frozen=True)
class _Attempt:
    job_id: str
    attempt_number: int
    user_id: str
    request: BundleRequest
    manifest: BundleManifest
    documents_by_id: Mapping[str, Document]
    store: EncryptedStore


def run_bundle_job(services: Services, job_id: str) -> None:
    if not (attempt := _start_attempt(services, job_id)):
        return
    try:
        bundle = _build_pdf(services, attempt)
        with _lock_attempt(services, attempt) as (transaction, user, job):
            if job:
                procedure = transaction.session.get_one(Procedure, job.procedure_id)
                store_bundle(transaction, user, procedure, bundle, attempt.manifest)
                job.state, job.progress_percent = BundleJobState.SUCCEEDED, 100
    except Exception as error:
        with _lock_attempt(services, attempt) as (_, _, job):
            if job:
                _record_failure(job, error)


def _start_attempt(services: Services, job_id: str) -> _Attempt | None:
    """Return None if there is nothing to build, as when a message is delivered twice."""
    with begin_transaction(services) as transaction:
        user_id = transaction.session.scalar(
            select(Procedure.user_id).join(BundleJob).where(BundleJob.id == job_id)
        )
        if user_id is None:
            return None
        user = lock_user(transaction, user_id)
        job = transaction.session.get(BundleJob, job_id, with_for_update=True)
        if job is None or job.state is not BundleJobState.QUEUED:
            return None
        procedure = transaction.session.get_one(Procedure, job.procedure_id)
        transaction.publish_event(user.id, Topic.PROCEDURES)
        evaluation = evaluate_procedure(transaction, user, procedure)
        if procedure.closed_at or not evaluation.is_ready:
            job.state, job.error_code = BundleJobState.FAILED, BundleErrorCode.PROCEDURE_NOT_READY
            return None
        job.state, job.progress_percent = BundleJobState.RUNNING, _STARTED_PERCENT
        job.attempt_count += 1
        job.updated_at = transaction.now
        options = read_options(transaction.get_cipher(user), job)
        return _Attempt(
            job_id=job.id,
            attempt_number=job.attempt_count,
            user_id=user.id,
            request=plan_bundle(transaction, user, evaluation, options),
            manifest=evaluation.create_manifest(options),
            documents_by_id=evaluation.documents_by_id,
            store=open_store(transaction, user),
        )


def _build_pdf(services: Services, attempt: _Attempt) -> Bundle:
    for source in attempt.request.sources:
        if not attempt.documents_by_id[source.document_id].is_bundleable:
            raise SourceUnusableError(source.document_id)
    report_progress = _create_progress_reporter(services, attempt)

    def stream_document(document_id: str) -> Iterator[bytes]:
        try:
            return attempt.store.stream_file(attempt.documents_by_id[document_id].normalized_key)
        except ObjectNotFoundError as error:
            raise SourceUnusableError(document_id) from error

    try:
        return services.parser_pool.run_function(
            build_bundle,
            attempt.request,
            timeout_seconds=_BUILD_TIMEOUT_SECONDS,
            on_progress=report_progress,
            read_input=stream_document,
        )
    except ParserFailedError:
        # A dead process names no document, so each is tried alone.
        for source in attempt.request.sources:
            report_progress(_STARTED_PERCENT)
            try:
                with suppress(BundleTooLargeError):
                    services.parser_pool.run_function(
                        build_bundle,
                        replace(attempt.request, sources=(source,)),
                        timeout_seconds=_SINGLE_SOURCE_TIMEOUT_SECONDS,
                        read_input=stream_document,
                    )
            except ParserFailedError as error:
                raise SourceUnusableError(source.document_id) from error
        raise


def _create_progress_reporter(services: Services, attempt: _Attempt) -> Callable[[int], None]:
    reported_at = time.monotonic()

    def report_progress(percent: int) -> None:
        nonlocal reported_at
        if time.monotonic() - reported_at < _PROGRESS_INTERVAL_SECONDS:
            return
        with _lock_attempt(services, attempt) as (_, _, job):
            if job:
                job.progress_percent = max(job.progress_percent, percent)
        reported_at = time.monotonic()

    return report_progress


@contextmanager
def _lock_attempt(
    services: Services, attempt: _Attempt
) -> Iterator[tuple[Transaction, User, BundleJob | None]]:
    """The job is None if its procedure was deleted, or if another attempt has taken over."""
    with begin_transaction(services) as transaction:
        user = lock_user(transaction, attempt.user_id)
        job = transaction.session.get(BundleJob, attempt.job_id, with_for_update=True)
        if job and (job.state, job.attempt_count) == (
            BundleJobState.RUNNING,
            attempt.attempt_number,
        ):
            job.updated_at = transaction.now
            transaction.publish_event(user.id, Topic.PROCEDURES)
        else:
            job = None
        yield transaction, user, job


def _record_failure(job: BundleJob, error: Exception) -> None:
    job.state = BundleJobState.FAILED
    match error:
        case SourceUnusableError():
            job.error_code = BundleErrorCode.DOCUMENT_NOT_BUNDLEABLE
            job.failed_doc_id = error.document_id
        case BundleTooLargeError():
            job.error_code = BundleErrorCode.BUNDLE_TOO_LARGE
            job.smallest_size_bytes = error.smallest_size_bytes
        case ApiError(code=ErrorCode.QUOTA_STORAGE):
            job.error_code = BundleErrorCode.QUOTA_STORAGE
        case _:
            logger.error("bundle_failed", job_id=job.id, exc_info=error)
            job.error_code = BundleErrorCode.INTERNAL_ERROR
