"""Media type detection from signatures. No parser runs, so an API thread may call it."""

import re
from enum import StrEnum

from liasse.pdf.errors import FileRejectedError, RejectionReason

PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
JPEG_SIGNATURE = b"\xff\xd8\xff"

_HEVC_IMAGE_BRANDS = {b"heic", b"heix", b"heim", b"heis"}
_MAX_FILE_TYPE_BOX_SIZE = 256
_PDF_HEADER = re.compile(rb"%PDF-\d")
# Viewers accept a header that starts anywhere in the first 1,024 bytes.
_PDF_HEADER_SEARCH_END = 1024 + len(b"%PDF-1")


class MediaType(StrEnum):
    PDF = "application/pdf"
    JPEG = "image/jpeg"
    PNG = "image/png"
    HEIC = "image/heic"


def detect_media_type(content: bytes) -> MediaType:
    if not content:
        raise FileRejectedError(RejectionReason.FILE_EMPTY, "content has 0 bytes")
    if content.startswith(JPEG_SIGNATURE):
        return MediaType.JPEG
    if content.startswith(PNG_SIGNATURE):
        return MediaType.PNG
    if _read_brands(content) & _HEVC_IMAGE_BRANDS:
        return MediaType.HEIC
    # A ZIP archive can store an uncompressed PDF as its first entry.
    if find_pdf_header(content) is not None and not content.startswith(b"PK\x03\x04"):
        return MediaType.PDF
    raise FileRejectedError(
        RejectionReason.FILE_TYPE_UNSUPPORTED, "content has no PDF, JPEG, PNG or HEIC signature"
    )


def find_pdf_header(content: bytes) -> int | None:
    match = _PDF_HEADER.search(content, 0, _PDF_HEADER_SEARCH_END)
    return match.start() if match else None


def _read_brands(content: bytes) -> set[bytes]:
    if content[4:8] != b"ftyp":
        return set()
    box_size = min(int.from_bytes(content[:4]), _MAX_FILE_TYPE_BOX_SIZE)
    return {content[offset : offset + 4] for offset in range(8, box_size, 4)}
