"""The vocabulary of generated file names, and the display name of each kind of document."""

from liasse.documents.taxonomy import DocType, Subtype

GENERIC_WORDS = frozenset(
    """
    attachment camscanner capture dcim doc docscan document documents download downloaded dsc dscf
    dscn fichier file fullsizerender image img mvimg numerisation numerise numeriser pdf photo pic
    picture pj pxl scan scanned scanner screen screenshot skm skmbt telechargement telecharger temp
    titre tmp unknown unnamed untitled
    """.split()  # noqa: SIM905
)

# These are generic only beside a generic word or a timestamp.
TITLE_FILLER_WORDS = frozenset(
    """
    a adobe am at burst c compressed copie copy cover d de du e ecran edited genius hdr le mp new
    night nouveau of original page pm portrait sans shot signal t wa whatsapp z
    jan janv january janvier feb fevr february fevrier mar mars march apr avr april avril may mai
    jun june juin jul juil july juillet aug august aout sep sept september septembre oct october
    octobre nov november novembre dec december decembre
    """.split()  # noqa: SIM905
)

# Per language: the name, and its template with an issuer where the issuer is informative.
NAME_BY_KIND: dict[DocType | Subtype, dict[str, tuple[str, str | None]]] = {
    DocType.PAYSLIP: {"fr": ("Bulletin de paie", None), "en": ("Pay slip", None)},
    DocType.PHONE_BILL: {
        "fr": ("Facture de téléphone", "Facture {issuer}"),
        "en": ("Phone bill", "{issuer} bill"),
    },
    DocType.CERTIFICATE: {
        "fr": ("Attestation", "Attestation {issuer}"),
        "en": ("Certificate", "{issuer} certificate"),
    },
    DocType.TAX: {"fr": ("Document fiscal", None), "en": ("Tax document", None)},
    DocType.PROOF_OF_ADDRESS: {
        "fr": ("Justificatif de domicile", "Justificatif de domicile {issuer}"),
        "en": ("Proof of address", "{issuer} proof of address"),
    },
    DocType.ID_DOCUMENT: {"fr": ("Pièce d’identité", None), "en": ("Identity document", None)},
    DocType.BANK_STATEMENT: {
        "fr": ("Relevé de compte", "Relevé {issuer}"),
        "en": ("Bank statement", "{issuer} statement"),
    },
    Subtype.ID_CARD: {"fr": ("Carte d’identité", None), "en": ("ID card", None)},
    Subtype.PASSPORT: {"fr": ("Passeport", None), "en": ("Passport", None)},
    Subtype.RESIDENCE_PERMIT: {"fr": ("Titre de séjour", None), "en": ("Residence permit", None)},
    Subtype.DRIVING_LICENCE: {"fr": ("Permis de conduire", None), "en": ("Driving licence", None)},
    Subtype.UTILITY_BILL: {
        "fr": ("Facture d’énergie ou d’eau", "Facture {issuer}"),
        "en": ("Utility bill", "{issuer} bill"),
    },
    Subtype.RENT_RECEIPT: {"fr": ("Quittance de loyer", None), "en": ("Rent receipt", None)},
    Subtype.HOME_INSURANCE: {
        "fr": ("Assurance habitation", "Assurance habitation {issuer}"),
        "en": ("Home insurance", "{issuer} home insurance"),
    },
    Subtype.INCOME_TAX_NOTICE: {"fr": ("Avis d’impôt", None), "en": ("Income tax notice", None)},
    Subtype.PROPERTY_TAX_NOTICE: {
        "fr": ("Taxe foncière", None),
        "en": ("Property tax notice", None),
    },
    Subtype.FISCAL_STAMP: {"fr": ("Timbre fiscal", None), "en": ("Fiscal stamp", None)},
    Subtype.EMPLOYMENT_CONTRACT: {
        "fr": ("Contrat de travail", None),
        "en": ("Employment contract", None),
    },
    Subtype.EMPLOYER_CERTIFICATE: {
        "fr": ("Attestation d’employeur", None),
        "en": ("Employer certificate", None),
    },
    Subtype.STUDENT_CERTIFICATE: {
        "fr": ("Certificat de scolarité", None),
        "en": ("Student certificate", None),
    },
    Subtype.BIRTH_CERTIFICATE: {
        "fr": ("Acte de naissance", None),
        "en": ("Birth certificate", None),
    },
}

YEARLY_KINDS = frozenset({Subtype.INCOME_TAX_NOTICE, Subtype.PROPERTY_TAX_NOTICE})
UNDATED_KINDS = frozenset(
    {
        DocType.ID_DOCUMENT,
        Subtype.ID_CARD,
        Subtype.PASSPORT,
        Subtype.RESIDENCE_PERMIT,
        Subtype.DRIVING_LICENCE,
    }
)
