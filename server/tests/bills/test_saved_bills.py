from serba.bills.erasure import erase_bill_data


def save_bill(user, customer_number="14235567890", nickname="Rumah"):
    return user.put(
        "/bills/saved", {"providerCode": "pln_prepaid", "customerNumber": customer_number, "nickname": nickname}
    )


async def list_saved_bills(user):
    return [(bill["nickname"], bill["customerNumber"]) for bill in (await user.get("/bills/saved")).json()["items"]]


async def test_saving_a_number_again_renames_it(create_user):
    user = await create_user()
    await save_bill(user, "14235567890", "Rumah")

    await save_bill(user, "1423 5567 890", " Rumah Ibu ")

    assert await list_saved_bills(user) == [("Rumah Ibu", "14235567890")]


async def test_invalid_number_is_not_saved(create_user):
    assert (await save_bill(await create_user(), "123")).json()["code"] == "invalid_customer_number"


async def test_31st_number_is_refused(create_user):
    user = await create_user()

    responses = [await save_bill(user, f"142355678{index:02}") for index in range(31)]

    assert [response.status_code for response in responses] == [200] * 30 + [409]


async def test_owner_deletes_a_saved_bill(create_user):
    user = await create_user()
    saved_bill_id = (await save_bill(user)).json()["id"]

    await user.delete(f"/bills/saved/{saved_bill_id}")

    assert await list_saved_bills(user) == []


async def test_deleting_the_bill_of_another_user_returns_404(create_user):
    saved_bill_id = (await save_bill(await create_user())).json()["id"]

    assert (await (await create_user()).delete(f"/bills/saved/{saved_bill_id}")).status_code == 404


async def test_erasure_removes_numbers_names_and_tokens(bill_payer, buy_electricity_token, get_bill_payment, open_uow):
    await save_bill(bill_payer)
    response = await buy_electricity_token()

    async with open_uow() as uow:
        await erase_bill_data(uow, bill_payer.id)

    payment = await get_bill_payment(response)
    assert (payment["customerNumber"], payment["details"]["customerName"], payment["token"]) == ("", None, None)
    assert await list_saved_bills(bill_payer) == []
