from uuid import UUID

from sqlalchemy import delete, or_, update

from serba.auth.models import SmsCode
from serba.auth.sessions import revoke_sessions
from serba.deletion.references import select_counterparty_ids, select_shared_ref_ids
from serba.infrastructure.hashing import compute_keyed_hash
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.support.models import SupportTicket
from serba.users.models import Address, User
from serba.wallet.models import WalletSecurity, WalletTransaction
from serba.wallet.withdrawals.models import Withdrawal


async def erase_wallet_data(uow: UnitOfWork, user_id: UUID) -> None:
    """Erase titles and notes in the user's history and in the other parties' rows and reports. Amounts stay."""
    shared_ref_ids = select_shared_ref_ids(user_id)
    has_text = or_(WalletTransaction.title.is_not(None), WalletTransaction.note.is_not(None))
    for condition in (WalletTransaction.user_id == user_id, WalletTransaction.ref_id.in_(shared_ref_ids)):
        await uow.session.execute(update(WalletTransaction).where(condition, has_text).values(title=None, note=None))
    await uow.session.execute(
        update(SupportTicket)
        .where(SupportTicket.user_id.in_(select_counterparty_ids(user_id)), SupportTicket.ref_id.in_(shared_ref_ids))
        .values(title=None)
    )
    await uow.session.execute(
        update(Withdrawal).where(Withdrawal.user_id == user_id).values(account_number="", holder_name="")
    )
    await uow.session.execute(delete(WalletSecurity).where(WalletSecurity.user_id == user_id))


async def erase_credentials(uow: UnitOfWork, user_id: UUID) -> None:
    """Push tokens and biometric credentials are deleted with their sessions."""
    await revoke_sessions(uow, user_id)
    if phone := (await uow.session.get_one(User, user_id)).phone:
        await uow.session.execute(delete(SmsCode).where(SmsCode.phone_hash == compute_keyed_hash(uow.settings, phone)))


async def erase_profile(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(delete(Address).where(Address.user_id == user_id))
    await uow.session.execute(
        update(User)
        .where(User.id == user_id)
        .values(phone=None, name="", email=None, pin_hash=None, biometric_enabled=False)
    )
