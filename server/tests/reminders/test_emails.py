import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from dev.smtp_server import LoopbackSmtpServer
from sheaf.adapters.mailer import SmtpMailer
from sheaf.services.activity.email_delivery import send_due_emails
from tests.support.activity import follow_item, read_document, update_settings

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def collect_emails(clock, runtime):
    """`await collect_emails(minutes=2)` moves the clock, and returns the emails then sent."""

    async def shift_and_send(**duration):
        clock.shift(timedelta(**duration))
        runtime.mailer.emails.clear()
        await send_due_emails(runtime)
        return list(runtime.mailer.emails)

    return shift_and_send


@pytest.fixture
async def unread_item(owner, follower, policy):
    await follow_item(follower, policy)
    await owner.save_version(policy, "<p>Book very early</p>")


@pytest.fixture
async def digest_item(owner, follower, policy):
    """Delivered at 12:00 UTC, 20 hours before the default digest time."""
    await follow_item(follower, policy, deliveryMode="digest")
    await owner.save_version(policy, "<p>Book very early</p>")


@pytest.fixture
async def unsubscribe_url(unread_item, collect_emails):
    (email,) = await collect_emails(minutes=2)
    return email.headers["List-Unsubscribe"].strip("<>")


async def is_email_enabled(member):
    return (await member.get_json("/notification-settings"))["emailEnabled"]


async def test_item_is_emailed_after_two_unread_minutes(follower, unread_item, collect_emails):
    assert await collect_emails(seconds=119) == []
    (email,) = await collect_emails(seconds=1)
    assert email.recipient == follower.email
    assert email.subject == "Maya saved a new version of Travel policy"


async def test_item_is_emailed_once(unread_item, collect_emails):
    await collect_emails(minutes=2)
    assert await collect_emails(hours=1) == []


async def test_two_workers_send_one_email(clock, runtime, unread_item):
    clock.shift(timedelta(minutes=2))
    await asyncio.gather(send_due_emails(runtime), send_due_emails(runtime))
    assert len(runtime.mailer.emails) == 1


async def test_read_item_is_not_emailed(follower, policy, unread_item, collect_emails):
    await read_document(follower, policy, 2)
    assert await collect_emails(minutes=2) == []


async def test_revoked_item_is_not_emailed(owner, liam_grant, unread_item, collect_emails):
    await owner.delete(f"/grants/{liam_grant['id']}")
    assert await collect_emails(minutes=2) == []


async def test_later_items_wait_for_the_next_batch(
    owner, follower, policies, unread_item, collect_emails
):
    await collect_emails(minutes=2)
    await follow_item(follower, policies)
    for title in ("Leave policy", "IT policy"):
        await owner.create_document(title, folder=policies)
    assert await collect_emails(minutes=14) == []
    (email,) = await collect_emails(minutes=1)
    assert email.subject == "2 updates in Acme Trial"


async def test_quiet_hours_delay_the_email(follower, unread_item, collect_emails):
    # It is 21:00 in Tokyo.
    quiet_hours = {"quietHoursEnabled": True, "quietHoursStart": "21:00", "quietHoursEnd": "07:00"}
    await update_settings(follower, timeZone="Asia/Tokyo", **quiet_hours)
    assert await collect_emails(hours=9, minutes=59) == []
    assert len(await collect_emails(minutes=1)) == 1


async def test_home_only_item_is_never_emailed(owner, follower, policy, collect_emails):
    await follow_item(follower, policy, deliveryMode="home_only")
    await owner.save_version(policy, "<p>New</p>")
    assert await collect_emails(days=2) == []


async def test_most_urgent_rule_decides(owner, follower, policies, policy, collect_emails):
    await follow_item(follower, policy, deliveryMode="home_only")
    await follow_item(follower, policies)
    await owner.save_version(policy, "<p>New</p>")
    assert len(await collect_emails(minutes=2)) == 1


async def test_turning_email_on_sends_no_backlog(follower, unread_item, collect_emails):
    await update_settings(follower, emailEnabled=False)
    assert await collect_emails(minutes=2) == []
    await update_settings(follower, emailEnabled=True)
    assert await collect_emails(hours=1) == []


async def test_digest_waits_for_the_local_digest_time(follower, digest_item, collect_emails):
    # 09:30 in New York is 14:30 UTC.
    await update_settings(follower, timeZone="America/New_York", digestTime="09:30")
    assert await collect_emails(hours=2, minutes=29) == []
    (email,) = await collect_emails(minutes=1)
    assert email.subject == "Your daily summary: 1 update in Acme Trial"


async def test_second_digest_without_events_sends_nothing(digest_item, collect_emails):
    assert len(await collect_emails(hours=20)) == 1
    assert await collect_emails(days=1) == []


async def test_second_digest_reports_only_later_events(editor, policy, digest_item, collect_emails):
    await collect_emails(hours=20)
    await editor.save_version(policy, "<p>Book very early by train</p>")
    (email,) = await collect_emails(days=1)
    expected = "Priya saved a new version of Travel policy\nv2 → v3 · +2 −0 words"
    assert email.text.startswith(expected)


async def test_markup_in_a_title_stays_text(owner, policy, unread_item, collect_emails):
    await owner.patch(f"/documents/{policy['id']}", title="<img src=x onerror=alert(1)>")
    (email,) = await collect_emails(minutes=2)
    assert "&lt;img src=x" in email.html
    assert "<img" not in email.html


async def test_smtp_outage_delays_the_email(clock, runtime, unread_item):
    server = LoopbackSmtpServer()
    await server.start_listening()
    await server.stop_listening()
    smtp_runtime = replace(runtime, mailer=SmtpMailer(server.url, runtime.settings.mail_from))
    clock.shift(timedelta(minutes=2))
    await send_due_emails(smtp_runtime)

    await server.start_listening()
    clock.shift(timedelta(minutes=1))
    await send_due_emails(smtp_runtime)
    await server.stop_listening()
    (message,) = server.messages
    assert message["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"
    assert [part.get_content_subtype() for part in message.iter_parts()] == ["plain", "html"]


async def test_one_click_post_unsubscribes(client, follower, unsubscribe_url):
    response = await client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})
    assert (response.status_code, await is_email_enabled(follower)) == (200, False)


async def test_fetching_the_link_does_not_unsubscribe(client, follower, unsubscribe_url):
    response = await client.get(unsubscribe_url)
    assert (response.status_code, await is_email_enabled(follower)) == (200, True)


async def test_token_of_one_member_does_not_unsubscribe_another(client, owner, unsubscribe_url):
    signature = unsubscribe_url.rpartition(".")[2]
    response = await client.post(f"/unsubscribe/{owner.id.replace('-', '')}.{signature}")
    assert (response.status_code, await is_email_enabled(owner)) == (404, True)


@pytest.mark.parametrize(
    "fields", [{"timeZone": "Mars/Base"}, {"digestTime": "25:00"}, {"quietHoursEnd": "07:00Z"}]
)
async def test_invalid_settings_are_refused(owner, fields):
    assert (await owner.patch("/notification-settings", **fields)).status_code == 422
