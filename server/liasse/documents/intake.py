"""The one path into the safe, for uploads, scans, collected files and bundles."""

import hashlib
import re
from dataclasses import dataclass, field

from sqlalchemy import select

from liasse.accounts.limits import check_storage_quota
from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction
from liasse.database.base import create_id
from liasse.database.transaction import Transaction
from liasse.detection.titles import is_generic_title
from liasse.documents.changes import mark_changed
from liasse.documents.metadata import DEFAULT_TITLE, apply_update, validate_update
from liasse.documents.models import DetectableField, Document, DocumentSource, ProcessingState
from liasse.documents.parsing import REQUEST_PARSER_TIMEOUT_SECONDS, convert_parser_errors
from liasse.documents.processing import queue_processing
from liasse.documents.schemas import DocumentUpdate
from liasse.documents.service import open_store, record_document_activity
from liasse.errors import ApiError, ErrorCode
from liasse.events.bus import Topic
from liasse.pdf.inspection import Inspection, inspect_file
from liasse.pdf.media_types import detect_media_type
from liasse.schemas import MAX_LINE_LENGTH
from liasse.text import normalize_line

MAX_FILE_SIZE_BYTES = 50_000_000

_EXTENSION = re.compile(r"\.(pdf|jpe?g|png|hei[cf])$", re.IGNORECASE)
_AUDIT_ACTION_BY_SOURCE = {
    DocumentSource.UPLOAD: AuditAction.DOCUMENT_ADDED,
    DocumentSource.SCAN: AuditAction.DOCUMENT_ADDED,
    DocumentSource.COLLECTED: AuditAction.DOCUMENT_COLLECTED,
    DocumentSource.BUNDLE: AuditAction.BUNDLE_BUILT,
}


@dataclass(frozen=True, kw_only=True)
class IncomingFile:
    content: bytes = field(repr=False)
    file_name: str = field(repr=False)
    """The title, when `metadata` has none. Detection replaces a generic one."""
    source: DocumentSource
    metadata: DocumentUpdate = field(default_factory=DocumentUpdate, repr=False)
    password: str | None = field(default=None, repr=False)
    document_id: str | None = None
    inspection: Inspection | None = None
    """Given for a file that the server wrote, which needs no validation."""


def check_file_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_SIZE_BYTES:
        message = f"The file exceeds {MAX_FILE_SIZE_BYTES} bytes."
        raise ApiError(ErrorCode.FILE_TOO_LARGE, message, {"limitBytes": MAX_FILE_SIZE_BYTES})


def store_document(
    transaction: Transaction, user: User, file: IncomingFile
) -> tuple[Document, bool]:
    """Return the stored document and whether it is new. `user` is locked when it is.

    The slow steps run before the lock is taken, so the duplicate and quota checks run twice.
    """
    check_file_size(len(file.content))
    validate_update(transaction, user, Document(), file.metadata)
    sha256 = hashlib.sha256(file.content).hexdigest()
    if duplicate := _find_duplicate(transaction, user, file, sha256):
        return duplicate, False
    check_storage_quota(user, len(file.content))
    document = _write_objects(transaction, user, file, sha256)

    user = lock_user(transaction, user.id)
    if duplicate := _find_duplicate(transaction, user, file, sha256):
        transaction.delete_objects_on_commit(document.storage_path, document.unlocked_copy_key)
        return duplicate, False
    check_storage_quota(user, document.size_bytes)
    _write_metadata(transaction, user, document, file)
    if not document.is_password_required:
        queue_processing(transaction, document)
    user.storage_used_bytes += document.size_bytes
    user.document_count += 1
    mark_changed(transaction, user, document)
    transaction.session.add(document)
    transaction.session.flush()
    record_document_activity(transaction, user, _AUDIT_ACTION_BY_SOURCE[file.source], document)
    transaction.publish_event(user.id, Topic.ACCOUNT)
    return document, True


def unlock_document(
    transaction: Transaction, user: User, document: Document, password: str
) -> None:
    """Decrypt a collected PDF that was stored without its password. The password is not kept."""
    if not document.is_password_required:
        return
    content = open_store(transaction, user).read_file(document.storage_path)
    inspection = _run_inspection(transaction, content, password)
    _apply_inspection(transaction, user, document, inspection)
    queue_processing(transaction, document)
    mark_changed(transaction, user, document)
    record_document_activity(transaction, user, AuditAction.DOCUMENT_UPDATED, document)


def _find_duplicate(
    transaction: Transaction, user: User, file: IncomingFile, sha256: str
) -> Document | None:
    if file.document_id and (document := transaction.session.get(Document, file.document_id)):
        if document.user_id != user.id or document.sha256 != sha256:
            raise ApiError(ErrorCode.CONFLICT, "id already names another document.")
        return document
    return transaction.session.scalar(
        select(Document).where(Document.user_id == user.id, Document.sha256 == sha256)
    )


def _write_objects(
    transaction: Transaction, user: User, file: IncomingFile, sha256: str
) -> Document:
    with convert_parser_errors():
        media_type = detect_media_type(file.content)
    document = Document(
        id=file.document_id or create_id(),
        user_id=user.id,
        source=file.source,
        mime=media_type,
        size_bytes=len(file.content),
        sha256=sha256,
        # Not the document's id: two concurrent attempts with one id must not share an object.
        storage_path=f"{user.id}/{create_id()}",
        is_bundleable=False,
        is_password_required=True,
        processing_state=ProcessingState.READY,
        created_at=transaction.now,
    )
    try:
        inspection = file.inspection or _run_inspection(transaction, file.content, file.password)
    except ApiError as error:
        # Nobody is present to type the password of a collected file.
        if (error.code, file.source) != (ErrorCode.PASSWORD_REQUIRED, DocumentSource.COLLECTED):
            raise
    else:
        _apply_inspection(transaction, user, document, inspection)
    transaction.delete_objects_on_rollback(document.storage_path, document.unlocked_copy_key)
    open_store(transaction, user).write_file(document.storage_path, file.content)
    return document


def _run_inspection(transaction: Transaction, content: bytes, password: str | None) -> Inspection:
    with convert_parser_errors():
        return transaction.services.parser_pool.run_function(
            inspect_file, content, password, timeout_seconds=REQUEST_PARSER_TIMEOUT_SECONDS
        )


def _apply_inspection(
    transaction: Transaction, user: User, document: Document, inspection: Inspection
) -> None:
    document.page_count = inspection.page_count
    document.is_bundleable = inspection.is_bundleable
    document.is_password_required = False
    if inspection.unlocked_content is not None:
        store = open_store(transaction, user)
        store.write_file(document.unlocked_copy_key, inspection.unlocked_content)
        document.has_unlocked_copy = True


def _write_metadata(
    transaction: Transaction, user: User, document: Document, file: IncomingFile
) -> None:
    name_stem = _EXTENSION.sub("", normalize_line(file.file_name))[:MAX_LINE_LENGTH].strip()
    title = file.metadata.title or name_stem or DEFAULT_TITLE
    document.user_fields, document.detected_fields = [], []
    apply_update(transaction, user, document, file.metadata.model_copy(update={"title": title}))
    if not file.metadata.title and is_generic_title(title):
        document.user_fields.remove(DetectableField.TITLE)
