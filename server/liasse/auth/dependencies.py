from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.auth.sessions import get_session_user, read_session_id
from liasse.errors import ApiError, ErrorCode
from liasse.web.dependencies import CurrentTransaction
from liasse.web.error_handling import describe_errors

AUTHENTICATION_ERRORS = describe_errors(ErrorCode.UNAUTHORIZED)

_bearer_scheme = HTTPBearer(auto_error=False)


async def get_access_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token.")
    return credentials.credentials


AccessToken = Annotated[str, Depends(get_access_token)]


def get_current_user(transaction: CurrentTransaction, access_token: AccessToken) -> User:
    return get_session_user(transaction, read_session_id(transaction, access_token))


def get_locked_user(transaction: CurrentTransaction, access_token: AccessToken) -> User:
    return lock_user(transaction, get_current_user(transaction, access_token).id)


CurrentUser = Annotated[User, Depends(get_current_user)]
# Every route that changes a user's records takes this one; see `lock_user`.
LockedUser = Annotated[User, Depends(get_locked_user)]
