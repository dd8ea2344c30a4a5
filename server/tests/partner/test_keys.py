import pytest
import typer

from serba import production
from serba.infrastructure.resources import Resources
from serba.partner import cli
from serba.partner.keys import create_partner_key, revoke_partner_keys


async def test_request_without_key_returns_401(client):
    assert (await client.get("/partner/orders")).status_code == 401


async def test_session_token_is_not_a_partner_key(customer):
    assert (await customer.get("/partner/orders")).status_code == 401


async def test_partner_key_is_not_a_session_token(partner):
    assert (await partner.get("/wallet")).status_code == 401


async def test_revocation_affects_only_that_restaurant(
    partner, restaurant, create_partner, create_restaurant, open_uow
):
    other_partner = await create_partner(await create_restaurant())

    async with open_uow() as uow:
        await revoke_partner_keys(uow, restaurant.id)

    assert (await partner.get("/partner/orders")).status_code == 401
    assert (await other_partner.get("/partner/orders")).status_code == 200


async def test_list_omits_orders_of_other_restaurants(partner, customer, create_restaurant, order_food):
    await order_food(customer, await create_restaurant())

    assert (await partner.get("/partner/orders")).json()["items"] == []


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [("GET", "", None), ("POST", "/confirm", None), ("POST", "/ready", None), ("POST", "/reject", {"reason": "Habis"})],
)
async def test_order_of_other_restaurant_returns_404(
    partner, customer, create_restaurant, order_food, method, suffix, body
):
    order = await order_food(customer, await create_restaurant())

    response = await partner.request(method, f"/partner/orders/{order['id']}{suffix}", json=body)

    assert response.status_code == 404


async def test_dish_of_other_restaurant_returns_404(partner, create_restaurant):
    dish = (await create_restaurant()).dishes[0]

    response = await partner.patch(f"/partner/menu-items/{dish.id}", {"price": 1_000})

    assert response.status_code == 404


@pytest.fixture
def use_test_resources(monkeypatch, resources):
    monkeypatch.setattr(
        production,
        "create_production_resources",
        lambda: Resources(resources.settings, resources.providers, resources.clock),
    )


@pytest.mark.usefixtures("use_test_resources")
async def test_command_creates_key_for_restaurant_code(client, restaurant):
    key = await cli.run_for_restaurant("sari", create_partner_key)

    response = await client.get("/partner/menu", headers={"Authorization": f"Bearer {key}"})

    assert response.json()["restaurant"]["id"] == str(restaurant.id)


@pytest.mark.usefixtures("use_test_resources")
async def test_command_refuses_unknown_restaurant_code():
    with pytest.raises(typer.BadParameter):
        await cli.run_for_restaurant("unknown", create_partner_key)
