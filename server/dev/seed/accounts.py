"""Test logins, sample companies and their teams. Every name and number is invented."""

import secrets
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from ajour.db.companies import Company, Membership
from ajour.db.users import User
from ajour.domain.companies import CompanyState, Industry, LegalForm, TaxRegime
from ajour.domain.roles import TEAM_ROLES, Role, StaffRole
from ajour.schemas.base import ApiModel
from dev.seed.context import SeedContext
from dev.seed.portraits import add_portraits


class TestLogin(ApiModel):
    identifier: str
    name: str
    description: str
    staff_role: StaffRole | None


def build_login(number: int, name: str, description: str, staff_role: StaffRole | None = None) -> TestLogin:
    return TestLogin(identifier=f"+790000000{number:02d}", name=name, description=description, staff_role=staff_role)


LOGINS = {
    "owner": build_login(1, "Павел Громов", "Owner of a coffee shop"),
    "employee": build_login(2, "Анна Белова", "Client employee of the coffee shop"),
    "manager": build_login(3, "Ольга Ким", "Manager", StaffRole.MANAGER),
    "primary": build_login(4, "Марина Орлова", "Documents accountant", StaffRole.PRIMARY),
    "payroll": build_login(5, "Елена Петрова", "Payroll accountant", StaffRole.PAYROLL),
    "tax": build_login(6, "Игорь Соколов", "Tax accountant", StaffRole.TAX),
    "builder": build_login(7, "Денис Волков", "Owner of three companies"),
    "florist": build_login(8, "Вера Лаврова", "Owner of a pending company"),
    "barber": build_login(9, "Тимур Алиев", "Owner of a suspended company"),
    "newcomer": build_login(10, "", "New account without a company"),
}

COFFEE_SHOP: dict[str, Any] = {
    "name": "Кофейня «Зерно»",
    "legal_form": LegalForm.LLC,
    "industry": Industry.CATERING,
    "employee_count": 5,
    "monthly_ops": 120,
    "state": CompanyState.ACTIVE,
    "kpp": "780101001",
    "oktmo": "40307000",
    "director_name": "Громов Павел Андреевич",
    "tax_regime": TaxRegime.SIMPLIFIED_PROFIT,
    "bank_name": "АО «Северный банк», г. Санкт-Петербург",
    "bank_bik": "044030827",
    "bank_account": "40702810900000002851",
    "bank_correspondent_account": "30101810200000000827",
}

# Key, owner, name, INN, industry, employee count, monthly operations, state, tax regime.
OTHER_COMPANIES = [
    ("construction", "builder", "СтройМастер", "7802345676", "construction", 18, 240, "active", "general"),
    ("parts", "builder", "ТехДеталь", "7803456788", "wholesale", 7, 310, "active", "general"),
    ("woodwork", "builder", "Норд Вуд", "7804567890", "manufacturing", 12, 90, "active", "simplified_profit"),
    ("flowers", "florist", "Цветы «Лаванда»", "780512345671", "retail", 2, 45, "pending", "patent"),
    ("barbershop", "barber", "Барбершоп «Братья»", "780623456786", "services", 4, 60, "suspended", "simplified_income"),
]


def build_sample_company(now: datetime) -> Company:
    """Build a copy of the coffee shop with an INN of its own."""
    return Company(**COFFEE_SHOP, inn=f"77{secrets.randbelow(10**8):08d}", created_at=now)


async def seed_accounts(context: SeedContext) -> None:
    created_at = context.now - timedelta(days=400)
    for key, login in LOGINS.items():
        context.users[key] = User(
            phone=login.identifier,
            email=f"{key}@example.com" if login.staff_role else None,
            display_name=login.name,
            staff_role=login.staff_role,
            created_at=created_at,
        )
    context.session.add_all(context.users.values())
    await add_portraits(context)

    await add_company(context, "coffee", Company(**COFFEE_SHOP, inn="7801234564", created_at=created_at), "owner")
    add_membership(context, "coffee", "employee", Role.EMPLOYEE)
    for key, owner_key, name, inn, industry, employee_count, monthly_ops, state, tax_regime in OTHER_COMPANIES:
        company = Company(
            name=name,
            inn=inn,
            legal_form=LegalForm.LLC if len(inn) == 10 else LegalForm.SOLE,
            industry=Industry(industry),
            employee_count=employee_count,
            monthly_ops=monthly_ops,
            state=CompanyState(state),
            tax_regime=TaxRegime(tax_regime),
            created_at=context.now - timedelta(days=1) if state == CompanyState.PENDING else created_at,
        )
        await add_company(context, key, company, owner_key)


async def add_company(context: SeedContext, key: str, company: Company, owner_key: str) -> None:
    # Fixed ids keep the preview's addresses valid after the database is recreated.
    company.id = UUID(int=len(context.companies) + 1, version=4)
    context.companies[key] = company
    context.session.add(company)
    await context.session.flush()
    add_membership(context, key, owner_key, Role.OWNER)
    if company.state is not CompanyState.PENDING:
        for role in TEAM_ROLES:
            add_membership(context, key, role, role)


def add_membership(context: SeedContext, company_key: str, user_key: str, role: Role) -> None:
    company = context.companies[company_key]
    user = context.users[user_key]
    context.session.add(Membership(company_id=company.id, user=user, role=role, created_at=company.created_at))
