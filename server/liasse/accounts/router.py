from fastapi import APIRouter

from liasse.accounts import service
from liasse.accounts.schemas import Account, AccountUpdate, PasswordChange, PasswordConfirmation
from liasse.auth.dependencies import AUTHENTICATION_ERRORS, AccessToken, CurrentUser, LockedUser
from liasse.auth.passwords import confirm_password
from liasse.auth.service import replace_password
from liasse.auth.sessions import read_session_id
from liasse.errors import ErrorCode
from liasse.web.dependencies import CurrentTransaction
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
