"""Classifies a recipient's request by its headers."""

import re

from fastapi import Request

_PREVIEW_USER_AGENT = re.compile(
    r"(?<!cu)bot\b|preview|crawler|spider|facebookexternalhit|whatsapp|imageproxy|ms-office", re.I
)
_PREFETCH_HEADERS = ("sec-purpose", "purpose", "x-purpose")


def is_preview_request(request: Request) -> bool:
    return (
        request.method == "HEAD"
        or any(name in request.headers for name in _PREFETCH_HEADERS)
        or bool(_PREVIEW_USER_AGENT.search(request.headers.get("user-agent", "")))
    )


def is_browser_navigation(request: Request) -> bool:
    return request.headers.get("sec-fetch-mode") == "navigate"
