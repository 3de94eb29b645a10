"""Accepts the tracked changes in an XML part, so that deleted text is neither indexed nor shown."""

from lxml import etree

from sheaf.content.office_package import Element, remove_elements

WORD_CHANGE_RECORDS = (
    "moveFromRangeStart",
    "moveFromRangeEnd",
    "moveToRangeStart",
    "moveToRangeEnd",
    "rPrChange",
    "pPrChange",
    "sectPrChange",
    "tblPrChange",
    "tblPrExChange",
    "tblGridChange",
    "trPrChange",
    "tcPrChange",
    "numberingChange",
    "cellIns",
)


def accept_word_changes(root: Element) -> None:
    remove_elements(root, *WORD_CHANGE_RECORDS)
    for marker in root.findall(".//{*}trPr/{*}del") + root.findall(".//{*}tcPr/{*}cellDel"):
        row_or_cell = marker.getparent().getparent()
        row_or_cell.getparent().remove(row_or_cell)
    for table in root.findall(".//{*}tbl"):
        if table.find(".//{*}tr") is None:
            table.getparent().remove(table)
    joined_paragraphs = [
        paragraph
        for paragraph in root.iter("{*}p")
        if paragraph.find("{*}pPr/{*}rPr/{*}del") is not None
        or paragraph.find("{*}pPr/{*}rPr/{*}moveFrom") is not None
    ]
    remove_elements(root, "del", "moveFrom", "delText", "delInstrText")
    etree.strip_tags(root, "{*}ins", "{*}moveTo")
    for paragraph in joined_paragraphs:
        join_with_next_paragraph(paragraph)


def join_with_next_paragraph(paragraph: Element) -> None:
    """Applies the deletion of a paragraph mark."""
    next_paragraph = paragraph.getnext()
    if next_paragraph is None or next_paragraph.tag != paragraph.tag:
        return
    paragraph.remove(paragraph.find("{*}pPr"))
    insertion_index = 0 if next_paragraph.find("{*}pPr") is None else 1
    next_paragraph[insertion_index:insertion_index] = list(paragraph)
    paragraph.getparent().remove(paragraph)


def accept_open_document_changes(root: Element) -> None:
    # Deleted content is stored inside tracked-changes; the body only has markers.
    remove_elements(root, "tracked-changes", "change", "change-start", "change-end")
