"""The demo account's papers. Its energy bill is too old, and one pay slip is missing."""

from dataclasses import dataclass

from dateutil.relativedelta import relativedelta

from dev.specimens import SpecimenKind, render_specimen
from liasse.accounts.models import User
from liasse.database.transaction import Transaction
from liasse.documents.intake import IncomingFile, store_document
from liasse.documents.models import DocumentSource
from liasse.documents.schemas import DocumentUpdate


@dataclass(frozen=True)
class DemoDocument:
    kind: SpecimenKind
    age: relativedelta
    issuer: str | None = None
    is_in_identity_folder: bool = False


def _get_month_end_age(month_count: int) -> relativedelta:
    """Subtracted from a date, gives the 28th, `month_count` months earlier."""
    return relativedelta(months=month_count, day=28)


DEMO_DOCUMENTS = (
    DemoDocument(SpecimenKind.ID_CARD, relativedelta(years=5, months=11), None, True),
    DemoDocument(SpecimenKind.PASSPORT, relativedelta(years=9, months=9), None, True),
    DemoDocument(SpecimenKind.EMPLOYMENT_CONTRACT, relativedelta(years=2, months=4)),
    DemoDocument(SpecimenKind.TAX_NOTICE, relativedelta(months=5, days=14)),
    DemoDocument(SpecimenKind.HOME_INSURANCE, relativedelta(months=9), "MAIF"),
    DemoDocument(SpecimenKind.ENERGY_BILL, relativedelta(months=7, days=6), "EDF"),
    DemoDocument(SpecimenKind.ENERGY_BILL, relativedelta(months=5, days=5), "EDF"),
    DemoDocument(SpecimenKind.PAYSLIP, _get_month_end_age(3)),
    DemoDocument(SpecimenKind.PAYSLIP, _get_month_end_age(1)),
    DemoDocument(SpecimenKind.BANK_STATEMENT, relativedelta(months=2, day=1)),
    DemoDocument(SpecimenKind.BANK_STATEMENT, relativedelta(months=1, day=1)),
    DemoDocument(SpecimenKind.BANK_STATEMENT, relativedelta(months=0, day=1)),
    DemoDocument(SpecimenKind.PHONE_BILL, relativedelta(days=7), "Orange"),
)


def seed_documents(transaction: Transaction, user: User) -> None:
    """Stores the files with generic names; detection gives them their titles, types and dates."""
    folder = user.language.select_text(fr="Identité", en="Identity")
    for demo in DEMO_DOCUMENTS:
        specimen = render_specimen(demo.kind, transaction.today - demo.age, issuer=demo.issuer)
        file = IncomingFile(
            content=specimen.content,
            file_name="document.pdf",
            source=DocumentSource.UPLOAD,
            metadata=DocumentUpdate(folder=folder if demo.is_in_identity_folder else None),
        )
        store_document(transaction, user, file)
