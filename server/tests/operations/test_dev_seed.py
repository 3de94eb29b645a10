from contextlib import suppress

import pytest
from sqlalchemy import select

from dev import prepare
from dev.api_user import ApiUser
from sheaf.models.companies import Company


@pytest.fixture
def run_seed(runtime, client, monkeypatch):
    """Runs a seed that creates one company, and then raises `error` if one is given."""

    async def seed_company(name, error=None):
        async def seed_demo(_settings):
            user = await ApiUser.sign_in(runtime, client, "maya@example.com")
            await user.create_company(name, "Maya Chen")
            if error:
                raise error

        monkeypatch.setattr(prepare, "seed_demo", seed_demo)
        with suppress(InterruptedError):
            await prepare.seed_empty_database(runtime.settings)

    return seed_company


async def list_company_names(runtime):
    async with runtime.sessions() as session:
        return list(await session.scalars(select(Company.name)))


async def test_failed_seed_is_replaced_by_the_next_run(runtime, run_seed):
    await run_seed("Partial", InterruptedError)
    await run_seed("Complete")
    assert await list_company_names(runtime) == ["Complete"]


async def test_finished_seed_is_kept(runtime, run_seed):
    await run_seed("First")
    await run_seed("Second")
    assert await list_company_names(runtime) == ["First"]


async def test_database_with_a_company_is_not_seeded(runtime, owner, run_seed):
    await run_seed("Demo")
    assert await list_company_names(runtime) == ["Acme Trial"]
