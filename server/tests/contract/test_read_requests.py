"""A GET request runs outside a transaction, where a write would not be atomic and a lock would not be held."""

import re

from tests.contract.operations import OPERATIONS
from tests.geo.grid_map import DROPOFF

ACTORS_BY_SCHEME = {"SessionToken": ("customer", "driver", "offered_driver"), "PartnerKey": ("restaurant",)}
QUERY_VALUES = {
    "category": "electricity",
    "code": "HEMAT",
    "lat": DROPOFF.lat,
    "lng": DROPOFF.lng,
    "query": "nasi",
    "service": "ride",
    "total": 30_000,
}
WRITE_OR_LOCK = re.compile(r"\b(INSERT|UPDATE|DELETE|SHARE|pg_advisory\w+)\b")


async def test_get_operations_neither_write_nor_lock(scenario, create_title, sql_statements):
    path_ids = scenario.ids | {"subject_id": scenario.ids["order_id"], "title_id": (await create_title()).id}
    sql_statements.clear()

    statuses = {
        (await scenario.actors[actor_name].get(operation.path.format(**path_ids), **QUERY_VALUES)).status_code
        for operation in OPERATIONS
        if operation.method == "GET"
        for actor_name in ACTORS_BY_SCHEME.get(operation.security_scheme, ())
    }

    assert statuses == {200, 404, 409}
    assert list(filter(WRITE_OR_LOCK.search, sql_statements)) == []
