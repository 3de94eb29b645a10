from email.message import EmailMessage

import pytest

from tests.support.sample_files import extract_file_text


@pytest.mark.parametrize(
    ("text", "encoding"),
    [
        ("Prüfbericht 合同 👍", "utf-8"),
        ("Name,City\nFoë Bägä-Moçtösô,Köln\nJosé,São Paulo\nZoë,Besançon,7.25,2024-03-09", "utf-8"),
        ("Prüfbericht", "utf-8-sig"),
        ("Prüfbericht 合同", "utf-16"),
        ("La señora compró piñas. L'été était très chaud.", "cp1252"),
        ("Договор поставки оборудования подписан вчера", "cp1251"),
        ("名前,年齢,住所\n佐藤太郎,30,名古屋", "cp932"),
    ],
)
async def test_text_is_decoded(text, encoding):
    assert await extract_file_text("a.txt", text.encode(encoding)) == text


async def test_empty_text_file_has_empty_text():
    assert await extract_file_text("a.txt", b"") == ""


async def test_nul_is_removed():
    assert await extract_file_text("a.txt", b"Signed\x00 by the carrier") == "Signed by the carrier"


async def test_line_endings_are_normalized():
    assert await extract_file_text("a.csv", b"a,b\r\nc,d\re,f") == "a,b\nc,d\ne,f"


async def test_html_omits_scripts_styles_and_comments():
    content = b"<style>p{}</style><script>run()</script><!-- note --><p>Visible</p>"
    assert await extract_file_text("a.html", content) == "Visible"


async def test_html_separates_blocks_but_not_inline_elements():
    content = b"<h1>Terms</h1><p>in<b>dem</b>nity\n  clause<br>R&amp;D</p>"
    assert await extract_file_text("a.html", content) == "Terms\nindemnity clause\nR&D"


async def test_email_has_decoded_subject_and_body():
    message = EmailMessage()
    message["Subject"] = "Prüfbericht"
    message.set_content("<p>Grüße</p>", subtype="html", charset="iso-8859-1", cte="base64")
    assert await extract_file_text("a.eml", bytes(message)) == "Subject: Prüfbericht\n\nGrüße"


async def test_email_without_a_charset_is_utf8():
    assert await extract_file_text("a.eml", "X-Id: 1\n\nGrüße".encode()) == "Grüße"


async def test_email_omits_blind_copies():
    content = b"To: a@example.com\nBcc: b@example.com\n\nHello"
    assert await extract_file_text("a.eml", content) == "To: a@example.com\n\nHello"


async def test_email_includes_forwarded_message_and_attachment_names():
    forwarded, message = EmailMessage(), EmailMessage()
    forwarded.set_content("Original offer")
    message.set_content("See below")
    message.add_attachment(forwarded)
    message.add_attachment(b"%PDF", "application", "pdf", filename="quote.pdf")
    text = await extract_file_text("a.eml", bytes(message))
    assert text == "See below\n\nOriginal offer\n\nAttachment: quote.pdf"
