from fastapi import APIRouter

from liasse.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser, LockedUser
from liasse.errors import ErrorCode
from liasse.shares import revocation, schemas, service
from liasse.shares.models import RevocationReason
from liasse.shares.serialization import serialize_shares
from liasse.web.dependencies import CurrentTransaction
from liasse.web.error_handling import NOT_FOUND_ERRORS, describe_errors

router = APIRouter(tags=["shares"], responses=AUTHENTICATION_ERRORS)


@router.get("/shares")
def list_shares(transaction: CurrentTransaction, user: CurrentUser) -> schemas.SharePage:
    """Every share, newest first."""
    shares = service.list_shares(transaction, user)
    return schemas.SharePage(items=serialize_shares(transaction, user, shares))


@router.post(
    "/shares",
    status_code=201,
    responses=describe_errors(
        ErrorCode.NOT_FOUND, ErrorCode.PASSWORD_REQUIRED, ErrorCode.RATE_LIMITED
    ),
)
def create_share(
    transaction: CurrentTransaction, user: LockedUser, body: schemas.ShareCreation
) -> schemas.Share:
    share = service.create_share(transaction, user, body)
    return serialize_shares(transaction, user, [share])[0]


@router.post("/shares/{share_id}/revoke", responses=NOT_FOUND_ERRORS)
def revoke_share(transaction: CurrentTransaction, user: LockedUser, share_id: str) -> schemas.Share:
    """An expired or revoked share is returned unchanged."""
    share = service.get_owned_share(transaction, user, share_id)
    revocation.revoke_share(transaction, user, share, RevocationReason.OWNER)
    return serialize_shares(transaction, user, [share])[0]


@router.get("/share-options")
def get_share_options(transaction: CurrentTransaction, user: CurrentUser) -> schemas.ShareOptions:
    return schemas.ShareOptions(
        can_send_sms=transaction.services.sms_sender is not None,
        recent_recipients=service.list_recent_recipients(transaction, user),
    )
