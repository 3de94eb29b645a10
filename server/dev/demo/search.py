"""Maya's saved searches, one of them followed."""

from dev.api_user import parse_response
from dev.demo.state import Demo


async def add_demo_data(demo: Demo) -> None:
    maya = demo.people["maya"]
    with demo.travel_back(days=2):
        await maya.post_json("/saved-searches", query="Northwind", filters={"type": ["pdf"]})
    with demo.travel_back(days=1):
        in_contracts = {"folderId": demo.folders["Contracts"]["id"]}
        followed = await maya.post_json(
            "/saved-searches", query="termination notice", filters=in_contracts
        )
        rule = {"targetType": "search", "targetId": followed["id"], "triggers": ["search_match"]}
        parse_response(await maya.put("/follow-rules", **rule))
