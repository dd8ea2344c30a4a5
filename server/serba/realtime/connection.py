import asyncio
import json

from fastapi import WebSocket
from pydantic import ValidationError

from serba.auth.models import UserSession
from serba.auth.sessions import authenticate_token
from serba.infrastructure.errors import ApiError, InvalidRequestError, UnauthorizedError
from serba.infrastructure.events import get_user_channel
from serba.infrastructure.metrics import OPEN_SOCKETS
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import open_unit_of_work
from serba.realtime.hub import EventHub
from serba.realtime.location_handler import LocationHandler
from serba.realtime.schemas import CLIENT_MESSAGE, AuthMessage, AuthOkEvent, InvalidMessageEvent, PongEvent

AUTH_TIMEOUT_SECONDS = 5
MAX_MESSAGE_BYTES = 8 * 1024
MAX_QUEUED_EVENTS = 256
CLOSE_MESSAGE_TOO_BIG = 1009
CLOSE_TRY_AGAIN = 1013
CLOSE_UNAUTHORIZED = 4401


class SocketClosedError(Exception):
    def __init__(self, close_code: int) -> None:
        super().__init__(f"The socket ends with close_code={close_code}")
        self.close_code = close_code


async def receive_message(websocket: WebSocket) -> bytes:
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise SocketClosedError(frame["code"])
    message: bytes = frame.get("bytes") or (frame.get("text") or "").encode()
    if len(message) > MAX_MESSAGE_BYTES:
        raise SocketClosedError(CLOSE_MESSAGE_TOO_BIG)
    return message


async def authenticate_socket(websocket: WebSocket, resources: Resources) -> UserSession:
    try:
        message = await asyncio.wait_for(receive_message(websocket), AUTH_TIMEOUT_SECONDS)
        token = AuthMessage.model_validate_json(message).data.token
        async with open_unit_of_work(resources) as uow:
            return await authenticate_token(uow, token)
    except (TimeoutError, ValidationError, UnauthorizedError) as error:
        raise SocketClosedError(CLOSE_UNAUTHORIZED) from error


class Connection:
    """One authenticated socket: forwards the user's events and handles the client's messages."""

    def __init__(self, websocket: WebSocket, hub: EventHub, resources: Resources, user_session: UserSession) -> None:
        self.websocket = websocket
        self.hub = hub
        self.resources = resources
        self.user_id = user_session.user_id
        self.session_id = user_session.id
        self.location_handler = LocationHandler(resources, self.user_id)
        # None marks that events were lost.
        self.outgoing_events: asyncio.Queue[str | None] = asyncio.Queue()

    def receive_event(self, message: str) -> None:
        queue_size = self.outgoing_events.qsize()
        if queue_size <= MAX_QUEUED_EVENTS:
            self.outgoing_events.put_nowait(message if queue_size < MAX_QUEUED_EVENTS else None)

    def handle_event_loss(self) -> None:
        self.outgoing_events.put_nowait(None)

    async def run(self) -> None:
        channel = get_user_channel(self.user_id)
        OPEN_SOCKETS.inc()
        try:
            await self.hub.subscribe(channel, self)
            await self.check_session()
            await self.websocket.send_text(AuthOkEvent().model_dump_json())
            async with asyncio.TaskGroup() as task_group:
                task_group.create_task(self.forward_events())
                task_group.create_task(self.handle_messages())
        finally:
            OPEN_SOCKETS.dec()
            await self.hub.unsubscribe(channel, self)

    async def check_session(self) -> None:
        """Detect a revocation whose event was published between authentication and the subscription."""
        async with self.resources.create_read_session() as session:
            if await session.get(UserSession, self.session_id) is None:
                raise SocketClosedError(CLOSE_UNAUTHORIZED)

    async def forward_events(self) -> None:
        while (message := await self.outgoing_events.get()) is not None:
            event = json.loads(message)
            self.location_handler.observe_event(event["type"])
            if event["type"] != "session:revoked":
                await self.websocket.send_text(message)
            elif str(self.session_id) in event["data"]["sessionIds"]:
                raise SocketClosedError(CLOSE_UNAUTHORIZED)
        raise SocketClosedError(CLOSE_TRY_AGAIN)

    async def handle_messages(self) -> None:
        while True:
            message = await receive_message(self.websocket)
            if error_code := await self.handle_message(message):
                self.receive_event(InvalidMessageEvent(data={"code": error_code}).model_dump_json())

    async def handle_message(self, raw_message: bytes) -> str | None:
        """Return the error code of a refused message."""
        try:
            message = CLIENT_MESSAGE.validate_json(raw_message)
            if message.type == "ping":
                self.receive_event(PongEvent().model_dump_json())
            else:
                await self.location_handler.handle_report(message.data)
        except ValidationError:
            return InvalidRequestError.code
        except ApiError as error:
            return error.code
        return None
