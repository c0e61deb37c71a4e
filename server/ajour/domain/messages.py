from datetime import timedelta
from enum import StrEnum

MAX_BODY_LENGTH = 4000
MAX_QUOTE_LENGTH = 200
# Counting stops here, and the app shows "99+".
MAX_UNREAD_COUNT = 100
DELETION_PERIOD = timedelta(minutes=10)


class MessageKind(StrEnum):
    TEXT = "text"
    FILE = "file"
    BOT = "bot"
    SYSTEM = "system"


class TaskState(StrEnum):
    OPEN = "open"
    DONE = "done"
