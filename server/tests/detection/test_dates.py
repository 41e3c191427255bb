from datetime import date

import pytest

from tests.detection.documents import BILL, PAYSLIP, detect_rows


@pytest.mark.parametrize(
    "printed_date",
    [
        "01/02/2026",
        "1/2/2026",
        "01/02/26",
        "01.02.2026",
        "01-02-2026",
        "01 02 2026",
        "01 / 02 / 2026",
        "2026-02-01",
        "1er février 2026",
        "01 Février 2026",
        "1 févr. 2026",
        "01-fév-26",
        "1ER FEVRIER 2026",
        "1\u00a0février\u00a02026",
        "dimanche 1er février 2026",
        "01/02/2026 à 14:32",
    ],
)
def test_date_format_is_parsed(printed_date):
    assert detect_rows(*BILL, f"Date de facture : {printed_date}").issued_at == date(2026, 2, 1)


@pytest.mark.parametrize(("name", "month"), [("juin", 6), ("juil.", 7), ("août", 8), ("sept.", 9)])
def test_month_name_is_parsed(name, month):
    assert detect_rows(*BILL, f"Facture du 3 {name} 2026").issued_at == date(2026, month, 3)


@pytest.mark.parametrize("printed_date", ["31/02/2026", "12/25/2026", "01.02.26.45.10", "12/01"])
def test_invalid_date_is_left_empty(printed_date):
    assert detect_rows(*BILL, f"Date de facture : {printed_date}").issued_at is None


def test_future_issue_date_is_left_empty():
    assert detect_rows(*BILL, "Facture du 21/01/2027").issued_at is None


def test_range_bound_is_not_an_issue_date():
    assert detect_rows(*BILL, "Facture du 01/11/2026 au 30/11/2026").issued_at is None


@pytest.mark.parametrize(
    "printed_period",
    [
        "Période du 01/12/2026 au 31/12/2026",
        "Période : du 1er au 31 décembre 2026",
        "Période du 01/12 au 31/12/26",
        "Période : 01/12/2026 - 31/12/2026",
        "Période : DECEMBRE 2026",
        "Période de paie | 12/2026",
        "Paie du mois de déc. 2026",
        "Du | 01/12/2026 | au | 31/12/2026",
        "Début de période : 01 Décembre 2026\nFin de période : 31 Décembre 2026",
        "Période du 26/11/2026 au 25/12/2026",
    ],
)
def test_period_format_is_parsed(printed_period):
    assert detect_rows(*PAYSLIP, printed_period).period_month == "2026-12"


def test_yearly_range_gives_no_period_month():
    assert detect_rows(*PAYSLIP, "Période du 01/06/2026 au 31/05/2027").period_month is None
