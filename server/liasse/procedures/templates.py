"""The procedure templates. Update `checked_at` whenever a template is checked against `sources`."""

from dataclasses import replace
from datetime import date

from liasse.documents.taxonomy import DOC_TYPE_BY_SUBTYPE, DocType, Subtype
from liasse.procedures.rules import (
    DocumentKind,
    NoteCode,
    PeriodUnit,
    Requirement,
    RequirementCode,
    Series,
    StepCode,
    Template,
    TemplateCode,
    TemplateSource,
)


def _list_kinds(*subtypes: Subtype) -> tuple[DocumentKind, ...]:
    return tuple(DocumentKind(DOC_TYPE_BY_SUBTYPE[subtype], subtype) for subtype in subtypes)


def _list_all_kinds(doc_type: DocType) -> tuple[DocumentKind, ...]:
    subtypes = (subtype for subtype, parent in DOC_TYPE_BY_SUBTYPE.items() if parent is doc_type)
    return (DocumentKind(doc_type), *_list_kinds(*subtypes))


def _build_sheet_source(number: str) -> TemplateSource:
    return TemplateSource(
        f"Service Public, fiche {number}",
        f"https://www.service-public.gouv.fr/particuliers/vosdroits/{number}",
    )


_UNTYPED_ID = DocumentKind(DocType.ID_DOCUMENT)
_THREE_MONTHS = Series(PeriodUnit.MONTH, 3)

_IDENTITY = Requirement(
    RequirementCode.IDENTITY,
    "Pièce d’identité",
    _list_all_kinds(DocType.ID_DOCUMENT),
    max_years_expired=0,
)
_PROOF_OF_ADDRESS = Requirement(
    RequirementCode.PROOF_OF_ADDRESS,
    "Justificatif de domicile",
    _list_all_kinds(DocType.PROOF_OF_ADDRESS),
    max_age_months=3,
)
_PROOF_OF_ADDRESS_OR_PHONE_BILL = replace(
    _PROOF_OF_ADDRESS,
    accepted_kinds=(*_PROOF_OF_ADDRESS.accepted_kinds, DocumentKind(DocType.PHONE_BILL)),
)
_PAYSLIPS = Requirement(
    RequirementCode.PAYSLIPS,
    "Bulletins de paie",
    (DocumentKind(DocType.PAYSLIP),),
    series=_THREE_MONTHS,
    max_age_months=2,
)
_TAX_NOTICE = Requirement(
    RequirementCode.TAX_NOTICE,
    "Avis d’impôt",
    (*_list_kinds(Subtype.INCOME_TAX_NOTICE), DocumentKind(DocType.TAX)),
    max_age_months=14,
)
_EMPLOYMENT = Requirement(
    RequirementCode.EMPLOYMENT,
    "Justificatif d’activité",
    _list_kinds(Subtype.EMPLOYMENT_CONTRACT, Subtype.EMPLOYER_CERTIFICATE),
    is_required=False,
)
_TOWN_HALL_STEPS = (
    StepCode.PHOTO,
    StepCode.PRE_APPLICATION,
    StepCode.TOWN_HALL_APPOINTMENT,
    StepCode.BRING_ORIGINALS,
)

_ID_CARD_RENEWAL = Template(
    code=TemplateCode.ID_CARD_RENEWAL,
    title="ID card renewal",
    french_title="Renouvellement de carte d’identité",
    requirements=(
        replace(
            _IDENTITY,
            accepted_kinds=(*_list_kinds(Subtype.ID_CARD), _UNTYPED_ID),
            max_years_expired=5,
        ),
        replace(_PROOF_OF_ADDRESS_OR_PHONE_BILL, max_age_months=12),
    ),
    steps=_TOWN_HALL_STEPS,
    notes=(NoteCode.TAX_NOTICE_NOT_PROOF_OF_ADDRESS,),
    sources=(
        _build_sheet_source("F21089"),
        _build_sheet_source("F14807"),
        _build_sheet_source("F35005"),
    ),
    checked_at=date(2027, 1, 11),
)

_PASSPORT_RENEWAL = Template(
    code=TemplateCode.PASSPORT_RENEWAL,
    title="Passport renewal",
    french_title="Renouvellement de passeport",
    requirements=(
        replace(
            _IDENTITY,
            accepted_kinds=(*_list_kinds(Subtype.PASSPORT), _UNTYPED_ID),
            max_years_expired=5,
        ),
        replace(_PROOF_OF_ADDRESS_OR_PHONE_BILL, max_age_months=12),
        Requirement(
            RequirementCode.FISCAL_STAMP,
            "Timbre fiscal",
            _list_kinds(Subtype.FISCAL_STAMP),
            is_required=False,
            max_age_months=12,
        ),
    ),
    steps=(StepCode.BUY_FISCAL_STAMP, *_TOWN_HALL_STEPS),
    notes=(NoteCode.TAX_NOTICE_NOT_PROOF_OF_ADDRESS,),
    sources=(_build_sheet_source("F21091"), _build_sheet_source("F14807")),
    checked_at=date(2027, 1, 11),
)

# No regulation lists these documents: the template follows postal practice.
_POWER_OF_ATTORNEY = Template(
    code=TemplateCode.POWER_OF_ATTORNEY,
    title="Power of attorney",
    french_title="Procuration postale",
    requirements=(_IDENTITY, replace(_PROOF_OF_ADDRESS_OR_PHONE_BILL, is_required=False)),
    steps=(StepCode.PRINT_AND_SIGN, StepCode.PROXY_BRINGS_ID, StepCode.PROXY_BRINGS_NOTICE),
    notes=(NoteCode.REGISTERED_LETTER_HELD_15_DAYS,),
    has_form=True,
    suggested_deadline_days=15,
    sources=(),
    checked_at=date(2027, 1, 11),
)

_RENTAL_FILE = Template(
    code=TemplateCode.RENTAL_FILE,
    title="Rental file",
    french_title="Dossier de location",
    requirements=(
        _IDENTITY,
        _PROOF_OF_ADDRESS,
        Requirement(
            RequirementCode.RENT_RECEIPTS,
            "Quittances de loyer",
            _list_kinds(Subtype.RENT_RECEIPT),
            is_required=False,
            series=_THREE_MONTHS,
            max_age_months=3,
        ),
        replace(_PAYSLIPS, is_required=False),
        replace(_TAX_NOTICE, is_required=False),
        replace(
            _EMPLOYMENT,
            accepted_kinds=(*_EMPLOYMENT.accepted_kinds, *_list_kinds(Subtype.STUDENT_CERTIFICATE)),
        ),
    ),
    notes=(NoteCode.BANK_STATEMENTS_FORBIDDEN,),
    forbidden_types=(DocType.BANK_STATEMENT,),
    default_watermark_text="Réservé à ma candidature locative",
    sources=(
        _build_sheet_source("F1169"),
        TemplateSource(
            "Décret n° 2015-1437 du 5 novembre 2015",
            "https://www.legifrance.gouv.fr/loda/id/JORFTEXT000031444493",
        ),
    ),
    checked_at=date(2027, 1, 11),
)

# No regulation lists these documents: the template follows common bank practice.
_LOAN_FILE = Template(
    code=TemplateCode.LOAN_FILE,
    title="Loan file",
    french_title="Dossier de prêt",
    requirements=(
        replace(
            _IDENTITY,
            accepted_kinds=(
                _UNTYPED_ID,
                *_list_kinds(Subtype.ID_CARD, Subtype.PASSPORT, Subtype.RESIDENCE_PERMIT),
            ),
        ),
        _PROOF_OF_ADDRESS,
        replace(_PAYSLIPS, can_be_waived=True),
        replace(_TAX_NOTICE, can_be_waived=True, series=Series(PeriodUnit.YEAR, 2)),
        Requirement(
            RequirementCode.BANK_STATEMENTS,
            "Relevés de compte",
            (DocumentKind(DocType.BANK_STATEMENT),),
            series=_THREE_MONTHS,
            max_age_months=2,
        ),
        _EMPLOYMENT,
    ),
    notes=(NoteCode.COMMON_BANK_PRACTICE,),
    default_watermark_text="Réservé à ma demande de prêt",
    sources=(),
    checked_at=date(2027, 1, 11),
)

TEMPLATES: dict[TemplateCode, Template] = {
    template.code: template
    for template in (
        _ID_CARD_RENEWAL,
        _PASSPORT_RENEWAL,
        _POWER_OF_ATTORNEY,
        _RENTAL_FILE,
        _LOAN_FILE,
    )
}
