from enum import Enum, auto
from functools import partial

from fastapi import Response

from liasse.database.transaction import Transaction
from liasse.languages import Language
from liasse.shares.formatting import format_expiry, format_headline, format_size, get_sender_name
from liasse.shares.recipient.access import Visit
from liasse.shares.recipient.files import list_shared_files
from liasse.web.pages import render_page


class CodeFormState(Enum):
    PROMPT = auto()
    REQUIRED = auto()
    WRONG = auto()
    MALFORMED = auto()


_STATUS_CODE_BY_STATE = {
    CodeFormState.PROMPT: 200,
    CodeFormState.REQUIRED: 403,
    CodeFormState.WRONG: 403,
    CodeFormState.MALFORMED: 422,
}


def render_code_form(visit: Visit, language: Language, state: CodeFormState) -> Response:
    return render_page(
        "shares/templates/code_form.html",
        language,
        _STATUS_CODE_BY_STATE[state],
        visit=visit,
        is_wrong=state is CodeFormState.WRONG,
        is_malformed=state is CodeFormState.MALFORMED,
    )


def render_file_list(transaction: Transaction, visit: Visit, language: Language) -> Response:
    files = list_shared_files(transaction, visit)
    return render_page(
        f"shares/templates/{'single_file' if len(files) == 1 else 'file_list'}.html",
        language,
        share_path=visit.path,
        files=files,
        headline=format_headline(language, get_sender_name(transaction, visit.owner), len(files)),
        expiry=format_expiry(language, visit.share.expires_at),
        format_size=partial(format_size, language),
    )


def render_unavailable_share(language: Language) -> Response:
    return render_page("shares/templates/share_unavailable.html", language, 410)


def render_unavailable_file(share_path: str, language: Language) -> Response:
    return render_page(
        "shares/templates/file_unavailable.html", language, 404, share_path=share_path
    )
