"""Rent receipt and home insurance certificate."""

from dev.specimens.blocks import Banner, Fields, Gap, Heading, Panel, Table, Text
from dev.specimens.layouts.common import (
    LEGAL_NOTICE,
    ONE_YEAR,
    build_address_row,
    build_signature_row,
    build_total_panel,
)
from dev.specimens.rendering import Layout
from liasse.documents.taxonomy import Subtype

RENT_RECEIPT = Layout(
    Subtype.RENT_RECEIPT,
    "Régie des Canuts",
    "#7a2f4f",
    [
        [
            Banner("{issuer}", "*Gestion locative\nQuittance n° {reference}", 21),
            build_address_row("7 place de la Croix-Rousse\n69004 Lyon\nMandataire du bailleur"),
            Gap(),
            Heading("Quittance de loyer", 22, "center"),
            Text("Période du {start:long} au {end:long}", 12, align="center"),
            Gap(4),
            Panel(
                [
                    Fields(
                        "Locataire|{holder}|Adresse du logement|{address}|Lot|T2, 3e étage",
                        "above",
                        10.5,
                    )
                ]
            ),
            Text(
                "Nous déclarons avoir reçu de {holder} la somme de {total} euros, au titre du "
                "loyer et des charges de la période ci-dessus, et lui en donnons quittance, sous "
                "réserve de tous nos droits.",
                10.5,
            ),
            Table(
                "Détail du règlement|Montant\n"
                "Loyer hors charges|{total[90%]} €\n"
                "Provision pour charges|{total[10%]} €\n"
                "*Total du terme|{total} €\n"
                "Solde restant dû|0,00 €",
                (4, 1),
                size=10,
            ),
            build_total_panel("*Total réglé\nPar virement"),
            Gap(),
            build_signature_row("Fait à Lyon, le {issued:long}\n*Le service gestion"),
            Gap(),
            Text(
                "Cette quittance annule tous les reçus qui auraient pu être établis en cas de "
                "paiement partiel du présent terme. Elle est à conserver pendant trois ans (loi "
                "n° 89-462 du 6 juillet 1989).",
                7.5,
                "muted",
            ),
        ]
    ],
    LEGAL_NOTICE,
    period="current",
    total_range=(820, 820),
)

HOME_INSURANCE = Layout(
    Subtype.HOME_INSURANCE,
    "MAIF",
    "#b8232f",
    [
        [
            Banner("{issuer}", "*Assurance habitation\nSociétaire n° 4 182 907 K"),
            build_address_row("Gestion des contrats\n79038 Niort Cedex 9"),
            Gap(),
            Heading("Attestation d’assurance habitation", 19),
            Text(
                "Nous attestons que {holder} a souscrit un contrat multirisque habitation pour le "
                "logement désigné ci-dessous, occupé en qualité de locataire.",
                10.5,
            ),
            Panel(
                [
                    Fields(
                        "Contrat|N° {reference}\n"
                        "Adresse du risque|{address}\n"
                        "Logement|Appartement de 2 pièces\n"
                        "Période de validité|du {issued} au {expires}",
                        size=10,
                        label_ratio=0.35,
                    )
                ]
            ),
            Table(
                "Garanties souscrites|Plafond|Franchise\n"
                "Responsabilité civile et risques locatifs|15 000 000 €|Aucune\n"
                "Incendie et explosion|32 000 €|135 €\n"
                "Dégâts des eaux|32 000 €|135 €\n"
                "Vol et vandalisme|12 000 €|135 €\n"
                "Bris de glace|Frais réels|135 €\n"
                "Catastrophes naturelles|32 000 €|380 €",
                (3, 1, 1),
                size=9.5,
            ),
            "La présente attestation est délivrée pour servir et valoir ce que de droit. Elle "
            "n’engage l’assureur que dans les limites du contrat auquel elle se réfère.",
            Gap(),
            build_signature_row("Fait à Niort, le {issued:long}\n*Pour l’assureur"),
        ]
    ],
    LEGAL_NOTICE,
    validity=ONE_YEAR,
)
