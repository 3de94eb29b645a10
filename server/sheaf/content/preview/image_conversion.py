"""Converts an image to a preview PDF: upright, opaque, of bounded size and without metadata."""

import io
import math
import re
import shutil
from collections.abc import Iterator
from pathlib import Path

import pypdfium2 as pdfium
from PIL import Image, ImageOps, ImageSequence

from sheaf.content.external_tools import run_tool
from sheaf.content.file_limits import MAX_PIXEL_COUNT, UnreadableFileError, check_page_count

PILLOW_FORMATS = ["JPEG", "PNG", "GIF", "WEBP", "BMP", "TIFF", "AVIF"]
HEIF_BRANDS = (b"heic", b"heix", b"heim", b"heis", b"hevc", b"hevx", b"mif1", b"msf1")
# A 20-byte "ispe" box declares an image's width and height.
HEIF_SIZE_PATTERN = re.compile(rb"\0\0\0\x14ispe\0{4}(.{4})(.{4})", re.DOTALL)
MAX_PREVIEW_PIXEL_COUNT = 6_000_000
MAX_JPEG_SIDE = 65_000
JPEG_QUALITY = 90

# check_pixel_count replaces Pillow's limit, and also covers each page of a TIFF.
Image.MAX_IMAGE_PIXELS = None


def check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise UnreadableFileError("too_many_pixels", f"{width}x{height} > {MAX_PIXEL_COUNT}")


def read_heif_frames(path: Path, output_directory: Path) -> Iterator[Image.Image]:
    for width, height in HEIF_SIZE_PATTERN.findall(path.read_bytes()):
        check_pixel_count(int.from_bytes(width), int.from_bytes(height))
    input_path = shutil.copyfile(path, output_directory / "source.heic")
    run_tool("heif-convert", "-q", "95", str(input_path), str(output_directory / "frame.jpg"))
    frame_paths = [
        frame_path
        for frame_path in output_directory.iterdir()
        if re.fullmatch(r"frame(-\d+)?\.jpg", frame_path.name)
    ]
    check_page_count(len(frame_paths))
    # heif-convert has already applied the rotation, so the EXIF orientation is ignored.
    for frame_path in sorted(frame_paths, key=lambda item: (len(item.name), item.name)):
        with Image.open(frame_path) as frame:
            yield frame


def read_frames(path: Path, output_directory: Path) -> Iterator[Image.Image]:
    with path.open("rb") as file:
        is_heif = file.read(12)[8:] in HEIF_BRANDS
    if is_heif:
        yield from read_heif_frames(path, output_directory)
        return
    with Image.open(path, formats=PILLOW_FORMATS) as image:
        # The frames of a TIFF are pages; those of other formats are an animation.
        has_pages = image.format == "TIFF"
        check_page_count(getattr(image, "n_frames", 1) if has_pages else 1)
        for frame in ImageSequence.Iterator(image) if has_pages else [image]:
            check_pixel_count(*frame.size)
            yield ImageOps.exif_transpose(frame)


def encode_frame(frame: Image.Image) -> io.BytesIO:
    if frame.mode.startswith("I"):
        # Converting 16-bit samples directly would clip them to white.
        frame = frame.convert("I").point(lambda sample: sample / 256).convert("L")
    frame = frame.convert("RGBA" if frame.has_transparency_data else "RGB")
    scale = min(
        math.sqrt(MAX_PREVIEW_PIXEL_COUNT / (frame.width * frame.height)),
        MAX_JPEG_SIDE / max(frame.size),
    )
    frame.thumbnail((math.ceil(frame.width * scale), math.ceil(frame.height * scale)))
    opaque_frame = Image.new("RGB", frame.size, "white")
    opaque_frame.paste(frame, mask=frame if frame.mode == "RGBA" else None)
    output = io.BytesIO()
    opaque_frame.save(output, "JPEG", quality=JPEG_QUALITY)
    output.seek(0)
    return output


def convert_image_to_pdf(path: Path, output_directory: Path) -> Path:
    """A page measures one point for each pixel of the preview."""
    document = pdfium.PdfDocument.new()
    for frame in read_frames(path, output_directory):
        image = pdfium.PdfImage.new(document)
        image.load_jpeg(encode_frame(frame), inline=True)
        width, height = image.get_px_size()
        image.set_matrix(pdfium.PdfMatrix().scale(width, height))
        page = document.new_page(width, height)
        page.insert_obj(image)
        page.gen_content()
        page.close()
    output_path = output_directory / "preview.pdf"
    document.save(output_path)
    document.close()
    return output_path
