"""A procedure's deadline and appointment, which are stored as tasks."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import select

from liasse.accounts.models import User
from liasse.database.transaction import Transaction
from liasse.events.bus import Topic
from liasse.procedures.models import Procedure
from liasse.procedures.templates import TEMPLATES
from liasse.tasks.models import Task, TaskKind
from liasse.tasks.reminders import get_default_remind_at


def get_procedure_title(transaction: Transaction, user: User, procedure: Procedure) -> str:
    template = TEMPLATES[procedure.template_code]
    title = user.language.select_text(fr=template.french_title, en=template.title)
    label = transaction.get_cipher(user).decrypt_optional_text(procedure.encrypted_label)
    return f"{title} · {label}" if label else title


def find_tasks(
    transaction: Transaction, procedure_ids: Collection[str]
) -> dict[tuple[str, TaskKind], Task]:
    """Return each procedure's deadline and appointment; the latest created, if it has several."""
    tasks = transaction.session.scalars(
        select(Task)
        .where(Task.procedure_id.in_(procedure_ids), Task.kind != TaskKind.TASK)
        .order_by(Task.created_at)
    )
    return {(task.procedure_id, task.kind): task for task in tasks if task.procedure_id}


def set_due_at(
    transaction: Transaction,
    user: User,
    procedure: Procedure,
    kind: TaskKind,
    due_at: datetime | None,
) -> None:
    task = find_tasks(transaction, [procedure.id]).get((procedure.id, kind))
    transaction.publish_event(user.id, Topic.TASKS)
    if due_at is None:
        if task:
            transaction.session.delete(task)
        return
    if task is None:
        title = get_procedure_title(transaction, user, procedure)
        task = Task(
            user_id=user.id,
            procedure_id=procedure.id,
            kind=kind,
            encrypted_title=transaction.get_cipher(user).encrypt_text(title),
            created_at=transaction.now,
        )
        transaction.session.add(task)
    # Saving the same date again must not undo a snooze.
    if task.due_at != due_at:
        task.due_at, task.remind_at, task.done = due_at, get_default_remind_at(due_at), False
        task.snoozed_until = None


def rename_tasks(transaction: Transaction, user: User, procedure: Procedure) -> None:
    title = get_procedure_title(transaction, user, procedure)
    for task in find_tasks(transaction, [procedure.id]).values():
        task.encrypted_title = transaction.get_cipher(user).encrypt_text(title)
        transaction.publish_event(user.id, Topic.TASKS)


def update_task_completion(transaction: Transaction, user: User, procedure: Procedure) -> None:
    """Closing a procedure ends its reminders. Reopening it restores those that are still ahead."""
    for task in find_tasks(transaction, [procedure.id]).values():
        is_ahead = task.due_at is not None and task.due_at > transaction.now
        task.done = procedure.closed_at is not None or not is_ahead
        transaction.publish_event(user.id, Topic.TASKS)
