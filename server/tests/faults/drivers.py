"""A driver who takes offers from the socket, and sometimes declines, cancels or breaks down."""

import asyncio
from datetime import UTC, datetime

from websockets.exceptions import WebSocketException

from tests.faults.network import RETRY_DELAY_SECONDS, open_authenticated_socket
from tests.geo.grid_map import PICKUP

LOCATION_INTERVAL_SECONDS = 3
DECLINE_RATE = 0.1
CANCELLATION_RATE = 0.05
BREAKDOWN_RATE = 0.01


class DriverClient:
    def __init__(self, network, user, random):
        self.network = network
        self.user = user
        self.random = random

    async def send(self, method, path, body=None):
        return await self.network.send_as(self.user, method, f"/driver{path}", body)

    async def run(self):
        position = {"lat": PICKUP.lat, "lng": PICKUP.lng}
        availability = {"online": True, "vehicle": "motorcycle", "services": ["ride", "food"], **position}
        (await self.send("PUT", "/availability", availability)).raise_for_status()
        while True:
            try:
                async with open_authenticated_socket(self.network.choose_api_url(), self.user) as socket:
                    await self.refetch_state()
                    while True:
                        await socket.send_message("driver:location", position | {"recordedAt": str(datetime.now(UTC))})
                        await self.handle_next_offer(socket)
            except (OSError, WebSocketException):
                self.network.counts["socket failures"] += 1
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def refetch_state(self):
        if job := (await self.send("GET", "")).json()["activeJob"]:
            await self.perform_job(job)
        elif offer := (await self.send("GET", "/offer")).json()["offer"]:
            await self.answer_offer(offer)

    async def handle_next_offer(self, socket):
        try:
            offer = await asyncio.wait_for(socket.receive_event("order:offer"), LOCATION_INTERVAL_SECONDS)
        except TimeoutError:
            await self.refetch_state()
        else:
            self.network.counts["socket offers"] += 1
            await self.answer_offer(offer)

    async def answer_offer(self, offer):
        answer = "decline" if self.random.random() < DECLINE_RATE else "accept"
        response = await self.send("POST", f"/offers/{offer['id']}/{answer}")
        if response.status_code == 200:
            await self.perform_job(response.json())

    def choose_step(self, order):
        if order["status"] == "accepted" and self.random.random() < CANCELLATION_RATE:
            return "cancel", {"reason": "Ban bocor"}
        if order["status"] == "picked_up" and self.random.random() < BREAKDOWN_RATE:
            return "problem", {"problem": "breakdown"}
        return "status", {"status": order["job"]["nextStatus"], "overrideReason": "GPS tidak akurat"}

    async def perform_job(self, order):
        while order["job"]["isActive"] and order["job"]["nextStatus"]:
            action, body = self.choose_step(order)
            response = await self.send("POST", f"/orders/{order['id']}/{action}", body)
            if response.status_code != 200:
                return
            order = response.json()
