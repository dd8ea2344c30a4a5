"""Each operation of the state machine, on the real services."""

from uuid import uuid4

from dev.logins import ensure_user
from serba.ledger.models import AccountType
from serba.ledger.service import Line, lock_accounts
from serba.providers.payment_gateway import ChargeStatus, PayoutStatus
from serba.users.models import User
from serba.wallet import holds
from serba.wallet.models import TransactionSource, TransactionType
from serba.wallet.postings import TransactionDetails, add_transaction, credit_wallet, debit_wallet
from serba.wallet.qr.merchants import build_merchant_payload, upsert_merchant
from serba.wallet.qr.payments import pay_code
from serba.wallet.qr.schemas import MerchantInput, QrInquiryRequest
from serba.wallet.topups import service as topups
from serba.wallet.topups.schemas import TopupRequest
from serba.wallet.transfers.service import create_transfer
from serba.wallet.withdrawals import service as withdrawals
from serba.wallet.withdrawals.bank_accounts import inquire_bank_account
from serba.wallet.withdrawals.schemas import WithdrawalRequest


def create_details(transaction_type):
    return TransactionDetails(transaction_type, TransactionSource.RIDE, uuid4())


async def register_user(uow, phone, balance):
    return (await ensure_user(uow, phone=phone, name="Sari", balance=balance, pin=None)).id


async def create_topup(uow, user_id, amount):
    request = TopupRequest(amount=amount, method="virtual_account")
    topup = await topups.request_charge(uow, user_id=user_id, request=request)
    await topups.record_topup(uow, topup)
    return topup.id


async def finish_topup(uow, topup_id, amount, status):
    await topups.apply_charge_status(uow, ChargeStatus(reference=topup_id, status=status, amount=amount))


async def send_transfer(uow, sender_id, recipient_id, amount):
    sender, recipient = [await uow.session.get_one(User, user_id) for user_id in (sender_id, recipient_id)]
    await create_transfer(uow, sender=sender, recipient=recipient, amount=amount)


async def create_hold(uow, user_id, amount):
    details = create_details(TransactionType.PAYMENT)
    return (await holds.create_hold(uow, user_id=user_id, amount=amount, details=details)).id


async def capture_hold(uow, hold_id):
    hold = await holds.get_open_hold(uow, hold_id)
    await holds.capture_hold(uow, hold, lines=[Line(AccountType.REVENUE, hold.amount)])


async def release_hold(uow, hold_id):
    await holds.release_hold(uow, await holds.get_open_hold(uow, hold_id))


async def credit_refund(uow, user_id, amount):
    await credit_wallet(
        uow,
        user_id=user_id,
        amount=amount,
        from_account=AccountType.COMPENSATION,
        reference=f"refund:{uuid4()}",
        details=create_details(TransactionType.REFUND),
    )


async def send_tip(uow, customer_id, driver_id, amount):
    details = create_details(TransactionType.TIP)
    await lock_accounts(uow, [customer_id, driver_id])
    lines = [Line(AccountType.BALANCE, amount, driver_id)]
    await debit_wallet(uow, user_id=customer_id, credit_lines=lines, reference=f"tip:{uuid4()}", details=details)
    add_transaction(uow, driver_id, amount, details)


async def pay_merchant(uow, user_id, amount):
    merchant = await upsert_merchant(uow, MerchantInput(nmid="ID1", name="Warung", city="Jakarta"))
    request = QrInquiryRequest(payload=build_merchant_payload(merchant), amount=amount)
    await pay_code(uow, payer=await uow.session.get_one(User, user_id), request=request)


async def create_withdrawal(uow, user_id, amount):
    request = WithdrawalRequest(
        bank="bca", account_number="1234565", holder_name="SARI WULANDARI", amount=amount, pin="000000"
    )
    user = await uow.session.get_one(User, user_id)
    account = await inquire_bank_account(uow, user=user, request=request)
    return (await withdrawals.create_withdrawal(uow, user=user, account=account, request=request)).id


async def finish_withdrawal(uow, withdrawal_id, amount, status):
    await withdrawals.apply_payout_status(uow, PayoutStatus(reference=withdrawal_id, status=status, amount=amount))
