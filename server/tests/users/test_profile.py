import pytest

ADDRESS = {"label": "Rumah", "text": "Jalan Sabang 1", "lat": -6.2, "lng": 106.8}


@pytest.fixture
async def user(create_user):
    return await create_user()


async def list_labels(user):
    return [address["label"] for address in (await user.get("/me/addresses")).json()["items"]]


async def test_omitted_field_keeps_its_value(user):
    await user.patch("/me", {"email": "siti@example.com"})

    profile = (await user.patch("/me", {"name": " Siti R "})).json()

    assert (profile["name"], profile["email"]) == ("Siti R", "siti@example.com")


async def test_null_email_removes_address(user):
    await user.patch("/me", {"email": "siti@example.com"})

    await user.patch("/me", {"email": None})

    assert (await user.get("/me")).json()["email"] is None


@pytest.mark.parametrize("body", [{"name": "  "}, {"name": "a\x00b"}, {"name": "x" * 81}, {"email": "siti@"}])
async def test_malformed_profile_returns_422(user, body):
    assert (await user.patch("/me", body)).status_code == 422


async def test_address_is_updated(user):
    address_id = (await user.post("/me/addresses", ADDRESS)).json()["id"]

    await user.put(f"/me/addresses/{address_id}", ADDRESS | {"label": "Kantor"})

    assert await list_labels(user) == ["Kantor"]


async def test_address_is_deleted(user):
    address_id = (await user.post("/me/addresses", ADDRESS)).json()["id"]

    await user.delete(f"/me/addresses/{address_id}")

    assert await list_labels(user) == []


async def test_address_of_other_user_cannot_be_deleted(user, create_user):
    address_id = (await user.post("/me/addresses", ADDRESS)).json()["id"]
    other_user = await create_user()

    response = await other_user.delete(f"/me/addresses/{address_id}")

    assert (response.status_code, await list_labels(user)) == (404, ["Rumah"])


async def test_twenty_first_address_is_refused(user):
    for _ in range(20):
        await user.post("/me/addresses", ADDRESS)

    assert (await user.post("/me/addresses", ADDRESS)).json()["code"] == "address_limit_reached"
