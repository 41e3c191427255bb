from typing import Annotated

from fastapi import APIRouter, Query

from liasse.audit_log import service
from liasse.audit_log.schemas import ActivityPage
from liasse.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser
from liasse.web.dependencies import CurrentTransaction

router = APIRouter(tags=["audit_log"], responses=AUTHENTICATION_ERRORS)


@router.get("/activity")
def list_activity(
    transaction: CurrentTransaction,
    user: CurrentUser,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{0,18}$")] = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> ActivityPage:
    """Newest first."""
    before_id = int(cursor) if cursor else None
    entries = service.list_entries(transaction, user, before_id, limit + 1)
    next_cursor = entries[limit - 1].id if len(entries) > limit else None
    return ActivityPage(items=entries[:limit], next_cursor=next_cursor)
