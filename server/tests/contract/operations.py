"""The operations of openapi.json, from which the contract tests are generated."""

import json
import re
from dataclasses import dataclass

from serba.infrastructure.settings import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
SCHEMAS = DOCUMENT["components"]["schemas"]


def iterate_schemas(schema, location):
    """Yield `(location, schema)` for a schema and every schema inside it."""
    if "$ref" in schema:
        location = schema["$ref"].rsplit("/", 1)[1]
        schema = SCHEMAS[location]
    yield location, schema
    for name, child in schema.get("properties", {}).items():
        yield from iterate_schemas(child, f"{location}.{name}")
    for child in [*schema.get("anyOf", []), *schema.get("oneOf", []), *filter(None, [schema.get("items")])]:
        yield from iterate_schemas(child, location)


@dataclass
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def id(self):
        return self.definition["operationId"]

    @property
    def security_scheme(self):
        return next((name for requirement in self.definition.get("security", []) for name in requirement), None)

    @property
    def parameters(self):
        return self.definition.get("parameters", [])

    def iterate_input_schemas(self):
        for parameter in self.parameters:
            yield from iterate_schemas(parameter["schema"], f"{self.id}.{parameter['name']}")
        for content in self.definition.get("requestBody", {}).get("content", {}).values():
            yield from iterate_schemas(content["schema"], self.id)

    @property
    def has_id_parameter(self):
        return "{" in self.path or any(schema.get("format") == "uuid" for _, schema in self.iterate_input_schemas())

    @property
    def placeholder_path(self):
        return re.sub(r"{\w+}", "1", self.path)


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
OPERATIONS_BY_ID = {operation.id: operation for operation in OPERATIONS}
SOCKET_MESSAGE_TYPES = sorted(
    {
        schema["properties"]["type"]["const"]
        for schema in SCHEMAS.values()
        if schema.get("properties", {}).keys() == {"type", "data"} and "const" in schema["properties"]["type"]
    }
)
