"""Test logins. Their sign-in codes come from the fake SMS sender, like any other number's."""

from typing import NamedTuple
from uuid import uuid4

from serba.auth.service import register_user
from serba.infrastructure.hashing import hash_secret
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.users.models import User
from serba.users.service import find_user_by_phone
from serba.wallet.models import TransactionSource, TransactionStatus, TransactionType
from serba.wallet.postings import TransactionDetails, credit_wallet
from serba.wallet.topups.models import Topup, TopupChannel, TopupMethod

TEST_PIN = "147258"


class Login(NamedTuple):
    role: str
    phone: str
    name: str
    balance: int


CUSTOMER_LOGIN = Login("customer", "+6281200000001", "Dewi Lestari", 500_000)
SECOND_CUSTOMER_LOGIN = Login("customer", "+6281200000002", "Rizky Pratama", 75_000)
DRIVER_LOGIN = Login("driver", "+6281200000003", "Agus Wijaya", 50_000)
LOGINS = [CUSTOMER_LOGIN, SECOND_CUSTOMER_LOGIN, DRIVER_LOGIN]


async def fund_wallet(uow: UnitOfWork, user: User, amount: int) -> None:
    """Record a top-up that the gateway has already confirmed."""
    topup = Topup(
        id=uuid4(),
        user_id=user.id,
        amount=amount,
        method=TopupMethod.VIRTUAL_ACCOUNT,
        channel=TopupChannel.BCA,
        status=TransactionStatus.SUCCESS,
        payment_code="8808000000000000",
        created_at=uow.now,
        expires_at=uow.now,
        next_check_at=uow.now,
    )
    uow.session.add(topup)
    details = TransactionDetails(TransactionType.TOPUP, TransactionSource.TOPUP, topup.id, variant=topup.channel)
    await credit_wallet(
        uow,
        user_id=user.id,
        amount=amount,
        from_account=AccountType.GATEWAY,
        reference=f"topup:{topup.id}",
        details=details,
    )


async def ensure_user(uow: UnitOfWork, *, phone: str, name: str, balance: int = 0, pin: str | None = TEST_PIN) -> User:
    """Return the user with this phone number, registering and funding it if it is absent."""
    user = await find_user_by_phone(uow, phone)
    if user is None:
        user = await register_user(uow, phone)
        user.name = name
        user.pin_hash = await hash_secret(uow.settings, pin) if pin else None
        if balance:
            await fund_wallet(uow, user, balance)
    return user
