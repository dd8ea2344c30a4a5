from fastapi import APIRouter

from serba.auth.dependencies import CurrentSession, CurrentUser
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.users.service import lock_user
from serba.wallet import biometrics, pins
from serba.wallet.schemas import BiometricCredentialResponse, PinConfirmation, PinReset, PinUpdate

router = APIRouter(prefix="/me", tags=["security"])


@router.put("/pin", status_code=204)
async def set_pin(body: PinUpdate, user: CurrentUser, uow: UnitOfWorkDep) -> None:
    await pins.set_pin(uow, user_id=user.id, pin=body.pin, current_pin=body.current_pin)


@router.post("/pin/verify", status_code=204)
async def verify_pin(body: PinConfirmation, user: CurrentUser, uow: UnitOfWorkDep) -> None:
    """A wrong PIN counts toward the freeze, as in a payment."""
    await pins.verify_pin(uow, user, body.pin)


@router.post("/pin/reset", status_code=204)
async def reset_pin(body: PinReset, user_session: CurrentSession, uow: UnitOfWorkDep) -> None:
    """`code` is a new SMS code from POST /auth/code."""
    await pins.reset_pin(uow, user_session, code=body.code, pin=body.pin)


@router.put("/biometric-credential")
async def create_biometric_credential(
    body: PinConfirmation, user_session: CurrentSession, uow: UnitOfWorkDep
) -> BiometricCredentialResponse:
    # The lock keeps a concurrent PIN reset from missing the new credential.
    await pins.verify_pin(uow, await lock_user(uow, user_session.user_id), body.pin)
    return BiometricCredentialResponse(credential=await biometrics.issue_credential(uow, user_session))


@router.delete("/biometric-credential", status_code=204)
async def delete_biometric_credential(user_session: CurrentSession, uow: UnitOfWorkDep) -> None:
    await biometrics.revoke_session_credential(uow, user_session)
