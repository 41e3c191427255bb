"""Compares the database with the object store. It reads everything and changes nothing."""

import hashlib
from dataclasses import dataclass, field

import structlog
from cryptography.exceptions import InvalidTag
from sqlalchemy import func, select

from liasse.accounts.models import User
from liasse.database.transaction import begin_transaction
from liasse.documents.models import Document
from liasse.documents.orphans import find_orphaned_keys
from liasse.documents.service import open_store
from liasse.services import Services
from liasse.storage.encrypted_store import EncryptedStore
from liasse.storage.object_store import ObjectNotFoundError

logger = structlog.get_logger()


@dataclass
class IntegrityReport:
    document_count: int = 0
    missing_keys: list[str] = field(default_factory=list)
    corrupt_keys: list[str] = field(default_factory=list)
    orphaned_keys: list[str] = field(default_factory=list)
    wrong_total_user_ids: list[str] = field(default_factory=list)

    @property
    def has_data_loss(self) -> bool:
        return bool(self.missing_keys or self.corrupt_keys or self.wrong_total_user_ids)


def check_integrity(services: Services) -> IntegrityReport:
    report = IntegrityReport(orphaned_keys=list(find_orphaned_keys(services)))
    stored_size = select(func.coalesce(func.sum(Document.size_bytes), 0)).where(
        Document.user_id == User.id
    )
    with begin_transaction(services) as transaction:
        user_ids = transaction.session.scalars(select(User.id)).all()
        report.wrong_total_user_ids += transaction.session.scalars(
            select(User.id).where(User.storage_used_bytes != stored_size.scalar_subquery())
        )
    for user_id in user_ids:
        with begin_transaction(services) as transaction:
            if not (user := transaction.session.get(User, user_id)):
                continue
            store = open_store(transaction, user)
            documents = transaction.session.scalars(
                select(Document).where(Document.user_id == user_id)
            ).all()
        for document in documents:
            _check_document(services, store, document, report)
    return report


def _check_document(
    services: Services, store: EncryptedStore, document: Document, report: IntegrityReport
) -> None:
    report.document_count += 1
    keys = {document.storage_path, document.readable_key, document.normalized_key}
    for key in keys | ({document.thumbnail_key} if document.has_thumbnail else set()):
        try:
            checksum = _compute_checksum(store, key)
        except InvalidTag:
            report.corrupt_keys.append(key)
        except ObjectNotFoundError:
            with begin_transaction(services) as transaction:
                # The document may have been deleted since it was listed.
                if transaction.session.get(Document, document.id):
                    report.missing_keys.append(key)
        else:
            if key == document.storage_path and checksum != document.sha256:
                report.corrupt_keys.append(key)


def _compute_checksum(store: EncryptedStore, key: str) -> str:
    digest = hashlib.sha256()
    for chunk in store.stream_file(key):
        digest.update(chunk)
    return digest.hexdigest()


def log_integrity_report(services: Services) -> None:
    report = check_integrity(services)
    log_event = logger.error if report.has_data_loss else logger.info
    log_event("integrity_checked", has_data_loss=report.has_data_loss, **vars(report))
