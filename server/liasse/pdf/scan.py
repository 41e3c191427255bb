"""Assembles the scanner's page images into one PDF."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor

from pypdf.generic import StreamObject

from liasse.pdf.errors import FileRejectedError, RejectionReason
from liasse.pdf.images.decoding import decode_image
from liasse.pdf.images.pages import MAX_PAGE_PIXELS, add_image_page, build_page_xobject
from liasse.pdf.limits import check_page_count
from liasse.pdf.media_types import MediaType, detect_media_type
from liasse.pdf.writing import create_writer, serialize_pdf

_THREAD_COUNT = 3


def assemble_scan(pages: Sequence[bytes], rotations: Sequence[int]) -> bytes:
    """Return one A4 page per image, turned clockwise by its rotation in degrees.

    The output has no date or random id, so a retried upload has the same sha256.
    """
    if len(rotations) != len(pages) or any(rotation % 90 for rotation in rotations):
        raise ValueError(f"{rotations=} must be {len(pages)} multiples of 90")
    if not pages:
        raise FileRejectedError(RejectionReason.FILE_EMPTY, "scan has 0 pages")
    check_page_count(len(pages))
    writer = create_writer()
    with ThreadPoolExecutor(_THREAD_COUNT) as executor:
        for xobject in executor.map(_encode_page, pages, rotations):
            add_image_page(writer, xobject)
    return serialize_pdf(writer)


def _encode_page(content: bytes, rotation: int) -> StreamObject:
    media_type = detect_media_type(content)
    if media_type is MediaType.PDF:
        raise FileRejectedError(RejectionReason.FILE_TYPE_UNSUPPORTED, "scan page is not an image")
    image = decode_image(content, media_type, MAX_PAGE_PIXELS)
    return build_page_xobject(image.rotate(-rotation, expand=True), media_type)
