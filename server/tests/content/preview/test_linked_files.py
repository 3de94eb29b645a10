"""A link in an uploaded file must not pull a file of the server, or a URL, into the preview."""

import base64
import functools
import threading
from http.server import HTTPServer, SimpleHTTPRequestHandler

import pypdfium2 as pdfium
import pytest

from sheaf.content.landlock import FIRST_NETWORK_ABI_VERSION, get_abi_version
from tests.support.office_files import build_docx, build_odt, build_run, build_xlsx
from tests.support.sample_files import (
    build_preview,
    convert_file,
    draw_text_image,
    read_preview_text,
)

pytestmark = pytest.mark.skipif(
    get_abi_version() < FIRST_NETWORK_ABI_VERSION, reason="requires Landlock (Linux 6.7 or later)"
)


def build_frame(image):
    return build_odt(
        f'<text:p><draw:frame svg:width="9cm" svg:height="3cm">{image}</draw:frame></text:p>'
    )


async def build_linking_file(file_name, url):
    shape = '<v:shape style="width:300pt;height:100pt"><v:imagedata r:id="link"/></v:shape>'
    odt = build_frame(f'<draw:image xlink:href="{url}"/>')
    svg = (
        '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" '
        f'width="900" height="300"><image width="900" height="300" xlink:href="{url}"/></svg>'
    )
    svg_data = f"<office:binary-data>{base64.b64encode(svg.encode()).decode()}</office:binary-data>"
    if file_name == "link.doc":
        return await convert_file("a.odt", odt, "doc")
    return {
        "link.odt": odt,
        "svg.odt": build_frame(f"<draw:image>{svg_data}</draw:image>"),
        "link.docx": build_docx(
            f"<w:p><w:r><w:pict>{shape}</w:pict></w:r></w:p>", links={"link": ("image", url)}
        ),
        "field.docx": build_docx(
            f"<w:p><w:fldSimple w:instr='INCLUDEPICTURE \"{url}\" \\d'>{build_run('x')}"
            "</w:fldSimple></w:p>"
        ),
        "field.rtf": rf'{{\rtf1{{\field{{\*\fldinst INCLUDEPICTURE "{url}"}}}}\par}}'.encode(),
        "formula.xlsx": build_xlsx({"S": f'<row><c><f>_xlfn.WEBSERVICE("{url}")</f></c></row>'}),
    }[file_name]


LINKING_FILE_NAMES = [
    "link.odt",
    "svg.odt",
    "link.doc",
    "link.docx",
    "field.docx",
    "field.rtf",
    "formula.xlsx",
]


@pytest.fixture
def web_server(tmp_path):
    class RecordingHandler(SimpleHTTPRequestHandler):
        def log_message(self, *_):
            server.requests.append(self.requestline)

    server = HTTPServer(("127.0.0.1", 0), functools.partial(RecordingHandler, directory=tmp_path))
    server.requests = []
    threading.Thread(target=server.serve_forever, daemon=True).start()
    yield server
    server.shutdown()
    server.server_close()


@pytest.mark.parametrize("file_name", LINKING_FILE_NAMES)
async def test_linked_image_on_the_server_is_not_drawn(tmp_path, tmp_path_factory, file_name):
    image_path = tmp_path / "secret.png"
    content = await build_linking_file(file_name, image_path.as_uri())
    draw_text_image("classified").save(image_path)
    output_directory = tmp_path_factory.mktemp("output")

    preview = pdfium.PdfDocument(await build_preview(output_directory, file_name, content))

    images = preview[0].get_objects(filter=[pdfium.raw.FPDF_PAGEOBJ_IMAGE])
    assert [image.get_px_size() for image in images if image.get_px_size()[0] > 100] == []


@pytest.mark.parametrize("file_name", LINKING_FILE_NAMES)
async def test_linked_url_is_not_requested(tmp_path, web_server, file_name):
    content = await build_linking_file(
        file_name, f"http://127.0.0.1:{web_server.server_port}/a.png"
    )
    web_server.requests.clear()
    await build_preview(tmp_path, file_name, content)
    assert web_server.requests == []


async def test_linked_section_on_the_server_is_not_drawn(tmp_path):
    secret_path = tmp_path / "secret.txt"
    secret_path.write_text("classified")
    content = build_odt(
        f'<text:section text:name="s"><text:section-source xlink:href="{secret_path.as_uri()}"/>'
        "<text:p>Stored</text:p></text:section>"
    )
    assert await read_preview_text("a.odt", content) == "Stored"
