"""Builds requests from the OpenAPI document."""

import json
from dataclasses import dataclass
from urllib.parse import quote

from sheaf.application import create_routed_app

OPENAPI = create_routed_app().openapi()


def resolve_schema(schema):
    if "$ref" not in schema:
        return schema
    return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method.upper()} {self.path}"

    @property
    def definition(self):
        return OPENAPI["paths"][self.path][self.method]

    @property
    def parameter_schema(self):
        """The path and query parameters, as the schema of one object."""
        parameters = [p for p in self.definition.get("parameters", []) if p["in"] != "header"]
        return {
            "type": "object",
            "properties": {parameter["name"]: parameter["schema"] for parameter in parameters},
            "required": [parameter["name"] for parameter in parameters if parameter["required"]],
        }

    @property
    def body_schema(self):
        content = self.definition.get("requestBody", {}).get("content", {})
        return content.get("application/json", {}).get("schema")

    def send_request(self, client, parameters, body, headers):
        # json.dumps escapes lone surrogates, and surrogatepass sends them as invalid UTF-8.
        encoded = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in parameters.items()
            if value is not None or f"{{{name}}}" in self.path
        }
        query = "&".join(
            f"{name}={value}" for name, value in encoded.items() if f"{{{name}}}" not in self.path
        )
        return client.request(
            self.method,
            f"{self.path.format(**encoded)}?{query}",
            content=json.dumps(body) if self.body_schema else None,
            headers={"Content-Type": "application/json", **headers},
        )


OPERATIONS = [
    Operation(method, path) for path, methods in OPENAPI["paths"].items() for method in methods
]


def build_valid_value(schema, known_values, name=""):
    """The simplest valid value, with `known_values` for the names that it has."""
    schema = resolve_schema(schema or {})
    if name in known_values:
        return known_values[name]
    if "anyOf" in schema:
        return build_valid_value(schema["anyOf"][0], known_values)
    if "enum" in schema:
        return schema["enum"][0]
    if schema.get("type") == "array":
        return [build_valid_value(schema["items"], known_values, name.removesuffix("s"))]
    if schema.get("type") == "object":
        return {
            key: build_valid_value(property_schema, known_values, key)
            for key, property_schema in schema["properties"].items()
            if key in schema.get("required", []) or key == "contentHtml"
        }
    return {"string": "Text", "integer": 1, "boolean": True}.get(schema.get("type"))
