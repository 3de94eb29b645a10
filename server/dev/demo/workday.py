"""Maya's timed reminders and read state. This needs every other module's data, so it sorts last."""

from datetime import datetime, time, timedelta

from dateutil.relativedelta import relativedelta

from dev.api_user import Json, parse_response
from dev.demo.state import Demo
from sheaf.jobs.reminders import fire_due_reminders

UNREAD_PERIOD = timedelta(hours=12)


async def add_reminder(
    demo: Demo, target_type: str, target: Json, due_at: datetime, **fields: object
) -> None:
    await demo.people["maya"].post_json(
        "/reminders",
        targetType=target_type,
        targetId=target["id"],
        dueAt=due_at.isoformat(),
        **fields,
    )


async def add_reminders(demo: Demo) -> None:
    maya, documents = demo.people["maya"], demo.documents
    shares = {share["recipientLabel"]: share for share in (await maya.get_json("/shares"))["items"]}
    morning = datetime.combine(demo.now.date(), time(9), demo.now.tzinfo)
    unless_confirmed = {"cancelTriggers": ["share_confirmed"]}

    with demo.travel_back(days=2):
        due_at = demo.now - timedelta(hours=14)
        await add_reminder(demo, "share", shares["Northwind"], due_at, **unless_confirmed)
    with demo.travel_back(hours=13.99):
        await fire_due_reminders(maya.runtime)

    await add_reminder(
        demo,
        "share",
        shares["Baltic Freight"],
        morning + timedelta(days=1),
        note="Chase Baltic Freight",
        **unless_confirmed,
    )
    await add_reminder(
        demo,
        "document",
        documents["Travel policy"],
        morning + relativedelta(months=1, day=1),
        note="Review the travel policy",
        recurrence="quarterly",
    )
    await add_reminder(
        demo,
        "document",
        documents["Q1 budget"],
        morning + relativedelta(months=1, day=15),
        note="Compare the budget with actuals",
        recurrence="monthly",
    )
    await add_reminder(
        demo,
        "document",
        documents["Framework contract"],
        morning + relativedelta(months=5),
        note="Give notice or renew",
        recurrence="yearly",
    )


async def add_demo_data(demo: Demo) -> None:
    await add_reminders(demo)
    for person in demo.people.values():
        for item in (await person.get_json("/activity", filter="unread", limit=100))["items"]:
            if datetime.fromisoformat(item["at"]) < demo.now - UNREAD_PERIOD:
                parse_response(await person.patch(f"/activity/{item['id']}", read=True))
