"""The figures that the law sets for each year, in kopecks. A year that is not listed is an error."""

from dataclasses import dataclass
from datetime import date

from ajour.domain.production_calendar import build_unknown_year_error


@dataclass(frozen=True)
class TaxBracket:
    """The rate of the annual base between two bounds. The top bracket has no upper bound."""

    rate_percent: int
    lower_kopecks: int
    upper_kopecks: int | None


@dataclass(frozen=True, kw_only=True)
class TaxRules:
    brackets: tuple[TaxBracket, ...]
    # A month, for the first, the second and each later child.
    child_deductions_kopecks: tuple[int, int, int]
    disabled_child_deduction_kopecks: int
    deduction_income_limit_kopecks: int


# Tax Code, articles 218 and 224.
FLAT_RATE_RULES = TaxRules(
    brackets=(TaxBracket(13, 0, None),),
    child_deductions_kopecks=(1_400_00, 1_400_00, 3_000_00),
    disabled_child_deduction_kopecks=12_000_00,
    deduction_income_limit_kopecks=350_000_00,
)
# As amended by Federal Law 372-FZ of 23.11.2020.
TWO_RATE_RULES = TaxRules(
    brackets=(TaxBracket(13, 0, 5_000_000_00), TaxBracket(15, 5_000_000_00, None)),
    child_deductions_kopecks=(1_400_00, 1_400_00, 3_000_00),
    disabled_child_deduction_kopecks=12_000_00,
    deduction_income_limit_kopecks=350_000_00,
)
# As amended by Federal Law 176-FZ of 12.07.2024.
FIVE_RATE_RULES = TaxRules(
    brackets=(
        TaxBracket(13, 0, 2_400_000_00),
        TaxBracket(15, 2_400_000_00, 5_000_000_00),
        TaxBracket(18, 5_000_000_00, 20_000_000_00),
        TaxBracket(20, 20_000_000_00, 50_000_000_00),
        TaxBracket(22, 50_000_000_00, None),
    ),
    child_deductions_kopecks=(1_400_00, 2_800_00, 6_000_00),
    disabled_child_deduction_kopecks=12_000_00,
    deduction_income_limit_kopecks=450_000_00,
)
TAX_RULES = {
    2020: FLAT_RATE_RULES,
    2021: TWO_RATE_RULES,
    2022: TWO_RATE_RULES,
    2023: TWO_RATE_RULES,
    2024: TWO_RATE_RULES,
    2025: FIVE_RATE_RULES,
    2026: FIVE_RATE_RULES,
    2027: FIVE_RATE_RULES,
}

# The maximum base of insurance contributions, from the government's yearly decrees under Tax Code article 421.
EARNINGS_CAPS_KOPECKS = {
    2020: 912_000_00,
    2021: 966_000_00,
    2022: 1_032_000_00,
    2023: 1_917_000_00,
    2024: 2_225_000_00,
    2025: 2_759_000_00,
    2026: 2_979_000_00,
}

# The federal minimum wage by effective date: Federal Law 82-FZ of 19.06.2000, article 1, as amended each year.
MINIMUM_WAGES_KOPECKS = {
    date(2020, 1, 1): 12_130_00,
    date(2021, 1, 1): 12_792_00,
    date(2022, 1, 1): 13_890_00,
    date(2022, 6, 1): 15_279_00,
    date(2023, 1, 1): 16_242_00,
    date(2024, 1, 1): 19_242_00,
    date(2025, 1, 1): 22_440_00,
    date(2026, 1, 1): 27_093_00,
    date(2027, 1, 1): 28_935_00,
}


def get_tax_rules(year: int) -> TaxRules:
    if year not in TAX_RULES:
        raise build_unknown_year_error("TAX_RULES", year)
    return TAX_RULES[year]


def get_earnings_cap(year: int) -> int:
    if year not in EARNINGS_CAPS_KOPECKS:
        raise build_unknown_year_error("EARNINGS_CAPS_KOPECKS", year)
    return EARNINGS_CAPS_KOPECKS[year]


def get_minimum_wage(day: date) -> int:
    effective_dates = [start for start in MINIMUM_WAGES_KOPECKS if start.year == day.year and start <= day]
    if not effective_dates:
        raise build_unknown_year_error("MINIMUM_WAGES_KOPECKS", day.year)
    return MINIMUM_WAGES_KOPECKS[max(effective_dates)]
