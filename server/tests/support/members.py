from dev.api_user import parse_response


async def get_member(viewer, member):
    return await viewer.get_json(f"/members/{member.id}")


async def list_directory(viewer):
    return (await viewer.get_json("/company/directory"))["members"]


async def list_invited_emails(admin):
    return [entry["email"] for entry in await list_directory(admin) if entry["invite"]]


async def remove_member(actor, member, **params):
    parse_response(await actor.delete(f"/members/{member.id}", **params))


def put_owner(actor, member):
    return actor.put("/company/owner", memberId=member.id)
