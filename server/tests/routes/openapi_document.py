"""Reads routes and schemas from the OpenAPI document of the current source."""

from earshot.api import create_api

DOCUMENT = create_api().openapi()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def resolve_schema(schema):
    """Follow a reference, and unwrap a nullable type."""
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def get_parameter_schemas(route, location):
    parameters = OPERATIONS[route].get("parameters", [])
    return {item["name"]: item["schema"] for item in parameters if item["in"] == location}


def get_body_field_schemas(route):
    [content] = OPERATIONS[route]["requestBody"]["content"].values()
    return resolve_schema(content["schema"])["properties"]


def list_field_names(node):
    """Yield the name of every property that is reachable from `node`, a part of the document."""
    if isinstance(node, list):
        for item in node:
            yield from list_field_names(item)
    elif isinstance(node, dict):
        schema = resolve_schema(node) if "$ref" in node else node
        yield from schema.get("properties", {})
        yield from list_field_names(list(schema.values()))
