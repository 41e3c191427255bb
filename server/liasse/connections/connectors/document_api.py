"""The document API of docs/connectors.md, shared by the oauth and credentials connectors."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from typing import Annotated, Any

import httpx
import structlog
from pydantic import BaseModel, Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from liasse.connections.connectors.bearer import BearerClient
from liasse.connections.connectors.interface import (
    RemoteBankAccount,
    RemoteDocument,
    ResponseRejectedError,
)
from liasse.connections.connectors.transport import MAX_PAGE_COUNT, quote_segment
from liasse.documents.intake import MAX_FILE_SIZE_BYTES
from liasse.documents.taxonomy import DocType, Subtype

logger = structlog.get_logger()


def _drop_invalid_value(value: object, handler: ValidatorFunctionWrapHandler) -> Any:
    try:
        return handler(value)
    except ValidationError:
        return None


_LENIENT = WrapValidator(_drop_invalid_value)


class _Entry(BaseModel):
    id: str = Field(min_length=1, max_length=500, coerce_numbers_to_str=True)
    title: Annotated[str | None, _LENIENT] = None
    doc_type: Annotated[DocType | None, _LENIENT] = Field(None, alias="docType")
    subtype: Annotated[Subtype | None, _LENIENT] = None
    issued_at: Annotated[date | None, _LENIENT] = Field(None, alias="issuedAt")


class _DocumentPage(BaseModel):
    items: list[Annotated[_Entry | None, _LENIENT]]
    next_cursor: str | None = Field(None, alias="nextCursor")


@dataclass(frozen=True)
class DocumentApiSession:
    client: BearerClient
    api_url: str

    def list_documents(self) -> Iterator[RemoteDocument]:
        url = httpx.URL(f"{self.api_url}/documents")
        for _ in range(MAX_PAGE_COUNT):
            page = self.client.fetch_list(url).parse_body(_DocumentPage)
            for entry in page.items:
                if entry is None:
                    logger.warning("document_entry_invalid")
                else:
                    yield RemoteDocument(**dict(entry))
            if not page.next_cursor:
                return
            previous_url, url = url, url.copy_set_param("cursor", page.next_cursor)
            if url == previous_url:
                raise ResponseRejectedError("nextCursor repeats the request's cursor")
        raise ResponseRejectedError(f"document list exceeds {MAX_PAGE_COUNT} pages")

    def download_document(self, document: RemoteDocument) -> bytes:
        url = httpx.URL(f"{self.api_url}/documents/{quote_segment(document.id)}/content")
        return self.client.fetch_resource(url, MAX_FILE_SIZE_BYTES).get_content()

    def list_bank_accounts(self) -> list[RemoteBankAccount]:
        return []
