"""Creates templates and runs through the API."""

RECORD_ROUTES = ["record", "record/summary", "record/export"]
STEPS = [
    {"title": "Check the register", "guidance": "Look for overdue filings."},
    {"title": "Collect bank details", "needsAttachment": True},
]


async def create_template(author, name="Supplier onboarding", steps=STEPS):
    return await author.post_json("/templates", name=name, steps=steps)


async def start_run(member, template):
    return await member.post_json("/runs", templateId=template["id"])


async def post_step(member, run, order=1, note="Checked.", **fields):
    return await member.post(f"/runs/{run['id']}/steps", order=order, note=note, **fields)


async def complete_steps(member, run, note="Checked.", file_name="bank-letter.txt"):
    """Log every step of `run`, and return the last step log."""
    for step in run["steps"]:
        ref = await member.upload_file(file_name, b"IBAN") if step["needsAttachment"] else None
        step_log = await member.post_json(
            f"/runs/{run['id']}/steps", order=step["order"], note=note, fileRef=ref
        )
    return step_log


async def complete_run(member, template, **step_fields):
    run = await start_run(member, template)
    await complete_steps(member, run, **step_fields)
    return await get_run(member, run)


async def get_run(member, run):
    return await member.get_json(f"/runs/{run['id']}")


async def get_read_status_codes(viewer, member, run):
    """The status codes of every route that reveals part of the member's record."""
    paths = [f"/members/{member.id}/{route}" for route in RECORD_ROUTES]
    paths += [f"/runs/{run['id']}", f"/files/{run['stepLogs'][-1]['file']['ref']}"]
    return {(await viewer.get(path)).status_code for path in paths}
