from collections.abc import Sequence
from uuid import UUID, uuid5

from sqlalchemy import delete

from liasse.accounts.models import User
from liasse.connections.connectors.interface import RemoteBankAccount
from liasse.connections.models import BankMonitor, Connection
from liasse.database.transaction import Transaction
from liasse.events.bus import Topic
from liasse.schemas import MAX_LINE_LENGTH
from liasse.text import normalize_line


def mask_iban(iban: str) -> str:
    compact_iban = "".join(iban.split()).upper()
    return f"{compact_iban[:4]} •••• {compact_iban[-4:]}"


def replace_bank_accounts(
    transaction: Transaction,
    user: User,
    connection: Connection,
    accounts: Sequence[RemoteBankAccount],
) -> None:
    """The full IBAN is never stored."""
    cipher = transaction.get_cipher(user)
    transaction.session.execute(delete(BankMonitor).filter_by(connection_id=connection.id))
    for index, account in enumerate(accounts):
        fields = {
            "account_label": normalize_line(account.label)[:MAX_LINE_LENGTH],
            "iban_masked": mask_iban(account.iban) if account.iban else None,
            "balance": format(account.balance, "f"),
            "currency": account.currency,
        }
        transaction.session.add(
            BankMonitor(
                id=str(uuid5(UUID(connection.id), account.id)),
                user_id=user.id,
                connection_id=connection.id,
                sort_index=index,
                encrypted_account=cipher.encrypt_json(fields),
                updated_at=transaction.now,
            )
        )
    transaction.publish_event(user.id, Topic.CONNECTIONS)
