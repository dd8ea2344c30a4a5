"""Sends committed payments to the biller and asks for their status. No transaction stays open during a call."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from serba.bills.models import BillPayment, BillPaymentStatus
from serba.bills.settlement import STATUSES_BY_RESULT, apply_payment_result
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import open_unit_of_work
from serba.providers.biller import Biller, PaymentRequest, PaymentResult
from serba.providers.errors import ProviderError

logger = logging.getLogger(__name__)

# Longer than a status check and a resend together, so that only one process calls the biller about a payment.
LEASE_DURATION = timedelta(seconds=30)
MIN_CHECK_INTERVAL = timedelta(seconds=3)
MAX_CHECK_INTERVAL = timedelta(minutes=5)


async def lease_due_payment(resources: Resources, payment_id: UUID) -> BillPayment | None:
    now = resources.clock.now()
    statement = (
        update(BillPayment)
        .where(
            BillPayment.id == payment_id,
            BillPayment.status == BillPaymentStatus.PENDING,
            BillPayment.next_check_at <= now,
        )
        .values(next_check_at=now + LEASE_DURATION)
    )
    async with resources.create_session.begin() as session:
        return await session.scalar(statement.returning(BillPayment))


async def schedule_next_check(resources: Resources, payment: BillPayment) -> None:
    """The interval grows with the payment's age."""
    now = resources.clock.now()
    interval = min(max((now - payment.created_at) / 4, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
    async with resources.create_session.begin() as session:
        await session.execute(
            update(BillPayment).where(BillPayment.id == payment.id).values(next_check_at=now + interval)
        )


async def fetch_result(biller: Biller, payment: BillPayment, *, is_first_attempt: bool) -> PaymentResult:
    result = None if is_first_attempt else await biller.get_payment_status(payment.reference)
    if result is None or result.status == "not_received":
        result = await biller.send_payment(PaymentRequest.model_validate(payment, from_attributes=True))
    if result.reference != payment.reference:
        raise ProviderError("biller", f"reference={payment.reference} got a reply for reference={result.reference}")
    return result


async def process_payment(resources: Resources, payment_id: UUID, *, is_first_attempt: bool = False) -> None:
    """Only a definite result settles the payment; after a timeout or an error it stays pending."""
    payment = await lease_due_payment(resources, payment_id)
    if payment is None:
        return
    try:
        result = await fetch_result(resources.providers.biller, payment, is_first_attempt=is_first_attempt)
    except ProviderError as error:
        logger.warning("The outcome of payment_id=%s is unknown: %s", payment_id, error)
        result = None
    if result and result.status in STATUSES_BY_RESULT:
        async with open_unit_of_work(resources) as uow:
            await apply_payment_result(uow, result)
    else:
        await schedule_next_check(resources, payment)
