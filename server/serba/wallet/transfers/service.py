"""A transfer is one posting and two history rows that share a `ref_id`."""

from dataclasses import replace
from uuid import uuid4

from sqlalchemy import bindparam, select

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import Line, lock_account, lock_accounts
from serba.notifications.models import NotificationChannel
from serba.notifications.service import NotificationTemplate, format_rupiah, queue_notification
from serba.users.models import User
from serba.wallet.balance_cap import PENDING_TOPUP_AMOUNT, get_receivable_amount
from serba.wallet.limits import require_transferable_amount
from serba.wallet.models import TransactionSource, TransactionType, WalletTransaction
from serba.wallet.postings import TransactionDetails, add_transaction, post_lines
from serba.wallet.transfers.errors import RecipientCapExceededError
from serba.wallet.transfers.recipients import require_recipient
from serba.wallet.transfers.schemas import ReceivedTransfer, TransferReceivedEvent

TRANSFER_RECEIVED = NotificationTemplate(
    NotificationChannel.WALLET,
    screen="PaymentReceipt",
    indonesian=("Transfer masuk", "{sender_name} mengirim {amount} untukmu."),
    english=("Transfer received", "{sender_name} sent you {amount}."),
)

RECIPIENT_STATE = (
    select(User, PENDING_TOPUP_AMOUNT.scalar_subquery())
    .where(User.id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)


async def lock_and_check_transfer(uow: UnitOfWork, sender: User, recipient: User | None, amount: int) -> User:
    await lock_accounts(uow, [sender.id, recipient.id] if recipient else [sender.id])
    # The sender's checks come first, so that a refused transfer cannot bypass the lookup's rate limit.
    await require_transferable_amount(uow, sender.id, amount)

    pending_topup_amount = None
    if recipient:
        # Read the user again: a deletion request may have committed while this transaction waited for the lock.
        parameters = {"user_id": recipient.id, "now": uow.now}
        recipient, pending_topup_amount = (await uow.session.execute(RECIPIENT_STATE, parameters)).one()
    recipient = require_recipient(recipient, sender.id)
    if amount > get_receivable_amount(await lock_account(uow, recipient.id), pending_topup_amount):
        raise RecipientCapExceededError()
    return recipient


def notify_recipient(uow: UnitOfWork, credit: WalletTransaction, sender: User) -> None:
    transfer = ReceivedTransfer(transaction_id=credit.id, amount=credit.amount, sender_name=sender.name)
    uow.publish_event(credit.user_id, TransferReceivedEvent(data=transfer))
    queue_notification(
        uow,
        credit.user_id,
        TRANSFER_RECEIVED,
        screen_params={"transactionId": str(credit.id)},
        sender_name=sender.name,
        amount=format_rupiah(credit.amount),
    )


async def create_transfer(
    uow: UnitOfWork,
    *,
    sender: User,
    recipient: User | None,
    amount: int,
    note: str | None = None,
    variant: str | None = None,
) -> WalletTransaction:
    """Return the sender's history row. The caller has authorized the payout; `recipient` is None if unknown."""
    recipient = await lock_and_check_transfer(uow, sender, recipient, amount)

    details = TransactionDetails(
        TransactionType.TRANSFER_OUT,
        TransactionSource.TRANSFER,
        ref_id=uuid4(),
        variant=variant,
        note=note or None,
        counterparty_id=recipient.id,
    )
    debit = add_transaction(uow, sender.id, -amount, details)
    debit.counterparty = recipient
    credit_details = replace(details, type=TransactionType.TRANSFER_IN, counterparty_id=sender.id)
    credit = add_transaction(uow, recipient.id, amount, credit_details)
    lines = [Line(AccountType.BALANCE, -amount, sender.id), Line(AccountType.BALANCE, amount, recipient.id)]
    await post_lines(uow, f"transfer:{details.ref_id}", lines)
    notify_recipient(uow, credit, sender)
    return debit
