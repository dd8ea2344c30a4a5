from serba.infrastructure.schemas import ResponseModel
from serba.wallet.schemas import TransactionResponse
from serba.wallet.withdrawals.schemas import BankAccountResponse


class QrPaymentDetails(ResponseModel):
    amount: int
    tip: int
    fee: int
    bill_number: str | None


class PaymentReceipt(TransactionResponse):
    """The history row of a transfer, QR payment or withdrawal, with the details of its source."""

    qr_payment: QrPaymentDetails | None = None
    bank_account: BankAccountResponse | None = None
