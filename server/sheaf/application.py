import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from sheaf import api, pages
from sheaf.api import activity, documents, folders, search
from sheaf.api.cache_control import NoStoreMiddleware
from sheaf.api.error_handlers import register_error_handlers
from sheaf.api.request_limits import RequestLimitMiddleware
from sheaf.discovery import collect_attributes
from sheaf.runtime import Runtime
from sheaf.schemas.common import ErrorResponse
from sheaf.services.realtime.listener import open_listener

# Young collections stay near 1 ms, and a full one is rare.
GC_THRESHOLDS = (2_000, 20, 100)


def tune_garbage_collector() -> None:
    """With the defaults, one fan-out causes a full collection that walks every imported module."""
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    tune_garbage_collector()
    async with open_listener(app.state.runtime) as app.state.listener:
        yield
    await app.state.runtime.engine.dispose()


def create_routed_app() -> FastAPI:
    """The routes without a runtime, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Sheaf",
        version="1.2.0",
        lifespan=manage_lifespan,
        # The built-in documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused"}},
    )
    routers = collect_attributes(api, "router") + collect_attributes(pages, "router")
    # Routes are matched in order, so the most requested ones come first.
    first_routers = [search.router, folders.router, documents.router, activity.router]
    for router in first_routers + [router for router in routers if router not in first_routers]:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(RequestLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    return app


def create_app(runtime: Runtime) -> FastAPI:
    app = create_routed_app()
    app.state.runtime = runtime
    return app
