"""One simulated driver, from going online to the end of one job. It acts only through the public API and socket."""

import asyncio
import json
import math
from contextlib import suppress
from typing import Any
from uuid import UUID, uuid4

import httpx
import polyline
from shapely import LineString
from websockets.asyncio.client import ClientConnection, connect

from dev.resources import DevResources
from serba.drivers.models import SERVICES_BY_VEHICLE
from serba.geo.schemas import Coordinates, Vehicle
from serba.orders.models import Order

STEP_SECONDS = 1
OFFER_WAIT_STEPS = 8
ACCEPT_DELAY_SECONDS = 2
STOP_WAIT_STEPS = 5
MAX_FOOD_WAIT_STEPS = 30
# Faster than real traffic, so that a whole order takes about 80 seconds.
MAX_LEG_STEPS = {"pickup": 20, "dropoff": 40}
MIN_STEP_METERS = 30
REPLY_DELAY_SECONDS = 2
REPLIES_BY_STATUS = {
    "accepted": "Siap, Kak. Saya sedang menuju lokasi.",
    "arrived_pickup": "Baik, Kak. Saya sudah di lokasi, ya.",
    "picked_up": "Baik, Kak. Sebentar lagi sampai.",
    "delivered": "Terima kasih, Kak.",
}

type Json = dict[str, Any]


class DriverShift:
    def __init__(self, resources: DevResources, token: str) -> None:
        self.resources = resources
        self.token = token
        self.position = Coordinates(lat=0, lng=0)
        self.heading: float | None = None
        self.offer: Json | None = None
        self.order: Json | None = None

    async def call_api(self, method: str, path: str, body: Json | None = None) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.token}"}
        return await self.resources.api_client.request(method, path, json=body, headers=headers)

    async def run_shift(self, vehicle: Vehicle, start: Coordinates) -> None:
        """Resume the active job, or go online at `start` and do the first job offered."""
        self.position = start
        socket_url = f"{self.resources.settings.local_url.replace('http', 'ws', 1)}/ws"
        try:
            async with connect(socket_url, proxy=None) as self.socket, asyncio.TaskGroup() as task_group:
                await self.socket.send(json.dumps({"type": "auth", "data": {"token": self.token}}))
                await self.socket.recv()
                reader = task_group.create_task(self.read_events(self.socket, task_group))
                await self.go_online(vehicle)
                await self.accept_first_offer()
                while self.order and self.order["job"]["isActive"]:
                    await self.advance_job(self.order)
                reader.cancel()
        except asyncio.CancelledError:
            with suppress(httpx.TransportError):
                await self.end_active_job()
            raise
        finally:
            with suppress(httpx.TransportError):
                await self.call_api("PUT", "/driver/availability", {"online": False})

    async def end_active_job(self) -> None:
        """A job prevents going offline, so a stopped driver cancels it or, after the pickup, completes it."""
        while order := (await self.call_api("GET", "/driver")).json().get("activeJob"):
            if order["job"]["canCancel"]:
                body = {"reason": "Simulasi dihentikan."}
                response = await self.call_api("POST", f"/driver/orders/{order['id']}/cancel", body)
            else:
                response = await self.set_next_status(order)
            if not response.is_success:
                return

    async def read_events(self, socket: ClientConnection, task_group: asyncio.TaskGroup) -> None:
        async for message in socket:
            event = json.loads(message)
            if event["type"] == "order:offer":
                self.offer = event["data"]
            elif event["type"] == "order:status":
                self.order = event["data"]
            elif event["type"] == "order:unassigned":
                self.order = None
            elif event["type"] == "chat:message":
                task_group.create_task(self.answer_message(event["data"]))

    async def answer_message(self, message: Json) -> None:
        # The socket also delivers the driver's own messages.
        if self.order is None or message["senderId"] != self.order["userId"]:
            return
        path = f"/orders/{message['orderId']}/messages"
        await self.call_api("POST", f"{path}/read")
        await asyncio.sleep(REPLY_DELAY_SECONDS)
        if self.order and (text := REPLIES_BY_STATUS.get(self.order["status"])):
            await self.call_api("POST", path, {"clientId": str(uuid4()), "text": text})

    async def go_online(self, vehicle: Vehicle) -> None:
        body = {"online": True, "vehicle": vehicle, "services": SERVICES_BY_VEHICLE[vehicle], **dict(self.position)}
        self.order = (await self.call_api("PUT", "/driver/availability", body)).raise_for_status().json()["activeJob"]

    async def report_position(self) -> None:
        data = {**dict(self.position), "heading": self.heading, "recordedAt": self.resources.clock.now().isoformat()}
        await self.socket.send(json.dumps({"type": "driver:location", "data": data}))
        await asyncio.sleep(STEP_SECONDS)

    async def accept_first_offer(self) -> None:
        for _ in range(OFFER_WAIT_STEPS):
            if self.order:
                return
            if self.offer:
                await asyncio.sleep(ACCEPT_DELAY_SECONDS)
                response = await self.call_api("POST", f"/driver/offers/{self.offer['id']}/accept")
                self.order = response.json() if response.is_success else None
                return
            await self.report_position()

    def is_job_unchanged(self, order: Json) -> bool:
        if self.order is None or not self.order["job"]["isActive"]:
            return False
        return bool(self.order["dropoff"] == order["dropoff"])

    async def drive_to_next_stop(self, order: Json) -> None:
        response = await self.call_api("GET", f"/orders/{order['id']}/route")
        if not response.is_success:
            await self.report_position()
            return
        route = response.json()
        line = LineString(polyline.decode(route["polyline"], geojson=True))
        step_count = min(MAX_LEG_STEPS[route["stop"]], route["distanceMeters"] // MIN_STEP_METERS + 1)
        for step_index in range(1, step_count + 1):
            if not self.is_job_unchanged(order):
                return
            point = line.interpolate(step_index / step_count, normalized=True)
            self.heading = math.degrees(math.atan2(point.x - self.position.lng, point.y - self.position.lat)) % 360
            self.position = Coordinates(lat=point.y, lng=point.x)
            await self.report_position()

    async def wait_at_stop(self) -> None:
        for step_index in range(MAX_FOOD_WAIT_STEPS):
            is_cooking = (
                self.order
                and self.order["status"] == "arrived_pickup"
                and (self.order["restaurantStatus"] == "confirmed")
            )
            if step_index >= STOP_WAIT_STEPS and not is_cooking:
                return
            await self.report_position()

    async def read_handover_code(self, order: Json) -> str | None:
        """Stands in for the customer, who tells the driver the code."""
        async with self.resources.create_session() as session:
            return (await session.get_one(Order, UUID(order["id"]))).handover_code

    async def set_next_status(self, order: Json) -> httpx.Response:
        body = {"status": order["job"]["nextStatus"], "overrideReason": "Jalan berakhir sebelum titik tujuan."}
        if order["handover"] and order["handover"]["isDue"]:
            body["handoverCode"] = await self.read_handover_code(order)
        return await self.call_api("POST", f"/driver/orders/{order['id']}/status", body)

    async def advance_job(self, order: Json) -> None:
        if order["status"] in ("accepted", "picked_up"):
            await self.drive_to_next_stop(order)
        else:
            await self.wait_at_stop()
        if self.is_job_unchanged(order):
            await self.set_next_status(order)
            response = await self.call_api("GET", f"/orders/{order['id']}")
            self.order = response.json() if response.is_success else None
