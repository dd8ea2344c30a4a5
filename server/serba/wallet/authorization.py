from serba.infrastructure.unit_of_work import UnitOfWork
from serba.users.models import User
from serba.wallet.biometrics import verify_credential
from serba.wallet.errors import DeletionPendingError
from serba.wallet.freeze import check_payouts_allowed
from serba.wallet.models import WalletSecurity
from serba.wallet.pins import verify_pin


async def authorize_payout(
    uow: UnitOfWork, user: User, *, pin: str | None = None, biometric_credential: str | None = None
) -> None:
    """Authorize a transfer, QR payment, bill or withdrawal. Call it before locking, because hashing a PIN is slow."""
    if user.deletion_requested_at:
        raise DeletionPendingError()
    if pin is not None:
        await verify_pin(uow, user, pin, is_payout=True)
    elif biometric_credential is not None:
        check_payouts_allowed(await uow.session.get(WalletSecurity, user.id), uow.now)
        await verify_credential(uow, user.id, biometric_credential)
    else:
        raise ValueError("Either pin or biometric_credential is required")
