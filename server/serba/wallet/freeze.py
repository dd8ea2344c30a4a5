from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from serba.infrastructure.clock import get_remaining_seconds
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.service import lock_account
from serba.users.models import User
from serba.wallet.errors import DeletionPendingError, WalletFrozenError, WalletSuspendedError
from serba.wallet.models import WalletSecurity
from serba.wallet.schemas import WalletTotals, WalletUpdateEvent


async def lock_wallet_security(session: AsyncSession, user_id: UUID) -> WalletSecurity:
    """Create the row if it is absent; the no-op update locks an existing one."""
    statement = insert(WalletSecurity).values(user_id=user_id)
    statement = statement.on_conflict_do_update(index_elements=["user_id"], set_={"user_id": user_id})
    return (await session.scalars(statement.returning(WalletSecurity).execution_options(populate_existing=True))).one()


def get_frozen_seconds(security: WalletSecurity | None, now: datetime) -> int:
    """Return the time left of a freeze after wrong PINs, or 0."""
    return get_remaining_seconds(security.frozen_until, now) if security and security.frozen_until else 0


def check_wallet_active(security: WalletSecurity | None, now: datetime) -> None:
    if security and security.is_frozen_by_operator:
        raise WalletSuspendedError()
    if remaining_seconds := get_frozen_seconds(security, now):
        raise WalletFrozenError(remaining_seconds=remaining_seconds)


async def require_no_deletion_request(uow: UnitOfWork, user_id: UUID) -> None:
    """Call it under the wallet or driver lock, because a request may have committed during the wait for it."""
    if await uow.session.scalar(select(User.deletion_requested_at).where(User.id == user_id)):
        raise DeletionPendingError()


async def require_active_wallet(uow: UnitOfWork, user_id: UUID) -> None:
    statement = (
        select(User.deletion_requested_at, WalletSecurity)
        .outerjoin(WalletSecurity, WalletSecurity.user_id == User.id)
        .where(User.id == user_id)
    )
    result = await uow.session.execute(statement.execution_options(populate_existing=True))
    deletion_requested_at, security = result.one()
    if deletion_requested_at:
        raise DeletionPendingError()
    check_wallet_active(security, uow.now)


async def set_operator_freeze(uow: UnitOfWork, *, user_id: UUID, is_frozen: bool) -> None:
    """Start or end a freeze that has no end time. A freeze after wrong PINs is independent of it."""
    account = await lock_account(uow, user_id)
    security = await lock_wallet_security(uow.session, user_id)
    security.is_frozen_by_operator = is_frozen
    uow.publish_event(user_id, WalletUpdateEvent(data=WalletTotals.model_validate(account)))
