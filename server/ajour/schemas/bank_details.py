from typing import Annotated

from pydantic import Field

from ajour.domain.bank_details import ACCOUNT_PATTERN, BIK_PATTERN, KPP_PATTERN
from ajour.schemas.base import WithoutWhitespace

Bik = Annotated[str, Field(pattern=BIK_PATTERN), WithoutWhitespace]
BankAccount = Annotated[str, Field(pattern=ACCOUNT_PATTERN), WithoutWhitespace]
Kpp = Annotated[str, Field(pattern=KPP_PATTERN), WithoutWhitespace]
