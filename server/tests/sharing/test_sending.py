from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.share_recipient import (
    Recipient,
    create_share,
    format_time_from_now,
    open_share,
    post_share,
)


async def test_new_share_is_active_with_a_public_url(share):
    assert (share["status"], share["openerCount"]) == ("active", 0)
    assert share["url"] == f"https://docs.example.com/s/{share['token']}"


@pytest.mark.parametrize("watermark", [None, "", "  "])
async def test_watermark_defaults_to_first_40_characters_of_label(owner, document, watermark):
    share = await create_share(owner, document, recipientLabel="x" * 60, watermark=watermark)
    assert share["watermark"] == "x" * 40


@pytest.mark.parametrize(
    "fields",
    [{"maxOpeners": 0}, {"maxOpeners": 501}, {"watermark": "x" * 41}, {"recipientLabel": " "}],
)
async def test_field_outside_its_limit_is_refused(owner, document, fields):
    assert (await post_share(owner, document, **fields)).status_code == 422


@pytest.mark.parametrize(
    ("lifetime", "expected_status"),
    [
        (timedelta(minutes=10, seconds=-1), 422),
        (timedelta(minutes=10), 201),
        (timedelta(days=365), 201),
        (timedelta(days=365, seconds=1), 422),
    ],
)
async def test_expiry_is_10_minutes_to_365_days_away(owner, document, lifetime, expected_status):
    now = datetime.now(UTC).replace(microsecond=0)
    with time_machine.travel(now, tick=False):
        response = await post_share(owner, document, expiresAt=(now + lifetime).isoformat())
    assert response.status_code == expected_status


async def test_viewer_cannot_share(owner, liam, document):
    await owner.grant_role(liam, "view", document)
    assert (await post_share(liam, document)).status_code == 403


async def test_partner_with_edit_cannot_share(owner, folder, document):
    partner = await owner.add_partner("Nora Lind", folder)
    assert (await post_share(partner, document)).status_code == 403


async def test_other_editor_cannot_track_or_change_a_share(owner, liam, document, share):
    await owner.grant_role(liam, "edit", document)
    path = f"/shares/{share['id']}"
    responses = [
        await liam.get(path),
        await liam.get(f"{path}/history"),
        await liam.get(f"{path}/preview"),
        await liam.patch(path, maxOpeners=5),
        await liam.post(f"{path}/revoke"),
    ]
    assert {response.status_code for response in responses} == {403}


async def test_manager_revokes_a_colleagues_share(owner, liam, priya, folder, document):
    await owner.grant_role(liam, "edit", folder)
    await owner.grant_role(priya, "manage", folder)
    share = await create_share(liam, document)
    assert (await priya.post_json(f"/shares/{share['id']}/revoke"))["status"] == "revoked"


async def test_losing_edit_revokes_the_share_for_good(owner, liam, document, get_tracking):
    await owner.grant_role(liam, "edit", document)
    share = await create_share(liam, document)
    await owner.grant_role(liam, "view", document)
    await owner.grant_role(liam, "edit", document)
    assert (await get_tracking(share))["status"] == "revoked"


async def test_moving_document_out_of_reach_revokes_the_share(
    owner, liam, folder, document, get_tracking
):
    await owner.grant_role(liam, "edit", folder)
    share = await create_share(liam, document)
    await owner.post_json(f"/documents/{document['id']}/move", destinationId=owner.root_id)
    assert (await get_tracking(share))["status"] == "revoked"


async def test_another_members_loss_of_access_leaves_the_share(
    owner, liam, folder, share, get_tracking
):
    grant = await owner.grant_role(liam, "edit", folder)
    await owner.delete(f"/grants/{grant['id']}")
    assert (await get_tracking(share))["status"] == "active"


async def test_trash_suspends_the_share_until_the_restore(owner, folder, recipient):
    await owner.delete(f"/folders/{folder['id']}")
    assert (await recipient.get()).status_code == 410
    await owner.post_json(f"/folders/{folder['id']}/restore")
    assert (await recipient.get()).status_code == 200


async def test_raising_the_limit_admits_a_refused_device(owner, client, share, recipient):
    second_device = Recipient(client, share)
    await second_device.post_event("open")
    await owner.patch(f"/shares/{share['id']}", maxOpeners=2)
    assert (await second_device.post_event("open")).status_code == 200


async def test_limit_below_the_opener_count_is_refused(owner, client, document):
    share = await create_share(owner, document, maxOpeners=3)
    await open_share(client, share)
    await open_share(client, share)
    assert (await owner.patch(f"/shares/{share['id']}", maxOpeners=1)).status_code == 422


async def test_extending_an_expired_share_reopens_it(owner, share, recipient):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=8)):
        await owner.patch(f"/shares/{share['id']}", expiresAt=format_time_from_now(days=1))
        assert (await recipient.get()).status_code == 200


async def test_revoked_share_cannot_be_extended(owner, share):
    await owner.post_json(f"/shares/{share['id']}/revoke")
    response = await owner.patch(f"/shares/{share['id']}", expiresAt=format_time_from_now(days=9))
    assert response.status_code == 409


async def get_preview_url(member, share):
    return (await member.get_json(f"/shares/{share['id']}/preview"))["url"]


async def test_preview_shows_the_document_and_records_nothing(owner, client, share, get_tracking):
    response = await client.get(await get_preview_url(owner, share))
    assert "Net 30 days" in response.text
    assert await get_tracking(share) == share


@pytest.mark.parametrize("event_type", ["open", "read", "confirm"])
async def test_preview_token_cannot_post_an_event(owner, client, share, event_type):
    token = (await get_preview_url(owner, share)).rpartition("/")[2]
    response = await Recipient(client, {"token": token}).post_event(event_type, versionNumber=1)
    assert response.status_code == 403


async def test_preview_url_expires(owner, client, share):
    url = await get_preview_url(owner, share)
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=31)):
        assert (await client.get(url)).status_code == 410


async def test_preview_url_ends_with_the_members_access(owner, liam, client, document, share):
    grant = await owner.grant_role(liam, "manage", document)
    url = await get_preview_url(liam, share)
    await owner.delete(f"/grants/{grant['id']}")
    assert (await client.get(url)).status_code == 410
