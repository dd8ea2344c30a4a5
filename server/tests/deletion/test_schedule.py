from dataclasses import replace
from unittest.mock import AsyncMock

from sqlalchemy import select

from serba.deletion.models import DeletionRequest
from serba.ledger.models import AccountType
from serba.ledger.service import calculate_balance
from serba.providers.errors import ProviderError

ALERT_TITLE = "Money on accounts being deleted"


async def test_erasure_runs_after_14_days(pending_user, run_erasure, is_erased):
    await run_erasure(days=13, hours=23)
    assert not await is_erased(pending_user)

    await run_erasure(hours=1)

    assert await is_erased(pending_user)


async def test_erasure_books_the_forfeited_balance(create_user, run_erasure, open_uow):
    user = await create_user(balance=7_500)
    await user.post("/me/deletion-request", {"forfeitAmount": 7_500})

    await run_erasure(days=14)

    async with open_uow() as uow:
        assert await calculate_balance(uow, AccountType.REVENUE) == 7_500
        assert await calculate_balance(uow, AccountType.BALANCE, user.id) == 0


async def test_erasure_revokes_a_session_from_the_grace_period(pending_user, sign_in_again, run_erasure):
    await sign_in_again(pending_user)

    await run_erasure(days=14)

    assert (await pending_user.get("/me")).status_code == 401


async def test_erased_phone_number_registers_a_new_account(pending_user, run_erasure, create_user):
    await run_erasure(days=14)

    assert (await create_user(phone=pending_user.phone)).id != pending_user.id


async def test_later_credit_postpones_erasure(pending_user, send_refund, run_erasure, is_erased):
    await send_refund(pending_user, 500)

    await run_erasure(days=14)

    assert not await is_erased(pending_user)


async def test_later_credit_alerts_operators(pending_user, send_refund, operator):
    assert "Siti Rahayu" not in (await operator.get("/")).visible_text

    await send_refund(pending_user, 500)

    dashboard = (await operator.get("/")).visible_text
    assert ALERT_TITLE in dashboard
    assert "Siti Rahayu" in dashboard


async def test_recorded_payout_lets_erasure_continue(pending_user, send_refund, operator, run_erasure, is_erased):
    await send_refund(pending_user, 20_000)

    await operator.run_action("deletions", "record-payout", pending_user.id, amount="20000", bank_reference="TRF-1")
    await run_erasure(days=14)

    assert await is_erased(pending_user)


async def test_payout_of_another_amount_than_the_balance_is_refused(pending_user, send_refund, operator):
    await send_refund(pending_user, 20_000)

    page = await operator.run_action("deletions", "record-payout", pending_user.id, amount="2000", bank_reference="T")

    assert "The amount must be the whole balance" in page.visible_text


async def test_operator_triggers_erasure_early(pending_user, operator, run_erasure, is_erased):
    await operator.run_action("deletions", "erase", pending_user.id)

    await run_erasure()

    assert await is_erased(pending_user)


async def test_early_erasure_of_a_driver_waits_for_the_tip_period(
    create_user, create_driver, create_ride, advance_order, operator, run_erasure, is_erased
):
    driver = await create_driver(balance=4_000)
    await advance_order(await create_ride(await create_user(), payment_method="cash"), driver, "completed")
    await driver.post("/me/deletion-request")
    await operator.run_action("deletions", "erase", driver.id)

    await run_erasure(hours=23)
    assert not await is_erased(driver)
    await run_erasure(hours=1)
    assert await is_erased(driver)


async def test_confirmation_is_mailed_once(pending_user, run_erasure, providers):
    await run_erasure(days=14)
    await run_erasure(minutes=1)

    [mail] = providers.mail.log.read_messages(recipient="siti@example.com")
    assert mail["subject"] == "Akun Serba kamu sudah dihapus"


async def test_failed_confirmation_is_sent_again(pending_user, run_erasure, resources, providers):
    resources.providers = replace(providers, mail=AsyncMock(**{"send_mail.side_effect": ProviderError("mail", "down")}))
    await run_erasure(days=14)
    resources.providers = providers

    await run_erasure(minutes=1)

    assert len(providers.mail.log.read_messages(recipient="siti@example.com")) == 1


async def test_undeliverable_address_is_cleared_after_a_day(pending_user, run_erasure, resources, providers, open_uow):
    resources.providers = replace(providers, mail=AsyncMock(**{"send_mail.side_effect": ProviderError("mail", "down")}))
    await run_erasure(days=14)

    await run_erasure(hours=24)

    async with open_uow() as uow:
        assert list(await uow.session.scalars(select(DeletionRequest.confirmation_email))) == [None]
