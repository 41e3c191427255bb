from datetime import timedelta

from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from liasse.accounts.schemas import Account
from liasse.accounts.service import serialize_account
from liasse.auth.dependencies import (
    AUTHENTICATION_ERRORS,
    AccessToken,
    get_current_user,
    get_locked_user,
)
from liasse.billing import service
from liasse.billing.schemas import ReceiptSubmission
from liasse.database.transaction import Transaction
from liasse.errors import ErrorCode
from liasse.rate_limits.service import RateLimit, count_attempt
from liasse.web.dependencies import CurrentServices, run_in_transaction
from liasse.web.error_handling import describe_errors

router = APIRouter(prefix="/billing", tags=["billing"], responses=AUTHENTICATION_ERRORS)

# Each receipt spends some of the stores' API quota.
RECEIPTS_PER_USER = RateLimit("receipts_per_user", 60, timedelta(hours=1))

_RECEIPT_ERRORS = describe_errors(
    ErrorCode.RECEIPT_INVALID,
    ErrorCode.RECEIPT_OTHER_ACCOUNT,
    ErrorCode.SUBSCRIPTION_INACTIVE,
    ErrorCode.TRIAL_ALREADY_USED,
    ErrorCode.STORE_NOT_CONFIGURED,
    ErrorCode.RATE_LIMITED,
    ErrorCode.SERVICE_UNAVAILABLE,
)


@router.post("/receipts", responses=_RECEIPT_ERRORS)
async def submit_receipt(
    request: Request, services: CurrentServices, access_token: AccessToken, body: ReceiptSubmission
) -> Account:
    """Verify a new or restored purchase with its store, and update the plan. Idempotent."""

    def authorize_request(transaction: Transaction) -> None:
        count_attempt(services, RECEIPTS_PER_USER, get_current_user(transaction, access_token).id)

    await run_in_transaction(request, authorize_request)
    verifier = service.get_verifier(services, body.store)
    state = await run_in_threadpool(verifier.verify_receipt, body.token)

    def record_purchase(transaction: Transaction) -> Account:
        user = get_locked_user(transaction, access_token)
        service.record_purchase(transaction, user, body.store, state)
        return serialize_account(transaction, user)

    return await run_in_transaction(request, record_purchase)
