import asyncio
from contextlib import suppress
from functools import partial

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from sqlalchemy.exc import SQLAlchemyError

from liasse.auth.dependencies import AUTHENTICATION_ERRORS, AccessToken
from liasse.auth.link_tokens import consume_token, find_token, issue_token
from liasse.auth.models import TokenPurpose
from liasse.auth.sessions import get_session_user, lock_session, read_session_id
from liasse.database.transaction import Transaction
from liasse.errors import ApiError
from liasse.events.bus import Topic
from liasse.events.hub import EventHub
from liasse.schemas import ApiModel
from liasse.web.dependencies import CurrentTransaction, run_in_transaction

router = APIRouter(prefix="/events", tags=["events"])


class EventTicket(ApiModel):
    ticket: str


@router.post("/tickets", status_code=201, responses=AUTHENTICATION_ERRORS)
def create_event_ticket(transaction: CurrentTransaction, access_token: AccessToken) -> EventTicket:
    """Return a single-use ticket for the WebSocket at `/events?ticket=`.

    Each message is `{"topic": name}`, where the name is `account`, `documents`, `procedures`,
    `tasks`, `shares` or `connections`. The socket closes when the caller's session ends.
    """
    user, session = lock_session(transaction, read_session_id(transaction, access_token))
    return EventTicket(ticket=issue_token(transaction, user, TokenPurpose.EVENT_TICKET, session.id))


@router.websocket("")
async def stream_events(websocket: WebSocket, ticket: str) -> None:
    def redeem_ticket(transaction: Transaction) -> tuple[str, str]:
        session_id = find_token(transaction, ticket, TokenPurpose.EVENT_TICKET).session_id
        assert session_id is not None
        return consume_token(transaction, ticket, TokenPurpose.EVENT_TICKET).id, session_id

    try:
        user_id, session_id = await run_in_transaction(websocket, redeem_ticket)
    except ApiError:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return

    hub: EventHub = websocket.app.state.event_hub
    with hub.open_queue(user_id) as queue:
        await websocket.accept()
        sender = asyncio.create_task(_send_events(websocket, queue, session_id))
        try:
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            sender.cancel()


async def _send_events(websocket: WebSocket, queue: asyncio.Queue[Topic], session_id: str) -> None:
    check_session = partial(get_session_user, session_id=session_id)
    with suppress(WebSocketDisconnect):
        while True:
            topic = await queue.get()
            try:
                await run_in_transaction(websocket, check_session)
            except SQLAlchemyError:
                # The session cannot be checked, and the client could not refetch either.
                continue
            except ApiError:
                await websocket.close(status.WS_1008_POLICY_VIOLATION)
                return
            await websocket.send_json({"topic": topic})
