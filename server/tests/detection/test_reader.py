import subprocess
from dataclasses import replace
from datetime import date
from io import BytesIO

import pypdfium2
import pytest
from PIL import Image, ImageChops

from liasse.detection.engine import detect_from_pages
from liasse.detection.layout import Page, Word
from liasse.detection.reader import detect_from_text_layer, detect_with_ocr, is_ocr_available
from liasse.detection.result import Detection
from liasse.detection.spelling import correct_spelling
from liasse.documents.taxonomy import DocType, Subtype
from tests.detection.documents import BILL, ID_CARD, PAGE_BREAK, TODAY, build_pdf

DATED_BILL = (*BILL, "Date de facture | Date limite de paiement", "04/12/2026 | 18/12/2026")
EXPECTED = Detection(
    DocType.PROOF_OF_ADDRESS, Subtype.UTILITY_BILL, date(2026, 12, 4), issuer="EDF"
)


def render_pages(*rows):
    with pypdfium2.PdfDocument(build_pdf(*rows)) as document:
        return [page.render(scale=200 / 72, grayscale=True).to_pil().copy() for page in document]


def build_scan(first_image, *other_images):
    output = BytesIO()
    first_image.save(output, "PDF", resolution=200, save_all=True, append_images=other_images)
    return output.getvalue()


def test_text_pdf_is_read_without_ocr():
    assert detect_from_text_layer(build_pdf(*DATED_BILL), TODAY) == EXPECTED


def test_scan_needs_ocr():
    assert detect_from_text_layer(build_scan(*render_pages(*DATED_BILL)), TODAY) is None


def test_scanner_mark_is_not_a_usable_text_layer():
    assert detect_from_text_layer(build_pdf("Scanné avec CamScanner"), TODAY) is None


def test_unrecognized_text_does_not_need_ocr():
    pdf = build_pdf(*["The quick brown fox jumps over the lazy dog"] * 4)
    assert detect_from_text_layer(pdf, TODAY) == Detection()


def test_ocr_is_unavailable_without_tesseract(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))
    assert not is_ocr_available()


def test_ocr_timeout_gives_an_empty_detection(monkeypatch):
    def raise_timeout(command, **options):
        raise subprocess.TimeoutExpired(command, options["timeout"])

    monkeypatch.setattr(subprocess, "run", raise_timeout)
    assert detect_with_ocr(build_scan(*render_pages(*DATED_BILL)), TODAY) == Detection()


def test_blank_scan_gives_an_empty_detection():
    assert detect_with_ocr(build_scan(Image.new("L", (800, 1100), 255)), TODAY) == Detection()


@pytest.mark.parametrize(("confidence", "expected"), [(95, date(2026, 12, 4)), (30, None)])
def test_date_is_kept_only_when_read_with_confidence(confidence, expected):
    words = [Word("Édité le", 0, 0, 40, 10), Word("04/12/2026", 45, 0, 95, 10, confidence)]
    assert detect_from_pages([Page(words)], TODAY).issued_at == expected


def test_doubtful_keyword_is_corrected():
    word = Word("d’établissemer", 0, 0, 40, 10, confidence=50)
    assert correct_spelling([word]) == [replace(word, text="d etablissement")]


def test_confident_word_is_not_corrected():
    word = Word("fracture", 0, 0, 40, 10, confidence=96)
    assert correct_spelling([word]) == [word]


@pytest.mark.integration
class TestTesseract:
    def test_ocr_is_available(self):
        assert is_ocr_available()

    @pytest.mark.parametrize("angle", [0, 90, 180, 270, 8, 173])
    def test_rotated_scan_is_read(self, angle):
        [image] = render_pages(*DATED_BILL)
        rotated = image.rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor=255)
        assert detect_with_ocr(build_scan(rotated), TODAY) == EXPECTED

    def test_unevenly_lit_page_is_read(self):
        [image] = render_pages(*DATED_BILL)
        light = Image.linear_gradient("L").rotate(90).point(lambda level: min(255, 70 + level))
        photo = ImageChops.multiply(image, light.resize(image.size))
        assert detect_with_ocr(build_scan(photo), TODAY) == EXPECTED

    def test_light_text_on_a_dark_banner_is_read(self):
        [image] = render_pages(*BILL, "", "Facture du 04/12/2026")
        banner = (50, 340, 1200, 470)
        image.paste(image.crop(banner).point(lambda level: 255 - level * 3 // 4), banner)
        assert detect_with_ocr(build_scan(image), TODAY) == EXPECTED

    def test_small_card_on_a_dark_table_is_read(self):
        [image] = render_pages(*ID_CARD, "Carte valable jusqu’au : 03.05.2031")
        photo = Image.new("L", (1654, 2339), 70)
        photo.paste(image.crop((50, 50, 1050, 600)).resize((600, 330)), (500, 900))
        detection = detect_with_ocr(build_scan(photo.rotate(5, Image.Resampling.BICUBIC)), TODAY)
        assert (detection.subtype, detection.expires_at) == (Subtype.ID_CARD, date(2031, 5, 3))

    def test_second_page_is_read_when_the_first_has_no_date(self):
        images = render_pages(*BILL, PAGE_BREAK, "Détail de votre facture du 04/12/2026")
        assert detect_with_ocr(build_scan(*images), TODAY) == EXPECTED
