"""Collected documents that the app has not seen, and the e-mail that announces them."""

from datetime import datetime, timedelta

from sqlalchemy import Select, and_, func, or_, select, update

from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.connections.models import CollectedDocument, DocumentDigest
from liasse.database.transaction import Transaction, begin_transaction
from liasse.events.bus import Topic
from liasse.languages import Language
from liasse.messaging.mail_layout import MailContent, render_mail
from liasse.messaging.service import queue_message
from liasse.services import Services

DIGEST_INTERVAL = timedelta(hours=24)
# Leaves an open app the time to report the documents as seen.
DIGEST_DELAY = timedelta(hours=1)

IS_UNSEEN = and_(~CollectedDocument.is_seen, CollectedDocument.document_id.is_not(None))


def mark_documents_seen(transaction: Transaction, user: User, document_ids: list[str]) -> None:
    transaction.session.execute(
        update(CollectedDocument)
        .where(CollectedDocument.user_id == user.id)
        .where(CollectedDocument.document_id.in_(document_ids))
        .values(is_seen=True)
    )
    transaction.publish_event(user.id, Topic.CONNECTIONS)


def send_digests(services: Services) -> None:
    with begin_transaction(services) as transaction:
        user_ids = transaction.session.scalars(_select_due_user_ids(transaction.now)).all()
    for user_id in user_ids:
        with begin_transaction(services) as transaction:
            _send_digest(transaction, lock_user(transaction, user_id))


def _select_due_user_ids(now: datetime) -> Select[str]:
    is_unannounced = and_(
        DocumentDigest.sent_at <= now - DIGEST_INTERVAL,
        DocumentDigest.sent_at < CollectedDocument.created_at,
    )
    return (
        select(User.id)
        .distinct()
        .join(CollectedDocument, CollectedDocument.user_id == User.id)
        .outerjoin(DocumentDigest, DocumentDigest.user_id == User.id)
        .where(User.is_document_notification_enabled, IS_UNSEEN)
        .where(CollectedDocument.created_at <= now - DIGEST_DELAY)
        .where(or_(DocumentDigest.sent_at.is_(None), is_unannounced))
    )


def _send_digest(transaction: Transaction, user: User) -> None:
    session = transaction.session
    # Checked again under the lock, since two runs of the job may overlap.
    if not session.scalar(_select_due_user_ids(transaction.now).where(User.id == user.id)):
        return
    document_count = session.execute(
        select(func.count()).where(CollectedDocument.user_id == user.id, IS_UNSEEN)
    ).scalar_one()
    content = build_digest(user.language, document_count)
    queue_message(transaction, user, render_mail(user.email, user.language, content))
    session.merge(DocumentDigest(user_id=user.id, sent_at=transaction.now))


def build_digest(language: Language, document_count: int) -> MailContent:
    """Names no document and no organization, since e-mail is not confidential."""
    select_text = language.select_text
    if document_count == 1:
        subject = select_text(fr="Un nouveau document", en="One new document")
    else:
        subject = f"{document_count} " + select_text(fr="nouveaux documents", en="new documents")
    return MailContent(
        subject=subject + select_text(fr=" dans votre coffre-fort", en=" in your safe"),
        paragraphs=[
            select_text(
                fr="Liasse a fait la collecte auprès de vos organismes. Ouvrez l’application sur "
                "votre téléphone pour voir ce qui est arrivé.",
                en="Liasse has collected from your organizations. Open the app on your phone to "
                "see what has arrived.",
            )
        ],
        action_label=select_text(fr="Ouvrir Liasse", en="Open Liasse"),
        action_url="liasse://documents",
        footnote=select_text(
            fr="Vous pouvez désactiver ces e-mails dans les réglages de l’application.",
            en="You can turn these e-mails off in the app’s settings.",
        ),
    )
