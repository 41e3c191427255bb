from datetime import date

import pytest

from liasse.detection.mrz import compute_check_digit
from liasse.documents.taxonomy import Subtype
from tests.detection.documents import ID_CARD, detect_rows

# The holder was born on 1990-07-13, and each document expires on 2030-02-11.
PASSPORT_ZONE = ("P<FRAPETIT<<LEA".ljust(44, "<"), "20AB123451FRA9007138F3002119<<<<<<<<<<<<<<06")
CARD_ZONE = ("IDFRAX4RTBPFW46".ljust(30, "<"), "9007138F3002119FRA<<<<<<<<<<<6", "PETIT<<LEA")
PERMIT_ZONE = (CARD_ZONE[0].replace("ID", "IR"), "9007138F3002119MAR<<<<<<<<<<<6", "PETIT<<LEA")
OLD_CARD_ZONE = ("IDFRAPETIT<<<<<<<<<<<<<<<<<<<<691042", "1502691042175LEA<<<<<<<<<<<9007138F4")
EXPIRES_AT = date(2030, 2, 11)


@pytest.mark.parametrize(("field", "expected"), [("520727", 3), ("AB2134<<<", 5)])
def test_check_digit_matches_the_icao_9303_examples(field, expected):
    assert compute_check_digit(field) == expected


@pytest.mark.parametrize(
    ("zone", "subtype"),
    [
        (PASSPORT_ZONE, Subtype.PASSPORT),
        (CARD_ZONE, Subtype.ID_CARD),
        (PERMIT_ZONE, Subtype.RESIDENCE_PERMIT),
    ],
)
def test_zone_gives_the_subtype_and_the_expiry_date(zone, subtype):
    detection = detect_rows(*zone)
    assert (detection.subtype, detection.expires_at) == (subtype, EXPIRES_AT)


def test_old_card_zone_gives_no_date():
    detection = detect_rows(*OLD_CARD_ZONE)
    assert detection.subtype is Subtype.ID_CARD
    assert (detection.issued_at, detection.expires_at) == (None, None)


def test_zone_with_a_wrong_check_digit_gives_no_expiry_date():
    assert detect_rows(*ID_CARD, "9007138F3802119FRA<<<<<<<<<<<6").expires_at is None


def test_letter_read_in_place_of_a_zone_digit_is_repaired():
    assert detect_rows(CARD_ZONE[0], "9OO7138F3OO2119FRA<<<<<<<<<<<6").expires_at == EXPIRES_AT


def test_zone_expiry_overrides_the_printed_one():
    assert detect_rows("Date d’expiration : 11 02 2038", *CARD_ZONE).expires_at == EXPIRES_AT


def test_labelled_dates_are_read_without_a_zone():
    detection = detect_rows(
        *ID_CARD, "Carte valable jusqu’au : 03.05.2031", "délivrée le : 20.06.2016"
    )
    assert (detection.issued_at, detection.expires_at) == (date(2016, 6, 20), date(2031, 5, 3))


def test_bilingual_label_is_read():
    detection = detect_rows(*ID_CARD, "DATE DE DÉLIVRANCE / Date of issue", "12 02 2020")
    assert detection.issued_at == date(2020, 2, 12)


def test_unlabelled_date_one_validity_period_before_the_expiry_is_the_issue_date():
    assert detect_rows("13 07 1990", "12 02 2020", *PASSPORT_ZONE).issued_at == date(2020, 2, 12)


def test_labelled_birth_date_is_not_the_issue_date():
    assert detect_rows(*ID_CARD, "Né(e) le : 13.07.1990").issued_at is None


def test_zone_birth_date_under_the_issue_label_is_not_the_issue_date():
    assert detect_rows("Date de délivrance", "13 07 1990", *OLD_CARD_ZONE).issued_at is None


def test_issue_date_that_contradicts_the_expiry_is_left_empty():
    assert detect_rows("Date de délivrance : 12 02 2002", *CARD_ZONE).issued_at is None


def test_driving_licence_is_read_by_its_field_numbers():
    detection = detect_rows(
        "# PERMIS DE CONDUIRE", "3. 13.07.1990", "4a. 05.03.2018", "4b. 04.03.2033"
    )
    assert detection.subtype is Subtype.DRIVING_LICENCE
    assert (detection.issued_at, detection.expires_at) == (date(2018, 3, 5), date(2033, 3, 4))


def test_application_form_is_not_an_identity_document():
    assert detect_rows("Cerfa 12100", *ID_CARD, "Prénoms | Sexe").doc_type is None
