from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select

from liasse.accounts.models import User
from liasse.database.transaction import Transaction
from liasse.messaging.models import OutgoingMessage
from liasse.shares import schemas
from liasse.shares.credentials import build_share_url
from liasse.shares.models import Share, ShareChannel, SharedDocument
from liasse.shares.schemas import ShareDeliveryState


def serialize_shares(
    transaction: Transaction, user: User, shares: Sequence[Share]
) -> list[schemas.Share]:
    cipher = transaction.get_cipher(user)
    document_ids = _get_document_ids(transaction, shares)
    delivery_states = _get_delivery_states(transaction, shares)

    def serialize_share(share: Share) -> schemas.Share:
        link_id = cipher.decrypt_text(share.encrypted_link_id)
        return schemas.Share(
            id=link_id,
            user_id=user.id,
            url=build_share_url(transaction.services, link_id),
            doc_ids=document_ids[share.id],
            mode=share.mode,
            channel=share.channel,
            recipient=cipher.decrypt_optional_text(share.encrypted_recipient),
            delivery_state=delivery_states.get(share.id),
            has_code=share.code_hash is not None,
            failed_code_tries=share.failed_code_count,
            views=share.view_count,
            last_viewed_at=share.last_viewed_at,
            state=share.get_state(transaction.now),
            revocation_reason=share.revocation_reason,
            revoked_at=share.revoked_at,
            expires_at=share.expires_at,
            created_at=share.created_at,
        )

    return [serialize_share(share) for share in shares]


def _get_document_ids(transaction: Transaction, shares: Sequence[Share]) -> dict[str, list[str]]:
    document_ids_by_share_id = defaultdict(list)
    for share_id, document_id in transaction.session.execute(
        select(SharedDocument.share_id, SharedDocument.document_id)
        .where(SharedDocument.share_id.in_([share.id for share in shares]))
        .order_by(SharedDocument.sort_index)
    ):
        document_ids_by_share_id[share_id].append(document_id)
    return document_ids_by_share_id


def _get_delivery_states(
    transaction: Transaction, shares: Sequence[Share]
) -> dict[str, ShareDeliveryState]:
    rows = transaction.session.execute(
        select(Share.id, OutgoingMessage.state)
        .outerjoin(OutgoingMessage, Share.message_id == OutgoingMessage.id)
        .where(Share.id.in_([share.id for share in shares]))
        .where(Share.channel != ShareChannel.LINK_ONLY)
    )
    return {
        share_id: ShareDeliveryState(state or ShareDeliveryState.MANUAL) for share_id, state in rows
    }
