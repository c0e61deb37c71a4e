import pytest

from ajour.domain.documents import DocType
from ajour.domain.roles import StaffRole
from ajour.domain.task_routing import TaskTopic, select_assignee_role


@pytest.mark.parametrize(
    "body", ["Посчитайте ПРЕМИЮ", "Когда з/п?", "Справка 2-НДФЛ", "Отпуск Анны", "Приём на работу", "Raise her salary"]
)
def test_payroll_keyword_selects_the_payroll_accountant(body):
    assert select_assignee_role(None, [], body) is StaffRole.PAYROLL


@pytest.mark.parametrize(
    "body", ["", "Аванс поставщику", "Отпуск товара со склада", "Тариф премиум", "Check the lease"]
)
def test_other_text_selects_the_manager(body):
    assert select_assignee_role(None, [DocType.INVOICE], body) is StaffRole.MANAGER


def test_bank_document_takes_precedence_over_keywords():
    assert select_assignee_role(None, [None, DocType.BANK], "Зарплата") is StaffRole.PRIMARY


def test_topic_takes_precedence_over_the_document_type():
    assert select_assignee_role(TaskTopic.TAX, [DocType.BANK], "Зарплата") is StaffRole.TAX
