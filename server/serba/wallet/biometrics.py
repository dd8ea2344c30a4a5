"""The device keeps a credential behind biometric authentication. No biometric data or flag reaches the server."""

import secrets
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select

from serba.auth.models import UserSession
from serba.infrastructure.hashing import compute_keyed_hash
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.users.models import User
from serba.wallet.errors import BiometricCredentialInvalidError
from serba.wallet.models import BiometricCredential

CREDENTIAL_BYTES = 32


async def revoke_credentials(uow: UnitOfWork, user: User, *conditions: ColumnElement[bool]) -> None:
    """Revoke the user's credentials that match `conditions`, or all of them."""
    is_owned = BiometricCredential.user_id == user.id
    await uow.session.execute(delete(BiometricCredential).where(is_owned, *conditions))
    user.biometric_enabled = bool(await uow.session.scalar(select(exists().where(is_owned))))


async def revoke_session_credential(uow: UnitOfWork, user_session: UserSession) -> None:
    await revoke_credentials(uow, user_session.user, BiometricCredential.session_id == user_session.id)


async def issue_credential(uow: UnitOfWork, user_session: UserSession) -> str:
    """Replace the session's credential. The caller has verified the PIN."""
    await revoke_session_credential(uow, user_session)
    credential = secrets.token_urlsafe(CREDENTIAL_BYTES)
    uow.session.add(
        BiometricCredential(
            credential_hash=compute_keyed_hash(uow.settings, credential),
            session_id=user_session.id,
            user_id=user_session.user_id,
        )
    )
    user_session.user.biometric_enabled = True
    return credential


async def verify_credential(uow: UnitOfWork, user_id: UUID, credential: str) -> None:
    record = await uow.session.get(BiometricCredential, compute_keyed_hash(uow.settings, credential))
    if record is None or record.user_id != user_id:
        raise BiometricCredentialInvalidError()
