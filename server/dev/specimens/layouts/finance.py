"""Tax notices, bank statement and health reimbursement statement."""

from dev.specimens.blocks import Banner, Columns, Fields, Gap, Heading, Panel, Table, Text
from dev.specimens.figures import MatrixCode
from dev.specimens.layouts.common import (
    LEGAL_NOTICE,
    RECIPIENT,
    build_address_row,
    build_total_panel,
)
from dev.specimens.rendering import Layout
from liasse.documents.taxonomy import DocType, Subtype

TAX_AUTHORITY = "Direction générale des Finances publiques"
TAX_FOOTER = "Document fictif, sans valeur légale"
TAX_SIDEBAR = Panel(
    [
        Heading("Vos références", 11),
        Fields(
            "Numéro fiscal|30 18 442 197 065\nRéférence de l’avis|{issued:yy} 69 {reference}\n"
            "Adresse d’imposition|{address}\nDate d’établissement|{issued}\n"
            "Date de mise en recouvrement|{issued[+23d]}",
            "above",
        ),
        Heading("Vos contacts", 11),
        Text(
            "*Par messagerie sécurisée\nDans votre espace particulier\n*Sur place\n"
            "Service des impôts des particuliers de Lyon, sur rendez-vous",
            8,
        ),
        MatrixCode(),
    ]
)

TAX_NOTICE = Layout(
    Subtype.INCOME_TAX_NOTICE,
    TAX_AUTHORITY,
    "#23307d",
    [
        [
            Banner("Avis d’impôt {issued:y}", "*{issuer}"),
            Heading("Impôt sur les revenus de {issued[-1y]:y}", 15),
            Columns(
                [
                    [TAX_SIDEBAR],
                    [
                        Gap(),
                        Columns([[], [RECIPIENT]]),
                        Gap(30),
                        Heading("Votre situation", underlined=True),
                        build_total_panel("*Somme qu’il vous reste à payer", "0 €"),
                        "Les retenues à la source couvrent la totalité de votre impôt. Vous "
                        "n’avez aucune démarche à effectuer.",
                        Panel(
                            [
                                Fields(
                                    "Revenu fiscal de référence|30 553 €\n"
                                    "Nombre de parts|1,00\n"
                                    "Taux de prélèvement|7,50 %",
                                    size=10.5,
                                    label_ratio=0.7,
                                )
                            ],
                            fill=None,
                            stroke="accent",
                        ),
                    ],
                ],
                (1, 2),
            ),
            Table(
                "Détail des revenus et calcul de l’impôt|Déclarant 1|Total\n"
                "Salaires|33 948|33 948\n"
                "Déduction de 10 %|-3 395|-3 395\n"
                "*Revenu brut global||30 553\n"
                "Revenu imposable||30 553\n"
                "Impôt sur les revenus soumis au barème||2 546\n"
                "*Total de l’impôt sur le revenu net||2 546\n"
                "Retenue à la source prélevée en {issued[-1y]:y}||-2 546\n"
                "*Solde||0",
                (4, 1, 1),
                size=9.5,
            ),
            Text(
                "Cet avis fait suite à votre déclaration de revenus. Conservez-le : il peut vous "
                "être demandé pour justifier de vos ressources.",
                7.5,
                "muted",
            ),
        ]
    ],
    TAX_FOOTER,
)

PROPERTY_TAX_NOTICE = Layout(
    Subtype.PROPERTY_TAX_NOTICE,
    TAX_AUTHORITY,
    "#1d6480",
    [
        [
            Banner("Avis d’impôt {issued:y}", "*{issuer}"),
            Heading("Taxes foncières pour {issued:y}", 15),
            Columns(
                [
                    [TAX_SIDEBAR],
                    [
                        Gap(),
                        Columns([[], [RECIPIENT]]),
                        Gap(30),
                        Heading("Votre situation", underlined=True),
                        build_total_panel(
                            "*Montant à payer\nAu plus tard le {issued[+55d]}", "{total:.0f} €"
                        ),
                        "La taxe foncière est votée et perçue par la commune, l’intercommunalité "
                        "et divers organismes.",
                        Panel(
                            [
                                "*Comment payer ?\n"
                                "En ligne, par smartphone ou par prélèvement à l’échéance. Une "
                                "majoration de 10 % s’applique après la date limite de paiement."
                            ],
                            fill=None,
                            stroke="accent",
                        ),
                    ],
                ],
                (1, 2),
            ),
            Table(
                "Propriétés bâties|Base|Taux|Cotisation\n"
                "Commune|{total[250%]:.0f}|32,00 %|{total[80%]:.0f}\n"
                "Intercommunalité|{total[250%]:.0f}|0,80 %|{total[2%]:.0f}\n"
                "Ordures ménagères|{total[250%]:.0f}|6,00 %|{total[15%]:.0f}\n"
                "Frais de gestion|||{total[3%]:.0f}\n"
                "*Montant de votre impôt|||{total:.0f}",
                (3, 1, 1, 1),
                size=9.5,
            ),
        ]
    ],
    TAX_FOOTER,
    total_range=(640, 910),
)

STATEMENT_ROWS = """Date|Opération|Débit|Crédit
*|Solde précédent||{total}
{start[+1d]:dd.MM}|VIR SEPA REGIE DES CANUTS LOYER|820,00
{start[+2d]:dd.MM}|CARTE MARCHE DE LA CROIX-ROUSSE|27,40
{start[+4d]:dd.MM}|PRLV SEPA EDF CLIENTS PARTICULIERS|84,20
{start[+5d]:dd.MM}|PRLV SEPA MAIF ASSURANCE HABITATION|16,90
{start[+7d]:dd.MM}|CARTE SUPERMARCHE LYON 4|112,36
{start[+9d]:dd.MM}|PRLV SEPA ORANGE FACTURE MOBILE|29,99
{start[+11d]:dd.MM}|VIR CPAM DU RHONE||19,00
{start[+13d]:dd.MM}|CARTE SNCF VOYAGEURS|96,00
{start[+15d]:dd.MM}|RETRAIT DAB LYON TERREAUX|60,00
{start[+18d]:dd.MM}|CARTE LIBRAIRIE DES PENTES|34,50
{start[+21d]:dd.MM}|CARTE SUPERMARCHE LYON 4|125,45
{start[+24d]:dd.MM}|VIR PERMANENT LIVRET A|1 100,00
{end:dd.MM}|VIR SEPA ATELIER VERDIER SALAIRE||2 487,80
*|Total des opérations|2 506,80|2 506,80"""

BANK_STATEMENT = Layout(
    DocType.BANK_STATEMENT,
    "Crédit Agricole",
    "#0b7568",
    [
        [
            Banner("{issuer}", "*Relevé de compte\nÉdité le {issued}"),
            build_address_row(
                "Agence Lyon Croix-Rousse\n96 boulevard de la Croix-Rousse\n69004 Lyon"
            ),
            Gap(),
            Heading("Compte de dépôt, du {start} au {end}", 13),
            Text("IBAN FR76 0000 0000 0001 8442 1970 065", color="muted"),
            Table(STATEMENT_ROWS, (0.7, 5, 1.1, 1.1), text_column_count=2, size=9),
            build_total_panel("*Nouveau solde créditeur\nau {end}"),
            Text(
                "Sous réserve des opérations en cours d’enregistrement. Ce compte est couvert par "
                "la garantie des dépôts. Vérifiez ce relevé et signalez toute anomalie à votre "
                "agence.",
                7.5,
                "muted",
            ),
        ]
    ],
    LEGAL_NOTICE,
    period="complete",
    total_range=(1864.52, 1864.52),
)

HEALTH_STATEMENT = Layout(
    DocType.OTHER,
    "Assurance Maladie",
    "#0a62a9",
    [
        [
            Banner("{issuer}", "*Relevé de remboursements\nÉdité le {issued}", 22),
            build_address_row("Caisse primaire du Rhône\n69907 Lyon Cedex 20"),
            Gap(),
            Heading("Vos remboursements de soins", 17),
            Panel(
                [
                    Fields(
                        "Bénéficiaire|{holder}|Date de naissance|{born}|Régime|Général",
                        "above",
                        10.5,
                    )
                ]
            ),
            Table(
                "Date des soins|Nature des prestations|Payé|Taux|Versé\n"
                "{issued[-24d]}|Consultation de médecine générale|30,00 €|70 %|21,00 €\n"
                "|Participation forfaitaire|||-2,00 €\n"
                "{issued[-23d]}|Pharmacie|18,40 €|65 %|11,96 €\n"
                "|Franchise médicale|||-2,00 €\n"
                "{issued[-12d]}|Analyses de biologie|42,50 €|60 %|25,50 €\n"
                "|Participation forfaitaire|||-2,00 €\n"
                "*|Total|90,90 €||52,46 €",
                (1.5, 3.6, 1, 0.8, 1),
                text_column_count=2,
                size=9.5,
            ),
            build_total_panel("*Montant versé\nsur votre compte bancaire", "52,46 €"),
            Gap(),
            Panel(
                [
                    "*Votre complémentaire santé\n"
                    "Ces informations lui ont été transmises. Vous n’avez pas à lui envoyer ce "
                    "relevé."
                ],
                fill=None,
                stroke="accent",
            ),
            Panel(
                [
                    "*Pensez à votre carte Vitale\n"
                    "Mettez-la à jour une fois par an, en pharmacie, pour être remboursé dans les "
                    "meilleurs délais."
                ],
                fill=None,
                stroke="accent",
            ),
        ]
    ],
    TAX_FOOTER,
)
