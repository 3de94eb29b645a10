"""Templates, ten weeks of Mia's finished runs, and runs in progress."""

from datetime import timedelta
from itertools import count

from dev.api_user import ApiUser, Json, parse_response
from dev.demo.state import Demo, upload_in_present

# Each step is (title, guidance, the note that its logs get, the name of a required attachment).
STEPS_BY_TEMPLATE: dict[str, list[tuple[str, str, str, str | None]]] = {
    "Supplier onboarding": [
        (
            "Check the company register",
            "Look for overdue filings and changes of ownership.",
            "Active since 2011, no filings overdue.",
            None,
        ),
        (
            "Collect bank details",
            "Confirm them by phone, on a number you already know.",
            "Confirmed by phone with their finance desk.",
            "bank-letter.txt",
        ),
        ("Get the signed NDA", "", "Signed by their director this morning.", "nda-signed.txt"),
        ("Add to the supplier list", "", "Added with payment terms of 30 days.", None),
    ],
    "Goods receipt": [
        ("Count the pallets", "Compare with the delivery note.", "12 pallets, as ordered.", None),
        ("Check for damage", "", "One corner dented, contents intact.", None),
        ("Book into stock", "", "Booked into aisle C.", None),
    ],
    "Month-end close": [
        ("Reconcile the bank accounts", "", "All three accounts match.", None),
        ("Post accruals", "Include freight that is not invoiced yet.", "Posted.", None),
        ("Send the report", "", "Sent to Maya.", "report.txt"),
    ],
    "Winter stocktake": [("Count every aisle", "", "Counted.", None)],
}
START_HOUR = 9
# Oldest week first; the last one is the week before the current one.
WEEKLY_RUN_COUNTS = [1, 2, 1, 3, 2, 0, 3, 4, 2, 3]
ABANDON_REASONS_BY_DAYS_AGO = {46: "The supplier withdrew their offer.", 11: "Duplicate request."}


async def create_template(author: ApiUser, name: str) -> Json:
    steps = [
        {"title": title, "guidance": guidance, "needsAttachment": file_name is not None}
        for title, guidance, _, file_name in STEPS_BY_TEMPLATE[name]
    ]
    return await author.post_json("/templates", name=name, steps=steps)


async def add_run(
    demo: Demo, member: ApiUser, template: Json, days_ago: float, step_hours: list[float]
) -> Json:
    """Log one step for each value of `step_hours`, that many hours after the start."""
    started_at = (demo.now - timedelta(days=days_ago)).replace(hour=START_HOUR)
    days_ago = (demo.now - started_at) / timedelta(days=1)
    with demo.travel_back(days=days_ago):
        run = await member.post_json("/runs", templateId=template["id"])
    steps = STEPS_BY_TEMPLATE[template["name"]]
    for order, hours, (title, _, note, file_name) in zip(count(1), step_hours, steps):
        with demo.travel_back(days=days_ago, hours=-hours):
            content = f"{title}\n\n{note}\n".encode()
            ref = await upload_in_present(member, file_name, content) if file_name else None
            await member.post_json(f"/runs/{run['id']}/steps", order=order, note=note, fileRef=ref)
    return run


async def add_history(demo: Demo, member: ApiUser, templates: dict[str, Json]) -> None:
    for index, run_count in enumerate(WEEKLY_RUN_COUNTS):
        days_since_monday = demo.now.weekday() + 7 * (len(WEEKLY_RUN_COUNTS) - index)
        for weekday in range(run_count):
            template = templates["Supplier onboarding" if weekday == 1 else "Goods receipt"]
            interval_hours = 1.7 if weekday == 1 else 0.4 + index / 20
            step_hours = [step["order"] * interval_hours for step in template["steps"]]
            await add_run(demo, member, template, days_since_monday - weekday, step_hours)
    for days_ago, reason in ABANDON_REASONS_BY_DAYS_AGO.items():
        run = await add_run(demo, member, templates["Supplier onboarding"], days_ago, [1])
        with demo.travel_back(days=days_ago - 1):
            await member.post_json(f"/runs/{run['id']}/abandon", reason=reason)


async def mark_steps_read(superior: ApiUser) -> None:
    for item in (await superior.get_json("/activity", limit=100))["items"]:
        if item["type"] == "step_done":
            parse_response(await superior.patch(f"/activity/{item['id']}", read=True))


async def add_demo_data(demo: Demo) -> None:
    maya, mia = demo.people["maya"], demo.people["mia"]
    with demo.travel_back(days=80):
        templates = {name: await create_template(maya, name) for name in STEPS_BY_TEMPLATE}
        stocktake_id = templates["Winter stocktake"]["id"]
        parse_response(await maya.patch(f"/templates/{stocktake_id}", active=False))
    await add_history(demo, mia, templates)
    await mark_steps_read(maya)
    await add_run(demo, demo.people["noah"], templates["Month-end close"], 3, [2])
    await add_run(demo, mia, templates["Supplier onboarding"], 2, [1.6, 31.9])
