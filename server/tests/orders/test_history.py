import pytest

from tests.geo.grid_map import DROPOFF, create_location


async def list_kinds(user, **params):
    return [order["kind"] for order in (await user.get("/orders", **params)).json()["items"]]


@pytest.mark.parametrize(
    ("params", "expected_kinds"),
    [
        ({}, ["courier", "ride"]),
        ({"state": "active"}, ["courier"]),
        ({"state": "past"}, ["ride"]),
        ({"kind": "ride"}, ["ride"]),
        ({"state": "past", "kind": "courier"}, []),
    ],
)
async def test_list_is_filtered_by_state_and_kind(customer, start_ride, create_parcel, params, expected_kinds):
    await start_ride("completed")
    await create_parcel(customer)

    assert await list_kinds(customer, **params) == expected_kinds


async def test_cursor_continues_list(customer, create_ride, create_parcel):
    await create_ride(customer)
    await create_parcel(customer)

    cursor = (await customer.get("/orders", limit=1)).json()["nextCursor"]

    assert await list_kinds(customer, cursor=cursor) == ["ride"]


async def test_list_holds_only_own_orders(driver, start_ride):
    await start_ride("completed")

    assert await list_kinds(driver) == []


async def test_frequent_destinations_rank_completed_rides_by_count(customer, start_ride, create_ride):
    for dropoff in (DROPOFF, DROPOFF, create_location(0, 2000, "Pasar Baru")):
        await start_ride("completed", dropoff=dropoff)
    await create_ride(customer, dropoff=create_location(3000, 0, "Belum selesai"))

    items = (await customer.get("/orders/frequent-destinations")).json()["items"]

    assert [(item["text"], item["orderCount"]) for item in items] == [("Grand Indonesia", 2), ("Pasar Baru", 1)]
