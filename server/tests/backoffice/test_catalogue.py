import re

import pytest

from tests.fixtures.backoffice import create_png

PROMO = {
    "code": " baru15 ",
    "valid_date": "2027-01-15",
    "title": "Diskon baru",
    "discount_pct": "15",
    "max_discount": "10.000",
    "services": ["ride", "food"],
}
DISH = {"code": "SOTO", "section": "Kuah", "name": "Soto Betawi", "price": "30.000", "available": "yes"}
RESTAURANT = {"code": "R1", "name": "Dapur", "cuisine": "padang", "address": "Jl. A", "lat": "-6,2", "lng": "106,82"}
# Larger than the API's default body limit.
MP4_CONTENT = b"\x00\x00\x00\x18ftyp" + bytes(2 * 1024 * 1024)


@pytest.fixture
def list_dishes(payee):
    async def list_dishes(restaurant):
        return (await payee.get(f"/restaurants/{restaurant.id}/menu")).json()["items"]

    return list_dishes


async def create_key(operator, restaurant):
    response = await operator.run_action("restaurants", "create-key", restaurant.id)
    return {"Authorization": f"Bearer {re.search(r'serba_partner_[\w-]+', response.text)[0]}"}


async def test_created_promo_reaches_app(operator, payee):
    await operator.run_action("promos", "create", **PROMO)

    [promo] = (await payee.get("/promos")).json()["items"]
    assert (promo["code"], promo["maxDiscount"], promo["services"]) == ("BARU15", 10_000, ["food", "ride"])


@pytest.mark.parametrize("expected_text", ["Maximum discount: Rp10.000", "Discount (%): 15", "Services: Food, Ride"])
async def test_audit_log_formats_promo_fields(operator, expected_text):
    response = await operator.run_action("promos", "create", **PROMO)

    assert expected_text in response.visible_text


async def test_audit_log_formats_boolean_field(operator):
    response = await operator.run_action("restaurants", "create", is_listed="yes", **RESTAURANT)

    assert "Listed in the app: Yes" in response.visible_text


async def test_create_does_not_overwrite_promo(operator):
    await operator.run_action("promos", "create", **PROMO)

    assert "already exists" in (await operator.run_action("promos", "create", **PROMO)).visible_text


async def test_form_applies_domain_limits(operator):
    response = await operator.run_action("promos", "create", **PROMO | {"discount_pct": "101"})

    assert "This must be less than or equal to 100." in response.visible_text


async def test_edit_keeps_locked_fields(operator, create_promo, payee):
    promo = await create_promo()

    await operator.run_action("promos", "edit", promo.id, **PROMO)

    [promo] = (await payee.get("/promos")).json()["items"]
    assert (promo["code"], promo["discountPct"]) == ("HEMAT20", 15)


async def test_repeat_copies_promo_to_another_day(operator, create_promo):
    await operator.run_action("promos", "repeat", (await create_promo()).id, valid_date="2027-01-16")

    assert "HEMAT20 16 Jan 2027" in (await operator.get("/promos/list", tab="upcoming")).visible_text


async def test_delete_removes_unused_promo(operator, create_promo):
    response = await operator.run_action("promos", "delete", (await create_promo()).id)

    assert "No promos here." in response.visible_text


async def test_created_restaurant_has_photo(operator):
    response = await operator.run_action(
        "restaurants", "create", files={"photo": ("a.png", create_png())}, **RESTAURANT
    )

    assert "Position -6.2, 106.82" in response.visible_text
    assert 'src="/media/' in response.text


async def test_invalid_photo_saves_nothing(operator):
    response = await operator.run_action("restaurants", "create", files={"photo": ("a.png", b"text")}, **RESTAURANT)

    assert "not a JPEG, PNG or WebP" in response.visible_text
    assert "No restaurants here." in (await operator.get("/restaurants/list")).visible_text


async def test_added_dish_reaches_menu(operator, create_restaurant, list_dishes):
    restaurant = await create_restaurant(dishes=[])

    await operator.run_action("restaurants", "add-dish", restaurant.id, **DISH)

    assert [(dish["name"], dish["price"]) for dish in await list_dishes(restaurant)] == [("Soto Betawi", 30_000)]


async def test_deleted_dish_leaves_menu(operator, create_restaurant, list_dishes):
    restaurant = await create_restaurant()

    await operator.run_action("dishes", "delete", restaurant.dishes[0].id)

    assert [dish["id"] for dish in await list_dishes(restaurant)] == [str(restaurant.dishes[1].id)]


async def test_created_key_authorizes_partner_api(operator, create_restaurant, client):
    headers = await create_key(operator, await create_restaurant())

    assert (await client.get("/partner/orders", headers=headers)).status_code == 200


async def test_revoked_key_is_refused(operator, create_restaurant, client):
    restaurant = await create_restaurant()
    headers = await create_key(operator, restaurant)

    await operator.run_action("restaurants", "revoke-keys", restaurant.id)

    assert (await client.get("/partner/orders", headers=headers)).status_code == 401


async def test_created_title_has_poster(operator):
    fields = {"slug": "Senja", "name": "Senja", "synopsis": "Kisah", "files": {"poster": ("a.png", create_png())}}

    assert 'src="/media/' in (await operator.run_action("titles", "create", **fields)).text


async def test_uploaded_episode_is_streamed(operator, create_title, payee):
    title = await create_title(episode_count=0)

    files = {"video": ("1.mp4", MP4_CONTENT)}
    await operator.run_action("titles", "add-episode", title.id, files=files, no="1", duration_s="600")

    [episode] = (await payee.get(f"/titles/{title.id}")).json()["episodes"]
    assert (await payee.get(episode["streamUrl"])).content == MP4_CONTENT


async def test_episode_needs_source(operator, create_title):
    title = await create_title(episode_count=0)

    response = await operator.run_action("titles", "add-episode", title.id, no="1", duration_s="600")

    assert "either a video file or an HLS address" in response.visible_text


@pytest.mark.parametrize("kind", ["restaurants", "promos", "titles"])
async def test_downloaded_template_imports(operator, kind):
    template = (await operator.get(f"/{kind}/template")).content

    response = await operator.run_action(kind, "import", files={"file": ("template.xlsx", template)})

    assert f"{kind.capitalize()}: 1 created" in response.visible_text


async def test_rejected_import_lists_problems(operator):
    content = b"restaurant_code;dish_code;price\nR1;D1;<b>x</b>\n"

    response = await operator.run_action("restaurants", "import", files={"file": ("menu.csv", content)})

    assert "2 price Enter a whole number, such as 25000 or 25.000 (found “<b>x</b>”)." in response.visible_text
