from collections.abc import Sequence

from sqlalchemy import select

from liasse.accounts.export.paths import PathAllocator
from liasse.accounts.export.schemas import (
    ExportedConnection,
    ExportedDocument,
    ExportedShare,
    ExportedSubscription,
    ExportManifest,
)
from liasse.accounts.models import User
from liasse.accounts.service import serialize_account
from liasse.audit_log import service as audit_log
from liasse.billing.models import Subscription
from liasse.connections import info_entries
from liasse.connections.catalog import Universe
from liasse.connections.quota import load_connections
from liasse.connections.serialization import serialize_connections
from liasse.database.transaction import Transaction
from liasse.documents.models import Document
from liasse.documents.serialization import EXTENSION_BY_MEDIA_TYPE, serialize_document
from liasse.languages import Language
from liasse.procedures.queries import list_procedures
from liasse.shares.serialization import serialize_shares
from liasse.shares.service import list_shares
from liasse.tasks.models import Task
from liasse.tasks.service import serialize_task

FRENCH_UNIVERSE_NAMES = {
    Universe.FINANCES: "Finances",
    Universe.HOUSING: "Logement",
    Universe.TELECOMS: "Télécoms",
    Universe.TAXES: "Impôts",
    Universe.INSURANCE: "Assurance",
    Universe.ENERGY: "Énergie",
    Universe.TRANSPORT: "Transport",
    Universe.SHOPPING: "Achats",
    Universe.HEALTH: "Santé",
    Universe.WORK: "Travail",
    Universe.OTHER: "Autres",
}


def build_manifest(transaction: Transaction, user: User) -> ExportManifest:
    session, cipher = transaction.session, transaction.get_cipher(user)
    connections = [
        ExportedConnection.model_validate(connection)
        for connection in serialize_connections(
            transaction, user, load_connections(transaction, user)
        )
    ]
    shares = serialize_shares(transaction, user, list_shares(transaction, user))
    tasks = session.scalars(select(Task).where(Task.user_id == user.id).order_by(Task.created_at))
    subscriptions = session.scalars(select(Subscription).where(Subscription.user_id == user.id))
    return ExportManifest(
        exported_at=transaction.now,
        account=serialize_account(transaction, user),
        documents=_list_documents(transaction, user, connections),
        connections=connections,
        info_entries=info_entries.list_entries(transaction, user),
        procedures=list_procedures(transaction, user, is_closed=None).items,
        tasks=[serialize_task(cipher, task) for task in tasks],
        shares=[ExportedShare.model_validate(share) for share in shares],
        subscriptions=[ExportedSubscription.model_validate(row) for row in subscriptions],
        activity=audit_log.list_entries(transaction, user),
    )


def _list_documents(
    transaction: Transaction, user: User, connections: Sequence[ExportedConnection]
) -> list[ExportedDocument]:
    cipher, allocator = transaction.get_cipher(user), PathAllocator()
    connection_by_id = {connection.id: connection for connection in connections}
    exported_documents = []
    # Oldest first, so that a new document does not change the paths of the others.
    for row in transaction.session.scalars(
        select(Document)
        .where(Document.user_id == user.id)
        .order_by(Document.created_at, Document.id)
    ):
        document = serialize_document(cipher, row)
        connection = connection_by_id.get(document.connection_id or "")
        path = allocator.allocate_file_path(
            _get_directory_names(user.language, connection, document.folder),
            document.title,
            EXTENSION_BY_MEDIA_TYPE[document.mime],
        )
        exported_documents.append(ExportedDocument(**vars(document), path=path))
    return exported_documents


def _get_directory_names(
    language: Language, connection: ExportedConnection | None, folder: str
) -> list[str]:
    if connection:
        universe = connection.universe
        universe_name = language.select_text(
            fr=FRENCH_UNIVERSE_NAMES[universe], en=universe.capitalize()
        )
        names = [universe_name, connection.org_name]
    else:
        names = [language.select_text(fr="Mes documents", en="My documents")]
    return [*names, folder] if folder else names
