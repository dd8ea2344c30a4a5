from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from serba.infrastructure.hashing import hash_secret, verify_secret
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.users.models import User
from serba.users.service import lock_user
from serba.wallet.errors import CurrentPinRequiredError, PinNotSetError, WalletFrozenError, WeakPinError, WrongPinError
from serba.wallet.freeze import get_frozen_seconds
from serba.wallet.models import WalletSecurity

MAX_PIN_ATTEMPTS = 5
FREEZE_DURATION = timedelta(minutes=30)
DIGIT_RUN = "01234567890"


def check_pin_strength(pin: str) -> None:
    if len(set(pin)) == 1 or pin in DIGIT_RUN or pin in DIGIT_RUN[::-1]:
        raise WeakPinError()


async def lock_wallet_security(session: AsyncSession, user_id: UUID) -> WalletSecurity:
    """Create the row if it is absent; the no-op update locks an existing one."""
    statement = insert(WalletSecurity).values(user_id=user_id)
    statement = statement.on_conflict_do_update(index_elements=["user_id"], set_={"user_id": user_id})
    return (await session.scalars(statement.returning(WalletSecurity).execution_options(populate_existing=True))).one()


async def verify_pin(uow: UnitOfWork, user: User, pin: str) -> None:
    """Evaluate one attempt under a row lock, in its own transaction so that a refusal cannot roll back the count."""
    if user.pin_hash is None:
        raise PinNotSetError()
    async with uow.resources.create_attempt_session.begin() as session:
        security = await lock_wallet_security(session, user.id)
        if remaining_seconds := get_frozen_seconds(security, uow.now):
            raise WalletFrozenError(remaining_seconds=remaining_seconds)
        if await verify_secret(uow.settings, pin, user.pin_hash):
            security.failed_pin_count = 0
            return
        security.failed_pin_count += 1
        attempts_left = MAX_PIN_ATTEMPTS - security.failed_pin_count
        if attempts_left == 0:
            security.failed_pin_count = 0
            security.frozen_until = uow.now + FREEZE_DURATION
    if attempts_left == 0:
        raise WalletFrozenError(remaining_seconds=get_frozen_seconds(security, uow.now))
    raise WrongPinError(attempts_left=attempts_left)


async def set_pin(uow: UnitOfWork, *, user_id: UUID, pin: str, current_pin: str | None) -> None:
    check_pin_strength(pin)
    user = await lock_user(uow, user_id)
    if user.has_pin:
        if current_pin is None:
            raise CurrentPinRequiredError()
        await verify_pin(uow, user, current_pin)
    user.pin_hash = await hash_secret(uow.settings, pin)
