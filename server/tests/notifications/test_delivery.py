from unittest.mock import AsyncMock

import pytest

from serba.notifications.models import NotificationChannel
from serba.notifications.service import NotificationTemplate, queue_notification
from serba.providers.errors import ProviderError
from serba.providers.push import PushResult

TEMPLATE = NotificationTemplate(
    NotificationChannel.WALLET, screen="Wallet", indonesian=("Halo", "Dari {name}"), english=("Hello", "From {name}")
)


@pytest.fixture
async def user(create_user, register_device):
    user = await create_user()
    await register_device(user)
    return user


@pytest.fixture
def notify_user(open_uow, user):
    async def notify_user():
        async with open_uow() as uow:
            queue_notification(uow, user.id, TEMPLATE, name="{Budi}")

    return notify_user


@pytest.mark.parametrize(("language", "expected_body"), [("id", "Dari {Budi}"), ("en", "From {Budi}")])
async def test_push_uses_language_of_user(user, notify_user, list_pushes, language, expected_body):
    await user.patch("/me", {"language": language})

    await notify_user()

    assert [push["body"] for push in await list_pushes(user)] == [expected_body]


async def test_second_task_run_sends_nothing(user, notify_user, list_pushes):
    await notify_user()

    await list_pushes(user)

    assert len(await list_pushes(user)) == 1


async def test_signed_out_device_receives_nothing(user, notify_user, list_pushes):
    await user.post("/auth/logout")

    await notify_user()

    assert await list_pushes(user) == []


async def test_token_registered_by_next_user_leaves_previous_user(user, create_user, notify_user, list_pushes):
    next_user = await create_user()
    await next_user.put("/me/push-token", {"token": f"token-{user.id}", "platform": "android"})

    await notify_user()

    assert await list_pushes(user) == []


async def test_failed_push_is_retried(user, notify_user, list_pushes, providers, clock, monkeypatch):
    await notify_user()
    with monkeypatch.context() as patch:
        patch.setattr(providers.push, "send_push", AsyncMock(side_effect=ProviderError("push", "timeout")))
        await list_pushes(user)

    clock.advance(seconds=30)

    assert len(await list_pushes(user)) == 1


async def test_expired_notification_is_not_sent(user, notify_user, list_pushes, clock):
    await notify_user()

    clock.advance(hours=6)

    assert await list_pushes(user) == []


async def test_invalid_token_is_deleted(user, notify_user, list_pushes, providers, monkeypatch):
    await notify_user()
    with monkeypatch.context() as patch:
        patch.setattr(providers.push, "send_push", AsyncMock(return_value=PushResult(is_token_valid=False)))
        await list_pushes(user)

    await notify_user()

    assert await list_pushes(user) == []
