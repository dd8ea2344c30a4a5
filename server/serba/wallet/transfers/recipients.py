from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select

from serba.infrastructure.rate_limits import RateLimit, consume_rate_limit
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.users.models import User
from serba.users.service import find_user_by_phone
from serba.wallet.models import QR_TRANSFER_VARIANT, TransactionType, WalletTransaction
from serba.wallet.transfers.errors import RecipientNotFoundError, SelfTransferError
from serba.wallet.transfers.schemas import RecipientResponse

LOOKUP_LIMIT = RateLimit("recipient_lookups", max_count=20, window=timedelta(minutes=10))
MAX_RECENT_RECIPIENTS = 8
RECENT_TRANSFER_COUNT = 100

RECENT_TRANSFERS = (
    select(WalletTransaction.counterparty_id, WalletTransaction.created_at)
    .where(
        WalletTransaction.user_id == bindparam("sender_id"),
        WalletTransaction.type == TransactionType.TRANSFER_OUT,
        WalletTransaction.variant.is_distinct_from(QR_TRANSFER_VARIANT),
    )
    .order_by(WalletTransaction.created_at.desc())
    .limit(RECENT_TRANSFER_COUNT)
    .subquery()
)
RECENT_RECIPIENTS = (
    select(User.phone, User.name)
    .join(RECENT_TRANSFERS, RECENT_TRANSFERS.c.counterparty_id == User.id)
    .where(User.phone.is_not(None), User.deletion_requested_at.is_(None))
    .group_by(User.id)
    .order_by(func.max(RECENT_TRANSFERS.c.created_at).desc())
    .limit(MAX_RECENT_RECIPIENTS)
)


def mask_name(name: str) -> str:
    """Keep the start of each word: "Dewi Lestari" becomes "De** Le*****"."""
    visible_lengths = ((word, 2 if len(word) > 3 else 1) for word in name.split())
    return " ".join(word[:length].ljust(len(word), "*") for word, length in visible_lengths)


def require_recipient(recipient: User | None, sender_id: UUID) -> User:
    # A pending deletion looks like an unknown number, so that it is not disclosed.
    if recipient is None or recipient.phone is None or recipient.deletion_requested_at:
        raise RecipientNotFoundError()
    if recipient.id == sender_id:
        raise SelfTransferError()
    return recipient


async def look_up_recipient(uow: UnitOfWork, *, sender_id: UUID, phone: str) -> RecipientResponse:
    await consume_rate_limit(uow.resources, LOOKUP_LIMIT, sender_id)
    recipient = require_recipient(await find_user_by_phone(uow, phone), sender_id)
    return RecipientResponse(phone=phone, masked_name=mask_name(recipient.name))


async def list_recent_recipients(uow: UnitOfWork, sender_id: UUID) -> list[RecipientResponse]:
    rows = await uow.session.execute(RECENT_RECIPIENTS, {"sender_id": sender_id})
    return [RecipientResponse(phone=phone, masked_name=mask_name(name)) for phone, name in rows]
