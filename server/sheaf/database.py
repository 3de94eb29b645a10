from typing import Any

from sqlalchemy import event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5
# Both hold every statement of the routes. With the defaults of 100 and 500, varied requests evict
# each other's, which are then compiled, prepared and planned again.
PREPARED_STATEMENT_CACHE_SIZE = 600
COMPILED_STATEMENT_CACHE_SIZE = 1200
SERVER_SETTINGS = {
    # JIT compilation takes longer than any of the product's queries.
    "jit": "off",
    # Stops a firewall from dropping an idle pooled connection without closing it.
    "tcp_keepalives_idle": "60",
}


def create_database_engine(database_url: str, pool_size: int = 20) -> AsyncEngine:
    engine = create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=pool_size,
        # A connection that closes after a burst loses its plans, which the next burst makes again.
        max_overflow=0,
        pool_use_lifo=True,
        # Parameters hold document text, which must stay out of exception messages and logs.
        hide_parameters=True,
        query_cache_size=COMPILED_STATEMENT_CACHE_SIZE,
        connect_args={
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
            "server_settings": SERVER_SETTINGS,
            "timeout": CONNECT_TIMEOUT_SECONDS,
        },
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def _reject_closed_connection(connection: Any, *_: Any) -> None:
    """Makes the pool reconnect. asyncpg sees a close without the round trips of `pool_pre_ping`."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError("The server closed the pooled connection")
