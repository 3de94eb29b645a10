"""Builds the demo's rich text and files from outlines: "# " starts a heading, "- " a list item."""

import io
import zipfile
from collections.abc import Callable
from html import escape

from fpdf import FPDF
from PIL import Image, ImageDraw, ImageFont

OOXML = "http://schemas.openxmlformats.org"
ODF = "urn:oasis:names:tc:opendocument:xmlns"


def build_html(outline: str) -> str:
    blocks = []
    for line in escape(outline, quote=False).splitlines():
        if line.startswith("# "):
            blocks.append(f"<h2>{line[2:]}</h2>")
        elif line.startswith("- "):
            blocks.append(f"<ul><li><p>{line[2:]}</p></li></ul>")
        else:
            blocks.append(f"<p>{line}</p>")
    return "".join(blocks).replace("</ul><ul>", "")


def build_pdf(outline: str) -> bytes:
    """A line of "---" starts a new page."""
    pdf = FPDF()
    pdf.set_margins(22, 22)
    for page in outline.split("---\n"):
        pdf.add_page()
        for line in page.splitlines():
            is_heading = line.startswith("# ")
            pdf.set_font("Helvetica", "B" if is_heading else "", 16 if is_heading else 13)
            pdf.multi_cell(0, 7.5, line.removeprefix("# "), align="L")
            pdf.ln(4)
    return bytes(pdf.output())


def build_scan(outline: str) -> bytes:
    image = Image.new("RGB", (1240, 1000), "#fbfaf6")
    text = outline.replace("# ", "")
    font = ImageFont.load_default(40)
    ImageDraw.Draw(image).multiline_text((100, 110), text, fill="#222222", font=font, spacing=34)
    output = io.BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()


def _build_zip(parts: dict[str, str]) -> bytes:
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        for name, content in parts.items():
            archive.writestr(name, content)
    return output.getvalue()


def _build_relationships(relationship_type: str, target: str) -> str:
    return (
        f'<Relationships xmlns="{OOXML}/package/2006/relationships"><Relationship Id="rId1" '
        f'Type="{OOXML}/officeDocument/2006/relationships/{relationship_type}" Target="{target}"/>'
        "</Relationships>"
    )


def _build_ooxml(parts: dict[str, str], content_types: dict[str, str]) -> bytes:
    """The first of `parts` is the main part."""
    overrides = "".join(
        f'<Override PartName="/{name}" '
        f'ContentType="application/vnd.openxmlformats-officedocument.{content_type}+xml"/>'
        for name, content_type in content_types.items()
    )
    types = (
        f'<Types xmlns="{OOXML}/package/2006/content-types"><Default Extension="rels" '
        f'ContentType="application/vnd.openxmlformats-package.relationships+xml"/>{overrides}</Types>'
    )
    relationships = _build_relationships("officeDocument", next(iter(parts)))
    return _build_zip({"[Content_Types].xml": types, "_rels/.rels": relationships, **parts})


def build_docx(outline: str) -> bytes:
    paragraphs = "".join(
        f'<w:p><w:pPr><w:spacing w:after="160"/></w:pPr><w:r><w:rPr><w:sz w:val="26"/>'
        f"{'<w:b/>' if line.startswith('# ') else ''}</w:rPr>"
        f"<w:t>{line.removeprefix('# ')}</w:t></w:r></w:p>"
        for line in escape(outline).splitlines()
    )
    document = (
        f'<w:document xmlns:w="{OOXML}/wordprocessingml/2006/main">'
        f"<w:body>{paragraphs}</w:body></w:document>"
    )
    return _build_ooxml(
        {"word/document.xml": document}, {"word/document.xml": "wordprocessingml.document.main"}
    )


def build_xlsx(table: str) -> bytes:
    """Cells are separated by " | "."""
    rows = "".join(
        "<row>"
        + "".join(f'<c t="inlineStr"><is><t>{cell}</t></is></c>' for cell in line.split(" | "))
        + "</row>"
        for line in escape(table).splitlines()
    )
    namespace = f'xmlns="{OOXML}/spreadsheetml/2006/main"'
    parts = {
        "xl/workbook.xml": (
            f'<workbook {namespace} xmlns:r="{OOXML}/officeDocument/2006/relationships">'
            '<sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>'
        ),
        "xl/_rels/workbook.xml.rels": _build_relationships("worksheet", "worksheets/sheet1.xml"),
        "xl/worksheets/sheet1.xml": (
            f'<worksheet {namespace}><cols><col min="1" max="3" width="27" customWidth="1"/></cols>'
            f"<sheetData>{rows}</sheetData></worksheet>"
        ),
    }
    content_types = {
        "xl/workbook.xml": "spreadsheetml.sheet.main",
        "xl/worksheets/sheet1.xml": "spreadsheetml.worksheet",
    }
    return _build_ooxml(parts, content_types)


def build_odp(outline: str) -> bytes:
    """Each heading starts a slide."""
    slides = "".join(
        '<draw:page><draw:frame svg:x="2cm" svg:y="2cm" svg:width="24cm" svg:height="12cm">'
        f"<draw:text-box><text:p>{'</text:p><text:p>'.join(slide.splitlines())}</text:p>"
        "</draw:text-box></draw:frame></draw:page>"
        for slide in escape(outline).split("# ")[1:]
    )
    media_type = "application/vnd.oasis.opendocument.presentation"
    content = (
        f'<office:document-content xmlns:office="{ODF}:office:1.0" xmlns:text="{ODF}:text:1.0" '
        f'xmlns:draw="{ODF}:drawing:1.0" xmlns:svg="{ODF}:svg-compatible:1.0"><office:body>'
        f"<office:presentation>{slides}</office:presentation></office:body></office:document-content>"
    )
    manifest = (
        f'<manifest:manifest xmlns:manifest="{ODF}:manifest:1.0">'
        f'<manifest:file-entry manifest:full-path="/" manifest:media-type="{media_type}"/>'
        '<manifest:file-entry manifest:full-path="content.xml" manifest:media-type="text/xml"/>'
        "</manifest:manifest>"
    )
    return _build_zip(
        {"mimetype": media_type, "content.xml": content, "META-INF/manifest.xml": manifest}
    )


FILE_BUILDERS: dict[str, Callable[[str], bytes]] = {
    "docx": build_docx,
    "jpg": build_scan,
    "md": str.encode,
    "odp": build_odp,
    "pdf": build_pdf,
    "xlsx": build_xlsx,
}
