"""Routes that exist only under the dev entry point."""

from datetime import timedelta
from typing import Annotated, Literal
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from fastapi import APIRouter, Depends, Query, Response
from fastapi.responses import HTMLResponse
from pydantic import Field

from dev.seed.accounts import Login, Scenario, create_account
from dev.services import DevServices
from dev.specimens import SpecimenKind, encrypt_pdf, photograph_page, render_specimen
from dev.stand_ins.connectors.router import router as connectors_router
from dev.stand_ins.messages import RecordedMessage
from liasse.accounts.locking import lock_user
from liasse.auth.sessions import start_session
from liasse.clock import get_paris_date
from liasse.connections.unseen import build_digest
from liasse.database.transaction import begin_transaction
from liasse.languages import Language
from liasse.messaging.mail_layout import render_mail
from liasse.pdf.media_types import MediaType
from liasse.schemas import ApiModel, Page
from liasse.web.dependencies import PageLanguage, get_services
from liasse.web.pages import render_page

router = APIRouter(prefix="/dev", include_in_schema=False)
router.include_router(connectors_router)

CurrentDevServices = Annotated[DevServices, Depends(get_services)]


class ClockOffset(ApiModel):
    offset_seconds: float = Field(ge=-1e9, le=1e9)


class AccountRequest(ApiModel):
    scenario: Scenario = "empty"
    language: Language = Language.EN
    storage_used_bytes: int | None = None


class CreatedAccount(ApiModel):
    email: str
    password: str
    access_token: str


@router.get("/messages")
def list_messages(
    services: CurrentDevServices, recipient: str | None = None
) -> Page[RecordedMessage]:
    return Page(items=services.mail_sender.list_messages(recipient or None))


@router.get("/digest-mail")
def preview_digest_mail(language: PageLanguage) -> HTMLResponse:
    """Otherwise this e-mail is sent only an hour after a collection."""
    return HTMLResponse(render_mail("", language, build_digest(language, document_count=3)).html)


@router.get("/outage-page")
def preview_outage_page(language: PageLanguage) -> HTMLResponse:
    """Otherwise this page is served only while the database or the object store is down."""
    return render_page("web/templates/unavailable.html", language)


@router.get("/clock")
def get_clock_offset(services: CurrentDevServices) -> ClockOffset:
    return ClockOffset(offset_seconds=services.clock.get_offset().total_seconds())


@router.post("/clock")
def set_clock_offset(services: CurrentDevServices, body: ClockOffset) -> ClockOffset:
    services.clock.set_offset(timedelta(seconds=body.offset_seconds))
    return body


@router.post("/accounts", status_code=201)
def create_test_account(services: CurrentDevServices, body: AccountRequest) -> CreatedAccount:
    login = Login(
        scenario=body.scenario,
        email=f"camille.{uuid4().hex[:6]}@example.com",
        password=uuid4().hex,
        full_name="Camille Martin",
    )
    user_id = create_account(services, login, body.language)
    with begin_transaction(services) as transaction:
        user = lock_user(transaction, user_id)
        user.storage_used_bytes = body.storage_used_bytes or user.storage_used_bytes
        access_token = start_session(transaction, user).access_token
    return CreatedAccount(email=login.email, password=login.password, access_token=access_token)


@router.get("/specimens/{kind}")
def get_specimen(
    services: CurrentDevServices,
    kind: SpecimenKind,
    months_ago: Annotated[int, Query(alias="monthsAgo")] = 0,
    file_format: Annotated[Literal["pdf", "jpeg"], Query(alias="format")] = "pdf",
    padded_size_bytes: Annotated[int, Query(alias="paddedSizeBytes", le=100_000_000)] = 0,
    password: str | None = None,
) -> Response:
    issued_at = get_paris_date(services.clock.get_now()) - relativedelta(months=months_ago)
    content, media_type = render_specimen(kind, issued_at).content, MediaType.PDF
    if file_format == "jpeg":
        # pdfium is not thread-safe, and two requests at once would crash this process.
        content = services.parser_pool.run_function(photograph_page, content, months_ago)
        media_type = MediaType.JPEG
    elif password:
        content = encrypt_pdf(content, password)
    return Response(content.ljust(padded_size_bytes, b"\n"), media_type=media_type)
