async def test_api_response_forbids_caching(owner):
    assert (await owner.get("/me")).headers["Cache-Control"] == "no-store"


async def test_static_file_keeps_its_own_cache_policy(client):
    response = await client.get("/static/base.css")
    assert response.headers["Cache-Control"] == "no-cache"
