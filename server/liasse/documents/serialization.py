from liasse.documents import schemas
from liasse.documents.models import DetectableField, Document
from liasse.encryption.cipher import Cipher
from liasse.pdf.media_types import MediaType
from liasse.web.downloads import build_file_name

EXTENSION_BY_MEDIA_TYPE = {
    MediaType.PDF: ".pdf",
    MediaType.JPEG: ".jpg",
    MediaType.PNG: ".png",
    MediaType.HEIC: ".heic",
}


def serialize_document(cipher: Cipher, document: Document) -> schemas.Document:
    title = cipher.decrypt_text(document.encrypted_title)
    return schemas.Document(
        id=document.id,
        user_id=document.user_id,
        connection_id=document.connection_id,
        folder=cipher.decrypt_optional_text(document.encrypted_folder) or "",
        title=title,
        file_name=build_file_name(title, EXTENSION_BY_MEDIA_TYPE[document.mime]),
        issuer=cipher.decrypt_optional_text(document.encrypted_issuer),
        doc_type=document.doc_type,
        subtype=document.subtype,
        issued_at=document.issued_at,
        expires_at=document.expires_at,
        period_month=document.period_month,
        detected_fields=[DetectableField(name) for name in document.detected_fields],
        size_bytes=document.size_bytes,
        mime=document.mime,
        storage_path=f"/documents/{document.id}/content",
        sha256=document.sha256,
        source=document.source,
        page_count=document.page_count,
        is_bundleable=document.is_bundleable,
        is_password_required=document.is_password_required,
        has_thumbnail=document.has_thumbnail,
        processing_state=document.processing_state,
        created_at=document.created_at,
    )
