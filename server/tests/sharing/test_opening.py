from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.share_recipient import Recipient, create_share, open_share
from sheaf.services.shares.recipient_events import MAX_LOGGED_REFUSALS

UNAVAILABLE_MESSAGE = "This link is no longer available."


def get_event_types(tracking):
    return [event["type"] for event in tracking["events"]]


async def test_link_preview_uses_no_opener(client, share, get_tracking):
    scanner = Recipient(client, share)
    assert (await scanner.request("HEAD", f"/s/{share['token']}")).status_code == 200
    await scanner.get()
    await open_share(client, share)
    tracking = await get_tracking(share)
    assert (tracking["openerCount"], get_event_types(tracking)) == (1, ["open"])


async def test_opening_page_names_no_title_content_or_party(client, share):
    html = (await Recipient(client, share).get()).text
    assert "Open document" in html
    assert not [text for text in ("Framework", "Net 30", "Acme", "Harbor") if text in html]


async def test_opening_form_admits_the_device_with_its_name(client, share, get_tracking):
    recipient = Recipient(client, share)
    await recipient.get()
    assert (await recipient.submit_opening_form("Ana Ruiz")).status_code == 303
    [opener] = (await get_tracking(share))["openers"]
    assert (opener["recipientName"], opener["deviceLabel"]) == ("Ana Ruiz", "Safari on iPhone")


async def test_opening_form_without_the_cookie_uses_no_opener(client, share, get_tracking):
    response = await Recipient(client, share).submit_opening_form()
    assert "Allow cookies" in response.text
    assert (await get_tracking(share))["openerCount"] == 0


async def test_device_cookie_is_http_only_lax_and_secure(client, share):
    attributes = (await Recipient(client, share).get()).headers["Set-Cookie"].split("; ")
    assert {"HttpOnly", "SameSite=lax", "Secure"} <= set(attributes)


async def test_cookie_with_a_wrong_signature_is_a_new_device(recipient):
    recipient.cookie = recipient.cookie.partition(".")[0] + "." + "0" * 64
    assert "Net 30 days" not in (await recipient.get()).text


async def test_admitted_device_returns_to_an_exhausted_share(share, recipient, get_tracking):
    assert (await recipient.post_event("open")).status_code == 200
    assert "Net 30 days" in (await recipient.get()).text
    tracking = await get_tracking(share)
    assert (tracking["status"], get_event_types(tracking)) == ("exhausted", ["open"])


async def test_admission_to_one_share_opens_no_other(owner, document, recipient):
    recipient.token = (await create_share(owner, document))["token"]
    assert "Net 30 days" not in (await recipient.get()).text


async def test_device_beyond_the_limit_is_refused_and_logged(
    client, share, recipient, get_tracking
):
    assert (await Recipient(client, share).post_event("open")).status_code == 403
    tracking = await get_tracking(share)
    assert (tracking["openerCount"], get_event_types(tracking)) == (1, ["refused", "open"])


async def test_refusal_page_explains_the_limit(client, share, recipient):
    second_device = Recipient(client, share)
    await second_device.get()
    response = await second_device.submit_opening_form()
    assert response.status_code == 403
    assert "one device" in response.text


async def test_repeated_refusals_of_one_device_log_one_event(
    client, share, recipient, get_tracking
):
    second_device = Recipient(client, share)
    for _ in range(3):
        await second_device.post_event("open")
    tracking = await get_tracking(share)
    assert (tracking["refusalCount"], get_event_types(tracking).count("refused")) == (3, 1)


async def test_refusals_of_many_devices_log_a_bounded_number_of_events(
    client, share, recipient, get_tracking
):
    for _ in range(MAX_LOGGED_REFUSALS + 5):
        await Recipient(client, share).post_event("open")
    assert get_event_types(await get_tracking(share)).count("refused") == MAX_LOGGED_REFUSALS


@pytest.mark.parametrize(("utc_time", "expected_status"), [("23:29:59", 200), ("23:30:00", 410)])
async def test_expiry_with_an_offset_applies_to_the_second(
    owner, client, document, utc_time, expected_status
):
    day = (datetime.now(UTC) + timedelta(days=2)).date()
    share = await create_share(owner, document, expiresAt=f"{day + timedelta(1)}T08:30:00+09:00")
    with time_machine.travel(datetime.fromisoformat(f"{day}T{utc_time}Z"), tick=False):
        assert (await Recipient(client, share).post_event("open")).status_code == expected_status


async def test_expired_share_is_unavailable_without_any_job(share, recipient, get_tracking):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=8)):
        assert UNAVAILABLE_MESSAGE in (await recipient.get()).text
        assert (await get_tracking(share))["status"] == "expired"


async def test_revoked_share_looks_like_an_unknown_link(owner, client, share, recipient):
    await owner.post_json(f"/shares/{share['id']}/revoke")
    revoked, unknown = await recipient.get(), await client.get("/s/unknown.tökén")
    assert (revoked.status_code, revoked.text) == (410, unknown.text)


async def test_same_link_shows_the_current_version(owner, document, recipient):
    await owner.save_version(document, "<p>Net 45 days</p>")
    assert "Net 45 days" in (await recipient.get()).text


async def test_status_reports_a_new_version(owner, document, recipient):
    await owner.save_version(document, "<p>Net 45 days</p>")
    assert (await recipient.get("/status")).json()["currentVersion"] == 2


async def test_watermark_carries_the_time_of_the_visit(recipient):
    visit_time = (datetime.now(UTC) + timedelta(days=1)).replace(hour=8, minute=30)
    with time_machine.travel(visit_time, tick=False):
        html = (await recipient.get()).text
    assert f"Harbor Logistics&lrm; · {visit_time.day} {visit_time:%b %Y} 08:30 UTC" in html


async def test_users_text_is_escaped_in_the_page(owner, client):
    markup = '"><img src=x>'
    document = await owner.create_document(markup)
    share = await create_share(owner, document, watermark=markup)
    recipient = await open_share(client, share, name=markup)
    assert "<img src=x>" not in (await recipient.get()).text


async def test_every_response_is_private(owner, client, share, recipient):
    stranger = Recipient(client, share)
    responses = [
        await recipient.get(),
        await recipient.get("/status"),
        await recipient.post_event("read", versionNumber=1),
        await recipient.submit_opening_form(),
        await stranger.get(),
        await stranger.get("/status"),
        await stranger.post_event("open"),
        await stranger.submit_opening_form(),
    ]
    await owner.post_json(f"/shares/{share['id']}/revoke")
    responses += [await recipient.get(), await recipient.get("/status")]
    for response in responses:
        assert response.headers["Cache-Control"] == "no-store"
        assert response.headers["Referrer-Policy"] == "no-referrer"
        assert "noindex" in response.headers["X-Robots-Tag"]
        assert "default-src 'none'" in response.headers["Content-Security-Policy"]
