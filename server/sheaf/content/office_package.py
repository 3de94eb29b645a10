"""Reads the zip container and the XML parts of OOXML and OpenDocument files.

Elements are matched by local name, which covers both Transitional and Strict OOXML namespaces.
"""

import posixpath
import zipfile
from collections.abc import Iterator
from pathlib import Path
from typing import Any, NamedTuple, TypeAlias
from urllib.parse import unquote

from lxml import etree

from sheaf.content.file_limits import MAX_UNPACKED_BYTES, UnreadableFileError

Element: TypeAlias = Any

PARSER_OPTIONS = {
    "resolve_entities": False,
    "no_network": True,
    "remove_comments": True,
    "remove_pis": True,
    "huge_tree": True,
}


class Relationship(NamedTuple):
    kind: str
    part_name: str


class OfficePackage(zipfile.ZipFile):
    def __init__(self, path: Path) -> None:
        super().__init__(path)
        # zipfile never returns more than an entry's declared size, so the declaration is binding.
        unpacked_bytes = sum(entry.file_size for entry in self.infolist())
        if unpacked_bytes > MAX_UNPACKED_BYTES:
            detail = f"unpacked_bytes {unpacked_bytes} > {MAX_UNPACKED_BYTES}"
            raise UnreadableFileError("unpacked_too_large", detail)
        # Part names are case-insensitive.
        self._entries = {entry.filename.lower(): entry for entry in self.infolist()}

    @property
    def main_part(self) -> str:
        return self.find_related_parts("", "officeDocument")[0]

    def has_part(self, part_name: str) -> bool:
        return part_name.lower() in self._entries

    def parse_part(self, part_name: str) -> Element:
        with self.open(self._entries[part_name.lower()]) as stream:
            return etree.parse(stream, etree.XMLParser(**PARSER_OPTIONS)).getroot()

    def stream_elements(self, part_name: str, *local_names: str) -> Iterator[Element]:
        """Yields the named elements and frees each one, for parts too large to hold as a tree."""
        tags = [f"{{*}}{name}" for name in local_names]
        with self.open(self._entries[part_name.lower()]) as stream:
            for _, element in etree.iterparse(stream, tag=tags, **PARSER_OPTIONS):
                yield element
                element.clear()

    def read_relationships(self, part_name: str) -> dict[str, Relationship]:
        """Returns the relationships of `part_name` to parts that exist, by relationship id."""
        directory, base_name = posixpath.split(part_name)
        relationships_part = posixpath.join(directory, "_rels", f"{base_name}.rels")
        if not self.has_part(relationships_part):
            return {}
        relationships = {}
        for element in self.parse_part(relationships_part):
            target = posixpath.join("/", directory, unquote(element.get("Target", "")))
            target = posixpath.normpath(target).lstrip("/")
            if self.has_part(target):
                relationships[element.get("Id")] = Relationship(get_relation_kind(element), target)
        return relationships

    def find_related_parts(self, part_name: str, *kinds: str) -> list[str]:
        relationships = self.read_relationships(part_name).values()
        return [
            relationship.part_name for relationship in relationships if relationship.kind in kinds
        ]


def get_local_name(element: Element) -> str:
    return str(element.tag).rpartition("}")[2]


def get_attribute(element: Element, local_name: str) -> str | None:
    """Returns a namespaced attribute, such as r:id, in whichever namespace it is."""
    suffix = f"}}{local_name}"
    return next((value for name, value in element.items() if name.endswith(suffix)), None)


def get_relation_kind(relationship: Element) -> str:
    return str(relationship.get("Type", "")).rpartition("/")[2]


def remove_elements(root: Element, *local_names: str) -> None:
    """Removes the named elements with their content, and keeps the text that follows them."""
    etree.strip_elements(root, *(f"{{*}}{name}" for name in local_names), with_tail=False)
