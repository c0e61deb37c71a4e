from enum import StrEnum


class NotificationKind(StrEnum):
    MESSAGE = "message"
    BOT_JOB = "bot_job"
    ORDER = "order"
    DEMAND = "demand"
    REPORT = "report"
    DOCUMENT_REQUEST = "document_request"
