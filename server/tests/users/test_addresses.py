ADDRESS = {"label": "Rumah", "text": "Jalan Sabang 1", "lat": -6.2, "lng": 106.8}


async def list_labels(user):
    return [address["label"] for address in (await user.get("/me/addresses")).json()["items"]]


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


async def test_repeated_request_adds_no_duplicate(user):
    await user.post("/me/addresses", ADDRESS)

    await user.post("/me/addresses", ADDRESS)

    assert await list_labels(user) == ["Rumah"]


async def test_twenty_first_address_is_refused(user):
    for index in range(20):
        await user.post("/me/addresses", ADDRESS | {"label": f"Alamat {index}"})

    assert (await user.post("/me/addresses", ADDRESS)).json()["code"] == "address_limit_reached"
