"""The specimen of each kind."""

from datetime import date
from enum import StrEnum
from threading import Lock

from dev.specimens.layouts import bills, finance, housing, identity, work
from dev.specimens.rendering import Layout, Specimen, render_layout


class SpecimenKind(StrEnum):
    ENERGY_BILL = "energy_bill"
    PHONE_BILL = "phone_bill"
    PAYSLIP = "payslip"
    TAX_NOTICE = "tax_notice"
    PROPERTY_TAX_NOTICE = "property_tax_notice"
    ID_CARD = "id_card"
    PASSPORT = "passport"
    BANK_STATEMENT = "bank_statement"
    RENT_RECEIPT = "rent_receipt"
    HOME_INSURANCE = "home_insurance"
    EMPLOYMENT_CONTRACT = "employment_contract"
    SHOP_INVOICE = "shop_invoice"
    HEALTH_STATEMENT = "health_statement"


LAYOUT_BY_KIND: dict[SpecimenKind, Layout] = {
    SpecimenKind.ENERGY_BILL: bills.ENERGY_BILL,
    SpecimenKind.PHONE_BILL: bills.PHONE_BILL,
    SpecimenKind.PAYSLIP: work.PAYSLIP,
    SpecimenKind.TAX_NOTICE: finance.TAX_NOTICE,
    SpecimenKind.PROPERTY_TAX_NOTICE: finance.PROPERTY_TAX_NOTICE,
    SpecimenKind.ID_CARD: identity.ID_CARD,
    SpecimenKind.PASSPORT: identity.PASSPORT,
    SpecimenKind.BANK_STATEMENT: finance.BANK_STATEMENT,
    SpecimenKind.RENT_RECEIPT: housing.RENT_RECEIPT,
    SpecimenKind.HOME_INSURANCE: housing.HOME_INSURANCE,
    SpecimenKind.EMPLOYMENT_CONTRACT: work.EMPLOYMENT_CONTRACT,
    SpecimenKind.SHOP_INVOICE: bills.SHOP_INVOICE,
    SpecimenKind.HEALTH_STATEMENT: finance.HEALTH_STATEMENT,
}

# reportlab shares each font's parser between documents, and requests run in threads.
_FONT_LOCK = Lock()


def render_specimen(
    kind: SpecimenKind,
    issued_at: date,
    *,
    holder_name: str = "Camille Martin",
    issuer: str | None = None,
) -> Specimen:
    """Returns a text PDF. The same arguments give the same bytes."""
    with _FONT_LOCK:
        return render_layout(LAYOUT_BY_KIND[kind], issued_at, holder_name, issuer)
