import asyncio
import logging
from collections.abc import Callable
from contextlib import suppress
from typing import Protocol, Self

from redis.exceptions import RedisError

from serba.infrastructure.resources import Resources

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 0.5
SUBSCRIBE_TIMEOUT_SECONDS = 5


class Subscriber(Protocol):
    def receive_event(self, message: str) -> None: ...

    def handle_event_loss(self) -> None: ...


class EventHub:
    """Delivers Redis pub/sub messages to this process's sockets over one connection."""

    def __init__(self, resources: Resources) -> None:
        self.get_redis_key: Callable[[str], str] = resources.get_redis_key
        self.pubsub = resources.redis.pubsub()
        self.subscribers: dict[str, set[Subscriber]] = {}
        self.confirmations: dict[str, asyncio.Event] = {}

    async def __aenter__(self) -> Self:
        # A permanent subscription keeps the connection readable while no socket is open.
        await self.pubsub.subscribe(self.get_redis_key("hub"))
        self.reader_task = asyncio.create_task(self.read_messages())
        return self

    async def __aexit__(self, *exception_info: object) -> None:
        self.reader_task.cancel()
        with suppress(asyncio.CancelledError):
            await self.reader_task
        await self.pubsub.aclose()

    async def subscribe(self, channel_name: str, subscriber: Subscriber) -> None:
        """Return once Redis has confirmed the subscription, so that no later event is missed."""
        channel = self.get_redis_key(channel_name)
        self.subscribers.setdefault(channel, set()).add(subscriber)
        confirmation = self.confirmations.setdefault(channel, asyncio.Event())
        await self.pubsub.subscribe(channel)
        await asyncio.wait_for(confirmation.wait(), SUBSCRIBE_TIMEOUT_SECONDS)

    async def unsubscribe(self, channel_name: str, subscriber: Subscriber) -> None:
        channel = self.get_redis_key(channel_name)
        subscribers = self.subscribers.get(channel, set())
        subscribers.discard(subscriber)
        if not subscribers:
            self.subscribers.pop(channel, None)
            self.confirmations.pop(channel, None)
            with suppress(RedisError):
                await self.pubsub.unsubscribe(channel)

    async def read_messages(self) -> None:
        while True:
            try:
                message = await self.pubsub.get_message(timeout=None)
            except RedisError:
                logger.warning("The Redis subscription failed; closing sockets so that clients refetch")
                for subscriber in set().union(*self.subscribers.values()):
                    subscriber.handle_event_loss()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)
                continue
            if message is not None:
                self.dispatch_message(message["type"], message["channel"], message["data"])

    def dispatch_message(self, message_type: str, channel: str, data: str) -> None:
        if message_type == "message":
            for subscriber in self.subscribers.get(channel, ()):
                subscriber.receive_event(data)
        elif message_type == "subscribe" and channel in self.confirmations:
            self.confirmations[channel].set()
