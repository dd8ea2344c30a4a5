"""Sends the outbox. Delivery is at least once; the message id lets the provider drop a repeat."""

import asyncio
import logging
from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from serba.auth.models import UserSession
from serba.infrastructure.database import with_row_lock
from serba.infrastructure.periodic import BATCH_SIZE, PeriodicTask, Queue
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork, open_unit_of_work
from serba.notifications.models import PendingNotification, PushToken
from serba.providers.errors import ProviderError
from serba.providers.push import PushMessage
from serba.users.models import Language, User

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(seconds=30)

type Device = tuple[PushToken, Language]


async def get_devices_by_user(uow: UnitOfWork, user_ids: set[UUID]) -> dict[UUID, list[Device]]:
    statement = (
        select(PushToken, User.id, User.language)
        .join_from(PushToken, UserSession)
        .join(UserSession.user)
        .where(User.id.in_(user_ids))
    )
    devices_by_user = defaultdict(list)
    for push_token, user_id, language in await uow.session.execute(statement):
        devices_by_user[user_id].append((push_token, language))
    return devices_by_user


async def send_notification(
    uow: UnitOfWork, notification: PendingNotification, devices: list[Device]
) -> list[PushToken]:
    """Return the tokens that the provider reports as invalid. A failure schedules a retry."""
    invalid_tokens = []
    for push_token, language in devices:
        title, body = notification.texts_by_language[language]
        message = PushMessage(
            id=str(notification.id),
            token=push_token.token,
            platform=push_token.platform,
            channel=notification.channel,
            title=title,
            body=body,
            data=notification.data,
        )
        try:
            if not (await uow.providers.push.send_push(message)).is_token_valid:
                invalid_tokens.append(push_token)
        except ProviderError as error:
            logger.warning("Push of notification_id=%s failed: %s", notification.id, error)
            notification.next_attempt_at = uow.now + RETRY_DELAY
    return invalid_tokens


async def send_batch(uow: UnitOfWork) -> int:
    now = uow.now
    statement = select(PendingNotification).where(PendingNotification.next_attempt_at <= now)
    statement = statement.order_by(PendingNotification.next_attempt_at).limit(BATCH_SIZE)
    notifications = list(await uow.session.scalars(with_row_lock(statement, skip_locked=True)))
    if not notifications:
        return 0
    devices_by_user = await get_devices_by_user(uow, {notification.user_id for notification in notifications})
    invalid_token_lists = await asyncio.gather(
        *(
            send_notification(uow, notification, devices_by_user[notification.user_id])
            for notification in notifications
            if notification.expires_at > now
        )
    )
    finished_notifications = [notification for notification in notifications if notification.next_attempt_at <= now]
    for row in [*finished_notifications, *set().union(*invalid_token_lists)]:
        await uow.session.delete(row)
    return len(notifications)


async def send_notifications(resources: Resources) -> None:
    row_count = BATCH_SIZE
    while row_count == BATCH_SIZE:
        async with open_unit_of_work(resources) as uow:
            row_count = await send_batch(uow)


PERIODIC_TASKS = [PeriodicTask(send_notifications, interval_seconds=1, queue=Queue.PROVIDERS)]
