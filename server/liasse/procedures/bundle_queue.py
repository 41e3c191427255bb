"""Starts bundle jobs, and restarts those that a broker or a worker lost."""

from dataclasses import replace
from datetime import timedelta

from sqlalchemy import select

from liasse.accounts.models import User
from liasse.database.transaction import Transaction, begin_transaction
from liasse.errors import ApiError, ErrorCode
from liasse.events.bus import Topic
from liasse.jobs.job import Job, QueueName
from liasse.procedures import schemas
from liasse.procedures.evaluation import evaluate_procedure
from liasse.procedures.models import (
    ACTIVE_JOB_STATES,
    BundleErrorCode,
    BundleJob,
    BundleJobState,
    Procedure,
)
from liasse.procedures.serialization import serialize_procedure
from liasse.procedures.service import check_document_count
from liasse.services import Services

BUILD_BUNDLE = Job("procedures.build_bundle", QueueName.BUNDLES)
# Longer than the parser timeout of a build, so that a slow job is not taken for a lost one.
LOST_JOB_DELAY = timedelta(minutes=3)
MAX_ATTEMPT_COUNT = 3


def request_bundle(
    transaction: Transaction, user: User, procedure: Procedure, options: schemas.BundleOptions
) -> schemas.Procedure:
    """`user` must be locked, which is what makes two taps start one job."""
    evaluation = evaluate_procedure(transaction, user, procedure)
    cipher = transaction.get_cipher(user)
    if procedure.closed_at or not evaluation.is_ready:
        missing_names = evaluation.list_missing_inputs()
        message = f"state is {evaluation.state}; missing: {', '.join(missing_names) or 'nothing'}."
        raise ApiError(ErrorCode.PROCEDURE_NOT_READY, message, {"missing": missing_names})
    if evaluation.job and evaluation.job.state in ACTIVE_JOB_STATES:
        return serialize_procedure(cipher, evaluation)
    check_document_count(len(evaluation.checklist.bundle_doc_ids))
    if "watermark_text" not in options.model_fields_set:
        options.watermark_text = evaluation.template.default_watermark_text
    options.watermark_text = options.watermark_text or None
    if evaluation.job:
        transaction.session.delete(evaluation.job)
        transaction.session.flush()
    job = BundleJob(
        procedure_id=procedure.id,
        encrypted_options=cipher.encrypt_text(options.model_dump_json()),
        state=BundleJobState.QUEUED,
        updated_at=transaction.now,
    )
    transaction.session.add(job)
    transaction.session.flush()
    transaction.enqueue_job(BUILD_BUNDLE, job.id)
    transaction.publish_event(user.id, Topic.PROCEDURES)
    return serialize_procedure(cipher, replace(evaluation, job=job))


def requeue_lost_jobs(services: Services) -> None:
    with begin_transaction(services) as transaction:
        jobs = transaction.session.scalars(
            select(BundleJob)
            .where(BundleJob.state.in_(ACTIVE_JOB_STATES))
            .where(BundleJob.updated_at <= transaction.now - LOST_JOB_DELAY)
            .with_for_update(skip_locked=True)
        ).all()
        for job in jobs:
            job.updated_at = transaction.now
            if job.attempt_count < MAX_ATTEMPT_COUNT:
                job.state, job.progress_percent = BundleJobState.QUEUED, 0
                transaction.enqueue_job(BUILD_BUNDLE, job.id)
            else:
                job.state, job.error_code = BundleJobState.FAILED, BundleErrorCode.INTERNAL_ERROR
            user_id = transaction.session.get_one(Procedure, job.procedure_id).user_id
            transaction.publish_event(user_id, Topic.PROCEDURES)
