"""Schemathesis sends valid and invalid requests to every operation: none gets a 5xx or a reply outside the schema."""

import asyncio
import os

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from dev.logins import TEST_PIN
from dev.providers.webhooks import WEBHOOK_SECRET
from serba.auth.sessions import create_session_token
from serba.providers.signed_http import SIGNATURE_HEADER, sign_body
from tests.contract.operations import DOCUMENT, OPERATIONS
from tests.contract.owned_requests import list_owned_requests
from tests.geo.grid_map import DROPOFF, PICKUP

EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "12"))
SEED = int(os.environ.get("CONTRACT_SEED", "1"))
SHARD_COUNT = 4
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


def get_known_values(ids):
    """Values that generation cannot guess, and without which most requests would stop at the first lookup."""
    return {
        "pin": TEST_PIN,
        "phone": "081234500123",
        "recipientPhone": "081355500001",
        "pickup": PICKUP.model_dump(),
        "dropoff": DROPOFF.model_dump(),
        "lat": PICKUP.lat,
        "lng": PICKUP.lng,
        "episodeNo": 1,
        "providerCode": "pln_postpaid",
        "customerNumber": "512345678901",
        "restaurantId": ids["restaurant_id"],
        "quoteId": ids["quote_id"],
        "subjectId": ids["order_id"],
        "reference": ids["topup_id"],
    } | ids


def insert_known_values(case, known_values):
    for container in (case.path_parameters, case.query, case.body):
        if isinstance(container, dict):
            container.update({name: known_values[name] for name in container.keys() & known_values.keys()})


def create_credential_writer(token):
    def write_credentials(request):
        request.headers["Authorization"] = f"Bearer {token}"
        body = request.body or b""
        request.headers[SIGNATURE_HEADER] = sign_body(WEBHOOK_SECRET, body.encode() if isinstance(body, str) else body)
        return request

    return write_credentials


def check_operation(api_operation, *, base_url, token, known_values):
    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(
        case=strategies.one_of([api_operation.as_strategy(mode) for mode in schemathesis.GenerationMode]),
        uses_known_values=strategies.booleans(),
    )
    def check_case(case, uses_known_values):
        if uses_known_values:
            insert_known_values(case, known_values)
        case.call_and_validate(base_url=base_url, auth=create_credential_writer(token), checks=CHECKS)

    check_case()


async def create_token(scenario, open_uow, actor_name):
    """A user gets a new session for each operation, because some operations revoke it."""
    actor = scenario.actors[actor_name]
    if actor_name == "restaurant":
        return actor.token
    async with open_uow() as uow:
        return create_session_token(uow, actor.id)


def choose_actor(operation):
    if operation.security_scheme == "PartnerKey":
        return "restaurant"
    if operation.path.startswith("/driver/offer"):
        return "offered_driver"
    return "driver" if operation.path.startswith("/driver") else "customer"


@pytest.mark.parametrize("shard_index", range(SHARD_COUNT))
async def test_generated_requests_get_documented_responses(
    scenario, create_title, server_port, open_uow, subtests, shard_index
):
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    known_values = get_known_values(scenario.ids) | {"title_id": str((await create_title("contoh")).id)}
    owned_requests = list_owned_requests(scenario.ids)

    for operation in OPERATIONS[shard_index::SHARD_COUNT]:
        path_ids = owned_requests[operation.id].path_ids if operation.id in owned_requests else {}
        with subtests.test(operation.id):
            # Schemathesis blocks, and this event loop serves its requests.
            await asyncio.to_thread(
                check_operation,
                schema[operation.path][operation.method],
                base_url=f"http://127.0.0.1:{server_port}",
                token=await create_token(scenario, open_uow, choose_actor(operation)),
                known_values=known_values | path_ids,
            )
