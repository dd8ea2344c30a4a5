from uuid import uuid4

import pytest

from serba.auth.sessions import create_session_token
from serba.deletion.tasks import erase_due_accounts
from serba.ledger.models import AccountType
from serba.users.models import User
from serba.wallet.models import TransactionSource, TransactionType
from serba.wallet.postings import TransactionDetails, credit_wallet


@pytest.fixture
def sign_in_again(open_uow):
    async def sign_in_again(user):
        async with open_uow() as uow:
            user.token = create_session_token(uow, user.id)

    return sign_in_again


@pytest.fixture
def run_erasure(resources):
    async def run_erasure(**delay):
        resources.clock.advance(**delay)
        await erase_due_accounts(resources)

    return run_erasure


@pytest.fixture
def is_erased(open_uow):
    async def is_erased(user):
        async with open_uow() as uow:
            return (await uow.session.get_one(User, user.id)).phone is None

    return is_erased


@pytest.fixture
def send_refund(open_uow):
    async def send_refund(user, amount):
        details = TransactionDetails(TransactionType.REFUND, TransactionSource.BILL, uuid4())
        async with open_uow() as uow:
            await credit_wallet(
                uow,
                user_id=user.id,
                amount=amount,
                from_account=AccountType.COMPENSATION,
                reference=f"refund:{details.ref_id}",
                details=details,
            )

    return send_refund


@pytest.fixture
async def pending_user(create_user):
    """Has requested deletion, and so has no session."""
    user = await create_user()
    await user.patch("/me", {"email": "siti@example.com"})
    assert (await user.post("/me/deletion-request")).status_code == 204
    return user
