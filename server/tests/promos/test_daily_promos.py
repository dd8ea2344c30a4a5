from dev.daily_promos import ensure_daily_promos


async def test_sample_promos_exist_after_midnight(create_user, open_uow, clock):
    customer = await create_user()
    async with open_uow() as uow:
        await ensure_daily_promos(uow)

    clock.advance(days=1)

    promos = (await customer.get("/promos")).json()["items"]
    assert [promo["code"] for promo in promos] == ["HEMAT20", "KENYANG30", "KIRIM25", "SERBA10", "MALMING"]


async def test_renewal_keeps_changed_promo(create_user, create_promo, open_uow):
    customer = await create_user()
    await create_promo(code="HEMAT20", discount_pct=50)

    async with open_uow() as uow:
        await ensure_daily_promos(uow)

    assert (await customer.get("/promos")).json()["items"][0]["discountPct"] == 50
