"""Sends the SMS outbox. Delivery is at least once."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from serba.infrastructure.database import with_row_lock
from serba.infrastructure.periodic import PeriodicTask, Queue, process_due_rows
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.notifications.sms_models import PendingSms
from serba.providers.errors import ProviderError
from serba.providers.sms import SmsMessage

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(seconds=15)
SMS_LIFETIME = timedelta(hours=2)


async def send_pending_sms(uow: UnitOfWork, sms_id: UUID) -> None:
    statement = select(PendingSms).where(PendingSms.id == sms_id, PendingSms.next_attempt_at <= uow.now)
    sms = await uow.session.scalar(with_row_lock(statement, skip_locked=True))
    if sms is None:
        return
    if uow.now >= sms.created_at + SMS_LIFETIME:
        logger.error("sms_id=%s expired unsent", sms.id)
    else:
        try:
            await uow.providers.sms.send_sms(SmsMessage(phone=sms.phone, text=sms.text))
        except ProviderError as error:
            logger.warning("Sending sms_id=%s failed: %s", sms.id, error)
            sms.next_attempt_at = uow.now + RETRY_DELAY
            return
    await uow.session.delete(sms)


async def send_sms_outbox(resources: Resources) -> None:
    due_ids = select(PendingSms.id).where(PendingSms.next_attempt_at <= resources.clock.now())
    await process_due_rows(resources, due_ids.order_by(PendingSms.next_attempt_at), send_pending_sms)


PERIODIC_TASKS = [PeriodicTask(send_sms_outbox, interval_seconds=1, queue=Queue.PROVIDERS)]
