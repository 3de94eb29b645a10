import asyncio

from sqlalchemy import func, select, text

from sheaf.database import create_database_engine


async def test_pool_replaces_a_connection_that_the_server_closed(runtime):
    engine = create_database_engine(runtime.settings.database_url, pool_size=1)
    async with engine.connect() as connection:
        process_id = await connection.scalar(select(func.pg_backend_pid()))
        driver_connection = (await connection.get_raw_connection()).driver_connection
    closed_event = asyncio.Event()
    driver_connection.add_termination_listener(lambda _: closed_event.set())
    async with runtime.sessions() as session:
        await session.execute(text("SELECT pg_terminate_backend(:id)"), {"id": process_id})
    await asyncio.wait_for(closed_event.wait(), timeout=30)

    async with engine.connect() as connection:
        assert await connection.scalar(select(func.pg_backend_pid())) != process_id
    await engine.dispose()
