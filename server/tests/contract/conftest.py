from dataclasses import dataclass

import pytest

from dev.logins import TEST_PIN
from tests.fixtures.orders import quote_parcel
from tests.fixtures.responses import get_body
from tests.geo.grid_map import TOLL_DROPOFF, create_location


@dataclass
class Scenario:
    """Signed-in clients by role, and the ids of what `customer` has created."""

    actors: dict
    ids: dict


@pytest.fixture
async def unrelated_user(create_driver):
    """Has every role that a user can have, and no part in any order."""
    return await create_driver(name="Joko Susilo", location=TOLL_DROPOFF, balance=500_000, pin=TEST_PIN)


async def create_account_rows(customer, recipient):
    async def create_row(method, path, body):
        response = await customer.request(method, path, {"Idempotency-Key": path.replace("/", ".")}, json=body)
        return get_body(response)["id"]

    bill = {"providerCode": "pln_postpaid", "customerNumber": "512345678901"}
    transfer = {"recipientPhone": recipient.phone, "amount": 10_000, "pin": TEST_PIN}
    transaction_id = await create_row("POST", "/wallet/transfers", transfer)
    ticket = {"subjectId": transaction_id, "reason": "other", "text": "Tolong"}
    return {
        "key": ".wallet.transfers",
        "transaction_id": transaction_id,
        "ticket_id": await create_row("POST", "/support/tickets", ticket),
        "address_id": await create_row("POST", "/me/addresses", {"label": "Rumah", **create_location().model_dump()}),
        "topup_id": await create_row("POST", "/wallet/topups", {"amount": 50_000, "method": "virtual_account"}),
        "inquiry_id": await create_row("POST", "/bills/inquiries", bill),
        "saved_bill_id": await create_row("PUT", "/bills/saved", bill | {"nickname": "Rumah"}),
    }


@pytest.fixture
def create_orders(create_driver, create_ride, create_parcel, order_food, advance_order):
    """An accepted ride, a parcel that is on offer to a second driver, and an unconfirmed food order."""

    async def create_orders(customer, restaurant):
        driver = await create_driver(pin=TEST_PIN)
        ride = await advance_order(await create_ride(customer), driver, "accepted")
        offered_driver = await create_driver(pin=TEST_PIN)
        parcel = await create_parcel(customer)
        new_dropoff = {"dropoff": create_location(north_meters=-3000).model_dump()}
        dropoff_quote = get_body(await customer.post(f"/orders/{ride['id']}/dropoff-quotes", new_dropoff))
        ids = {
            "order_id": ride["id"],
            "parcel_id": parcel["id"],
            "food_order_id": (await order_food(customer, restaurant))["id"],
            "offer_id": (await offered_driver.get_offer())["id"],
            "quote_id": (await quote_parcel(customer))["quoteId"],
            "dropoff_quote_id": dropoff_quote["quoteId"],
        }
        return {"driver": driver, "offered_driver": offered_driver}, ids

    return create_orders


@pytest.fixture
def create_scenario(
    bill_payer, buy_electricity_token, unrelated_user, create_user, create_restaurant, create_partner, create_orders
):
    async def create_scenario():
        restaurant = await create_restaurant()
        drivers, order_ids = await create_orders(bill_payer, restaurant)
        actors = drivers | {
            "customer": bill_payer,
            "unrelated_user": unrelated_user,
            "restaurant": await create_partner(restaurant),
            "other_restaurant": await create_partner(await create_restaurant()),
        }
        ids = order_ids | await create_account_rows(bill_payer, await create_user())
        ids["payment_id"] = get_body(await buy_electricity_token())["id"]
        ids["restaurant_id"] = str(restaurant.id)
        ids["menu_item_id"] = str(restaurant.dishes[0].id)
        return Scenario(actors, ids)

    return create_scenario


@pytest.fixture
async def scenario(create_scenario):
    return await create_scenario()
