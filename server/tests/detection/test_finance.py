from datetime import date

import pytest

from liasse.documents.taxonomy import DocType, Subtype
from tests.detection.documents import PAYSLIP, STATEMENT_LINES, TAX_NOTICE, detect_rows

STATEMENT = ("Crédit Agricole", "# Relevé de compte")


@pytest.mark.parametrize(
    "heading", ["BULLETIN DE PAIE", "Bulletin de salaire", "B U L L E T I N D E P A Y E"]
)
def test_payslip_heading_gives_a_payslip(heading):
    assert detect_rows(heading, "Salaire brut", "Montant net social").doc_type is DocType.PAYSLIP


def test_payslip_without_a_heading_is_recognized_by_its_lines():
    detection = detect_rows(
        "Salaire de base", "CSG", "Montant net social", "Net à payer avant impôt"
    )
    assert detection.doc_type is DocType.PAYSLIP


def test_income_tax_line_does_not_make_a_payslip_a_tax_document():
    detection = detect_rows(
        *PAYSLIP, "# Net à payer avant impôt sur le revenu", "Impôt sur le revenu prélevé"
    )
    assert detection.doc_type is DocType.PAYSLIP


def test_payslip_period_gives_the_period_month():
    detection = detect_rows(*PAYSLIP, "Période : novembre 2026", "Payé le 02/12/2026")
    assert detection.period_month == "2026-11"


@pytest.mark.parametrize(
    "line",
    [
        "Date de paiement : 02/12/2026",
        "Payé le 02/12/2026 par virement",
        "Paiement par virement le 02/12/2026",
        "Mode de règlement : Virement du 02/12/2026",
        "Net payé : 1 800,00 euros, versé le 02/12/2026",
        "Mis en paiement le 2 décembre 2026",
    ],
)
def test_payslip_payment_date_gives_the_issue_date(line):
    assert detect_rows(*PAYSLIP, line).issued_at == date(2026, 12, 2)


def test_hiring_date_is_neither_the_issue_date_nor_the_period():
    detection = detect_rows(*PAYSLIP, "Date d’embauche : 03/09/2019", "Ancienneté : septembre 2019")
    assert (detection.issued_at, detection.period_month) == (None, None)


def test_income_tax_notice_is_recognized():
    assert detect_rows(*TAX_NOTICE).subtype is Subtype.INCOME_TAX_NOTICE


def test_tax_notice_is_dated_by_its_establishment():
    detection = detect_rows(
        *TAX_NOTICE,
        "Date de mise en recouvrement | 31/07/2026",
        "Date d’établissement | 08/07/2026",
    )
    assert detection.issued_at == date(2026, 7, 8)


def test_tax_notice_date_that_does_not_follow_the_income_year_is_left_empty():
    assert detect_rows(*TAX_NOTICE, "Date d’établissement | 08/01/2027").issued_at is None


def test_property_tax_notice_is_not_an_income_tax_notice():
    detection = detect_rows(
        "Finances publiques",
        "# Avis d’impôt 2026",
        "Taxes foncières pour 2026",
        "Numéro fiscal : 07 41 | Propriétés bâties",
    )
    assert detection.subtype is Subtype.PROPERTY_TAX_NOTICE


def test_housing_tax_notice_has_no_subtype():
    detection = detect_rows(
        "Finances publiques", "# Avis d’impôt", "Taxe d’habitation", "Numéro fiscal"
    )
    assert (detection.doc_type, detection.subtype) == (DocType.TAX, None)


def test_fiscal_stamp_is_dated_by_its_purchase():
    detection = detect_rows("# Timbre électronique", "Montant : 86 €", "Date d’achat : 04/01/2027")
    assert (detection.subtype, detection.issued_at) == (Subtype.FISCAL_STAMP, date(2027, 1, 4))


def test_statement_that_names_other_issuers_is_a_bank_statement():
    assert detect_rows(*STATEMENT, *STATEMENT_LINES).doc_type is DocType.BANK_STATEMENT


def test_statement_issuer_is_not_taken_from_a_transaction():
    assert detect_rows("# Relevé de compte", *STATEMENT_LINES, "La Banque Postale").issuer == (
        "La Banque Postale"
    )


@pytest.mark.parametrize(
    "line",
    [
        "Date d’arrêté : 31 Décembre 2026",
        "Relevé n° 12 au 31/12/2026",
        "du 01/12/2026 au 31/12/2026",
        "Ancien solde au 30/11/2026\nNouveau solde au 31/12/2026",
        "SOLDE CREDITEUR AU 30/11/2026\nSOLDE CREDITEUR AU 31/12/2026",
    ],
)
def test_statement_is_dated_by_its_closing(line):
    assert detect_rows(*STATEMENT, line, *STATEMENT_LINES).issued_at == date(2026, 12, 31)


def test_opening_balance_alone_gives_no_date():
    assert (
        detect_rows(*STATEMENT, "SOLDE CREDITEUR AU 30/11/2026", *STATEMENT_LINES).issued_at is None
    )


def test_rib_is_not_a_statement():
    detection = detect_rows(
        "# Relevé d’identité bancaire", "Code banque | Clé RIB", "IBAN FR76 | BIC"
    )
    assert detection.doc_type is DocType.OTHER
