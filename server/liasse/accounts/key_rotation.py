from sqlalchemy import select

from liasse.accounts.models import User
from liasse.database.transaction import begin_transaction
from liasse.services import Services

_BATCH_SIZE = 100


def rewrap_data_keys(services: Services) -> int:
    """Wrap every data key with the current master key, and return how many changed."""
    keyring = services.keyring
    query = select(User).where(User.master_key_id != keyring.current_key_id).limit(_BATCH_SIZE)
    rewrapped_count = 0
    while True:
        with begin_transaction(services) as transaction:
            users = transaction.session.scalars(query.with_for_update()).all()
            for user in users:
                user.wrapped_key = keyring.rewrap_data_key(
                    user.id, user.master_key_id, user.wrapped_key
                )
                user.master_key_id = keyring.current_key_id
        if not users:
            return rewrapped_count
        rewrapped_count += len(users)
