"""After intake: the thumbnail, the rendition, and detection of the type and dates."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, timedelta

import structlog
from sqlalchemy import select

from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.database.transaction import Transaction, begin_transaction
from liasse.detection.reader import detect_from_text_layer, detect_with_ocr, is_ocr_available
from liasse.detection.result import Detection
from liasse.documents.changes import mark_changed
from liasse.documents.metadata import apply_detection
from liasse.documents.models import Document, DocumentSource, ProcessingState
from liasse.documents.service import open_store
from liasse.jobs.job import Job, QueueName
from liasse.pdf.derivation import derive_assets
from liasse.pdf.errors import FileRejectedError, ParserFailedError
from liasse.services import Services
from liasse.storage.encrypted_store import EncryptedStore
from liasse.storage.object_store import ObjectNotFoundError
from liasse.tasks.identity_expiry import update_expiry_reminder

logger = structlog.get_logger()

PROCESS_DOCUMENT = Job("documents.process", QueueName.PROCESSING)
READ_SCANNED_DOCUMENT = Job("documents.read_scanned", QueueName.OCR)
LOST_JOB_DELAY = timedelta(minutes=3)

_PARSER_TIMEOUT_SECONDS = 90


@dataclass(frozen=True)
class _PendingDocument:
    """Detached from its transaction, so that parsing holds no database connection."""

    document: Document
    store: EncryptedStore
    today: date


def queue_processing(transaction: Transaction, document: Document) -> None:
    document.processing_state = ProcessingState.PENDING
    document.processing_queued_at = transaction.now
    job = READ_SCANNED_DOCUMENT if document.has_thumbnail else PROCESS_DOCUMENT
    transaction.enqueue_job(job, document.id)


def process_document(services: Services, document_id: str) -> None:
    if not (pending := _load_pending_document(services, document_id)):
        return
    try:
        content = pending.store.read_file(pending.document.readable_key)
        assets = services.parser_pool.run_function(
            derive_assets, content, timeout_seconds=_PARSER_TIMEOUT_SECONDS
        )
    except (FileRejectedError, ObjectNotFoundError, ParserFailedError):
        logger.exception("processing_failed", document_id=document_id)
        with _lock_pending_document(services, pending) as (_, _, document):
            if document:
                document.is_bundleable = False
                _end_processing(document, ProcessingState.FAILED)
        return

    pending.store.write_file(pending.document.thumbnail_key, assets.thumbnail)
    if assets.rendition:
        pending.store.write_file(pending.document.rendition_key, assets.rendition)
    detection = _detect_without_ocr(services, pending, assets.rendition or content)
    with _lock_pending_document(services, pending) as (transaction, user, document):
        if document is None:
            return
        document.has_thumbnail = True
        document.has_rendition = assets.rendition is not None
        document.page_count = assets.page_count
        document.is_bundleable = assets.is_bundleable
        if detection is None:
            queue_processing(transaction, document)
        else:
            _complete_processing(transaction, user, document, detection)


def read_scanned_document(services: Services, document_id: str) -> None:
    if not (pending := _load_pending_document(services, document_id)):
        return
    pdf = pending.store.read_file(pending.document.normalized_key)
    detection = _run_detector(services, pending, detect_with_ocr, pdf) or Detection()
    with _lock_pending_document(services, pending) as (transaction, user, document):
        if document:
            _complete_processing(transaction, user, document, detection)


def requeue_lost_documents(services: Services) -> None:
    with begin_transaction(services) as transaction:
        for document in transaction.session.scalars(
            select(Document)
            .where(Document.processing_queued_at <= transaction.now - LOST_JOB_DELAY)
            .with_for_update(skip_locked=True)
        ):
            queue_processing(transaction, document)


def _detect_without_ocr(
    services: Services, pending: _PendingDocument, pdf: bytes
) -> Detection | None:
    """Return None when the document must go through OCR."""
    if pending.document.source is DocumentSource.BUNDLE:
        return Detection()
    detection = _run_detector(services, pending, detect_from_text_layer, pdf)
    return detection or (None if is_ocr_available() else Detection())


def _run_detector(
    services: Services,
    pending: _PendingDocument,
    detector: Callable[[bytes, date], Detection | None],
    pdf: bytes,
) -> Detection | None:
    """A document that cannot be read is still usable, so a failure gives an empty detection."""
    try:
        return services.parser_pool.run_function(
            detector, pdf, pending.today, timeout_seconds=_PARSER_TIMEOUT_SECONDS
        )
    except Exception:
        logger.exception("detection_failed", document_id=pending.document.id)
        return Detection()


def _complete_processing(
    transaction: Transaction, user: User, document: Document, detection: Detection
) -> None:
    apply_detection(transaction, user, document, detection)
    update_expiry_reminder(transaction, user, document)
    _end_processing(document, ProcessingState.READY)


def _end_processing(document: Document, state: ProcessingState) -> None:
    document.processing_state = state
    document.processing_queued_at = None


def _load_pending_document(services: Services, document_id: str) -> _PendingDocument | None:
    with begin_transaction(services) as transaction:
        document = transaction.session.get(Document, document_id)
        if document is None or document.processing_state is not ProcessingState.PENDING:
            return None
        user = transaction.session.get_one(User, document.user_id)
        return _PendingDocument(document, open_store(transaction, user), transaction.today)


@contextmanager
def _lock_pending_document(
    services: Services, pending: _PendingDocument
) -> Iterator[tuple[Transaction, User, Document | None]]:
    """The document is None if it was deleted or processed in the meantime."""
    with begin_transaction(services) as transaction:
        user = lock_user(transaction, pending.document.user_id)
        document = transaction.session.get(Document, pending.document.id)
        if document is None:
            transaction.delete_objects_on_commit(*pending.document.object_keys)
        elif document.processing_state is ProcessingState.PENDING:
            mark_changed(transaction, user, document)
        else:
            document = None
        yield transaction, user, document
