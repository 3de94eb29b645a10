"""Builds minimal OOXML and OpenDocument files from XML fragments."""

import io
import zipfile

RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
MEDIA_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument"
WORD = (
    'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" '
    'xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006" '
    f'xmlns:v="urn:schemas-microsoft-com:vml" xmlns:r="{RELATIONSHIPS}"'
)
SHEET = (
    f'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="{RELATIONSHIPS}"'
)
SLIDES = (
    'xmlns:p="http://schemas.openxmlformats.org/presentationml/2006/main" '
    f'xmlns:a="http://schemas.openxmlformats.org/drawingml/2006/main" xmlns:r="{RELATIONSHIPS}"'
)
OPEN_DOCUMENT = (
    " ".join(
        f'xmlns:{name}="urn:oasis:names:tc:opendocument:xmlns:{name}:1.0"'
        for name in ("office", "text", "table", "style")
    )
    + ' xmlns:draw="urn:oasis:names:tc:opendocument:xmlns:drawing:1.0"'
    + ' xmlns:svg="urn:oasis:names:tc:opendocument:xmlns:svg-compatible:1.0"'
    + ' xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:xlink="http://www.w3.org/1999/xlink"'
)
REVISION = 'w:id="7" w:author="Maya" w:date="2026-01-05T10:00:00Z"'


def build_zip(parts):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in parts.items():
            archive.writestr(zipfile.ZipInfo(name), content)
    return output.getvalue()


def read_zip(content):
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def build_relationships(targets):
    """`targets` maps a relationship id to (kind, target)."""
    items = "".join(
        f'<Relationship Id="{identifier}" Type="{RELATIONSHIPS}/{kind}" Target="{target}" '
        f'TargetMode="{"External" if ":" in target else "Internal"}"/>'
        for identifier, (kind, target) in targets.items()
    )
    namespace = "http://schemas.openxmlformats.org/package/2006/relationships"
    return f'<Relationships xmlns="{namespace}">{items}</Relationships>'


def build_ooxml(main_part, media_subtype, parts):
    content_types = (
        '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">'
        '<Default Extension="xml" ContentType="application/xml"/><Default Extension="rels" '
        'ContentType="application/vnd.openxmlformats-package.relationships+xml"/>'
        f'<Override PartName="/{main_part}" '
        f'ContentType="{MEDIA_TYPE_PREFIX}.{media_subtype}.main+xml"/></Types>'
    )
    relationships = build_relationships({"main": ("officeDocument", main_part)})
    return build_zip({"[Content_Types].xml": content_types, "_rels/.rels": relationships, **parts})


def build_run(text):
    return f'<w:r><w:t xml:space="preserve">{text}</w:t></w:r>'


def build_paragraph(text):
    return f"<w:p>{build_run(text)}</w:p>"


def build_deletion(text):
    return f"<w:del {REVISION}><w:r><w:delText>{text}</w:delText></w:r></w:del>"


def build_docx(body, links=None, **related_parts):
    """`related_parts` maps header, footer, footnotes, endnotes or comments to their content."""
    root_names = {"header": "hdr", "footer": "ftr"}
    references = "".join(
        f'<w:{kind}Reference w:type="default" r:id="{kind}"/>'
        for kind in root_names
        if kind in related_parts
    )
    targets = {kind: (kind, f"{kind}.xml") for kind in related_parts} | (links or {})
    parts = {
        "word/document.xml": (
            f"<w:document {WORD}><w:body>{body}<w:sectPr>{references}</w:sectPr></w:body>"
            "</w:document>"
        ),
        "word/_rels/document.xml.rels": build_relationships(targets),
    }
    for kind, content in related_parts.items():
        root = root_names.get(kind, kind)
        parts[f"word/{kind}.xml"] = f"<w:{root} {WORD}>{content}</w:{root}>"
    return build_ooxml("word/document.xml", "wordprocessingml.document", parts)


def build_text_row(*values):
    cells = "".join(f'<c t="inlineStr"><is><t>{value}</t></is></c>' for value in values)
    return f"<row>{cells}</row>"


def build_xlsx(sheets, hidden_sheets=(), defined_names="", shared_strings="", styles="", note=""):
    """`sheets` maps a sheet's name to its rows. `note` is attached to the first cell."""
    entries = "".join(
        f'<sheet name="{name}" sheetId="{index + 1}" r:id="sheet{index}" '
        f'state="{"hidden" if name in hidden_sheets else "visible"}"/>'
        for index, name in enumerate(sheets)
    )
    targets = {kind: (kind, f"{kind}.xml") for kind in ("sharedStrings", "styles")}
    parts = {
        "xl/workbook.xml": (
            f"<workbook {SHEET}><sheets>{entries}</sheets>"
            f"<definedNames>{defined_names}</definedNames></workbook>"
        ),
        "xl/sharedStrings.xml": f"<sst {SHEET}>{shared_strings}</sst>",
        "xl/styles.xml": f"<styleSheet {SHEET}>{styles}</styleSheet>",
    }
    for index, rows in enumerate(sheets.values()):
        targets[f"sheet{index}"] = ("worksheet", f"worksheets/sheet{index}.xml")
        parts[f"xl/worksheets/sheet{index}.xml"] = (
            f"<worksheet {SHEET}><sheetData>{rows}</sheetData>"
            '<pageSetup cellComments="atEnd"/></worksheet>'
        )
    if note:
        parts["xl/worksheets/_rels/sheet0.xml.rels"] = build_relationships(
            {"notes": ("comments", "../comments.xml")}
        )
        parts["xl/comments.xml"] = (
            f"<comments {SHEET}><authors><author>Maya</author></authors><commentList>"
            f'<comment ref="A1" authorId="0"><text><t>{note}</t></text></comment>'
            "</commentList></comments>"
        )
    parts["xl/_rels/workbook.xml.rels"] = build_relationships(targets)
    return build_ooxml("xl/workbook.xml", "spreadsheetml.sheet", parts)


def build_shape_tree(text):
    return (
        '<p:cSld><p:spTree><p:sp><p:nvSpPr><p:cNvPr id="2" name="Text"/><p:cNvSpPr txBox="1"/>'
        '<p:nvPr/></p:nvSpPr><p:spPr><a:xfrm><a:off x="500000" y="500000"/>'
        '<a:ext cx="8000000" cy="1000000"/></a:xfrm><a:prstGeom prst="rect"/></p:spPr>'
        f"<p:txBody><a:bodyPr/><a:p><a:r><a:t>{text}</a:t></a:r></a:p></p:txBody>"
        "</p:sp></p:spTree></p:cSld>"
    )


def build_pptx(slides, hidden_slides=()):
    """`slides` maps a slide's text to its speaker notes."""
    parts, targets, entries = {}, {}, ""
    for index, (text, notes) in enumerate(slides.items()):
        show = int(text not in hidden_slides)
        entries += f'<p:sldId id="{256 + index}" r:id="slide{index}"/>'
        targets[f"slide{index}"] = ("slide", f"slides/slide{index}.xml")
        parts[f"ppt/slides/slide{index}.xml"] = (
            f'<p:sld {SLIDES} show="{show}">{build_shape_tree(text)}</p:sld>'
        )
        parts[f"ppt/slides/_rels/slide{index}.xml.rels"] = build_relationships(
            {"notes": ("notesSlide", f"../notes/notes{index}.xml")}
        )
        parts[f"ppt/notes/notes{index}.xml"] = (
            f"<p:notes {SLIDES}>{build_shape_tree(notes)}</p:notes>"
        )
    parts["ppt/presentation.xml"] = (
        f"<p:presentation {SLIDES}><p:sldIdLst>{entries}</p:sldIdLst>"
        '<p:sldSz cx="9144000" cy="6858000"/><p:notesSz cx="6858000" cy="9144000"/>'
        "</p:presentation>"
    )
    parts["ppt/_rels/presentation.xml.rels"] = build_relationships(targets)
    return build_ooxml("ppt/presentation.xml", "presentationml.presentation", parts)


def build_odt(body, manifest_content=""):
    media_type = "application/vnd.oasis.opendocument.text"
    manifest = (
        '<m:manifest xmlns:m="urn:oasis:names:tc:opendocument:xmlns:manifest:1.0">'
        f'<m:file-entry m:full-path="/" m:media-type="{media_type}"/>'
        f'<m:file-entry m:full-path="content.xml" m:media-type="text/xml">{manifest_content}'
        "</m:file-entry></m:manifest>"
    )
    content = (
        f"<office:document-content {OPEN_DOCUMENT}><office:body><office:text>{body}"
        "</office:text></office:body></office:document-content>"
    )
    return build_zip(
        {"mimetype": media_type, "META-INF/manifest.xml": manifest, "content.xml": content}
    )
