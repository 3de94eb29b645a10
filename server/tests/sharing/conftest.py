import pytest

from dev.share_recipient import create_share, open_share


@pytest.fixture
async def folder(owner):
    return await owner.create_folder("Contracts")


@pytest.fixture
async def document(owner, folder):
    return await owner.create_document("Framework contract", "<p>Net 30 days</p>", folder)


@pytest.fixture
async def share(owner, document):
    """The Owner's share of `document`, for one device and seven days."""
    return await create_share(owner, document)


@pytest.fixture
async def recipient(client, share):
    """The device that has used the only opener of `share`."""
    return await open_share(client, share)


@pytest.fixture
def get_tracking(owner):
    return lambda share: owner.get_json(f"/shares/{share['id']}")
