from dev.api_user import ApiUser, parse_response
from dev.demo.state import Demo


async def follow_target(member: ApiUser, target_type: str, target_id: str) -> None:
    await member.post_json("/follow-rules", targetType=target_type, targetId=target_id)


async def prepare_demo_data(demo: Demo) -> None:
    maya, folders, documents = demo.people["maya"], demo.folders, demo.documents
    # Of the rules that Maya's own documents gave her, the demo keeps none.
    for rule in (await maya.get_json("/follow-rules", limit=100))["items"]:
        parse_response(await maya.delete(f"/follow-rules/{rule['id']}"))

    with demo.travel_back(days=36):
        response = await maya.put(
            "/follow-rules",
            targetType="folder",
            targetId=folders["Finance"]["id"],
            triggers=["new_version"],
            deliveryMode="digest",
        )
        parse_response(response)
    with demo.travel_back(days=35):
        await follow_target(maya, "folder", folders["Contracts"]["id"])
        await follow_target(demo.people["liam"], "folder", folders["Contracts"]["id"])
        await follow_target(demo.people["priya"], "folder", folders["Policies"]["id"])
        await follow_target(demo.people["noah"], "document", documents["Q1 budget"]["id"])
    with demo.travel_back(days=34):
        response = await maya.put(
            "/follow-rules",
            targetType="document",
            targetId=documents["Framework contract"]["id"],
            triggers=["new_version", "share_opened"],
            enabled=False,
        )
        parse_response(response)
    with demo.travel_back(days=33):
        await follow_target(maya, "member", demo.people["mia"].id)
    with demo.travel_back(days=32):
        await follow_target(maya, "folder", folders["Policies"]["id"])
    with demo.travel_back(days=31):
        await follow_target(maya, "document", documents["Supply agreement 2027"]["id"])
