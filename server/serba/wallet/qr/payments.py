from sqlalchemy.dialects.postgresql import insert

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import Line
from serba.users.models import User
from serba.wallet.models import QR_TRANSFER_VARIANT, TransactionSource, TransactionType, WalletTransaction
from serba.wallet.postings import TransactionDetails, debit_wallet
from serba.wallet.qr.errors import QrAlreadyPaidError, QrAmountInvalidError, QrMerchantUnknownError
from serba.wallet.qr.inquiries import Inquiry, create_inquiry
from serba.wallet.qr.models import QrMerchant, QrPayment
from serba.wallet.qr.schemas import QrInquiryRequest
from serba.wallet.transfers.service import create_transfer

INSERT_PAYMENT = (
    insert(QrPayment).on_conflict_do_nothing().returning(QrPayment.id).execution_options(dml_strategy="raw")
)


async def pay_merchant(uow: UnitOfWork, payer: User, merchant: QrMerchant, inquiry: Inquiry) -> WalletTransaction:
    values = {
        "created_at": uow.now,
        "user_id": payer.id,
        "merchant_id": merchant.id,
        "amount": inquiry.amount,
        "tip": inquiry.tip,
        "fee": inquiry.fee,
        "bill_number": inquiry.code.bill_number,
        "dynamic_code_hash": inquiry.dynamic_code_hash,
    }
    # The insert waits for a concurrent payment of the same dynamic code to commit or roll back.
    payment_id = await uow.session.scalar(INSERT_PAYMENT, values)
    if payment_id is None:
        raise QrAlreadyPaidError()
    return await debit_wallet(
        uow,
        user_id=payer.id,
        credit_lines=[Line(AccountType.MERCHANT, inquiry.total, merchant.id)],
        reference=f"qr_payment:{payment_id}",
        details=TransactionDetails(
            TransactionType.PAYMENT, TransactionSource.QR_PAYMENT, payment_id, title=merchant.name
        ),
    )


async def pay_code(uow: UnitOfWork, *, payer: User, request: QrInquiryRequest) -> WalletTransaction:
    """Return the payer's history row. The caller has authorized the payout."""
    inquiry = await create_inquiry(uow, payer_id=payer.id, request=request)
    if inquiry.payee is None:
        raise QrMerchantUnknownError(merchant_name=inquiry.code.merchant_name)
    if inquiry.amount is None:
        raise QrAmountInvalidError(reason="the code has no amount, so amount is required")
    if isinstance(inquiry.payee, User):
        return await create_transfer(
            uow, sender=payer, recipient=inquiry.payee, amount=inquiry.amount, variant=QR_TRANSFER_VARIANT
        )
    return await pay_merchant(uow, payer, inquiry.payee, inquiry)
