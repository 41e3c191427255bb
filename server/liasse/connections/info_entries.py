from sqlalchemy import func, select

from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction
from liasse.connections import schemas
from liasse.connections.models import Connection, InfoEntry
from liasse.connections.service import record_connection_activity
from liasse.database.ownership import get_owned_record
from liasse.database.transaction import Transaction
from liasse.encryption.cipher import Cipher
from liasse.errors import InvalidFieldError, NotFoundError
from liasse.events.bus import Topic

MAX_ENTRY_COUNT = 100


def list_entries(transaction: Transaction, user: User) -> list[schemas.InfoEntry]:
    cipher = transaction.get_cipher(user)
    query = (
        select(InfoEntry).filter_by(user_id=user.id).order_by(InfoEntry.created_at, InfoEntry.id)
    )
    return [_serialize_entry(cipher, entry) for entry in transaction.session.scalars(query)]


def save_entry(
    transaction: Transaction, user: User, entry_id: str, fields: schemas.InfoEntryFields
) -> schemas.InfoEntry:
    connection = get_owned_record(transaction, user, Connection, fields.connection_id)
    entry = transaction.session.get(InfoEntry, entry_id)
    if entry is None:
        _check_entry_count(transaction, connection)
        entry = InfoEntry(
            id=entry_id, user_id=user.id, connection_id=connection.id, created_at=transaction.now
        )
        transaction.session.add(entry)
    elif entry.connection_id != connection.id:
        raise NotFoundError("InfoEntry")
    cipher = transaction.get_cipher(user)
    entry.encrypted_label = cipher.encrypt_text(fields.label)
    entry.encrypted_value = cipher.encrypt_text(fields.value)
    _record_change(transaction, user, connection)
    return _serialize_entry(cipher, entry)


def delete_entry(transaction: Transaction, user: User, entry_id: str) -> None:
    entry = get_owned_record(transaction, user, InfoEntry, entry_id)
    _record_change(transaction, user, transaction.session.get_one(Connection, entry.connection_id))
    transaction.session.delete(entry)


def _check_entry_count(transaction: Transaction, connection: Connection) -> None:
    query = select(func.count()).where(InfoEntry.connection_id == connection.id)
    if transaction.session.execute(query).scalar_one() >= MAX_ENTRY_COUNT:
        message = f"A connection holds at most {MAX_ENTRY_COUNT} info entries."
        raise InvalidFieldError("connectionId", "too_many_entries", message)


def _record_change(transaction: Transaction, user: User, connection: Connection) -> None:
    record_connection_activity(transaction, user, AuditAction.ORGANIZATION_UPDATED, connection)
    transaction.publish_event(user.id, Topic.CONNECTIONS)


def _serialize_entry(cipher: Cipher, entry: InfoEntry) -> schemas.InfoEntry:
    return schemas.InfoEntry(
        id=entry.id,
        connection_id=entry.connection_id,
        label=cipher.decrypt_text(entry.encrypted_label),
        value=cipher.decrypt_text(entry.encrypted_value),
        created_at=entry.created_at,
    )
