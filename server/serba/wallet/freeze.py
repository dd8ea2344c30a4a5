from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from serba.infrastructure.clock import get_remaining_seconds
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.service import lock_account
from serba.users.models import User
from serba.wallet.errors import DeletionPendingError, PayoutsBlockedError, WalletFrozenError, WalletSuspendedError
from serba.wallet.models import WalletSecurity
from serba.wallet.schemas import WalletTotals, WalletUpdateEvent

LOCK_SECURITY = (
    insert(WalletSecurity)
    .values(user_id=bindparam("id"))
    .on_conflict_do_update(index_elements=["user_id"], set_={"user_id": bindparam("id")})
    .returning(WalletSecurity)
    .execution_options(populate_existing=True, dml_strategy="orm")
)
DELETION_REQUEST_TIME = select(User.deletion_requested_at).where(User.id == bindparam("id"))
WALLET_STATE = (
    DELETION_REQUEST_TIME.add_columns(WalletSecurity)
    .outerjoin(WalletSecurity, WalletSecurity.user_id == User.id)
    .execution_options(populate_existing=True)
)


async def lock_wallet_security(session: AsyncSession, user_id: UUID) -> WalletSecurity:
    """Create the row if it is absent; the no-op update locks an existing one."""
    return (await session.scalars(LOCK_SECURITY, {"id": user_id})).one()


def get_frozen_seconds(security: WalletSecurity | None, now: datetime) -> int:
    """Return the time left of a freeze after wrong PINs, or 0."""
    return get_remaining_seconds(security.frozen_until, now) if security and security.frozen_until else 0


def get_payout_block_seconds(security: WalletSecurity | None, now: datetime) -> int:
    """Return the time left of the payout block after a PIN reset, or 0."""
    blocked_until = security.payouts_blocked_until if security else None
    return get_remaining_seconds(blocked_until, now) if blocked_until else 0


def check_pin_attempts_allowed(security: WalletSecurity | None, now: datetime) -> None:
    if remaining_seconds := get_frozen_seconds(security, now):
        raise WalletFrozenError(remaining_seconds=remaining_seconds)


def check_wallet_active(security: WalletSecurity | None, now: datetime) -> None:
    if security and security.is_frozen_by_operator:
        raise WalletSuspendedError()
    check_pin_attempts_allowed(security, now)


def check_payouts_allowed(security: WalletSecurity | None, now: datetime) -> None:
    check_wallet_active(security, now)
    if remaining_seconds := get_payout_block_seconds(security, now):
        raise PayoutsBlockedError(remaining_seconds=remaining_seconds)


async def require_no_deletion_request(uow: UnitOfWork, user_id: UUID) -> None:
    """Call it under the wallet or driver lock, because a request may have committed during the wait for it."""
    if await uow.session.scalar(DELETION_REQUEST_TIME, {"id": user_id}):
        raise DeletionPendingError()


def check_wallet_state(deletion_requested_at: datetime | None, security: WalletSecurity | None, now: datetime) -> None:
    """Check the columns of WALLET_STATE, which the caller read under the wallet lock."""
    if deletion_requested_at:
        raise DeletionPendingError()
    check_wallet_active(security, now)


async def require_active_wallet(uow: UnitOfWork, user_id: UUID) -> None:
    deletion_requested_at, security = (await uow.session.execute(WALLET_STATE, {"id": user_id})).one()
    check_wallet_state(deletion_requested_at, security, uow.now)


async def set_operator_freeze(uow: UnitOfWork, *, user_id: UUID, is_frozen: bool) -> None:
    """Start or end a freeze that has no end time. A freeze after wrong PINs is independent of it."""
    account = await lock_account(uow, user_id)
    security = await lock_wallet_security(uow.session, user_id)
    security.is_frozen_by_operator = is_frozen
    uow.publish_event(user_id, WalletUpdateEvent(data=WalletTotals.model_validate(account)))
