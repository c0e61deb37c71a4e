"""Reminders by mail or SMS: their timing and texts. A text names no amount, payee or document."""

from datetime import datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

from ajour.domain.language import Language

UNREAD_DELAY = timedelta(minutes=15)
# After downtime, an item that is older than this gets no reminder.
MAX_UNREAD_AGE = timedelta(days=3)
WINDOW_START = time(9)
WINDOW_END = time(21)
RETRY_INTERVAL = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5


class ReminderReason(StrEnum):
    ORDER_DUE_TODAY = "order_due_today"
    UNREAD_ORDER = "unread_order"
    UNREAD_DEMAND = "unread_demand"
    UNREAD_REQUEST = "unread_request"


SUBJECTS = {
    Language.RUSSIAN: {
        ReminderReason.ORDER_DUE_TODAY: "Сегодня последний день, чтобы согласовать платёж",
        ReminderReason.UNREAD_ORDER: "Платёж ждёт вашего согласования",
        ReminderReason.UNREAD_DEMAND: "Пришло требование от госоргана, им занимается бухгалтерия",
        ReminderReason.UNREAD_REQUEST: "Бухгалтер ждёт от вас документы",
    },
    Language.ENGLISH: {
        ReminderReason.ORDER_DUE_TODAY: "Today is the last day to approve a payment",
        ReminderReason.UNREAD_ORDER: "A payment awaits your approval",
        ReminderReason.UNREAD_DEMAND: "A regulator has sent a demand, and your accountants are handling it",
        ReminderReason.UNREAD_REQUEST: "Your accountant needs documents from you",
    },
}
TEXTS = {
    Language.RUSSIAN: "Ажур, {company_name}. {subject}. Подробности в приложении.",
    Language.ENGLISH: "Ajour, {company_name}. {subject}. See the app for details.",
}


def is_in_delivery_window(moment: datetime, time_zone: str) -> bool:
    return WINDOW_START <= moment.astimezone(ZoneInfo(time_zone)).time() < WINDOW_END
