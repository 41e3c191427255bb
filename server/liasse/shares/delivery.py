"""The message that carries a share's link. It never carries the code."""

from collections.abc import Sequence
from datetime import timedelta

from liasse.accounts.models import User
from liasse.database.transaction import Transaction
from liasse.documents.models import Document
from liasse.documents.service import get_title
from liasse.languages import Language
from liasse.messaging.mail_layout import MailContent, render_mail
from liasse.messaging.senders import Mail, Sms
from liasse.messaging.service import queue_message
from liasse.rate_limits.service import RateLimit, count_attempt
from liasse.shares.formatting import format_expiry, format_headline, get_sender_name
from liasse.shares.models import Share, ShareChannel

MESSAGES_PER_USER = RateLimit("share_messages_per_user", 20, timedelta(hours=1))


def queue_share_message(
    transaction: Transaction,
    user: User,
    share: Share,
    documents: Sequence[Document],
    *,
    recipient: str,
    url: str,
) -> None:
    """Queues nothing for an SMS that the server cannot send."""
    if share.channel is ShareChannel.SMS and transaction.services.sms_sender is None:
        return
    count_attempt(transaction.services, MESSAGES_PER_USER, user.id)
    headline = format_headline(user.language, get_sender_name(transaction, user), len(documents))
    content: Mail | Sms
    if share.channel is ShareChannel.SMS:
        # Plain spaces keep the text in the GSM alphabet, which fits 160 characters in a message.
        suffix = user.language.select_text(fr="sur Liasse :", en="on Liasse:")
        content = Sms(recipient, f"{headline} {suffix} {url}")
    else:
        titles = [get_title(transaction, user, document) for document in documents]
        mail_content = _build_mail_content(user.language, share, headline, titles, url)
        content = render_mail(recipient, user.language, mail_content)
    share.message_id = queue_message(transaction, user, content).id


def _build_mail_content(
    language: Language, share: Share, headline: str, titles: Sequence[str], url: str
) -> MailContent:
    select_text = language.select_text
    code_notice = select_text(
        fr="Ce partage est protégé par un code, que l’expéditeur vous transmet séparément.",
        en="This share is protected by a code, which the sender gives you separately.",
    )
    return MailContent(
        subject=headline,
        paragraphs=[
            *([code_notice] if share.code_hash else [f"•\u00a0{title}" for title in titles]),
            f"{format_expiry(language, share.expires_at)}.",
        ],
        action_label=(
            select_text(fr="Voir le document", en="View the document")
            if len(titles) == 1
            else select_text(fr="Voir les documents", en="View the documents")
        ),
        action_url=url,
        footnote=select_text(
            fr="Aucun compte n’est nécessaire. Si vous ne connaissez pas l’expéditeur, ignorez "
            "cet e-mail.",
            en="You do not need an account. If you do not know the sender, ignore this e-mail.",
        ),
    )
