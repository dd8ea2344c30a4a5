"""Every operation that takes an id, as each actor who does not own the resource."""

from collections import defaultdict
from uuid import uuid4

import pytest

from tests.contract.operations import OPERATIONS, OPERATIONS_BY_ID
from tests.contract.owned_requests import list_owned_requests

ACTORS_BY_SCHEME = {
    "SessionToken": ("customer", "driver", "offered_driver", "unrelated_user"),
    "PartnerKey": ("restaurant", "other_restaurant"),
}
# Their ids name catalogue rows, which every user may read.
CATALOGUE_OPERATION_IDS = {"getTitle", "saveWatchProgress", "getMenu", "createFoodQuote"}


async def send_request(scenario, actor_name, operation_id, request):
    operation = OPERATIONS_BY_ID[operation_id]
    path = operation.path.format(**scenario.ids | request.path_ids)
    headers = {"Idempotency-Key": uuid4().hex}
    return await scenario.actors[actor_name].request(operation.method, path, headers, json=request.body)


def test_every_operation_that_takes_an_id_has_an_owned_request():
    operation_ids = {
        operation.id
        for operation in OPERATIONS
        if operation.has_id_parameter and operation.security_scheme in ACTORS_BY_SCHEME
    }

    assert operation_ids - CATALOGUE_OPERATION_IDS == list_owned_requests(defaultdict(str)).keys()


async def test_other_actors_get_404(scenario):
    statuses = {
        (operation_id, actor_name): (await send_request(scenario, actor_name, operation_id, request)).status_code
        for operation_id, request in list_owned_requests(scenario.ids).items()
        for actor_name in ACTORS_BY_SCHEME[OPERATIONS_BY_ID[operation_id].security_scheme]
        if actor_name not in request.allowed_actors
    }

    assert {case: status for case, status in statuses.items() if status != 404} == {}


async def test_owner_does_not_get_404(scenario):
    """Shows that the 404s above come from the actor and not from a wrong id or body."""
    statuses = {
        (operation_id, actor_name): (await send_request(scenario, actor_name, operation_id, request)).status_code
        for operation_id, request in list_owned_requests(scenario.ids).items()
        for actor_name in request.allowed_actors
    }

    assert {case: status for case, status in statuses.items() if status not in (200, 201, 204, 409)} == {}


@pytest.mark.parametrize(
    ("scheme", "actor_name"), [("SessionToken", "unrelated_user"), ("PartnerKey", "other_restaurant")]
)
async def test_no_list_shows_another_users_rows(scenario, scheme, actor_name):
    customer = scenario.actors["customer"]
    private_values = [*scenario.ids.values(), str(customer.id), customer.phone]
    leaking_ids = []

    for operation in OPERATIONS:
        needs_input = any(parameter.get("required") for parameter in operation.parameters)
        if (operation.method, operation.security_scheme, needs_input) == ("GET", scheme, False):
            response = (await scenario.actors[actor_name].get(operation.path)).raise_for_status()
            if any(value in response.text for value in private_values):
                leaking_ids.append(operation.id)

    assert leaking_ids == []


@pytest.mark.parametrize("approval", ["pending", "rejected"])
async def test_unapproved_driver_cannot_go_online_or_report_a_location(create_driver, approval):
    driver = await create_driver(approval=approval)

    responses = [await driver.go_online(), await driver.send_location()]

    assert [response.json()["code"] for response in responses] == ["driver_not_approved", "driver_offline"]
