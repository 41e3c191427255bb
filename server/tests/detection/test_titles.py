from datetime import date

import pytest

from liasse.detection.result import Detection
from liasse.detection.titles import build_title, is_generic_title
from liasse.documents.taxonomy import DOC_TYPE_BY_SUBTYPE, DocType, Subtype

ISSUED_AT = date(2027, 1, 5)


@pytest.mark.parametrize(
    "title",
    [
        "",
        "IMG_2041",
        "IMG_E2041.HEIC",
        "IMG-20270111-WA0003",
        "download (3)",
        "Téléchargement (1).pdf",
        "Scan 2027-01-11",
        "Scan 11 janv. 2027 à 14.32",
        "document",
        "Sans titre",
        "PXL_20270111_093012345.MP",
        "20270111_093012",
        "WhatsApp Image 2027-01-11 at 09.30.12",
        "Capture d’écran 2027-01-11 à 09.30.12",
        "3F2504E0-4F89-41D3-9A0C-0305E82C3301",
        "9e107d9d372bb6826bd81d3542a419d6",
    ],
)
def test_generated_title_is_generic(title):
    assert is_generic_title(title)


@pytest.mark.parametrize(
    "title",
    ["Facture EDF", "Scan passeport", "Photo de Léa", "Janvier 2027", "2026", "CNI", "护照", "🏠"],
)
def test_chosen_title_is_not_generic(title):
    assert not is_generic_title(title)


@pytest.mark.parametrize(
    ("language", "expected"),
    [("en", "EDF bill, January 2027"), ("fr", "Facture EDF, janvier 2027")],
)
def test_bill_title_names_the_issuer_and_the_month(language, expected):
    detection = Detection(DocType.PROOF_OF_ADDRESS, Subtype.UTILITY_BILL, ISSUED_AT, issuer="EDF")
    assert build_title(detection, language) == expected


def test_title_prefers_the_period_to_the_issue_date():
    detection = Detection(DocType.PAYSLIP, issued_at=ISSUED_AT, period_month="2026-12")
    assert build_title(detection, "fr") == "Bulletin de paie, décembre 2026"


def test_tax_notice_title_has_the_year():
    detection = Detection(DocType.TAX, Subtype.INCOME_TAX_NOTICE, ISSUED_AT)
    assert build_title(detection, "fr") == "Avis d’impôt 2027"


def test_identity_title_has_no_date():
    detection = Detection(DocType.ID_DOCUMENT, Subtype.PASSPORT, ISSUED_AT)
    assert build_title(detection, "en") == "Passport"


@pytest.mark.parametrize("doc_type", [None, DocType.OTHER])
def test_unspecific_type_has_no_title(doc_type):
    assert build_title(Detection(doc_type, issued_at=ISSUED_AT), "en") is None


@pytest.mark.parametrize("language", ["fr", "en"])
def test_every_subtype_has_a_distinct_title(language):
    detections = [Detection(doc_type, subtype) for subtype, doc_type in DOC_TYPE_BY_SUBTYPE.items()]
    titles = {build_title(detection, language) for detection in detections} - {None}
    assert len(titles) == len(Subtype)
