import asyncio
import logging
from datetime import timedelta

from sqlalchemy import delete, select

from serba.bills.biller_requests import process_payment
from serba.bills.models import BillInquiry, BillPayment, BillPaymentStatus
from serba.bills.products import import_products
from serba.infrastructure.periodic import PeriodicTask, Queue
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import open_unit_of_work

logger = logging.getLogger(__name__)

CONCURRENT_CHECK_COUNT = 50
# An expired inquiry is kept this long so that paying it reports the expiry.
EXPIRED_INQUIRY_RETENTION = timedelta(days=1)


async def check_pending_payments(resources: Resources) -> None:
    """Check concurrently, so that a slow biller delays the queue by one timeout and not by one per payment."""
    statement = (
        select(BillPayment.id)
        .where(BillPayment.status == BillPaymentStatus.PENDING, BillPayment.next_check_at <= resources.clock.now())
        .order_by(BillPayment.next_check_at)
        .limit(CONCURRENT_CHECK_COUNT)
    )
    async with resources.create_read_session() as session:
        payment_ids = list(await session.scalars(statement))
    checks = [process_payment(resources, payment_id) for payment_id in payment_ids]
    for payment_id, error in zip(payment_ids, await asyncio.gather(*checks, return_exceptions=True), strict=True):
        if error:
            logger.error("The check of payment_id=%s failed", payment_id, exc_info=error)


async def refresh_products(resources: Resources) -> None:
    async with open_unit_of_work(resources) as uow:
        await import_products(uow)


async def delete_expired_inquiries(resources: Resources) -> None:
    async with open_unit_of_work(resources) as uow:
        await uow.session.execute(
            delete(BillInquiry).where(BillInquiry.expires_at < uow.now - EXPIRED_INQUIRY_RETENTION)
        )


PERIODIC_TASKS = [
    PeriodicTask(check_pending_payments, interval_seconds=2, queue=Queue.PROVIDERS),
    PeriodicTask(refresh_products, interval_seconds=300, queue=Queue.PROVIDERS),
    PeriodicTask(delete_expired_inquiries, interval_seconds=3600, queue=Queue.DEADLINES),
]
