from uuid import uuid4

import pytest

from serba.ledger.models import AccountType
from serba.ledger.service import Line
from serba.wallet import holds
from serba.wallet.errors import InsufficientBalanceError
from serba.wallet.models import TransactionSource, TransactionType
from serba.wallet.postings import TransactionDetails

DETAILS = TransactionDetails(TransactionType.PAYMENT, TransactionSource.RIDE, uuid4())


@pytest.fixture
async def user(create_user):
    return await create_user(balance=50_000)


@pytest.fixture
async def hold_id(user, open_uow):
    async with open_uow() as uow:
        return (await holds.create_hold(uow, user_id=user.id, amount=20_000, details=DETAILS)).id


async def get_payment_state(user):
    wallet = await user.get_wallet()
    [payment] = await user.list_transactions(type="payment")
    return wallet["balance"], wallet["heldAmount"], payment["status"]


@pytest.mark.usefixtures("hold_id")
async def test_hold_lowers_balance_and_shows_pending_payment(user):
    assert await get_payment_state(user) == (30_000, 20_000, "pending")


async def test_capture_completes_payment(user, hold_id, open_uow):
    async with open_uow() as uow:
        await holds.capture_hold(
            uow, await holds.get_open_hold(uow, hold_id), lines=[Line(AccountType.REVENUE, 20_000)]
        )

    assert await get_payment_state(user) == (30_000, 0, "success")


async def test_release_returns_amount(user, hold_id, open_uow):
    async with open_uow() as uow:
        await holds.release_hold(uow, await holds.get_open_hold(uow, hold_id))

    assert await get_payment_state(user) == (50_000, 0, "failed")


async def test_adjustment_changes_held_amount(user, hold_id, open_uow):
    async with open_uow() as uow:
        await holds.adjust_hold(uow, await holds.get_open_hold(uow, hold_id), amount=45_000)

    assert await get_payment_state(user) == (5_000, 45_000, "pending")


async def test_resolved_hold_cannot_be_resolved_again(hold_id, open_uow):
    async with open_uow() as uow:
        await holds.release_hold(uow, await holds.get_open_hold(uow, hold_id))

    with pytest.raises(ValueError, match="already resolved"):
        async with open_uow() as uow:
            await holds.get_open_hold(uow, hold_id)


async def test_hold_above_balance_reports_missing_amount(user, open_uow):
    with pytest.raises(InsufficientBalanceError, match="missing_amount=1 "):
        async with open_uow() as uow:
            await holds.create_hold(uow, user_id=user.id, amount=50_001, details=DETAILS)
