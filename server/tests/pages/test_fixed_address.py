async def test_page_opens_the_app_and_reveals_nothing(owner, client):
    document = await owner.create_document("Merger plan")

    response = await client.get(document["address"])

    assert f'href="sheaf://d/{document["slug"]}"' in response.text
    assert "Merger" not in response.text


async def test_unknown_address_shows_the_same_page(client):
    response = await client.get("/d/unknownslug2")

    assert (response.status_code, "Open in Sheaf" in response.text) == (200, True)


async def test_apple_association_claims_only_fixed_addresses(client, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "ios_app_id", "TEAM123456.com.example.sheaf")

    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.com.example.sheaf"], "components": [{"/": "/d/*"}]}
    ]


async def test_android_asset_links_name_the_package_and_certificate(client, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "android_package_name", "com.example.sheaf")
    monkeypatch.setattr(runtime.settings, "android_certificate_fingerprint", "AA:BB")

    (statement,) = (await client.get("/.well-known/assetlinks.json")).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.sheaf",
        "sha256_cert_fingerprints": ["AA:BB"],
    }


async def test_android_asset_links_are_empty_until_configured(client):
    assert (await client.get("/.well-known/assetlinks.json")).json() == []
