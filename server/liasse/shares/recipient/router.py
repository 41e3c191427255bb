"""The routes that a share's link opens. They answer in HTML, refusals included."""

from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import RedirectResponse, StreamingResponse

from liasse.audit_log.models import AuditAction
from liasse.audit_log.service import record_activity
from liasse.database.transaction import Transaction
from liasse.pdf.media_types import MediaType
from liasse.shares.activity import record_share_activity
from liasse.shares.credentials import normalize_code
from liasse.shares.formatting import get_sender_name
from liasse.shares.recipient import pages
from liasse.shares.recipient.access import check_code
from liasse.shares.recipient.archive import stream_archive
from liasse.shares.recipient.dependencies import (
    CurrentVisit,
    RecipientRoute,
    UnlockedVisit,
    count_view,
    get_unlocked_visit,
)
from liasse.shares.recipient.files import SharedFile, get_shared_file, list_shared_files
from liasse.shares.recipient.pages import CodeFormState
from liasse.shares.recipient.request_kinds import is_browser_navigation, is_preview_request
from liasse.web.dependencies import (
    CurrentServices,
    CurrentTransaction,
    PageLanguage,
    run_in_transaction,
)
from liasse.web.downloads import build_content_disposition, build_file_name

router = APIRouter(prefix="/s/{link_id}", route_class=RecipientRoute, include_in_schema=False)

_READ_METHODS = ["GET", "HEAD"]
# Browsers show a PDF or an image in a page of their own, which embeds it and has inline styles.
_FILE_SECURITY_POLICY = (
    "default-src 'none'; object-src 'self'; img-src 'self'; style-src 'unsafe-inline'; "
    "frame-ancestors 'none'"
)


@router.api_route("", methods=_READ_METHODS)
def show_share(
    transaction: CurrentTransaction, request: Request, language: PageLanguage, visit: CurrentVisit
) -> Response:
    if visit.is_code_required:
        return pages.render_code_form(visit, language, CodeFormState.PROMPT)
    if not is_preview_request(request):
        count_view(transaction, request, visit)
    return pages.render_file_list(transaction, visit, language)


@router.get("/unlock")
def redirect_to_share(visit: CurrentVisit) -> Response:
    """The address bar shows this path after a wrong code, and a browser may reopen it."""
    return RedirectResponse(visit.path, 303)


@router.post("/unlock")
def unlock_share(
    transaction: CurrentTransaction,
    request: Request,
    language: PageLanguage,
    visit: CurrentVisit,
    code: Annotated[str, Form()] = "",
) -> Response:
    if visit.share.code_hash:
        try:
            code = normalize_code(code)
        except ValueError:
            return pages.render_code_form(visit, language, CodeFormState.MALFORMED)
        if not check_code(transaction, visit, code):
            if visit.remaining_attempt_count == 0:
                return pages.render_unavailable_share(language)
            return pages.render_code_form(visit, language, CodeFormState.WRONG)
    count_view(transaction, request, visit)
    if is_browser_navigation(request):
        # Without the redirect, Back from a file would ask to submit the form again.
        return RedirectResponse(visit.path, 303)
    return pages.render_file_list(transaction, visit, language)


@router.api_route("/files/{document_id}/download", methods=_READ_METHODS)
@router.api_route("/files/{document_id}", methods=_READ_METHODS)
async def send_file(
    services: CurrentServices,
    request: Request,
    language: PageLanguage,
    link_id: str,
    document_id: str,
) -> Response:
    is_head = request.method == "HEAD"

    def authorize_file(transaction: Transaction) -> SharedFile:
        visit = get_unlocked_visit(transaction, request, language, link_id)
        file = get_shared_file(transaction, visit, document_id)
        if not is_preview_request(request):
            count_view(transaction, request, visit)
        if not is_head:
            action = AuditAction.SHARE_DOWNLOADED
            record_activity(transaction, visit.owner, action, visit.share.id, file.title)
        return file

    # The transaction ends before a photo is parsed.
    file = await run_in_transaction(request, authorize_file)
    is_inline = not request.url.path.endswith("/download")
    headers = {
        "Content-Disposition": build_content_disposition(file.name, is_inline=is_inline),
        "Content-Security-Policy": _FILE_SECURITY_POLICY,
    }
    chunks = () if is_head else await run_in_threadpool(file.open_content, services.parser_pool)
    return StreamingResponse(chunks, headers=headers, media_type=file.media_type)


@router.get("/thumbnails/{document_id}")
def send_thumbnail(
    transaction: CurrentTransaction, visit: UnlockedVisit, document_id: str
) -> Response:
    chunks = get_shared_file(transaction, visit, document_id).open_thumbnail()
    return StreamingResponse(chunks, media_type=MediaType.JPEG)


@router.api_route("/archive.zip", methods=_READ_METHODS)
def send_archive(
    transaction: CurrentTransaction, request: Request, language: PageLanguage, visit: UnlockedVisit
) -> Response:
    if not is_preview_request(request):
        count_view(transaction, request, visit)
    files = []
    if request.method != "HEAD":
        record_share_activity(transaction, visit.owner, AuditAction.SHARE_DOWNLOADED, visit.share)
        files = list_shared_files(transaction, visit)
    file_name = build_file_name(f"Documents - {get_sender_name(transaction, visit.owner)}", ".zip")
    return StreamingResponse(
        stream_archive(files, transaction.services.parser_pool, language, visit.share.created_at),
        headers={"Content-Disposition": build_content_disposition(file_name)},
        media_type="application/zip",
    )
