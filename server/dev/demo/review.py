from typing import Any

from dev.api_user import Json, parse_response
from dev.demo.state import Demo


async def add_comment(demo: Demo, author: str, title: str, body: str, **fields: Any) -> Json:
    path = f"/documents/{demo.documents[title]['id']}/comments"
    return await demo.people[author].post_json(path, body=body, **fields)


async def request_approval(demo: Demo, requester: str, title: str, *approvers: str) -> Json:
    return await demo.people[requester].post_json(
        f"/documents/{demo.documents[title]['id']}/approvals",
        approverIds=[demo.people[approver].id for approver in approvers],
    )


async def record_decision(
    demo: Demo, approver: str, approval: Json, decision: str, comment: str | None = None
) -> None:
    path = f"/approvals/{approval['id']}/decisions"
    await demo.people[approver].post_json(path, decision=decision, comment=comment)


async def add_supply_agreement_review(demo: Demo) -> None:
    title = "Supply agreement 2027"
    with demo.travel_back(days=6):
        question = "Northwind asked whether we still receive goods in Antwerp."
        resolved = await add_comment(
            demo, "priya", title, question, anchorText="Antwerp warehouse", versionNumber=4
        )
    with demo.travel_back(days=3.9):
        answer = "We don’t. It says Rotterdam now."
        await add_comment(demo, "liam", title, answer, parentId=resolved["id"], versionNumber=5)
        path = f"/comments/{resolved['id']}/resolution"
        parse_response(await demo.people["liam"].put(path, resolution="resolved"))
    with demo.travel_back(hours=1.1):
        approval = await request_approval(demo, "priya", title, "noah", "maya")
    with demo.travel_back(hours=1):
        await add_comment(
            demo,
            "liam",
            title,
            "Finance can’t go above 40 for this supplier.",
            anchorText="45 days after delivery",
            suggestedText="40 days after delivery",
        )
    with demo.travel_back(hours=0.9):
        await record_decision(demo, "noah", approval, "approve")


async def add_demo_data(demo: Demo) -> None:
    with demo.travel_back(days=2.5):
        approval = await request_approval(demo, "priya", "NDA, mutual", "liam")
    with demo.travel_back(days=2.2):
        await record_decision(demo, "liam", approval, "approve")
    with demo.travel_back(days=2):
        approval = await request_approval(demo, "elena", "Remote work policy", "maya", "liam")
    with demo.travel_back(days=1.8):
        reason = "Please say who pays for home office equipment."
        await record_decision(demo, "liam", approval, "changes", reason)
    with demo.travel_back(hours=5):
        remark = "These payment terms differ from the contract."
        await add_comment(demo, "noah", "Price list", remark)
    with demo.travel_back(hours=1.5):
        question = "@Maya Chen can we move the audit fee to March?"
        maya_id = demo.people["maya"].id
        await add_comment(demo, "noah", "Q1 budget", question, mentionedMemberIds=[maya_id])
    await add_supply_agreement_review(demo)
