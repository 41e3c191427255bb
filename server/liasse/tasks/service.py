from sqlalchemy import select

from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction
from liasse.audit_log.service import record_activity
from liasse.connections.models import Connection
from liasse.database.base import create_id
from liasse.database.ownership import get_owned_record
from liasse.database.transaction import Transaction
from liasse.encryption.cipher import Cipher
from liasse.errors import ApiError, ErrorCode
from liasse.events.bus import Topic
from liasse.procedures.models import Procedure
from liasse.tasks import schemas
from liasse.tasks.models import Task
from liasse.tasks.reminders import get_default_remind_at

MAX_LISTED_DONE_COUNT = 100


def serialize_task(cipher: Cipher, task: Task) -> schemas.Task:
    values = {name: getattr(task, name) for name in schemas.Task.model_fields if name != "title"}
    return schemas.Task(title=cipher.decrypt_text(task.encrypted_title), **values)


def list_tasks(transaction: Transaction, user: User) -> list[Task]:
    query = select(Task).where(Task.user_id == user.id)
    open_query = query.where(~Task.done).order_by(
        Task.due_at.is_(None), Task.due_at, Task.created_at
    )
    done_query = (
        query.where(Task.done).order_by(Task.created_at.desc()).limit(MAX_LISTED_DONE_COUNT)
    )
    return [*transaction.session.scalars(open_query), *transaction.session.scalars(done_query)]


def create_task(transaction: Transaction, user: User, creation: schemas.TaskCreation) -> Task:
    if creation.id and (task := transaction.session.get(Task, creation.id)):
        if task.user_id != user.id:
            raise ApiError(ErrorCode.CONFLICT, "id already names another task.")
        return task
    if creation.procedure_id:
        get_owned_record(transaction, user, Procedure, creation.procedure_id)
    task = Task(
        id=creation.id or create_id(),
        user_id=user.id,
        procedure_id=creation.procedure_id,
        kind=creation.kind,
        created_at=transaction.now,
    )
    _write_fields(transaction, user, task, creation)
    transaction.session.add(task)
    transaction.session.flush()
    _record_task_activity(transaction, user, AuditAction.TASK_CREATED, task)
    return task


def update_task(
    transaction: Transaction, user: User, task: Task, update: schemas.TaskUpdate
) -> None:
    task.kind = update.kind or task.kind
    task.done = task.done if update.done is None else update.done
    previous_dates = (task.due_at, task.remind_at)
    _write_fields(transaction, user, task, update)
    if "snoozed_until" in update.model_fields_set:
        task.snoozed_until = update.snoozed_until
    elif (task.due_at, task.remind_at) != previous_dates:
        task.snoozed_until = None
    _record_task_activity(transaction, user, AuditAction.TASK_UPDATED, task)


def delete_task(transaction: Transaction, user: User, task: Task) -> None:
    _record_task_activity(transaction, user, AuditAction.TASK_DELETED, task)
    transaction.session.delete(task)
    _publish_change(transaction, task)


def _write_fields(
    transaction: Transaction,
    user: User,
    task: Task,
    fields: schemas.TaskCreation | schemas.TaskUpdate,
) -> None:
    if fields.connection_id:
        get_owned_record(transaction, user, Connection, fields.connection_id)
    if "connection_id" in fields.model_fields_set:
        task.connection_id = fields.connection_id
    if fields.title:
        task.encrypted_title = transaction.get_cipher(user).encrypt_text(fields.title)
    if "due_at" in fields.model_fields_set and fields.due_at != task.due_at:
        task.due_at = fields.due_at
        task.remind_at = fields.due_at and get_default_remind_at(fields.due_at)
    if "remind_at" in fields.model_fields_set:
        task.remind_at = fields.remind_at
    _publish_change(transaction, task)


def _record_task_activity(
    transaction: Transaction, user: User, action: AuditAction, task: Task
) -> None:
    title = transaction.get_cipher(user).decrypt_text(task.encrypted_title)
    record_activity(transaction, user, action, task.id, title)


def _publish_change(transaction: Transaction, task: Task) -> None:
    transaction.publish_event(task.user_id, Topic.TASKS)
    if task.procedure_id:
        transaction.publish_event(task.user_id, Topic.PROCEDURES)
