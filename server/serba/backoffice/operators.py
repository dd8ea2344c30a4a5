"""Operators' accounts and sessions."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from serba.backoffice.models import AuditEntry, Operator, OperatorSession
from serba.infrastructure.hashing import hash_secret, verify_secret
from serba.infrastructure.rate_limits import RateLimit, consume_rate_limit, get_client_network
from serba.infrastructure.unit_of_work import UnitOfWork

MIN_PASSWORD_LENGTH = 12
SESSION_LIFETIME = timedelta(hours=12)
EMAIL_SIGN_IN_LIMIT = RateLimit("operator_sign_in_email", max_count=10, window=timedelta(minutes=15))
ADDRESS_SIGN_IN_LIMIT = RateLimit("operator_sign_in_address", max_count=100, window=timedelta(minutes=15))


def normalize_email(email: str) -> str:
    return email.replace("\x00", "").strip().lower()


def audit_account_change(uow: UnitOfWork, operator: Operator, action_name: str, *, is_own_action: bool = False) -> None:
    uow.session.add(
        AuditEntry(
            created_at=uow.now,
            operator_id=operator.id if is_own_action else None,
            view_slug="operators",
            action_name=action_name,
            target_id=operator.id,
        )
    )


async def find_operator(uow: UnitOfWork, email: str) -> Operator | None:
    return await uow.session.scalar(select(Operator).where(Operator.email == normalize_email(email)))


async def hash_password(uow: UnitOfWork, password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"password is shorter than MIN_PASSWORD_LENGTH={MIN_PASSWORD_LENGTH}")
    return await hash_secret(uow.settings, password)


async def create_operator(uow: UnitOfWork, *, email: str, name: str, password: str) -> Operator:
    if await find_operator(uow, email):
        raise ValueError(f"An operator with email={email} already exists")
    password_hash = await hash_password(uow, password)
    operator = Operator(
        id=uuid4(), created_at=uow.now, email=normalize_email(email), name=name, password_hash=password_hash
    )
    uow.session.add(operator)
    audit_account_change(uow, operator, "create")
    return operator


async def reset_password(uow: UnitOfWork, operator: Operator, password: str) -> None:
    """Also reactivates the account and ends its sessions."""
    operator.password_hash = await hash_password(uow, password)
    operator.is_active = True
    await uow.session.execute(delete(OperatorSession).filter_by(operator_id=operator.id))
    audit_account_change(uow, operator, "reset-password")


def deactivate_operator(uow: UnitOfWork, operator: Operator) -> None:
    operator.is_active = False
    audit_account_change(uow, operator, "deactivate")


async def sign_in(uow: UnitOfWork, *, email: str, password: str, client_address: str) -> UUID | None:
    """Return the id of a new session, or None for a wrong email or password."""
    await consume_rate_limit(uow.resources, ADDRESS_SIGN_IN_LIMIT, get_client_network(client_address))
    await consume_rate_limit(uow.resources, EMAIL_SIGN_IN_LIMIT, normalize_email(email))
    operator = await find_operator(uow, email)
    if operator is None or not operator.is_active:
        # Takes as long as a verification, so that the response time does not reveal which emails exist.
        await hash_secret(uow.settings, password)
        return None
    if not await verify_secret(uow.settings, password, operator.password_hash):
        audit_account_change(uow, operator, "wrong-password", is_own_action=True)
        return None

    await uow.session.execute(delete(OperatorSession).where(OperatorSession.expires_at <= uow.now))
    session_id = uuid4()
    uow.session.add(
        OperatorSession(
            id=session_id, created_at=uow.now, operator_id=operator.id, expires_at=uow.now + SESSION_LIFETIME
        )
    )
    audit_account_change(uow, operator, "sign-in", is_own_action=True)
    return session_id


async def find_signed_in_operator(uow: UnitOfWork, session_id: UUID) -> Operator | None:
    conditions = (OperatorSession.id == session_id, OperatorSession.expires_at > uow.now, Operator.is_active)
    return await uow.session.scalar(select(Operator).join(OperatorSession).where(*conditions))


async def sign_out(uow: UnitOfWork, session_id: UUID) -> None:
    if operator := await find_signed_in_operator(uow, session_id):
        await uow.session.execute(delete(OperatorSession).filter_by(id=session_id))
        audit_account_change(uow, operator, "sign-out", is_own_action=True)
