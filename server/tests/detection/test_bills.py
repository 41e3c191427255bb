from datetime import date

import pytest

from liasse.documents.taxonomy import DocType, Subtype
from tests.detection.documents import BILL, detect_rows


@pytest.mark.parametrize(
    "line",
    [
        "Facture du 02/07/2026",
        "Date de facture : 02/07/2026",
        "Facture n° 1284007731 du 02 Juillet 2026",
        "Facture de régularisation N° 34 512 887 104 du 2 juillet 2026",
        "N° de facture : FA-2026-0712 du 02/07/26",
        "Facture émise le 02/07/2026",
        "Date de facturation | 02/07/2026",
        "Date d’émission : 02/07/2026",
        "Facture n° 88412 - 02/07/2026",
        "N° de facture | Date | Échéance\n88412 | 02/07/2026 | 16/07/2026",
        "Paris, le 2 juillet 2026",
    ],
)
def test_bill_date_label_gives_the_issue_date(line):
    assert detect_rows(*BILL, line).issued_at == date(2026, 7, 2)


@pytest.mark.parametrize(
    "line",
    [
        "Date limite de paiement : 16/07/2026",
        "Montant prélevé le 16/07/2026",
        "Ce montant sera prélevé\nle 16/07/2026",
        "Prochaine facture vers le 02/09/2026",
        "Date de la prochaine facture : 02/09/2026",
        "Votre prochaine facture sera émise le 02/09/2026",
        "Prochaine date de facturation : 02/09/2026",
        "Relevé du compteur le 28/06/2026",
        "Relevé du 28/06/2026 : 8 214",
        "Solde de votre facture du 02/05/2026",
        "Dernière facture du 02/05/2026",
    ],
)
def test_other_date_on_a_bill_is_not_the_issue_date(line):
    assert detect_rows(*BILL, line).issued_at is None


@pytest.mark.parametrize(
    ("rows", "issuer"),
    [
        (BILL, "EDF"),
        (("ENGIE", "# Facture de gaz", "N° PCE 2145 : 1 021 kWh"), "Engie"),
        (("Saur", "# Facture", "Eau potable et assainissement : 31 m³"), "Saur"),
        (("Régie des eaux", "# Facture d’eau", "Abonnement", "Compteur : 31 m3"), None),
    ],
)
def test_utility_bill_is_a_proof_of_address(rows, issuer):
    detection = detect_rows(*rows)
    assert (detection.subtype, detection.issuer) == (Subtype.UTILITY_BILL, issuer)


@pytest.mark.parametrize(
    ("rows", "issuer"),
    [
        (("Orange", "# votre facture", "Livebox Fibre", "abonnements et options"), "Orange"),
        (("Free Mobile", "Facture no 1284 du 02/07/2026", "Forfait 5G", "SMS/MMS"), "Free"),
        (("SFR", "# Facture", "N° de ligne : 06 39 98 12 40", "Vos communications"), "SFR"),
    ],
)
def test_operator_bill_is_a_phone_bill(rows, issuer):
    detection = detect_rows(*rows)
    assert (detection.doc_type, detection.issuer) == (DocType.PHONE_BILL, issuer)


def test_payment_schedule_is_not_a_bill():
    detection = detect_rows(
        "EDF",
        "# Votre échéancier",
        "Électricité : consommation estimée de 3 400 kWh, compteur 418",
        "Facture de régularisation prévue en décembre. Mensualités prélevées le 5.",
    )
    assert detection.doc_type is DocType.OTHER


def test_bill_with_a_payment_schedule_is_a_bill():
    detection = detect_rows(*BILL, "Facture du 02/07/2026", "# Votre échéancier", "10 mensualités")
    assert detection.subtype is Subtype.UTILITY_BILL


@pytest.mark.parametrize(
    "rows",
    [
        ("Canapé trois places",),
        ("Réfrigérateur, consommation 180 kWh d’électricité", "Éco-participation", "Magasin Lyon"),
        ("Boutique Orange", "Téléphone 128 Go pour votre ligne", "IMEI 3544", "Garantie 2 ans"),
    ],
)
def test_shop_invoice_is_other(rows):
    assert detect_rows("# Facture", *rows, "Total TTC 499,00").doc_type is DocType.OTHER


def test_supplier_contract_certificate_is_a_proof_of_address():
    detection = detect_rows(
        "# Attestation titulaire de contrat",
        "EDF atteste que Léa Petit est titulaire d’un contrat d’électricité.",
    )
    assert detection.doc_type is DocType.PROOF_OF_ADDRESS
