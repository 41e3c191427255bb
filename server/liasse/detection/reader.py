"""Entry points: detect a PDF's type and dates from its text layer or by OCR."""

import subprocess
import time
from contextlib import suppress
from datetime import date
from itertools import islice

import pypdfium2

from liasse.detection.engine import detect_from_pages
from liasse.detection.layout import Page
from liasse.detection.ocr import read_image
from liasse.detection.result import Detection
from liasse.detection.tesseract import is_language_installed
from liasse.detection.text_layer import extract_words
from liasse.documents.taxonomy import DocType

FIRST_PAGE_COUNT = 2
MAX_TEXT_PAGE_COUNT = 15
OCR_DPI = 200
MAX_IMAGE_SIZE = 2400
OCR_TIMEOUT_SECONDS = 25
# A scan may carry a few words of text: a scanner app's mark, a watermark or a page number.
MIN_WORD_COUNT = 25


def is_ocr_available() -> bool:
    return is_language_installed()


def detect_from_text_layer(pdf: bytes, today: date) -> Detection | None:
    """Return None when the first pages have no usable text layer, so that OCR is needed."""
    with pypdfium2.PdfDocument(pdf) as document:
        page_iterator = (
            Page(extract_words(page)) for page in islice(document, MAX_TEXT_PAGE_COUNT)
        )
        pages = list(islice(page_iterator, FIRST_PAGE_COUNT))
        detection = detect_from_pages(pages, today, later_pages=page_iterator)
    if detection.doc_type is None and not _has_usable_text(pages[0]):
        return None
    return detection


def detect_with_ocr(pdf: bytes, today: date) -> Detection:
    """Read until the type and the dates are known. On timeout, return what was read so far."""
    deadline = time.monotonic() + OCR_TIMEOUT_SECONDS
    detection = Detection()
    pages: list[Page] = []
    with pypdfium2.PdfDocument(pdf) as document, suppress(subprocess.TimeoutExpired):
        for pdf_page in islice(document, FIRST_PAGE_COUNT):
            scale = min(OCR_DPI / 72, MAX_IMAGE_SIZE / max(pdf_page.get_size()))
            image = pdf_page.render(scale=scale, grayscale=True).to_pil()
            for words in read_image(image, deadline):
                pages.append(Page(words))
                detection = detect_from_pages(pages, today)
                if _is_complete(detection):
                    return detection
    return detection


def _has_usable_text(page: Page) -> bool:
    """A font without a Unicode mapping yields symbols in place of words."""
    words = [word.text for word in page.words if word.text.isascii() and word.text.isalpha()]
    return len(words) >= MIN_WORD_COUNT


def _is_complete(detection: Detection) -> bool:
    if detection.doc_type is DocType.ID_DOCUMENT and detection.expires_at is None:
        return False
    return detection.doc_type is not None and detection.issued_at is not None
