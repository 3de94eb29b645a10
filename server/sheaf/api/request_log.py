import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sheaf.observability import REQUEST_DURATION

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs and times each request by its route template; the URL can hold a token or a query."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        try:
            return await self.app(scope, receive, send_with_request_id)
        finally:
            duration_seconds = time.perf_counter() - started_at
            route = getattr(scope.get("route"), "path", "unmatched")
            REQUEST_DURATION.labels(scope["method"], route, status).observe(duration_seconds)
            logger.info(
                "request",
                method=scope["method"],
                route=route,
                status=status,
                duration_ms=round(duration_seconds * 1000, 1),
                client=(scope.get("client") or [None])[0],
            )
