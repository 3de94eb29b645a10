"""Converts an Office file to a preview PDF that an outside recipient may see.

LibreOffice would draw tracked deletions and some comments, and could load linked files, so they
are removed from a copy first. Its export options leave out notes and hidden slides.
"""

import re
import shutil
import zipfile
from pathlib import Path

from lxml import etree

from sheaf.content.file_formats import FileFormat
from sheaf.content.libreoffice import convert_to_package, convert_to_pdf
from sheaf.content.office_package import (
    Element,
    OfficePackage,
    get_attribute,
    get_local_name,
    get_relation_kind,
    remove_elements,
)
from sheaf.content.tracked_changes import accept_open_document_changes, accept_word_changes

COMMENT_RELATION_KINDS = {"comments", "commentsExtended", "threadedComment", "commentAuthors"}
WORD_COMMENT_MARKERS = ("commentRangeStart", "commentRangeEnd", "commentReference")
OPEN_DOCUMENT_LINKS = ("section-source", "table-source", "cell-range-source", "dde-source")
TABLE_NAMESPACE = "{urn:oasis:names:tc:opendocument:xmlns:table:1.0}"
LINK_ATTRIBUTE = "{http://www.w3.org/1999/xlink}href"
EXTERNAL_ADDRESS_PATTERN = re.compile(r"^\s*(\w[\w+.-]*:|[/\\])|\.\.")
# Cell data holds nothing to remove, and can be too large to parse as a tree.
CELL_DATA_PART_PATTERN = re.compile(r"xl/(worksheets/[^/]+|sharedStrings)\.xml")


def clean_relationships(root: Element) -> None:
    for relationship in list(root):
        kind = get_relation_kind(relationship)
        is_linked_file = relationship.get("TargetMode") == "External" and kind != "hyperlink"
        if is_linked_file or kind in COMMENT_RELATION_KINDS:
            root.remove(relationship)


def clean_workbook(root: Element) -> None:
    """LibreOffice exports a hidden sheet that has a print area."""
    sheets = root.findall("{*}sheets/{*}sheet")
    hidden_indexes = {
        str(index)
        for index, sheet in enumerate(sheets)
        if sheet.get("state", "visible") != "visible"
    }
    for name in root.findall("{*}definedNames/{*}definedName"):
        if name.get("localSheetId") in hidden_indexes and "Print_" in name.get("name", ""):
            name.getparent().remove(name)


def exclude_hidden_tables(root: Element) -> None:
    """The OpenDocument counterpart of clean_workbook."""
    hidden_style_names = {
        get_attribute(properties.getparent(), "name")
        for properties in root.iter("{*}table-properties")
        if get_attribute(properties, "display") == "false"
    }
    for table in root.iterfind("{*}body/{*}spreadsheet/{*}table"):
        if get_attribute(table, "style-name") in hidden_style_names:
            table.attrib.pop(f"{TABLE_NAMESPACE}print-ranges", None)
            table.set(f"{TABLE_NAMESPACE}print", "false")


def clean_open_document_part(root: Element) -> None:
    exclude_hidden_tables(root)
    accept_open_document_changes(root)
    remove_elements(root, "annotation", "annotation-end", *OPEN_DOCUMENT_LINKS)
    for element in root.iterfind(f".//*[@{LINK_ATTRIBUTE}]"):
        is_external = EXTERNAL_ADDRESS_PATTERN.search(get_attribute(element, "href") or "")
        if is_external and get_local_name(element) != "a":
            del element.attrib[LINK_ATTRIBUTE]


def clean_part(root: Element) -> None:
    if get_local_name(root) == "Relationships":
        clean_relationships(root)
    elif get_local_name(root) == "workbook":
        clean_workbook(root)
    elif "wordprocessingml" in root.tag:
        accept_word_changes(root)
        remove_elements(root, *WORD_COMMENT_MARKERS)
    elif "opendocument" in root.tag:
        clean_open_document_part(root)


def write_clean_package(path: Path, output_path: Path) -> None:
    with OfficePackage(path) as package, zipfile.ZipFile(output_path, "w") as output:
        for entry in package.infolist():
            name = entry.filename
            is_xml = entry.file_size > 0 and name.lower().endswith((".xml", ".rels"))
            if is_xml and not CELL_DATA_PART_PATTERN.fullmatch(name):
                root = package.parse_part(name)
                clean_part(root)
                output.writestr(name, etree.tostring(root, encoding="UTF-8", xml_declaration=True))
            else:
                with package.open(entry) as source, output.open(name, "w") as destination:
                    shutil.copyfileobj(source, destination)


def convert_office_to_pdf(path: Path, file_format: FileFormat, output_directory: Path) -> Path:
    package_path, package_format = convert_to_package(path, file_format, output_directory)
    clean_path = output_directory / f"preview.{package_format}"
    write_clean_package(package_path, clean_path)
    return convert_to_pdf(clean_path, package_format)
