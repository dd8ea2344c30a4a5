import asyncio
import logging
from collections.abc import Callable
from contextlib import suppress
from typing import Protocol, Self

from redis.asyncio.client import PubSub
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
        self.redis = resources.redis
        self.get_redis_key: Callable[[str], str] = resources.get_redis_key
        # A permanent subscription keeps the connection readable while no socket is open.
        self.permanent_channel = resources.get_redis_key("hub")
        # None while Redis is unreachable.
        self.pubsub: PubSub | None = None
        self.is_ready = asyncio.Event()
        self.subscribers: dict[str, set[Subscriber]] = {}
        self.confirmations: dict[str, asyncio.Event] = {}

    async def __aenter__(self) -> Self:
        self.reader_task = asyncio.create_task(self.run_read_loop())
        await self.is_ready.wait()
        return self

    async def __aexit__(self, *exception_info: object) -> None:
        self.reader_task.cancel()
        with suppress(asyncio.CancelledError):
            await self.reader_task

    async def subscribe(self, channel_name: str, subscriber: Subscriber) -> None:
        """Return once Redis has confirmed the subscription, so that no later event is missed."""
        await asyncio.wait_for(self.is_ready.wait(), SUBSCRIBE_TIMEOUT_SECONDS)
        if self.pubsub is None:
            raise RedisError("The hub has no subscription connection")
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
            if self.pubsub:
                with suppress(RedisError):
                    await self.pubsub.unsubscribe(channel)

    async def run_read_loop(self) -> None:
        while True:
            try:
                async with self.redis.pubsub() as pubsub:
                    await self.read_messages(pubsub)
            except Exception:
                logger.warning("The Redis subscription failed; closing sockets so that clients refetch", exc_info=True)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def read_messages(self, pubsub: PubSub) -> None:
        await pubsub.subscribe(self.permanent_channel)
        try:
            while True:
                message = await pubsub.get_message(timeout=None)
                if message is None:
                    continue
                if message["channel"] == self.permanent_channel:
                    # Confirmed once per connection, so also when the client library has reconnected by itself.
                    self.report_event_loss()
                    self.pubsub = pubsub
                    self.is_ready.set()
                else:
                    self.dispatch_message(message["type"], message["channel"], message["data"])
        finally:
            self.pubsub = None
            self.is_ready.clear()
            self.report_event_loss()

    def report_event_loss(self) -> None:
        for subscriber in set().union(*self.subscribers.values()):
            subscriber.handle_event_loss()
        self.confirmations.clear()

    def dispatch_message(self, message_type: str, channel: str, data: str) -> None:
        if message_type == "message":
            for subscriber in self.subscribers.get(channel, ()):
                subscriber.receive_event(data)
        elif message_type == "subscribe" and channel in self.confirmations:
            self.confirmations[channel].set()
