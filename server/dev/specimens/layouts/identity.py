"""Identity card and passport, as a copy on one page."""

from dev.specimens.blocks import Columns, Fields, Gap, Heading, Panel, Text
from dev.specimens.figures import Card, MatrixCode, Portrait, Signature
from dev.specimens.layouts.common import TEN_YEARS
from dev.specimens.rendering import Layout
from liasse.documents.taxonomy import Subtype

STATE = "République française"
PASSPORT_ASPECT_RATIO = 125 / 88
SPECIMEN_MARK = Text("*SPÉCIMEN", 11, "muted", "center")

ID_CARD = Layout(
    Subtype.ID_CARD,
    STATE,
    "#24449a",
    [
        [
            Gap(30),
            Card(
                [
                    Panel(
                        [Text("*RÉPUBLIQUE FRANÇAISE", 17, "white", "center")], "accent", padding=4
                    ),
                    Heading("CARTE NATIONALE D’IDENTITÉ / IDENTITY CARD", 12, "center"),
                    Columns(
                        [
                            [Portrait(), SPECIMEN_MARK],
                            [
                                Fields(
                                    "NOM / Surname|{surname}\n"
                                    "Prénoms / Given names|{given_name}\n"
                                    "SEXE / Sex|F|NATIONALITÉ|FRA\n"
                                    "DATE DE NAISS. / Date of birth|{born:dd MM y}|LIEU DE "
                                    "NAISSANCE|NANTES\n"
                                    "N° DU DOCUMENT|{document_number}|DATE D’EXPIR. / Expiry date|"
                                    "{expires:dd MM y}",
                                    "above",
                                    12,
                                ),
                                Signature(),
                            ],
                        ],
                        (1, 2.3),
                        spacing=4,
                    ),
                ]
            ),
            Gap(50),
            Card(
                [
                    Gap(2),
                    Columns(
                        [
                            [
                                Fields(
                                    "TAILLE / Height|1,68 m|DATE DE DÉLIVRANCE / Date of issue|"
                                    "{issued:dd MM y}\n"
                                    "ADRESSE / Address|{address}",
                                    "above",
                                    11.5,
                                ),
                                Heading("RÉPUBLIQUE FRANÇAISE", 15),
                            ],
                            [MatrixCode(76), SPECIMEN_MARK],
                        ],
                        (4.5, 1),
                    ),
                ],
                "{card_zone}",
            ),
        ]
    ],
    validity=TEN_YEARS,
)

PASSPORT = Layout(
    Subtype.PASSPORT,
    STATE,
    "#7b2438",
    [
        [
            Gap(10),
            Card(
                [
                    Gap(24),
                    Text("UNION EUROPÉENNE", 14, "accent", "center"),
                    Heading("RÉPUBLIQUE FRANÇAISE", 24, "center"),
                    Text(
                        "Page réservée aux autorités compétentes pour délivrer le passeport",
                        10,
                        "muted",
                        "center",
                    ),
                    Gap(80),
                    Columns(
                        [
                            [],
                            [
                                Text("Signature du titulaire / Holder’s signature", 9, "muted"),
                                Signature(),
                            ],
                        ]
                    ),
                    Gap(20),
                    SPECIMEN_MARK,
                ],
                width=490,
                aspect_ratio=PASSPORT_ASPECT_RATIO,
            ),
            Card(
                [
                    Panel(
                        [Text("*PASSEPORT / PASSPORT", 15, "white", "center")], "accent", padding=4
                    ),
                    Columns(
                        [
                            [Gap(4), Portrait(), SPECIMEN_MARK],
                            [
                                Fields(
                                    "Type|P|Code du pays|FRA|Passeport n°|{document_number}\n"
                                    "Nom / Surname|{surname}\n"
                                    "Prénoms / Given names|{given_name}\n"
                                    "Nationalité / Nationality|Française|Sexe / Sex|F\n"
                                    "Date de naissance / Date of birth|{born:dd MM y}|Lieu de "
                                    "naissance|NANTES\n"
                                    "Date de délivrance / Date of issue|{issued:dd MM y}|Autorité "
                                    "/ Authority|Préfecture du Rhône\n"
                                    "Date d’expiration / Date of expiry|{expires:dd MM y}",
                                    "above",
                                    11.5,
                                )
                            ],
                        ],
                        (1, 2.5),
                    ),
                ],
                "{passport_zone}",
                490,
                PASSPORT_ASPECT_RATIO,
            ),
        ]
    ],
    validity=TEN_YEARS,
)
