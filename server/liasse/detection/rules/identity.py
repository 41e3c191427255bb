"""Identity documents and their machine-readable zones."""

from liasse.detection.rules.labels import BIRTH_DATE, VALIDITY_END
from liasse.detection.rules.schema import MrzFormat, Rule
from liasse.documents.taxonomy import DocType, Subtype

VALIDITY_YEARS = (5, 10, 15)
MAX_VALIDITY_YEARS = 16

# Six digits and a check digit. OCR reads some digits as letters.
_CHECKED_DATE = r"[\doqdilzsb]{7}"
_COUNTRY = r"[a-z][a-z<]{2}"
_CARD_CODES = {r"(?:[i1l]r|ts)fra": Subtype.RESIDENCE_PERMIT, r"[i1l]dfra": Subtype.ID_CARD}

MRZ_FORMATS = (
    # 2×44: number, nationality, birth date, sex, expiry. Old residence permits use this order.
    MrzFormat(
        rf"[\do]{_COUNTRY}(?P<birth>{_CHECKED_DATE})[mf<](?P<expiry>{_CHECKED_DATE})",
        Subtype.PASSPORT,
        _CARD_CODES,
    ),
    # 3×30: birth date, sex, expiry, nationality.
    MrzFormat(
        rf"(?P<birth>{_CHECKED_DATE})[mf<](?P<expiry>{_CHECKED_DATE}){_COUNTRY}", None, _CARD_CODES
    ),
    # 2×36, the card issued until 2021: number, given names, birth date, sex. It has no expiry.
    MrzFormat(rf"\d{{6}}[a-z][a-z<]{{9,16}}?(?P<birth>{_CHECKED_DATE})[mf][\do]", Subtype.ID_CARD),
)

_ISSUE_LABELS = ((r"date de delivr?(?:ance|\.)?|date of issue|delivree? le",),)
_EXPIRY_LABELS = (r"(?:date d )?expir(?:ation|\.)?|expiry date|date of expiry", *VALIDITY_END)
_HOLDER_CUES = (
    r"republique francaise",
    r"nationalite|nationality",
    r"sexe",
    r"prenoms?|given names",
    r"surname|nom d usage",
    BIRTH_DATE,
    r"<<<+",
)
# Forms and letters that ask for an identity document name it too.
_VETOES = (
    r"cerfa|pre-? demande|soussignee?|madame, monsieur|pieces a fournir|timbre|photocopie",
    r"recepisse|declaration de (?:perte|vol)|embarquement|boarding",
)
_MAX_WORD_COUNT = 300

IDENTITY_RULES = (
    Rule(
        kind=Subtype.ID_CARD,
        heading=(
            r"carte nationale (?:.{1,2} )?identite|identit[ye] card|[i1l]dfra\S*"
            r"|carte valable jusqu au"
        ),
        cues=(*_HOLDER_CUES, r"taille", r"signature d[eu] (?:titulaire|l autorite)|prefecture"),
        min_cue_count=2,
        vetoes=_VETOES,
        max_word_count=_MAX_WORD_COUNT,
        issue_labels=_ISSUE_LABELS,
        expiry_labels=_EXPIRY_LABELS,
    ),
    Rule(
        kind=Subtype.PASSPORT,
        heading=r"passeport|passport|p<fra\S*",
        cues=(*_HOLDER_CUES, r"couleur des yeux", r"code du pays", r"autorite"),
        min_cue_count=3,
        vetoes=_VETOES,
        max_word_count=_MAX_WORD_COUNT,
        issue_labels=_ISSUE_LABELS,
        expiry_labels=_EXPIRY_LABELS,
    ),
    Rule(
        kind=Subtype.RESIDENCE_PERMIT,
        heading=r"(?:titre|carte) de sejour|carte de resident|residence permit|[i1l]rfra\S*",
        cues=(*_HOLDER_CUES, r"autorise a travailler|vie privee|pluriannuelle|temporaire"),
        min_cue_count=2,
        vetoes=_VETOES,
        max_word_count=_MAX_WORD_COUNT,
        issue_labels=((*_ISSUE_LABELS[0], r"date et lieu de delivrance"),),
        expiry_labels=_EXPIRY_LABELS,
    ),
    # The European model prints field numbers in place of labels.
    Rule(
        kind=Subtype.DRIVING_LICENCE,
        heading=r"permis de conduire|d[1il]fra\S*",
        cues=(*_HOLDER_CUES, r"4 a", r"4 b", r"4 c", r"categories?"),
        min_cue_count=2,
        vetoes=_VETOES,
        max_word_count=_MAX_WORD_COUNT,
        issue_labels=((r"(?<!\d)4 a",), *_ISSUE_LABELS),
        expiry_labels=(r"(?<!\d)4 b", *_EXPIRY_LABELS),
    ),
    # A zone whose document code is illegible.
    Rule(
        kind=DocType.ID_DOCUMENT,
        heading=r"<{8,}",
        cues=_HOLDER_CUES,
        min_cue_count=3,
        max_cue_score=1,
        issue_labels=_ISSUE_LABELS,
        expiry_labels=_EXPIRY_LABELS,
    ),
)
