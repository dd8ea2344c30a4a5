import pytest


@pytest.fixture
async def restaurant(create_restaurant):
    return await create_restaurant(code="sari")


@pytest.fixture
async def partner(create_partner, restaurant):
    return await create_partner(restaurant)


@pytest.fixture
async def customer(create_user):
    return await create_user(balance=100_000)
