"""Routes that return a document's bytes."""

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from liasse.audit_log.models import AuditAction
from liasse.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser
from liasse.database.ownership import get_owned_record
from liasse.documents.models import Document
from liasse.documents.parsing import REQUEST_PARSER_TIMEOUT_SECONDS, convert_parser_errors
from liasse.documents.serialization import serialize_document
from liasse.documents.service import open_store, record_document_activity
from liasse.errors import ApiError, ErrorCode, NotFoundError
from liasse.pdf.derivation import derive_assets
from liasse.pdf.media_types import MediaType
from liasse.web.dependencies import CurrentTransaction
from liasse.web.downloads import BINARY_RESPONSE, build_content_disposition
from liasse.web.error_handling import NOT_FOUND_ERRORS, describe_errors

router = APIRouter(
    prefix="/documents/{document_id}",
    tags=["documents"],
    default_response_class=Response,
    responses={**BINARY_RESPONSE, **AUTHENTICATION_ERRORS, **NOT_FOUND_ERRORS},
)


@router.get("/content")
def get_document_content(
    transaction: CurrentTransaction, user: CurrentUser, document_id: str
) -> Response:
    """The original, byte for byte."""
    document = get_owned_record(transaction, user, Document, document_id)
    record_document_activity(transaction, user, AuditAction.DOCUMENT_DOWNLOADED, document)
    file_name = serialize_document(transaction.get_cipher(user), document).file_name
    return StreamingResponse(
        open_store(transaction, user).stream_file(document.storage_path),
        media_type=document.mime,
        headers={
            "Content-Disposition": build_content_disposition(file_name),
            "Content-Length": str(document.size_bytes),
        },
    )


@router.get(
    "/preview", responses=describe_errors(ErrorCode.PASSWORD_REQUIRED, ErrorCode.FILE_UNREADABLE)
)
def get_document_preview(
    transaction: CurrentTransaction, user: CurrentUser, document_id: str
) -> Response:
    """A PDF that opens without a password, whatever the original's format."""
    document = get_owned_record(transaction, user, Document, document_id)
    if document.is_password_required:
        raise ApiError(ErrorCode.PASSWORD_REQUIRED, "The document must be unlocked first.")
    record_document_activity(transaction, user, AuditAction.DOCUMENT_VIEWED, document)
    store = open_store(transaction, user)
    if document.has_rendition or document.mime is MediaType.PDF:
        chunks = store.stream_file(document.normalized_key)
        return StreamingResponse(chunks, media_type=MediaType.PDF)
    # An image that is opened before its job has run.
    with convert_parser_errors():
        assets = transaction.services.parser_pool.run_function(
            derive_assets,
            store.read_file(document.storage_path),
            timeout_seconds=REQUEST_PARSER_TIMEOUT_SECONDS,
        )
    return Response(assets.rendition, media_type=MediaType.PDF)


@router.get("/thumbnail")
def get_document_thumbnail(
    transaction: CurrentTransaction, user: CurrentUser, document_id: str
) -> Response:
    """A JPEG of the first page, once `hasThumbnail` is true."""
    document = get_owned_record(transaction, user, Document, document_id)
    if not document.has_thumbnail:
        raise NotFoundError("thumbnail")
    content = open_store(transaction, user).read_file(document.thumbnail_key)
    return Response(content, media_type=MediaType.JPEG)
