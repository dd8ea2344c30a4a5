from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from redis.exceptions import RedisError
from starlette.websockets import WebSocketState

from serba.infrastructure.connectivity import DATABASE_OUTAGE_ERRORS
from serba.infrastructure.dependencies import ResourcesDep
from serba.realtime.connection import CLOSE_TRY_AGAIN, Connection, SocketClosedError, authenticate_socket

router = APIRouter()


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, resources: ResourcesDep) -> None:
    await websocket.accept()
    hub = websocket.app.state.event_hub
    close_code = CLOSE_TRY_AGAIN
    try:
        await Connection(websocket, hub, resources, await authenticate_socket(websocket, resources)).run()
    except* SocketClosedError as group:
        close_code = next(error.close_code for error in group.exceptions if isinstance(error, SocketClosedError))
    except* (WebSocketDisconnect, RedisError, TimeoutError, *DATABASE_OUTAGE_ERRORS):
        pass
    if websocket.client_state == websocket.application_state == WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
