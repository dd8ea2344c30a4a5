from uuid import UUID

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.wallet.models import TransactionSource, WalletTransaction
from serba.wallet.qr.models import QrPayment
from serba.wallet.receipts.schemas import PaymentReceipt, QrPaymentDetails
from serba.wallet.service import get_transaction, serialize_transaction
from serba.wallet.withdrawals.models import Withdrawal
from serba.wallet.withdrawals.schemas import BankAccountResponse


def serialize_receipt(transaction: WalletTransaction) -> PaymentReceipt:
    """Leave out the details of the source, of which a transfer has none."""
    return PaymentReceipt(**dict(serialize_transaction(transaction)))


async def get_receipt(uow: UnitOfWork, *, user_id: UUID, transaction_id: UUID) -> PaymentReceipt:
    transaction = await get_transaction(uow, user_id=user_id, transaction_id=transaction_id)
    receipt = serialize_receipt(transaction)
    if transaction.source == TransactionSource.QR_PAYMENT:
        receipt.qr_payment = QrPaymentDetails.model_validate(await uow.session.get_one(QrPayment, transaction.ref_id))
    if transaction.source == TransactionSource.WITHDRAWAL:
        withdrawal = await uow.session.get_one(Withdrawal, transaction.ref_id)
        receipt.bank_account = BankAccountResponse.model_validate(withdrawal)
    return receipt
