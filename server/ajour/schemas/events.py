"""The catalog of Socket.IO events. It is added to the OpenAPI file, from which the app's socket types are generated."""

from ajour.schemas.base import ApiModel
from ajour.schemas.chat import EmptyAck, ReadEvent, SendMessageAck, SendMessageRequest, TypingEvent, TypingRequest
from ajour.schemas.companies import CompanyEvent
from ajour.schemas.demands import DemandResponse
from ajour.schemas.messages import MessageResponse
from ajour.schemas.notifications import InboxEvent
from ajour.schemas.orders import OrderResponse
from ajour.schemas.payroll.bot_jobs import BotJobResponse
from ajour.schemas.reports import ReportResponse

# Event name: payload.
SERVER_EVENTS: dict[str, type[ApiModel]] = {
    "botjob:update": BotJobResponse,
    "payroll:update": CompanyEvent,
    "company:update": CompanyEvent,
    "integration:update": CompanyEvent,
    "message:new": MessageResponse,
    "message:update": MessageResponse,
    "order:new": OrderResponse,
    "order:update": OrderResponse,
    "reconciliation:update": CompanyEvent,
    "notification:update": InboxEvent,
    "demand:new": DemandResponse,
    "demand:update": DemandResponse,
    "report:new": ReportResponse,
    "report:update": ReportResponse,
    "read:update": ReadEvent,
    "typing:update": TypingEvent,
}

# Event name: (payload, acknowledgement). A refused event is acknowledged with {"error": ErrorResponse} instead.
CLIENT_EVENTS: dict[str, tuple[type[ApiModel], type[ApiModel]]] = {
    "message:send": (SendMessageRequest, SendMessageAck),
    "typing:send": (TypingRequest, EmptyAck),
}
