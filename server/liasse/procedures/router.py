from typing import Annotated

from fastapi import APIRouter, Query, Response

from liasse.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser, LockedUser
from liasse.database.ownership import get_owned_record
from liasse.errors import ErrorCode
from liasse.pdf.media_types import MediaType
from liasse.procedures import bundle_queue, queries, schemas, service
from liasse.procedures.models import Procedure
from liasse.web.dependencies import CurrentTransaction
from liasse.web.downloads import BINARY_RESPONSE
from liasse.web.error_handling import NOT_FOUND_ERRORS, describe_errors

router = APIRouter(tags=["procedures"], responses=AUTHENTICATION_ERRORS)

_EDIT_ERRORS = describe_errors(
    ErrorCode.NOT_FOUND, ErrorCode.CONFLICT, ErrorCode.DOCUMENT_FORBIDDEN
)


@router.get("/procedure-templates")
def list_procedure_templates(
    transaction: CurrentTransaction, user: CurrentUser
) -> schemas.ProcedureTemplatePage:
    return queries.list_templates(transaction, user)


@router.get("/procedures")
def list_procedures(
    transaction: CurrentTransaction,
    user: CurrentUser,
    is_closed: Annotated[bool | None, Query(alias="isClosed")] = None,
) -> schemas.ProcedurePage:
    """Open procedures, the most urgent first; then closed ones, the latest closed first."""
    return queries.list_procedures(transaction, user, is_closed)


@router.post("/procedures", status_code=201, responses=describe_errors(ErrorCode.CONFLICT))
def create_procedure(
    transaction: CurrentTransaction, user: LockedUser, body: schemas.ProcedureCreation
) -> schemas.Procedure:
    procedure = service.create_procedure(transaction, user, body)
    return queries.describe_procedure(transaction, user, procedure)


@router.get("/procedures/{procedure_id}", responses=NOT_FOUND_ERRORS)
def get_procedure(
    transaction: CurrentTransaction, user: CurrentUser, procedure_id: str
) -> schemas.Procedure:
    procedure = get_owned_record(transaction, user, Procedure, procedure_id)
    return queries.describe_procedure(transaction, user, procedure)


@router.patch("/procedures/{procedure_id}", responses=_EDIT_ERRORS)
def update_procedure(
    transaction: CurrentTransaction,
    user: LockedUser,
    procedure_id: str,
    body: schemas.ProcedureUpdate,
) -> schemas.Procedure:
    """A closed procedure takes only `label` and `isClosed`; any other edit is a `conflict`."""
    procedure = get_owned_record(transaction, user, Procedure, procedure_id)
    service.update_procedure(transaction, user, procedure, body)
    return queries.describe_procedure(transaction, user, procedure)


@router.delete("/procedures/{procedure_id}", status_code=204, responses=NOT_FOUND_ERRORS)
def delete_procedure(transaction: CurrentTransaction, user: LockedUser, procedure_id: str) -> None:
    """Its documents and its bundle stay in the safe."""
    procedure = get_owned_record(transaction, user, Procedure, procedure_id)
    service.delete_procedure(transaction, user, procedure)


@router.put("/procedures/{procedure_id}/requirements/{code}", responses=_EDIT_ERRORS)
def update_requirement(
    transaction: CurrentTransaction,
    user: LockedUser,
    procedure_id: str,
    code: str,
    body: schemas.RequirementChoice,
) -> schemas.Procedure:
    procedure = get_owned_record(transaction, user, Procedure, procedure_id)
    service.update_requirement(transaction, user, procedure, code, body)
    return queries.describe_procedure(transaction, user, procedure)


@router.post("/procedures/{procedure_id}/documents", responses=_EDIT_ERRORS)
def add_procedure_document(
    transaction: CurrentTransaction,
    user: LockedUser,
    procedure_id: str,
    body: schemas.ExtraDocument,
) -> schemas.Procedure:
    """Appends the document as an extra, unless the procedure already includes it."""
    procedure = get_owned_record(transaction, user, Procedure, procedure_id)
    service.add_document(transaction, user, procedure, body.doc_id)
    return queries.describe_procedure(transaction, user, procedure)


@router.get(
    "/procedures/{procedure_id}/letter",
    response_class=Response,
    responses={
        **BINARY_RESPONSE,
        **describe_errors(ErrorCode.NOT_FOUND, ErrorCode.PROCEDURE_NOT_READY),
    },
)
def get_procedure_letter(
    transaction: CurrentTransaction, user: CurrentUser, procedure_id: str
) -> Response:
    """The power of attorney letter alone, as a PDF dated today."""
    procedure = get_owned_record(transaction, user, Procedure, procedure_id)
    return Response(queries.build_letter(transaction, user, procedure), media_type=MediaType.PDF)


@router.post(
    "/procedures/{procedure_id}/bundle",
    status_code=202,
    responses=describe_errors(ErrorCode.NOT_FOUND, ErrorCode.PROCEDURE_NOT_READY),
)
def build_bundle(
    transaction: CurrentTransaction,
    user: LockedUser,
    procedure_id: str,
    body: schemas.BundleOptions | None = None,
) -> schemas.Procedure:
    """While a job is queued or running, returns that job and starts no other."""
    procedure = get_owned_record(transaction, user, Procedure, procedure_id)
    return bundle_queue.request_bundle(
        transaction, user, procedure, body or schemas.BundleOptions()
    )
