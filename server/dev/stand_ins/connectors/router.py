"""The stand-in provider's consent page, and the route that changes its behavior."""

from pathlib import Path
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse
from jinja2 import Template

from dev.services import DevServices
from dev.stand_ins.connectors.behaviors import Behavior, ProviderSettings
from liasse.connections.consent import REDIRECT_PATH
from liasse.connections.service import get_organization
from liasse.schemas import RecordId
from liasse.web.dependencies import PageLanguage, get_services

router = APIRouter()

_CONSENT_PAGE = Template(
    Path(__file__).with_name("consent.html").read_text(encoding="utf-8"), autoescape=True
)


@router.get("/consent/{org_id}")
def show_consent_page(
    services: Annotated[DevServices, Depends(get_services)],
    language: PageLanguage,
    org_id: str,
    state: str,
) -> HTMLResponse:
    redirect_url = f"{services.public_url}{REDIRECT_PATH}?{urlencode({'state': state})}"
    return HTMLResponse(
        _CONSENT_PAGE.render(
            language=language,
            select_text=language.select_text,
            organization=get_organization(org_id),
            is_bank=services.connectors.is_bank(org_id),
            allow_url=f"{redirect_url}&code={Behavior.NORMAL}",
            deny_url=f"{redirect_url}&error=access_denied",
        )
    )


@router.put("/connections/{connection_id}/provider")
def set_provider_settings(
    services: Annotated[DevServices, Depends(get_services)],
    connection_id: RecordId,
    body: ProviderSettings,
) -> ProviderSettings:
    services.provider_settings.write_settings(connection_id, body)
    return body
