"""Turns a procedure into the request that the bundler takes."""

from liasse.accounts.models import User
from liasse.database.transaction import Transaction
from liasse.detection.result import Detection
from liasse.detection.titles import build_title
from liasse.documents.models import DetectableField, Document
from liasse.documents.taxonomy import DocType
from liasse.encryption.cipher import Cipher
from liasse.pdf.bundle.request import BundleRequest, BundleSource, PowerOfAttorney
from liasse.procedures.evaluation import Evaluation
from liasse.procedures.rules import Requirement, RequirementCode
from liasse.procedures.schemas import BundleOptions

_EXTRAS_SECTION_TITLE = "Pièces complémentaires"


def plan_bundle(
    transaction: Transaction, user: User, evaluation: Evaluation, options: BundleOptions
) -> BundleRequest:
    cipher = transaction.get_cipher(user)
    requirements = {rule.code: rule for rule in evaluation.template.requirements}
    requirement_by_doc_id: dict[str, Requirement] = {}
    for match in evaluation.checklist.matches:
        for doc_id in match.doc_ids:
            requirement_by_doc_id.setdefault(doc_id, requirements[match.code])
    form = evaluation.form
    owner_name = cipher.decrypt_optional_text(user.encrypted_full_name)
    return BundleRequest(
        title=evaluation.template.french_title,
        owner_name=form.principal_name if form else owner_name,
        built_on=transaction.today,
        sources=tuple(
            _plan_source(cipher, evaluation.documents_by_id[id_], requirement_by_doc_id.get(id_))
            for id_ in evaluation.checklist.bundle_doc_ids
        ),
        max_size_bytes=options.max_size_bytes,
        has_cover_page=options.has_cover_page,
        watermark_text=options.watermark_text,
        power_of_attorney=PowerOfAttorney(**form.model_dump()) if form else None,
    )


def _plan_source(
    cipher: Cipher, document: Document, requirement: Requirement | None
) -> BundleSource:
    is_picked_as_identity = requirement is not None and requirement.code is RequirementCode.IDENTITY
    return BundleSource(
        document_id=document.id,
        section_title=requirement.french_title if requirement else _EXTRAS_SECTION_TITLE,
        title=_get_french_title(cipher, document),
        page_count=document.page_count or 0,
        is_identity=is_picked_as_identity or document.doc_type is DocType.ID_DOCUMENT,
    )


def _get_french_title(cipher: Cipher, document: Document) -> str:
    """Keep a title that the user wrote. A generated one may be in English, or a file name."""
    title = cipher.decrypt_text(document.encrypted_title)
    if DetectableField.TITLE in document.user_fields:
        return title
    description = Detection(
        doc_type=document.doc_type,
        subtype=document.subtype,
        issued_at=document.issued_at,
        period_month=document.period_month,
        issuer=cipher.decrypt_optional_text(document.encrypted_issuer),
    )
    return build_title(description, "fr") or title
