from typing import Annotated

from fastapi import APIRouter, Query

from liasse.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser, LockedUser
from liasse.database.ownership import get_owned_record
from liasse.documents import changes, intake, schemas, service
from liasse.documents.models import Document
from liasse.documents.serialization import serialize_document
from liasse.errors import ErrorCode
from liasse.web.dependencies import CurrentTransaction
from liasse.web.error_handling import NOT_FOUND_ERRORS, describe_errors

router = APIRouter(tags=["documents"], responses=AUTHENTICATION_ERRORS)

PageSize = Annotated[int, Query(ge=1, le=1000)]


@router.get("/documents")
def list_documents(
    transaction: CurrentTransaction,
    user: CurrentUser,
    cursor: str | None = None,
    limit: PageSize = 100,
) -> schemas.DocumentPage:
    """Most recently added first."""
    return service.list_documents(transaction, user, cursor, limit)


@router.get("/document-changes", responses=describe_errors(ErrorCode.CONFLICT))
def list_document_changes(
    transaction: CurrentTransaction,
    user: CurrentUser,
    since_revision: Annotated[int, Query(alias="sinceRevision", ge=0)] = 0,
    limit: PageSize = 250,
) -> schemas.DocumentChanges:
    """On `conflict`, drop the cached documents and start again from revision 0."""
    return changes.list_changes(transaction, user, since_revision, limit)


@router.get("/documents/{document_id}", responses=NOT_FOUND_ERRORS)
def get_document(
    transaction: CurrentTransaction, user: CurrentUser, document_id: str
) -> schemas.Document:
    document = get_owned_record(transaction, user, Document, document_id)
    return serialize_document(transaction.get_cipher(user), document)


@router.patch("/documents/{document_id}", responses=NOT_FOUND_ERRORS)
def update_document(
    transaction: CurrentTransaction,
    user: LockedUser,
    document_id: str,
    body: schemas.DocumentUpdate,
) -> schemas.Document:
    document = get_owned_record(transaction, user, Document, document_id)
    service.update_document(transaction, user, document, body)
    return serialize_document(transaction.get_cipher(user), document)


@router.delete("/documents/{document_id}", status_code=204, responses=NOT_FOUND_ERRORS)
def delete_document(transaction: CurrentTransaction, user: LockedUser, document_id: str) -> None:
    document = get_owned_record(transaction, user, Document, document_id)
    service.delete_document(transaction, user, document)


@router.post(
    "/documents/{document_id}/unlock",
    responses=describe_errors(ErrorCode.NOT_FOUND, ErrorCode.PASSWORD_INCORRECT),
)
def unlock_document(
    transaction: CurrentTransaction,
    user: LockedUser,
    document_id: str,
    body: schemas.DocumentUnlock,
) -> schemas.Document:
    """For a collected document with `isPasswordRequired`."""
    document = get_owned_record(transaction, user, Document, document_id)
    intake.unlock_document(transaction, user, document, body.password)
    return serialize_document(transaction.get_cipher(user), document)
