"""Saves a built bundle in the safe, in place of the procedure's earlier one."""

import hashlib

from sqlalchemy import exists, select

from liasse.accounts.models import User
from liasse.database.transaction import Transaction
from liasse.documents.intake import IncomingFile, store_document
from liasse.documents.models import Document, DocumentSource
from liasse.documents.service import delete_document
from liasse.pdf.bundle.request import Bundle
from liasse.pdf.inspection import Inspection
from liasse.procedures.evaluation import BundleManifest
from liasse.procedures.models import Procedure
from liasse.procedures.templates import TEMPLATES
from liasse.shares.queries import is_document_shared


def store_bundle(
    transaction: Transaction,
    user: User,
    procedure: Procedure,
    bundle: Bundle,
    manifest: BundleManifest,
) -> None:
    """`user` must be locked."""
    # Deleting first frees the earlier bundle's quota. A failure below rolls the deletion back.
    if procedure.bundle_doc_id:
        earlier = transaction.session.get_one(Document, procedure.bundle_doc_id)
        if _is_replaceable(transaction, procedure, earlier, bundle):
            delete_document(transaction, user, earlier)
    cipher = transaction.get_cipher(user)
    label = cipher.decrypt_optional_text(procedure.encrypted_label)
    title = TEMPLATES[procedure.template_code].french_title
    file = IncomingFile(
        content=bundle.content,
        file_name=f"{title} – {label}" if label else title,
        source=DocumentSource.BUNDLE,
        inspection=Inspection(bundle.page_count, is_bundleable=True, unlocked_content=None),
    )
    document, _ = store_document(transaction, user, file)
    procedure.bundle_doc_id = document.id
    procedure.encrypted_bundle_manifest = cipher.encrypt_text(manifest.model_dump_json())


def _is_replaceable(
    transaction: Transaction, procedure: Procedure, earlier: Document, bundle: Bundle
) -> bool:
    is_identical = (
        earlier.size_bytes == len(bundle.content)
        and earlier.sha256 == hashlib.sha256(bundle.content).hexdigest()
    )
    # Identical files are stored once, so the document may also be an upload or another's bundle.
    is_used_elsewhere = earlier.source is not DocumentSource.BUNDLE or transaction.session.scalar(
        select(exists().where(Procedure.bundle_doc_id == earlier.id, Procedure.id != procedure.id))
    )
    return not (is_identical or is_used_elsewhere or is_document_shared(transaction, earlier.id))
