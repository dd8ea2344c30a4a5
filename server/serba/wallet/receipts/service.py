from uuid import UUID

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.wallet.models import TransactionSource, WalletTransaction
from serba.wallet.qr.models import QrPayment
from serba.wallet.receipts.schemas import PaymentReceipt, QrPaymentDetails
from serba.wallet.service import get_transaction, serialize_transaction
from serba.wallet.withdrawals.models import Withdrawal
from serba.wallet.withdrawals.schemas import BankAccountResponse


def serialize_receipt(transaction: WalletTransaction, source: QrPayment | Withdrawal | None = None) -> PaymentReceipt:
    """`source` is the row that `transaction.ref_id` identifies, if a receipt shows details of it."""
    return PaymentReceipt(
        **dict(serialize_transaction(transaction)),
        qr_payment=QrPaymentDetails.model_validate(source) if isinstance(source, QrPayment) else None,
        bank_account=BankAccountResponse.model_validate(source) if isinstance(source, Withdrawal) else None,
    )


async def get_receipt(uow: UnitOfWork, *, user_id: UUID, transaction_id: UUID) -> PaymentReceipt:
    transaction = await get_transaction(uow, user_id=user_id, transaction_id=transaction_id)
    match transaction.source:
        case TransactionSource.QR_PAYMENT:
            return serialize_receipt(transaction, await uow.session.get_one(QrPayment, transaction.ref_id))
        case TransactionSource.WITHDRAWAL:
            return serialize_receipt(transaction, await uow.session.get_one(Withdrawal, transaction.ref_id))
    return serialize_receipt(transaction)
