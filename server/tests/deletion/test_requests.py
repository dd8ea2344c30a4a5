import pytest

from dev.logins import TEST_PIN
from serba.deletion.service import request_deletion
from tests.fixtures.locks import start_blocked_call
from tests.fixtures.orders import place_order, quote_ride
from tests.fixtures.responses import get_refusal

PATH = "/me/deletion-request"
TOPUP = {"amount": 50_000, "method": "virtual_account"}


async def list_blockers(user):
    return sorted((blocker["type"], blocker["amount"]) for blocker in (await user.get(PATH)).json()["blockers"])


async def test_request_revokes_every_session(create_user):
    user = await create_user()
    second_device = await create_user(phone=user.phone)

    await user.post(PATH)

    assert [(await device.get("/me")).status_code for device in (user, second_device)] == [401, 401]


async def test_transferable_balance_cannot_be_forfeited(create_user):
    user = await create_user(balance=10_000)

    response = await user.post(PATH, {"forfeitAmount": 10_000})

    assert get_refusal(response) == (409, "deletion_blocked")
    assert await list_blockers(user) == [("balance", 10_000)]


@pytest.mark.parametrize("body", [None, {"forfeitAmount": 5_000}])
async def test_small_balance_needs_confirmation_of_its_exact_amount(create_user, body):
    user = await create_user(balance=9_999)

    assert get_refusal(await user.post(PATH, body)) == (409, "forfeit_not_confirmed")


async def test_order_blocks_its_customer_and_its_driver(create_user, create_driver, create_ride, advance_order):
    driver, customer = await create_driver(), await create_user()

    await advance_order(await create_ride(customer, payment_method="cash"), driver, "accepted")

    assert await list_blockers(customer) == [("active_order", 20_000)]
    assert await list_blockers(driver) == [("active_job", 20_000)]
    assert get_refusal(await driver.post(PATH)) == (409, "deletion_blocked")


async def test_commission_debt_blocks(create_user, create_driver, create_ride, advance_order):
    driver = await create_driver()

    await advance_order(await create_ride(await create_user(), payment_method="cash"), driver, "completed")

    assert await list_blockers(driver) == [("commission_debt", 4_000)]


async def test_pending_topup_blocks_until_it_expires(create_user, clock):
    user = await create_user()
    await user.post("/wallet/topups", TOPUP)
    assert await list_blockers(user) == [("pending_topup", 50_000)]

    clock.advance(hours=24)

    assert await list_blockers(user) == []


async def test_pending_bill_blocks(bill_payer, buy_electricity_token):
    await buy_electricity_token("14235568888")

    assert ("pending_bill", 102_500) in await list_blockers(bill_payer)


async def test_pending_withdrawal_blocks(payer, request_withdrawal):
    await request_withdrawal(payer, 500_000, accountNumber="1234568888")

    assert await list_blockers(payer) == [("pending_withdrawal", 500_000)]


async def test_request_moves_open_offer_to_next_driver(create_user, create_driver, create_ride):
    nearest_driver = await create_driver()
    await create_ride(await create_user(), payment_method="cash")
    next_driver = await create_driver()

    await nearest_driver.post(PATH)

    assert await next_driver.get_offer() is not None


async def test_cancelling_keeps_the_balance_marked_for_forfeit(create_user, sign_in_again, run_erasure):
    user = await create_user(balance=7_500)
    await user.post(PATH, {"forfeitAmount": 7_500})
    await sign_in_again(user)

    await user.delete(PATH)
    await run_erasure(days=15)

    assert (await user.get("/me")).json()["deletionRequestedAt"] is None
    assert await user.get_balance() == 7_500


async def test_repeated_request_keeps_the_due_time(pending_user, sign_in_again, clock):
    clock.advance(days=3)
    await sign_in_again(pending_user)

    await pending_user.post(PATH)

    await sign_in_again(pending_user)
    assert (await pending_user.get(PATH)).json()["dueAt"].startswith("2027-01-29T03:00")


async def test_transfer_to_pending_account_is_refused(pending_user, payer, send_transfer):
    response = await send_transfer(payer, pending_user)

    assert response.is_client_error
    assert await payer.get_balance() == 500_000


async def test_pending_account_cannot_order(pending_user, sign_in_again):
    await sign_in_again(pending_user)

    response = await place_order(pending_user, await quote_ride(pending_user), "cash")

    assert get_refusal(response) == (409, "deletion_pending")


async def test_pending_account_cannot_top_up(pending_user, sign_in_again):
    await sign_in_again(pending_user)

    assert get_refusal(await pending_user.post("/wallet/topups", TOPUP)) == (409, "deletion_pending")


async def test_pending_account_cannot_tip(create_user, create_driver, create_ride, advance_order, sign_in_again):
    driver, customer = await create_driver(), await create_user(balance=25_000)
    order = await advance_order(await create_ride(customer), driver, "completed")
    await customer.post(PATH, {"forfeitAmount": 5_000})
    await sign_in_again(customer)

    response = await customer.post(f"/orders/{order['id']}/tip", {"amount": 2_000})

    assert get_refusal(response) == (409, "deletion_pending")


async def test_pending_driver_cannot_go_online(create_driver, sign_in_again):
    driver = await create_driver()
    await driver.post(PATH)
    await sign_in_again(driver)

    assert get_refusal(await driver.go_online()) == (409, "deletion_pending")


@pytest.fixture
def send_during_deletion_request(open_uow):
    """Return the response of a call that starts before the user's deletion request commits."""

    async def send_during_deletion_request(user, call):
        async with open_uow() as uow:
            await request_deletion(uow, user.id, confirmed_forfeit_amount=0)
            task = await start_blocked_call(uow, call)
        return await task

    return send_during_deletion_request


async def test_order_racing_with_a_request_is_refused(create_user, send_during_deletion_request):
    user = await create_user()

    response = await send_during_deletion_request(user, place_order(user, await quote_ride(user), "cash"))

    assert get_refusal(response) == (409, "deletion_pending")


async def test_transfer_racing_with_a_request_moves_nothing(create_user, send_transfer, send_during_deletion_request):
    sender, recipient = await create_user(balance=50_000, pin=TEST_PIN), await create_user()

    response = await send_during_deletion_request(recipient, send_transfer(sender, recipient))

    assert response.is_client_error
    assert await sender.get_balance() == 50_000


async def test_acceptance_racing_with_a_request_is_refused(
    create_user, create_driver, create_ride, send_during_deletion_request
):
    driver = await create_driver()
    await create_ride(await create_user(), payment_method="cash")

    response = await send_during_deletion_request(driver, driver.answer_offer("accept", await driver.get_offer()))

    assert get_refusal(response) == (409, "offer_closed")
