from dataclasses import replace
from datetime import date

import pypdfium2 as pdfium
import pytest

from liasse.pdf.bundle.letter import draw_letter
from liasse.pdf.bundle.request import PostalItemKind, PowerOfAttorney
from tests.pdf.bundle.sources import bundle_files, extract_texts
from tests.pdf.fixtures.pdfs import create_text_pdf

FORM = PowerOfAttorney(
    principal_name="Camille Martin",
    principal_address="12 rue Oberkampf,\n75011 Paris",
    proxy_name="Léo Dubois",
    item_kind=PostalItemKind.LETTER,
    tracking_number="1A 123",
    town="Paris",
)


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({}, "Camille Martin, demeurant 12 rue Oberkampf, 75011 Paris, donne procuration à Léo"),
        ({}, "la lettre recommandée n° 1A 123 qui m’est adressée,"),
        ({"item_kind": "parcel", "tracking_number": None}, "le colis qui m’est adressé,"),
        ({}, "Fait à Paris, le 1er février 2027."),
        ({"town": "Le Havre"}, "Fait au Havre,"),
        ({"town": "Les Lilas"}, "Fait aux Lilas,"),
        ({"town": "La Rochelle"}, "Fait à La Rochelle,"),
    ],
)
def test_the_letter_is_in_correct_french(changes, expected_text):
    letter = draw_letter(replace(FORM, **changes), date(2027, 2, 1))

    assert expected_text in extract_texts(letter)[0]


def test_a_name_that_the_font_lacks_is_left_to_write_by_hand():
    letter = draw_letter(replace(FORM, proxy_name="李 Ming"), date(2027, 2, 1))

    assert "donne procuration à ........" in extract_texts(letter)[0]


def test_the_longest_form_stays_on_the_page():
    form = PowerOfAttorney(
        "W" * 100, "W" * 200, "W" * 100, PostalItemKind.LETTER, "W" * 40, "W" * 100
    )

    page = pdfium.PdfDocument(draw_letter(form, date(2027, 2, 1)))[0]

    bounds = [page_object.get_bounds() for page_object in page.get_objects()]
    assert all(bottom > 40 and right < 540 for _left, bottom, right, _top in bounds)


def test_the_letter_comes_between_the_cover_and_the_documents():
    bundle = bundle_files(create_text_pdf("carte"), has_cover_page=True, power_of_attorney=FORM)

    assert [text.split()[0] for text in extract_texts(bundle)] == ["11", "Procuration", "carte"]
