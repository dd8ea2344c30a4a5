import json

import pytest


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer malformed"}, {"Authorization": "Basic abc"}])
async def test_missing_or_invalid_token_returns_401(client, headers):
    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_sign_out_revokes_token(create_user):
    user = await create_user()

    await user.post("/auth/logout")

    assert (await user.get("/me")).status_code == 401


async def test_sign_out_keeps_other_sessions(create_user):
    first_device = await create_user()
    second_device = await create_user(phone=first_device.phone)

    await first_device.post("/auth/logout")

    assert (await second_device.get("/me")).status_code == 200


async def test_sign_out_closes_socket(create_user, open_socket):
    user = await create_user()
    socket = await open_socket(user)

    await user.post("/auth/logout")

    assert await socket.wait_for_close_code() == 4401


@pytest.mark.parametrize(
    "message", [{"type": "auth", "data": {"token": "malformed"}}, {"type": "ping", "data": {}}, []]
)
async def test_socket_without_valid_first_message_closes(open_socket, message):
    socket = await open_socket()

    await socket.connection.send(json.dumps(message))

    assert await socket.wait_for_close_code() == 4401


async def test_socket_message_above_8_kilobytes_closes(create_user, open_socket):
    socket = await open_socket(await create_user())

    await socket.send_message("ping", {"padding": "x" * 8192})

    assert await socket.wait_for_close_code() == 1009


async def test_sign_out_during_socket_authentication_closes_socket(create_user, open_socket, session_app, monkeypatch):
    user = await create_user()
    subscribe = session_app.state.event_hub.subscribe

    async def sign_out_then_subscribe(*arguments):
        await user.post("/auth/logout")
        await subscribe(*arguments)

    monkeypatch.setattr(session_app.state.event_hub, "subscribe", sign_out_then_subscribe)
    socket = await open_socket()

    await socket.send_message("auth", {"token": user.token})

    assert await socket.wait_for_close_code() == 4401
