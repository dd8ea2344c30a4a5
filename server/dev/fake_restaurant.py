"""Calls the real partner API as a restaurant's console would."""

from typing import Literal
from uuid import UUID

import httpx

from dev.resources import DevResources
from serba.infrastructure.hashing import compute_keyed_hash
from serba.infrastructure.unit_of_work import open_unit_of_work
from serba.partner.keys import store_partner_key

type RestaurantAnswer = Literal["confirmed", "ready", "rejected"]

ACTIONS_BY_ANSWER = {"confirmed": "confirm", "ready": "ready", "rejected": "reject"}
DEFAULT_REJECTION_REASON = "Bahan sedang habis"


async def call_partner_api(
    resources: DevResources, restaurant_id: UUID, method: str, path: str, body: object
) -> httpx.Response:
    key = compute_keyed_hash(resources.settings, f"fake_restaurant:{restaurant_id}")
    async with open_unit_of_work(resources) as uow:
        await store_partner_key(uow, restaurant_id, key)
    return await resources.api_client.request(
        method, f"/partner{path}", json=body, headers={"Authorization": f"Bearer {key}"}
    )


async def answer_order(
    resources: DevResources,
    *,
    restaurant_id: UUID,
    order_id: UUID,
    answer: RestaurantAnswer,
    reason: str = DEFAULT_REJECTION_REASON,
) -> httpx.Response:
    body = {"reason": reason} if answer == "rejected" else None
    path = f"/orders/{order_id}/{ACTIONS_BY_ANSWER[answer]}"
    return await call_partner_api(resources, restaurant_id, "POST", path, body)
