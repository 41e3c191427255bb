"""The organizations that a user can add. Whether one is collected is the operator's setting."""

from dataclasses import dataclass
from enum import Enum, StrEnum


class Universe(StrEnum):
    FINANCES = "finances"
    HOUSING = "housing"
    TELECOMS = "telecoms"
    TAXES = "taxes"
    INSURANCE = "insurance"
    ENERGY = "energy"
    TRANSPORT = "transport"
    SHOPPING = "shopping"
    HEALTH = "health"
    WORK = "work"
    OTHER = "other"


class InputMode(StrEnum):
    TEXT = "text"
    EMAIL = "email"
    NUMERIC = "numeric"


class Identifier(Enum):
    """What an organization's login form asks for beside the password."""

    EMAIL = "Adresse e-mail", "E-mail address", InputMode.EMAIL
    USERNAME = "Identifiant", "Username", InputMode.TEXT
    EMAIL_OR_MOBILE = "E-mail ou numéro de mobile", "E-mail or mobile number", InputMode.EMAIL
    CUSTOMER_NUMBER = "Numéro client", "Customer number", InputMode.TEXT
    TAX_NUMBER = "Numéro fiscal", "Tax number", InputMode.NUMERIC
    # Not numeric: the numbers of people born in Corsica contain a letter.
    SOCIAL_SECURITY = "Numéro de sécurité sociale", "Social security number", InputMode.TEXT

    def __init__(self, french_label: str, english_label: str, input_mode: InputMode) -> None:
        self.french_label = french_label
        self.english_label = english_label
        self.input_mode = input_mode

    def normalize_value(self, value: str) -> str:
        """Letters print these numbers in groups, and people type them that way."""
        is_grouped = self in (Identifier.TAX_NUMBER, Identifier.SOCIAL_SECURITY)
        return value.replace(" ", "") if is_grouped else value


@dataclass(frozen=True)
class Organization:
    id: str
    name: str
    monogram: str
    universe: Universe
    identifier: Identifier = Identifier.EMAIL


# Connections store these ids, so an entry is never removed and its id never changes.
_ORGANIZATIONS = (
    Organization(
        "bnp-paribas", "BNP Paribas", "BNP", Universe.FINANCES, Identifier.CUSTOMER_NUMBER
    ),
    Organization("boursobank", "BoursoBank", "BB", Universe.FINANCES, Identifier.CUSTOMER_NUMBER),
    Organization(
        "caisse-epargne", "Caisse d’Épargne", "CE", Universe.FINANCES, Identifier.CUSTOMER_NUMBER
    ),
    Organization(
        "credit-agricole", "Crédit Agricole", "CA", Universe.FINANCES, Identifier.CUSTOMER_NUMBER
    ),
    Organization(
        "credit-mutuel", "Crédit Mutuel", "CM", Universe.FINANCES, Identifier.CUSTOMER_NUMBER
    ),
    Organization(
        "banque-postale", "La Banque Postale", "LBP", Universe.FINANCES, Identifier.CUSTOMER_NUMBER
    ),
    Organization(
        "societe-generale", "Société Générale", "SG", Universe.FINANCES, Identifier.CUSTOMER_NUMBER
    ),
    Organization("action-logement", "Action Logement", "AL", Universe.HOUSING),
    Organization("caf", "CAF", "CAF", Universe.HOUSING, Identifier.SOCIAL_SECURITY),
    Organization("foncia", "Foncia", "FO", Universe.HOUSING),
    Organization("nexity", "Nexity", "NX", Universe.HOUSING),
    Organization(
        "bouygues-telecom", "Bouygues Telecom", "BT", Universe.TELECOMS, Identifier.EMAIL_OR_MOBILE
    ),
    Organization("free", "Free", "FR", Universe.TELECOMS, Identifier.USERNAME),
    Organization("orange", "Orange", "OR", Universe.TELECOMS, Identifier.EMAIL_OR_MOBILE),
    Organization("sfr", "SFR", "SFR", Universe.TELECOMS, Identifier.EMAIL_OR_MOBILE),
    Organization("impots", "Impots.gouv.fr", "IMP", Universe.TAXES, Identifier.TAX_NUMBER),
    Organization("urssaf", "Urssaf", "UR", Universe.TAXES, Identifier.USERNAME),
    Organization("allianz", "Allianz", "AZ", Universe.INSURANCE),
    Organization("axa", "AXA", "AXA", Universe.INSURANCE, Identifier.USERNAME),
    Organization("groupama", "Groupama", "GR", Universe.INSURANCE, Identifier.USERNAME),
    Organization("macif", "Macif", "MA", Universe.INSURANCE, Identifier.USERNAME),
    Organization("maif", "MAIF", "MF", Universe.INSURANCE),
    Organization("edf", "EDF", "EDF", Universe.ENERGY),
    Organization("engie", "Engie", "EN", Universe.ENERGY),
    Organization("totalenergies", "TotalEnergies", "TE", Universe.ENERGY),
    Organization("veolia", "Veolia Eau", "VE", Universe.ENERGY),
    Organization("air-france", "Air France", "AF", Universe.TRANSPORT),
    Organization("navigo", "Navigo", "NA", Universe.TRANSPORT),
    Organization("sncf-connect", "SNCF Connect", "SN", Universe.TRANSPORT),
    Organization("ulys", "Ulys", "UL", Universe.TRANSPORT),
    Organization("amazon", "Amazon", "AM", Universe.SHOPPING),
    Organization("cdiscount", "Cdiscount", "CD", Universe.SHOPPING),
    Organization("darty", "Darty", "DA", Universe.SHOPPING),
    Organization("fnac", "Fnac", "FN", Universe.SHOPPING),
    Organization("alan", "Alan", "AL", Universe.HEALTH),
    Organization("ameli", "Assurance Maladie", "AM", Universe.HEALTH, Identifier.SOCIAL_SECURITY),
    Organization("harmonie-mutuelle", "Harmonie Mutuelle", "HM", Universe.HEALTH),
    Organization("mgen", "MGEN", "MG", Universe.HEALTH, Identifier.USERNAME),
    Organization("adp", "ADP", "ADP", Universe.WORK, Identifier.USERNAME),
    Organization("france-travail", "France Travail", "FT", Universe.WORK, Identifier.USERNAME),
    Organization(
        "assurance-retraite",
        "L’Assurance retraite",
        "AR",
        Universe.WORK,
        Identifier.SOCIAL_SECURITY,
    ),
    Organization("payfit", "PayFit", "PF", Universe.WORK),
    Organization(
        "france-titres", "France Titres (ANTS)", "FT", Universe.OTHER, Identifier.USERNAME
    ),
    Organization("crous", "Crous", "CR", Universe.OTHER),
    Organization("la-poste", "La Poste", "LP", Universe.OTHER),
)

CATALOG = {organization.id: organization for organization in _ORGANIZATIONS}
