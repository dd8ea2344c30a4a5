import re

from tests.fixtures.personal_data import PERSONAL_TEXTS
from tests.fixtures.responses import get_refusal


async def test_export_holds_the_records_of_every_feature(user_scenario):
    response = await user_scenario.user.get("/me/export")

    export = response.json()
    assert [text for text in PERSONAL_TEXTS if text not in response.text] == []
    assert [name for name, section in export.items() if not section] == ["qrPayments", "jobIncidents"]
    assert [order["kind"] for order in export["orders"]] == ["ride", "courier", "food"]
    assert [message["isSentByMe"] for message in export["chatMessages"]] == [True, False]


async def test_export_holds_no_secret_and_no_other_users_phone_number(user_scenario):
    response = await user_scenario.user.get("/me/export")

    assert re.findall(r"argon2|device-token|shareToken|handoverCode|licencePhoto", response.text) == []
    assert user_scenario.other_user.phone not in response.text


async def test_export_of_a_new_user_holds_none_of_another_users_records(user_scenario, create_user):
    user = await create_user()

    export = (await user.get("/me/export")).json()

    assert [name for name, section in export.items() if section] == ["exportedAt", "profile", "wallet", "sessions"]


async def test_export_writes_times_in_utc(create_user):
    user = await create_user()

    export = (await user.get("/me/export")).json()

    assert re.fullmatch(r"2027-01-15T03:00:00\.\d{6}Z", export["profile"]["createdAt"])


async def test_sixth_export_in_an_hour_returns_429(create_user):
    user = await create_user()
    for _ in range(5):
        await user.get("/me/export")

    assert get_refusal(await user.get("/me/export")) == (429, "rate_limited")
