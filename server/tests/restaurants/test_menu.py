from datetime import time
from io import BytesIO
from uuid import uuid4

from PIL import Image

from serba.restaurants.catalogue import set_photo
from serba.restaurants.models import MenuItem


async def test_menu_lists_dishes_in_sort_order_with_availability(create_user, create_restaurant):
    restaurant = await create_restaurant(dishes=[{"name": "Soto"}, {"name": "Batagor", "available": False}])

    menu = (await (await create_user()).get(f"/restaurants/{restaurant.id}/menu")).json()

    assert [(dish["name"], dish["available"]) for dish in menu["items"]] == [("Soto", True), ("Batagor", False)]


async def test_opening_hours_use_jakarta_time(create_user, create_restaurant):
    restaurant = await create_restaurant(opens_at=time(9), closes_at=time(11))

    menu = (await (await create_user()).get(f"/restaurants/{restaurant.id}/menu")).json()

    assert menu["restaurant"]["isOpen"] is True


async def test_unknown_restaurant_returns_404(create_user):
    response = await (await create_user()).get(f"/restaurants/{uuid4()}/menu")

    assert response.status_code == 404


async def test_repeated_upsert_keeps_ids(create_restaurant):
    first = await create_restaurant(code="sari")

    second = await create_restaurant(code="sari")

    assert (second.id, [dish.id for dish in second.dishes]) == (first.id, [dish.id for dish in first.dishes])


async def test_thumbnail_is_served_resized_and_cacheable(client, create_restaurant, open_uow):
    restaurant, photo = await create_restaurant(), BytesIO()
    Image.new("RGB", (2000, 1000), "orange").save(photo, "JPEG")
    async with open_uow() as uow:
        dish = await uow.session.get(MenuItem, restaurant.dishes[0].id)
        await set_photo(uow, dish, photo.getvalue())

    response = await client.get(dish.thumbnail_url)

    assert Image.open(BytesIO(response.content)).size == (400, 200)
    assert "immutable" in response.headers["Cache-Control"]
