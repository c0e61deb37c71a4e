"""The vectors are from the test suites of Kholenkov/js-data-validation, andrunio/rufaker and hicebank/vitya."""

import re

import pytest

from ajour.domain.bank_details import KPP_PATTERN, is_valid_correspondent_account, is_valid_settlement_account


def list_single_digit_errors(account):
    variants = {account[:index] + digit + account[index + 1 :] for index in range(20) for digit in "0123456789"}
    return variants - {account}


@pytest.mark.parametrize(
    ("account", "bik"),
    [
        ("40702810900000002851", "044030827"),
        ("40702810101300049173", "044525593"),
        ("40703810438040104602", "044525225"),
        ("03100643000000018500", "017003983"),
    ],
)
def test_valid_settlement_account_is_accepted(account, bik):
    assert is_valid_settlement_account(account, bik)


@pytest.mark.parametrize(
    ("account", "bik"),
    [
        ("30101810200000000827", "044030827"),
        ("30101810500000000653", "044030653"),
        ("30101810200000000593", "044525593"),
        ("40102810445370000059", "017003983"),
    ],
)
def test_valid_correspondent_account_is_accepted(account, bik):
    assert is_valid_correspondent_account(account, bik)


@pytest.mark.parametrize(
    ("is_valid", "account"),
    [(is_valid_settlement_account, "40702810900000002851"), (is_valid_correspondent_account, "30101810200000000827")],
)
def test_every_single_digit_error_is_detected(is_valid, account):
    assert not any(is_valid(variant, "044030827") for variant in list_single_digit_errors(account))


def test_correspondent_account_of_another_region_is_refused():
    assert not is_valid_correspondent_account("30101810400000000225", "044030653")


def test_short_bik_is_refused():
    assert not is_valid_settlement_account("03100643000000018500", "04452590")


@pytest.mark.parametrize(
    ("kpp", "expected"), [("616401001", True), ("7709AB002", True), ("7709ABС02", False), ("0000aZ000", False)]
)
def test_kpp_allows_two_latin_capitals(kpp, expected):
    assert bool(re.fullmatch(KPP_PATTERN, kpp)) is expected
