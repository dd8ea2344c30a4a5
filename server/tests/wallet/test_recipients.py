import pytest

from serba.wallet.transfers.recipients import mask_name


def look_up_recipient(user, phone):
    return user.post("/wallet/recipient-lookups", {"phone": phone})


async def test_lookup_returns_only_masked_name_for_typed_number(payer, create_user):
    await create_user(name="Dewi Lestari", phone="+6281234500123")

    response = await look_up_recipient(payer, "0812-3450-0123")

    assert response.json() == {"phone": "+6281234500123", "maskedName": "De** Le*****"}


@pytest.mark.parametrize(("name", "expected"), [("Ani", "A**"), ("M  Ridwan", "M Ri****"), ("", "")])
def test_masked_name_keeps_first_letters_of_each_word(name, expected):
    assert mask_name(name) == expected


async def test_lookups_of_unknown_numbers_are_rate_limited(payer, payee):
    for _ in range(20):
        await look_up_recipient(payer, "081299990000")

    assert (await look_up_recipient(payer, payee.phone)).status_code == 429


async def test_recent_recipients_are_distinct_and_newest_first(payer, payee, create_user, send_transfer):
    other_payee = await create_user()
    for recipient in (payee, other_payee, payee):
        await send_transfer(payer, recipient)

    items = (await payer.get("/wallet/recent-recipients")).json()["items"]

    assert [item["phone"] for item in items] == [payee.phone, other_payee.phone]
