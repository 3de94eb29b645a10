from uuid import uuid4

from sqlalchemy import text

from sheaf.services.search.posting_lists import LOAD_TERMS_STATEMENT
from sheaf.services.sql_expressions import PLANNER_SETTINGS_STATEMENT


async def test_posting_key_covers_the_ranking_columns(runtime):
    # Alembic neither generates nor compares the INCLUDE of a primary key.
    statement = text("SELECT indexdef FROM pg_indexes WHERE indexname = 'pending_posting_pkey'")
    async with runtime.sessions() as session:
        assert (await session.scalar(statement)).endswith("INCLUDE (neighbors, weight)")


async def test_plan_made_for_empty_tables_uses_their_indexes(runtime):
    async with runtime.engine.execution_options(
        isolation_level="AUTOCOMMIT"
    ).connect() as connection:
        await connection.execute(text("VACUUM ANALYZE pending_posting, packed_posting_list"))
    async with runtime.sessions() as session:
        await session.execute(PLANNER_SETTINGS_STATEMENT)
        parameters = {"company_id": uuid4(), "terms": ["budget"]}
        plan = await session.scalars(text(f"EXPLAIN {LOAD_TERMS_STATEMENT.text}"), parameters)
    assert [line for line in plan if "Seq Scan" in line] == []
