from fastapi import APIRouter, Request

from liasse.accounts import service
from liasse.accounts.deletion import request_deletion
from liasse.accounts.export.manifest import build_manifest
from liasse.accounts.export.schemas import ExportManifest
from liasse.accounts.schemas import Account, AccountUpdate, PasswordChange, PasswordConfirmation
from liasse.audit_log.models import AuditAction
from liasse.audit_log.service import record_activity
from liasse.auth.dependencies import (
    AUTHENTICATION_ERRORS,
    AccessToken,
    CurrentUser,
    LockedUser,
    get_current_user,
    get_locked_user,
)
from liasse.auth.passwords import confirm_password
from liasse.auth.service import replace_password
from liasse.auth.sessions import read_session_id
from liasse.database.transaction import Transaction
from liasse.errors import ErrorCode
from liasse.web.dependencies import CurrentTransaction, run_in_transaction
from liasse.web.error_handling import describe_errors

router = APIRouter(prefix="/account", tags=["account"], responses=AUTHENTICATION_ERRORS)

_PASSWORD_ERRORS = describe_errors(ErrorCode.ACCOUNT_PASSWORD_INCORRECT, ErrorCode.RATE_LIMITED)


@router.get("")
def get_account(transaction: CurrentTransaction, user: CurrentUser) -> Account:
    return service.serialize_account(transaction, user)


@router.patch("")
def update_account(
    transaction: CurrentTransaction, user: LockedUser, body: AccountUpdate
) -> Account:
    service.update_account(transaction, user, body)
    return service.serialize_account(transaction, user)


@router.post("/verify-password", status_code=204, responses=_PASSWORD_ERRORS)
def verify_password(
    transaction: CurrentTransaction, user: CurrentUser, body: PasswordConfirmation
) -> None:
    """A wrong password gives 403 `account_password_incorrect`; the session stays open."""
    confirm_password(transaction.services, user, body.password)


@router.put("/password", status_code=204, responses=_PASSWORD_ERRORS)
def change_password(
    transaction: CurrentTransaction,
    user: LockedUser,
    access_token: AccessToken,
    body: PasswordChange,
) -> None:
    """Ends every session but the caller's."""
    confirm_password(transaction.services, user, body.current_password)
    session_id = read_session_id(transaction, access_token)
    replace_password(transaction, user, body.new_password, except_session_id=session_id)


@router.post("/export")
async def create_export_manifest(request: Request, access_token: AccessToken) -> ExportManifest:
    """Every record, and each original's path and checksum. The client builds the archive."""

    def record_export(transaction: Transaction) -> None:
        user = get_locked_user(transaction, access_token)
        record_activity(transaction, user, AuditAction.DATA_EXPORTED)

    def read_manifest(transaction: Transaction) -> ExportManifest:
        transaction.start_snapshot()
        return build_manifest(transaction, get_current_user(transaction, access_token))

    # Two transactions, so that the user's other writes do not wait for the long read.
    await run_in_transaction(request, record_export)
    return await run_in_transaction(request, read_manifest)


@router.delete("", status_code=202, responses=_PASSWORD_ERRORS)
def delete_account(
    transaction: CurrentTransaction, user: LockedUser, body: PasswordConfirmation
) -> None:
    """Sessions, shares and collection stop at once; a job then erases all data."""
    confirm_password(transaction.services, user, body.password)
    request_deletion(transaction, user)
