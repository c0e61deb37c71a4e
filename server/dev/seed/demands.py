from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from ajour.core.demands import create_demand, update_demand
from ajour.domain.demands import DemandState
from ajour.schemas.demands import DemandCreate, DemandUpdate
from dev.seed.context import SeedContext
from dev.seed.documents import upload_text_document

RESPONSE_TERM = timedelta(days=8)


@dataclass(frozen=True)
class SampleDemand:
    company_key: str
    days_ago: int
    state: DemandState
    authority: str
    summary: str


DEMANDS = [
    SampleDemand("coffee", 1, DemandState.ANSWERING, "ФНС", "Просят пояснить расходы на аренду и ремонт кофемашины."),
    SampleDemand("coffee", 58, DemandState.CLOSED, "СФР", "Просят уточнить дату приёма бариста в форме ЕФС-1."),
    SampleDemand("coffee", 121, DemandState.CLOSED, "ФНС", "Просят пояснить расхождение между 6-НДФЛ и РСВ."),
    SampleDemand("construction", 2, DemandState.RECEIVED, "ФНС", "Встречная проверка: нужны акты по субподряду."),
    SampleDemand("parts", 36, DemandState.CLOSED, "ФНС", "Просят подтвердить вычет по НДС по двум счетам-фактурам."),
]


async def seed_demands(context: SeedContext) -> None:
    for index, sample in enumerate(DEMANDS, start=1):
        step = partial(record_demand, context, sample, UUID(int=index, version=4))
        context.schedule_step(context.get_past_time(sample.days_ago, "14:47"), step)


async def record_demand(context: SeedContext, sample: SampleDemand, demand_id: UUID, moment: datetime) -> None:
    access = await context.get_access(sample.company_key, "tax")
    fields = DemandCreate(
        authority=sample.authority,
        summary=sample.summary,
        received_at=moment.date(),
        response_due_date=moment.date() + RESPONSE_TERM,
    )
    if sample.state is not DemandState.CLOSED:
        paragraphs = [f"Кому: {access.company.name}, ИНН {access.company.inn}.", sample.summary]
        fields.media_id = (await upload_text_document(context, access, "Требование", paragraphs)).id
    await create_demand(context.session, access, fields, demand_id=demand_id, now=moment)
    await update_demand(context.session, demand_id, DemandUpdate(state=sample.state), user=access.user, now=moment)
