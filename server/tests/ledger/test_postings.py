import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError, IntegrityError

from serba.ledger.models import AccountType, LedgerEntry, UserAccount
from serba.ledger.service import Line, record_posting
from serba.ledger.verification import find_ledger_violations

PLATFORM_LINES = [Line(AccountType.GATEWAY, -100), Line(AccountType.REVENUE, 100)]


@pytest.fixture
def commit_posting(open_uow):
    async def commit_posting(lines):
        async with open_uow() as uow:
            await record_posting(uow, "reference", lines)

    return commit_posting


async def test_unbalanced_posting_is_refused(commit_posting):
    with pytest.raises(ValueError, match="sums to 100"):
        await commit_posting([Line(AccountType.REVENUE, 100)])


async def test_repeated_reference_is_refused(commit_posting):
    await commit_posting(PLATFORM_LINES)

    with pytest.raises(IntegrityError, match="pk_ledger_entries"):
        await commit_posting(PLATFORM_LINES)


async def test_negative_balance_is_refused(commit_posting, create_user):
    user = await create_user(balance=99)

    with pytest.raises(IntegrityError, match="non_negative"):
        await commit_posting([Line(AccountType.BALANCE, -100, user.id), Line(AccountType.REVENUE, 100)])


@pytest.mark.parametrize("statement", [update(LedgerEntry).values(amount=0), delete(LedgerEntry)])
async def test_entries_cannot_be_changed(commit_posting, open_uow, statement):
    await commit_posting(PLATFORM_LINES)

    with pytest.raises(DBAPIError, match="append-only"):
        async with open_uow() as uow:
            await uow.session.execute(statement)


async def test_verification_reports_balance_that_differs_from_entries(create_user, resources):
    user = await create_user(balance=100)

    async with resources.create_session() as session:
        await session.execute(update(UserAccount).values(balance=101))

        assert await find_ledger_violations(session) == [f"Totals of user_id={user.id} differ from the entries"]
