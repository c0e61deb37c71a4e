from enum import StrEnum


class DemandState(StrEnum):
    RECEIVED = "received"
    ANSWERING = "answering"
    CLOSED = "closed"
