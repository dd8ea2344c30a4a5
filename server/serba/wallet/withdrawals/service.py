import logging
from uuid import UUID, uuid4

from sqlalchemy import select, update

from serba.infrastructure.database import with_row_lock
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import Line
from serba.notifications.models import NotificationChannel
from serba.notifications.service import NotificationTemplate, format_rupiah, queue_notification
from serba.providers.payment_gateway import PayoutStatus
from serba.users.models import User
from serba.wallet.holds import capture_hold, get_open_hold, record_hold, release_hold
from serba.wallet.limits import require_transferable_amount
from serba.wallet.models import TransactionSource, TransactionStatus, TransactionType
from serba.wallet.postings import TransactionDetails
from serba.wallet.withdrawals.bank_accounts import is_same_name
from serba.wallet.withdrawals.errors import HolderNameMismatchError, PayoutAmountMismatchError
from serba.wallet.withdrawals.models import Withdrawal
from serba.wallet.withdrawals.schemas import BankAccountInquiry, WithdrawalRequest

logger = logging.getLogger(__name__)

RESULT_NOTIFICATIONS = {
    TransactionStatus.SUCCESS: NotificationTemplate(
        NotificationChannel.WALLET,
        screen="PaymentReceipt",
        indonesian=("Tarik saldo berhasil", "{amount} sudah dikirim ke rekening tujuan."),
        english=("Withdrawal complete", "{amount} was sent to the bank account."),
    ),
    TransactionStatus.FAILED: NotificationTemplate(
        NotificationChannel.WALLET,
        screen="PaymentReceipt",
        indonesian=("Tarik saldo gagal", "{amount} sudah kembali ke saldomu."),
        english=("Withdrawal failed", "{amount} is back in your balance."),
    ),
}


async def create_withdrawal(
    uow: UnitOfWork, *, user: User, account: BankAccountInquiry, request: WithdrawalRequest
) -> Withdrawal:
    """Hold the amount. A periodic task calls the gateway, so no money leaves before the hold is committed."""
    if not is_same_name(account.holder_name, request.holder_name):
        raise HolderNameMismatchError()
    await require_transferable_amount(uow, user.id, request.amount)

    details = TransactionDetails(
        TransactionType.WITHDRAWAL, TransactionSource.WITHDRAWAL, ref_id=uuid4(), variant=account.bank
    )
    hold = await record_hold(uow, user_id=user.id, amount=request.amount, details=details)
    withdrawal = Withdrawal(
        id=details.ref_id,
        created_at=uow.now,
        user_id=user.id,
        hold=hold,
        amount=request.amount,
        bank=account.bank,
        account_number=account.account_number,
        holder_name=account.holder_name,
        status=TransactionStatus.PENDING,
        next_check_at=uow.now,
    )
    uow.session.add(withdrawal)
    return withdrawal


async def resolve_withdrawal(uow: UnitOfWork, withdrawal: Withdrawal, status: TransactionStatus) -> None:
    hold = await get_open_hold(uow, withdrawal.hold_id)
    if status == TransactionStatus.SUCCESS:
        await capture_hold(uow, hold, lines=[Line(AccountType.PAYOUTS, hold.amount)])
    else:
        await release_hold(uow, hold)
    withdrawal.status = status
    queue_notification(
        uow,
        withdrawal.user_id,
        RESULT_NOTIFICATIONS[status],
        screen_params={"transactionId": str(hold.id)},
        amount=format_rupiah(withdrawal.amount),
    )


async def apply_payout_status(uow: UnitOfWork, payout: PayoutStatus) -> None:
    """Resolve a withdrawal once. Only a definite failure returns the money."""
    withdrawal = await uow.session.scalar(with_row_lock(select(Withdrawal).where(Withdrawal.id == payout.reference)))
    if withdrawal is None:
        raise NotFoundError(resource="withdrawal")
    if payout.status not in ("success", "failed") or payout.status == withdrawal.status:
        return
    if withdrawal.status != TransactionStatus.PENDING:
        withdrawal.has_conflicting_result = True
        logger.error(
            "withdrawal_id=%s is %s, but the gateway reports %s", withdrawal.id, withdrawal.status, payout.status
        )
        return
    if payout.status == "success" and payout.amount != withdrawal.amount:
        raise PayoutAmountMismatchError(paid_amount=payout.amount, amount=withdrawal.amount)
    await resolve_withdrawal(uow, withdrawal, TransactionStatus(payout.status))


async def close_withdrawal_conflict(uow: UnitOfWork, withdrawal_id: UUID) -> None:
    """Record that an operator has reconciled a conflicting result with the gateway."""
    await uow.session.execute(update(Withdrawal).filter_by(id=withdrawal_id).values(has_conflicting_result=False))
