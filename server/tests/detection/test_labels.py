from datetime import date

import pytest

from tests.detection.documents import BILL, RENT_RECEIPT, detect_rows

ISSUED_AT = date(2026, 12, 4)
TABLE = ("Date limite | Date de facture | Prochain relevé", "18/12/2026 | 04/12/2026 | 02/01/2027")


def test_value_beside_its_label_is_found():
    detection = detect_rows(*BILL, "Date de facture | 04/12/2026", "Date limite | 18/12/2026")
    assert detection.issued_at == ISSUED_AT


def test_value_under_its_label_is_found():
    assert detect_rows(*BILL, *TABLE).issued_at == ISSUED_AT


def test_content_stream_order_is_irrelevant():
    assert detect_rows(*BILL, *TABLE, is_stream_reversed=True).issued_at == ISSUED_AT


@pytest.mark.parametrize("rotation", [90, 180, 270])
def test_rotated_text_layer_is_read(rotation):
    assert detect_rows(*BILL, *TABLE, rotation=rotation).issued_at == ISSUED_AT


def test_value_wrapped_to_the_next_line_is_found():
    detection = detect_rows(
        *RENT_RECEIPT, "Pour valoir ce que de droit. Fait à Lyon, le", "04/12/2026"
    )
    assert detection.issued_at == ISSUED_AT


def test_value_with_its_own_label_is_not_taken_from_below():
    assert detect_rows(*BILL, "Date de facture", "Échéance : 18/12/2026").issued_at is None


def test_label_with_an_unreadable_value_does_not_take_the_date_below():
    assert detect_rows(*BILL, "Facture du 04/1?/2026", "18/12/2026").issued_at is None


def test_different_values_beside_and_below_give_no_date():
    assert detect_rows(*BILL, "Date de facture | 04/12/2026", "18/12/2026").issued_at is None


def test_conflicting_labels_give_no_date():
    assert detect_rows(*BILL, "Facture du 04/12/2026", "Facture du 04/10/2026").issued_at is None


def test_date_column_of_a_payment_list_is_not_the_issue_date():
    detection = detect_rows(*BILL, "Règlement | Date | Montant", "Virement | 05/11/2026 | 201,00")
    assert detection.issued_at is None
