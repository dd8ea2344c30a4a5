import asyncio

PATH = "/wallet/topups"
BODY = {"amount": 50_000, "method": "virtual_account"}


async def test_parallel_repeats_return_first_response(user):
    responses = await asyncio.gather(*(user.post(PATH, BODY, idempotency_key="key") for _ in range(5)))

    assert {(response.status_code, response.json()["id"]) for response in responses} == {
        (201, responses[0].json()["id"])
    }
    assert len(await user.list_transactions()) == 1


async def test_other_body_under_same_key_returns_409(user):
    await user.post(PATH, BODY, idempotency_key="key")

    response = await user.post(PATH, BODY | {"amount": 60_000}, idempotency_key="key")

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


async def test_refused_request_leaves_key_unused(user):
    await user.post(PATH, BODY | {"amount": 5}, idempotency_key="key")

    assert (await user.post(PATH, BODY, idempotency_key="key")).status_code == 201


async def test_stored_response_is_readable_by_key(user):
    response = await user.post(PATH, BODY, idempotency_key="key")

    assert (await user.get("/idempotency-keys/key")).json() == {"statusCode": 201, "body": response.json()}


async def test_key_is_scoped_to_user(user, create_user):
    await user.post(PATH, BODY, idempotency_key="key")
    other_user = await create_user()

    assert (await other_user.get("/idempotency-keys/key")).status_code == 404


async def test_missing_key_returns_422(user):
    assert (await user.request("POST", PATH, json=BODY)).status_code == 422
