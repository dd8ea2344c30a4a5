import logging
from uuid import UUID

from sqlalchemy import select

from serba.infrastructure.database import with_row_lock
from serba.infrastructure.periodic import PeriodicTask, Queue, process_due_rows
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.providers.errors import ProviderError
from serba.wallet.errors import TopupAmountMismatchError
from serba.wallet.models import TransactionStatus
from serba.wallet.topups.models import Topup
from serba.wallet.topups.service import STATUS_CHECK_INTERVAL, apply_charge_status, set_topup_status

logger = logging.getLogger(__name__)


async def reconcile_topup(uow: UnitOfWork, topup_id: UUID) -> None:
    topup = await uow.session.scalar(with_row_lock(select(Topup).where(Topup.id == topup_id), skip_locked=True))
    if topup is None or topup.status != TransactionStatus.PENDING or topup.next_check_at > uow.now:
        return
    topup.next_check_at = uow.now + STATUS_CHECK_INTERVAL
    try:
        await apply_charge_status(uow, await uow.providers.payment_gateway.get_charge_status(topup.id))
    except (ProviderError, TopupAmountMismatchError) as error:
        logger.warning("Status check of topup_id=%s failed: %s", topup.id, error)
        return
    if topup.status == TransactionStatus.PENDING and uow.now >= topup.expires_at:
        await set_topup_status(uow, topup, TransactionStatus.FAILED)


async def reconcile_topups(resources: Resources) -> None:
    """Ask the gateway about pending top-ups, in case a webhook was lost, and close the expired ones."""
    due_ids = select(Topup.id).where(
        Topup.status == TransactionStatus.PENDING, Topup.next_check_at <= resources.clock.now()
    )
    await process_due_rows(resources, due_ids.order_by(Topup.next_check_at), reconcile_topup)


PERIODIC_TASKS = [PeriodicTask(reconcile_topups, interval_seconds=10, queue=Queue.PROVIDERS)]
