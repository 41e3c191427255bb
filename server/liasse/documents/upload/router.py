import asyncio
from functools import partial
from typing import Any

from fastapi import APIRouter, Request, Response

from liasse.accounts.models import User
from liasse.auth.dependencies import AccessToken, get_current_user
from liasse.database.transaction import Transaction
from liasse.documents.intake import store_document
from liasse.documents.schemas import Document, UploadFields
from liasse.documents.serialization import serialize_document
from liasse.documents.upload.multipart import Part, receive_parts
from liasse.documents.upload.service import build_incoming_file
from liasse.errors import ErrorCode, NotFoundError
from liasse.pdf.errors import RejectionReason
from liasse.web.dependencies import run_in_transaction
from liasse.web.error_handling import describe_errors

router = APIRouter(tags=["documents"])

_LARGE_UPLOAD_SIZE_BYTES = 5_000_000
_UPLOAD_ERRORS = describe_errors(
    ErrorCode.UNAUTHORIZED,
    ErrorCode.NOT_FOUND,
    ErrorCode.CONFLICT,
    ErrorCode.QUOTA_STORAGE,
    ErrorCode.FILE_TOO_LARGE,
    ErrorCode.CHECKSUM_MISMATCH,
    *(ErrorCode(reason.value) for reason in RejectionReason),
)


class UploadSemaphores:
    """Bounds the memory of one process: a file is whole in memory while it is being stored."""

    def __init__(self) -> None:
        self._small = asyncio.Semaphore(6)
        self._large = asyncio.Semaphore(2)

    def select_semaphore(self, parts: list[Part]) -> asyncio.Semaphore:
        is_large = sum(part.size_bytes for part in parts) > _LARGE_UPLOAD_SIZE_BYTES
        return self._large if is_large else self._small


def _describe_request_body() -> dict[str, Any]:
    schema = UploadFields.model_json_schema(ref_template="#/components/schemas/{model}")
    file_schema = {"type": "array", "items": {"type": "string", "format": "binary"}}
    properties = {"file": file_schema, **schema["properties"]}
    body_schema = {"type": "object", "required": ["file"], "properties": properties}
    return {"required": True, "content": {"multipart/form-data": {"schema": body_schema}}}


@router.post(
    "/documents",
    status_code=201,
    responses={200: {"model": Document, "description": "A duplicate"}, **_UPLOAD_ERRORS},
    openapi_extra={"requestBody": _describe_request_body()},
)
async def upload_document(
    request: Request, response: Response, access_token: AccessToken
) -> Document:
    """Store one file, or with `source=scan` one PDF made of the `file` parts, 50 MB in all."""
    # Authenticated once, before the body: the token may expire during a slow upload.
    user = await run_in_transaction(request, partial(get_current_user, access_token=access_token))

    async with receive_parts(request) as parts:

        def store_upload(transaction: Transaction) -> Document:
            owner = transaction.session.get(User, user.id)
            if owner is None:
                raise NotFoundError("account")
            file = build_incoming_file(transaction, parts)
            document, is_new = store_document(transaction, owner, file)
            response.status_code = 201 if is_new else 200
            return serialize_document(transaction.get_cipher(owner), document)

        async with request.app.state.upload_semaphores.select_semaphore(parts):
            return await run_in_transaction(request, store_upload)
