from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI
from pydantic import create_model
from pydantic.json_schema import JsonSchemaMode

from ajour.schemas.base import ApiModel
from ajour.schemas.events import CLIENT_EVENTS, SERVER_EVENTS


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    """Describe the routes of `app`, and add three schemas that map socket event names to their payloads."""
    document = app.openapi()
    client_payloads = {name: payload for name, (payload, _) in CLIENT_EVENTS.items()}
    acknowledgements = {name: acknowledgement for name, (_, acknowledgement) in CLIENT_EVENTS.items()}
    document["components"]["schemas"] = (
        build_event_schemas("ServerEvents", SERVER_EVENTS, "serialization")
        | build_event_schemas("ClientEvents", client_payloads, "validation")
        | build_event_schemas("ClientEventAcks", acknowledgements, "serialization")
        | document["components"]["schemas"]
    )
    return document


def build_event_schemas(title: str, payloads: Mapping[str, type[ApiModel]], mode: JsonSchemaMode) -> dict[str, Any]:
    fields: dict[str, Any] = dict(payloads)
    model = create_model(title, **fields)
    schema = model.model_json_schema(ref_template="#/components/schemas/{model}", mode=mode)
    return {**schema.pop("$defs", {}), title: schema}
