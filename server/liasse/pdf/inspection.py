"""The quick validation that runs during an upload request."""

from contextlib import closing
from dataclasses import dataclass, field

import pypdfium2 as pdfium

from liasse.pdf.errors import FileRejectedError, RejectionReason, reject_parser_errors
from liasse.pdf.heic.container import read_heic_image
from liasse.pdf.images.source import open_image
from liasse.pdf.media_types import MediaType, detect_media_type
from liasse.pdf.pdfium_documents import open_pdf, save_decrypted
from liasse.pdf.placeholders import has_real_pages


@dataclass(frozen=True)
class Inspection:
    page_count: int
    is_bundleable: bool
    # The decrypted copy, only when a user password was needed.
    unlocked_content: bytes | None = field(repr=False)


def inspect_file(content: bytes, password: str | None = None) -> Inspection:
    media_type = detect_media_type(content)
    with reject_parser_errors(media_type.name):
        if media_type is MediaType.PDF:
            return _inspect_pdf(content, password)
        _check_image(content, media_type)
    return Inspection(page_count=1, is_bundleable=True, unlocked_content=None)


def _inspect_pdf(content: bytes, password: str | None) -> Inspection:
    document, is_locked = _open_with_password_if_needed(content, password)
    with closing(document):
        for page_index in range(len(document)):
            # Raises for a page that the page tree counts and the file lacks.
            document.get_page_size(page_index)
        unlocked_content = save_decrypted(document) if is_locked else None
        return Inspection(len(document), has_real_pages(document), unlocked_content)


def _open_with_password_if_needed(
    content: bytes, password: str | None
) -> tuple[pdfium.PdfDocument, bool]:
    try:
        return open_pdf(content), False
    except FileRejectedError as error:
        if error.reason is not RejectionReason.PASSWORD_REQUIRED:
            raise
    return open_pdf(content, password), True


def _check_image(content: bytes, media_type: MediaType) -> None:
    # Opening checks every HEIC extent and PNG chunk. Only decoding shows that a JPEG is complete.
    if media_type is MediaType.HEIC:
        read_heic_image(content)
        return
    image, _ = open_image(content, media_type)
    if media_type is MediaType.JPEG:
        image.draft("L", (1, 1))
        image.load()
