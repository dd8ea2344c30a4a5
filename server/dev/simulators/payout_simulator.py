"""Completes each withdrawal after a few seconds. Account numbers that end in 9999 fail, and 8888 stay pending."""

import asyncio
from datetime import timedelta
from typing import Literal

from sqlalchemy import select

from dev.providers.webhooks import post_webhook
from dev.resources import DevResources
from serba.providers.payment_gateway import PayoutStatus
from serba.wallet.models import TransactionStatus
from serba.wallet.withdrawals.models import Withdrawal

PAYOUT_DELAY = timedelta(seconds=6)
POLL_INTERVAL_SECONDS = 1


async def finish_payout(resources: DevResources, withdrawal: Withdrawal, status: Literal["success", "failed"]) -> None:
    payout = PayoutStatus(reference=withdrawal.id, status=status, amount=withdrawal.amount)
    resources.providers.payment_gateway.record_payout_status(payout)
    (await post_webhook(resources.api_client, "/webhooks/gateway/payouts", payout)).raise_for_status()


async def run_simulator(resources: DevResources) -> None:
    while True:
        statement = select(Withdrawal).where(
            Withdrawal.status == TransactionStatus.PENDING,
            Withdrawal.created_at <= resources.clock.now() - PAYOUT_DELAY,
            ~Withdrawal.account_number.endswith("8888"),
        )
        async with resources.create_session() as session:
            withdrawals = list(await session.scalars(statement))
        for withdrawal in withdrawals:
            status: Literal["success", "failed"] = "failed" if withdrawal.account_number.endswith("9999") else "success"
            await finish_payout(resources, withdrawal, status)
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
