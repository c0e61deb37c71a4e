"""The income certificate (2-NDFL), form КНД 1175018."""

from collections.abc import Sequence
from math import ceil

from reportlab.platypus import Flowable, KeepTogether, PageBreak

from ajour.domain.dates import format_date
from ajour.domain.money import format_amount
from ajour.domain.payroll.documents import EmployeeDetails, Employer, IncomeCertificate, TaxRateBlock
from ajour.file_formats.payroll.labels import NOT_APPLICABLE, format_number_and_date
from ajour.file_formats.pdf_layout import (
    FORM_REFERENCE_STYLE,
    HEADING_STYLE,
    SUBTITLE_STYLE,
    TITLE_STYLE,
    Column,
    Field,
    build_field_line,
    build_paragraph,
    build_signature_line,
    build_table,
    build_value_table,
    render_pdf,
)

FORM_REFERENCE = "Приложение № 4 к приказу ФНС России от 19.09.2023 № ЕД-7-11/649@\nФорма по КНД 1175018"
RESIDENT_STATUS_CODE = "1"
RUSSIA_COUNTRY_CODE = "643"
RUSSIAN_PASSPORT_CODE = "21"

INCOME_COLUMNS = [
    Column("Месяц", 13, "CENTER"),
    Column("Код дохода", 15, "CENTER"),
    Column("Сумма дохода", 29, "RIGHT"),
    Column("Код вычета", 15, "CENTER"),
    Column("Сумма вычета", 18, "RIGHT"),
]
DEDUCTION_COLUMNS = [Column("Код вычета", 20, "CENTER"), Column("Сумма вычета", 25, "RIGHT")]
TOTAL_COLUMNS = [Column("", 61), Column("", 29, "RIGHT")]


def render_income_certificate(certificate: IncomeCertificate) -> bytes:
    """Render the certificate. Each tax rate after the first starts a new page, and each rate is signed."""
    number_and_year = f"{format_number_and_date(certificate)} за {certificate.year} год"
    flowables = [
        build_paragraph(FORM_REFERENCE, FORM_REFERENCE_STYLE),
        build_paragraph("СПРАВКА О ДОХОДАХ И СУММАХ НАЛОГА ФИЗИЧЕСКОГО ЛИЦА", TITLE_STYLE),
        build_paragraph(number_and_year, SUBTITLE_STYLE),
        *_build_tax_agent_section(certificate.employer),
        *_build_recipient_section(certificate.employee),
    ]
    for index, block in enumerate(certificate.rate_blocks):
        if index > 0:
            continuation = f"Продолжение справки {number_and_year}\n{certificate.employee.full_name}"
            flowables += [PageBreak(), build_paragraph(continuation, SUBTITLE_STYLE)]
        signature = build_signature_line("Налоговый агент", certificate.employer.signer_name)
        flowables += [
            *_build_income_section(block),
            *_build_deduction_section(block),
            *_build_total_section(block),
            KeepTogether([*_build_unwithheld_tax_section(block), signature]),
        ]
    return render_pdf(f"Справка о доходах {number_and_year}", flowables)


def _build_tax_agent_section(employer: Employer) -> list[Flowable]:
    return [
        build_paragraph("1. Сведения о налоговом агенте", HEADING_STYLE),
        build_field_line(
            Field("Код по ОКТМО", employer.oktmo, 52),
            Field("Телефон", None, 52),
            Field("ИНН", employer.inn, 40),
            Field("КПП", NOT_APPLICABLE if employer.is_sole_proprietor else employer.kpp, 36),
        ),
        build_field_line(Field("Налоговый агент", employer.name)),
        build_field_line(
            Field("Форма реорганизации (ликвидация) (код)", None, 76),
            Field("ИНН/КПП реорганизованной организации", None, 104),
        ),
    ]


def _build_recipient_section(employee: EmployeeDetails) -> list[Flowable]:
    surname, first_name, patronymic = [*employee.full_name.split(maxsplit=2), "", "", ""][:3]
    birth_date = format_date(employee.birth_date) if employee.birth_date else None
    return [
        build_paragraph("2. Сведения о физическом лице — получателе дохода", HEADING_STYLE),
        build_field_line(Field("ИНН", employee.inn, 70), Field("Фамилия", surname, 110)),
        build_field_line(Field("Имя", first_name, 70), Field("Отчество", patronymic, 110)),
        build_field_line(
            Field("Статус налогоплательщика", RESIDENT_STATUS_CODE, 70),
            Field("Дата рождения", birth_date, 50),
            Field("Гражданство (код страны)", RUSSIA_COUNTRY_CODE if employee.passport_number else None, 60),
        ),
        build_field_line(
            Field(
                "Код документа, удостоверяющего личность",
                RUSSIAN_PASSPORT_CODE if employee.passport_number else None,
                90,
            ),
            Field("Серия и номер документа", employee.passport_number, 90),
        ),
    ]


def _build_income_section(block: TaxRateBlock) -> list[Flowable]:
    # The deduction columns stay empty: standard deductions belong to section 4.
    rows = [
        [f"{income.month_number:02d}", income.income_code, format_amount(income.amount_kopecks), "", ""]
        for income in block.incomes
    ]
    return [
        build_paragraph(f"3. Доходы, облагаемые по ставке {block.rate_percent} %", HEADING_STYLE),
        _build_side_by_side_table(INCOME_COLUMNS, rows, group_count=2),
    ]


def _build_deduction_section(block: TaxRateBlock) -> list[Flowable]:
    rows = [[deduction.deduction_code, format_amount(deduction.amount_kopecks)] for deduction in block.deductions]
    return [
        build_paragraph("4. Стандартные, социальные и имущественные налоговые вычеты", HEADING_STYLE),
        _build_side_by_side_table(DEDUCTION_COLUMNS, rows, group_count=4),
    ]


def _build_total_section(block: TaxRateBlock) -> list[Flowable]:
    income_kopecks = sum(income.amount_kopecks for income in block.incomes)
    excess_tax_kopecks = max(0, block.withheld_tax_kopecks - block.calculated_tax_kopecks)
    rows = [
        ["Общая сумма дохода", format_amount(income_kopecks)],
        ["Сумма налога исчисленная", _format_tax(block.calculated_tax_kopecks)],
        ["Сумма налога на прибыль организаций, подлежащая зачёту", "0"],
        ["Сумма налога удержанная", _format_tax(block.withheld_tax_kopecks)],
        ["Налоговая база", format_amount(block.tax_base_kopecks)],
        ["Сумма фиксированных авансовых платежей", "0"],
        ["Сумма налога, исчисленная и уплаченная в иностранном государстве", "0"],
        ["Сумма налога, излишне удержанная налоговым агентом", _format_tax(excess_tax_kopecks)],
    ]
    return [
        build_paragraph("5. Общая сумма дохода и сумма налога", HEADING_STYLE),
        _build_side_by_side_table(TOTAL_COLUMNS, rows, group_count=2),
    ]


def _build_unwithheld_tax_section(block: TaxRateBlock) -> list[Flowable]:
    tax_kopecks = max(0, block.calculated_tax_kopecks - block.withheld_tax_kopecks)
    # The totals do not determine which income a shortfall belongs to, so that cell is left for the accountant.
    income_text = "" if tax_kopecks else format_amount(0)
    return [
        build_paragraph(
            "6. Сумма дохода, с которого не удержан налог налоговым агентом, и сумма неудержанного налога",
            HEADING_STYLE,
        ),
        build_value_table(
            [
                ("Сумма дохода, с которого не удержан налог налоговым агентом", income_text),
                ("Сумма неудержанного налога", _format_tax(tax_kopecks)),
            ]
        ),
    ]


def _build_side_by_side_table(columns: Sequence[Column], rows: list[list[str]], *, group_count: int) -> Flowable:
    """Repeat `columns` `group_count` times across the page and fill each group from top to bottom."""
    line_count = max(1, ceil(len(rows) / group_count))
    padded_rows = rows + [[""] * len(columns)] * (line_count * group_count - len(rows))
    lines = [[text for row in padded_rows[index::line_count] for text in row] for index in range(line_count)]
    return build_table([*columns] * group_count, lines)


def _format_tax(tax_kopecks: int) -> str:
    """The form states tax in whole rubles."""
    return format_amount(tax_kopecks).removesuffix(",00")
