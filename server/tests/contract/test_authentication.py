"""Every operation, with each credential that is not its own."""

from uuid import uuid4

import jwt
import pytest
from fastapi.routing import iter_route_contexts

from serba.auth.sessions import TOKEN_ALGORITHM
from serba.partner.keys import revoke_partner_keys
from serba.providers.signed_http import SIGNATURE_HEADER, sign_body
from tests.contract.operations import DOCUMENT, OPERATIONS


def create_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


async def find_non_401_statuses(client, headers, *, own_scheme=None):
    """Return the protected operations, other than those of `own_scheme`, that answer anything but 401."""
    statuses = {
        operation.id: (await client.request(operation.method, operation.placeholder_path, headers=headers)).status_code
        for operation in OPERATIONS
        if operation.security_scheme not in (None, own_scheme)
    }
    assert statuses
    return {operation_id: status for operation_id, status in statuses.items() if status != 401}


def test_only_the_listed_operations_are_public():
    public_ids = {operation.id for operation in OPERATIONS if operation.security_scheme is None}

    assert public_ids == {"requestCode", "verifyCode", "getHealth", "getMapManifest", "getMapTile"}


def test_only_the_listed_paths_are_absent_from_the_openapi_file(session_app):
    paths = {context.path or context.route.path for context in iter_route_contexts(session_app.routes)}

    assert paths - DOCUMENT["paths"].keys() == {
        "/admin",
        "/media",
        "/metrics",
        "/share/{token}",
        "/share/static/{name}",
        "/ws",
    }


@pytest.mark.parametrize(
    "headers",
    [
        {},
        create_bearer_header("invalid"),
        create_bearer_header(jwt.encode({"sid": str(uuid4())}, None, "none")),
        {SIGNATURE_HEADER: sign_body("another-secret", b"")},
    ],
    ids=["no credential", "malformed token", "unsigned token", "wrong signature"],
)
async def test_invalid_credential_is_refused(client, headers):
    assert await find_non_401_statuses(client, headers) == {}


async def test_real_session_id_signed_with_another_key_is_refused(client, create_user):
    claims = jwt.decode((await create_user()).token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.from_secret("k" * 32, TOKEN_ALGORITHM), TOKEN_ALGORITHM)

    assert await find_non_401_statuses(client, create_bearer_header(token)) == {}


async def test_revoked_session_is_refused(client, create_user):
    user = await create_user()
    await user.post("/auth/logout")

    assert await find_non_401_statuses(client, create_bearer_header(user.token)) == {}


async def test_revoked_partner_key_is_refused(client, create_restaurant, create_partner, open_uow):
    partner = await create_partner(await create_restaurant())
    async with open_uow() as uow:
        await revoke_partner_keys(uow, partner.id)

    assert await find_non_401_statuses(client, create_bearer_header(partner.token)) == {}


async def test_session_token_authorizes_no_other_scheme(client, create_driver):
    headers = create_bearer_header((await create_driver()).token)

    assert await find_non_401_statuses(client, headers, own_scheme="SessionToken") == {}


async def test_partner_key_authorizes_no_other_scheme(client, create_restaurant, create_partner):
    headers = create_bearer_header((await create_partner(await create_restaurant())).token)

    assert await find_non_401_statuses(client, headers, own_scheme="PartnerKey") == {}


async def test_operator_cookie_authorizes_no_operation(client, operator):
    cookies = "; ".join(f"{name}={value}" for name, value in operator.client.cookies.items())

    assert await find_non_401_statuses(client, {"Cookie": cookies}) == {}
