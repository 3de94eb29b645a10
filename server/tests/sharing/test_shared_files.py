import io
import re

import pytest
from PIL import ExifTags, Image, ImageChops

from dev.share_recipient import Recipient, create_share, open_share
from tests.support.office_files import build_deletion, build_docx, build_run
from tests.support.sample_files import (
    build_encrypted_pdf,
    build_pdf,
    draw_text_image,
    encode_image,
)

FIRST_PAGE = "/versions/1/pages/1"
DOWNLOAD = "/versions/1/download"
VIDEO = "/versions/1/video"


@pytest.fixture
def open_file(owner, client, run_jobs):
    """Uploads, processes and shares a file; returns the share and its admitted recipient."""

    async def open_shared_file(name, content, **share_fields):
        document = await owner.upload_document(name, content)
        await run_jobs()
        share = await create_share(owner, document, **share_fields)
        return share, await open_share(client, share)

    return open_shared_file


async def replace_file(owner, share, name, content):
    ref = await owner.upload_file(name, content)
    path = f"/documents/{share['document']['id']}/versions"
    await owner.post_json(path, baseVersion=1, note="", fileRef=ref)


def decode_image(response):
    return Image.open(io.BytesIO(response.content))


@pytest.mark.parametrize("rotation", [0, 90, 180])
async def test_every_blank_page_arrives_with_watermark_pixels(open_file, rotation):
    content = build_pdf("", "", rotation=rotation)
    _, recipient = await open_file("blank.pdf", content, watermark="机密 Łódź")
    subpaths = re.findall(r"/versions/1/pages/\d+", (await recipient.get()).text)
    assert len(subpaths) == 2
    for subpath in subpaths:
        darkest_value, _ = decode_image(await recipient.get(subpath)).convert("L").getextrema()
        assert darkest_value < 220


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("contract.pdf", build_pdf("Terms")),
        ("locked.pdf", build_encrypted_pdf()),
        ("damaged.docx", b"PK\x03\x04 damaged archive"),
        ("photo.jpg", encode_image(draw_text_image("Receipt"), "JPEG")),
    ],
    ids=["pdf", "encrypted", "damaged", "image"],
)
async def test_no_response_holds_the_original_even_when_download_is_allowed(
    open_file, name, content
):
    _, recipient = await open_file(name, content, allowDownload=True)
    for subpath in ("", FIRST_PAGE, DOWNLOAD, VIDEO):
        assert content not in (await recipient.get(subpath)).content


async def test_tracked_deletion_changes_no_pixel(owner, open_file, run_jobs):
    kept_run = build_run("The price is final.")
    tracked = build_docx(f"<w:p>{kept_run}{build_deletion('We could go lower.')}</w:p>")
    share, recipient = await open_file("offer.docx", tracked)
    tracked_image = decode_image(await recipient.get(FIRST_PAGE))
    await replace_file(owner, share, "offer.docx", build_docx(f"<w:p>{kept_run}</w:p>"))
    await run_jobs()
    clean_image = decode_image(await recipient.get("/versions/2/pages/1"))
    assert ImageChops.difference(tracked_image, clean_image).getbbox() is None


async def test_page_of_a_paged_file_holds_none_of_its_text(open_file):
    _, recipient = await open_file("contract.pdf", build_pdf("Indemnity"))
    assert "Indemnity" not in (await recipient.get()).text


@pytest.mark.parametrize(
    ("name", "content", "subpath"),
    [("a.pdf", build_pdf("A"), FIRST_PAGE), ("a.dwg", b"\0\1", DOWNLOAD), ("a.mp4", b"\0", VIDEO)],
    ids=["page", "download", "video"],
)
async def test_file_route_checks_device_and_status(
    owner, client, open_file, name, content, subpath
):
    share, recipient = await open_file(name, content, allowDownload=True)
    admitted, stranger = await recipient.get(subpath), await Recipient(client, share).get(subpath)
    await owner.post_json(f"/shares/{share['id']}/revoke")
    responses = [admitted, stranger, await recipient.get(subpath)]
    assert [response.status_code for response in responses] == [200, 403, 410]
    assert {response.headers["Cache-Control"] for response in responses} == {"no-store"}


async def test_page_of_a_replaced_version_is_not_served(owner, open_file):
    share, recipient = await open_file("contract.pdf", build_pdf("Old terms"))
    await replace_file(owner, share, "contract.pdf", build_pdf("New terms"))
    assert (await recipient.get(FIRST_PAGE)).status_code == 409


async def test_text_file_reflows_as_escaped_text(open_file):
    _, recipient = await open_file("notes.txt", b"if a <b> then")
    assert "if a &lt;b&gt; then" in (await recipient.get()).text


@pytest.mark.parametrize(("name", "content"), [("notes.txt", b"Notes"), ("tour.mp4", b"video")])
async def test_text_and_video_are_shown_with_the_watermark(open_file, name, content):
    _, recipient = await open_file(name, content, watermark="Harbor only")
    assert "Harbor only" in (await recipient.get()).text


async def test_page_of_a_photo_holds_none_of_its_metadata(open_file):
    exif, photo = Image.Exif(), io.BytesIO()
    exif[ExifTags.Base.Artist] = "Maya Chen"
    Image.new("RGB", (400, 300), "white").save(photo, "JPEG", exif=exif, comment="Maya Chen")
    _, recipient = await open_file("site.jpg", photo.getvalue())
    response = await recipient.get(FIRST_PAGE)
    assert (response.status_code, b"Maya Chen" in response.content) == (200, False)


async def test_unprocessed_file_is_announced_and_not_downloadable(owner, client):
    document = await owner.upload_document("contract.pdf", build_pdf("Terms"))
    recipient = await open_share(client, await create_share(owner, document, allowDownload=True))
    assert "Preparing the document" in (await recipient.get()).text
    assert (await recipient.get(DOWNLOAD)).status_code == 403


async def test_file_without_preview_is_not_downloadable_by_default(open_file):
    _, recipient = await open_file("plan.dwg", b"\0\1")
    assert "This file has no preview" in (await recipient.get()).text
    assert (await recipient.get(DOWNLOAD)).status_code == 403


async def test_allowed_download_is_tracked_once(open_file, get_tracking):
    share, recipient = await open_file("plan.dwg", b"\0\1", allowDownload=True)
    await recipient.get(DOWNLOAD)
    assert (await recipient.get(DOWNLOAD)).content == b"\0\1"
    assert [event["type"] for event in (await get_tracking(share))["events"]] == [
        "download",
        "open",
    ]


async def test_furthest_page_never_decreases(open_file, get_tracking):
    share, recipient = await open_file("contract.pdf", build_pdf("A", "B", "C"))
    await recipient.report_page(1, 2)
    await recipient.report_page(1, 1)
    [opener] = (await get_tracking(share))["openers"]
    assert (opener["furthestPage"], opener["pageCount"]) == (2, 3)


async def test_furthest_page_starts_over_on_a_new_version(owner, open_file, get_tracking):
    share, recipient = await open_file("contract.pdf", build_pdf("A", "B"))
    await recipient.report_page(1, 2)
    await replace_file(owner, share, "contract.pdf", build_pdf("C"))
    await recipient.get()
    assert (await get_tracking(share))["openers"][0]["furthestPage"] is None
