"""Every rule. Between rules of one type with equal scores, the earlier wins."""

from liasse.detection.rules.bills import BILL_RULES
from liasse.detection.rules.certificates import CERTIFICATE_RULES
from liasse.detection.rules.finance import FINANCE_RULES
from liasse.detection.rules.housing import HOUSING_RULES
from liasse.detection.rules.identity import IDENTITY_RULES

RULES = (*BILL_RULES, *HOUSING_RULES, *FINANCE_RULES, *CERTIFICATE_RULES, *IDENTITY_RULES)
