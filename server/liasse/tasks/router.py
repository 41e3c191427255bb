from fastapi import APIRouter

from liasse.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser, LockedUser
from liasse.database.ownership import get_owned_record
from liasse.errors import ErrorCode
from liasse.tasks import schemas, service
from liasse.tasks.models import Task
from liasse.web.dependencies import CurrentTransaction
from liasse.web.error_handling import NOT_FOUND_ERRORS, describe_errors

router = APIRouter(prefix="/tasks", tags=["tasks"], responses=AUTHENTICATION_ERRORS)


@router.get("")
def list_tasks(transaction: CurrentTransaction, user: CurrentUser) -> schemas.TaskPage:
    """Every open task, soonest first, then the 100 newest that are done."""
    cipher = transaction.get_cipher(user)
    tasks = service.list_tasks(transaction, user)
    return schemas.TaskPage(items=[service.serialize_task(cipher, task) for task in tasks])


@router.post(
    "", status_code=201, responses=describe_errors(ErrorCode.NOT_FOUND, ErrorCode.CONFLICT)
)
def create_task(
    transaction: CurrentTransaction, user: LockedUser, body: schemas.TaskCreation
) -> schemas.Task:
    task = service.create_task(transaction, user, body)
    return service.serialize_task(transaction.get_cipher(user), task)


@router.patch("/{task_id}", responses=NOT_FOUND_ERRORS)
def update_task(
    transaction: CurrentTransaction, user: LockedUser, task_id: str, body: schemas.TaskUpdate
) -> schemas.Task:
    task = get_owned_record(transaction, user, Task, task_id)
    service.update_task(transaction, user, task, body)
    return service.serialize_task(transaction.get_cipher(user), task)


@router.delete("/{task_id}", status_code=204, responses=NOT_FOUND_ERRORS)
def delete_task(transaction: CurrentTransaction, user: LockedUser, task_id: str) -> None:
    service.delete_task(transaction, user, get_owned_record(transaction, user, Task, task_id))
