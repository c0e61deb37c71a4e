from enum import StrEnum


class MessageKind(StrEnum):
    TEXT = "text"
    FILE = "file"
    BOT = "bot"
    SYSTEM = "system"


class TaskState(StrEnum):
    OPEN = "open"
    DONE = "done"
