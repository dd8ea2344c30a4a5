import pytest


@pytest.fixture
async def restaurant(create_restaurant):
    return await create_restaurant(code="sari")


@pytest.fixture
async def partner(create_partner, restaurant):
    return await create_partner(restaurant)
