from datetime import date

import pytest

from liasse.detection.result import Detection
from liasse.documents.taxonomy import DocType, Subtype
from tests.detection.documents import PAGE_BREAK, detect_rows

CONTRACT = ("# Contrat de travail", "Entre les soussignés", "Article 1 : période d’essai")
EMPLOYER_CERTIFICATE = (
    "# Attestation d’emploi",
    "Nous certifions que Léa Petit, née le 12/03/1990, est employée en qualité de comptable,",
    "en contrat de travail à durée indéterminée signé le 28/08/2019.",
)
STUDENT_CERTIFICATE = ("# Certificat de scolarité", "est inscrite pour l’année universitaire")
BIRTH_CERTIFICATE = (
    "# Extrait d’acte de naissance",
    "Le 12 mars 1990",
    "est née Léa Petit, du sexe féminin",
    "Mariée à Rennes, le 14 juin 2015",
    "L’officier de l’état civil",
)


@pytest.mark.parametrize(
    ("rows", "subtype"),
    [
        (CONTRACT, Subtype.EMPLOYMENT_CONTRACT),
        (EMPLOYER_CERTIFICATE, Subtype.EMPLOYER_CERTIFICATE),
        (STUDENT_CERTIFICATE, Subtype.STUDENT_CERTIFICATE),
        (BIRTH_CERTIFICATE, Subtype.BIRTH_CERTIFICATE),
    ],
)
def test_certificate_subtype_is_recognized(rows, subtype):
    assert detect_rows(*rows).subtype is subtype


@pytest.mark.parametrize(
    "line",
    [
        "Fait à Saint-Étienne, le 14/09/2026",
        "Fait en deux exemplaires à Paris 15e, le 14/09/2026",
        "Fait pour servir et valoir ce que de droit, le 14/09/2026",
        "Fait à : Lyon | Le : 14/09/2026",
        "À Bron le 14 septembre 2026",
        "Villeneuve-d’Ascq, le 14 septembre 2026",
        "Lyon le 14/09/2026",
        "Délivré le 14/09/2026",
        "Date : 14/09/2026",
    ],
)
def test_letter_date_gives_the_issue_date(line):
    assert detect_rows(*STUDENT_CERTIFICATE, line).issued_at == date(2026, 9, 14)


@pytest.mark.parametrize(
    "rows",
    [
        ("# Certificat de travail", "Nous certifions l’emploi de Léa Petit au poste de comptable."),
        (
            "# Attestation de travail",
            "Le gérant atteste que Léa Petit a été employée dans notre société",
            "du 3 janvier 2019 au 31 août 2024 en qualité de comptable.",
        ),
        ("# Attestation employeur", "Motif de la rupture : fin de CDD", "Le DRH le certifie."),
    ],
    ids=lambda rows: rows[0],
)
def test_certificate_of_a_past_job_has_no_subtype(rows):
    detection = detect_rows(*rows)
    assert (detection.doc_type, detection.subtype) == (DocType.CERTIFICATE, None)


@pytest.mark.parametrize(
    "heading",
    ["# Reçu pour solde de tout compte", "# Rupture conventionnelle", "Objet : démission"],
)
def test_document_that_ends_a_job_is_not_a_contract(heading):
    rows = (heading, "Contrat de travail en CDI", "Rémunération du salarié, convention collective")
    assert detect_rows(*rows).subtype is None


def test_contract_may_name_the_documents_that_will_end_it():
    clause = "Il recevra un certificat de travail et un reçu pour solde de tout compte."
    assert detect_rows(*CONTRACT, clause).subtype is Subtype.EMPLOYMENT_CONTRACT


@pytest.mark.parametrize("register", ["la liste des demandeurs d’emploi", "la liste électorale"])
def test_registration_outside_a_school_is_not_a_student_certificate(register):
    rows = ("# Attestation d’inscription", f"Léa est inscrite sur {register}", "École, formation")
    assert detect_rows(*rows).subtype is None


def test_contract_is_dated_on_its_last_page():
    detection = detect_rows(*CONTRACT, *[PAGE_BREAK, "Article"] * 4, "Fait à Lyon, le 14/09/2026")
    assert detection.issued_at == date(2026, 9, 14)


def test_dates_that_an_employer_certificate_quotes_are_not_its_issue_date():
    assert detect_rows(*EMPLOYER_CERTIFICATE).issued_at is None


def test_birth_and_marriage_dates_are_not_the_issue_date():
    assert detect_rows(*BIRTH_CERTIFICATE).issued_at is None


def test_birth_certificate_is_dated_by_its_copy():
    detection = detect_rows(*BIRTH_CERTIFICATE, "Pour extrait conforme, à Nantes, le 14/09/2026")
    assert detection.issued_at == date(2026, 9, 14)


def test_benefit_certificate_names_its_issuer():
    detection = detect_rows("Caf du Rhône", "# Attestation de paiement", "Aide au logement")
    assert (detection.doc_type, detection.issuer) == (DocType.CERTIFICATE, "CAF")


def test_list_of_required_documents_has_no_type():
    detection = detect_rows(
        "# Pièces à fournir",
        "Carte nationale d’identité ou passeport",
        "Bulletin de salaire",
        "Avis d’impôt",
        "Contrat de travail",
        "Relevé de compte",
    )
    assert detection == Detection()


def test_document_of_unknown_type_keeps_its_explicit_date():
    detection = detect_rows("Édité le 14/09/2026", "Compte rendu de la réunion des parents " * 4)
    assert detection == Detection(issued_at=date(2026, 9, 14))
