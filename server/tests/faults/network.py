"""A client that retries across both API processes, and loses and repeats requests as a mobile network does."""

import asyncio
from collections import Counter
from contextlib import asynccontextmanager, suppress
from random import Random

import httpx
from websockets.asyncio.client import connect

from tests.fixtures.sockets import SocketClient

RETRY_DELAY_SECONDS = 0.2
DROPPED_RESPONSE_RATE = 0.05
DUPLICATED_REQUEST_RATE = 0.05
MAX_DISCONNECT_DELAY_SECONDS = 0.2
EXPECTED_STATUSES = {200, 201, 204, 404, 409, 503}


@asynccontextmanager
async def open_authenticated_socket(api_url, user):
    async with connect(f"{api_url.replace('http', 'ws')}/ws") as connection:
        socket = SocketClient(connection)
        await socket.send_message("auth", {"token": user.token})
        await socket.receive_event("auth:ok")
        yield socket


class UnreliableNetwork:
    def __init__(self, cluster, seed):
        self.http_client = cluster.http_client
        self.api_urls = list(cluster.api_urls.values())
        self.random = Random(seed)
        self.counts = Counter()

    def choose_api_url(self):
        return self.random.choice(self.api_urls)

    async def send_once(self, method, path, options):
        """Return None when the outcome is unknown."""
        self.counts["requests"] += 1
        try:
            response = await self.http_client.request(method, self.choose_api_url() + path, **options)
        except httpx.TransportError:
            self.counts["connection failures"] += 1
            return None
        assert response.status_code in EXPECTED_STATUSES, f"{method} {path}: {response.text}"
        if response.is_server_error:
            self.counts[f"status {response.status_code}"] += 1
            return None
        return response

    async def send_until_answered(self, method, path, options):
        while (response := await self.send_once(method, path, options)) is None:  # noqa: ASYNC110 (a retry delay)
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        return response

    async def send_request(self, method, path, **options):
        """Return a definite response; of a duplicated request, the successful one."""
        if self.random.random() < DROPPED_RESPONSE_RATE:
            self.counts["dropped responses"] += 1
            with suppress(TimeoutError):
                async with asyncio.timeout(self.random.uniform(0, MAX_DISCONNECT_DELAY_SECONDS)):
                    await self.send_once(method, path, options)
        copy_count = 2 if self.random.random() < DUPLICATED_REQUEST_RATE else 1
        self.counts["duplicated requests"] += copy_count - 1
        responses = await asyncio.gather(*(self.send_until_answered(method, path, options) for _ in range(copy_count)))
        return min(responses, key=lambda response: response.status_code)

    async def send_as(self, user, method, path, body=None, idempotency_key=None):
        headers = {"Authorization": f"Bearer {user.token}"}
        if idempotency_key:
            headers["Idempotency-Key"] = idempotency_key
        return await self.send_request(method, path, json=body, headers=headers)
