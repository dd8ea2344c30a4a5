import pytest
from sqlalchemy import text, update

from serba.infrastructure.connectivity import check_connections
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


async def test_connection_check_keeps_the_prepared_statements(create_user, open_uow, resources):
    user = await create_user()
    for _ in range(2):
        await user.get("/me")

    await check_connections(resources)

    async with open_uow() as uow:
        statements = (await uow.session.scalars(text("SELECT statement FROM pg_prepared_statements"))).all()
    assert any("JOIN user_sessions" in statement for statement in statements)
