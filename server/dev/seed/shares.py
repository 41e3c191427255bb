"""The demo account's shares: one in each state."""

from datetime import timedelta

from sqlalchemy import select

from liasse.accounts.models import User
from liasse.database.transaction import Transaction
from liasse.documents.models import Document
from liasse.documents.taxonomy import DocType
from liasse.messaging.models import DeliveryState, OutgoingMessage
from liasse.messaging.service import finish_message
from liasse.shares.models import RevocationReason, Share, ShareChannel, ShareMode
from liasse.shares.revocation import revoke_share
from liasse.shares.schemas import ShareCreation
from liasse.shares.service import create_share

DEMO_CODE = "4821"

_VALIDITY = timedelta(days=7)


def seed_shares(transaction: Transaction, user: User) -> None:
    def add_share(
        doc_type: DocType, channel: ShareChannel, recipient: str | None, age: timedelta
    ) -> Share:
        document_ids = transaction.session.scalars(
            select(Document.id)
            .where(Document.user_id == user.id, Document.doc_type == doc_type)
            .order_by(Document.issued_at.desc())
        ).all()
        creation = ShareCreation(
            doc_ids=list(document_ids),
            mode=ShareMode.CONTACT if recipient else ShareMode.LINK,
            channel=channel,
            recipient=recipient,
            code=DEMO_CODE if recipient else None,
            expires_at=transaction.now + _VALIDITY,
        )
        share = create_share(transaction, user, creation)
        share.created_at -= age
        share.expires_at -= age
        return share

    viewed_share = add_share(
        DocType.PAYSLIP, ShareChannel.EMAIL, "agence@example.com", timedelta(days=2)
    )
    viewed_share.view_count = 3
    viewed_share.last_viewed_at = transaction.now - timedelta(hours=3)
    add_share(DocType.TAX, ShareChannel.LINK_ONLY, None, timedelta(days=6))
    add_share(DocType.BANK_STATEMENT, ShareChannel.LINK_ONLY, None, timedelta(days=20))
    revoked_share = add_share(
        DocType.PHONE_BILL, ShareChannel.SMS, "06 12 34 56 78", timedelta(days=4)
    )
    # Revocation would cancel a message that is still queued.
    message = transaction.session.get_one(OutgoingMessage, revoked_share.message_id)
    finish_message(transaction, message, DeliveryState.SENT)
    revoke_share(transaction, user, revoked_share, RevocationReason.OWNER)
