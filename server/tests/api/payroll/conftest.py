import pytest

from tests.support.payroll import PayrollClient


@pytest.fixture
def payroll(api, company, owner):
    return PayrollClient(api(owner), company)


@pytest.fixture
async def employee_id(payroll):
    """An employee with only the required fields."""
    return await payroll.create_employee()


@pytest.fixture
async def salaried_id(payroll):
    """An employee with a salary of 100,000 rubles and every entry of 2026."""
    return await payroll.create_salaried_employee()
