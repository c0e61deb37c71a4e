from ajour.db.team_notes import TeamNote
from dev.seed.context import SeedContext

# Company, editor, days ago, text.
NOTES = [
    ("coffee", "manager", 40, "Павел до 12:00 за стойкой. По срочным платежам звонить после обеда."),
    ("coffee", "payroll", 21, "Аванс 25-го, зарплата 10-го. Премии бариста Павел присылает в чат в конце месяца."),
    ("coffee", "primary", 6, "«Молочный двор» привозит накладные только на бумаге. Их фотографирует Анна."),
    (
        "construction",
        "tax",
        12,
        "Заказчики платят авансами: перед декларацией по НДС сверять зачёт по каждому объекту.",
    ),
]


async def seed_team_notes(context: SeedContext) -> None:
    for company_key, editor_key, days_ago, body in NOTES:
        company_id, editor = context.companies[company_key].id, context.users[editor_key]
        updated_at = context.get_past_time(days_ago, "11:00")
        context.session.add(TeamNote(company_id=company_id, editor=editor, body=body, updated_at=updated_at))
