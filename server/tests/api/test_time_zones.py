async def get_time_zones(member):
    items = (await member.get("/time-zones")).json()["items"]
    return {item["id"]: item["utcOffset"] for item in items}


async def test_time_zone_has_its_utc_offset(owner):
    assert (await get_time_zones(owner))["Asia/Kathmandu"] == "+05:45"


async def test_fixed_offset_aliases_are_not_listed(owner):
    assert "Etc/GMT+3" not in await get_time_zones(owner)
