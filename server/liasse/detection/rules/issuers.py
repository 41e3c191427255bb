"""Display names of known issuers, with the pattern that finds each."""

# A name after these words is the other party of a bank transaction.
TRANSACTION_PREFIX = (
    r"prlv|prelevement|prelvt|vir|virement|cb|carte|retrait|dab|paiement|^\d\d[/.]\d\d"
)

UTILITIES = {
    "EDF": "edf",
    "Engie": "engie|gdf suez",
    "TotalEnergies": "total energies?|total direct energie",
    "Eni": "eni",
    "Plenitude": "plenitude",
    "Ekwateur": "ekwateur",
    "Enercoop": "enercoop",
    "Vattenfall": "vattenfall",
    "Octopus Energy": "octopus energy",
    "Ilek": "ilek",
    "Mint Énergie": "mint energie",
    "OHM Énergie": "ohm energie",
    "Alpiq": "alpiq",
    "Gaz de Bordeaux": "gaz de bordeaux",
    "ÉS": "es energies|electricite de strasbourg",
    "Veolia": "veolia",
    "Suez": "suez|lyonnaise des eaux",
    "Saur": "saur",
    "Eau de Paris": "eau de paris",
    "Eau du Grand Lyon": "eau (?:publique )?du grand lyon",
    "Eaux de Marseille": "eaux? de marseille",
}

PHONE_OPERATORS = {
    "Sosh": "sosh",
    "Orange": r"(?<!\d\s)orange",
    "Free": "free(?:box| mobile)?",
    "RED by SFR": "red by sfr",
    "SFR": "sfr",
    "Bouygues Telecom": "bouygues|b & you|bbox",
    "La Poste Mobile": "la poste mobile",
    "NRJ Mobile": "nrj mobile",
    "Prixtel": "prixtel",
    "Coriolis": "coriolis",
    "Lebara": "lebara",
    "Syma": "syma",
}

BANKS = {
    "BNP Paribas": "bnp",
    "Crédit Agricole": "credit agricole",
    "Société Générale": "societe generale",
    "La Banque Postale": "banque postale",
    "Caisse d’Épargne": "caisse d epargne",
    "Banque Populaire": "banque populaire",
    "Crédit Mutuel": "credit mutuel",
    "Crédit Coopératif": "credit cooperatif",
    "CIC": "cic",
    "LCL": "lcl|credit lyonnais",
    "BRED": "bred",
    "CCF": "ccf",
    "HSBC": "hsbc",
    "BoursoBank": "bourso(?:bank|rama)",
    "Fortuneo": "fortuneo",
    "Hello bank!": "hello bank",
    "Monabanq": "monabanq",
    "Nickel": "nickel",
    "N26": "n26",
    "Revolut": "revolut",
}

INSURERS = {
    "MAIF": "maif",
    "Macif": "macif",
    "MAAF": "maaf",
    "Matmut": "matmut",
    "MMA": "mma",
    "GMF": "gmf",
    "MAE": "mae",
    "AXA": "axa",
    "Allianz": "allianz",
    "Generali": "generali",
    "Groupama": "groupama",
    "Gan": "gan",
    "Pacifica": "pacifica",
    "Direct Assurance": "direct assurance",
    "Abeille Assurances": "abeille assurances",
    "Luko": "luko",
}

PUBLIC_BODIES = {
    "CAF": "caf|caisse d allocations familiales",
    "Assurance Maladie": "assurance maladie|cpam|ameli",
    "France Travail": "france travail|pole emploi",
    "Urssaf": "urssaf",
    "MSA": "msa",
    "Crous": "crous",
}

TAX_OFFICE = {"DGFiP": r"finances publiques|dgfip|impots\.gouv"}
