"""Russian bank details: their formats and the control key of an account."""

import re
from itertools import cycle

BIK_PATTERN = r"^[0-9]{9}$"
ACCOUNT_PATTERN = r"^[0-9]{20}$"
KPP_PATTERN = r"^[0-9]{4}[0-9A-Z]{2}[0-9]{3}$"

CONTROL_KEY_WEIGHTS = (7, 1, 3)
TREASURY_ACCOUNT_PREFIX = "03"
CENTRAL_BANK_BIK_SUFFIXES = ("000", "001", "002")


def is_valid_settlement_account(account: str, bik: str) -> bool:
    if not _is_well_formed(account, bik):
        return False
    if account.startswith(TREASURY_ACCOUNT_PREFIX):
        return True  # A treasury account has no control key.
    if bik.endswith(CENTRAL_BANK_BIK_SUFFIXES):
        return is_valid_correspondent_account(account, bik)
    return _has_valid_control_key(bik[6:] + account)


def is_valid_correspondent_account(account: str, bik: str) -> bool:
    return _is_well_formed(account, bik) and _has_valid_control_key(f"0{bik[4:6]}{account}")


def validate_accounts(*, bik: str | None, account: str | None, correspondent_account: str | None) -> None:
    """Raise ValueError unless each account that is present has the control key for `bik`."""
    if account and not is_valid_settlement_account(account, bik or ""):
        raise ValueError(f"account={account} fails the control key check for bik={bik}")
    if correspondent_account and not is_valid_correspondent_account(correspondent_account, bik or ""):
        raise ValueError(f"correspondent_account={correspondent_account} fails the control key check for bik={bik}")


def _is_well_formed(account: str, bik: str) -> bool:
    return bool(re.fullmatch(ACCOUNT_PATTERN, account) and re.fullmatch(BIK_PATTERN, bik))


def _has_valid_control_key(digits: str) -> bool:
    return sum(int(digit) * weight for digit, weight in zip(digits, cycle(CONTROL_KEY_WEIGHTS))) % 10 == 0
