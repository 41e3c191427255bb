import pytest

from liasse.documents.taxonomy import DocType, Subtype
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
        ("# Dernier rappel avant coupure", "Votre facture du 04/10/2026", ELECTRICITY),
        ("# Facture", "Camping Les Pins, taxe de séjour", "Électricité : compteur à 32 kWh"),
        ("# Attestation de garantie villégiature", HOME),
        ("# Quittance de loyer", "Location d’un emplacement de parking", RENT),
        ("# Facture d’avoir du 03/12/2026", ELECTRICITY),
        ("# Décompte de charges", "Facture d’eau des parties communes : compteur, 120 m3"),
        ("# Acte de cautionnement", RENT, "Je déclare avoir reçu un exemplaire du bail."),
        ("Objet : congé du logement", RENT, "Quittance de loyer à m’adresser"),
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


def test_payment_months_before_the_period_does_not_date_a_pay_slip():
    rows = (*PAYSLIP, "Période : décembre 2026", "Prime payée le 10/06/2026")
    assert detect_rows(*rows).issued_at is None


@pytest.mark.parametrize(
    "tax_name", ["Cotisation foncière des entreprises", "Taxe sur les logements vacants"]
)
def test_notice_of_another_tax_is_not_an_income_tax_notice(tax_name):
    rows = ("Finances publiques", "# Avis d’impôt 2026", tax_name, "Numéro fiscal")
    assert detect_rows(*rows).subtype is not Subtype.INCOME_TAX_NOTICE


@pytest.mark.parametrize(
    "heading", ["# Récapitulatif annuel des frais", "# Relevé mensuel de remboursements"]
)
def test_summary_of_fees_or_refunds_is_not_a_bank_statement(heading):
    rows = (heading, "Compte courant", "Libellé | Débit | Crédit", "Cotisation CB | 45,00")
    assert detect_rows(*rows).doc_type is not DocType.BANK_STATEMENT


def test_final_settlement_is_not_a_pay_slip():
    rows = (
        "# Reçu pour solde de tout compte",
        "Salaire brut, net à payer",
        "Bulletin de paie joint",
    )
    assert detect_rows(*rows).doc_type is not DocType.PAYSLIP


def test_fine_that_takes_a_stamp_is_not_a_fiscal_stamp():
    rows = ("Finances publiques", "# Avis de contravention", "Par timbre dématérialisé : 90 €")
    assert detect_rows(*rows).subtype is not Subtype.FISCAL_STAMP
