import re

import pytest
from pydantic import SecretStr

from serba.auth.tasks import PERIODIC_TASKS
from serba.scheduler import run_task

METRICS_TOKEN = "token-of-the-prometheus-server"


@pytest.fixture
def get_metrics(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "metrics_token", SecretStr(METRICS_TOKEN))
    return lambda token=METRICS_TOKEN: client.get("/metrics", headers={"Authorization": f"Bearer {token}"})


async def test_metrics_are_absent_without_a_configured_token(client):
    assert (await client.get("/metrics", headers={"Authorization": "Bearer None"})).status_code == 404


async def test_session_token_does_not_authorize_metrics(get_metrics, create_user):
    assert (await get_metrics((await create_user()).token)).status_code == 404


async def test_metrics_count_requests_by_route_template(client, get_metrics):
    async def get_request_count():
        prefix = '_count{method="GET",route="/orders/{order_id}",status="401"} '
        match = re.search(re.escape(prefix) + r"(\S+)", (await get_metrics()).text)
        return float(match[1]) if match else 0

    initial_count = await get_request_count()

    await client.get("/orders/1")

    assert await get_request_count() == initial_count + 1


async def test_metrics_report_the_last_success_of_a_task(resources, get_metrics):
    await run_task(PERIODIC_TASKS[0], resources)

    assert '_timestamp_seconds{task="serba.auth.tasks.delete_expired_rows"} 1.79998' in (await get_metrics()).text
