"""The API application. Run it as `uvicorn --factory ronda.app:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

import ronda.models  # noqa: F401  Foreign keys resolve only when every table is registered.
from ronda.accounts.router import router as accounts_router
from ronda.billing.router import router as billing_router
from ronda.body_limit import BodyLimitMiddleware
from ronda.companies.router import router as companies_router
from ronda.error_handlers import ERROR_RESPONSES, register_error_handlers
from ronda.exports.router import router as exports_router
from ronda.forms.router import router as forms_router
from ronda.health import router as health_router
from ronda.imports.router import router as imports_router
from ronda.jobs.router import router as jobs_router
from ronda.jobs.schemas import PDF_MEDIA_TYPE, WORKBOOK_MEDIA_TYPE
from ronda.logs import RequestLogMiddleware, configure_logging
from ronda.media.router import router as media_router
from ronda.members.router import router as members_router
from ronda.reports.router import router as reports_router
from ronda.settings import get_settings
from ronda.sync.events import CounterPoller
from ronda.sync.router import router as sync_router

# A request is matched against each router in turn, so the busiest come first.
ROUTERS = (
    sync_router,
    media_router,
    accounts_router,
    companies_router,
    members_router,
    billing_router,
    forms_router,
    health_router,
    reports_router,
    exports_router,
    jobs_router,
    imports_router,
)

# Starlette's defaults cover event streams and images.
GZIP_EXCLUDED_CONTENT_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, PDF_MEDIA_TYPE, WORKBOOK_MEDIA_TYPE)


@asynccontextmanager
async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
    configure_logging()
    # Invalid settings must stop the process at start-up, not fail its first request.
    get_settings()
    yield


def create_app() -> FastAPI:
    app = FastAPI(
        title="Ronda",
        version=version("ronda"),
        lifespan=lifespan,
        responses=ERROR_RESPONSES,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        # Otherwise each request looks for OpenTelemetry providers, of which Ronda installs none.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.counter_poller = CounterPoller()
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        GZipMiddleware,
        minimum_size=1400,
        compresslevel=1,
        exclude_content_types=GZIP_EXCLUDED_CONTENT_TYPES,
    )
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
