import pytest


@pytest.fixture
async def admin(owner, liam):
    """Liam, whom the Owner made an admin."""
    await owner.grant_role(liam, "manage", {"id": owner.root_id})
    return liam


@pytest.fixture
async def contracts(owner):
    return await owner.create_folder("Contracts")


@pytest.fixture
async def partner(owner, contracts):
    return await owner.add_partner("Nora Lind", contracts)
