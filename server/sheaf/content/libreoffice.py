"""Converts Office files with headless LibreOffice."""

import json
import re
import tempfile
from pathlib import Path

from sheaf.content.external_tools import run_tool
from sheaf.content.file_formats import FileFormat
from sheaf.content.file_limits import MAX_PAGE_COUNT, UnreadableFileError

OPEN_DOCUMENT_FORMATS: dict[FileFormat, FileFormat] = {
    "doc": "odt",
    "rtf": "odt",
    "xls": "ods",
    "ppt": "odp",
}
PDF_EXPORT_FILTERS: dict[FileFormat, str] = {
    "docx": "writer_pdf_Export",
    "odt": "writer_pdf_Export",
    "xlsx": "calc_pdf_Export",
    "ods": "calc_pdf_Export",
    "pptx": "impress_pdf_Export",
    "odp": "impress_pdf_Export",
    "odg": "draw_pdf_Export",
}
PDF_EXPORT_OPTIONS = {
    "ExportNotes": {"type": "boolean", "value": "false"},
    "ExportNotesInMargin": {"type": "boolean", "value": "false"},
    "ExportNotesPages": {"type": "boolean", "value": "false"},
    "ExportHiddenSlides": {"type": "boolean", "value": "false"},
    "ExportFormFields": {"type": "boolean", "value": "false"},
    # One page more than the limit shows that the limit is exceeded, without exporting the rest.
    "PageRange": {"type": "string", "value": f"1-{MAX_PAGE_COUNT + 1}"},
}
# Writer and Calc number "never update links" differently.
PROFILE_SETTINGS = [
    ("Common/Security/Scripting", "DisableMacrosExecution", "true"),
    ("Common/Security/Scripting", "MacroSecurityLevel", "3"),
    ("Common/Security/Scripting", "BlockUntrustedRefererLinks", "true"),
    ("Common/Security/Scripting", "DisableActiveContent", "true"),
    ("Writer/Content/Update", "Link", "2"),
    ("Calc/Content/Update", "Link", "1"),
]
# The RTF filter loads the file that an INCLUDEPICTURE field names, whatever the profile says. So
# every field but a page number loses its instruction, and shows its stored result.
RTF_FIELD_INSTRUCTION_PATTERN = re.compile(
    rb"\\fldinst(?![\s{]*+(?:\\(?:rtlch|ltrch|fcs|a?fs?|c[sf]|insrsid|charrsid)\d*\s*)*+"
    rb"(?:PAGE|NUMPAGES)\s*(?:\\\\\* MERGEFORMAT\s*)?})"
)


def prepare_profile() -> Path:
    """Returns the profile directory, which is in TMPDIR and so private to a sandbox process."""
    profile_directory = Path(tempfile.gettempdir()) / "libreoffice-profile"
    settings_path = profile_directory / "user" / "registrymodifications.xcu"
    if not settings_path.exists():
        items = "".join(
            f'<item oor:path="/org.openoffice.Office.{path}">'
            f'<prop oor:name="{name}" oor:op="fuse"><value>{value}</value></prop></item>'
            for path, name, value in PROFILE_SETTINGS
        )
        settings_path.parent.mkdir(parents=True, exist_ok=True)
        settings_path.write_text(
            f'<oor:items xmlns:oor="http://openoffice.org/2001/registry">{items}</oor:items>'
        )
    return profile_directory


def run_conversion(input_path: Path, target: str) -> Path:
    """Writes the result beside `input_path`. `target` is an extension with an optional filter."""
    run_tool(
        "soffice",
        f"-env:UserInstallation={prepare_profile().as_uri()}",
        "--headless",
        "--norestore",
        "--convert-to",
        target,
        "--outdir",
        str(input_path.parent),
        str(input_path),
        confined_to=[input_path.parent, Path(tempfile.gettempdir())],
    )
    output_path = input_path.with_suffix(f".{target.partition(':')[0]}")
    if not output_path.exists():
        raise UnreadableFileError("damaged", "soffice wrote no output")
    return output_path


def convert_to_package(
    path: Path, file_format: FileFormat, output_directory: Path
) -> tuple[Path, FileFormat]:
    """Converts DOC, RTF, XLS and PPT to OpenDocument, and returns any other format as it is."""
    if file_format not in OPEN_DOCUMENT_FORMATS:
        return path, file_format
    content = path.read_bytes()
    if file_format == "rtf":
        content = RTF_FIELD_INSTRUCTION_PATTERN.sub(rb"\\*\\ignored", content)
    input_path = output_directory / f"legacy.{file_format}"
    input_path.write_bytes(content)
    package_format = OPEN_DOCUMENT_FORMATS[file_format]
    return run_conversion(input_path, package_format), package_format


def convert_to_pdf(path: Path, file_format: FileFormat) -> Path:
    options = json.dumps(PDF_EXPORT_OPTIONS)
    return run_conversion(path, f"pdf:{PDF_EXPORT_FILTERS[file_format]}:{options}")
