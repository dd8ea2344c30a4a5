import pytest


@pytest.fixture
async def ride(start_ride):
    return await start_ride("picked_up")
