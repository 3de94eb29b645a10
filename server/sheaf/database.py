from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str, pool_size: int = 10) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=pool_size,
        max_overflow=pool_size,
        pool_pre_ping=True,
        # Parameters hold document text, which must stay out of exception messages and logs.
        hide_parameters=True,
        # JIT compilation takes longer than any of the product's queries.
        connect_args={"server_settings": {"jit": "off"}, "timeout": CONNECT_TIMEOUT_SECONDS},
    )
