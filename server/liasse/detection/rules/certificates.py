"""Employment, school, civil-status and other certificates."""

from liasse.detection.rules import issuers
from liasse.detection.rules.labels import DATELINE, EXPLICIT_DATE, LETTER_DATE, SIGNATURE_DATE
from liasse.detection.rules.schema import Rule
from liasse.documents.taxonomy import DocType, Subtype

_ATTESTS = r"attest(?:e|ons)|certifi(?:e|ons)|soussigne(?:e|s|\(e\))?"
_CONTRACT_KIND = r"duree (?:in)?determinee|cdi|cdd"
_EMPLOYER_HEADING = (
    r"attestation (?:(?:de l |d )?employeur|d emploi|de travail|de salaire|d embauche)"
)
# The documents that end a job. A contract names them too, but not as its heading.
_TERMINATION_HEADINGS = (
    r"^certificat de travail$|^recu pour solde de tout compte$",
    r"^(?:convention de )?rupture conventionnelle",
    r"^objet :? .{0,30}(?:licenciement|demission|rupture)",
)
_PAST_EMPLOYMENT = (
    r"a (?:ete (?:employe|salarie)\S*|travaille|fait partie)[\s\S]{1,120}?\sdu\s[\s\S]{6,30}?\sau",
    r"libre de tout engagement|date de sortie|dernier jour travaille|motif de la rupture",
)

CERTIFICATE_RULES = (
    Rule(
        kind=Subtype.EMPLOYMENT_CONTRACT,
        heading=(
            r"(?:avenant au )?contrat (?:de travail|a duree (?:in)?determinee|d apprentissage"
            r"|de professionnalisation)|promesse d embauche|lettre d engagement"
        ),
        cues=(
            r"entre les soussignes|d une part|il a ete convenu",
            r"periode d essai",
            r"article (?:\d|premier)",
            r"remuneration",
            r"convention collective",
            r"lu et approuve|deux exemplaires|double exemplaire",
            r"employeur|salariee?",
            _CONTRACT_KIND,
        ),
        counter_cues=(r"atteste|attestons|certifie|certifions", r"valoir ce que de droit"),
        min_cue_count=2,
        vetoes=_TERMINATION_HEADINGS,
        issue_labels=(SIGNATURE_DATE, (r"date de (?:la )?signature|^signe le",), DATELINE),
        is_dated_at_end=True,
    ),
    Rule(
        kind=Subtype.EMPLOYER_CERTIFICATE,
        heading=rf"{_EMPLOYER_HEADING}|attestation$",
        cues=(
            _EMPLOYER_HEADING,
            _ATTESTS,
            r"(?:est|a ete) (?:bien |actuellement )?(?:employe|salarie|embauche)(?:e|\(e\))?"
            r"|(?:notre|nos) (?:personnel|effectifs?|entreprise|societe)",
            r"en qualite de?|poste|fonctions?",
            r"periode d essai|preavis|licenciement|demission",
            r"ressources humaines|drh|gerante?|employeur",
            _CONTRACT_KIND,
        ),
        min_cue_count=3,
        vetoes=(*_TERMINATION_HEADINGS, *_PAST_EMPLOYMENT, r"^attestation de (?:fin de )?stage"),
        issue_labels=LETTER_DATE,
    ),
    # A job that has ended is no proof of employment, so it has no subtype.
    Rule(
        kind=DocType.CERTIFICATE,
        heading=rf"certificat de travail|{_EMPLOYER_HEADING}",
        cues=(r"^certificat de travail", *_PAST_EMPLOYMENT),
        max_cue_score=1,
        issue_labels=LETTER_DATE,
    ),
    Rule(
        kind=Subtype.STUDENT_CERTIFICATE,
        heading=r"(?:certificat|attestation) (?:de scolarite|d inscription)|carte d etudiant",
        cues=(
            r"annee (?:universitaire|scolaire|academique)",
            r"(?:regulierement|est) inscrit(?:e|\(e\))?|frequente",
            r"etudiante?|eleve|ine",
            r"universite|lycee|college|ecole|academie|institut",
            r"licence|master|bts|classe|diplome|formation",
        ),
        min_cue_count=2,
        vetoes=(r"demandeurs? d emploi|listes? electorales?",),
        issue_labels=LETTER_DATE,
    ),
    Rule(
        kind=Subtype.BIRTH_CERTIFICATE,
        heading=r"(?:(?:copie integrale|extrait) (?:d |de l )?)?acte de naissance"
        r"|(?:extrait|bulletin) de naissance",
        cues=(
            r"officier (?:de l |d )etat[\s-]civil",
            r"mentions? marginales?",
            r"sexe (?:masculin|feminin)|fil(?:s|le) de",
            r"(?:copie|extrait|certifiee?) conforme|registres?",
            r"etat[\s-]civil|mairie",
            r"est nee?|filiation",
        ),
        min_cue_count=2,
        # The record itself is signed on the day of the birth's declaration: the copy's date leads.
        issue_labels=(
            (
                r"date de delivrance|delivree?(?:\s[a-z,.-]+){0,8}? le",
                r"conforme[,.]?(?:\s[a-z,.-]+){0,10}? le",
            ),
            *EXPLICIT_DATE,
        ),
    ),
    # Benefits and health insurance.
    Rule(
        kind=DocType.CERTIFICATE,
        heading=r"attestation|certificat",
        cues=(
            *issuers.PUBLIC_BODIES.values(),
            r"allocataire|quotient familial|prestations|tiers payant",
            r"attestation de (?:paiement|droits)",
        ),
        max_cue_score=3,
        issue_labels=LETTER_DATE,
        issuers=issuers.PUBLIC_BODIES,
    ),
    # Any other certificate that was filled in.
    Rule(
        kind=DocType.CERTIFICATE,
        heading=r"attestation|certificat",
        cues=(_ATTESTS, r"valoir ce que de droit", r"(?:fait a .{2,40}|,) le \d+\w*"),
        min_cue_count=2,
        max_cue_score=1,
        issue_labels=LETTER_DATE,
    ),
)
