"""The phone number or e-mail address that identifies an account."""

from contextlib import suppress

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from ajour.domain.errors import InvalidInputError

DEFAULT_PHONE_REGION = "RU"
HIDDEN_IDENTIFIER = "•••"


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_identifier(text: str) -> str:
    """Return a lowercase e-mail address or an E.164 phone number."""
    with suppress(EmailNotValidError, phonenumbers.NumberParseException):
        if is_email(text):
            return validate_email(text.strip(), check_deliverability=False).normalized.lower()
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
        if phonenumbers.is_valid_number(number):
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    raise InvalidInputError("identifier_invalid", "identifier is neither a phone number nor an e-mail address")


def mask_identifier(identifier: str) -> str:
    """Keep enough of a normalized `identifier` to recognize it: +7•••6789, a•••@example.com."""
    if identifier == HIDDEN_IDENTIFIER:
        return identifier
    if is_email(identifier):
        return f"{identifier[0]}•••@{identifier.rpartition('@')[2]}"
    return f"{identifier[:2]}•••{identifier[-4:]}"
