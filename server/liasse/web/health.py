from fastapi import APIRouter
from sqlalchemy import select

from liasse.errors import ErrorCode
from liasse.web.dependencies import CurrentTransaction
from liasse.web.error_handling import describe_errors

router = APIRouter(tags=["health"])


@router.head("/health", include_in_schema=False)
@router.get("/health", responses=describe_errors(ErrorCode.SERVICE_UNAVAILABLE))
def check_health(transaction: CurrentTransaction) -> dict[str, str]:
    transaction.session.execute(select(1))
    return {"status": "ok"}
