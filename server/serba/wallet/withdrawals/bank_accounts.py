from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select

from serba.infrastructure.rate_limits import RateLimit, consume_rate_limit
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.providers.payment_gateway import BankAccountReference
from serba.users.models import User
from serba.wallet.models import TransactionStatus
from serba.wallet.withdrawals.errors import BankAccountNotFoundError
from serba.wallet.withdrawals.models import Withdrawal
from serba.wallet.withdrawals.schemas import BankAccountInquiry, BankAccountRequest, BankAccountResponse

INQUIRY_LIMIT = RateLimit("bank_account_inquiries", max_count=20, window=timedelta(hours=1))
MAX_RECENT_ACCOUNTS = 3

ACCOUNT_COLUMNS = (Withdrawal.bank, Withdrawal.account_number, Withdrawal.holder_name)
RECENT_ACCOUNTS = (
    select(*ACCOUNT_COLUMNS)
    .where(Withdrawal.user_id == bindparam("user_id"), Withdrawal.status != TransactionStatus.FAILED)
    .group_by(*ACCOUNT_COLUMNS)
    .order_by(func.max(Withdrawal.created_at).desc())
    .limit(MAX_RECENT_ACCOUNTS)
)


def is_same_name(first_name: str, second_name: str) -> bool:
    return first_name.casefold().split() == second_name.casefold().split()


async def inquire_bank_account(uow: UnitOfWork, *, user: User, request: BankAccountRequest) -> BankAccountInquiry:
    await uow.release_connection()
    await consume_rate_limit(uow.resources, INQUIRY_LIMIT, user.id)
    holder = await uow.providers.payment_gateway.get_account_holder(
        BankAccountReference(bank=request.bank, account_number=request.account_number)
    )
    if not holder.name:
        raise BankAccountNotFoundError(bank=request.bank)
    return BankAccountInquiry(
        bank=request.bank,
        account_number=request.account_number,
        holder_name=holder.name,
        is_own_name=is_same_name(holder.name, user.name),
    )


async def list_recent_accounts(uow: UnitOfWork, user_id: UUID) -> list[BankAccountResponse]:
    rows = await uow.session.execute(RECENT_ACCOUNTS, {"user_id": user_id})
    return [BankAccountResponse.model_validate(row) for row in rows]
