"""Payment orders in every state, and a bank statement with findings."""

from dataclasses import asdict, dataclass, replace
from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

from ajour.core.orders.creation import create_order
from ajour.core.orders.decisions import cancel_order, decide_order, expire_company_orders
from ajour.core.statements.imports import import_statement
from ajour.db.orders import PaymentOrder
from ajour.domain.documents import DocType
from ajour.domain.orders import SINGLE_TAX_PAYEE, SINGLE_TAX_PURPOSE, OrderState, PayeePreset
from ajour.file_formats.bank.statement_reader import parse_statement
from ajour.schemas.orders import OrderCreate, OrderDecision
from dev.sample_statement import SampleTransaction, build_order_transaction, format_statement
from dev.seed.context import SeedContext
from dev.seed.documents import SampleDocument, upload_sample_document

# The name, the BIK and the correspondent account.
NEVA_BANK = ("ПАО «Нева Банк», г. Санкт-Петербург", "044030653", "30101810500000000653")
NORTH_BANK = ("АО «Северный банк», г. Санкт-Петербург", "044030827", "30101810200000000827")
CAPITAL_BANK = ("АО «Столичный расчётный банк», г. Москва", "044525593", "30101810200000000593")
DECISION_DELAY = timedelta(minutes=20)


def build_payee(name: str, inn: str, account: str, bank: tuple[str, str, str]) -> PayeePreset:
    bank_name, bik, correspondent_account = bank
    return PayeePreset(name, inn, f"{inn[:4]}01001", bank_name, bik, account, correspondent_account)


ROASTER = build_payee("ООО «Арабика Трейд»", "7810123451", "40702810355000004410", NEVA_BANK)
ROASTER_WITH_NEW_ACCOUNT = build_payee(ROASTER.payee, ROASTER.payee_inn, "40702810555000007731", CAPITAL_BANK)
LANDLORD = build_payee("ООО «Невская недвижимость»", "7841567023", "40702810155000012084", NEVA_BANK)
DAIRY = build_payee("ООО «Молочный двор»", "4703188459", "40702810900000031178", NORTH_BANK)
CLEANER = build_payee("ООО «КлинПро»", "7814672300", "40702810500000005520", NORTH_BANK)
PRINTER = build_payee("ООО «ПринтПойнт»", "7809251145", "40702810855000020664", NEVA_BANK)
REPAIRER = build_payee("ООО «Кофе-Сервис»", "7839044178", "40702810201300018842", CAPITAL_BANK)
CEMENT_PLANT = build_payee("ООО «Балтцемент»", "7817339065", "40702810101300049173", CAPITAL_BANK)

INVOICE = SampleDocument(
    DocType.INVOICE,
    418,
    ROASTER.payee,
    [("Кофе в зёрнах «Бразилия Сантос», 1 кг", 40, 1850_01), ("Кофе в зёрнах «Эфиопия», 1 кг", 20, 2620_00)],
)


@dataclass(frozen=True)
class SampleOrder:
    days_ago: int
    payee: PayeePreset
    amount_kopecks: int
    purpose: str
    state: OrderState = OrderState.APPROVED
    term_days: int = 3
    source: SampleDocument | None = None
    company_key: str = "coffee"


ORDERS = [
    SampleOrder(33, ROASTER, 87_150_00, "Кофе в зёрнах по счёту № 371, в т. ч. НДС 22%"),
    SampleOrder(25, ROASTER, 98_280_00, "Кофе в зёрнах по счёту № 392, в т. ч. НДС 22%"),
    SampleOrder(17, CLEANER, 12_000_00, "Уборка помещения по акту № 211. Без НДС", OrderState.EXPIRED),
    SampleOrder(12, DAIRY, 37_180_00, "Молоко и сливки по счёту № 5480, в т. ч. НДС 10%", OrderState.CANCELLED),
    SampleOrder(11, DAIRY, 31_780_00, "Молоко и сливки по счёту № 5480, в т. ч. НДС 10%"),
    SampleOrder(5, PRINTER, 6_900_00, "Печать меню по счёту № 88. Без НДС", OrderState.REJECTED),
    SampleOrder(3, SINGLE_TAX_PAYEE, 48_250_00, SINGLE_TAX_PURPOSE, OrderState.AWAITING, term_days=23),
    SampleOrder(2, LANDLORD, 84_000_00, "Аренда помещения по договору № 14-А. Без НДС"),
    SampleOrder(
        1,
        ROASTER_WITH_NEW_ACCOUNT,
        INVOICE.total_kopecks,
        "Кофе в зёрнах по счёту № 418, в т. ч. НДС 22%",
        OrderState.AWAITING,
        term_days=1,
        source=INVOICE,
    ),
    SampleOrder(
        1,
        CEMENT_PLANT,
        285_900_00,
        "Цемент и арматура по накладной № 3318, в т. ч. НДС 22%",
        OrderState.AWAITING,
        company_key="construction",
    ),
]


async def seed_payments(context: SeedContext) -> None:
    orders: dict[int, PaymentOrder] = {}

    async def create_sample_order(index: int, moment: datetime) -> None:
        orders[index] = await post_order(context, ORDERS[index], moment)

    async def close_sample_order(index: int, moment: datetime) -> None:
        await close_order(context, orders[index], ORDERS[index].state, moment)

    for index, sample in enumerate(ORDERS):
        created_at = context.get_past_time(sample.days_ago, "13:05")
        context.schedule_step(created_at, partial(create_sample_order, index))
        if sample.state is not OrderState.AWAITING:
            expires_at = context.get_past_time(sample.days_ago - sample.term_days - 1, "00:00")
            closed_at = expires_at if sample.state is OrderState.EXPIRED else created_at + DECISION_DELAY
            context.schedule_step(closed_at, partial(close_sample_order, index))
    context.schedule_step(
        context.get_past_time(3, "09:15"), lambda moment: upload_statement(context, list(orders.values()), moment)
    )


async def post_order(context: SeedContext, sample: SampleOrder, moment: datetime) -> PaymentOrder:
    is_tax = sample.payee is SINGLE_TAX_PAYEE
    access = await context.get_access(sample.company_key, "tax" if is_tax else "primary")
    source = await upload_sample_document(context, access, sample.source, moment) if sample.source else None
    fields = OrderCreate(
        **asdict(sample.payee),
        amount_kopecks=sample.amount_kopecks,
        purpose=sample.purpose,
        due_date=moment.date() + timedelta(days=sample.term_days),
        is_single_tax_payment=is_tax,
        source_media_id=source.id if source else None,
    )
    return await create_order(context.session, access, fields, order_id=uuid4(), now=moment)


async def close_order(context: SeedContext, order: PaymentOrder, state: OrderState, moment: datetime) -> None:
    if state is OrderState.EXPIRED:
        await expire_company_orders(context.session, context.companies["coffee"], now=moment)
    elif state is OrderState.CANCELLED:
        await cancel_order(context.session, await context.get_access("coffee", "primary"), order, now=moment)
    else:
        decision = OrderDecision(state=state, reason="Уже оплатили картой")
        await decide_order(context.session, await context.get_access("coffee", "owner"), order, decision, now=moment)


async def upload_statement(context: SeedContext, orders: list[PaymentOrder], moment: datetime) -> None:
    """Pay each approved order, the last of them twice, and add a debit without an order and some card revenue."""
    debits = [
        build_order_transaction(order, order.due_date - timedelta(days=2))
        for order in orders
        if order.state is OrderState.APPROVED
    ]
    last_day = moment.date() - timedelta(days=1)
    repeated_debit = replace(debits[-1], number=214, posted_on=debits[-1].posted_on + timedelta(days=2))
    unapproved_debit = SampleTransaction(
        215,
        last_day,
        18_400_00,
        REPAIRER.payee,
        REPAIRER.payee_inn,
        REPAIRER.bank_account,
        "Ремонт кофемашины. Без НДС",
    )
    revenue = [
        SampleTransaction(
            9000 + days_ago, last_day - timedelta(days=days_ago), 24_310_50, "", "", "", "Эквайринг", is_credit=True
        )
        for days_ago in range(30)
    ]
    access = await context.get_access("coffee", "primary")
    text = format_statement(access.company.bank_account or "", [*debits, repeated_debit, unapproved_debit, *revenue])
    await import_statement(
        context.session,
        access,
        parse_statement(text.encode()),
        statement_id=uuid4(),
        file_name="kl_to_1c.txt",
        now=moment,
    )
