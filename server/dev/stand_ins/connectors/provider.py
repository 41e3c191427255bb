"""A provider that answers with specimens."""

import time
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from io import BytesIO

from dateutil.relativedelta import relativedelta
from pypdf import PdfWriter

from dev.specimens import SpecimenKind, render_specimen
from dev.specimens.catalog import LAYOUT_BY_KIND
from dev.stand_ins.connectors.behaviors import Behavior
from liasse.connections.catalog import Organization, Universe
from liasse.connections.connectors.interface import (
    ConsentExpiredError,
    CredentialsRejectedError,
    ProviderUnavailableError,
    RemoteBankAccount,
    RemoteDocument,
)
from liasse.documents.taxonomy import DocType, Subtype

DOCUMENT_PASSWORD = "liasse"
BANK_ACCOUNTS = (
    RemoteBankAccount(
        id="current",
        label="Compte courant",
        iban="FR7630006000011234567890189",
        balance=Decimal("2418.63"),
        currency="EUR",
    ),
    RemoteBankAccount(
        id="joint",
        label="Compte joint",
        iban="FR1420041010050500013M02606",
        balance=Decimal("-84.20"),
        currency="EUR",
    ),
)

_INITIAL_DOCUMENT_COUNT = 2
_SLOW_DOWNLOAD_SECONDS = 3
_KIND_BY_UNIVERSE = {
    Universe.FINANCES: SpecimenKind.BANK_STATEMENT,
    Universe.HOUSING: SpecimenKind.RENT_RECEIPT,
    Universe.TELECOMS: SpecimenKind.PHONE_BILL,
    Universe.TAXES: SpecimenKind.TAX_NOTICE,
    Universe.INSURANCE: SpecimenKind.HOME_INSURANCE,
    Universe.ENERGY: SpecimenKind.ENERGY_BILL,
    Universe.TRANSPORT: SpecimenKind.SHOP_INVOICE,
    Universe.SHOPPING: SpecimenKind.SHOP_INVOICE,
    Universe.HEALTH: SpecimenKind.HEALTH_STATEMENT,
    Universe.WORK: SpecimenKind.PAYSLIP,
    Universe.OTHER: SpecimenKind.SHOP_INVOICE,
}
# The other kinds are issued by the organization itself.
_THIRD_PARTY_KINDS = (SpecimenKind.TAX_NOTICE, SpecimenKind.PAYSLIP)
_YEARLY_KINDS = (SpecimenKind.TAX_NOTICE, SpecimenKind.HOME_INSURANCE)


@dataclass(frozen=True)
class StandInSession:
    organization: Organization
    behavior: Behavior
    added_document_count: int
    today: date

    @property
    def _kind(self) -> SpecimenKind:
        return _KIND_BY_UNIVERSE[self.organization.universe]

    def check_access(self) -> None:
        match self.behavior:
            case Behavior.WRONG_PASSWORD:
                raise CredentialsRejectedError
            case Behavior.CONSENT_EXPIRED:
                raise ConsentExpiredError
            case Behavior.UNAVAILABLE:
                raise ProviderUnavailableError("status 503")
            case Behavior.RATE_LIMITED:
                raise ProviderUnavailableError("status 429", timedelta(hours=1))

    def list_bank_accounts(self) -> tuple[RemoteBankAccount, ...]:
        return () if self.behavior is Behavior.EMPTY else BANK_ACCOUNTS

    def list_documents(self) -> list[RemoteDocument]:
        initial_count = 0 if self.behavior is Behavior.EMPTY else _INITIAL_DOCUMENT_COUNT
        added_indexes = range(
            _INITIAL_DOCUMENT_COUNT, _INITIAL_DOCUMENT_COUNT + self.added_document_count
        )
        category = LAYOUT_BY_KIND[self._kind].category
        return [
            RemoteDocument(
                id=str(index),
                doc_type=category if isinstance(category, DocType) else None,
                subtype=category if isinstance(category, Subtype) else None,
                issued_at=self._compute_issue_date(index),
            )
            for index in (*range(initial_count), *added_indexes)
        ]

    def download_document(self, document: RemoteDocument) -> bytes:
        index = int(document.id)
        if self.behavior is Behavior.SLOW:
            time.sleep(_SLOW_DOWNLOAD_SECONDS)
        if index == 0 and self.behavior is Behavior.BROKEN_DOCUMENT:
            return b"<!doctype html><title>Service indisponible</title>"
        issuer = None if self._kind in _THIRD_PARTY_KINDS else self.organization.name
        specimen = render_specimen(self._kind, self._compute_issue_date(index), issuer=issuer)
        # The metadata makes two documents of the same day differ.
        writer = PdfWriter(clone_from=BytesIO(specimen.content))
        writer.add_metadata({"/Subject": f"{self.organization.id} {index}"})
        if index == 0 and self.behavior is Behavior.PROTECTED_DOCUMENT:
            writer.encrypt(DOCUMENT_PASSWORD, algorithm="AES-256")
        output = BytesIO()
        writer.write(output)
        return output.getvalue()

    def _compute_issue_date(self, index: int) -> date:
        if index >= _INITIAL_DOCUMENT_COUNT:
            return self.today
        age = relativedelta(months=12 * index if self._kind in _YEARLY_KINDS else index, days=7)
        if self._kind is SpecimenKind.PAYSLIP:
            age = relativedelta(months=index + 1, day=28)
        issued_at: date = self.today - age
        return issued_at
