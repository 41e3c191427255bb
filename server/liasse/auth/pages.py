"""The pages that e-mailed links open."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from liasse.auth import service
from liasse.auth.link_tokens import find_token
from liasse.auth.models import TokenPurpose
from liasse.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from liasse.errors import ApiError
from liasse.languages import Language
from liasse.web.dependencies import CurrentTransaction, PageLanguage
from liasse.web.pages import render_page

router = APIRouter(prefix="/auth", include_in_schema=False)


def _render_expired_link(language: Language) -> HTMLResponse:
    return render_page("auth/templates/link_expired.html", language, 410)


def _render_reset_form(language: Language, token: str, *, is_invalid: bool) -> HTMLResponse:
    return render_page(
        "auth/templates/reset_form.html",
        language,
        422 if is_invalid else 200,
        token=token,
        is_invalid=is_invalid,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
    )


@router.get("/verify")
def show_verification(
    transaction: CurrentTransaction, language: PageLanguage, token: str = ""
) -> HTMLResponse:
    try:
        service.verify_email(transaction, token)
    except ApiError:
        return _render_expired_link(language)
    return render_page("auth/templates/verified.html", language)


@router.get("/reset-password")
def show_reset_form(
    transaction: CurrentTransaction, language: PageLanguage, token: str = ""
) -> HTMLResponse:
    try:
        find_token(transaction, token, TokenPurpose.RESET_PASSWORD)
    except ApiError:
        return _render_expired_link(language)
    return _render_reset_form(language, token, is_invalid=False)


@router.post("/reset-password")
def submit_reset_form(
    transaction: CurrentTransaction,
    language: PageLanguage,
    token: Annotated[str, Form()] = "",
    password: Annotated[str, Form()] = "",
) -> HTMLResponse:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        return _render_reset_form(language, token, is_invalid=True)
    try:
        service.reset_password(transaction, token, password)
    except ApiError:
        return _render_expired_link(language)
    return render_page("auth/templates/password_changed.html", language)
