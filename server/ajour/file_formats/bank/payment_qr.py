"""The payment QR code of ГОСТ Р 56042-2014."""

from collections.abc import Mapping
from io import BytesIO

import segno

from ajour.file_formats.bank.instruction import EMPTY_BUDGET_FIELD, PaymentInstruction, flatten_text

UTF8_HEADER = "ST00012"
SEPARATOR = "|"
SEPARATOR_REPLACEMENT = "/"
REQUIRED_KEYS = ("Name", "PersonalAcc", "BankName", "BIC", "CorrespAcc")
MAX_BANK_NAME_LENGTH = 45
MODULE_SIZE_PIXELS = 10


def format_qr_text(fields: Mapping[str, str]) -> str:
    """Join the non-empty `fields`, with the required keys first and in the standard's order."""
    ordered_fields = {key: fields[key] for key in REQUIRED_KEYS} | dict(fields)
    pairs = [
        f"{key}={flatten_text(value).replace(SEPARATOR, SEPARATOR_REPLACEMENT)}"
        for key, value in ordered_fields.items()
        if value
    ]
    return SEPARATOR.join([UTF8_HEADER, *pairs])


def render_payment_qr(instruction: PaymentInstruction) -> bytes:
    """Render the code as a PNG image."""
    output = BytesIO()
    code = segno.make_qr(format_qr_text(_build_fields(instruction)), error="m", encoding="utf-8")
    code.save(output, kind="png", scale=MODULE_SIZE_PIXELS)
    return output.getvalue()


def _build_fields(instruction: PaymentInstruction) -> dict[str, str]:
    payee = instruction.payee
    fields = {
        "Name": payee.name,
        "PersonalAcc": payee.account,
        # The text after "//" names a treasury office. The BIK identifies the bank, so a shortened name is harmless.
        "BankName": (payee.bank_name.partition("//")[0] or payee.bank_name)[:MAX_BANK_NAME_LENGTH],
        "BIC": payee.bik,
        "CorrespAcc": payee.correspondent_account or "0",
        "PayeeINN": payee.inn,
        "KPP": payee.kpp,
        "Purpose": instruction.purpose,
        "Sum": str(instruction.amount_kopecks),
    }
    if instruction.budget:
        fields |= {
            "PayerINN": instruction.payer.inn,
            "DrawerStatus": instruction.budget.payer_status,
            "CBC": instruction.budget.budget_code,
            "OKTMO": EMPTY_BUDGET_FIELD,
        }
    return fields
