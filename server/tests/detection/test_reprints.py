from datetime import date

from tests.detection.documents import BILL, RENT_RECEIPT, detect_rows

PRINT_DATE = "Document édité le 08/01/2027"
OLD_PERIOD = "Période du 01/03/2024 au 31/03/2024"


def test_reprinted_bill_is_not_dated_by_its_printing():
    assert detect_rows(*BILL, OLD_PERIOD, PRINT_DATE).issued_at is None


def test_reprinted_bill_keeps_its_own_date():
    assert detect_rows(*BILL, "Date : 05/04/2024", PRINT_DATE).issued_at == date(2024, 4, 5)


def test_bill_printed_just_after_its_period_is_dated_by_its_printing():
    detection = detect_rows(*BILL, "Période du 01/12/2026 au 31/12/2026", PRINT_DATE)
    assert detection.issued_at == date(2027, 1, 8)


def test_reprinted_statement_is_dated_by_its_closing():
    rows = ("Date | Libellé | Débit | Crédit", "05/03 | PRLV SEPA EDF | 74,10")
    detection = detect_rows("# Relevé de compte", OLD_PERIOD, PRINT_DATE, *rows)
    assert detection.issued_at == date(2024, 3, 31)


def test_rent_receipt_signed_long_after_its_period_has_no_date():
    assert detect_rows(*RENT_RECEIPT, OLD_PERIOD, "Fait à Paris, le 08/01/2027").issued_at is None


def test_quarterly_rent_receipt_signed_long_after_its_period_has_no_date():
    rows = ("Période du 01/01/2024 au 31/03/2024", "Fait à Paris, le 08/01/2027")
    assert detect_rows(*RENT_RECEIPT, *rows).issued_at is None


def test_reprinted_bill_is_not_dated_by_its_cover_letter():
    assert detect_rows("Paris, le 08/01/2027", *BILL, OLD_PERIOD).issued_at is None


def test_insurance_certificate_printed_after_its_expiry_has_no_issue_date():
    rows = ("# Attestation d’assurance habitation", "MAIF : dégâts des eaux", PRINT_DATE)
    assert detect_rows(*rows, "Valable du 01/09/2023 au 31/08/2024").issued_at is None
