from uuid import UUID

from serba.orders.jobs import accept_offer, cancel_job
from serba.orders.queries import lock_order
from serba.users.models import User
from tests.fixtures.locks import start_blocked_call


async def read_locked_driver(open_uow, order):
    async with open_uow() as uow:
        return (await lock_order(uow, UUID(order["id"]))).driver


async def test_lock_that_waited_for_acceptance_loads_the_driver(customer, driver, create_ride, open_uow):
    order = await create_ride(customer)
    offer = await driver.get_offer()

    async with open_uow() as uow:
        await accept_offer(uow, offer_id=offer["id"], driver=await uow.session.get(User, driver.id))
        task = await start_blocked_call(uow, read_locked_driver(open_uow, order))

    assert (await task).id == driver.id


async def test_lock_that_waited_for_job_cancellation_loads_no_driver(driver, start_ride, open_uow):
    order = await start_ride("accepted")

    async with open_uow() as uow:
        await cancel_job(uow, order_id=order["id"], driver_id=driver.id, reason="Ban bocor")
        task = await start_blocked_call(uow, read_locked_driver(open_uow, order))

    assert await task is None


async def test_lock_that_waited_for_reassignment_loads_the_new_driver(create_driver, start_ride, open_uow):
    order = await start_ride("accepted")
    new_driver = await create_driver()

    async with open_uow() as uow:
        (await lock_order(uow, order["id"])).driver = await uow.session.get(User, new_driver.id)
        task = await start_blocked_call(uow, read_locked_driver(open_uow, order))

    assert (await task).id == new_driver.id
