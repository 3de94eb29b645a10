from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.share_recipient import Recipient, create_share, format_time_from_now, open_share


def get_labels(page):
    return [item["recipientLabel"] for item in page["items"]]


@pytest.mark.parametrize("mark", ["read", "confirm"])
async def test_mark_records_device_name_and_version(share, recipient, get_tracking, mark):
    await recipient.post_event(mark, versionNumber=1, name="Ana Ruiz")
    event = (await get_tracking(share))["events"][0]
    fields = [event[name] for name in ("type", "deviceLabel", "recipientName", "versionNumber")]
    assert fields == [mark, "Safari on iPhone", "Ana Ruiz", 1]


async def test_confirmation_counts_as_read(share, recipient, get_tracking):
    await recipient.post_event("confirm", versionNumber=1)
    tracking = await get_tracking(share)
    assert (tracking["readCount"], tracking["confirmCount"]) == (1, 1)


async def test_repeated_confirmation_logs_one_event(share, recipient, get_tracking):
    await recipient.post_event("confirm", versionNumber=1)
    await recipient.post_event("confirm", versionNumber=1)
    assert [event["type"] for event in (await get_tracking(share))["events"]] == ["confirm", "open"]


async def test_device_that_was_not_admitted_cannot_confirm(client, share):
    response = await Recipient(client, share).post_event("confirm", versionNumber=1)
    assert response.status_code == 403


async def test_confirmation_of_the_displayed_version_does_not_cover_a_newer_one(
    owner, document, share, recipient, get_tracking
):
    await owner.save_version(document, "<p>Net 45 days</p>")
    await recipient.post_event("confirm", versionNumber=1)
    tracking = await get_tracking(share)
    assert (tracking["confirmedVersion"], tracking["document"]["currentVersion"]) == (1, 2)
    assert tracking["isWaiting"]


async def test_new_version_makes_a_confirmed_share_wait_again(
    owner, document, share, recipient, get_tracking
):
    await recipient.post_event("confirm", versionNumber=1)
    was_waiting = (await get_tracking(share))["isWaiting"]
    await owner.save_version(document, "<p>Net 45 days</p>")
    assert (was_waiting, (await get_tracking(share))["isWaiting"]) == (False, True)


async def test_new_version_leaves_an_opened_share_without_confirmation_answered(
    owner, client, document, get_tracking
):
    share = await create_share(owner, document, requireConfirm=False)
    await open_share(client, share)
    await owner.save_version(document, "<p>Net 45 days</p>")
    assert not (await get_tracking(share))["isWaiting"]


async def test_recipient_confirms_again_after_a_new_version(
    owner, document, share, recipient, get_tracking
):
    await recipient.post_event("confirm", versionNumber=1)
    await owner.save_version(document, "<p>Net 45 days</p>")
    await recipient.post_event("confirm", versionNumber=2)
    tracking = await get_tracking(share)
    assert (tracking["confirmedVersion"], tracking["confirmCount"]) == (2, 1)


@pytest.mark.parametrize("version_number", [1, 3])
async def test_version_that_the_device_never_saw_cannot_be_confirmed(
    owner, client, document, share, version_number
):
    await owner.save_version(document, "<p>Net 45 days</p>")
    recipient = await open_share(client, share)
    assert (await recipient.post_event("confirm", versionNumber=version_number)).status_code == 409


async def test_mark_without_a_version_is_refused(recipient):
    assert (await recipient.post_event("confirm")).status_code == 422


async def test_reloads_are_one_visit_and_a_later_return_is_another(share, recipient, get_tracking):
    await recipient.get()
    with time_machine.travel(datetime.now(UTC) + timedelta(hours=1)):
        await recipient.get()
        await recipient.get()
    assert (await get_tracking(share))["openers"][0]["visitCount"] == 2


@pytest.fixture
async def mixed_shares(owner, client, document):
    lifetimes = {"revoked": 1, "confirmed": 2, "waiting long": 9, "waiting short": 3}
    shares = {
        label: await create_share(
            owner, document, recipientLabel=label, expiresAt=format_time_from_now(days=days)
        )
        for label, days in lifetimes.items()
    }
    await owner.post_json(f"/shares/{shares['revoked']['id']}/revoke")
    await (await open_share(client, shares["confirmed"])).post_event("confirm", versionNumber=1)
    return ["waiting short", "waiting long", "confirmed", "revoked"]


async def test_list_puts_waiting_shares_first_by_nearest_expiry(owner, mixed_shares):
    assert get_labels(await owner.get_json("/shares")) == mixed_shares


async def list_labels_by_page(member, limit):
    page = await member.get_json("/shares", limit=limit)
    labels = get_labels(page)
    while page["nextCursor"]:
        page = await member.get_json("/shares", limit=limit, cursor=page["nextCursor"])
        labels += get_labels(page)
    return labels


@pytest.mark.parametrize("limit", [1, 3])
async def test_list_pages_keep_the_order(owner, mixed_shares, limit):
    assert await list_labels_by_page(owner, limit) == mixed_shares


@pytest.mark.parametrize("limit", [1, 50])
async def test_ended_shares_are_listed_from_the_latest_end(owner, document, limit):
    for label, days in {"expired last": 2, "expired first": 1, "revoked": 9}.items():
        expires_at = format_time_from_now(days=days)
        share = await create_share(owner, document, recipientLabel=label, expiresAt=expires_at)
    await owner.post_json(f"/shares/{share['id']}/revoke")
    with time_machine.travel(datetime.now(UTC) + timedelta(days=3)):
        labels = await list_labels_by_page(owner, limit)
    assert labels == ["expired last", "expired first", "revoked"]


@pytest.mark.parametrize("is_expired", [False, True])
async def test_shares_with_one_expiry_are_each_listed_once(owner, document, is_expired):
    expires_at = format_time_from_now(days=1)
    for label in "ABC":
        await create_share(owner, document, recipientLabel=label, expiresAt=expires_at)
    with time_machine.travel(datetime.now(UTC) + timedelta(days=2 if is_expired else 0)):
        assert sorted(await list_labels_by_page(owner, 2)) == ["A", "B", "C"]


async def test_admin_lists_every_live_share_of_the_company(owner, liam, outsider, document, share):
    await owner.grant_role(liam, "edit", document)
    await create_share(liam, document, recipientLabel="Northwind")
    await create_share(outsider, await outsider.create_document())
    await owner.post_json(f"/shares/{share['id']}/revoke")
    assert get_labels(await owner.get_json("/shares", scope="company")) == ["Northwind"]


async def test_company_list_is_for_admins_only(liam):
    assert (await liam.get("/shares", scope="company")).status_code == 403


async def test_editor_lists_only_own_shares_of_a_document(owner, liam, document, share):
    await owner.grant_role(liam, "edit", document)
    await create_share(liam, document, recipientLabel="Northwind")
    assert get_labels(await liam.get_json(f"/documents/{document['id']}/shares")) == ["Northwind"]


async def test_share_of_a_document_out_of_reach_leaves_the_creators_list(owner, liam, document):
    grant = await owner.grant_role(liam, "edit", document)
    await create_share(liam, document)
    await owner.delete(f"/grants/{grant['id']}")
    assert get_labels(await liam.get_json("/shares")) == []


async def test_history_pages_from_the_newest_event(owner, share, recipient):
    await recipient.post_event("read", versionNumber=1)
    path = f"/shares/{share['id']}/history"
    first_page = await owner.get_json(path, limit=1)
    second_page = await owner.get_json(path, limit=1, cursor=first_page["nextCursor"])
    assert [page["items"][0]["type"] for page in (first_page, second_page)] == ["read", "open"]


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/shares", 2), ("/shares?scope=company", 3), ("/documents/{document_id}/shares", 3)],
)
async def test_list_runs_a_fixed_number_of_statements(
    owner, document, mixed_shares, record_statements, path, expected_count
):
    with record_statements() as statements:
        await owner.get_json(path.format(document_id=document["id"]))
    assert len(statements) == expected_count
