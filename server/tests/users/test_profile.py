import pytest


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
