from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.pagination import Page, PagedQuery, PageRequest
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import UserAccount
from serba.wallet.freeze import get_frozen_seconds, get_payout_block_seconds
from serba.wallet.models import QR_TRANSFER_VARIANT, TransactionType, WalletSecurity, WalletTransaction
from serba.wallet.schemas import TransactionResponse, WalletResponse, WalletTotals

WALLET_BY_USER = (
    select(UserAccount, WalletSecurity)
    .outerjoin(WalletSecurity, WalletSecurity.user_id == UserAccount.user_id)
    .where(UserAccount.user_id == bindparam("user_id"))
)
USER_TRANSACTIONS = (
    select(WalletTransaction)
    .options(joinedload(WalletTransaction.counterparty))
    .where(WalletTransaction.user_id == bindparam("user_id"))
)
OWN_TRANSACTION = USER_TRANSACTIONS.where(WalletTransaction.id == bindparam("id"))
TRANSACTIONS_BY_USER = PagedQuery(USER_TRANSACTIONS, WalletTransaction)
TRANSACTIONS_BY_TYPE = PagedQuery(
    USER_TRANSACTIONS.where(WalletTransaction.type.in_(bindparam("types"))), WalletTransaction
)


async def get_wallet(uow: UnitOfWork, user_id: UUID) -> WalletResponse:
    account, security = (await uow.session.execute(WALLET_BY_USER, {"user_id": user_id})).one()
    is_frozen_by_operator = security is not None and security.is_frozen_by_operator
    frozen_seconds = get_frozen_seconds(security, uow.now)
    return WalletResponse(
        **dict(WalletTotals.model_validate(account)),
        status="frozen" if is_frozen_by_operator or frozen_seconds else "active",
        frozen_for_seconds=None if is_frozen_by_operator else frozen_seconds or None,
        payouts_blocked_for_seconds=get_payout_block_seconds(security, uow.now) or None,
    )


def serialize_transaction(transaction: WalletTransaction) -> TransactionResponse:
    response = TransactionResponse.model_validate(transaction)
    if transaction.counterparty:
        response.counterparty_name = transaction.counterparty.name or None
        if transaction.variant != QR_TRANSFER_VARIANT:
            response.counterparty_phone = transaction.counterparty.phone
    return response


async def list_transactions(
    uow: UnitOfWork, *, user_id: UUID, types: list[TransactionType] | None, page: PageRequest
) -> Page[TransactionResponse]:
    query = TRANSACTIONS_BY_TYPE if types else TRANSACTIONS_BY_USER
    transactions, next_cursor = await query.fetch_page(uow.session, page, user_id=user_id, types=types)
    return Page(items=[serialize_transaction(transaction) for transaction in transactions], next_cursor=next_cursor)


async def get_transaction(uow: UnitOfWork, *, user_id: UUID, transaction_id: UUID) -> WalletTransaction:
    transaction = await uow.session.scalar(OWN_TRANSACTION, {"id": transaction_id, "user_id": user_id})
    if transaction is None:
        raise NotFoundError(resource="transaction")
    return transaction
