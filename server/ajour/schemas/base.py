"""The base model and the field types that the API's schemas share."""

from datetime import date
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from ajour.domain.money import MAX_AMOUNT_KOPECKS

MIN_YEAR = 1900
MAX_YEAR = 2100

Item = TypeVar("Item")


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year} is outside {MIN_YEAR}..{MAX_YEAR}")
    return value


# For numbers that people paste with spaces, such as an INN or a bank account.
WithoutWhitespace = BeforeValidator(remove_whitespace)

ShortText = Annotated[str, Field(min_length=1, max_length=200)]
LongText = Annotated[str, Field(min_length=1, max_length=4000)]
SearchQuery = Annotated[str, Field(max_length=200)]
AmountKopecks = Annotated[int, Field(gt=0, le=MAX_AMOUNT_KOPECKS, strict=True)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Inn = Annotated[str, Field(pattern=r"^([0-9]{10}|[0-9]{12})$"), WithoutWhitespace]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        json_schema_serialization_defaults_required=True,
    )


class PageQuery(ApiModel):
    """The query parameters of a list route. A route with filters subclasses it."""

    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=50, ge=1, le=250)


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class ErrorResponse(ApiModel):
    code: str
    message: str
    values: dict[str, str | int] = Field(default_factory=dict)
    fields: dict[str, str] = Field(default_factory=dict)
