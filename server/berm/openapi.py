"""`python -m berm.openapi` prints the OpenAPI document."""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from berm.main import create_api
from berm.notices.schemas import AuthenticateFrame, ServerFrame


def build_document() -> dict[str, Any]:
    """Return FastAPI's document with the WebSocket frames, which no HTTP route refers to."""
    document = create_api().openapi()
    _, frames = models_json_schema(
        [(AuthenticateFrame, "validation"), (ServerFrame, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = frames["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_document(), indent=2))
