from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.activity import grant_quietly


@pytest.fixture
def clock():
    """Frozen at noon UTC on Monday 1 March 2027. List it before the members that a test uses."""
    with time_machine.travel(datetime(2027, 3, 1, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
async def policies(owner):
    return await owner.create_folder("Policies")


@pytest.fixture
async def policy(owner, policies):
    return await owner.create_document("Travel policy", "<p>Book early</p>", policies)


@pytest.fixture
async def liam_grant(owner, liam, policies):
    return await grant_quietly(owner, liam, "edit", policies)


@pytest.fixture
def follower(liam, liam_grant):
    """Liam, who can edit in Policies and has no rule yet."""
    return liam


@pytest.fixture
async def editor(owner, priya, policies):
    """Priya, who can edit in Policies."""
    await grant_quietly(owner, priya, "edit", policies)
    return priya
