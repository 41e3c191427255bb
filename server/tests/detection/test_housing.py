from datetime import date

import pytest

from liasse.documents.taxonomy import DocType, Subtype
from tests.detection.documents import RENT_RECEIPT, detect_rows

INSURANCE = ("MAIF", "# Attestation d’assurance")


def test_quittance_is_a_rent_receipt():
    assert detect_rows(*RENT_RECEIPT).subtype is Subtype.RENT_RECEIPT


def test_reservation_about_earlier_rent_keeps_a_rent_receipt():
    detection = detect_rows(*RENT_RECEIPT, "Elle ne vaut pas quittance pour les termes antérieurs.")
    assert detection.subtype is Subtype.RENT_RECEIPT


@pytest.mark.parametrize(
    "line",
    [
        "pour la période de location du 1er décembre 2026 au 31 décembre 2026",
        "Loyer du mois de décembre 2026",
        "Terme : décembre 2026",
        "Période du 05/12/2026 au 04/01/2027",
    ],
)
def test_rent_period_gives_the_period_month(line):
    assert detect_rows(*RENT_RECEIPT, line).period_month == "2026-12"


def test_rent_receipt_is_dated_by_its_signature():
    detection = detect_rows(
        *RENT_RECEIPT, "Date du paiement : 03/12/2026", "Fait à Bron le 06/12/2026"
    )
    assert detection.issued_at == date(2026, 12, 6)


def test_rent_demand_is_not_a_rent_receipt():
    detection = detect_rows(
        "# Avis d’échéance", "Loyer et charges", "Cet avis ne vaut pas quittance."
    )
    assert detection.doc_type is DocType.OTHER


def test_home_insurance_is_a_proof_of_address():
    detection = detect_rows(
        *INSURANCE, "Contrat multirisque habitation", "Incendie, dégâts des eaux"
    )
    assert detection.subtype is Subtype.HOME_INSURANCE


def test_insurance_validity_gives_the_expiry_date():
    detection = detect_rows(
        *INSURANCE, "Assurance habitation", "Valable du 01/01/2027 au 31/12/2027"
    )
    assert (detection.issued_at, detection.expires_at) == (None, date(2027, 12, 31))


def test_car_insurance_is_a_certificate():
    detection = detect_rows(
        *INSURANCE, "Véhicule : Clio | Immatriculation : GA-418-KT", "Vol, incendie"
    )
    assert (detection.doc_type, detection.subtype) == (DocType.CERTIFICATE, None)


def test_school_insurance_is_a_certificate():
    detection = detect_rows(
        "MAE", "# Attestation d’assurance scolaire", "Contrat habitation n° 418"
    )
    assert detection.doc_type is DocType.CERTIFICATE
