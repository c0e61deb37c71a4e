"""The catalog of Socket.IO events. It is added to the OpenAPI file, from which the app's socket types are generated."""

from ajour.schemas.base import ApiModel
from ajour.schemas.companies import CompanyEvent
from ajour.schemas.messages import MessageResponse

# Event name: payload.
SERVER_EVENTS: dict[str, type[ApiModel]] = {
    "company:update": CompanyEvent,
    "message:new": MessageResponse,
    "message:update": MessageResponse,
}

# Event name: (payload, acknowledgement). A refused event is acknowledged with {"error": ErrorResponse} instead.
CLIENT_EVENTS: dict[str, tuple[type[ApiModel], type[ApiModel]]] = {}
