import pytest
from sqlalchemy import update

from serba.users.models import User


async def test_write_rolls_back_on_the_connection_that_a_get_request_used(create_user, open_uow):
    user = await create_user(name="Dewi")
    await user.get("/me")

    async def rename_and_fail():
        async with open_uow() as uow:
            await uow.session.execute(update(User).values(name="Rizky"))
            raise RuntimeError

    with pytest.raises(RuntimeError):
        await rename_and_fail()

    assert (await user.get("/me")).json()["name"] == "Dewi"
