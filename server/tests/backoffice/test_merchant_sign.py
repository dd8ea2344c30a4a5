import pytest

from serba.wallet.qr.merchants import upsert_merchant
from serba.wallet.qr.schemas import MerchantInput


@pytest.fixture
async def merchant(open_uow):
    async with open_uow() as uow:
        return await upsert_merchant(uow, MerchantInput(nmid="ID1027000000001", name="<b>x</b>", city="Jakarta"))


async def test_sign_shows_the_name_as_text(operator, merchant):
    assert "<b>x</b> NMID ID1027000000001" in (await operator.get(f"/merchants/sign/{merchant.id}")).visible_text


async def test_sign_needs_an_operator(client, merchant):
    response = await client.get(f"/admin/merchants/sign/{merchant.id}")

    assert response.headers["location"] == "/admin/login"
