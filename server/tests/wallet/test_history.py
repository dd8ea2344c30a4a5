import pytest


@pytest.fixture
async def user(create_user):
    user = await create_user()
    for amount in (10_000, 20_000, 30_000):
        await user.post("/wallet/topups", {"amount": amount, "method": "retail_outlet"})
    return user


async def test_pages_list_each_transaction_once_newest_first(user):
    first_page = (await user.get("/wallet/transactions", limit=2)).json()
    second_page = (await user.get("/wallet/transactions", limit=2, cursor=first_page["nextCursor"])).json()

    assert [row["amount"] for row in first_page["items"] + second_page["items"]] == [30_000, 20_000, 10_000]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize(("types", "expected_count"), [("payment", 0), ("topup", 3), (["payment", "topup"], 3)])
async def test_type_filter_lists_only_matching_transactions(user, types, expected_count):
    assert len(await user.list_transactions(type=types)) == expected_count


@pytest.mark.parametrize("params", [{"cursor": "abc"}, {"cursor": "é"}, {"limit": 101}, {"type": "gift"}])
async def test_malformed_parameter_returns_422(user, params):
    assert (await user.get("/wallet/transactions", **params)).status_code == 422


async def test_transaction_of_other_user_returns_404(user, create_user):
    transaction_id = (await user.list_transactions())[0]["id"]
    other_user = await create_user()

    assert (await other_user.get(f"/wallet/transactions/{transaction_id}")).status_code == 404
