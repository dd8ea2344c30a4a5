"""Pays each top-up a few seconds after its instructions appear."""

import asyncio
from datetime import timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import select

from dev.providers.webhooks import post_webhook
from dev.resources import DevResources
from serba.wallet.models import TransactionStatus
from serba.wallet.topups.models import Topup

PAYMENT_DELAY = timedelta(seconds=6)
POLL_INTERVAL_SECONDS = 1


async def finish_charge(resources: DevResources, topup_id: UUID, status: Literal["success", "failed"]) -> None:
    gateway = resources.providers.payment_gateway
    charge = (await gateway.get_charge_status(topup_id)).model_copy(update={"status": status})
    gateway.record_charge_status(charge)
    (await post_webhook(resources.api_client, "/webhooks/gateway/charges", charge)).raise_for_status()


async def run_simulator(resources: DevResources) -> None:
    while True:
        statement = select(Topup.id).where(
            Topup.status == TransactionStatus.PENDING, Topup.created_at <= resources.clock.now() - PAYMENT_DELAY
        )
        async with resources.create_session() as session:
            topup_ids = list(await session.scalars(statement))
        for topup_id in topup_ids:
            await finish_charge(resources, topup_id, "success")
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
