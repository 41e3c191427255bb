"""Energy, phone and shop invoices."""

from dev.specimens.blocks import Banner, Columns, Fields, Gap, Heading, Panel, Table, Text
from dev.specimens.figures import BarChart, MatrixCode
from dev.specimens.layouts.common import (
    LEGAL_NOTICE,
    RECIPIENT,
    build_address_row,
    build_total_panel,
)
from dev.specimens.rendering import Layout
from liasse.documents.taxonomy import DocType, Subtype

ENERGY_SIDEBAR = Panel(
    [
        Heading("Nous contacter", 10),
        Text(
            "*Par internet\nDepuis votre espace client\n*Par téléphone\n"
            "Du lundi au samedi, 8 h – 20 h\n*Urgence dépannage\n24 h/24 et 7 j/7",
            8,
        ),
        Heading("Votre contrat", 10),
        Fields(
            "N° de client|6 018 442 197\n"
            "Point de livraison|19 482 716 350 284\n"
            "Offre|Électricité, option Base\n"
            "Puissance souscrite|6 kVA\n"
            "Lieu de consommation|{address}",
            "above",
            9,
        ),
        MatrixCode(),
    ]
)
ENERGY_BILL = Layout(
    Subtype.UTILITY_BILL,
    "EDF",
    "#12418f",
    [
        [
            Banner("{issuer}", "*Votre facture d’électricité\nDocument à conserver 5 ans"),
            build_address_row("Service clients\nTSA 20012\n41975 Blois Cedex 9"),
            Gap(),
            Columns(
                [
                    [ENERGY_SIDEBAR],
                    [
                        Heading("Facture du {issued}", 17),
                        Text("N° {reference}", color="muted"),
                        Table(
                            "Du {issued[-1m][-2d]} au {issued[-3d]}|Montant\n"
                            "Abonnement|{total[14%]} €\n"
                            "Consommation d’électricité|{total[56%]} €\n"
                            "Taxes et contributions|{total[13.333%]} €\n"
                            "*Total hors TVA|{total[83.333%]} €\n"
                            "TVA à 20 %|{total[16.667%]} €",
                            (3, 1),
                            size=9.5,
                        ),
                        build_total_panel("*Total TTC\nPrélevé le {issued[+15d]}"),
                        Heading("Les prochaines étapes", 10),
                        "Prochaine facture vers le {issued[+1m]}.\n"
                        "Prochain relevé automatique vers le {issued[+1m][-3d]}.",
                    ],
                ],
                (1, 2.2),
            ),
            Gap(4),
            Heading("Évolution de votre consommation, en kWh", underlined=True),
            BarChart((412, 386, 331, 268, 214, 182, 171, 158, 196, 259, 338, 397), 124),
            Text(
                "Pour réduire votre consommation, réglez le chauffage à 19 °C et éteignez les "
                "appareils en veille. En cas de litige non résolu dans un délai de deux mois, "
                "vous pouvez saisir le médiateur national de l’énergie. Tout retard de paiement "
                "entraîne l’application de pénalités.",
                7.5,
                "muted",
            ),
        ]
    ],
    LEGAL_NOTICE,
    total_range=(68, 104),
)

PHONE_BILL = Layout(
    DocType.PHONE_BILL,
    "Orange",
    "#d95c00",
    [
        [
            Banner("{issuer}", "*Votre facture mobile\nLigne 06 39 98 41 27"),
            build_address_row(
                "N° de compte client : 047 218 5530\nN° de facture : {reference}\n"
                "Date de facture : {issued}"
            ),
            Gap(),
            build_total_panel("*Montant prélevé\nle {issued[+10d]}"),
            Heading("Vos abonnements, forfaits et options", underlined=True),
            Table(
                "Du {issued} au {issued[+1m][-1d]}|€ HT|€ TTC\n"
                "Forfait mobile 120 Go 5G|{total[75%]}|{total[90%]}\n"
                "Appels, SMS et MMS illimités|inclus|inclus\n"
                "Option multi-SIM|{total[8.333%]}|{total[10%]}\n"
                "*Total de votre facture|{total[83.333%]}|{total}",
                (4, 1, 1),
                "ruled",
                size=9.5,
            ),
            Heading("Vos consommations", underlined=True),
            Table(
                "Usage|Volume|Hors forfait\n"
                "Appels en France métropolitaine|6 h 42 min|0,00 €\n"
                "SMS et MMS|318|0,00 €\n"
                "Internet mobile en Europe|1,4 Go|0,00 €",
                (4, 1, 1),
                "ruled",
                size=9.5,
            ),
            Heading("Votre internet mobile, en Go", 10),
            BarChart((21, 18, 24, 27, 31, 38, 52, 61, 29, 23, 22, 34)),
            Panel(
                [
                    "*Bon à savoir\n"
                    "Votre offre est sans engagement. Votre prochaine facture sera disponible le "
                    "{issued[+1m]} dans votre espace client."
                ]
            ),
        ]
    ],
    LEGAL_NOTICE,
    total_range=(29.99, 29.99),
)

SHOP_INVOICE = Layout(
    DocType.OTHER,
    "Fnac",
    "#a67400",
    [
        [
            Banner("{issuer}", "*Facture\nN° {reference}"),
            Columns(
                [
                    [Heading("Adresse de livraison", 10), RECIPIENT],
                    [Heading("Adresse de facturation", 10), RECIPIENT],
                ]
            ),
            Gap(),
            Panel(
                [
                    Fields(
                        "Date de commande|{issued[-2d]}|Date de facture|{issued}|Paiement|Carte "
                        "bancaire",
                        "above",
                        11,
                    )
                ]
            ),
            Table(
                "Référence|Désignation|Qté|Prix HT|Prix TTC\n"
                "8412907|Casque sans fil à réduction de bruit|1|{total[70%]} €|{total[84%]} €\n"
                "5530184|Étui de transport rigide|1|{total[8.333%]} €|{total[10%]} €\n"
                "2207461|Câble USB-C tressé, 2 m|1|{total[5%]} €|{total[6%]} €\n"
                "|Livraison à domicile|1|Offerte|Offerte\n"
                "*|Total|3|{total[83.333%]} €|{total} €",
                (1.2, 4, 0.7, 1.2, 1.2),
                text_column_count=2,
                size=9.5,
            ),
            Columns(
                [[MatrixCode()], [build_total_panel("*Total payé\ndont TVA {total[16.667%]} €")]]
            ),
            Gap(),
            Heading("Garantie et retours", underlined=True),
            "Vos articles bénéficient de la garantie légale de conformité pendant deux ans. "
            "Conservez cette facture : elle vous sera demandée par le service après-vente.",
            "Vous disposez de 14 jours à compter de la livraison pour changer d’avis et retourner "
            "un article, en magasin ou par colis.",
        ]
    ],
    LEGAL_NOTICE,
    total_range=(149, 289),
)
