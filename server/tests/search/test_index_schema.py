from sqlalchemy import text


async def test_posting_key_covers_the_ranking_columns(runtime):
    # Alembic neither generates nor compares the INCLUDE of a primary key.
    statement = text("SELECT indexdef FROM pg_indexes WHERE indexname = 'pending_posting_pkey'")
    async with runtime.sessions() as session:
        assert (await session.scalar(statement)).endswith("INCLUDE (neighbors, weight)")
