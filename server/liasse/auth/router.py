from fastapi import APIRouter

from liasse.auth import service, sessions
from liasse.auth.dependencies import AUTHENTICATION_ERRORS
from liasse.auth.schemas import (
    EmailRequest,
    RefreshRequest,
    SignInRequest,
    SignUpRequest,
    TokenPair,
    VerificationRequest,
)
from liasse.errors import ErrorCode
from liasse.rate_limits.service import count_attempt
from liasse.web.dependencies import ClientAddress, CurrentTransaction, PageLanguage
from liasse.web.error_handling import describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])

_MAIL_ERRORS = describe_errors(ErrorCode.RATE_LIMITED)
_SIGN_IN_ERRORS = describe_errors(
    ErrorCode.INVALID_CREDENTIALS, ErrorCode.EMAIL_NOT_VERIFIED, ErrorCode.RATE_LIMITED
)


@router.post("/signup", status_code=202, responses=_MAIL_ERRORS)
def sign_up(
    transaction: CurrentTransaction,
    client_address: ClientAddress,
    language: PageLanguage,
    body: SignUpRequest,
) -> None:
    service.count_mail_request(transaction, client_address, body.email)
    service.sign_up(transaction, body, body.language or language)


@router.post("/resend-verification", status_code=202, responses=_MAIL_ERRORS)
def resend_verification(
    transaction: CurrentTransaction, client_address: ClientAddress, body: EmailRequest
) -> None:
    service.count_mail_request(transaction, client_address, body.email)
    service.resend_verification(transaction, body.email)


@router.post("/verify", status_code=204, responses=describe_errors(ErrorCode.TOKEN_INVALID))
def verify_email(transaction: CurrentTransaction, body: VerificationRequest) -> None:
    service.verify_email(transaction, body.token)


@router.post("/login", responses=_SIGN_IN_ERRORS)
def sign_in(
    transaction: CurrentTransaction, client_address: ClientAddress, body: SignInRequest
) -> TokenPair:
    count_attempt(transaction.services, service.SIGN_INS_PER_CLIENT, client_address)
    return service.sign_in(transaction, body)


@router.post("/refresh", responses=AUTHENTICATION_ERRORS)
def refresh_session(transaction: CurrentTransaction, body: RefreshRequest) -> TokenPair:
    return sessions.refresh_session(transaction, body.refresh_token)


@router.post("/logout", status_code=204, responses=AUTHENTICATION_ERRORS)
def sign_out(transaction: CurrentTransaction, body: RefreshRequest) -> None:
    sessions.end_session(transaction, body.refresh_token)


@router.post("/forgot-password", status_code=202, responses=_MAIL_ERRORS)
def request_password_reset(
    transaction: CurrentTransaction, client_address: ClientAddress, body: EmailRequest
) -> None:
    service.count_mail_request(transaction, client_address, body.email)
    service.request_password_reset(transaction, body.email)
