import pytest
from sqlalchemy import select

from sheaf.models.events import Event


@pytest.fixture
async def contracts(owner, liam, priya):
    """A folder that Liam can view and Priya can edit."""
    folder = await owner.create_folder("Contracts")
    await owner.grant_role(liam, "view", folder)
    await owner.grant_role(priya, "edit", folder)
    return folder


@pytest.fixture
async def document(owner, contracts):
    html = "<p>Invoices are due <strong>45 days</strong> after delivery.</p>"
    return await owner.create_document("Supply agreement", html, contracts)


@pytest.fixture
def document_path(document):
    return f"/documents/{document['id']}"


@pytest.fixture
def add_comment(document_path):
    def post_comment(author, body="Is this right?", **fields):
        return author.post_json(f"{document_path}/comments", body=body, **fields)

    return post_comment


@pytest.fixture
def list_comments(document_path):
    async def get_comments(viewer):
        return (await viewer.get_json(f"{document_path}/comments"))["items"]

    return get_comments


@pytest.fixture
def request_approval(document_path):
    def post_request(requester, *approvers):
        approver_ids = [approver.id for approver in approvers]
        return requester.post_json(f"{document_path}/approvals", approverIds=approver_ids)

    return post_request


@pytest.fixture
def post_decision():
    def post_to_approval(approver, approval, decision="approve", **fields):
        return approver.post(f"/approvals/{approval['id']}/decisions", decision=decision, **fields)

    return post_to_approval


@pytest.fixture
def get_approval_status(owner, document_path):
    async def get_status():
        return (await owner.get_json(document_path))["approvalStatus"]

    return get_status


@pytest.fixture
def list_events(runtime):
    async def get_events(event_type):
        async with runtime.sessions() as session:
            statement = select(Event).where(Event.type == event_type).order_by(Event.id)
            return (await session.scalars(statement)).all()

    return get_events
