"""Utility and phone bills, and the documents that resemble them."""

from liasse.detection.rules import issuers
from liasse.detection.rules.labels import (
    BARE_DATE,
    CORRESPONDENCE,
    DATELINE,
    ISSUE_DATE,
    LETTER_DATE,
)
from liasse.detection.rules.schema import Rule
from liasse.documents.taxonomy import DocType, Subtype

_HEADING = "facture"

# What may stand between "Facture" and "du": the service, the kind of bill and its number.
_QUALIFIER = (
    r"d|de|et|electricite|gaz|naturel|eau|energie|assainissement|mobile|internet|fixe|fibre|box"
    r"|telephone|forfait|abonnement|regularisation|souscription|resiliation|cloture|consommation"
    r"|mensuelle|annuelle|semestrielle|bimestrielle|intermediaire|estimee|acquittee|client"
    r"|numero|no|n|n°|ref\.?|[^\w\s]|(?=\S*\d)\S+|[a-z]{1,2}(?=\s\d)|"
    + "|".join([*issuers.UTILITIES.values(), *issuers.PHONE_OPERATORS.values()])
)
_BILL_DATE = (r"date (?:de (?:la |votre )?)?factur(?:e|ation)",)
_BILL_REFERENCE = (
    rf"facture(?:\s(?:{_QUALIFIER})){{0,10}}? (?:du|en date du|(?:emise|etablie|datee) (?:le|du))",
    r"^facturee? le|^facture n° \S+\s[-|·•]",
)
_ISSUE_LABELS = (_BILL_DATE, _BILL_REFERENCE, ISSUE_DATE, DATELINE, BARE_DATE)

_NOT_A_BILL = (r"(?:n est|ne constitue|ne vaut|ne tient) pas (?:une |lieu de )?facture",)
_BILL_VETOES = (*_NOT_A_BILL, *CORRESPONDENCE, r"^avoir n°|^facture d avoir")

_SALE_CUES = (
    r"(?:bon|n°|numero|date) de (?:la )?commande|commande (?:n°|du)|votre commande",
    r"(?:adresse|frais|date|mode) de livraison|frais de port|livre le",
    r"garantie (?:legale|constructeur|commerciale|\d|pieces)",
    r"magasin|vendeur|ticket de caisse|caisse n°",
    r"eco-? (?:participation|part)|deee",
    r"imei|n° de serie|numero de serie",
    r"main d oeuvre|deplacement|devis|chantier",
)

# A heating engineer, a charging station or a campsite bills energy, but supplies no home.
_ENERGY_SERVICE_CUES = (
    r"plomberie|plombier|chauffagiste|ramonage",
    r"(?:entretien|remplacement|reparation) (?:annuel )?(?:de (?:la |votre )?)?chaudiere",
    r"bornes?|sessions? de (?:re)?charge",
    r"recharges? (?:de )?vehicule|carburant",
    r"taxe de sejour",
    r"camping|nuitees?|sejour du",
)
_UTILITY_CUES = (
    "|".join(issuers.UTILITIES.values()),
    r"kwh|kva|m3",
    r"point de (?:livraison|comptage)|pdl|prm|pce",
    r"compteur|linky|gazpar|index",
    r"(?:lieu|adresse) (?:de consommation|de fourniture|desservie?)",
    r"electricite|gaz|eau potable|(?:facture|consommation|distribution) (?:d|de l) eau",
    r"heures (?:creuses|pleines)|tarif bleu|puissance souscrite|option base",
    r"accise|cspe|ticfe|ticgn|cta|acheminement|turpe",
    r"assainissement|eaux usees|agence de l eau|service des eaux",
    r"enedis|grdf",
    r"abonnement",
    r"consommations?",
)

_PHONE_CUES = (
    "|".join(issuers.PHONE_OPERATORS.values()),
    r"forfaits? (?:mobile|bloque|illimite|\d+ (?:go|h))|(?:votre|mon|hors|du|vos)[\s-]forfaits?",
    r"sms|mms",
    r"appels|communications",
    r"\d+ [gm]o|[45]g|internet mobile|donnees mobiles",
    r"(?:n°|numero) (?:de (?:la )?)?(?:ligne|mobile)|ligne (?:mobile|fixe|:? 0\d)|votre ligne",
    r"fibre|adsl|livebox|freebox|bbox|box|haut debit",
    r"telecom|telephonie|operateur|arcep|rio|roaming",
    r"abonnements?|sans engagement|fin d engagement",
)

BILL_RULES = (
    Rule(
        kind=Subtype.UTILITY_BILL,
        heading=_HEADING,
        cues=_UTILITY_CUES,
        counter_cues=(*_SALE_CUES, *_ENERGY_SERVICE_CUES),
        min_cue_count=3,
        vetoes=_BILL_VETOES,
        is_periodic=True,
        issue_labels=_ISSUE_LABELS,
        issuers=issuers.UTILITIES,
    ),
    Rule(
        kind=DocType.PHONE_BILL,
        heading=_HEADING,
        cues=_PHONE_CUES,
        counter_cues=_SALE_CUES,
        min_cue_count=3,
        vetoes=_BILL_VETOES,
        is_periodic=True,
        issue_labels=_ISSUE_LABELS,
        issuers=issuers.PHONE_OPERATORS,
    ),
    # An invoice from a shop or a tradesperson.
    Rule(
        kind=DocType.OTHER,
        heading=_HEADING,
        cues=(r"ttc|ht|tva|total|a payer",),
        max_cue_score=1,
        issue_labels=_ISSUE_LABELS,
    ),
    # A payment schedule, a quotation or a reminder has the vocabulary of a bill.
    Rule(
        kind=DocType.OTHER,
        heading=(
            r"echeancier|calendrier (?:de|des) (?:paiements?|prelevements?|mensualites)"
            r"|plan de mensualisation|devis|bon de (?:commande|livraison)|lettre de relance"
            r"|mise en demeure|(?:decompte|regularisation) (?:annuel(?:le)? )?des? charges"
        ),
        cues=(*_UTILITY_CUES, *_NOT_A_BILL, r"mensualites?|mensualisation", r"prelevements?|ttc"),
        vetoes=(r"^(?:votre )?facture (?:du|n°) \d|^date de (?:la )?facture",),
        issue_labels=((r"(?:echeancier|devis)(?: n° \S+)? du",), *LETTER_DATE),
    ),
    # A supplier's certificate that a contract is held at an address.
    Rule(
        kind=DocType.PROOF_OF_ADDRESS,
        heading=r"attestation (?:de )?(?:titulaire|contrat|d abonnement)|justificatif de domicile$",
        cues=(*_UTILITY_CUES, r"titulaire (?:d un|du) contrat"),
        min_cue_count=3,
        # Every letter from a supplier has these cues, so they cannot reach a type alone.
        max_cue_score=3,
        issue_labels=LETTER_DATE,
        issuers=issuers.UTILITIES,
    ),
)
