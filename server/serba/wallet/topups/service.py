from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update

from serba.infrastructure.database import with_row_lock
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType, UserAccount
from serba.ledger.service import Line, lock_account
from serba.notifications.models import NotificationChannel
from serba.notifications.service import NotificationTemplate, format_rupiah, queue_notification
from serba.providers.payment_gateway import ChargeRequest, ChargeStatus
from serba.wallet.balance_cap import BALANCE_CAP, calculate_receivable_amount
from serba.wallet.errors import BalanceCapExceededError, TopupAmountMismatchError, TopupBelowMinimumError
from serba.wallet.freeze import require_no_deletion_request
from serba.wallet.models import TransactionSource, TransactionStatus, TransactionType, WalletTransaction
from serba.wallet.postings import TransactionDetails, add_transaction, post_lines
from serba.wallet.topups.models import CHANNELS_BY_METHOD, Topup
from serba.wallet.topups.schemas import TopupInstructions, TopupOptions, TopupRequest, TopupResponse

MIN_TOPUP_AMOUNT = 10_000
TOPUP_LIFETIME = timedelta(hours=24)
STATUS_CHECK_INTERVAL = timedelta(minutes=5)
TOPUP_CREDITED = NotificationTemplate(
    NotificationChannel.WALLET,
    screen="TopUpStatus",
    indonesian=("Isi saldo berhasil", "{amount} sudah masuk ke saldomu."),
    english=("Top-up complete", "{amount} was added to your balance."),
)


def serialize_topup(topup: Topup, now: datetime) -> TopupResponse:
    return TopupResponse(
        id=topup.id,
        amount=topup.amount,
        method=topup.method,
        status=topup.status,
        is_expired=topup.status != TransactionStatus.SUCCESS and now >= topup.expires_at,
        instructions=TopupInstructions.model_validate(topup),
        created_at=topup.created_at,
    )


async def get_topup_options(uow: UnitOfWork, user_id: UUID) -> TopupOptions:
    max_amount = await calculate_receivable_amount(uow, await uow.session.get_one(UserAccount, user_id))
    return TopupOptions(min_amount=MIN_TOPUP_AMOUNT, max_amount=max_amount, channels_by_method=CHANNELS_BY_METHOD)


async def get_topup(uow: UnitOfWork, *, user_id: UUID, topup_id: UUID) -> Topup:
    topup = await uow.session.get(Topup, topup_id)
    if topup is None or topup.user_id != user_id:
        raise NotFoundError(resource="topup")
    return topup


async def request_charge(uow: UnitOfWork, *, user_id: UUID, request: TopupRequest) -> Topup:
    """Return an unsaved top-up. If the request is then refused or repeated, its payment code is never sent."""
    if request.amount < MIN_TOPUP_AMOUNT:
        raise TopupBelowMinimumError(amount=request.amount, min_amount=MIN_TOPUP_AMOUNT)
    now = uow.now
    topup = Topup(
        id=uuid4(),
        user_id=user_id,
        amount=request.amount,
        method=request.method,
        channel=request.channel or CHANNELS_BY_METHOD[request.method][0],
        status=TransactionStatus.PENDING,
        created_at=now,
        expires_at=now + TOPUP_LIFETIME,
        next_check_at=now + STATUS_CHECK_INTERVAL,
    )
    await uow.release_connection()
    charge = await uow.providers.payment_gateway.create_charge(
        ChargeRequest(
            reference=topup.id,
            amount=topup.amount,
            method=topup.method,
            channel=topup.channel,
            expires_at=topup.expires_at,
        )
    )
    topup.payment_code = charge.payment_code
    return topup


async def record_topup(uow: UnitOfWork, topup: Topup) -> None:
    available_amount = await calculate_receivable_amount(uow, await lock_account(uow, topup.user_id))
    await require_no_deletion_request(uow, topup.user_id)
    if topup.amount > available_amount:
        raise BalanceCapExceededError(available_amount=available_amount, balance_cap=BALANCE_CAP)

    uow.session.add(topup)
    details = TransactionDetails(TransactionType.TOPUP, TransactionSource.TOPUP, topup.id, variant=topup.channel)
    add_transaction(uow, topup.user_id, topup.amount, details, TransactionStatus.PENDING)


async def set_topup_status(uow: UnitOfWork, topup: Topup, status: TransactionStatus) -> None:
    topup.status = status
    await uow.session.execute(
        update(WalletTransaction).where(WalletTransaction.ref_id == topup.id).values(status=status)
    )


async def apply_charge_status(uow: UnitOfWork, charge: ChargeStatus) -> None:
    """Credit a confirmed top-up once, also after its expiry or failure. A success is never overwritten."""
    topup = await uow.session.scalar(with_row_lock(select(Topup).where(Topup.id == charge.reference)))
    if topup is None:
        raise NotFoundError(resource="topup")
    if topup.status == TransactionStatus.SUCCESS or charge.status == "pending":
        return
    if charge.status == "failed":
        await set_topup_status(uow, topup, TransactionStatus.FAILED)
        return
    if charge.amount != topup.amount:
        raise TopupAmountMismatchError(paid_amount=charge.amount, amount=topup.amount)

    await set_topup_status(uow, topup, TransactionStatus.SUCCESS)
    lines = [Line(AccountType.GATEWAY, -topup.amount), Line(AccountType.BALANCE, topup.amount, topup.user_id)]
    await post_lines(uow, f"topup:{topup.id}", lines)
    queue_notification(
        uow, topup.user_id, TOPUP_CREDITED, screen_params={"topupId": str(topup.id)}, amount=format_rupiah(topup.amount)
    )
