import pytest

from liasse.documents.taxonomy import DocType
from tests.detection.documents import PAYSLIP, detect_rows

ELECTRICITY = "EDF : abonnement d’électricité, compteur à 1 234 kWh"
HOME = "Assurance habitation MAIF : logement assuré, dégâts des eaux"
RENT = "Le locataire paie au bailleur le loyer et les charges."
HOLDER = ("République française", "Nom : Martin | Prénoms : Camille", "Née le 12/04/1994 | Sexe F")


@pytest.mark.parametrize(
    "rows",
    [
        ("Objet : résiliation de mon contrat", ELECTRICITY, "Merci de m’adresser la facture."),
        ("Objet : facture impayée", ELECTRICITY),
        ("# Avoir n° 55", "Avoir sur facture n° 123", ELECTRICITY),
        ("# Facture", "Dupont Plomberie", "Entretien chaudière gaz, compteur, abonnement"),
        ("# Facture", "TotalEnergies : abonnement", "Recharge véhicule à la borne : 42 kWh"),
        ("Objet : résiliation de mon contrat", HOME),
        ("# Devis", HOME),
        ("# Déclaration de sinistre", HOME, "Sinistre survenu le 02/01/2027"),
        ("Objet : demande de quittance de loyer", RENT),
        ("# Pièces à fournir", "Quittance de loyer", RENT),
    ],
    ids=lambda rows: " / ".join(rows[:2]),
)
def test_document_that_only_shares_its_vocabulary_is_not_a_proof_of_address(rows):
    assert detect_rows(*rows).doc_type is not DocType.PROOF_OF_ADDRESS


@pytest.mark.parametrize(
    "heading",
    [
        "# Récépissé de demande de carte nationale d’identité",
        "# Déclaration de perte de passeport",
        "# Carte d’embarquement | Passeport 12AB34567",
    ],
)
def test_document_that_names_an_id_is_not_an_identity_document(heading):
    assert detect_rows(heading, *HOLDER).doc_type is not DocType.ID_DOCUMENT


def test_advance_payment_does_not_date_a_pay_slip():
    assert detect_rows(*PAYSLIP, "Acompte versé le 15/12/2026").issued_at is None
