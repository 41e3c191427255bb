import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from liasse.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser
from liasse.auth.link_tokens import consume_token, issue_token
from liasse.auth.models import TokenPurpose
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
def create_event_ticket(transaction: CurrentTransaction, user: CurrentUser) -> EventTicket:
    """Return a single-use ticket for the WebSocket at `/events?ticket=`.

    Each message is `{"topic": name}`, where the name is `account`, `documents`, `procedures`,
    `tasks`, `shares` or `connections`.
    """
    return EventTicket(ticket=issue_token(transaction, user, TokenPurpose.EVENT_TICKET))


@router.websocket("")
async def stream_events(websocket: WebSocket, ticket: str) -> None:
    def redeem_ticket(transaction: Transaction) -> str:
        return consume_token(transaction, ticket, TokenPurpose.EVENT_TICKET).id

    try:
        user_id = await run_in_transaction(websocket, redeem_ticket)
    except ApiError:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return

    hub: EventHub = websocket.app.state.event_hub
    with hub.open_queue(user_id) as queue:
        await websocket.accept()
        sender = asyncio.create_task(_send_events(websocket, queue))
        try:
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            sender.cancel()


async def _send_events(websocket: WebSocket, queue: asyncio.Queue[Topic]) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_json({"topic": await queue.get()})
