"""A deletion request from its creation to erasure. The user's wallet lock serializes all of its changes."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select

from serba.auth.sessions import revoke_sessions
from serba.deletion.blockers import list_blockers, match_investigated_user
from serba.deletion.erasure import erase_personal_data, lock_personal_data
from serba.deletion.errors import DeletionBlockedError, ForfeitNotConfirmedError, PartialPayoutError
from serba.deletion.models import DeletionRequest
from serba.deletion.schemas import DeletionStatus
from serba.drivers.models import DriverProfile
from serba.infrastructure.database import with_row_lock
from serba.infrastructure.errors import NotFoundError, UnauthorizedError
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType, UserAccount
from serba.ledger.service import Line, lock_account
from serba.orders.availability import set_driver_offline
from serba.orders.models import JobEarning
from serba.orders.queries import find_active_job
from serba.orders.rules import FEEDBACK_PERIOD
from serba.users.service import lock_user
from serba.wallet.limits import MIN_TRANSFER_AMOUNT
from serba.wallet.models import TransactionSource, TransactionType
from serba.wallet.postings import TransactionDetails, add_transaction, post_lines

GRACE_PERIOD = timedelta(days=14)

ACCOUNT_WITH_DUE_TIME = (
    select(UserAccount, DeletionRequest.due_at)
    .outerjoin(DeletionRequest, DeletionRequest.user_id == UserAccount.user_id)
    .where(UserAccount.user_id == bindparam("user_id"))
)


def get_forfeit_amount(account: UserAccount) -> int:
    return account.balance if account.balance < MIN_TRANSFER_AMOUNT else 0


async def get_deletion_status(uow: UnitOfWork, user_id: UUID) -> DeletionStatus:
    account, due_at = (await uow.session.execute(ACCOUNT_WITH_DUE_TIME, {"user_id": user_id})).one()
    forfeit_amount = get_forfeit_amount(account)
    return DeletionStatus(
        blockers=await list_blockers(uow, user_id, forfeit_amount=forfeit_amount),
        forfeit_amount=forfeit_amount,
        grace_period_days=GRACE_PERIOD.days,
        due_at=due_at,
    )


async def lock_request(uow: UnitOfWork, user_id: UUID) -> DeletionRequest | None:
    await lock_account(uow, user_id)
    return await uow.session.get(DeletionRequest, user_id, populate_existing=True)


async def set_idle_driver_offline(uow: UnitOfWork, user_id: UUID) -> None:
    """The driver lock keeps an offer from being accepted meanwhile. An active job is refused later, as a blocker."""
    profile = await uow.session.scalar(with_row_lock(select(DriverProfile).where(DriverProfile.user_id == user_id)))
    if profile and await find_active_job(uow, user_id) is None:
        await set_driver_offline(uow, profile)


async def request_deletion(uow: UnitOfWork, user_id: UUID, *, confirmed_forfeit_amount: int) -> None:
    """A repeated request keeps the first one's due time."""
    await set_idle_driver_offline(uow, user_id)
    account = await lock_account(uow, user_id)
    forfeit_amount = get_forfeit_amount(account)
    if blockers := await list_blockers(uow, user_id, forfeit_amount=forfeit_amount):
        raise DeletionBlockedError(blocker_types=sorted({blocker.type.value for blocker in blockers}))
    if confirmed_forfeit_amount != forfeit_amount:
        raise ForfeitNotConfirmedError(balance=account.balance)

    now = uow.now
    request = await lock_request(uow, user_id) or DeletionRequest(
        user_id=user_id, created_at=now, due_at=now + GRACE_PERIOD
    )
    request.forfeit_amount = forfeit_amount
    uow.session.add(request)
    (await lock_user(uow, user_id)).deletion_requested_at = request.created_at
    await revoke_sessions(uow, user_id)


async def cancel_deletion(uow: UnitOfWork, user_id: UUID) -> None:
    request = await lock_request(uow, user_id)
    if request is None:
        return
    if request.erased_at:
        raise UnauthorizedError()
    await uow.session.delete(request)
    (await lock_user(uow, user_id)).deletion_requested_at = None


async def end_grace_period(uow: UnitOfWork, user_id: UUID) -> None:
    """Make erasure due now or, for a driver, once the last customer can no longer tip."""
    request = await lock_request(uow, user_id)
    if request is None:
        raise NotFoundError(resource="deletion_request")
    last_job_at = await uow.session.scalar(
        select(func.max(JobEarning.created_at)).where(JobEarning.driver_id == user_id)
    )
    request.due_at = max(uow.now, last_job_at + FEEDBACK_PERIOD) if last_job_at else uow.now


async def debit_remaining_balance(
    uow: UnitOfWork, request: DeletionRequest, to_account: AccountType, details: TransactionDetails
) -> None:
    """Unlike `debit_wallet`, this also debits a wallet that is frozen or awaits deletion."""
    request.forfeit_amount = 0
    if balance := (await lock_account(uow, request.user_id)).balance:
        add_transaction(uow, request.user_id, -balance, details)
        lines = [Line(AccountType.BALANCE, -balance, request.user_id), Line(to_account, balance)]
        await post_lines(uow, f"{details.source}:{details.ref_id}", lines)


async def record_final_payout(uow: UnitOfWork, user_id: UUID, *, amount: int) -> None:
    """Book an operator's bank transfer of the whole balance, so that erasure can continue."""
    request = await lock_request(uow, user_id)
    if request is None:
        raise NotFoundError(resource="deletion_request")
    balance = (await lock_account(uow, user_id)).balance
    if amount != balance:
        raise PartialPayoutError(amount=amount, balance=balance)
    details = TransactionDetails(TransactionType.WITHDRAWAL, TransactionSource.FINAL_PAYOUT, ref_id=uuid4())
    await debit_remaining_balance(uow, request, AccountType.PAYOUTS, details)


async def erase_account(uow: UnitOfWork, user_id: UUID) -> None:
    """Do nothing if the request was cancelled, is not due, or is postponed by money or an investigation."""
    user = await lock_personal_data(uow, user_id)
    request = await lock_request(uow, user_id)
    if request is None or request.erased_at or request.due_at > uow.now:
        return
    if await list_blockers(uow, user_id, forfeit_amount=request.forfeit_amount):
        return
    if await uow.session.scalar(select(match_investigated_user(user_id))):
        return

    details = TransactionDetails(TransactionType.PAYMENT, TransactionSource.BALANCE_FORFEIT, ref_id=user_id)
    await debit_remaining_balance(uow, request, AccountType.REVENUE, details)
    request.erased_at = uow.now
    request.confirmation_email = user.email
    await erase_personal_data(uow, user_id)
