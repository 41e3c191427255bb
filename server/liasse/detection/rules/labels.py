"""Labels and connecting words that many kinds of document share."""

_WEEKDAY = "(?:lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche)"
_TRANSLATION = r"(?:date|of|issue|expiry|birth|valid|until)"

# These three are plain regular expressions, in which a space is a space.
CONNECTOR = rf"(?:[\s:;.,|_=*/()\[\]>·•-]|le|du|de|d|en|au|{_WEEKDAY}|{_TRANSLATION}){{0,60}}"
HEADING_PREFIX = r"\W*(?:(?:votre|vos|mon|ma|duplicata|copie|objet|de|-|:) ){0,3}"
OTHER_DOCUMENT_SUFFIX = r" (?:precedent|suivant|initial|d origine|anterieur)"

# Text before a label which shows that it dates an earlier or a later document.
OTHER_DOCUMENT_PREFIX = (
    r"(?:(?:prochaine?|precedente?|derniere?|ancien(?:ne)?)(?: (?:facture|releve|avis))?\s"
    r"|(?:prochaine?|precedente?|sera|seront)(?:[^\S\n]\S+){0,3}[^\S\n]"
    r")\Z"
)

BIRTH_DATE = (
    r"ne(?:e|\(e\))?(?: a\s.{2,30}?)? le|date (?:et lieu )?de naiss(?:ance|\.)?|date of birth"
)

NON_ISSUE_DATE = (
    BIRTH_DATE,
    r"date limite(?: de (?:paiement|reglement))?|avant le|au plus tard le|vers le|jusqu au",
    r"prelevee?s? le|a compter du|a partir du|depuis le|embauchee? le|prendra effet le",
    r"acompte(?: \w+){0,2} le",
    r"(?:mariee?|pacs|divorcee?|decedee?|dresse|enregistre|reconnue?)\s.{0,45}?le",
    r"(?:solde|reglement|paiement|rappel|report|remplace|avoir|impayee?)"
    r"(?:[^\S\n](?:de|sur|la|votre|recu|-|:)){0,4}[^\S\n]facture(?: n° \S+)? du",
)

_PLACE = r"[a-z][a-z .-]{1,35}?(?: \(?\d\d?\w{0,3}\)?)?(?: cedex)?"
_LARGE_CITIES = (
    r"paris|marseille|lyon|toulouse|nice|nantes|montpellier|strasbourg|bordeaux|lille|rennes"
    r"|reims|toulon|grenoble|dijon|angers|nimes|tours|rouen|niort|metz|nancy|orleans|caen"
)
_NOT_A_PAYMENT = r"(?!.*(?:paye|regle|recu\b|virement|cheque|preleve|releve|eur\b))"
_DATE_ENDS_CELL = rf"(?=\s?:? (?:{_WEEKDAY})? \d\S*(?:[^\S\n]\S+){{0,3}}$)"
_COPIES = r"(?:,? en \w+ exemplaires?(?: originaux)?,?)?"

ISSUE_DATE = (
    r"date (?:d emission|d etablissement|d edition)(?: (?:de l a?|du) [a-z]+)?",
    r"date (?:du|de l a?) (?:document|courrier|attestation|certificat|avis|quittance)",
    rf"(?:emise?|etablie?|editee?|generee?)(?: (?:a|par) {_PLACE},?)? (?:le|en date du)",
)
# On a reprint, this is the day of the download.
PRINT_DATE = (r"date d edition|(?:editee?|generee?)(?: (?:a|par) .{2,40}?)? (?:le|en date du)",)
DELIVERY_DATE = (rf"date de delivrance|delivree?(?: (?:a|par) {_PLACE},?)? (?:le|en date du)",)
SIGNATURE_DATE = (
    rf"(?:faite?|ce que de droit[,.]?){_COPIES}(?: a :? {_PLACE})?{_COPIES},? le",
    r"signee? electroniquement le",
)
DATELINE = (
    rf"^{_NOT_A_PAYMENT}{_PLACE}, le{_DATE_ENDS_CELL}",
    rf"^(?:a\s{_NOT_A_PAYMENT}{_PLACE}|{_LARGE_CITIES})\sle{_DATE_ENDS_CELL}",
)
# Alone, "Date" also heads lists of payments: in a table it needs a neighbour that identifies.
_REFERENCE_HEADER = r"(?:n°|no\b|numero|ref|facture|client|code client|echeance)"
BARE_DATE = (
    r"^date(?= :)|^date(?=[^\S\n]\d)",
    rf"^date$(?=\n(?:\d|{_REFERENCE_HEADER}))|^{_REFERENCE_HEADER}.*\ndate$",
)

# These may also be the day of a download, on a document whose period ended long before.
UNNAMED_DATE = (*SIGNATURE_DATE, *DATELINE, *BARE_DATE)
# What is safe to read from a document of unknown type.
EXPLICIT_DATE = (SIGNATURE_DATE, ISSUE_DATE, DATELINE)
LETTER_DATE = (*EXPLICIT_DATE, DELIVERY_DATE, (*BARE_DATE, rf"^le{_DATE_ENDS_CELL}"))

# A letter or a list that names a document has its vocabulary.
CORRESPONDENCE = (
    r"^objet :? (?:demande|resiliation|relance|rappel|reclamation|contestation|mise en demeure"
    r"|facture impayee|conge|preavis)",
    r"^(?:dernier )?(?:rappel|avis) avant (?:coupure|suspension|poursuites)",
    r"^(?:acte|engagement) de caution(?:nement)?",
    r"^(?:liste des )?(?:pieces|documents) a fournir",
)

VALIDITY_END = (
    r"(?:valable|valide|validite|utilisable) jusqu au",
    r"date (?:d expiration|de fin de validite|limite de validite|limite d utilisation)|expire le",
    r"fin de validite",
)

# A doubtful OCR word that is close to one of these is read as it.
KEYWORDS = (
    "assurance",
    "attestation",
    "bulletin",
    "certificat",
    "delivrance",
    "delivree",
    "echeance",
    "echeancier",
    "emission",
    "etablissement",
    "expiration",
    "facturation",
    "facture",
    "francaise",
    "habitation",
    "identite",
    "naissance",
    "nationale",
    "nationalite",
    "paiement",
    "passeport",
    "periode",
    "precedent",
    "prochain",
    "quittance",
    "republique",
    "scolarite",
)
