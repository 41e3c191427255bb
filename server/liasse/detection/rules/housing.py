"""Rent and insurance documents."""

from liasse.detection.rules import issuers
from liasse.detection.rules.labels import CORRESPONDENCE, LETTER_DATE, VALIDITY_END
from liasse.detection.rules.schema import Rule
from liasse.documents.taxonomy import DocType, Subtype

_RENT_CUES = (
    r"loyers?",
    r"locataires?|preneur",
    r"bailleur|proprietaire|gestionnaire|mandataire",
    r"charges",
    r"logement|appartement|location|locaux|bail",
)

_INSURANCE_HEADING = (
    r"(?:attestation|certificat|contrat|quittance) d assurance|avis d echeance|assurance"
    r"|conditions particulieres|attestation"
)
_INSURANCE_EXPIRY = (
    *VALIDITY_END,
    r"(?:valable|validite|periode(?: de garantie| d assurance)?|assuree?|garantie?s?|couverte?)"
    r"(?=[\s:]{1,3}(?:du\s)?[^\n]{6,22}\s(?:au|-)\s)",
)
_HOME_POLICY = r"(?:assurance|multirisques?|contrat|attestation|formule) .{0,15}habitation|mrh"
_HOME_CUES = (
    r"risques locatifs|responsabilite (?:civile )?locative|recours des voisins",
    r"degats? des eaux",
    r"(?:logement|habitation|bien|local|lieu|residence) assuree?|(?:adresse|lieu) du risque",
)
_VEHICLE_CUES = (
    r"vehicules?",
    r"immatriculation|immatricule",
    r"automobile|auto|moto|deux-roues",
    r"conducteur|bonus|malus|carte verte",
)
_SCHOOL_CUES = (r"(?:assurance|activites?) (?:extra-? )?scolaires?",)
_INSURER_CUES = (
    r"assureur|societaire|souscripteur|assuree?|code des assurances|"
    + "|".join(issuers.INSURERS.values()),
)

HOUSING_RULES = (
    Rule(
        kind=Subtype.RENT_RECEIPT,
        heading=r"quittance|recu de loyer",
        cues=(*_RENT_CUES, r"donne quittance|avoir recu|pour acquit|annule tous les recus"),
        min_cue_count=2,
        vetoes=(
            r"ne?\s(?:vaut|constitue|tient|est|peut|saurait)\s(?:\w+\s){0,6}quittance"
            r"(?!\s(?:pour|des)\s)",
            r"assureur|code des assurances",
            r"^location d une? (?:(?:emplacement|place) de (?:parking|stationnement)|garage|box)",
            *CORRESPONDENCE,
        ),
        is_periodic=True,
        issue_labels=(*LETTER_DATE, (r"quittance(?: de loyer)?(?: n° \S+)? du",)),
        period_labels=(
            (
                r"periode(?: (?:de location|concernee|quittancee|de))?|mois(?: concerne)?|terme",
                r"quittance(?: de loyer)?(?: n° \S+)?",
            ),
            (r"loyer|charges|du",),
        ),
    ),
    # A rent demand or a lease proves no payment.
    Rule(
        kind=DocType.OTHER,
        heading=(
            r"avis d echeance|appel de (?:loyer|fonds|charges)|contrat de (?:location|bail)"
            r"|bail d habitation|etat des lieux"
        ),
        cues=(*_RENT_CUES, r"a (?:payer|regler)|exigible"),
        min_cue_count=2,
        issue_labels=LETTER_DATE,
    ),
    Rule(
        kind=Subtype.HOME_INSURANCE,
        heading=_INSURANCE_HEADING,
        cues=(
            _HOME_POLICY,
            *_HOME_CUES,
            *_INSURER_CUES,
            r"habitation|residence principale",
            r"incendie",
        ),
        counter_cues=(*_VEHICLE_CUES, *_SCHOOL_CUES, r"loyers?", r"caf|allocations?"),
        vetoes=(
            r"^attestation (?:d assurance )?(?:scolaire|auto|automobile)",
            r"^attestation .{0,25}villegiature",
            r"^(?:votre )?devis|date du sinistre|survenue? le",
            *CORRESPONDENCE,
        ),
        min_cue_count=2,
        issue_labels=LETTER_DATE,
        expiry_labels=_INSURANCE_EXPIRY,
        issuers=issuers.INSURERS,
    ),
    # Car and school insurance.
    Rule(
        kind=DocType.CERTIFICATE,
        heading=rf"{_INSURANCE_HEADING}|memo vehicule assure|releve d informations?",
        cues=(*_VEHICLE_CUES, *_SCHOOL_CUES, *_INSURER_CUES),
        counter_cues=_HOME_CUES,
        min_cue_count=2,
        issue_labels=LETTER_DATE,
        expiry_labels=_INSURANCE_EXPIRY,
        issuers=issuers.INSURERS,
    ),
    Rule(
        kind=DocType.PROOF_OF_ADDRESS,
        heading=r"(?:attestation|certificat) (?:d hebergement|d election de domicile|de domicile)",
        cues=(r"heberger?", r"domicile", r"sur l honneur", r"soussignee?"),
        min_cue_count=2,
        issue_labels=LETTER_DATE,
    ),
)
