import pytest
from sqlalchemy import text

from serba.infrastructure.database import Base
from serba.ledger.verification import find_ledger_violations
from serba.notifications.sms_tasks import send_sms_outbox
from serba.orders.rules import QUOTE_LIFETIME
from tests.fixtures.personal_data import PERSONAL_TEXTS
from tests.fixtures.responses import get_body


def has_personal_text(content):
    return any(personal_text.lower() in content.lower() for personal_text in PERSONAL_TEXTS)


async def find_personal_rows(resources):
    """Return the rows, as text, that contain one of PERSONAL_TEXTS, by table name."""
    rows_by_table = {}
    async with resources.create_session() as session:
        for name in Base.metadata.tables:
            rows = await session.scalars(text(f"SELECT to_jsonb(record)::text FROM {name} AS record"))
            if personal_rows := list(filter(has_personal_text, rows)):
                rows_by_table[name] = personal_rows
    return rows_by_table


async def find_persistent_redis_keys(resources, user):
    """Return the keys that refer to the user and do not expire as soon as a quote does."""
    keys = []
    for key in await resources.redis.keys(resources.get_redis_key("*")):
        read_value = {"string": resources.redis.get, "hash": resources.redis.hgetall}.get(
            await resources.redis.type(key), lambda key: resources.redis.zrange(key, 0, -1)
        )
        content = str(await read_value(key))
        is_temporary = 0 <= await resources.redis.ttl(key) <= 2 * QUOTE_LIFETIME.total_seconds()
        if has_personal_text(key) or (not is_temporary and (has_personal_text(content) or str(user.id) in content)):
            keys.append(key)
    return keys


def list_uploads(resources):
    return [path for path in resources.settings.upload_directory.rglob("*") if path.is_file()]


@pytest.fixture
def erase_user(user_scenario, resources, run_erasure):
    """The push outbox stays unsent, so that erasure must clear it."""

    async def erase_user():
        get_body(await user_scenario.user.post("/me/deletion-request"))
        await send_sms_outbox(resources)
        await run_erasure(days=14)

    return erase_user


async def test_erasure_leaves_no_personal_data(user_scenario, erase_user, resources):
    assert (await find_personal_rows(resources)).keys() >= {
        *("users", "addresses", "orders", "order_incidents", "chat_messages", "driver_profiles", "driver_vehicles"),
        *("wallet_transactions", "withdrawals", "bill_payments", "bill_inquiries", "saved_bills"),
        *("emergency_contacts", "safety_alerts", "support_tickets", "support_messages"),
        *("idempotency_keys", "pending_notifications", "pending_sms", "audit_entries"),
    }
    upload_count = len(list_uploads(resources))

    await erase_user()

    assert await find_personal_rows(resources) == {}
    assert len(list_uploads(resources)) == upload_count - 1 == 1  # The other driver's licence stays.
    assert await find_persistent_redis_keys(resources, user_scenario.user) == []
    async with resources.create_session() as session:
        assert await find_ledger_violations(session) == []


async def test_erasure_leaves_no_routes_positions_or_watch_progress(user_scenario, erase_user, resources):
    await erase_user()

    async with resources.create_session() as session:
        remaining_rows = await session.scalars(
            text("""
                SELECT 'route' FROM orders WHERE user_id = :id AND (polyline <> '' OR (dropoff->>'lat')::float <> 0)
                UNION SELECT 'offer' FROM offers WHERE :id IN (driver_id, customer_id) AND pickup_polyline <> ''
                UNION SELECT 'position' FROM driver_last_positions WHERE driver_id = :id
                UNION SELECT 'progress' FROM watch_progress WHERE user_id = :id
            """),
            {"id": user_scenario.user.id},
        )
        assert list(remaining_rows) == []


async def test_other_party_keeps_the_amounts_of_shared_history(user_scenario, erase_user):
    async def list_amounts():
        paths = {"/wallet/transactions": "amount", "/driver/earnings/jobs": "earning", "/orders": "total"}
        return [
            [item[field] for item in get_body(await user_scenario.other_user.get(path))["items"]]
            for path, field in paths.items()
        ]

    expected_amounts = await list_amounts()

    await erase_user()

    assert await list_amounts() == expected_amounts
