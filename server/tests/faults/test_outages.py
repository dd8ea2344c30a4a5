"""What clients see while a server is down or a process shuts down."""

import asyncio
from contextlib import suppress

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed

from serba.infrastructure.metrics import TASK_SUCCESS_KEY
from serba.infrastructure.unit_of_work import open_unit_of_work
from serba.users.service import lock_user
from tests.faults.network import open_authenticated_socket
from tests.faults.processes import wait_until
from tests.fixtures.responses import get_refusal

pytestmark = pytest.mark.xdist_group("faults")

LOCK_WAITER_COUNT = text("SELECT count(*) FROM pg_locks WHERE NOT granted")


@pytest.fixture(autouse=True)
async def restart_stopped_processes(cluster):
    await cluster.start_processes(*cluster.processes)


@pytest.fixture
async def user(create_cluster_user):
    return await create_cluster_user()


@pytest.fixture
def open_user_socket(cluster, user):
    return lambda: open_authenticated_socket(cluster.api_urls["api_1"], user)


async def wait_for_next_task_run(resources):
    key = resources.get_redis_key(TASK_SUCCESS_KEY)
    await resources.redis.delete(key)
    await wait_until(lambda: resources.redis.exists(key))


async def test_database_outage_returns_503_until_it_ends(cluster, user):
    cluster.processes["postgres"].kill()
    refusals = [get_refusal(await user.get(path)) for path in ("/wallet", "/wallet", "/health")]

    await cluster.start_processes("postgres")

    assert refusals == [(503, "service_unavailable")] * 3
    assert (await user.get("/wallet")).status_code == 200


async def test_redis_outage_refuses_only_what_needs_redis(cluster, user):
    cluster.processes["redis"].kill()

    assert get_refusal(await user.post("/auth/code", {"phone": user.phone})) == (503, "service_unavailable")
    assert (await user.get("/wallet")).status_code == 200


async def test_redis_outage_closes_sockets_with_1013(cluster, open_user_socket):
    async with open_user_socket() as socket:
        cluster.processes["redis"].kill()

        assert await socket.wait_for_close_code() == 1013


async def test_events_reach_sockets_after_redis_returns(cluster, user, open_user_socket):
    cluster.processes["redis"].kill()
    await cluster.start_processes("redis")

    async def is_closed_by_revocation():
        with suppress(ConnectionClosed):
            async with open_user_socket() as socket:
                await user.post("/auth/logout")
                return await socket.wait_for_close_code() == 4401
        return False

    await wait_until(is_closed_by_revocation)


@pytest.mark.parametrize("server_name", ["postgres", "redis"])
async def test_periodic_tasks_resume_after_an_outage(cluster, server_name):
    await wait_for_next_task_run(cluster.resources)
    cluster.processes[server_name].kill()
    await cluster.start_processes(server_name)

    await wait_for_next_task_run(cluster.resources)

    assert all(process.is_running for process in cluster.processes.values())


async def test_sigterm_closes_sockets_with_1012_and_finishes_requests(cluster, user, open_user_socket):
    async with open_user_socket() as socket, open_unit_of_work(cluster.resources) as uow:
        await lock_user(uow, user.id)
        blocked_request = asyncio.create_task(user.patch("/me", {"name": "Siti Aminah"}))
        await wait_until(lambda: uow.session.scalar(LOCK_WAITER_COUNT))

        cluster.processes["api_1"].process.terminate()
        close_code = await socket.wait_for_close_code()

    assert (close_code, (await blocked_request).status_code) == (1012, 200)
    await cluster.processes["api_1"].wait_for_exit()


async def test_sigterm_lets_a_worker_finish_and_exit(cluster):
    await wait_for_next_task_run(cluster.resources)
    worker = cluster.processes["worker_1"]

    worker.process.terminate()

    assert await worker.wait_for_exit() == 0
