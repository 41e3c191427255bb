"""Pay slip and employment contract."""

from dev.specimens.blocks import Banner, Columns, Fields, Gap, Heading, Panel, Table, Text
from dev.specimens.figures import Signature
from dev.specimens.layouts.common import LEGAL_NOTICE, build_address_row, build_total_panel
from dev.specimens.rendering import Layout
from liasse.documents.taxonomy import DocType, Subtype

EMPLOYER = "Atelier Verdier"
CONTRIBUTION_ROWS = """Éléments de paie|Base|Taux|Part salarié|Part employeur
Salaire de base|151,67|{total[0.65933%]}|{total}
*Salaire brut|||{total}
Sécurité sociale, maladie et maternité|{total}|||{total[7%]}
Complémentaire santé|{total}|0,90 %|-{total[0.9%]}|{total[0.9%]}
Accidents du travail|{total}|||{total[0.8%]}
Retraite, Sécurité sociale plafonnée|{total}|6,90 %|-{total[6.9%]}|{total[8.55%]}
Retraite, Sécurité sociale déplafonnée|{total}|0,40 %|-{total[0.4%]}|{total[2.02%]}
Retraite complémentaire, tranche 1|{total}|4,01 %|-{total[4.01%]}|{total[6.01%]}
Famille|{total}|||{total[3.45%]}
Assurance chômage|{total}|||{total[4.25%]}
CSG déductible de l’impôt sur le revenu|{total[98.25%]}|6,80 %|-{total[6.681%]}
CSG/CRDS non déductible|{total[98.25%]}|2,90 %|-{total[2.849%]}
*Total des cotisations et contributions|||-{total[21.74%]}|{total[32.98%]}
Montant net social|||{total[78.26%]}
*Net à payer avant impôt sur le revenu|||{total[78.26%]}
Impôt sur le revenu prélevé à la source|{total[82%]}|7,50 %|-{total[6.15%]}"""

PAYSLIP = Layout(
    DocType.PAYSLIP,
    EMPLOYER,
    "#1c6b5a",
    [
        [
            Banner("{issuer}", "*Bulletin de paie\nPériode du {start} au {end}", 21),
            build_address_row(
                "42 quai Saint-Vincent, 69001 Lyon\nSIRET 000 000 000 00018 · APE 7410Z\n"
                "Convention collective des bureaux d’études"
            ),
            Panel(
                [
                    Fields(
                        "Emploi|Responsable de projet|Statut|Cadre|Matricule|00418|Date d’entrée|"
                        "06/09/2021",
                        "above",
                    )
                ]
            ),
            Table(CONTRIBUTION_ROWS, (3.4, 1, 0.9, 1.2, 1.4)),
            build_total_panel("*Net payé\nPar virement, le {issued}", "{total[72.11%]} €"),
            Table(
                "Congés payés|Acquis|Pris|Solde\n"
                "Exercice précédent|25,00|19,00|6,00\n"
                "Exercice en cours|12,48|0,00|12,48",
                (3, 1, 1, 1),
                "ruled",
            ),
            Text(
                "Dans votre intérêt et pour vous aider à faire valoir vos droits, conservez ce "
                "bulletin de paie sans limitation de durée.",
                7.5,
                "muted",
            ),
        ]
    ],
    LEGAL_NOTICE,
    period="payroll",
    total_range=(3450, 3450),
)

ARTICLES = (
    (
        "Engagement",
        "La société engage {holder} pour une durée indéterminée à compter du {issued[+21d]:long}, "
        "sous réserve des résultats de la visite d’information et de prévention. La déclaration "
        "préalable à l’embauche a été adressée à l’Urssaf.",
    ),
    (
        "Fonctions",
        "La personne salariée exerce les fonctions de responsable de projet, statut cadre. Elle "
        "organise les études, suit les budgets et les calendriers, et rend compte de son activité "
        "à la direction.",
    ),
    (
        "Période d’essai",
        "Le contrat ne devient définitif qu’à l’issue d’une période d’essai de quatre mois. "
        "Pendant cette période, chaque partie peut y mettre fin en respectant le délai de "
        "prévenance légal.",
    ),
    (
        "Lieu de travail",
        "Les fonctions sont exercées au siège de la société. Deux jours de télétravail par semaine "
        "sont possibles, dans les conditions prévues par la charte de l’entreprise.",
    ),
    (
        "Durée du travail",
        "La durée hebdomadaire est de 35 heures, réparties du lundi au vendredi. Des heures "
        "supplémentaires peuvent être demandées dans les limites légales et conventionnelles.",
    ),
    (
        "Rémunération",
        "La rémunération mensuelle brute est fixée à {total} euros pour 151,67 heures. Elle est "
        "versée à la fin de chaque mois et fait l’objet d’un examen annuel.",
    ),
    (
        "Congés payés",
        "Les congés sont acquis à raison de vingt-cinq jours ouvrés par an. Leurs dates sont "
        "arrêtées en accord avec la direction, compte tenu des nécessités du service.",
    ),
    (
        "Protection sociale",
        "La personne salariée est affiliée aux régimes de retraite complémentaire, de prévoyance "
        "et de frais de santé en vigueur dans la société, dont les notices lui sont remises.",
    ),
    (
        "Absences",
        "Toute absence doit être signalée dès que possible et justifiée dans les quarante-huit "
        "heures.",
    ),
    (
        "Frais professionnels",
        "Les frais engagés dans l’exercice des fonctions sont remboursés sur justificatifs.",
    ),
    (
        "Confidentialité",
        "La personne salariée s’engage à ne divulguer aucune information sur les projets, les "
        "clients et les méthodes de la société, pendant l’exécution du contrat comme après sa "
        "rupture.",
    ),
    (
        "Rupture",
        "Après la période d’essai, chaque partie peut rompre le contrat dans les conditions "
        "fixées par la loi et la convention collective, sous réserve d’un préavis de trois mois.",
    ),
)
ARTICLE_BLOCKS = [
    block
    for number, (title, body) in enumerate(ARTICLES, start=1)
    for block in (Heading(f"Article {number} – {title}", underlined=True), Text(body, 11.5), Gap(4))
]
EMPLOYMENT_CONTRACT = Layout(
    Subtype.EMPLOYMENT_CONTRACT,
    EMPLOYER,
    "#1c6b5a",
    [
        [
            Banner("{issuer}", "42 quai Saint-Vincent\n69001 Lyon", 21),
            Gap(),
            Heading("CONTRAT DE TRAVAIL\nÀ DURÉE INDÉTERMINÉE", 19, "center"),
            Gap(),
            Panel(
                [
                    Text(
                        "*Entre les soussignés\n"
                        "La société {issuer}, représentée par sa direction, d’une part,\n"
                        "et {holder}, né(e) le {born:long}, demeurant {address}, d’autre part.",
                        11.5,
                    )
                ]
            ),
            Text("Il a été convenu ce qui suit.", 11.5),
            *ARTICLE_BLOCKS[:12],
        ],
        ARTICLE_BLOCKS[12:30],
        [
            *ARTICLE_BLOCKS[30:],
            Text("Fait à Lyon, le {issued:long}, en deux exemplaires.", 11.5),
            Columns(
                [["*Pour la société", Signature(1.4)], ["*{holder}\nLu et approuvé", Signature()]]
            ),
        ],
    ],
    LEGAL_NOTICE,
    "Times-Roman",
    total_range=(3450, 3450),
)
