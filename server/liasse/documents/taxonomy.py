"""Document types and subtypes, shared by storage, detection and matching."""

from enum import StrEnum


class DocType(StrEnum):
    PAYSLIP = "payslip"
    PHONE_BILL = "phone_bill"
    CERTIFICATE = "certificate"
    TAX = "tax"
    PROOF_OF_ADDRESS = "proof_of_address"
    ID_DOCUMENT = "id_document"
    BANK_STATEMENT = "bank_statement"
    OTHER = "other"


class Subtype(StrEnum):
    ID_CARD = "id_card"
    PASSPORT = "passport"
    RESIDENCE_PERMIT = "residence_permit"
    DRIVING_LICENCE = "driving_licence"
    UTILITY_BILL = "utility_bill"
    RENT_RECEIPT = "rent_receipt"
    HOME_INSURANCE = "home_insurance"
    INCOME_TAX_NOTICE = "income_tax_notice"
    PROPERTY_TAX_NOTICE = "property_tax_notice"
    FISCAL_STAMP = "fiscal_stamp"
    EMPLOYMENT_CONTRACT = "employment_contract"
    EMPLOYER_CERTIFICATE = "employer_certificate"
    STUDENT_CERTIFICATE = "student_certificate"
    BIRTH_CERTIFICATE = "birth_certificate"


DOC_TYPE_BY_SUBTYPE: dict[Subtype, DocType] = {
    Subtype.ID_CARD: DocType.ID_DOCUMENT,
    Subtype.PASSPORT: DocType.ID_DOCUMENT,
    Subtype.RESIDENCE_PERMIT: DocType.ID_DOCUMENT,
    Subtype.DRIVING_LICENCE: DocType.ID_DOCUMENT,
    Subtype.UTILITY_BILL: DocType.PROOF_OF_ADDRESS,
    Subtype.RENT_RECEIPT: DocType.PROOF_OF_ADDRESS,
    Subtype.HOME_INSURANCE: DocType.PROOF_OF_ADDRESS,
    Subtype.INCOME_TAX_NOTICE: DocType.TAX,
    Subtype.PROPERTY_TAX_NOTICE: DocType.TAX,
    Subtype.FISCAL_STAMP: DocType.TAX,
    Subtype.EMPLOYMENT_CONTRACT: DocType.CERTIFICATE,
    Subtype.EMPLOYER_CERTIFICATE: DocType.CERTIFICATE,
    Subtype.STUDENT_CERTIFICATE: DocType.CERTIFICATE,
    Subtype.BIRTH_CERTIFICATE: DocType.CERTIFICATE,
}
