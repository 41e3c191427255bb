"""Pay slips, tax documents and bank documents."""

from liasse.detection.rules import issuers
from liasse.detection.rules.labels import DATELINE, ISSUE_DATE, LETTER_DATE, VALIDITY_END
from liasse.detection.rules.schema import Rule
from liasse.documents.taxonomy import DocType, Subtype

_PAYSLIP_HEADING = r"(?:bulletin|fiche|feuille) de (?:pai?y?e|salaire|solde|remuneration)"
_PAYMENT_METHOD = r"(?:par )?(?:virement|cheque)(?: bancaire| sepa)?"

_TAX_NOTICE_DATE = ((r"date d etablissement|etablie? le",), *LETTER_DATE)
_TAX_OFFICE_CUES = (
    issuers.TAX_OFFICE["DGFiP"],
    r"(?:numero|n°) fiscal",
    r"reference de l avis|mise en recouvrement",
)

_OTHER_TAXES = (
    r"taxe d habitation|taxe sur les logements vacants|cotisation fonciere des entreprises"
)
_STATEMENT_HEADING = (
    r"(?:releve|extrait) (?:de |des |d )?(?:vos |votre )?(?:comptes?|operations|ccp)"
    r"|releve (?:bancaire|mensuel(?! des? (?:remboursements|prestations)))"
)

FINANCE_RULES = (
    Rule(
        kind=DocType.PAYSLIP,
        heading=_PAYSLIP_HEADING,
        cues=(
            r"net a payer avant impot",
            r"net social",
            r"salaire (?:de base|brut)|total brut|traitement brut|remuneration brute",
            r"csg|crds",
            r"net (?:imposable|fiscal|paye)",
            r"(?:cotisations?|charges|parts?) (?:salarial|patronal|employeur)\w*",
            r"retraite|agirc|vieillesse",
            r"conserve[rz] ce bulletin|sans limitation de duree",
            r"matricule|coefficient",
            r"net a payer",
        ),
        min_cue_count=2,
        vetoes=(r"^recu pour solde de tout compte$",),
        issue_labels=(
            (
                r"date (?:de |du )?(?:paiement|reglement|versement|virement)(?: du salaire)?",
                r"mise? en paiement",
                rf"(?:payee?|paiement|versee?|versement|reglee?|reglement|vire)(?: effectue)? :?"
                rf"(?: {_PAYMENT_METHOD},?)? le",
                rf"{_PAYMENT_METHOD}(?: effectue| emis)?,? (?:le|du|en date du)",
            ),
            (r"date de pai?y?e|^paiement|^reglement",),
        ),
        period_labels=(
            (rf"periode(?: de pai?y?e| d emploi| de travail)?|{_PAYSLIP_HEADING}",),
            (r"mois(?: de pai?y?e)?|pai?y?e|salaire",),
            (r"^du",),
        ),
        is_periodic=True,
    ),
    Rule(
        kind=Subtype.INCOME_TAX_NOTICE,
        heading=r"avis (?:d impot|d imposition|de non-? imposition|de situation declarative)"
        r"|impot sur les? revenus?",
        cues=(
            *_TAX_OFFICE_CUES,
            r"revenu fiscal de reference",
            r"nombre de parts|quotient familial",
            r"revenu (?:brut global|imposable)|declarant \d",
            r"impot sur les? revenus?|revenus de (?:l annee )?20\d\d",
        ),
        counter_cues=(r"taxes? foncieres?", r"taxe d habitation", r"net social", r"net a payer"),
        min_cue_count=2,
        vetoes=(rf"^(?:avis de |votre )?(?:{_OTHER_TAXES})", r"^declaration (?:des|de) revenus"),
        issue_labels=_TAX_NOTICE_DATE,
        income_year=r"revenus (?:de )?(?:l annee )?(?P<year>20\d\d)",
        issuers=issuers.TAX_OFFICE,
    ),
    Rule(
        kind=Subtype.PROPERTY_TAX_NOTICE,
        heading=r"(?:avis (?:d impot|d imposition|de) (?:20\d\d)?\W{0,3})?taxes? foncieres?",
        cues=(
            *_TAX_OFFICE_CUES,
            r"proprietes? (?:non )?baties?",
            r"ordures menageres|teom|gemapi",
            r"debiteur|(?:numero|n°) de proprietaire|valeur locative|cadastrale?",
            r"taxes? foncieres?",
        ),
        counter_cues=(r"revenu fiscal de reference", r"loyers?", r"prlv|solde (?:cred|deb)iteur"),
        min_cue_count=2,
        issue_labels=_TAX_NOTICE_DATE,
        issuers=issuers.TAX_OFFICE,
    ),
    Rule(
        kind=Subtype.FISCAL_STAMP,
        heading=r"timbres? (?:fiscal|fiscaux|electroniques?|passeport|dematerialise)",
        cues=(
            r"timbres\.impots|finances publiques",
            r"(?:numero|n°|identifiant) (?:du|de) timbre",
            r"(?:montant|valeur) (?:du timbre|faciale)|\d+(?:,00)? eur",
            r"date d achat|achete le|transaction",
            r"remboursement|remboursable",
        ),
        min_cue_count=2,
        vetoes=(r"^avis de contravention",),
        issue_labels=(
            (r"date (?:d|de l) achat|achete le|achat (?:effectue le|du)",),
            (r"date (?:de (?:la )?transaction|d[eu] paiement)|paye le",),
            *LETTER_DATE,
        ),
        expiry_labels=VALIDITY_END,
        issuers=issuers.TAX_OFFICE,
    ),
    # Any other document from the tax office.
    Rule(
        kind=DocType.TAX,
        heading=(
            rf"attestation (?:de regularite )?fiscale|{_OTHER_TAXES}|bordereau de situation"
            r"|declaration (?:des|de) revenus|avis de degrevement"
        ),
        cues=(*_TAX_OFFICE_CUES, r"impots?"),
        min_cue_count=2,
        issue_labels=_TAX_NOTICE_DATE,
        issuers=issuers.TAX_OFFICE,
    ),
    Rule(
        kind=DocType.BANK_STATEMENT,
        heading=_STATEMENT_HEADING,
        cues=(
            r"ancien solde|solde (?:precedent|initial|de debut|d ouverture)",
            r"nouveau solde|solde (?:final|crediteur|debiteur|de fin|de cloture|au)",
            r"debits?",
            r"credits?",
            r"date (?:de )?valeur|^valeur$|libelle|nature des operations",
            r"prlv|vir|cb|retrait|dab",
            r"total des (?:operations|mouvements)|garantie des depots",
            r"compte (?:courant|cheques?|de depot)|livret a|iban",
        ),
        counter_cues=(r"loyer et charges|locataire",),
        min_cue_count=3,
        issue_labels=(
            (r"date (?:du releve|de l extrait|d arrete)|arretee?s? (?:au|le)",),
            (
                rf"(?:{_STATEMENT_HEADING}|releve|extrait)(?: en euros)?(?: n° \d+)?"
                r"\W{0,3}(?:au|du)",
            ),
            ISSUE_DATE,
            DATELINE,
        ),
        closing_labels=(
            rf"periode|{_STATEMENT_HEADING}|^du",
            r"nouveau solde(?: crediteur| debiteur)?|solde (?:final|de cloture)",
            r"du(?=.{6,22}\sau\s)",
        ),
        balance_labels=(r"solde(?: (?:crediteur|debiteur|precedent|initial))? au",),
        period_labels=((rf"periode|{_STATEMENT_HEADING}|^du",), (r"du|mois",)),
        is_periodic=True,
        issuers=issuers.BANKS,
    ),
    # A summary of fees or refunds lists transactions, as a statement does.
    Rule(
        kind=DocType.OTHER,
        heading=(
            r"(?:recapitulatif|releve) annuel des? frais"
            r"|releve (?:mensuel )?des? (?:remboursements|prestations)"
        ),
        cues=(r"frais|remboursements?", r"cotisations?|assurance maladie|mutuelle", r"compte"),
        min_cue_count=2,
        vetoes=(r"(?:ancien|nouveau) solde|solde (?:precedent|crediteur|debiteur)",),
        issue_labels=LETTER_DATE,
    ),
    # Bank details. A statement prints its IBAN too, but with balances.
    Rule(
        kind=DocType.OTHER,
        heading=r"releve d identite (?:bancaire|postale?|caisse)|rib",
        cues=(r"iban", r"bic", r"code (?:banque|guichet)", r"cle(?: rib)?", r"domiciliation"),
        min_cue_count=2,
        vetoes=(r"solde|facture n°|net a payer",),
    ),
)
