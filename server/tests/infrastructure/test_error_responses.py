import httpx
import pytest


async def test_validation_error_does_not_echo_input(client):
    response = await client.post("/auth/verify", json={"phone": "081234500123", "code": "9876543"})

    assert (response.json()["code"], "9876543" in response.text) == ("invalid_request", False)


async def test_unknown_field_returns_422(client):
    assert (await client.post("/auth/code", json={"phone": "081234500123", "role": "admin"})).status_code == 422


async def test_body_above_one_megabyte_returns_413(client):
    response = await client.post("/auth/code", json={"phone": "0" * 1024 * 1024})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_unknown_path_returns_not_found(client):
    assert (await client.get("/unknown")).json()["code"] == "not_found"


@pytest.fixture
async def failing_sign_out_commit(resources):
    """A deferred trigger makes PostgreSQL refuse the COMMIT of a transaction that deletes a session."""
    async with resources.engine.begin() as connection:
        await connection.exec_driver_sql("""
            CREATE FUNCTION refuse_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'refused'; END $$;
            CREATE CONSTRAINT TRIGGER refuse_commit AFTER DELETE ON user_sessions INITIALLY DEFERRED
            FOR EACH ROW EXECUTE FUNCTION refuse_commit()
        """)
    yield
    async with resources.engine.begin() as connection:
        await connection.exec_driver_sql("DROP FUNCTION refuse_commit CASCADE")


@pytest.mark.usefixtures("failing_sign_out_commit")
async def test_failed_commit_returns_500_and_publishes_no_event(session_app, create_user, open_socket):
    user = await create_user()
    socket = await open_socket(user)
    transport = httpx.ASGITransport(session_app, raise_app_exceptions=False)
    user.client = httpx.AsyncClient(transport=transport, base_url="http://serba.test")

    response = await user.post("/auth/logout")

    await socket.send_message("ping")
    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert (await socket.receive_message())["type"] == "pong"
