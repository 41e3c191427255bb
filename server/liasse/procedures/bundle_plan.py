"""Turns a procedure into the request that the bundler takes."""

from liasse.accounts.models import User
from liasse.database.transaction import Transaction
from liasse.documents.metadata import generate_title
from liasse.documents.models import DetectableField, Document
from liasse.encryption.cipher import Cipher
from liasse.languages import Language
from liasse.pdf.bundle.request import BundleRequest, BundleSource, PowerOfAttorney
from liasse.procedures.evaluation import Evaluation
from liasse.procedures.schemas import BundleOptions

_EXTRAS_SECTION_TITLE = "Pièces complémentaires"
_EXTRA_TITLE = "Pièce complémentaire"


def plan_bundle(
    transaction: Transaction, user: User, evaluation: Evaluation, options: BundleOptions
) -> BundleRequest:
    cipher = transaction.get_cipher(user)
    section_titles = {rule.code: rule.french_title for rule in evaluation.template.requirements}
    section_title_by_doc_id: dict[str, str] = {}
    for match in evaluation.checklist.matches:
        for doc_id in match.doc_ids:
            section_title_by_doc_id.setdefault(doc_id, section_titles[match.code])
    documents = [evaluation.documents_by_id[id_] for id_ in evaluation.checklist.bundle_doc_ids]
    identity_doc_ids = evaluation.identity_doc_ids
    form = evaluation.form
    owner_name = cipher.decrypt_optional_text(user.encrypted_full_name)
    return BundleRequest(
        title=evaluation.template.french_title,
        owner_name=form.principal_name if form else owner_name,
        built_on=transaction.today,
        sources=tuple(
            BundleSource(
                document_id=document.id,
                section_title=section_title_by_doc_id.get(document.id, _EXTRAS_SECTION_TITLE),
                title=_get_french_title(cipher, document)
                or section_title_by_doc_id.get(document.id, _EXTRA_TITLE),
                page_count=document.page_count or 0,
                is_identity=document.id in identity_doc_ids,
                # The bundle does not wait for the processing of an extra that was just uploaded.
                is_normalized=document.has_thumbnail,
            )
            for document in documents
        ),
        max_size_bytes=options.max_size_bytes,
        has_cover_page=options.has_cover_page,
        watermark_text=options.watermark_text,
        power_of_attorney=PowerOfAttorney(**form.model_dump()) if form else None,
    )


def _get_french_title(cipher: Cipher, document: Document) -> str | None:
    """Keep a title that the user wrote. Any other may be in English, or a camera's file name."""
    if DetectableField.TITLE in document.user_fields:
        return cipher.decrypt_text(document.encrypted_title)
    return generate_title(cipher, document, Language.FR)
