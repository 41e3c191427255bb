from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute

from liasse.database.transaction import Transaction
from liasse.shares.credentials import build_access_token, build_share_path
from liasse.shares.recipient import pages
from liasse.shares.recipient.access import ShareUnavailableError, Visit, record_view, start_visit
from liasse.shares.recipient.files import FileUnavailableError
from liasse.shares.recipient.pages import CodeFormState
from liasse.web.dependencies import CurrentTransaction, PageLanguage, get_page_language

COOKIE_NAME = "share_access"


class CodeRequiredError(Exception):
    """Holds the rendered form, as the rollback expires the share's attributes."""

    def __init__(self, response: Response) -> None:
        self.response = response


class RecipientRoute(APIRoute):
    """Renders each refusal as a page, and sets the cookie that `count_view` issued."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_route = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            language = await get_page_language(request)
            path = build_share_path(request.path_params["link_id"])
            try:
                response = await call_route(request)
            except ShareUnavailableError:
                return pages.render_unavailable_share(language)
            except CodeRequiredError as error:
                return error.response
            except FileUnavailableError:
                return pages.render_unavailable_file(path, language)
            if access_token := getattr(request.state, "issued_access_token", None):
                is_https = request.app.state.services.public_url.startswith("https:")
                response.set_cookie(
                    COOKIE_NAME, access_token, path=path, secure=is_https, httponly=True
                )
            return response

        return handle_request


def get_visit(transaction: CurrentTransaction, request: Request, link_id: str) -> Visit:
    return start_visit(transaction, link_id, request.cookies.get(COOKIE_NAME, ""))


def get_unlocked_visit(
    transaction: CurrentTransaction, request: Request, language: PageLanguage, link_id: str
) -> Visit:
    visit = get_visit(transaction, request, link_id)
    if visit.is_code_required:
        raise CodeRequiredError(pages.render_code_form(visit, language, CodeFormState.REQUIRED))
    return visit


def count_view(transaction: Transaction, request: Request, visit: Visit) -> None:
    """Count one view per browser session. The cookie that marks it also stands for the code."""
    if not visit.has_cookie:
        record_view(transaction, visit)
        request.state.issued_access_token = build_access_token(transaction.services, visit.share)


CurrentVisit = Annotated[Visit, Depends(get_visit)]
UnlockedVisit = Annotated[Visit, Depends(get_unlocked_visit)]
