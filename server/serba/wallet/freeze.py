from datetime import datetime
from uuid import UUID

from serba.infrastructure.clock import get_remaining_seconds
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.wallet.errors import WalletFrozenError, WalletSuspendedError
from serba.wallet.models import WalletSecurity


def get_frozen_seconds(security: WalletSecurity | None, now: datetime) -> int:
    """Return the time left of a freeze after wrong PINs, or 0."""
    return get_remaining_seconds(security.frozen_until, now) if security and security.frozen_until else 0


async def require_active_wallet(uow: UnitOfWork, user_id: UUID) -> None:
    security = await uow.session.get(WalletSecurity, user_id)
    if security and security.is_frozen_by_operator:
        raise WalletSuspendedError()
    if remaining_seconds := get_frozen_seconds(security, uow.now):
        raise WalletFrozenError(remaining_seconds=remaining_seconds)
