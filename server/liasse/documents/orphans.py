"""Objects that no document owns, left by a crash between the object store and the database."""

from collections.abc import Iterator
from datetime import timedelta
from itertools import islice

from sqlalchemy import select

from liasse.database.transaction import begin_transaction
from liasse.documents.models import Document
from liasse.services import Services

# An object is written before its row commits, so a young one may still gain an owner.
MIN_ORPHAN_AGE = timedelta(hours=24)

_BATCH_SIZE = 1000


def find_orphaned_keys(services: Services) -> Iterator[str]:
    cutoff = services.clock.get_now() - MIN_ORPHAN_AGE
    keys = (
        entry.key for entry in services.object_store.list_objects() if entry.modified_at < cutoff
    )
    while batch := list(islice(keys, _BATCH_SIZE)):
        storage_paths = {key.partition(".")[0] for key in batch}
        with begin_transaction(services) as transaction:
            documents = transaction.session.scalars(
                select(Document).where(Document.storage_path.in_(storage_paths))
            )
            owned_keys = {key for document in documents for key in document.object_keys}
        yield from (key for key in batch if key not in owned_keys)


def delete_orphaned_objects(services: Services) -> None:
    for key in find_orphaned_keys(services):
        services.object_store.delete_object(key)
