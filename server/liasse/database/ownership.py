from typing import Protocol, TypeVar

from liasse.accounts.models import User
from liasse.database.transaction import Transaction
from liasse.errors import NotFoundError


class OwnedRecord(Protocol):
    @property
    def user_id(self) -> object: ...


RecordT = TypeVar("RecordT", bound=OwnedRecord)


def get_owned_record(
    transaction: Transaction, user: User, model: type[RecordT], record_id: str
) -> RecordT:
    record = transaction.session.get(model, record_id)
    if record is None or record.user_id != user.id:
        raise NotFoundError(model.__name__)
    return record
