"""The text of the sample conversations. Every name and number is invented."""

from dataclasses import dataclass

from ajour.domain.documents import DocType
from ajour.domain.task_routing import TaskTopic
from dev.seed.documents import SampleDocument


@dataclass(frozen=True)
class Line:
    """One message. `author` is a key of the test logins."""

    author: str
    body: str
    documents: tuple[SampleDocument, ...] = ()
    # Makes the message a task that is due this many days later.
    due_in_days: int | None = None
    topic: TaskTopic | None = None
    # Both refer to the first line of the same exchange.
    is_reply: bool = False
    closes_task: bool = False


@dataclass(frozen=True)
class Exchange:
    """Messages a few minutes apart. Today's exchange has no `local_time` and ends `minutes_ago`."""

    days_ago: int
    local_time: str | None
    lines: list[Line]
    minutes_ago: int = 0
    is_confidential: bool = False


CUPS = [("Стакан бумажный 300 мл", 2000, 690), ("Крышка 90 мм", 2000, 210)]
CUPS_WAYBILL = SampleDocument(DocType.WAYBILL, 1184, "ООО «ЭкоПак»", CUPS, is_photo=True)
PASTRY = [("Круассан миндальный", 60, 11_500), ("Чизкейк, порция", 36, 16_000)]
PASTRY_WAYBILL = SampleDocument(DocType.WAYBILL, 562, "ООО «Пекарня на Среднем»", PASTRY, is_photo=True)
GRINDER_INVOICE = SampleDocument(DocType.INVOICE, 2207, "ООО «Бариста Сервис»", [("Кофемолка", 1, 8_900_000)])
REPAIR_ACT = SampleDocument(DocType.ACT, 311, "ООО «Бариста Сервис»", [("Ремонт кофемашины", 1, 740_000)], True)
CEMENT_INVOICE = SampleDocument(DocType.INVOICE, 905, "ООО «Балтбетон»", [("Бетон М300, м³", 64, 590_000)])

COFFEE_SHOP = [
    Exchange(
        30,
        "10:05",
        [
            Line("manager", "Павел, добрый день! Месяц закрыли без замечаний. Всё ли удобно в приложении?"),
            Line("owner", "Добрый день! Да, всё отлично. Дал доступ Анне: поставки принимает она."),
            Line("primary", "Анна, здравствуйте! Накладные можно просто фотографировать: лист целиком, с печатью."),
            Line("employee", "Поняла, буду присылать в день поставки."),
        ],
    ),
    Exchange(
        26,
        "14:20",
        [
            Line("owner", "Хотим взять вторую кофемолку. Её получится учесть в расходах?", (GRINDER_INVOICE,)),
            Line("tax", "Да. Учтём, когда вы её оплатите и получите.", is_reply=True),
            Line("tax", "Попросите у продавца накладную или УПД: одного счёта недостаточно."),
            Line("owner", "Спасибо, заказываю."),
        ],
    ),
    Exchange(
        22,
        "11:40",
        [
            Line(
                "owner", "Нужен акт сверки с «ЭкоПак»: говорят, за нами долг.", due_in_days=3, topic=TaskTopic.DOCUMENTS
            ),
            Line("primary", "Взяла в работу."),
            Line(
                "primary",
                "Долга нет, они пропустили один ваш платёж. Акт им отправила.",
                is_reply=True,
                closes_task=True,
            ),
            Line("owner", "Вот это скорость! Спасибо."),
        ],
    ),
    Exchange(
        18,
        "16:10",
        [
            Line("owner", "Со следующего месяца хочу поднять оклады бариста на 5 000 ₽. Что для этого нужно?"),
            Line("payroll", "Приказ и допсоглашения к трудовым договорам. Подготовлю, вам останется подписать."),
            Line("owner", "Отлично. Ребятам пока не говорю, пусть будет сюрприз."),
        ],
        is_confidential=True,
    ),
    Exchange(
        14,
        "09:25",
        [
            Line("employee", "Приходил мастер, чинил кофемашину. Вот акт.", (REPAIR_ACT,)),
            Line("primary", "Спасибо, Анна! Всё читается."),
        ],
    ),
    Exchange(
        10,
        "13:15",
        [
            Line("owner", "Новый поставщик сиропов просит предоплату. Как его проверить?"),
            Line("tax", "Начните с выписки из реестра, она бесплатная: https://egrul.nalog.ru"),
            Line("tax", "Или пришлите ИНН, посмотрю сам: долги, суды, кто директор."),
            Line("owner", "Посмотрел: фирме две недели. Поищем других."),
        ],
    ),
    Exchange(
        6,
        "12:30",
        [
            Line("owner", "Банк просит справку о выручке за год для кредита на вторую точку.", due_in_days=8),
            Line("manager", "Поздравляю с планами! Сделаем. У банка есть своя форма?", is_reply=True),
            Line("owner", "Нет, подойдёт свободная."),
        ],
    ),
    Exchange(
        2,
        "17:45",
        [
            Line("owner", "Посчитайте премию бариста за прошлый месяц: 2% от выручки на всех.", due_in_days=5),
            Line("payroll", "Хорошо. Делим поровну или по отработанным сменам?"),
            Line("owner", "По сменам."),
        ],
        is_confidential=True,
    ),
    Exchange(
        0,
        None,
        [
            Line("primary", "Павел, здравствуйте! Пришлите, пожалуйста, накладные за стаканы и выпечку."),
            Line("owner", "Вот обе", (CUPS_WAYBILL, PASTRY_WAYBILL)),
            Line("primary", "Спасибо, получила! Сегодня проведу."),
        ],
        minutes_ago=3,
    ),
]

CONVERSATIONS = {
    "coffee": COFFEE_SHOP,
    "construction": [
        Exchange(
            5,
            "10:10",
            [
                Line("builder", "Оформите трудовые договоры двум новым монтажникам.", due_in_days=4),
                Line("payroll", "Пришлите, пожалуйста, их паспорта и СНИЛС."),
            ],
            is_confidential=True,
        ),
        Exchange(
            0,
            None,
            [
                Line("builder", "Пришёл счёт за бетон.", (CEMENT_INVOICE,)),
                Line("builder", "Можем оплатить его двумя частями?"),
            ],
            minutes_ago=95,
        ),
    ],
    "parts": [
        Exchange(
            3,
            "15:00",
            [
                Line("builder", "Покупатель вернул часть подшипников. Как это оформить?"),
                Line("tax", "Выставим корректировочный счёт-фактуру. От вас нужна накладная на возврат."),
            ],
        ),
        Exchange(
            0,
            None,
            [
                Line("builder", "Посчитайте заранее НДС за квартал.", due_in_days=0, topic=TaskTopic.TAX),
            ],
            minutes_ago=21,
        ),
    ],
    "woodwork": [
        Exchange(
            9,
            "11:20",
            [
                Line("primary", "Денис, остатки пиломатериалов сошлись с инвентаризацией."),
                Line("builder", "Отличная новость, спасибо!"),
                Line("primary", "Обращайтесь!"),
            ],
        ),
    ],
    "barbershop": [
        Exchange(
            20,
            "12:00",
            [
                Line("barber", "Закрываемся на ремонт на два месяца. Можно поставить обслуживание на паузу?"),
                Line("manager", "Конечно. Документы и переписка сохранятся. Позвоните мне, когда откроетесь."),
            ],
        ),
    ],
}
