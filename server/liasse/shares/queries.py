from collections.abc import Sequence

from sqlalchemy import Select, select

from liasse.database.transaction import Transaction
from liasse.documents.models import Document
from liasse.shares.credentials import hash_link_id
from liasse.shares.models import Share, SharedDocument, ShareState


def select_active_shares(transaction: Transaction) -> Select[Share]:
    return select(Share).where(Share.state == ShareState.ACTIVE, Share.expires_at > transaction.now)


def find_share(transaction: Transaction, link_id: str) -> Share | None:
    return transaction.session.scalar(
        select(Share).where(Share.link_id_hash == hash_link_id(link_id))
    )


def list_shared_documents(transaction: Transaction, share: Share) -> Sequence[Document]:
    return transaction.session.scalars(
        select(Document)
        .join(SharedDocument)
        .where(SharedDocument.share_id == share.id)
        .order_by(SharedDocument.sort_index)
    ).all()


def list_shares_of_document(transaction: Transaction, document_id: str) -> Sequence[Share]:
    return transaction.session.scalars(
        select(Share).join(SharedDocument).where(SharedDocument.document_id == document_id)
    ).all()


def is_document_shared(transaction: Transaction, document_id: str) -> bool:
    """Whether an active share holds the document."""
    shares = list_shares_of_document(transaction, document_id)
    return any(share.get_state(transaction.now) is ShareState.ACTIVE for share in shares)
