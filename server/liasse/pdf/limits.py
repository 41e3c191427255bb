"""Limits on one document, above what phones produce."""

from liasse.pdf.errors import FileRejectedError, RejectionReason

MAX_PIXEL_COUNT = 250_000_000
MAX_PAGE_COUNT = 2_000


def check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise FileRejectedError(
            RejectionReason.PIXEL_LIMIT_EXCEEDED,
            f"image of {width}x{height} pixels exceeds MAX_PIXEL_COUNT={MAX_PIXEL_COUNT}",
        )


def check_page_count(page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        raise FileRejectedError(
            RejectionReason.PAGE_LIMIT_EXCEEDED,
            f"page_count={page_count} exceeds MAX_PAGE_COUNT={MAX_PAGE_COUNT}",
        )
