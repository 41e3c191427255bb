from fastapi.responses import HTMLResponse

from liasse.languages import Language
from liasse.templating import render_template

_CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)


def render_page(
    template_path: str, language: Language, status_code: int = 200, **context: object
) -> HTMLResponse:
    return HTMLResponse(
        render_template(template_path, language, **context),
        status_code,
        {"Content-Security-Policy": _CONTENT_SECURITY_POLICY, "Content-Language": language},
    )
