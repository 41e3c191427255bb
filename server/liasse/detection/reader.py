"""Entry points: detect a PDF's type and dates from its text layer or by OCR."""

from datetime import date

import pypdfium2

from liasse.detection.engine import detect_from_pages
from liasse.detection.layout import Page
from liasse.detection.ocr import is_tesseract_installed, recognize_words
from liasse.detection.result import Detection
from liasse.detection.text_layer import extract_words

MAX_PAGE_COUNT = 2
MIN_WORD_COUNT = 12


def is_ocr_available() -> bool:
    return is_tesseract_installed()


def detect_from_text_layer(pdf: bytes, today: date) -> Detection | None:
    """Return None when the first pages have no usable text layer, so that OCR is needed."""
    with pypdfium2.PdfDocument(pdf) as document:
        page_count = min(len(document), MAX_PAGE_COUNT)
        pages = [Page(extract_words(document[index])) for index in range(page_count)]
    if sum(len(page.words) for page in pages) < MIN_WORD_COUNT:
        return None
    return detect_from_pages(pages, today)


def detect_with_ocr(pdf: bytes, today: date) -> Detection:
    with pypdfium2.PdfDocument(pdf) as document:
        image = document[0].render(scale=200 / 72, grayscale=True).to_pil()
        return detect_from_pages([Page(recognize_words(image))], today)
