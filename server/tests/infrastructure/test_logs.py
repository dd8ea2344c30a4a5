import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError

from serba.auth.service import register_user
from serba.infrastructure.logs import create_log_formatter


@pytest.fixture
def log_capture(caplog):
    caplog.set_level(logging.INFO, logger="serba")
    caplog.handler.setFormatter(create_log_formatter())
    return caplog


def get_last_line(log_capture):
    return json.loads(log_capture.text.splitlines()[-1])


async def test_request_line_carries_the_id_of_the_response(client, log_capture):
    response = await client.get("/wallet")

    line = get_last_line(log_capture)
    assert (line["request_id"], line["status"]) == (response.headers["X-Request-ID"], 401)


@pytest.mark.parametrize(
    ("url", "expected_route"),
    [
        ("/idempotency-keys/private", "/idempotency-keys/{key}"),
        ("/places?query=private", "/places"),
        ("/media/private.webp", "/media"),
        ("/private", "unmatched"),
    ],
)
async def test_request_line_has_route_template_and_no_url(client, log_capture, url, expected_route):
    await client.get(url)

    assert (get_last_line(log_capture)["route"], "private" in log_capture.text) == (expected_route, False)


async def test_exception_line_names_constraint_and_omits_values(create_user, open_uow, log_capture):
    user = await create_user()
    with pytest.raises(IntegrityError, match=user.phone[1:]) as raised:
        async with open_uow() as uow:
            await register_user(uow, user.phone)

    logging.getLogger("serba").error("Registration failed", exc_info=raised.value)

    assert get_last_line(log_capture)["exceptions"][1]["constraint"] == "uq_users_phone"
    assert user.phone not in log_capture.text
