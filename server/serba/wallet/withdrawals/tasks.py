import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from serba.infrastructure.database import with_row_lock
from serba.infrastructure.periodic import PeriodicTask, Queue, process_due_rows
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.providers.errors import ProviderError
from serba.providers.payment_gateway import PaymentGateway, PayoutRequest, PayoutStatus
from serba.wallet.models import TransactionStatus
from serba.wallet.withdrawals.errors import PayoutAmountMismatchError
from serba.wallet.withdrawals.models import Withdrawal
from serba.wallet.withdrawals.service import apply_payout_status

logger = logging.getLogger(__name__)

STATUS_CHECK_INTERVAL = timedelta(minutes=1)


async def ensure_payout(gateway: PaymentGateway, withdrawal: Withdrawal) -> PayoutStatus:
    """Send the payout unless the gateway has it, which it may after a call that timed out."""
    payout = await gateway.get_payout_status(withdrawal.id)
    if payout.status != "not_received":
        return payout
    return await gateway.create_payout(
        PayoutRequest(
            reference=withdrawal.id,
            amount=withdrawal.amount,
            bank=withdrawal.bank,
            account_number=withdrawal.account_number,
            holder_name=withdrawal.holder_name,
        )
    )


async def process_withdrawal(uow: UnitOfWork, withdrawal_id: UUID) -> None:
    statement = select(Withdrawal).where(
        Withdrawal.id == withdrawal_id,
        Withdrawal.status == TransactionStatus.PENDING,
        Withdrawal.next_check_at <= uow.now,
    )
    withdrawal = await uow.session.scalar(with_row_lock(statement, skip_locked=True))
    if withdrawal is None:
        return
    withdrawal.next_check_at = uow.now + STATUS_CHECK_INTERVAL
    try:
        await apply_payout_status(uow, await ensure_payout(uow.providers.payment_gateway, withdrawal))
    except (ProviderError, PayoutAmountMismatchError) as error:
        logger.warning("Payout of withdrawal_id=%s stays pending: %s", withdrawal.id, error)


async def process_withdrawals(resources: Resources) -> None:
    """Send new withdrawals to the gateway, and ask about pending ones in case a webhook was lost."""
    due_ids = select(Withdrawal.id).where(
        Withdrawal.status == TransactionStatus.PENDING, Withdrawal.next_check_at <= resources.clock.now()
    )
    await process_due_rows(resources, due_ids.order_by(Withdrawal.next_check_at), process_withdrawal)


PERIODIC_TASKS = [PeriodicTask(process_withdrawals, interval_seconds=2, queue=Queue.PROVIDERS)]
