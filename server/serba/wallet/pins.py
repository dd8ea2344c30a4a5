from datetime import timedelta
from uuid import UUID

from serba.auth.codes import consume_code
from serba.auth.models import UserSession
from serba.auth.sessions import revoke_sessions
from serba.infrastructure.hashing import hash_secret, verify_secret
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.users.models import User
from serba.users.service import lock_user
from serba.wallet.biometrics import revoke_credentials
from serba.wallet.errors import CurrentPinRequiredError, PinNotSetError, WalletFrozenError, WeakPinError, WrongPinError
from serba.wallet.freeze import (
    check_payouts_allowed,
    check_pin_attempts_allowed,
    get_frozen_seconds,
    lock_wallet_security,
)

MAX_PIN_ATTEMPTS = 5
FREEZE_DURATION = timedelta(minutes=30)
PAYOUT_BLOCK_DURATION = timedelta(hours=24)
DIGIT_SEQUENCE = "01234567890"


def check_pin_strength(pin: str) -> None:
    if len(set(pin)) == 1 or pin in DIGIT_SEQUENCE or pin in DIGIT_SEQUENCE[::-1]:
        raise WeakPinError()


async def verify_pin(uow: UnitOfWork, user: User, pin: str, *, is_payout: bool = False) -> None:
    """Evaluate one attempt under a row lock, in its own transaction so that a refusal cannot roll back the count.

    With `is_payout`, a wallet that may not pay out is refused first, which uses no attempt.
    """
    async with uow.resources.create_attempt_session.begin() as session:
        security = await lock_wallet_security(session, user.id)
        if is_payout:
            check_payouts_allowed(security, uow.now)
        check_pin_attempts_allowed(security, uow.now)
        if user.pin_hash is None:
            raise PinNotSetError()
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


async def reset_pin(uow: UnitOfWork, user_session: UserSession, *, code: str, pin: str) -> None:
    """Replace a forgotten PIN. A freeze continues, because whoever guessed the PIN may also hold the SIM card."""
    check_pin_strength(pin)
    user = await lock_user(uow, user_session.user_id)
    if user.phone is None or not user.has_pin:
        raise PinNotSetError()
    await consume_code(uow, phone=user.phone, code=code)

    user.pin_hash = await hash_secret(uow.settings, pin)
    security = await lock_wallet_security(uow.session, user.id)
    security.failed_pin_count = 0
    security.payouts_blocked_until = uow.now + PAYOUT_BLOCK_DURATION
    await revoke_credentials(uow, user)
    await revoke_sessions(uow, user.id, UserSession.id != user_session.id)
