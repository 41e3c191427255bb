"""The demo account's organizations, which use the whole free plan."""

from datetime import timedelta

from sqlalchemy import select

from dev.stand_ins.connectors.provider import BANK_ACCOUNTS
from liasse.accounts.models import User
from liasse.connections.banks import replace_bank_accounts
from liasse.connections.consent import BANK_CONSENT_LIFETIME
from liasse.connections.models import Connection, ConnectionErrorCode, ConnectionState, InfoEntry
from liasse.database.transaction import Transaction
from liasse.documents.changes import mark_changed
from liasse.documents.models import Document, DocumentSource
from liasse.documents.taxonomy import DocType, Subtype

_ACTIVE_ORG_IDS = ("edf", "credit-agricole", "orange", "impots", "maif", "payfit", "caf")
_ORG_ID_BY_CATEGORY: dict[DocType | Subtype, str] = {
    Subtype.UTILITY_BILL: "edf",
    Subtype.HOME_INSURANCE: "maif",
    Subtype.INCOME_TAX_NOTICE: "impots",
    Subtype.EMPLOYMENT_CONTRACT: "payfit",
    DocType.PAYSLIP: "payfit",
    DocType.BANK_STATEMENT: "credit-agricole",
    DocType.PHONE_BILL: "orange",
}
# The organization, the French and English labels, and the value.
_INFO_ENTRIES = (
    ("edf", "Numéro client", "Customer number", "6 012 845 773"),
    ("edf", "Point de livraison", "Meter number", "19 384 756 201 948"),
    ("maif", "Numéro de sociétaire", "Member number", "4 182 907 K"),
    ("impots", "Numéro fiscal", "Tax number", "30 12 456 789 012"),
    ("foncia", "Référence du bail", "Lease reference", "LY-2024-0418"),
)


def seed_connections(transaction: Transaction, user: User) -> None:
    """No sync is scheduled, so the energy bill stays too old until "Sync now" on EDF."""
    credentials = transaction.get_cipher(user).encrypt_json({"password": "demo"})
    connections = {
        org_id: Connection(
            state=ConnectionState.ACTIVE,
            encrypted_credentials=credentials,
            last_sync_at=transaction.now - timedelta(hours=2 + index),
        )
        for index, org_id in enumerate(_ACTIVE_ORG_IDS)
    }
    connections["foncia"] = Connection(state=ConnectionState.MANUAL)
    connections["ameli"] = Connection(
        state=ConnectionState.NEEDS_ACTION,
        last_error=ConnectionErrorCode.CREDENTIALS_REJECTED,
        last_sync_at=transaction.now - timedelta(days=6),
    )
    for index, (org_id, connection) in enumerate(connections.items()):
        connection.user_id, connection.org_id = user.id, org_id
        connection.created_at = transaction.now - timedelta(days=60 - index)
    transaction.session.add_all(connections.values())
    transaction.session.flush()

    bank = connections["credit-agricole"]
    bank.consent_expires_at = bank.created_at + BANK_CONSENT_LIFETIME
    bank.last_sync_at = transaction.now
    replace_bank_accounts(transaction, user, bank, BANK_ACCOUNTS)
    _attach_documents(transaction, user, connections)
    _add_info_entries(transaction, user, connections)


def _attach_documents(
    transaction: Transaction, user: User, connections: dict[str, Connection]
) -> None:
    for document in transaction.session.scalars(select(Document).filter_by(user_id=user.id)).all():
        if org_id := _ORG_ID_BY_CATEGORY.get(document.subtype or document.doc_type):
            document.connection_id = connections[org_id].id
            document.source = DocumentSource.COLLECTED
            mark_changed(transaction, user, document)


def _add_info_entries(
    transaction: Transaction, user: User, connections: dict[str, Connection]
) -> None:
    cipher = transaction.get_cipher(user)
    for index, (org_id, french_label, english_label, value) in enumerate(_INFO_ENTRIES):
        label = user.language.select_text(fr=french_label, en=english_label)
        transaction.session.add(
            InfoEntry(
                user_id=user.id,
                connection_id=connections[org_id].id,
                encrypted_label=cipher.encrypt_text(label),
                encrypted_value=cipher.encrypt_text(value),
                created_at=connections[org_id].created_at + timedelta(minutes=index),
            )
        )
