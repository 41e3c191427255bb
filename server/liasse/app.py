import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from fastapi import APIRouter, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel

from liasse.accounts.router import router as accounts_router
from liasse.audit_log.router import router as audit_log_router
from liasse.auth.pages import router as auth_pages_router
from liasse.auth.router import router as auth_router
from liasse.billing.router import router as billing_router
from liasse.connections.router import router as connections_router
from liasse.database.engine import POOL_SIZE
from liasse.documents.file_router import router as document_files_router
from liasse.documents.router import router as documents_router
from liasse.documents.upload.router import UploadSemaphores
from liasse.documents.upload.router import router as upload_router
from liasse.events.hub import EventHub
from liasse.events.router import router as events_router
from liasse.procedures.router import router as procedures_router
from liasse.services import Services
from liasse.shares.recipient.router import router as share_recipient_router
from liasse.shares.router import router as shares_router
from liasse.tasks.router import router as tasks_router
from liasse.web.error_handling import register_error_handlers
from liasse.web.health import router as health_router
from liasse.web.middleware import BodyLimitMiddleware, RequestContextMiddleware

_ROUTERS: tuple[APIRouter, ...] = (
    health_router,
    auth_router,
    auth_pages_router,
    accounts_router,
    audit_log_router,
    billing_router,
    upload_router,
    documents_router,
    document_files_router,
    procedures_router,
    tasks_router,
    shares_router,
    share_recipient_router,
    connections_router,
    events_router,
)


def create_api() -> FastAPI:
    """Return the routes without their services, which is enough to export the OpenAPI file."""
    app = FastAPI(
        title="Liasse",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # FastAPI's documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        GZipMiddleware,
        minimum_size=2000,
        compresslevel=1,
        # Files are already compressed, and a page's compressed size could reveal its token.
        exclude_content_types=("application/pdf", "application/zip", "image/*", "text/html"),
    )
    app.add_middleware(RequestContextMiddleware)
    for router in _ROUTERS:
        app.include_router(router)
    app.mount("/assets", StaticFiles(directory=Path(__file__).parent / "assets"))
    return app


def create_app(services: Services) -> FastAPI:
    app = create_api()
    app.state.services = services
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.transaction_semaphore = asyncio.Semaphore(POOL_SIZE)
    app.state.upload_semaphores = UploadSemaphores()
    app.state.event_hub = EventHub()
    with app.state.services.event_bus.subscribe_listener(app.state.event_hub.dispatch_event):
        yield
