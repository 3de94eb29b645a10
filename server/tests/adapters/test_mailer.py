import pytest

from dev.smtp_server import LoopbackSmtpServer
from sheaf.adapters.mailer import Email, MailDeliveryError, SmtpMailer


@pytest.fixture
async def smtp_server():
    server = LoopbackSmtpServer()
    await server.start_listening()
    yield server
    await server.stop_listening()


async def send_email(smtp_server, subject="Subject", headers=None):
    email = Email("maya@example.com", subject, "Grüße", "<p>Grüße</p>", headers or {})
    await SmtpMailer(smtp_server.url, "Sheaf <sheaf@example.com>").send_email(email)
    return smtp_server.messages[-1]


async def test_message_has_text_and_html_parts(smtp_server):
    message = await send_email(smtp_server)
    assert [part.get_content().strip() for part in message.iter_parts()] == [
        "Grüße",
        "<p>Grüße</p>",
    ]


async def test_line_break_in_subject_adds_no_header(smtp_server):
    message = await send_email(smtp_server, subject="机密\r\nBcc: omar@example.org")
    assert (message["Subject"], message["Bcc"]) == ("机密 Bcc: omar@example.org", None)


async def test_long_header_is_sent_unfolded(smtp_server):
    value = f"<https://docs.example.com/unsubscribe/{'a' * 200}>"
    message = await send_email(smtp_server, headers={"List-Unsubscribe": value})
    assert dict(message.raw_items())["List-Unsubscribe"] == value


async def test_unreachable_server_raises_delivery_error(smtp_server):
    await smtp_server.stop_listening()
    with pytest.raises(MailDeliveryError):
        await send_email(smtp_server)
