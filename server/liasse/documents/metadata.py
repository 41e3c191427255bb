"""Writes a document's descriptive fields, from the user or from detection."""

from typing import Any

from liasse.accounts.models import User
from liasse.connections.models import Connection
from liasse.database.ownership import get_owned_record
from liasse.database.transaction import Transaction
from liasse.detection.result import Detection, restrict_to_type
from liasse.detection.titles import build_title
from liasse.documents.date_rules import find_date_error
from liasse.documents.models import DetectableField, Document
from liasse.documents.schemas import DocumentUpdate
from liasse.documents.taxonomy import DOC_TYPE_BY_SUBTYPE, DocType
from liasse.encryption.cipher import Cipher
from liasse.errors import InvalidFieldError
from liasse.languages import Language

DEFAULT_TITLE = "Document"


def validate_update(
    transaction: Transaction, user: User, document: Document, update: DocumentUpdate
) -> dict[str, Any]:
    """Return the attribute values that `update` would write to `document`."""
    if update.subtype and update.doc_type not in (None, DOC_TYPE_BY_SUBTYPE[update.subtype]):
        message = f"subtype {update.subtype} does not belong to docType {update.doc_type}."
        raise InvalidFieldError("subtype", "subtype_mismatch", message)
    if update.connection_id:
        get_owned_record(transaction, user, Connection, update.connection_id)

    values = update.model_dump(include=set(DocumentUpdate.model_fields), exclude_unset=True)
    if update.title is None:
        values.pop("title", None)
    if update.subtype:
        values["doc_type"] = DOC_TYPE_BY_SUBTYPE[update.subtype]
    elif "doc_type" in values:
        values["doc_type"] = update.doc_type or DocType.OTHER
        if document.subtype and DOC_TYPE_BY_SUBTYPE[document.subtype] is not values["doc_type"]:
            values["subtype"] = None
    if error := find_date_error(document, values, transaction.today):
        raise error
    return values


def apply_update(
    transaction: Transaction, user: User, document: Document, update: DocumentUpdate
) -> None:
    values = validate_update(transaction, user, document, update)
    if values.get("doc_type", document.doc_type) is not document.doc_type:
        document.encrypted_issuer = None
    _write_values(transaction.get_cipher(user), document, values)
    fields = _select_detectable_fields(values)
    document.user_fields = sorted({*document.user_fields, *fields})
    document.detected_fields = sorted({*document.detected_fields} - fields)
    if DetectableField.TITLE in document.detected_fields:
        cipher = transaction.get_cipher(user)
        title = generate_title(cipher, document, user.language) or DEFAULT_TITLE
        document.encrypted_title = cipher.encrypt_text(title)


def apply_detection(
    transaction: Transaction, user: User, document: Document, detection: Detection
) -> None:
    """Fill the fields that the user has not set, with the values that the API would accept."""
    if DetectableField.DOC_TYPE in document.user_fields:
        detection = restrict_to_type(detection, document.doc_type)
    candidates = {
        DetectableField.DOC_TYPE: detection.doc_type,
        DetectableField.SUBTYPE: detection.subtype,
        DetectableField.ISSUED_AT: detection.issued_at,
        DetectableField.PERIOD_MONTH: detection.period_month,
        DetectableField.EXPIRES_AT: detection.expires_at,
    }
    values: dict[str, Any] = {}
    for field, value in candidates.items():
        if value is not None and field not in document.user_fields:
            extended_values = values | {field.name.lower(): value}
            if not find_date_error(document, extended_values, transaction.today):
                values = extended_values
    cipher = transaction.get_cipher(user)
    _write_values(cipher, document, values)
    document.encrypted_issuer = cipher.encrypt_optional_text(detection.issuer)
    fields = _select_detectable_fields(values)
    is_title_replaceable = detection.doc_type and DetectableField.TITLE not in document.user_fields
    if is_title_replaceable and (title := generate_title(cipher, document, user.language)):
        document.encrypted_title = cipher.encrypt_text(title)
        fields.add(DetectableField.TITLE.value)
    document.detected_fields = sorted(fields)


def generate_title(cipher: Cipher, document: Document, language: Language) -> str | None:
    """Describe the document's present values, whoever set them."""
    description = Detection(
        doc_type=document.doc_type,
        subtype=document.subtype,
        issued_at=document.issued_at,
        period_month=document.period_month,
        issuer=cipher.decrypt_optional_text(document.encrypted_issuer),
    )
    return build_title(description, language)


def _write_values(cipher: Cipher, document: Document, values: dict[str, Any]) -> None:
    for name, value in values.items():
        if name in ("title", "folder"):
            setattr(document, f"encrypted_{name}", cipher.encrypt_optional_text(value))
        else:
            setattr(document, name, value)


def _select_detectable_fields(values: dict[str, Any]) -> set[str]:
    return {field.value for field in DetectableField if field.name.lower() in values}
