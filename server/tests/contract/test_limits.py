from serba.api import MAX_BODY_BYTES
from serba.infrastructure.storage import MAX_PHOTO_BYTES
from serba.realtime.connection import MAX_MESSAGE_BYTES
from tests.contract.operations import OPERATIONS

# A provider signs its webhooks, and may add fields to them.
CLIENT_OPERATIONS = [operation for operation in OPERATIONS if not operation.path.startswith("/webhooks/")]
BOUND_KEYWORDS = {
    "string": {"maxLength", "enum", "const", "format", "contentMediaType"},
    "array": {"maxItems"},
    "integer": {"maximum", "exclusiveMaximum"},
    "number": {"maximum", "exclusiveMaximum"},
}


def list_input_schemas():
    return [item for operation in CLIENT_OPERATIONS for item in operation.iterate_input_schemas()]


def test_every_string_list_and_number_is_bounded():
    unbounded_locations = {
        location
        for location, schema in list_input_schemas()
        if schema.get("type") in BOUND_KEYWORDS and not BOUND_KEYWORDS[schema["type"]] & schema.keys()
    }

    assert unbounded_locations == set()


def test_every_request_model_forbids_unknown_fields():
    open_locations = {
        location
        for location, schema in list_input_schemas()
        if schema.get("type") == "object" and schema.get("additionalProperties") is not False
    }

    assert open_locations == set()


async def test_oversized_body_is_refused_before_it_is_read(client):
    async def fail_when_read():
        raise AssertionError("The server read the body")
        yield

    codes = set()
    for operation in OPERATIONS:
        for media_type in operation.definition.get("requestBody", {}).get("content", {}):
            limit = MAX_BODY_BYTES if media_type == "application/json" else MAX_PHOTO_BYTES
            headers = {"Content-Type": f"{media_type}; boundary=x", "Content-Length": str(limit + 1)}
            path = operation.placeholder_path
            response = await client.request(operation.method, path, headers=headers, content=fail_when_read())
            codes.add((response.status_code, response.json()["code"]))

    assert codes == {(413, "payload_too_large")}


async def test_body_without_a_length_is_refused_at_the_limit(client):
    async def send_chunks():
        for _ in range(3):
            yield b" " * (MAX_BODY_BYTES // 2)
        raise AssertionError("The server read past the limit")

    response = await client.post("/auth/code", headers={"Content-Type": "application/json"}, content=send_chunks())

    assert response.status_code == 413


async def test_deeply_nested_json_returns_422(client):
    response = await client.post("/auth/code", headers={"Content-Type": "application/json"}, content="[" * 500_000)

    assert response.status_code == 422


def test_no_page_has_more_than_100_items():
    page_limits = {schema["maximum"] for location, schema in list_input_schemas() if location.endswith(".limit")}

    assert max(page_limits) == 100


async def test_oversized_socket_message_closes_with_1009(open_socket, create_user):
    socket = await open_socket(await create_user())

    await socket.send_message("ping", {"padding": "x" * MAX_MESSAGE_BYTES})

    assert await socket.wait_for_close_code() == 1009
