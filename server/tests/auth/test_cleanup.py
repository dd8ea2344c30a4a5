import pytest
from sqlalchemy import func, select

from serba.auth.models import SmsCode
from serba.auth.tasks import delete_expired_rows


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 1), (61, 0)])
async def test_code_is_deleted_after_one_hour(client, resources, clock, open_uow, age_minutes, expected_count):
    await client.post("/auth/code", json={"phone": "081234500123"})
    clock.advance(minutes=age_minutes)

    await delete_expired_rows(resources)

    async with open_uow() as uow:
        assert await uow.session.scalar(select(func.count(SmsCode.id))) == expected_count


@pytest.mark.parametrize(("age_days", "expected_status"), [(6, 200), (8, 404)])
async def test_stored_response_is_deleted_after_seven_days(create_user, resources, clock, age_days, expected_status):
    user = await create_user()
    await user.post("/wallet/topups", {"amount": 50_000, "method": "virtual_account"}, "first-key")
    clock.advance(days=age_days)

    await delete_expired_rows(resources)

    assert (await user.get("/idempotency-keys/first-key")).status_code == expected_status
