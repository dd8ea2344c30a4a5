import pytest


@pytest.fixture
async def customer(create_user):
    return await create_user(balance=100_000)


@pytest.fixture
async def driver(create_driver):
    return await create_driver()


@pytest.fixture
async def ride(customer, driver, create_ride, advance_order):
    """A ride that is under way."""
    order = await create_ride(customer)
    return await advance_order(order, driver, "picked_up")
