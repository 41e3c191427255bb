"""The reminder that an identity document gets 6 months before it expires."""

from datetime import datetime, time

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from liasse.accounts.models import User
from liasse.clock import PARIS
from liasse.database.transaction import Transaction
from liasse.documents.models import Document
from liasse.documents.taxonomy import DocType, Subtype
from liasse.events.bus import Topic
from liasse.procedures.rules import TemplateCode
from liasse.tasks.models import Task, TaskKind

_LEAD_TIME = relativedelta(months=6)
_TIME_OF_DAY = time(9)
_TEMPLATE_BY_SUBTYPE: dict[Subtype | None, TemplateCode] = {
    Subtype.ID_CARD: TemplateCode.ID_CARD_RENEWAL,
    Subtype.PASSPORT: TemplateCode.PASSPORT_RENEWAL,
    None: TemplateCode.ID_CARD_RENEWAL,
}
_NAMES_BY_SUBTYPE: dict[Subtype | None, dict[str, str]] = {
    Subtype.ID_CARD: {"fr": "de la carte d’identité", "en": "ID card"},
    Subtype.PASSPORT: {"fr": "du passeport", "en": "Passport"},
    Subtype.RESIDENCE_PERMIT: {"fr": "du titre de séjour", "en": "Residence permit"},
    Subtype.DRIVING_LICENCE: {"fr": "du permis de conduire", "en": "Driving licence"},
    None: {"fr": "de la pièce d’identité", "en": "Identity document"},
}


def update_expiry_reminder(transaction: Transaction, user: User, document: Document) -> None:
    """Create, move or remove the reminder after a change to `document`'s type or expiry."""
    expires_at = document.expires_at if document.doc_type is DocType.ID_DOCUMENT else None
    if expires_at is None and document.reminded_expires_at is None:
        return
    task = transaction.session.scalar(select(Task).where(Task.document_id == document.id))
    if expires_at != document.reminded_expires_at:
        document.reminded_expires_at = expires_at
        if expires_at and expires_at >= transaction.today:
            # The task keeps its id: it may be open on a phone, or have a queued edit.
            task = task or Task(user_id=user.id, document_id=document.id, kind=TaskKind.DEADLINE)
            _schedule_task(transaction, task, datetime.combine(expires_at, _TIME_OF_DAY, PARIS))
            _describe_task(transaction, user, task, document.subtype)
            transaction.session.add(task)
        elif task:
            transaction.session.delete(task)
    elif task and task.renewal_template_code != _TEMPLATE_BY_SUBTYPE.get(document.subtype):
        _describe_task(transaction, user, task, document.subtype)
    transaction.publish_event(user.id, Topic.TASKS)


def _schedule_task(transaction: Transaction, task: Task, due_at: datetime) -> None:
    task.due_at, task.remind_at = due_at, due_at - _LEAD_TIME
    task.snoozed_until, task.done = None, False
    # The app sends a reminder that is already past on the morning after `created_at`.
    task.created_at = transaction.now


def _describe_task(
    transaction: Transaction, user: User, task: Task, subtype: Subtype | None
) -> None:
    names = _NAMES_BY_SUBTYPE[subtype]
    title = user.language.select_text(fr=f"Expiration {names['fr']}", en=f"{names['en']} expires")
    task.encrypted_title = transaction.get_cipher(user).encrypt_text(title)
    task.renewal_template_code = _TEMPLATE_BY_SUBTYPE.get(subtype)
