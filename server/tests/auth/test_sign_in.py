import asyncio
from collections import Counter

import pytest
from sqlalchemy import select

from serba.auth.models import SmsCode
from tests.fixtures.codes import get_wrong_code
from tests.fixtures.shared_data import TYPED_INPUTS

PHONE = "+6281234500123"
PHONE_CASES = TYPED_INPUTS["phone_numbers"]


@pytest.fixture
def request_code(client, providers):
    async def request_code():
        await client.post("/auth/code", json={"phone": PHONE})
        return providers.sms.find_latest_code(PHONE)

    return request_code


@pytest.fixture
def verify_code(client):
    return lambda code: client.post("/auth/verify", json={"phone": PHONE, "code": code})


@pytest.mark.parametrize("case", [case for case in PHONE_CASES if case["expected"]], ids=lambda case: case["input"])
async def test_typed_phone_number_is_normalized(client, case):
    response = await client.post("/auth/code", json={"phone": case["input"]})

    assert response.json()["phone"] == case["expected"]


@pytest.mark.parametrize(
    ("phone", "reason"), [("021 5550123", "not_mobile"), ("+65 9123 4567", "foreign"), ("0812", "malformed")]
)
async def test_unusable_phone_number_is_refused_with_reason(client, phone, reason):
    response = await client.post("/auth/code", json={"phone": phone})

    assert (response.status_code, response.json()["details"]) == (422, {"reason": reason})


async def test_first_sign_in_creates_new_user(request_code, verify_code):
    response = await verify_code(await request_code())

    assert response.json()["isNew"] is True


async def test_sign_in_returns_existing_user(create_user, request_code, verify_code):
    user = await create_user(phone=PHONE)

    body = (await verify_code(await request_code())).json()

    assert (body["isNew"], body["user"]["id"]) == (False, str(user.id))


async def test_code_is_stored_as_argon2_hash(request_code, open_uow):
    await request_code()

    async with open_uow() as uow:
        assert (await uow.session.scalar(select(SmsCode.code_hash))).startswith("$argon2id$")


async def test_wrong_code_reports_attempts_left(request_code, verify_code):
    response = await verify_code(get_wrong_code(await request_code()))

    assert (response.status_code, response.json()["details"]) == (409, {"attemptsLeft": 4})


async def test_correct_code_is_refused_after_five_wrong_attempts(request_code, verify_code):
    code = await request_code()
    for _ in range(5):
        await verify_code(get_wrong_code(code))

    assert (await verify_code(code)).json()["code"] == "code_attempts_exceeded"


async def test_only_five_of_twenty_parallel_attempts_are_evaluated(request_code, verify_code):
    wrong_code = get_wrong_code(await request_code())

    responses = await asyncio.gather(*(verify_code(wrong_code) for _ in range(20)))

    assert Counter(response.json()["code"] for response in responses) == {"wrong_code": 5, "code_attempts_exceeded": 15}


@pytest.mark.parametrize(("elapsed_seconds", "status_code"), [(299, 200), (300, 409)])
async def test_code_expires_after_five_minutes(request_code, verify_code, clock, elapsed_seconds, status_code):
    code = await request_code()
    clock.advance(seconds=elapsed_seconds)

    assert (await verify_code(code)).status_code == status_code


async def test_code_signs_in_once_under_parallel_use(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_resend_invalidates_previous_code(request_code, verify_code, monkeypatch):
    random_values = iter([111_222, 333_444])
    monkeypatch.setattr("serba.auth.codes.secrets.randbelow", lambda _: next(random_values))
    await request_code()
    await request_code()

    assert [(await verify_code(code)).status_code for code in ("111222", "333444")] == [409, 200]


async def test_typed_forms_of_one_number_share_the_hourly_limit(client):
    typed_numbers = [case["input"] for case in PHONE_CASES if case["expected"] == PHONE]

    responses = await asyncio.gather(*(client.post("/auth/code", json={"phone": phone}) for phone in typed_numbers))

    assert Counter(response.status_code for response in responses) == {200: 5, 429: 1}


async def test_hourly_limit_reports_when_to_retry(client, request_code, clock):
    for _ in range(5):
        await request_code()
    clock.advance(minutes=50)

    response = await client.post("/auth/code", json={"phone": PHONE})

    assert response.headers["Retry-After"] == "600"
