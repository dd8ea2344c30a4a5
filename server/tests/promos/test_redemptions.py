import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

from serba.catalogue_import.formats import ImportKind
from serba.catalogue_import.service import import_catalogue
from serba.pricing.schemas import OrderKind
from serba.promos.errors import PromoError
from serba.promos.redemptions import recalculate_discount, redeem_promo, release_promo
from serba.users.models import User


@pytest.fixture
def redeem_code(open_uow):
    """Return the discount on a 20,000 ride, or the refusal's code."""

    async def redeem_code(customer, order_id=None):
        try:
            async with open_uow() as uow:
                user = await uow.session.get(User, customer.id)
                return await redeem_promo(
                    uow, user=user, code="HEMAT20", service=OrderKind.RIDE, total=20_000, order_id=order_id or uuid4()
                )
        except PromoError as error:
            return error.code

    return redeem_code


async def test_parallel_redemptions_respect_per_user_limit(create_user, create_promo, redeem_code):
    customer = await create_user()
    await create_promo(per_user_limit=2)

    results = await asyncio.gather(*[redeem_code(customer) for _ in range(6)])

    assert (results.count(4_000), results.count("promo_limit_reached")) == (2, 4)


async def test_parallel_redemptions_respect_total_quota(create_user, create_promo, redeem_code):
    customers = [await create_user() for _ in range(6)]
    await create_promo(total_quota=2)

    results = await asyncio.gather(*map(redeem_code, customers))

    assert (results.count(4_000), results.count("promo_sold_out")) == (2, 4)


async def test_repeated_release_returns_one_use(create_user, create_promo, redeem_code, open_uow):
    customer, order_id = await create_user(), uuid4()
    await create_promo(total_quota=1)
    await redeem_code(customer, order_id)

    async with open_uow() as uow:
        await release_promo(uow, order_id)
        await release_promo(uow, order_id)

    assert [await redeem_code(customer), await redeem_code(await create_user())] == [4_000, "promo_sold_out"]


async def test_limit_survives_erasure_and_registration(create_user, create_promo, redeem_code, open_uow):
    customer = await create_user()
    await create_promo()
    await redeem_code(customer)
    async with open_uow() as uow:
        (await uow.session.get(User, customer.id)).phone = None

    result = await redeem_code(await create_user(phone=customer.phone))

    assert result == "promo_limit_reached"


async def test_code_repeated_on_next_day_has_new_limit(create_user, create_promo, redeem_code, clock):
    customer = await create_user()
    await create_promo()
    await redeem_code(customer)

    clock.advance(days=1)
    await create_promo()

    assert await redeem_code(customer) == 4_000


async def test_updating_promo_keeps_its_redemptions(create_user, create_promo, redeem_code):
    await create_promo(total_quota=1)
    await redeem_code(await create_user())

    await create_promo(total_quota=1, title="Judul baru")

    assert await redeem_code(await create_user()) == "promo_sold_out"


async def test_quota_added_later_counts_earlier_uses(create_user, create_promo, redeem_code):
    await create_promo()
    await redeem_code(await create_user())

    await create_promo(total_quota=1)

    assert await redeem_code(await create_user()) == "promo_sold_out"


async def test_imported_quota_counts_earlier_uses(create_user, create_promo, redeem_code, open_uow):
    promo = await create_promo()
    await redeem_code(await create_user())
    content = f"code,valid_date,total_quota\nHEMAT20,{promo.valid_date},1".encode()

    async with open_uow() as uow:
        await import_catalogue(uow.session, ImportKind.PROMOS, file_name="promos.csv", content=content, now=uow.now)

    assert await redeem_code(await create_user()) == "promo_sold_out"


async def test_promo_without_quota_does_not_wait_for_another_checkout(create_user, create_promo, open_uow):
    customers = [await create_user() for _ in range(2)]
    await create_promo()
    terms = {"code": "HEMAT20", "service": OrderKind.RIDE, "total": 20_000}

    async with open_uow() as first_uow, open_uow() as second_uow:
        await second_uow.session.execute(text("SET LOCAL lock_timeout = '1s'"))
        discounts = [
            await redeem_promo(uow, user=await uow.session.get(User, customer.id), order_id=uuid4(), **terms)
            for uow, customer in zip((first_uow, second_uow), customers, strict=True)
        ]

    assert discounts == [4_000, 4_000]


@pytest.mark.parametrize(("total", "expected_discount"), [(30_000, 6_000), (19_500, 0)])
async def test_discount_follows_new_total_after_midnight(
    create_user, create_promo, redeem_code, open_uow, clock, total, expected_discount
):
    order_id = uuid4()
    await create_promo(min_spend=20_000)
    await redeem_code(await create_user(), order_id)
    clock.advance(days=1)

    async with open_uow() as uow:
        discount = await recalculate_discount(uow, order_id=order_id, total=total)

    assert discount == expected_discount
